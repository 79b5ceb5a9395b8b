import type { ReactNode } from 'react';
import classes from './cells.module.css';

/** Secondary text in a line or cell. */
export function Muted({ children }: { children: ReactNode }): ReactNode {
  return <span className={classes.muted}>{children}</span>;
}

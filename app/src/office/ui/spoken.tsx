import type { ReactNode } from 'react';
import classes from './cells.module.css';

/** Words for screen readers only. */
export function Spoken({ children }: { children: ReactNode }): ReactNode {
  return <span className={classes.spoken}>{children}</span>;
}

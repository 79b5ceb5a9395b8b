import type { ReactNode } from 'react';
import classes from './record-columns.module.css';

interface RecordColumnsProps {
  /** What the page is opened for. */
  children: ReactNode;
  /** The record's facts. They stand beside the rest, or after `children` in a small window. */
  side: ReactNode;
  /** A long list, which would bury the facts if it came before them in a small window. */
  last?: ReactNode;
}

/** The overview of an account, a location or an asset. */
export function RecordColumns({ children, side, last }: RecordColumnsProps): ReactNode {
  return (
    <div className={classes.columns}>
      <div className={classes.first}>{children}</div>
      <div className={classes.side}>{side}</div>
      {last && <div className={classes.last}>{last}</div>}
    </div>
  );
}

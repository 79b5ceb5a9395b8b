import type { Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import classes from './tag.module.css';

/** A few words on a tinted ground, which is grey unless they give a status. */
export function Tag({ status, children }: { status?: Status; children: ReactNode }): ReactNode {
  return (
    <span className={classes.tag} data-status={status}>
      {children}
    </span>
  );
}

import type { Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import classes from './tag.module.css';

interface TagProps {
  status?: Status;
  /** For words that hold a name, and so may need several lines. */
  wraps?: boolean;
  /** For a red tag that must stand out beside a red light. */
  isSolid?: boolean;
  children: ReactNode;
}

/** A short label on a tinted background, which is grey unless `status` is given. */
export function Tag({ status, wraps, isSolid, children }: TagProps): ReactNode {
  return (
    <span className={classes.tag} data-status={status} data-wraps={wraps} data-solid={isSolid}>
      {children}
    </span>
  );
}

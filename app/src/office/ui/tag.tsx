import type { Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import classes from './tag.module.css';

interface TagProps {
  status?: Status;
  /** For words that hold a name, and so may need several lines. */
  wraps?: boolean;
  children: ReactNode;
}

/** A few words on a tinted ground, which is grey unless they give a status. */
export function Tag({ status, wraps, children }: TagProps): ReactNode {
  return (
    <span className={classes.tag} data-status={status} data-wraps={wraps}>
      {children}
    </span>
  );
}

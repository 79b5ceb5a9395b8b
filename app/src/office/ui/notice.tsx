import TriangleAlert from 'lucide-react/icons/triangle-alert';
import type { ReactNode } from 'react';
import classes from './notice.module.css';

/** Something to know before going on. */
export function Notice({ children }: { children: ReactNode }): ReactNode {
  return (
    <div role="note" className={classes.notice}>
      <TriangleAlert size={16} />
      <div>{children}</div>
    </div>
  );
}

import Info from 'lucide-react/icons/info';
import TriangleAlert from 'lucide-react/icons/triangle-alert';
import type { ReactNode } from 'react';
import classes from './notice.module.css';

interface NoticeProps {
  /** For an explanation that asks for nothing to be done. */
  isQuiet?: boolean;
  children: ReactNode;
}

/** Something to know before going on. */
export function Notice({ isQuiet = false, children }: NoticeProps): ReactNode {
  return (
    <div role="note" className={classes.notice} data-quiet={isQuiet}>
      {isQuiet ? <Info size={16} /> : <TriangleAlert size={16} />}
      <div>{children}</div>
    </div>
  );
}

/** Several notices as one box. It takes no room when none of them shows. */
export function Notices({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.notices}>{children}</div>;
}

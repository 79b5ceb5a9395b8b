import type { ReactNode } from 'react';
import { Link } from './link.tsx';
import classes from './sections.module.css';

interface Tab {
  label: ReactNode;
  href: string;
  isCurrent: boolean;
}

/** Tabs that are links, so that each has a URL. */
export function LinkTabs({ label, tabs }: { label: string; tabs: Tab[] }): ReactNode {
  return (
    <nav aria-label={label} className={classes.tabs}>
      {tabs.map((tab) => (
        <Link key={tab.href} href={tab.href} aria-current={tab.isCurrent ? 'page' : undefined}>
          {tab.label}
        </Link>
      ))}
    </nav>
  );
}

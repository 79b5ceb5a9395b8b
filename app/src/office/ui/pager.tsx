import { Button, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { PagedList } from '../store/use-paged-list.ts';
import { Link } from './link.tsx';
import classes from './pager.module.css';

interface PagerProps {
  list: PagedList<unknown>;
  rowCount: number;
  total?: number;
}

export function Pager({ list, rowCount, total }: PagerProps): ReactNode {
  const first = (list.offset + 1).toLocaleString();
  const last = (list.offset + rowCount).toLocaleString();
  const isLastPage = list.nextHref === null;
  const all = total?.toLocaleString() ?? (isLastPage ? last : undefined);
  const ofTotal = all === undefined ? '' : ` of ${all}`;
  const hasOtherPages = list.previousHref !== null || list.nextHref !== null;

  return (
    <nav aria-label="Pages" className={classes.pager}>
      <Text role="status" size="sm" c="dimmed" flex={1}>
        {list.query.isPlaceholderData ? 'Loading…' : `${first}–${last}${ofTotal}`}
      </Text>
      {hasOtherPages && (
        <>
          <PageLink href={list.previousHref} label="Previous" />
          <PageLink href={list.nextHref} label="Next" />
        </>
      )}
    </nav>
  );
}

function PageLink({ href, label }: { href: string | null; label: string }): ReactNode {
  if (href === null) {
    return (
      <Button variant="default" size="xs" disabled>
        {label}
      </Button>
    );
  }
  return (
    <Button
      component={Link}
      href={href}
      onClick={() => window.scrollTo(0, 0)}
      variant="default"
      size="xs"
    >
      {label}
    </Button>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import type { AttentionSummary } from '@tracking/domain/schemas/attention';
import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import classes from './shell.module.css';

const HEAD_START_MS = 1000;
const FRESH_FOR_MS = 60_000;

/**
 * The rows of all Attention's groups. Counting is slow in a large company, so no page or save waits
 * for it: this shows what Attention or the dashboard last read, and asks only once a page has had a
 * head start, if that answer is old or something was saved since.
 */
export function AttentionCount({ id }: { id: string }): ReactNode {
  const cache = useQueryClient().getQueryCache();
  const pathname = usePathname();
  const { data: summary, refetch } = useApiQuery('/attention', { enabled: false });

  useEffect(() => {
    const timer = setTimeout(() => {
      const query = cache.find({ queryKey: ['attention', undefined] });
      if (query?.isStaleByTime(FRESH_FOR_MS)) void refetch({ cancelRefetch: false });
    }, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [cache, pathname, refetch]);

  const count = summary ? totalOf(summary) : 0;
  return (
    <span id={id} className={classes.count}>
      {count > 0 && count.toLocaleString()}
    </span>
  );
}

function totalOf(summary: AttentionSummary): number {
  const groups = Object.values(summary).filter((value) => typeof value === 'object');
  return groups.reduce((total, { count }) => total + count, 0);
}

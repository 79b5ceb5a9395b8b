import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { Notice } from '../../ui/notice.tsx';
import { usePartHref } from './tax-view.ts';

/** For a filed year. It has its own request, so the report does not wait for the comparison. */
export function DifferencesNotice({ year }: { year: number }): ReactNode {
  const hrefOfPart = usePartHref();
  const { data } = useApiQuery('/tax/differences', { params: { year, limit: 1 } });
  if (!data || data.total === 0) return null;

  return (
    <Notice>
      Today’s records differ from what was filed for{' '}
      <Link href={hrefOfPart('differences')}>{countOf(data.total, 'asset')}</Link>.
    </Notice>
  );
}

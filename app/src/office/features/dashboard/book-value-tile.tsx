import { Anchor, Skeleton } from '@mantine/core';
import { countOf } from '@tracking/domain/text';
import { yearOf } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useToday } from '../../store/use-today.ts';
import { Muted } from '../../ui/muted.tsx';
import { QuietLink } from '../../ui/record-links.tsx';
import { Value } from '../account-list/figures.tsx';
import { Tile } from '../account-list/tiles.tsx';

const LABEL = 'Book value';

/** The book value is slow to calculate, so it has its own request and delays no other figure. */
export function BookValueTile(): ReactNode {
  const { data, isError, refetch } = useApiQuery('/tax/book-value');
  const href = hrefOf('/tax', { year: String(yearOf(useToday())) });

  if (isError) {
    const retry = (
      <Anchor component="button" inherit onClick={() => void refetch()}>
        Load again
      </Anchor>
    );
    return (
      <Tile label={LABEL} note={retry}>
        <Muted>Did not load</Muted>
      </Tile>
    );
  }

  if (!data) {
    return (
      <Tile label={LABEL} note="Loading…">
        <Skeleton height="1lh" width="70%" />
      </Tile>
    );
  }

  const { bookValueCents, assetCount, lackingCount } = data;
  const note =
    lackingCount > 0 ? `${countOf(lackingCount, 'asset')} missing figures` : 'After depreciation';
  return (
    <Tile label={LABEL} note={<QuietLink href={href}>{note}</QuietLink>}>
      <QuietLink href={href}>
        <Value
          valueCents={bookValueCents}
          assetCount={assetCount}
          lackingCostCount={lackingCount}
          isHeadline
        />
      </QuietLink>
    </Tile>
  );
}

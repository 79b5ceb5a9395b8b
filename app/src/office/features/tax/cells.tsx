import { Anchor, Text } from '@mantine/core';
import { formatPercent } from '@tracking/domain/percent';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import { countOf } from '@tracking/domain/text';
import type { CalendarDate } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { Link } from '../../ui/link.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { assetPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import classes from './tax.module.css';

export function WithDetail({
  detail,
  children,
}: {
  detail: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <div>{children}</div>
      <Text size="xs" c="dimmed">
        {detail}
      </Text>
    </>
  );
}

/** "$80.00 added". Nothing for an amount that is 0 or unknown. */
export function AmountNote({ cents, words }: { cents: number | null; words: string }): ReactNode {
  if (!cents) return null;
  return (
    <span className={classes.amountNote}>
      <Money cents={cents} /> {words}
    </span>
  );
}

/** Leads from a sum to the rows behind it. */
export function RowsLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  return (
    <Anchor component={Link} href={href} inherit fw={500}>
      {children}
    </Anchor>
  );
}

interface NamedAsset {
  id: string;
  code: string;
  name: string;
  category?: string | null;
}

export function assetCell({ id, code, name, category }: NamedAsset): ReactNode {
  return (
    <WithDetail detail={category ? `${code} · ${category}` : code}>
      <Text span inherit fw={500}>
        <QuietLink href={assetPath(id)}>{name}</QuietLink>
      </Text>
    </WithDetail>
  );
}

export function assetName({ name, code }: NamedAsset): string {
  return `${name} ${code}`;
}

/** One asset by its name, and several by their number. */
export function nameOfAssets(assets: NamedAsset[]): string {
  const [first] = assets;
  return first && assets.length === 1 ? assetName(first) : countOf(assets.length, 'asset');
}

export function categoryName(category: string | null): string {
  return category || 'No category';
}

export function dateCell(date: CalendarDate | null): ReactNode {
  if (date === null) return <Muted>Unknown</Muted>;
  return <time dateTime={date}>{formatCalendarDate(date)}</time>;
}

export function lifeCell({ usefulLifeYears }: TaxAsset): ReactNode {
  return usefulLifeYears === null ? <Muted>Unknown</Muted> : countOf(usefulLifeYears, 'year');
}

export function rateCell({ useTaxRate }: { useTaxRate: number | null }): ReactNode {
  return useTaxRate === null ? <Muted>No rate</Muted> : formatPercent(useTaxRate);
}

import { Stack, Text, Title } from '@mantine/core';
import { formatMonth } from '@tracking/domain/month';
import { describeMonths } from '@tracking/domain/month-words';
import type { PreviewedMonth, RevenuePreview, Tie } from '@tracking/domain/schemas/import-revenue';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../../ui/data-table.tsx';
import { Money } from '../../../ui/money.tsx';
import { Muted } from '../../../ui/muted.tsx';
import { Notice } from '../../../ui/notice.tsx';

const FIGURES: { header: string; key: keyof Tie }[] = [
  { header: 'Imported', key: 'importedCents' },
  { header: 'Ignored', key: 'ignoredCents' },
  { header: 'Rejected', key: 'rejectedCents' },
  { header: 'File’s total', key: 'fileCents' },
];

/** What becomes of each month, tied to the totals that the file itself gives. */
export function MonthTable({ revenue }: { revenue: RevenuePreview }): ReactNode {
  const { months, total } = revenue;
  if (months.length === 0) return null;
  const figures = FIGURES.filter(({ key }) => key === 'importedCents' || Boolean(total[key]));

  const columns: Column<PreviewedMonth>[] = [
    { header: 'Month', width: 110, cell: ({ month }) => formatMonth(month), total: 'Total' },
    { header: 'What happens', cell: (month) => <Action {...month} /> },
    { header: 'Accounts', isFigure: true, cell: (month) => month.accountCount.toLocaleString() },
    ...FIGURES.map(({ header, key }) => ({
      header,
      isFigure: true,
      cell: (month: Tie) => <Figure cents={month[key]} />,
      total: <Figure cents={total[key]} />,
    })),
  ];
  const stacked = (tie: Tie): ReactNode =>
    figures.map(({ header, key }) => (
      <div key={key}>
        <Muted>{header}</Muted> <Figure cents={tie[key]} />
      </div>
    ));
  const narrowColumns: Column<PreviewedMonth>[] = [
    {
      header: 'Month',
      total: 'Total',
      cell: (month) => (
        <Stack gap={0}>
          {formatMonth(month.month)}
          <Muted>
            <Action {...month} />
          </Muted>
        </Stack>
      ),
    },
    { header: 'Amounts', isFigure: true, width: 190, cell: stacked, total: stacked(total) },
  ];

  return (
    <Stack component="section" aria-label="Months" gap="xs">
      <Title order={2} mt="sm">
        Months
      </Title>
      <Verdict revenue={revenue} />
      <DataTable
        label="Months"
        columns={columns}
        narrowColumns={narrowColumns}
        rows={months.map((month) => ({ ...month, id: month.month }))}
      />
    </Stack>
  );
}

function Figure({ cents }: { cents: number | null }): ReactNode {
  return cents === null ? <Muted>Not given</Muted> : <Money cents={cents} />;
}

function Action({ action, storedCents, typedCount }: PreviewedMonth): ReactNode {
  if (action === 'leaveOut') return 'Left out';
  const typed = typedCount > 0 && `, in place of ${countOf(typedCount, 'typed figure')}`;
  if (action === 'change') return <>Changes only these customers{typed}</>;
  if (storedCents === null) return <>New month{typed}</>;
  return (
    <>
      {action === 'add' ? 'Adds to' : 'Replaces'} <Money cents={storedCents} />
      {typed}
    </>
  );
}

function differenceOf({ importedCents, ignoredCents, rejectedCents, fileCents }: Tie): number {
  return fileCents === null ? 0 : importedCents + ignoredCents + rejectedCents - fileCents;
}

function Verdict({ revenue: { months, total } }: { revenue: RevenuePreview }): ReactNode {
  const difference = differenceOf(total);
  const differing = months.filter((month) => differenceOf(month) !== 0).map(({ month }) => month);

  if (difference === 0 && differing.length === 0) {
    const hasTotal = [total, ...months].some(({ fileCents }) => fileCents !== null);
    return (
      <Text size="sm" c="dimmed">
        {hasTotal
          ? 'Imported, ignored and rejected amounts add up to the file’s own total.'
          : 'The file has no total of its own to check these against.'}
      </Text>
    );
  }
  return (
    <Notice>
      {difference !== 0 && (
        <>
          The rows add up to <Money cents={Math.abs(difference)} />{' '}
          {difference > 0 ? 'more' : 'less'} than the file’s own total.{' '}
        </>
      )}
      {differing.length > 0 && `They differ from it in ${describeMonths(differing)}. `}
      Look for a rejected amount, a subtotal that was taken for a customer, or rounding.
    </Notice>
  );
}

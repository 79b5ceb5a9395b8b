import { Box } from '@mantine/core';
import { numberFormat } from '@tracking/domain/formats';
import { formatMoney } from '@tracking/domain/money';
import { addMonths, formatMonth, type Month } from '@tracking/domain/month';
import type { RevenueMonth } from '@tracking/domain/schemas/revenue';
import { Suspense, type ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { ColumnChart } from '../../ui/charts/lazy-charts.tsx';

export const CHART_HEIGHT = 128;
const FEWEST_MONTHS = 12;
const MOST_MONTHS = 36;

export function MonthsChart({ months }: { months: RevenueMonth[] }): ReactNode {
  const { currency } = useIdentity().company;
  const ticks = numberFormat(undefined, { style: 'currency', currency, notation: 'compact' });

  const columns = calendarOf(months).map((month) => {
    const figure = months.find((each) => each.month === month);
    return {
      label: formatMonth(month),
      value: figure ? figure.cents / 100 : null,
      tooltip: figure ? formatMoney(figure.cents, currency) : 'No figure',
      isMuted: !figure?.isCounted,
    };
  });

  return (
    <Box h={CHART_HEIGHT}>
      <Suspense>
        <ColumnChart
          summary="Column chart of revenue by month. “Show as a table” gives its figures."
          columns={columns}
          formatTick={(value) => ticks.format(value)}
        />
      </Suspense>
    </Box>
  );
}

/** Every month up to the latest, so that one with no record shows as a gap. */
function calendarOf(months: RevenueMonth[]): Month[] {
  const first = months.at(0)?.month;
  const latest = months.at(-1)?.month;
  if (first === undefined || latest === undefined) return [];

  const calendar: Month[] = [];
  for (let back = 0; back < MOST_MONTHS; back++) {
    const month = addMonths(latest, -back);
    if (month >= first || back < FEWEST_MONTHS) calendar.unshift(month);
  }
  return calendar;
}

import { Box, Group, SimpleGrid, Text, Title } from '@mantine/core';
import { formatWholeMoney } from '@tracking/domain/money';
import { formatPercent, roundShortOf } from '@tracking/domain/percent';
import type { DailySnapshot } from '@tracking/domain/schemas/trends';
import { Suspense, type ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { LineChart } from '../../ui/charts/lazy-charts.tsx';
import { formatShortMoney } from '../../ui/charts/short-money.ts';
import { Panel } from '../../ui/panel.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Failed } from '../../ui/states.tsx';

const CHART_HEIGHT = 110;
const LOW_PERCENT = 90;

export function Trends(): ReactNode {
  const { currency } = useIdentity().company;
  const { data, error } = useApiQuery('/kpis/trends');
  const days = data?.days ?? [];

  return (
    <Panel title="How things are moving">
      {error && !data && <Failed title="The trends did not load" error={error} />}
      {data && days.length < 2 && (
        <Text size="sm" c="dimmed">
          The figures above are recorded once a day. Their lines start here after two days.
        </Text>
      )}
      {days.length >= 2 && (
        <SimpleGrid cols={{ base: 1, md: 3 }} spacing="xl">
          <Trend
            title="Loaned value"
            href={`${ASSET_LIST_PATH}?placed=loaned`}
            days={days}
            valueOf={(day) => day.loanedValueCents}
            formatValue={(cents) => formatWholeMoney(cents, currency)}
            formatTick={(cents) => formatShortMoney(cents, currency)}
          />
          <Trend
            title="Share of green"
            href={`${ASSET_LIST_PATH}?status=green`}
            days={days}
            valueOf={(day) => percentOf(day.greenCount, day.assetCount)}
            formatValue={formatPercent}
            formatTick={formatPercent}
            suggestedMin={LOW_PERCENT}
          />
          <Trend
            title="Working ratio"
            href={`${ASSET_LIST_PATH}?working=false`}
            days={days}
            valueOf={(day) => percentOf(day.workingCount, day.assetCount)}
            formatValue={formatPercent}
            formatTick={formatPercent}
            suggestedMin={LOW_PERCENT}
          />
        </SimpleGrid>
      )}
    </Panel>
  );
}

interface TrendProps {
  title: string;
  /** The assets behind today's figure. */
  href: string;
  days: DailySnapshot[];
  valueOf: (day: DailySnapshot) => number;
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
  suggestedMin?: number;
}

function Trend({ title, href, days, valueOf, formatValue, ...axis }: TrendProps): ReactNode {
  const points = days.map((snapshot) => ({ day: snapshot.day, value: valueOf(snapshot) }));
  const first = points.at(0);
  const last = points.at(-1);
  if (!first || !last) return null;

  const change = `${formatValue(first.value)} to ${formatValue(last.value)}`;
  return (
    <Box miw={0}>
      <Group justify="space-between" gap="xs">
        <Title order={3}>{title}</Title>
        <Text size="sm" c="dimmed">
          <QuietLink href={href}>{change}</QuietLink>
        </Text>
      </Group>
      <Box h={CHART_HEIGHT} my={4}>
        <Suspense>
          <LineChart
            summary={`Line chart: ${title} went from ${change}.`}
            points={points}
            formatValue={formatValue}
            {...axis}
          />
        </Suspense>
      </Box>
      <Group justify="space-between" fz="xs" c="dimmed">
        <span>{formatCalendarDate(first.day)}</span>
        <span>{formatCalendarDate(last.day)}</span>
      </Group>
    </Box>
  );
}

function percentOf(part: number, whole: number): number {
  return roundShortOf(100, (part / whole) * 100);
}

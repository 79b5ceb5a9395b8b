import { DAY_MS, type CalendarDate } from '@tracking/domain/time';
import {
  Chart,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
  Tooltip,
  type ChartConfiguration,
} from 'chart.js';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import type { Palette } from '../../../common/tokens.ts';
import { ChartCanvas } from './chart-canvas.tsx';
import { tooltipStyle, valueAxis } from './chart-style.ts';

Chart.register(LineController, LineElement, PointElement, LinearScale, Tooltip);

interface LineChartProps {
  summary: string;
  /** Oldest first. The line breaks at a day that has no point. */
  points: { day: CalendarDate; value: number }[];
  formatValue: (value: number) => string;
  formatTick: (value: number) => string;
  /** The axis reaches at least this low, so that a small wobble looks small. */
  suggestedMin?: number;
}

export function LineChart(props: LineChartProps): ReactNode {
  return (
    <ChartCanvas summary={props.summary} configure={(palette) => configurationOf(props, palette)} />
  );
}

function configurationOf(
  { points, formatValue, formatTick, suggestedMin }: LineChartProps,
  palette: Palette,
): ChartConfiguration {
  const data = points.map(({ day, value }) => ({ x: Date.parse(day), y: value }));
  const dayNames = points.map(({ day }) => formatCalendarDate(day));
  const times = new Set(data.map(({ x }) => x));
  const isAlone = (time: number): boolean => !times.has(time - DAY_MS) && !times.has(time + DAY_MS);

  return {
    type: 'line',
    data: {
      datasets: [
        {
          data,
          spanGaps: DAY_MS,
          borderColor: palette.accent,
          backgroundColor: palette.accent,
          borderWidth: 1.5,
          pointRadius: data.map(({ x }) => (isAlone(x) ? 2 : 0)),
        },
      ],
    },
    options: {
      animation: false,
      maintainAspectRatio: false,
      interaction: { mode: 'nearest', axis: 'x', intersect: false },
      scales: {
        x: { type: 'linear', display: false, bounds: 'data' },
        y: { ...valueAxis(palette, formatTick), suggestedMin },
      },
      plugins: {
        tooltip: {
          ...tooltipStyle(palette),
          callbacks: {
            title: (items) => items.map(({ dataIndex }) => dayNames[dataIndex] ?? ''),
            label: ({ parsed }) => formatValue(Number(parsed.y)),
          },
        },
      },
    },
  };
}

import {
  BarController,
  BarElement,
  CategoryScale,
  Chart,
  LinearScale,
  Tooltip,
  type ChartConfiguration,
} from 'chart.js';
import type { ReactNode } from 'react';
import type { Palette } from '../../../common/tokens.ts';
import { ChartCanvas } from './chart-canvas.tsx';
import { tooltipStyle, valueAxis } from './chart-style.ts';

Chart.register(BarController, BarElement, CategoryScale, LinearScale, Tooltip);

interface ColumnChartProps {
  summary: string;
  /** A null value leaves a gap. */
  columns: { label: string; value: number | null; tooltip: string; isMuted: boolean }[];
  formatTick: (value: number) => string;
}

export function ColumnChart(props: ColumnChartProps): ReactNode {
  return (
    <ChartCanvas summary={props.summary} configure={(palette) => configurationOf(props, palette)} />
  );
}

function configurationOf(
  { columns, formatTick }: ColumnChartProps,
  palette: Palette,
): ChartConfiguration {
  const colors = columns.map(({ isMuted }) => (isMuted ? palette.borderStrong : palette.accent));
  return {
    type: 'bar',
    data: {
      labels: columns.map(({ label }) => label),
      datasets: [
        {
          data: columns.map(({ value }) => value),
          backgroundColor: colors,
          borderRadius: 3,
          maxBarThickness: 32,
          // So that a 0 does not look like a gap.
          minBarLength: 2,
        },
      ],
    },
    options: {
      animation: false,
      maintainAspectRatio: false,
      interaction: { mode: 'index', intersect: false },
      scales: {
        x: {
          grid: { display: false },
          border: { display: false },
          ticks: { color: palette.textMuted, maxRotation: 0, autoSkipPadding: 16 },
        },
        y: valueAxis(palette, formatTick),
      },
      plugins: {
        tooltip: {
          ...tooltipStyle(palette),
          callbacks: { label: ({ dataIndex }) => columns[dataIndex]?.tooltip },
        },
      },
    },
  };
}

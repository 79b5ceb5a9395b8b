import { Box, useComputedColorScheme } from '@mantine/core';
import {
  BarController,
  BarElement,
  CategoryScale,
  Chart,
  LinearScale,
  Tooltip,
  type ChartConfiguration,
  type Plugin,
} from 'chart.js';
import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { palettes, type Palette } from '../../../common/tokens.ts';

Chart.register(BarController, BarElement, CategoryScale, LinearScale, Tooltip);

/** Pixels of chart width for each letter of a label. This leaves about 60% for the bars. */
const CHART_WIDTH_PER_LETTER = 20;

export interface BarChartProps {
  /** What the chart shows, for those who cannot see it. */
  summary: string;
  bars: { label: string; value: number | null; tooltip: string; href: string }[];
  formatTick: (value: number) => string;
  target?: { value: number; label: string };
}

/** Keyboards and screen readers cannot use a canvas, so show the same data in a table too. */
export default function BarChart(props: BarChartProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const scheme = useComputedColorScheme('light', { getInitialValueInEffect: false });

  useEffect(() => {
    if (canvas.current === null) return;
    Chart.defaults.font.family = getComputedStyle(canvas.current).fontFamily;
    const chart = new Chart(canvas.current, configurationOf(props, palettes[scheme]));
    return () => chart.destroy();
  }, [props, scheme]);

  return (
    <Box pos="relative" h="100%">
      <canvas ref={canvas} role="img" aria-label={props.summary} />
    </Box>
  );
}

function configurationOf(
  { bars, formatTick, target }: BarChartProps,
  palette: Palette,
): ChartConfiguration<'bar'> {
  return {
    type: 'bar',
    data: {
      labels: bars.map((bar) => bar.label),
      datasets: [
        {
          data: bars.map((bar) => bar.value),
          backgroundColor: palette.accent,
          borderRadius: 3,
          maxBarThickness: 14,
        },
      ],
    },
    plugins: target ? [targetLine(target, palette)] : [],
    options: {
      indexAxis: 'y',
      animation: false,
      maintainAspectRatio: false,
      layout: { padding: { top: 18 } },
      interaction: { mode: 'index', axis: 'y', intersect: false },
      onHover: (_event, hovered, chart) => {
        chart.canvas.style.cursor = hovered.length > 0 ? 'pointer' : '';
      },
      onClick: (_event, [clicked]) => {
        const bar = clicked && bars[clicked.index];
        if (bar) router.navigate(bar.href);
      },
      scales: {
        x: {
          suggestedMax: target?.value,
          border: { display: false },
          grid: { color: palette.border, drawTicks: false },
          ticks: {
            color: palette.textMuted,
            maxTicksLimit: 6,
            maxRotation: 0,
            padding: 6,
            callback: (value) => formatTick(Number(value)),
          },
        },
        y: {
          border: { display: false },
          grid: { display: false },
          ticks: {
            color: palette.text,
            autoSkip: false,
            callback(index) {
              const label = this.getLabelForValue(Number(index));
              return shortened(label, this.chart.width / CHART_WIDTH_PER_LETTER);
            },
          },
        },
      },
      plugins: {
        tooltip: {
          backgroundColor: palette.text,
          titleColor: palette.surface,
          bodyColor: palette.surface,
          displayColors: false,
          padding: 8,
          callbacks: { label: ({ dataIndex }) => bars[dataIndex]?.tooltip },
        },
      },
    },
  };
}

function targetLine(target: { value: number; label: string }, palette: Palette): Plugin<'bar'> {
  return {
    id: 'targetLine',
    afterDatasetsDraw({ ctx, chartArea, scales }) {
      const x = scales.x?.getPixelForValue(target.value) ?? chartArea.right;
      ctx.save();
      ctx.strokeStyle = palette.text;
      ctx.setLineDash([4, 3]);
      ctx.beginPath();
      ctx.moveTo(x, chartArea.top - 16);
      ctx.lineTo(x, chartArea.bottom);
      ctx.stroke();
      ctx.fillStyle = palette.text;
      ctx.font = `12px ${Chart.defaults.font.family}`;
      ctx.textAlign = 'right';
      ctx.fillText(target.label, x - 6, chartArea.top - 6);
      ctx.restore();
    },
  };
}

function shortened(label: string, longest: number): string {
  const letters = [...label];
  return letters.length > longest
    ? `${letters
        .slice(0, longest - 1)
        .join('')
        .trimEnd()}…`
    : label;
}

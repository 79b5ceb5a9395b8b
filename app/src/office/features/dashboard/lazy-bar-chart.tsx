import { Box } from '@mantine/core';
import { lazy, Suspense, type ReactNode } from 'react';
import type { BarChartProps } from './bar-chart.tsx';

const BarChart = lazy(() => import('./bar-chart.tsx'));

const BAR_PITCH = 40;
const TALLEST = 240;
const AXIS_HEIGHT = 48;

/** Keeps a chart's place while Chart.js loads, so that the figures need not wait for it. */
export function LazyBarChart(props: BarChartProps): ReactNode {
  return (
    <Box h={props.bars.length * BAR_PITCH + AXIS_HEIGHT} mah={TALLEST} my="xs">
      <Suspense>
        <BarChart {...props} />
      </Suspense>
    </Box>
  );
}

import { Box, useComputedColorScheme } from '@mantine/core';
import { Chart, type ChartConfiguration } from 'chart.js';
import { useEffect, useRef, type ReactNode } from 'react';
import { palettes, type Palette } from '../../../common/tokens.ts';

interface ChartCanvasProps {
  /** What the chart shows, for those who cannot see it. */
  summary: string;
  configure: (palette: Palette) => ChartConfiguration;
}

/** Fills its parent's height. Keyboards and screen readers cannot use a canvas, so say it in words too. */
export function ChartCanvas({ summary, configure }: ChartCanvasProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const scheme = useComputedColorScheme('light', { getInitialValueInEffect: false });

  useEffect(() => {
    if (canvas.current === null) return;
    Chart.defaults.font.family = getComputedStyle(canvas.current).fontFamily;
    const chart = new Chart(canvas.current, configure(palettes[scheme]));
    return () => chart.destroy();
  }, [configure, scheme]);

  return (
    <Box pos="relative" h="100%">
      <canvas ref={canvas} role="img" aria-label={summary} />
    </Box>
  );
}

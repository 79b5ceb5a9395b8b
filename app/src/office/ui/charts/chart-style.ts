import type { ScaleOptions, TooltipOptions } from 'chart.js';
import type { Palette } from '../../../common/tokens.ts';

export function valueAxis(
  palette: Palette,
  formatTick: (value: number) => string,
): ScaleOptions<'linear'> {
  return {
    border: { display: false },
    grid: { color: palette.border, drawTicks: false },
    ticks: {
      color: palette.textMuted,
      maxTicksLimit: 4,
      padding: 6,
      callback: (value) => formatTick(Number(value)),
    },
  };
}

export function tooltipStyle(palette: Palette): Partial<TooltipOptions> {
  return {
    backgroundColor: palette.text,
    titleColor: palette.surface,
    bodyColor: palette.surface,
    displayColors: false,
    padding: 8,
  };
}

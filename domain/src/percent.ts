import { numberFormat } from './formats.ts';

/** To one decimal, but never up to a goal that is not met: 99.99% does not become 100%. */
export function roundShortOf(goal: number, percent: number): number {
  const nearest = Math.round(percent * 10) / 10;
  return percent < goal && nearest >= goal ? Math.floor(percent * 10) / 10 : nearest;
}

export function formatPercent(percent: number, locale?: string): string {
  return numberFormat(locale, { style: 'percent', maximumFractionDigits: 4 }).format(percent / 100);
}

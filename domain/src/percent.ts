/** To one decimal, but never up to a goal that is not met: 99.99% does not become 100%. */
export function roundShortOf(goal: number, percent: number): number {
  const nearest = Math.round(percent * 10) / 10;
  return percent < goal && nearest >= goal ? Math.floor(percent * 10) / 10 : nearest;
}

export function formatPercent(percent: number, locale?: string): string {
  return (percent / 100).toLocaleString(locale, { style: 'percent', maximumFractionDigits: 4 });
}

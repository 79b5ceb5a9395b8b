import { lazy } from 'react';

export const ColumnChart = lazy(async () => ({
  default: (await import('./charts.ts')).ColumnChart,
}));

export const LineChart = lazy(async () => ({ default: (await import('./charts.ts')).LineChart }));

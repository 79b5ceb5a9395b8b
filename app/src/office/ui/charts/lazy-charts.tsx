import { lazy } from 'react';

export const LineChart = lazy(async () => ({ default: (await import('./charts.ts')).LineChart }));

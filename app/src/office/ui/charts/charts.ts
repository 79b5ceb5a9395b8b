// The one chunk that holds Chart.js. If two chunks imported it, every page would load it.
export { ColumnChart } from './column-chart.tsx';
export { LineChart } from './line-chart.tsx';

import { z } from 'zod';
import type { Action } from '../permissions.ts';
import type { TaxGroup } from './tax.ts';

export const MOST_XLSX_ROWS = 100_000;

interface Export {
  /** The list whose filters it takes. */
  list: string;
  title: string;
  access: Action;
}

/** By the last part of each export's address. */
export const EXPORTS = {
  assets: { list: '/assets', title: 'Assets', access: 'viewReports' },
  accounts: { list: '/kpis/accounts', title: 'Accounts', access: 'viewReports' },
  revenue: { list: '/kpis/accounts', title: 'Revenue by month', access: 'viewReports' },
  locations: { list: '/locations/counts', title: 'Locations', access: 'administer' },
  'idle-assets': { list: '/kpis/idle', title: 'Idle assets', access: 'viewReports' },
  scans: { list: '/scans', title: 'Scans', access: 'administer' },
  stays: { list: '/stays', title: 'Location history', access: 'administer' },
  users: { list: '/members', title: 'Users', access: 'administer' },
  changes: { list: '/changes', title: 'Changes', access: 'administer' },
  'use-tax-rates': { list: '/use-tax-rates', title: 'Use-tax rates', access: 'viewReports' },
  'wrong-place': {
    list: '/attention/wrong-place',
    title: 'Misplaced assets',
    access: 'administer',
  },
  missing: { list: '/attention/missing', title: 'Missing assets', access: 'administer' },
  unconfirmed: {
    list: '/attention/unconfirmed',
    title: 'Unconfirmed assets',
    access: 'administer',
  },
  'never-scanned': {
    list: '/attention/never-scanned',
    title: 'Locations to visit',
    access: 'administer',
  },
  'ending-agreements': {
    list: '/attention/ending-agreements',
    title: 'Ending agreements',
    access: 'administer',
  },
  'non-working': {
    list: '/attention/non-working',
    title: 'Non-working assets',
    access: 'administer',
  },
  'service-list': { list: '/service-list', title: 'Machines to service', access: 'administer' },
  'service-records': { list: '/service-records', title: 'Service records', access: 'administer' },
  tasks: { list: '/tasks', title: 'Tasks', access: 'administer' },
  'failed-tasks': { list: '/attention/failed-tasks', title: 'Failed tasks', access: 'administer' },
  'late-tasks': { list: '/attention/late-tasks', title: 'Late tasks', access: 'administer' },
  routes: { list: '/routes', title: 'Routes', access: 'administer' },
  models: { list: '/kpis/models', title: 'Makes and models', access: 'administer' },
  timeline: { list: '/timeline', title: 'Timeline entries', access: 'administer' },
  'unknown-tags': { list: '/attention/unknown-tags', title: 'Unknown tags', access: 'administer' },
  'tax-assets': { list: '/tax/assets', title: 'Depreciation by asset', access: 'viewReports' },
  'tax-roll-forward': { list: '/tax', title: 'Roll-forward totals', access: 'viewReports' },
  'tax-locations': { list: '/tax/locations', title: 'Use tax by location', access: 'viewReports' },
  'tax-payments': { list: '/tax/payments', title: 'Use-tax payments', access: 'viewReports' },
  'tax-subtotals': {
    list: '/tax/subtotals',
    title: 'Use tax by jurisdiction',
    access: 'viewReports',
  },
  'tax-paid-assets': {
    list: '/tax/paid-assets',
    title: 'Use tax owed and paid',
    access: 'viewReports',
  },
  'tax-differences': {
    list: '/tax/differences',
    title: 'Differences since filing',
    access: 'viewReports',
  },
  'property-subtotals': {
    list: '/tax/property/subtotals',
    title: 'Property by jurisdiction',
    access: 'viewReports',
  },
  'property-locations': {
    list: '/tax/property/locations',
    title: 'Property by location',
    access: 'viewReports',
  },
  'property-assets': {
    list: '/tax/property/assets',
    title: 'Property by asset',
    access: 'viewReports',
  },
} satisfies Record<string, Export>;
export type ExportName = keyof typeof EXPORTS;

export const exportOptionsSchema = z.object({
  format: z.enum(['csv', 'xlsx'], 'Choose csv or xlsx.').default('csv'),
});
export type ExportFormat = z.output<typeof exportOptionsSchema>['format'];

export const TAX_REPORT_TITLE = 'Tax report';

/** These groups of a year's assets have columns of their own, and so titles of their own. */
export const TAX_GROUP_TITLES: Record<TaxGroup, string> = {
  added: 'Additions',
  disposed: 'Disposals',
  unpaid: 'Use tax by asset',
  lacking: 'Missing figures',
  lacksCost: 'Missing costs',
  lacksDate: 'Missing purchase dates',
  lacksLife: 'Missing useful lives',
  lacksProceeds: 'Missing proceeds',
};

/** The part of a list's query that its file is named by. */
export interface ExportQuery {
  format: ExportFormat;
  year?: number | string;
  date?: string;
  only?: string;
}

export function exportTitle(name: ExportName, only: string | undefined): string {
  return name === 'tax-assets' && only ? TAX_GROUP_TITLES[only as TaxGroup] : EXPORTS[name].title;
}

/** A tax file carries the year or date that it is about, and any other the day it was taken. */
export function nameExport(
  name: ExportName,
  { format, year, date, only }: ExportQuery,
  today: string,
): { title: string; fileName: string } {
  const title = exportTitle(name, only);
  return { title, fileName: exportFileName(title, year ?? date ?? today, format) };
}

export function exportFileName(
  title: string,
  period: number | string,
  format: ExportFormat,
): string {
  return `${title.toLowerCase().replace(/ /g, '-')}-${period}.${format}`;
}

import { z } from 'zod';
import type { TaxGroup } from './tax.ts';

export const MOST_XLSX_ROWS = 100_000;

/** By the last part of each export's address: the list whose filters it takes, and what it holds. */
export const EXPORTS = {
  assets: { list: '/assets', title: 'Assets' },
  accounts: { list: '/kpis/accounts', title: 'Accounts' },
  locations: { list: '/locations/counts', title: 'Locations' },
  'idle-assets': { list: '/kpis/idle', title: 'Idle assets' },
  scans: { list: '/scans', title: 'Scans' },
  stays: { list: '/stays', title: 'Location history' },
  users: { list: '/members', title: 'Users' },
  changes: { list: '/changes', title: 'Changes' },
  'use-tax-rates': { list: '/use-tax-rates', title: 'Use-tax rates' },
  'wrong-place': { list: '/attention/wrong-place', title: 'Misplaced assets' },
  missing: { list: '/attention/missing', title: 'Missing assets' },
  unconfirmed: { list: '/attention/unconfirmed', title: 'Unconfirmed assets' },
  'never-scanned': { list: '/attention/never-scanned', title: 'Locations to visit' },
  'non-working': { list: '/attention/non-working', title: 'Non-working assets' },
  'service-list': { list: '/service-list', title: 'Machines to service' },
  'service-records': { list: '/service-records', title: 'Service records' },
  models: { list: '/kpis/models', title: 'Makes and models' },
  timeline: { list: '/timeline', title: 'Timeline entries' },
  'unknown-tags': { list: '/attention/unknown-tags', title: 'Unknown tags' },
  'tax-assets': { list: '/tax/assets', title: 'Depreciation by asset' },
  'tax-roll-forward': { list: '/tax', title: 'Roll-forward totals' },
  'tax-locations': { list: '/tax/locations', title: 'Use tax by location' },
  'tax-payments': { list: '/tax/payments', title: 'Use-tax payments' },
  'tax-differences': { list: '/tax/differences', title: 'Differences since filing' },
  'property-locations': { list: '/tax/property/locations', title: 'Property by location' },
  'property-assets': { list: '/tax/property/assets', title: 'Property by asset' },
};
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

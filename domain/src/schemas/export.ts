import { z } from 'zod';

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
  'unknown-tags': { list: '/attention/unknown-tags', title: 'Unknown tags' },
};
export type ExportName = keyof typeof EXPORTS;

export const exportOptionsSchema = z.object({
  format: z.enum(['csv', 'xlsx'], 'Choose csv or xlsx.').default('csv'),
});
export type ExportFormat = z.output<typeof exportOptionsSchema>['format'];

export function exportFileName(title: string, today: string, format: ExportFormat): string {
  return `${title.toLowerCase().replace(/ /g, '-')}-${today}.${format}`;
}

import { setTimeout } from 'node:timers/promises';
import { addMonths, firstDayOf, monthOf, type Month } from '@tracking/domain/month';
import type { Account } from '@tracking/domain/schemas/account';
import type { Import } from '@tracking/domain/schemas/import';
import type { Page } from '@tracking/domain/schemas/page';
import type { Keep } from '@tracking/domain/schemas/revenue';
import Papa from 'papaparse';
import { ACCOUNTS, type AccountKey } from './data/accounts.ts';
import type { Demo } from './demo.ts';
import type { Client } from './staff.ts';
import { wholeBetween } from './variation.ts';

const MONTH_COUNT = 24;
const POLL_MS = 50;

/** The share of its usual month that a customer bought, where 1 month ago is the latest. */
type Story = (monthsAgo: number) => number;

const steady: Story = () => 1;
const grows: Story = (monthsAgo) => 1.25 - monthsAgo * 0.035;
const fades: Story = (monthsAgo) => Math.min(1.2, 0.25 + monthsAgo * 0.1);

function stopped(quietMonths: number): Story {
  return (monthsAgo) => (monthsAgo > quietMonths ? 1 : 0);
}

const STORIES: Partial<Record<AccountKey, Story>> = {
  gull: grows,
  counterweight: grows,
  thesis: grows,
  glasswing: grows,
  stitch: fades,
  marquee: fades,
  tinsel: fades,
  tidewrack: stopped(3),
  pixel: stopped(2),
  sandbar: stopped(4),
  helix: stopped(6),
  // A new customer, whose annual revenue is an estimate.
  chai: (monthsAgo) => (monthsAgo <= 5 ? 1 : 0),
};

/** Two years of sales, imported as an accounting program reports them. */
export async function addRevenue({ staff: { admin }, clock }: Demo): Promise<void> {
  const currentMonth = monthOf(clock.dateDaysAgo(0));
  await importRevenue(admin, salesByMonth(currentMonth));
  await keepOneAccount(admin, currentMonth);
}

async function keepOneAccount(admin: Client, currentMonth: Month): Promise<void> {
  const { items } = await admin.call<Page<Account>>('GET', '/accounts?q=sandbar');
  const [sandbar] = items;
  if (sandbar === undefined) throw new Error('The demo company has no Sandbar Social.');

  await admin.call('PUT', `/accounts/${sandbar.id}/keep`, {
    until: firstDayOf(addMonths(currentMonth, 3)),
    note: 'Closed for a remodel. The owner wants the machines left in place.',
  } satisfies Keep);
}

function salesByMonth(currentMonth: Month): string {
  const ages = Array.from({ length: MONTH_COUNT }, (_, index) => MONTH_COUNT - index);
  const header = ['Customer', ...ages.map((monthsAgo) => addMonths(currentMonth, -monthsAgo))];
  const rows = (Object.keys(ACCOUNTS) as AccountKey[])
    .filter((key) => usualDollarsOf(key) > 0)
    .map((key) => [ACCOUNTS[key][0], ...ages.map((monthsAgo) => salesOf(key, monthsAgo))]);
  return Papa.unparse([header, ...rows]);
}

function salesOf(key: AccountKey, monthsAgo: number): string {
  const story = STORIES[key] ?? steady;
  const swing = wholeBetween(880, 1120, `${key} sales ${monthsAgo}`) / 1000;
  return (usualDollarsOf(key) * story(monthsAgo) * swing).toFixed(2);
}

/** 0 for a customer whose revenue is unknown. */
function usualDollarsOf(key: AccountKey): number {
  const [, , annualDollars] = ACCOUNTS[key];
  return (annualDollars ?? 0) / 12;
}

async function importRevenue(admin: Client, csv: string): Promise<void> {
  const form = new FormData();
  form.set('kind', 'revenue');
  form.set('file', new File([csv], 'Sales by customer.csv'));
  const { id } = await admin.call<Import>('POST', '/import', form);

  let progress = await admin.call<Import>('POST', `/import/${id}/commit`);
  while (progress.state === 'running') {
    await setTimeout(POLL_MS);
    progress = await admin.call<Import>('GET', `/import/${id}`);
  }
  if (progress.state !== 'done') throw new Error(`The revenue import is ${progress.state}.`);
}

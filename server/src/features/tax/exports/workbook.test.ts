import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { dateIn, yearOf } from '@tracking/domain/time';
import { readSheet } from 'read-excel-file/node';
import { beforeAll, describe, expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../../testing/companies.ts';
import { rowsOfSheet } from '../../../../testing/exported-files.ts';
import type { Person } from '../../../../testing/person.ts';
import { server } from '../../../../testing/server-of-this-file.ts';
import { companyWithBusy2024 } from '../../../../testing/tax-year.ts';

/** The figure beside each label. */
async function summaryOf(workbook: Buffer) {
  const rows = await readSheet(workbook, 'Summary');
  return Object.fromEntries(rows.map(([label, value]) => [String(label), value]));
}

async function summaryAt(admin: Person, query: string) {
  return summaryOf(await admin.get<Buffer>(`/tax?format=xlsx&${query}`));
}

function centsOf(cell: unknown) {
  return Math.round(Number(cell) * 100);
}

describe('a year whose cost was corrected after it was filed', () => {
  let admin: Person;
  let workbook: Buffer;
  let summary: Record<string, unknown>;

  beforeAll(async () => {
    const company = await companyWithBusy2024();
    admin = company.admin;
    await admin.call('POST', '/tax/filings', { year: 2024 });
    await admin.edit(`/assets/${company.brewer.id}`, { costCents: 60_000 });
    workbook = await admin.get<Buffer>('/tax?year=2024&format=xlsx');
    summary = await summaryOf(workbook);
  });

  test("the summary has the API's totals", async () => {
    const report = await admin.get<TaxReport>('/tax?year=2024');

    expect(summary).toMatchObject({
      'Less depreciation': report.depreciationCents / 100,
      'Closing book value': report.totals.bookValueCents / 100,
      'Gain or loss': report.disposals.gainCents / 100,
      'Use tax due': report.useTaxCents / 100,
      'Amount paid': report.payments.amountCents / 100,
    });
  });

  test.each([
    ['Depreciation by asset', 'Opening book value', 'Opening book value'],
    ['Depreciation by asset', 'Additions', 'Plus additions'],
    ['Depreciation by asset', 'Depreciation', 'Less depreciation'],
    ['Depreciation by asset', 'Disposals', 'Less disposals'],
    ['Depreciation by asset', 'Closing book value', 'Closing book value'],
    ['Depreciation by asset', 'Use tax due', 'Use tax due'],
    ['Roll-forward totals', 'Closing book value', 'Closing book value'],
    ['Disposals', 'Cost', 'Cost of all assets disposed of'],
    ['Disposals', 'Proceeds', 'Proceeds'],
    ['Disposals', 'Book value at disposal', 'Less book value at disposal'],
    ['Disposals', 'Gain or loss', 'Gain or loss'],
    ['Use tax by location', 'Taxable cost', 'Taxable cost'],
    ['Use tax by location', 'Use tax due', 'Use tax due'],
    ['Use tax by asset', 'Use tax due', 'Use tax due'],
    ['Use tax by asset', 'Unpaid today', 'Unpaid today'],
    ['Use-tax payments', 'Amount paid', 'Amount paid'],
    ['Property by location', 'Cost', 'Cost of property'],
    ['Property by asset', 'Cost', 'Cost of property'],
    ['Differences since filing', 'Depreciation difference', 'Depreciation difference'],
    ['Differences since filing', 'Use tax difference', 'Use tax difference'],
  ])("in %s, %s adds up to the summary's figure", async (sheet, header, label) => {
    const rows = await rowsOfSheet(workbook, sheet);

    const sumCents = rows.reduce((sum, row) => sum + centsOf(row[header]), 0);

    expect(sumCents).not.toBe(0);
    expect(sumCents).toBe(centsOf(summary[label]));
  });

  test('the gain or loss adds up, though one sale lacks its proceeds', () => {
    expect(summary).toMatchObject({
      Proceeds: 100,
      'Less book value at disposal': 1366.68,
      'Adjustment to leave out the unknown ones': 683.34,
      'Gain or loss': -583.34,
    });
  });

  test('the summary says whose year it is, and who filed it', () => {
    expect(summary).toMatchObject({
      Company: 'Cascade Coffee',
      Year: 2024,
      Currency: 'USD',
      'Filed on': expect.any(Date),
      'Filed by': 'Ada Admin',
    });
  });

  test('codes are text, figures are numbers and dates are dates', async () => {
    const [first] = await rowsOfSheet(workbook, 'Depreciation by asset');

    expect(first).toMatchObject({
      Code: '000420',
      Cost: 1000.01,
      'Use-tax rate (%)': 8.875,
      'Purchase date': new Date('2022-03-15'),
    });
  });

  test('an unknown figure is an empty cell, and its row says what it lacks', async () => {
    expect(await rowsOfSheet(workbook, 'Missing figures')).toMatchObject([
      { Code: 'NO-FIGURES', Cost: null, Missing: 'Cost; Purchase date; Useful life' },
      { Code: 'NO-PROCEEDS', Proceeds: null, Missing: 'Proceeds' },
    ]);
  });

  test('a category that looks like a formula stays text in the summary', () => {
    expect(Object.keys(summary)).toContain('=2+2');
  });

  test("the next year's summary shows the gap to the filed closing value", async () => {
    expect(await summaryAt(admin, 'year=2025')).toMatchObject({
      Status: 'Not filed',
      'Closing book value filed for 2024': summary['Closing book value'],
      'Corrections between the two': -590,
    });
  });

  test("the property listing is as of the year's last day", () => {
    expect(summary['As of']).toEqual(new Date('2024-12-31'));
  });

  test('the property listing can be as of another date', async () => {
    expect(await summaryAt(admin, 'year=2024&date=2024-01-01')).toMatchObject({
      'As of': new Date('2024-01-01'),
      'Cost of property': 4000.04,
    });
  });
});

test("this year's property listing is as of today", async () => {
  const { admin } = await companyWithOneAsset();
  const year = yearOf(dateIn('UTC', server.clock.now()));

  const summary = await summaryAt(admin, `year=${year}`);

  expect(summary['As of']).toBeInstanceOf(Date);
  expect(summary['As of']).toEqual(summary['Prepared on']);
});

test('a company whose assets all lack their figures has no totals, and not totals of 0', async () => {
  const { admin } = await companyWithOneAsset();

  expect(await summaryAt(admin, 'year=2024')).toMatchObject({
    'Closing book value': null,
    'Use tax due': null,
    'Assets missing a cost': 1,
  });
});

test.each(['format=pdf', 'format=xlsx&date=2024-02-30'])('%s is refused', async (query) => {
  const { admin } = await companyWithOneAsset();

  expect(await admin.attempt('GET', `/tax?year=2024&${query}`)).toMatchObject({ status: 400 });
});

test('the summary of a year that is not over says so', async () => {
  const { admin } = await companyWithOneAsset();
  const thisYear = yearOf(dateIn('UTC', server.clock.now()));

  const summary = await summaryAt(admin, `year=${thisYear}`);

  expect(summary.Status).toBe('The year is not over. Its depreciation runs to December.');
});

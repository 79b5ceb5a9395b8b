import { EXPORTS } from '@tracking/domain/schemas/export';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { beforeAll, describe, expect, test } from 'vitest';
import { serverUrl } from '../../../../testing/call-api.ts';
import { csvRowsAt } from '../../../../testing/exported-files.ts';
import type { Person } from '../../../../testing/person.ts';
import { companyWithBusy2024 } from '../../../../testing/tax-year.ts';

const YEAR = 'year=2024';
const DATE = 'date=2024-12-31';

function asCell(cents: number | null | undefined) {
  return cents === null ? '' : (Number(cents) / 100).toFixed(2);
}

describe('an open year', () => {
  let admin: Person;

  beforeAll(async () => {
    ({ admin } = await companyWithBusy2024());
  });

  async function rowOf(code: string, path = `/tax?${YEAR}&format=csv`) {
    const rows = await csvRowsAt(admin, path);
    return rows.find((row) => row.Code === code);
  }

  test('has a row for each asset, and none for a total', async () => {
    const rows = await csvRowsAt(admin, `/tax?${YEAR}&format=csv`);

    expect(rows.map((row) => row.Code).join(' ')).toBe(
      '000420 BR-001 NO-FIGURES NO-PROCEEDS NO-RATE SOLD',
    );
  });

  test('1,200.00 over 5 years, bought on 31 December, depreciates by 20.00', async () => {
    expect(await rowOf('BR-001')).toMatchObject({
      Cost: '1200.00',
      'Useful life (years)': '5',
      'Purchase date': '2024-12-31',
      Depreciation: '20.00',
      'Closing book value': '1180.00',
      Missing: '',
    });
  });

  test.each([
    ['tax-assets', 'Opening book value', 'openingCents', YEAR],
    ['tax-assets', 'Depreciation', 'depreciationCents', `${YEAR}&category=Grinders&sort=-disposed`],
    ['tax-assets', 'Accumulated depreciation', 'accumulatedCents', YEAR],
    ['tax-assets', 'Gain or loss', 'gainCents', `${YEAR}&only=disposed`],
    ['tax-assets', 'Use tax due', 'useTaxCents', `${YEAR}&only=unpaid`],
    ['tax-assets', 'Cost', 'costCents', `${YEAR}&only=lacking`],
    ['tax-locations', 'Use tax due', 'useTaxCents', YEAR],
    ['tax-payments', 'Amount paid', 'amountCents', YEAR],
    ['property-assets', 'Cost', 'costCents', DATE],
  ] as const)("in %s, %s is the API's %s", async (name, header, field, query) => {
    const listed = await admin.list<Record<string, number | null>>(
      `${EXPORTS[name].list}?${query}`,
    );

    const rows = await csvRowsAt(admin, `/exports/${name}?${query}`);

    expect(rows).not.toEqual([]);
    expect(rows.map((row) => row[header])).toEqual(listed.map((item) => asCell(item[field])));
  });

  test("the roll-forward has the API's totals by category", async () => {
    const { categories } = await admin.get<TaxReport>(`/tax?${YEAR}`);
    const grinders = categories.find(({ category }) => category === 'Grinders');

    const rows = await csvRowsAt(admin, `/exports/tax-roll-forward?${YEAR}`);

    expect(rows.find((row) => row.Category === 'Grinders')).toMatchObject({
      'Opening book value': asCell(grinders?.openingCents),
      Disposals: asCell(grinders?.disposalsCents),
      'Closing book value': asCell(grinders?.bookValueCents),
    });
  });

  test('a category whose assets all lack their figures has no totals, and not totals of 0', async () => {
    const [first] = await csvRowsAt(admin, `/exports/tax-roll-forward?${YEAR}`);

    expect(first).toMatchObject({ Cost: '', Depreciation: '', 'Assets missing figures': '1' });
  });

  test.each([
    ['NO-FIGURES', 'Depreciation', 'Cost; Purchase date; Useful life'],
    ['NO-RATE', 'Use tax due', 'Use-tax rate'],
  ])('%s has an empty %s, and says what it lacks', async (code, header, lacking) => {
    expect(await rowOf(code)).toMatchObject({ [header]: '', Missing: lacking });
  });

  test('a loss is a plain negative number', async () => {
    expect(await rowOf('SOLD', `/exports/tax-assets?${YEAR}&only=disposed`)).toMatchObject({
      Proceeds: '100.00',
      'Book value at disposal': '683.34',
      'Gain or loss': '-583.34',
    });
  });

  test('a name cannot run as a formula', async () => {
    expect(await rowOf('NO-FIGURES')).toMatchObject({ Name: "'=1+1" });
  });

  test('the property listing has a row for each location and year of purchase', async () => {
    expect(await csvRowsAt(admin, `/exports/property-locations?${DATE}`)).toMatchObject([
      { Location: 'Front counter', 'Year of purchase': '2024', Cost: '1200.00' },
      { Location: 'Front counter', 'Year of purchase': '2022', Cost: '1000.01' },
      { Location: 'Front counter', 'Year of purchase': '', Cost: '' },
      { Location: 'Patio', 'Year of purchase': '2022', Cost: '1000.01' },
    ]);
  });

  test.each([
    [`/tax?${YEAR}&format=xlsx`, 'tax-report-2024.xlsx'],
    [`/exports/tax-assets?${YEAR}&only=disposed`, 'disposals-2024.csv'],
    [`/exports/property-assets?${DATE}`, 'property-by-asset-2024-12-31.csv'],
  ])('%s is named %s', async (path, fileName) => {
    const { headers } = await fetch(`${serverUrl()}/api${path}`, {
      headers: { Authorization: `Bearer ${admin.token}` },
    });

    expect(headers.get('Content-Disposition')).toBe(`attachment; filename="${fileName}"`);
  });

  test('has no differences to export', async () => {
    const reply = await admin.attempt('GET', `/exports/tax-differences?${YEAR}`);

    expect(reply.status).toBe(404);
  });
});

describe('a year whose cost was corrected after it was filed', () => {
  let admin: Person;

  beforeAll(async () => {
    const company = await companyWithBusy2024();
    admin = company.admin;
    await admin.call('POST', '/tax/filings', { year: 2024 });
    await admin.edit(`/assets/${company.brewer.id}`, { costCents: 60_000 });
  });

  test('keeps its rows as they were filed', async () => {
    const rows = await csvRowsAt(admin, `/tax?${YEAR}&format=csv`);

    expect(rows[1]).toMatchObject({ Code: 'BR-001', Cost: '1200.00', Depreciation: '20.00' });
  });

  test('lists the difference in words and in figures', async () => {
    expect(await csvRowsAt(admin, `/exports/tax-differences?${YEAR}`)).toMatchObject([
      {
        'What changed': 'Cost: $1,200.00 → $600.00',
        'Depreciation as filed': '20.00',
        'Depreciation now': '10.00',
        'Depreciation difference': '-10.00',
      },
    ]);
  });
});

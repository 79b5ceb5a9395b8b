import type { ImportKind } from '@tracking/domain/import/fields';
import { RATE_QUESTION_ID, type ImportChoices } from '@tracking/domain/schemas/import-choices';
import { dateBetween } from '@tracking/domain/testing/dates';
import * as fc from 'fast-check';
import { emptyCompany } from './companies.ts';
import { addField } from './definitions.ts';
import type { Person } from './person.ts';
import { BREWER, moveOn } from './tax.ts';
import { daysAgo, FAR_AWAY } from './values.ts';

export interface ImportPlan {
  kind: ImportKind;
  list: string[];
  choices: Partial<ImportChoices>;
}

/** Some of each are in `companyToImportInto`, and the others are new to it. */
const CODES = ['BR-1', 'BR-2', 'BR-3', 'BR-4', 'UR-1', 'UR-2', 'UR-3'];
const ACCOUNTS = ['Harbor', 'Gull', 'Idle', 'Pike', 'Summit'];
const PLACES = ['Harbor,Front', 'Gull,Patio', 'Gull,Loft', 'Pike,Main', ',Storage', ',Shed'];

/** Two accounts with machines that have moved and been scanned, an idle one, and an unknown tag. */
export async function companyToImportInto(): Promise<Person> {
  const { admin, scanner } = await emptyCompany();
  const volts = await addField(admin, { name: 'Volts', type: 'number' });
  await addField(admin, { name: 'Rep', recordType: 'account' });

  async function addSite(account: string, site: object): Promise<{ id: string }> {
    const { id: accountId } = await admin.addAccount({ name: account, phone: '555-0100' });
    return admin.addLocation({ accountId, ...site });
  }
  const front = await addSite('Harbor', { name: 'Front', useTaxRate: 8.875, city: 'Seattle' });
  const patio = await addSite('Gull', { name: 'Patio', useTaxRate: 6, ...FAR_AWAY });
  await addSite('Idle', { name: 'Back' });

  const figures = { ...BREWER, category: 'Brewers', extra: { [volts.id]: 110 } };
  const scanned = await admin.addAsset(front, { code: 'BR-1', ...figures });
  const backdated = await admin.addAsset(front, { code: 'BR-2', ...figures });
  const driven = await admin.addAsset(patio, { code: 'BR-3', ...figures });
  await admin.addAsset(patio, { code: 'BR-4' });

  await scanner.scan(scanned, { scannedAt: daysAgo(3), working: false });
  await moveOn(admin, '2024-06-01', backdated, patio);
  await scanner.scan(backdated, { scannedAt: daysAgo(40), at: FAR_AWAY });
  await admin.scan(driven, { scannedAt: daysAgo(20), kind: 'move', locationId: front.id });
  await scanner.scan({ code: 'UR-1' }, { scannedAt: daysAgo(2), kind: 'unknown' });
  return admin;
}

function orEmpty(cell: fc.Arbitrary<string | number>, gaps = ''): fc.Arbitrary<string | number> {
  return fc.oneof(cell, fc.constant(gaps));
}

/** A list with one row for each of some of the keys. A header may stand for several columns. */
function anyList(
  keyHeader: string,
  keys: string[],
  columns: Record<string, fc.Arbitrary<string | number>>,
): fc.Arbitrary<string[]> {
  const header = [keyHeader, ...Object.keys(columns)].join();
  const row = fc.tuple(fc.constantFrom(...keys), ...Object.values(columns));
  return fc
    .uniqueArray(row, { selector: ([key]) => key, minLength: 4 })
    .map((rows) => [header, ...rows.map((cells) => cells.join())]);
}

const yesOrNo = orEmpty(fc.constantFrom('Yes', 'No'));

const anyAssetList = anyList('Code', CODES, {
  Name: fc.constantFrom('Brewer', 'Urn'),
  'Account,Location': fc.constantFrom(...PLACES),
  Contact: orEmpty(fc.constant('Dana')),
  Category: orEmpty(fc.constantFrom('brewers', 'Urns')),
  'Purchase date': orEmpty(dateBetween('2022-01-01', '2023-12-31')),
  Cost: orEmpty(fc.integer({ min: 100, max: 9000 })),
  'Useful life': orEmpty(fc.integer({ min: 1, max: 8 })),
  Working: yesOrNo,
  'Use tax paid': fc.constantFrom('Yes', 'No'),
  Volts: orEmpty(fc.constantFrom(110, 220)),
  'Install date': orEmpty(dateBetween('2024-01-01', '2024-12-31')),
  'Disposal date,Proceeds': fc.constantFrom('2025-03-01,250', ',', ',', ','),
});

const anyAccountList = anyList('Account', ACCOUNTS, {
  'Annual revenue': orEmpty(fc.nat(90_000)),
  Phone: orEmpty(fc.constantFrom('555-0100', '555-0199')),
  Rep: orEmpty(fc.constantFrom('Ana', 'Ben')),
  Active: yesOrNo,
});

const anyLocationList = anyList('Account,Location', PLACES, {
  City: orEmpty(fc.constantFrom('Seattle', 'Tacoma')),
  'Latitude,Longitude': orEmpty(fc.constantFrom('47.6062,-122.3321', '45.5,-122.6'), ','),
  'Use-tax rate': orEmpty(fc.constantFrom('7%', '9.5%')),
});

const anyChoices = fc.record<Partial<ImportChoices>>({
  answers: fc.record({ [RATE_QUESTION_ID]: fc.constantFrom('correction', 'new') }),
  ratesFrom: fc.constant('2024-07-01'),
  updateExisting: fc.constant(true),
  createPlaces: fc.constant(true),
  clearEmpty: fc.boolean(),
  locationChange: fc.constantFrom('moved', 'corrected'),
  movedOn: fc.constantFrom(null, '2025-01-15'),
  letThrough: fc.constant(['fieldMove', 'fieldMark', 'scannedSince', 'disposed']),
});

function anyImportOf(kind: ImportKind, list: fc.Arbitrary<string[]>): fc.Arbitrary<ImportPlan> {
  return fc.record({ kind: fc.constant(kind), list, choices: anyChoices });
}

/** Two lists of assets, one of accounts and one of locations, in any order. */
export const anyImportPlans = fc.noBias(
  fc
    .tuple(
      anyImportOf('assets', anyAssetList),
      anyImportOf('assets', anyAssetList),
      anyImportOf('accounts', anyAccountList),
      anyImportOf('locations', anyLocationList),
    )
    .chain((plans) => fc.shuffledSubarray(plans, { minLength: plans.length })),
);

import { expect, test } from 'vitest';
import { extraField } from '../../testing/columns.ts';
import { FIELD_LABELS, FIELDS_OF, RECORD_KINDS } from './fields.ts';
import { matchHeaders } from './match-headers.ts';

test.each(RECORD_KINDS)('our own labels match every field of %s', (kind) => {
  const labels = FIELDS_OF[kind].map((field) => FIELD_LABELS[field]);

  expect(matchHeaders(labels, kind)).toEqual(FIELDS_OF[kind]);
});

test.each(RECORD_KINDS)("the API's names match every field of %s", (kind) => {
  expect(matchHeaders(FIELDS_OF[kind], kind)).toEqual(FIELDS_OF[kind]);
});

test.each(['Serial', 'Serial No', 'serial number', ' SERIAL_NO. ', 'Serial #', 'S/N'])(
  '"%s" is the serial',
  (header) => {
    expect(matchHeaders([header], 'assets')).toEqual(['serial']);
  },
);

test.each(['Cost ($)', 'Cost (USD)', 'Price in EUR', 'cost_cents', 'Orig. Cost'])(
  '"%s" is the cost',
  (header) => {
    expect(matchHeaders([header], 'assets')).toEqual(['costCents']);
  },
);

test.each(['Life (yrs)', 'Useful Life Yrs', 'Life in years'])(
  '"%s" is the useful life',
  (header) => {
    expect(matchHeaders([header], 'assets')).toEqual(['usefulLifeYears']);
  },
);

test('revenue in thousands is not taken as the revenue', () => {
  expect(matchHeaders(['Revenue ($000)', 'Revenue (k€)'], 'accounts')).toEqual([null, null]);
});

test('"Customer #" is not the name of the customer', () => {
  expect(matchHeaders(['Customer #', 'Name'], 'accounts')).toEqual([
    'customerNumber',
    'accountName',
  ]);
});

test('of two names for one field, the more exact is taken wherever it stands', () => {
  expect(matchHeaders(['ID', 'Barcode'], 'assets')).toEqual([null, 'code']);
});

test('a repeated header is matched once', () => {
  expect(matchHeaders(['Address', 'Address'], 'locations')).toEqual(['address', null]);
});

test.each([
  ['Property Number', 'code'],
  ['Asset Tag Number', 'code'],
  ['Fixed Asset', 'code'],
  ['Tag #', 'code'],
  ['*AssetNumber', 'code'],
  ['Manufacturer', 'make'],
  ['Model No.', 'model'],
  ['Cust #', 'customerNumber'],
  ['Zip', 'postalCode'],
  ['Ship To Address', 'address'],
  ['Shipping City', 'city'],
  ['Date Bought', 'purchaseDate'],
  ['Amount Paid', 'costCents'],
  ['Date installed', 'installedOn'],
  ['Book_ResidualValue', 'salvageCents'],
  ['Book_EffectiveLife', 'usefulLifeYears'],
  ['WarrantyExpiry', 'warrantyEndsOn'],
  ['DisposalDate', 'disposedOn'],
])('in a list of assets, "%s" is the %s', (header, field) => {
  expect(matchHeaders([header], 'assets')).toEqual([field]);
});

test.each(['ID', 'Asset ID', 'Asset Number'])('a tag is the code, and not the %s', (header) => {
  expect(matchHeaders([header, 'Equipment Tag #'], 'assets')).toEqual([null, 'code']);
});

test('an empty column gives way to a filled one with a less exact name', () => {
  const fields = matchHeaders(['Asset Tag', 'Barcode'], 'assets', { emptyColumns: [1] });

  expect(fields).toEqual(['code', null]);
});

test('a description beside a name is a note', () => {
  expect(matchHeaders(['Description', 'Name'], 'assets')).toEqual(['notes', 'name']);
});

test("an extra field's name beats a usual name of one of our fields", () => {
  const field = extraField({ name: 'Type' });

  expect(matchHeaders(['TYPE'], 'assets', { extraFields: [field] })).toEqual([`extra.${field.id}`]);
});

test('an extra field with a name like our own takes only its own column', () => {
  const field = extraField({ name: 'Cost (EUR)' });

  expect(matchHeaders(['Cost (EUR)', 'Cost'], 'assets', { extraFields: [field] })).toEqual([
    `extra.${field.id}`,
    'costCents',
  ]);
});

test.each([
  [
    ['', 'Total'],
    ['accountName', 'annualRevenueCents'],
  ],
  [
    ['', 'Jan - Dec 26'],
    ['accountName', 'annualRevenueCents'],
  ],
  [
    ['', 'Oct', 'Nov', 'Total'],
    ['accountName', null, null, null],
  ],
])('the report headed %j holds %j', (headers, fields) => {
  expect(matchHeaders(headers, 'accounts')).toEqual(fields);
});

test('an extra field whose column is empty does not take a later one of the same name', () => {
  const context = { extraFields: [extraField({ name: 'Reason' })], emptyColumns: [0] };

  expect(matchHeaders(['Reason', 'Reason'], 'assets', context)[1]).toBeNull();
});

test.each([
  ['Agreement #', 'agreementNumber'],
  ['Contract No', 'agreementNumber'],
  ['Contract End', 'agreementEndsOn'],
  ['Monthly Minimum ($)', 'monthlyMinimumCents'],
])('"%s" is the %s', (header, field) => {
  expect(matchHeaders([header], 'assets')).toEqual([field]);
});

test.each(['Min Lbs/Month', 'Monthly Minimum (lbs)', 'Monthly minimum kgs'])(
  '"%s" is a weight, and not the monthly minimum',
  (header) => {
    expect(matchHeaders([header], 'accounts')).toEqual([null]);
  },
);

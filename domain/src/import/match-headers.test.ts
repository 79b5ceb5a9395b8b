import { expect, test } from 'vitest';
import { FIELD_LABELS, FIELDS_OF, IMPORT_KINDS } from './fields.ts';
import { matchHeaders } from './match-headers.ts';

test.each(IMPORT_KINDS)('our own labels match every field of %s', (kind) => {
  const labels = FIELDS_OF[kind].map((field) => FIELD_LABELS[field]);

  expect(matchHeaders(labels, kind)).toEqual(FIELDS_OF[kind]);
});

test.each(IMPORT_KINDS)("the API's names match every field of %s", (kind) => {
  expect(matchHeaders(FIELDS_OF[kind], kind)).toEqual(FIELDS_OF[kind]);
});

test.each(['Serial', 'Serial No', 'serial number', ' SERIAL_NO. ', 'Serial #', 'S/N'])(
  '"%s" is the serial',
  (header) => {
    expect(matchHeaders([header], 'assets')).toEqual(['serial']);
  },
);

test.each(['Cost ($)', 'Cost (USD)', 'Price in EUR', 'cost_cents'])(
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

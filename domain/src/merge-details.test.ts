import { expect, test } from 'vitest';
import { mergeAccountDetails, mergeLocationDetails } from './merge-details.ts';

const ACCOUNT = {
  customerNumber: null,
  annualRevenueCents: null,
  agreementNumber: null,
  agreementStartsOn: null,
  agreementEndsOn: null,
  contactName: null,
  phone: null,
  email: null,
  notes: null,
  extra: {},
};

const LOCATION = {
  address: null,
  city: null,
  county: null,
  state: null,
  postalCode: null,
  contactName: null,
  phone: null,
  email: null,
  route: null,
  notes: null,
  lat: null,
  lng: null,
  isVehicle: false,
  useTaxRate: null,
};

function accounts(survivor: object, merged: object) {
  return mergeAccountDetails({ ...ACCOUNT, ...survivor }, { ...ACCOUNT, ...merged });
}

function locations(survivor: object, merged: object) {
  return mergeLocationDetails({ ...LOCATION, ...survivor }, { ...LOCATION, ...merged });
}

test("the survivor's gaps are filled", () => {
  const { changes } = accounts({}, { customerNumber: '17', extra: { terms: 'Net 30' } });

  expect(changes).toEqual({ customerNumber: '17', extra: { terms: 'Net 30' } });
});

test('where values clash, the survivor keeps its own', () => {
  const details = accounts(
    { customerNumber: '9', extra: { terms: 'Cash' } },
    { customerNumber: '17', extra: { terms: 'Net 30' } },
  );

  expect(details).toEqual({
    changes: { extra: {} },
    kept: { customerNumber: '9', extra: { terms: 'Cash' } },
  });
});

test('revenues are added up', () => {
  const { changes } = accounts({ annualRevenueCents: 100 }, { annualRevenueCents: 50 });

  expect(changes.annualRevenueCents).toBe(150);
});

test('notes are joined', () => {
  const { changes } = accounts({ notes: 'Ring twice.' }, { notes: 'Closed Mondays.' });

  expect(changes.notes).toBe('Ring twice.\n\nClosed Mondays.');
});

test('notes that are too long to be joined clash', () => {
  const notes = 'x'.repeat(1500);

  expect(locations({ notes }, { notes: 'y'.repeat(1500) })).toEqual({
    changes: {},
    kept: { notes },
  });
});

test("a contact does not get another contact's phone", () => {
  const details = locations({ contactName: 'Joe' }, { contactName: 'Ann', phone: '555-0101' });

  expect(details).toEqual({ changes: {}, kept: { contactName: 'Joe', phone: null } });
});

test('an address is completed by one that agrees with it', () => {
  const { changes } = locations(
    { address: '1 Pike St' },
    { address: '1 PIKE ST', city: 'Seattle' },
  );

  expect(changes).toEqual({ city: 'Seattle' });
});

test('a survivor with no pin or rate takes those of the merged location', () => {
  const pinAndRate = { lat: 47, lng: -122, useTaxRate: 0 };

  expect(locations({}, pinAndRate).changes).toEqual(pinAndRate);
});

test('a vehicle takes no pin', () => {
  expect(locations({ isVehicle: true }, { lat: 47, lng: -122 }).changes).toEqual({});
});

test("an account's agreement takes nothing from another agreement", () => {
  const { changes } = accounts(
    { agreementNumber: 'A-1' },
    { agreementNumber: 'A-2', agreementEndsOn: '2026-12-31', monthlyMinimumCents: 400_00 },
  );

  expect(changes).toEqual({ extra: {} });
});

test('a merge never makes an agreement end before it starts', () => {
  const { changes } = accounts(
    { agreementStartsOn: '2027-01-01' },
    { agreementEndsOn: '2026-12-31' },
  );

  expect(changes).toEqual({ extra: {} });
});

import { receiptFor } from '../receipts.ts';
import { PIN } from '../values.ts';
import { page, type RouteCase } from './fixture.ts';

export const receipts: Record<string, RouteCase> = {
  'POST /receipts': {
    access: 'member',
    body: ({ location, asset }) => [
      receiptFor(location, [asset], { ...PIN, accuracyM: 8, mail: false }),
    ],
  },
  'GET /receipts': {
    access: 'member',
    query: ({ account, location, asset }) => ({
      ...page,
      accountId: account.id,
      locationId: location.id,
      assetId: asset.id,
    }),
  },
  'GET /receipts/:id': { access: 'member', record: ({ receipt }) => receipt },
  'GET /receipts/:id/pdf': { access: 'member', record: ({ receipt }) => receipt },
  'POST /receipts/:id/void': {
    access: 'administer',
    record: ({ receipt }) => receipt,
    body: () => ({ reason: 'Signed at the wrong site' }),
    usesUpFixture: true,
  },
  'POST /receipts/:id/mail': { access: 'editLocations', record: ({ receipt }) => receipt },
  'GET /accounts/:id/statement': {
    access: 'member',
    record: ({ account }) => account,
    query: () => ({ date: '2026-03-01', cost: 'false' }),
  },
};

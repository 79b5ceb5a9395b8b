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
};

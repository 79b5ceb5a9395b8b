import type { Action } from '@tracking/domain/permissions';
import { assetEditSchema, newAssetSchema } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset, type CompanyWithOneAsset } from './companies.ts';
import { newEmail, PASSWORD, scanOf, tokenOf, unique } from './values.ts';

/** A company with one of each kind of record. */
export interface Fixture extends CompanyWithOneAsset {
  inviteToken: string;
  deletedAsset: { id: string };
}

export interface RouteCase {
  access: 'public' | 'member' | Action;
  /** The record that stands for `:id`. */
  record?: (fixture: Fixture) => { id: string };
  /** With every field filled in, because the bad-input test spoils each in turn. */
  query?: (fixture: Fixture) => Record<string, string>;
  body?: (fixture: Fixture) => object;
  /** The request gets through only once with one fixture. */
  usesUpFixture?: true;
}

export async function createFixture(): Promise<Fixture> {
  const company = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  await company.scanner.scan(company.asset);
  const { link } = await company.admin.invite();
  const deletedAsset = await company.admin.addAsset(company.location);
  await company.admin.call('DELETE', `/assets/${deletedAsset.id}`);
  return { ...company, deletedAsset, inviteToken: tokenOf(link) };
}

/** The same records at their current versions, so that the next edit is not refused as stale. */
export async function rereadFixture(fixture: Fixture): Promise<Fixture> {
  const { admin, scanner, account, location, asset } = fixture;
  return {
    ...fixture,
    admin: await admin.reread(),
    scanner: await scanner.reread(),
    account: await admin.get(`/accounts/${account.id}`),
    location: await admin.get(`/locations/${location.id}`),
    asset: await admin.read(asset),
  };
}

const page = { limit: '50', cursor: '' };

function assetFilter({ account, location }: Fixture): Record<string, string> {
  return { q: 'brewer', code: 'BR-001', accountId: account.id, locationId: location.id };
}

/** Every route of the API, who may call it, and a request that an administrator gets through. */
export const ROUTES: Record<string, RouteCase> = {
  'GET /health': { access: 'public' },

  'POST /auth/login': {
    access: 'public',
    body: ({ admin }) => ({ email: admin.member.email, password: PASSWORD }),
  },
  'POST /auth/logout': { access: 'member' },
  'POST /auth/invite': {
    access: 'administer',
    body: ({ scanner }) => ({ ...scanner.member, email: newEmail() }),
  },
  'POST /auth/invite/describe': {
    access: 'public',
    body: ({ inviteToken }) => ({ token: inviteToken }),
  },
  'POST /auth/accept': {
    access: 'public',
    body: ({ inviteToken }) => ({ token: inviteToken, name: 'Nia', password: PASSWORD }),
    usesUpFixture: true,
  },
  'GET /me': { access: 'member' },

  'GET /members': { access: 'administer', query: () => page },
  'PUT /members/:id': {
    access: 'administer',
    record: ({ scanner }) => scanner.member,
    body: ({ scanner }) => ({ ...scanner.member, canEdit: true }),
  },

  'GET /settings': { access: 'administer' },
  'PUT /settings': {
    access: 'administer',
    body: ({ admin }) => ({ ...admin.company, radiusMeters: 100 }),
  },

  'GET /accounts': { access: 'member', query: () => ({ ...page, q: 'harbor' }) },
  'GET /accounts/:id': { access: 'member', record: ({ account }) => account },
  'POST /accounts': {
    access: 'editAccounts',
    body: ({ account }) => ({ ...account, name: unique('Diner') }),
  },
  'PUT /accounts/:id': {
    access: 'editAccounts',
    record: ({ account }) => account,
    body: ({ account }) => ({ ...account, name: unique('Diner') }),
  },

  'GET /locations': {
    access: 'member',
    query: ({ account }) => ({ ...page, q: 'front', accountId: account.id }),
  },
  'GET /locations/:id': { access: 'member', record: ({ location }) => location },
  'POST /locations': {
    access: 'addLocations',
    body: ({ location }) => ({ ...location, name: unique('Kitchen') }),
  },
  'PUT /locations/:id': {
    access: 'editLocations',
    record: ({ location }) => location,
    body: ({ location }) => ({ ...location, name: unique('Kitchen'), useTaxRate: undefined }),
  },

  'GET /assets': {
    access: 'member',
    query: (fixture) => ({ ...page, ...assetFilter(fixture), status: 'green' }),
  },
  'GET /assets/counts': { access: 'member', query: assetFilter },
  'GET /assets/:id': { access: 'member', record: ({ asset }) => asset },
  'POST /assets': {
    access: 'editAssets',
    body: ({ asset }) => ({
      ...newAssetSchema.parse(asset),
      code: unique('BR'),
      scanClientId: crypto.randomUUID(),
    }),
  },
  'PUT /assets/:id': {
    access: 'moveAssets',
    record: ({ asset }) => asset,
    body: ({ asset }) => ({ ...assetEditSchema.parse(asset), useTaxPaid: undefined }),
  },
  'DELETE /assets/:id': {
    access: 'editAssets',
    record: ({ asset }) => asset,
    body: () => ({ deleteReason: 'scrapped', disposedOn: '2026-01-15' }),
    usesUpFixture: true,
  },
  'POST /assets/:id/restore': {
    access: 'editAssets',
    record: ({ deletedAsset }) => deletedAsset,
    body: ({ location }) => ({ locationId: location.id }),
    usesUpFixture: true,
  },

  'GET /scans': {
    access: 'member',
    query: ({ account, asset, location }) => ({
      ...page,
      assetId: asset.id,
      accountId: account.id,
      locationId: location.id,
    }),
  },
  'POST /scans': {
    access: 'member',
    body: ({ asset, location }) => [
      scanOf(asset, { locationId: location.id, working: false, note: 'Leaks', typed: true }),
    ],
  },

  'GET /sync': { access: 'member', query: () => page },

  'GET /map/settings': { access: 'member' },
};

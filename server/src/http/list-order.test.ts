import { expect, test } from 'vitest';
import { emptyCompany } from '../../testing/companies.ts';
import { BREWER } from '../../testing/tax.ts';

const IN_ORDER = ['Dune', 'éclair', 'Elm', 'KT-02', 'KT-2', 'KT-10'];

/** Each name is that of an account, its location and route, and the asset there. */
const { admin } = await emptyCompany();
for (const name of IN_ORDER.toReversed()) {
  const account = await admin.addAccount({ name });
  const location = await admin.addLocation({ accountId: account.id, name, route: name });
  await admin.addAsset(location, { ...BREWER, name, code: name, category: name });
}

test.each([
  '/assets?sort=code',
  '/assets?sort=name',
  '/assets?sort=category',
  '/assets?sort=cost',
  '/accounts?',
  '/kpis/accounts?sort=name',
  '/locations?',
  '/locations/counts?sort=name',
  '/locations/counts?sort=account',
  '/locations/counts?sort=route',
  '/use-tax-rates?',
  '/tax/assets?year=2024',
  '/tax/locations?year=2024',
  '/tax/property/assets?date=2024-12-31',
])('the pages of %s are in the order that people expect', async (path) => {
  const items = await admin.listAllPages<{ name: string }>(`${path}&limit=1`);

  expect(items.map(({ name }) => name).filter((name) => name !== 'Storage')).toEqual(IN_ORDER);
});

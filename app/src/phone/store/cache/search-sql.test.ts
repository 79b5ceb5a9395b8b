import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { addField } from '../../../../../server/testing/definitions.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import type { Session } from '../session.ts';
import { listAccounts } from './browse-accounts.ts';
import { listBySerial, listMatchingAssets } from './browse-assets.ts';
import { searchLocations } from './read-locations.ts';

/** KT-2 and KT-10 are at the Éclair Shop on Pike St. BR-001 is at Harbor Café. */
async function offlinePhone() {
  const { admin, scanner } = await companyWithOneAsset();
  const voltage = await addField(admin, { forEveryone: true });
  const lessor = await addField(admin);
  const shop = await admin.addAccount({ name: 'Éclair Shop', contactName: 'Søren' });
  const pike = await admin.addLocation({ accountId: shop.id, name: 'Pike St', phone: '555-0101' });
  await admin.addAsset(pike, { code: 'KT-10', name: 'Grinder', serial: 'AX-2024-00917' });
  await admin.addAsset(pike, {
    code: 'KT-2',
    name: 'Grinder',
    make: 'Mahlkönig',
    extra: { [voltage.id]: '240 V', [lessor.id]: 'Acme' },
  });
  const phone = await handsetOf(scanner);
  await phone.goOffline();
  return { scanner, session: phone.session };
}

async function codesFound(session: Session, text: string): Promise<string[]> {
  const search = { scope: { of: 'company' }, text, status: null } as const;
  const assets = await listMatchingAssets(session, search, 10);
  return assets.map(({ code }) => code);
}

test('the phone finds the same assets as the server, in the same order', async () => {
  const { scanner, session } = await offlinePhone();
  const expected = {
    'pike eclair': ['KT-2', 'KT-10'],
    'grinder mahlkonig': ['KT-2'],
    AX202400917: ['KT-10'],
    'kt 10': ['KT-10'],
    'shop 240v': ['KT-2'],
    'mahlkonig harbor': [],
    acme: [],
    soren: [],
  };

  for (const [q, codes] of Object.entries(expected)) {
    const fromServer = await scanner.list<{ code: string }>(`/assets?sort=name&q=${q}`);
    expect([q, fromServer.map(({ code }) => code)]).toEqual([q, codes]);
    expect([q, await codesFound(session, q)]).toEqual([q, codes]);
  }
});

test('an accented account is listed among its letter', async () => {
  const { session } = await offlinePhone();

  const accounts = await listAccounts(session, '', 10);

  expect(accounts.map(({ name }) => name)).toEqual(['Éclair Shop', 'Harbor Café']);
});

test('accounts and locations are found by their contacts', async () => {
  const { session } = await offlinePhone();

  const accounts = await listAccounts(session, 'soren shop', 10);
  const locations = await searchLocations(session, { text: '5550101 shop', near: null, limit: 10 });

  expect(accounts).toMatchObject([{ name: 'Éclair Shop' }]);
  expect(locations).toMatchObject([{ name: 'Pike St' }]);
});

test('a serial is recognized without its hyphens', async () => {
  const { session } = await offlinePhone();

  expect(await listBySerial(session, 'ax202400917')).toMatchObject([{ code: 'KT-10' }]);
});

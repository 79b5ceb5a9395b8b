import type { Account, NewAccount } from '@tracking/domain/schemas/account';
import type { Location, NewLocation } from '@tracking/domain/schemas/location';
import type { Page } from '@tracking/domain/schemas/page';
import { ACCOUNTS } from './data/accounts.ts';
import { SNOHOMISH_CITIES, USE_TAX_RATES } from './data/company.ts';
import { ROUTES, VAN, VISIT_NOTES, WAREHOUSE, type SiteKey } from './data/routes.ts';
import type { Site } from './demo.ts';
import type { Client } from './staff.ts';
import { oneOf } from './variation.ts';

const FIRST_CUSTOMER_NUMBER = 2101;
const CONTACTS = ['Front desk', 'Shift lead', 'Office manager', 'General manager'];

/** Enters the accounts, their locations and the company's storage, all still empty. */
export async function addSites(admin: Client): Promise<Site[]> {
  const storage = await addStorage(admin);
  const customerSites = await addCustomerSites(admin, await addAccounts(admin));
  return [...customerSites, ...storage];
}

async function addStorage(admin: Client): Promise<Site[]> {
  const { items } = await admin.call<Page<Location>>('GET', '/locations');
  const [warehouse] = items;
  if (warehouse === undefined) throw new Error('A new company should have a storage location.');

  const useTaxRate = USE_TAX_RATES.Seattle;
  await admin.call('PUT', `/locations/${warehouse.id}`, { ...warehouse, ...WAREHOUSE, useTaxRate });
  const van = await admin.call<Location>('POST', '/locations', { ...VAN, useTaxRate });

  const point = { lat: WAREHOUSE.lat, lng: WAREHOUSE.lng };
  return [
    { key: 'warehouse', locationId: warehouse.id, point, kit: 'warehouse', assets: [] },
    { key: 'van', locationId: van.id, point, kit: 'van', assets: [] },
  ];
}

/** Gives each account's id by its short name. */
async function addAccounts(admin: Client): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for (const [key, [name, , revenueDollars]] of Object.entries(ACCOUNTS)) {
    const account = await admin.call<Account>('POST', '/accounts', {
      name,
      customerNumber: `C${FIRST_CUSTOMER_NUMBER + ids.size}`,
      contactName: oneOf(CONTACTS, key),
      // Numbers from 555-0100 to 555-0199 are kept for fiction.
      phone: `(206) 555-0${100 + ids.size}`,
      email: `orders@${domainOf(name)}`,
      annualRevenueCents: revenueDollars === null ? null : revenueDollars * 100,
    } satisfies NewAccount);
    ids.set(key, account.id);
  }
  return ids;
}

function domainOf(name: string): string {
  const words = name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z ]/g, '')
    .split(/ +/);
  return `${words.slice(0, 2).join('')}.example`;
}

async function addCustomerSites(admin: Client, accountIds: Map<string, string>): Promise<Site[]> {
  const sites: Site[] = [];
  for (const route of ROUTES) {
    for (const [account, name, street, city, lat, lng] of route.stops) {
      const key: SiteKey = `${account}/${name}`;
      const [, kit] = ACCOUNTS[account];
      const location = await admin.call<Location>('POST', '/locations', {
        accountId: accountIds.get(account),
        name,
        address: street,
        city,
        county: SNOHOMISH_CITIES.includes(city) ? 'Snohomish' : 'King',
        state: 'WA',
        route: route.name,
        notes: VISIT_NOTES[key],
        lat,
        lng,
        useTaxRate: USE_TAX_RATES[city],
      } satisfies NewLocation);
      sites.push({ key, locationId: location.id, point: { lat, lng }, kit, assets: [] });
    }
  }
  return sites;
}

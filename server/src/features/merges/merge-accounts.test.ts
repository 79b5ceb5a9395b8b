import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { addField } from '../../../testing/definitions.ts';
import { mergeAccount } from '../../../testing/merges.ts';
import { FAR_AWAY, PIN } from '../../../testing/values.ts';

/** Harbor Café and the Pier Diner, a kilometer apart. Each has a Front counter. */
async function twoCustomers() {
  const company = await companyWithOneAsset({ location: { useTaxRate: 8 } });
  const pier = await company.admin.addAccount({ name: 'Pier Diner' });
  const pierSite = { accountId: pier.id, name: 'Front counter', useTaxRate: 10, ...FAR_AWAY };
  await company.admin.addLocation(pierSite);
  return { ...company, pier };
}

test('a site keeps its pin, its rate and its lights', async () => {
  const { admin, account, location, asset, pier } = await twoCustomers();
  await admin.scan(asset);

  await mergeAccount(admin, account, pier);

  const site = await admin.get(`/locations/${location.id}`);
  expect(site).toMatchObject({ accountId: pier.id, useTaxRate: 8, ...PIN });
  expect(await admin.lightOf(asset)).toBe('green');
  expect(await admin.list('/accounts')).toMatchObject([{ id: pier.id }]);
});

test('a clashing site is renamed, as the preview said', async () => {
  const { admin, account, location, pier } = await twoCustomers();
  const preview = await admin.get(`/accounts/${account.id}/merge/preview?intoId=${pier.id}`);

  await mergeAccount(admin, account, pier);

  const name = 'Front counter (Harbor Café)';
  expect(preview).toMatchObject({ renamed: [{ from: 'Front counter', to: name }] });
  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ name });
});

test('the survivor gets the scans and the stays', async () => {
  const { admin, account, asset, pier } = await twoCustomers();
  await admin.scan(asset);

  await mergeAccount(admin, account, pier);

  expect(await admin.list(`/scans?accountId=${pier.id}`)).toHaveLength(1);
  expect(await admin.list(`/stays?accountId=${pier.id}`)).toHaveLength(1);
});

test("a scan of one's asset at the other's site is listed once", async () => {
  const { admin, account, asset, pier } = await twoCustomers();
  await admin.scan(asset, { at: FAR_AWAY });

  await mergeAccount(admin, account, pier);

  expect(await admin.list(`/scans?accountId=${pier.id}`)).toHaveLength(1);
});

test("an asset is found by the survivor's name", async () => {
  const { admin, account, asset, pier } = await twoCustomers();

  await mergeAccount(admin, account, pier);

  expect(await admin.list('/assets?q=pier')).toMatchObject([{ id: asset.id }]);
});

test('the survivor takes the number, the revenue and the extra values', async () => {
  const { admin, account, pier } = await twoCustomers();
  const field = await addField(admin, { recordType: 'account' });
  const details = {
    customerNumber: '17',
    annualRevenueCents: 500,
    extra: { [field.id]: 'Net 30' },
  };
  await admin.edit(`/accounts/${account.id}`, details);

  await mergeAccount(admin, account, pier);

  expect(await admin.get(`/accounts/${pier.id}`)).toMatchObject(details);
});

test('the preview names an extra value that will be dropped', async () => {
  const { admin, account, pier } = await twoCustomers();
  const { id } = await addField(admin, { recordType: 'account', name: 'Terms' });
  await admin.edit(`/accounts/${account.id}`, { extra: { [id]: 'Net 30' } });
  await admin.edit(`/accounts/${pier.id}`, { extra: { [id]: 'Cash' } });

  const preview = await admin.get(`/accounts/${account.id}/merge/preview?intoId=${pier.id}`);

  expect(preview).toMatchObject({
    dropped: { [`extra.${id}`]: { from: 'Net 30', to: 'Cash' } },
    names: { [id]: 'Terms' },
  });
});

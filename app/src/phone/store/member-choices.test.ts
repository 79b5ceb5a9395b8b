import { handsetOf } from '../../../testing/handset.ts';
import { companyWithSpare } from '../../../testing/service.ts';
import { valueStatement } from './cache/saved-values.ts';
import { readMyVan, saveMyVan } from './my-van.ts';

async function signedOutAfterChoosingVan() {
  const company = await companyWithSpare();
  const phone = await handsetOf(company.technician);
  await saveMyVan(phone.session, company.van.id);
  await phone.signOut();
  return { ...company, phone };
}

test('a choice outlives a sign-out', async () => {
  const { phone, technician, van } = await signedOutAfterChoosingVan();

  await phone.signIn(technician);

  expect(await readMyVan(phone.session)).toMatchObject({ id: van.id });
});

test("the next member on the phone does not get another's choice", async () => {
  const { phone, admin } = await signedOutAfterChoosingVan();

  await phone.signIn(admin);

  expect(await readMyVan(phone.session)).toBeNull();
});

test('a van that was chosen in an earlier version of the app is still chosen', async () => {
  const { technician, van } = await companyWithSpare();
  const phone = await handsetOf(technician);

  await phone.cacheDb.write([valueStatement('vanId', van.id)]);

  expect(await readMyVan(phone.session)).toMatchObject({ id: van.id });
});

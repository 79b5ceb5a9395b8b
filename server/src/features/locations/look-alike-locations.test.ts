import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';

test("a look-alike is found among its own account's locations only", async () => {
  const { admin, account, location } = await companyWithOneAsset();
  const path = '/locations/look-alikes?name=Front-Counter';

  expect(await admin.list(`${path}&accountId=${account.id}`)).toMatchObject([{ id: location.id }]);
  expect(await admin.list(path)).toEqual([]);
});

test('a renamed location is found by its new name', async () => {
  const { admin } = await companyWithOneAsset();
  const { id } = await admin.addLocation();
  await admin.edit(`/locations/${id}`, { name: "Joe's Garage" });

  expect(await admin.list('/locations/look-alikes?name=Joes+Garage')).toMatchObject([{ id }]);
});

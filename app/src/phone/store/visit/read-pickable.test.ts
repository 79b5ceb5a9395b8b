import type { TaskInput } from '@tracking/domain/schemas/task';
import { addTask } from '../../../../../server/testing/tasks.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { companyWithVan } from '../../../../testing/loans.ts';
import { readPickable } from './read-pickable.ts';

type Company = Awaited<ReturnType<typeof companyWithVan>>;

/** The codes that Pick up selects once the site's two machines and the van's urn are scanned. */
async function suggestedCodes(company: Company, task?: Partial<TaskInput>) {
  const { admin, driver, location, asset, grinder, urn } = company;
  if (task) await addTask(admin, location, task);
  const phone = await handsetOf(driver);
  const visit = { locationId: location.id, startedAt: phone.session.device.clock.now() };
  const machines = [asset, grinder, urn];
  for (const machine of machines) await phone.scan(machine, { visitedLocationId: location.id });

  const { suggestedIds } = await readPickable(phone.session, visit);
  return machines.filter(({ id }) => suggestedIds.includes(id)).map(({ code }) => code);
}

test("with no task, the site's machines are suggested and the company's stock is not", async () => {
  expect(await suggestedCodes(await companyWithVan())).toEqual(['BR-001', 'GR-001']);
});

test('a task that names a machine suggests that one alone', async () => {
  const company = await companyWithVan();

  expect(await suggestedCodes(company, { assetIds: [company.grinder.id] })).toEqual(['GR-001']);
});

test('a task for any one machine leaves the choice between two to the driver', async () => {
  expect(await suggestedCodes(await companyWithVan(), { count: 1 })).toEqual([]);
});

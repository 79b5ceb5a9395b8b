import type { Point } from '@tracking/domain/distance';
import { DAY_MS } from '@tracking/domain/time';
import { emptyCompany } from '../../../../../server/testing/companies.ts';
import { setDriver } from '../../../../../server/testing/delivery-routes.ts';
import type { Person } from '../../../../../server/testing/person.ts';
import { addTask } from '../../../../../server/testing/tasks.ts';
import { metersNorthOf, PIN } from '../../../../../server/testing/values.ts';
import { handsetOf, type Handset } from '../../../../testing/handset.ts';
import { saveChoice } from '../member-choices.ts';
import { recordTaskFailure } from '../tasks/record-task-failure.ts';
import { readHome } from './read-home.ts';

/** An asset is due at each site. The driver has North, which is Far (9 km) and Near (2 km). */
async function companyWithDriver() {
  const { admin, scanner: driver } = await emptyCompany();
  async function addSite(name: string, route: string, meters: number) {
    const site = await admin.addLocation({ name, route, ...metersNorthOf(PIN, meters) });
    await admin.addAsset(site);
    return site;
  }
  const far = await addSite('Far', 'North', 9000);
  const near = await addSite('Near', 'North', 2000);
  const offRoute = await addSite('Off route', 'South', 5000);
  await setDriver(admin, 'North', driver);
  return { admin, driver, far, near, offRoute };
}

async function rowsOn(phone: Handset, near: Point | null = PIN): Promise<string[]> {
  const { rows } = await readHome(phone.session, { filter: 'due', view: null, near, limit: 50 });
  return rows.map((row) => {
    if (row.kind === 'heading') return row.words;
    return `${row.kind} at ${row.kind === 'asset' ? row.asset.locationName : row.stop.name}`;
  });
}

async function rowsOf(person: Person, near?: Point | null): Promise<string[]> {
  return rowsOn(await handsetOf(person), near);
}

test("a driver's tasks and due stops are one list, nearest first", async () => {
  const { admin, driver, offRoute } = await companyWithDriver();
  await addTask(admin, offRoute, { assigneeId: driver.member.id });

  expect(await rowsOf(driver)).toEqual(['stop at Near', 'task at Off route', 'stop at Far']);
});

test("a task that names nobody is the route driver's, and takes the place of its stop", async () => {
  const { admin, driver, far, offRoute } = await companyWithDriver();
  await addTask(admin, far);
  await addTask(admin, offRoute);

  expect(await rowsOf(driver)).toEqual(['stop at Near', 'task at Far']);
});

test("another person's task is not on the route driver's Home", async () => {
  const { admin, driver, far } = await companyWithDriver();
  await addTask(admin, far, { assigneeId: admin.member.id });

  expect(await rowsOf(driver)).toEqual(['stop at Near', 'stop at Far']);
});

test('with no position, tasks come first by their date, and then the stops', async () => {
  const { admin, driver, near, offRoute } = await companyWithDriver();
  await addTask(admin, near, { dueOn: '2090-02-01' });
  await addTask(admin, offRoute, { dueOn: '2090-01-01', assigneeId: driver.member.id });

  expect(await rowsOf(driver, null)).toEqual(['task at Off route', 'task at Near', 'stop at Far']);
});

test('a member who drives no route has their tasks above the due list', async () => {
  const { admin, far } = await companyWithDriver();
  await addTask(admin, far, { assigneeId: admin.member.id });

  const rows = await rowsOf(admin);

  expect(rows.slice(0, 3)).toEqual(['task at Far', 'Due or red', 'asset at Far']);
});

test('a task that could not be done is off Home the next day', async () => {
  const { admin, driver, far } = await companyWithDriver();
  const task = await addTask(admin, far);
  const phone = await handsetOf(driver);
  await phone.goOffline();
  await recordTaskFailure(phone.session, task.id, 'Closed');

  phone.clock.skip(DAY_MS);

  expect(await rowsOn(phone)).toEqual(['stop at Near', 'stop at Far']);
});

test('a driver who last listed by asset still opens on their stops', async () => {
  const { driver } = await companyWithDriver();
  const phone = await handsetOf(driver);

  await saveChoice(phone.session, 'homeView', { isByLocation: false, route: 'own' });

  expect(await rowsOn(phone)).toEqual(['stop at Near', 'stop at Far']);
});

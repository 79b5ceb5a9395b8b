import { addMinutes } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { addTask, readTask, stateOf } from '../../../testing/tasks.ts';
import { metersNorthOf } from '../../../testing/values.ts';

async function companyWithSearch() {
  const company = await companyWithOneAsset();
  const { admin, location, asset } = company;
  const task = await addTask(admin, location, { kind: 'search', assetIds: [asset.id] });
  return { ...company, task };
}

test('anyone’s scan of the machine, wherever it is, closes a search', async () => {
  const { admin, scanner, location, asset, task } = await companyWithSearch();

  await scanner.scan(asset, { at: metersNorthOf(location, 5000), scannedAt: server.clock.now() });

  expect(await readTask(admin, task)).toMatchObject({
    state: 'done',
    work: [{ action: 'seen', memberName: 'Sam Scanner' }],
  });
});

test('a report that it was not found leaves the search open', async () => {
  const { admin, scanner, location, asset, task } = await companyWithSearch();
  const scannedAt = server.clock.now();

  await scanner.scan(asset, { kind: 'missing', locationId: location.id, scannedAt });

  expect(await stateOf(admin, task)).toBe('open');
});

test('a scan from before the search does not close it by arriving after', async () => {
  const { admin, scanner, asset, task } = await companyWithSearch();

  await scanner.scan(asset, { scannedAt: addMinutes(task.createdAt, -1) });

  expect(await stateOf(admin, task)).toBe('open');
});

test('one move closes both a search for the machine and its pickup', async () => {
  const { admin, location, asset, task } = await companyWithSearch();
  const pickup = await addTask(admin, location, { assetIds: [asset.id] });
  const van = await admin.addLocation();

  await admin.scan(asset, { kind: 'move', locationId: van.id, scannedAt: server.clock.now() });

  expect([await stateOf(admin, task), await stateOf(admin, pickup)]).toEqual(['done', 'done']);
});

test('a search must name its machines', async () => {
  const { admin, location } = await companyWithOneAsset();

  await expect(addTask(admin, location, { kind: 'search' })).rejects.toThrow(
    'Name the machines to look for.',
  );
});

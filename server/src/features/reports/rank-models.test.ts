import type { Asset } from '@tracking/domain/schemas/asset';
import type { ModelFigures } from '@tracking/domain/schemas/model-report';
import { addDays } from '@tracking/domain/time';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import { importList, undoList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { logService } from '../../../testing/service.ts';
import { daysAgo } from '../../../testing/values.ts';

const AXIOM = { make: 'Bunn', model: 'Axiom' };

function march(day: number): string {
  return addDays('2025-02-28T00:00:00.000Z', day);
}

async function companyWithBrewer(fields: Partial<Asset> = {}) {
  const company = await companyWithOneAsset({ asset: { ...AXIOM, ...fields } });
  const { admin, asset } = company;
  await admin.edit('/settings', { timeZone: 'UTC' });
  return {
    ...company,
    report: (scannedAt: string) => admin.scan(asset, { working: false, scannedAt }),
    repair: (doneAt: string, costCents?: number) => logService(admin, asset, { doneAt, costCents }),
  };
}

function models(admin: Person, query = ''): Promise<ModelFigures[]> {
  return admin.list(`/kpis/models?${query}`);
}

describe('a fault', () => {
  test.each([
    [0, 1, 2],
    [0, 2, 1],
    [1, 0, 2],
    [1, 2, 0],
    [2, 0, 1],
    [2, 1, 0],
  ])('reported twice is one, from its first report, arriving as %i %i %i', async (...order) => {
    const { admin, report, repair } = await companyWithBrewer();
    const steps = [() => report(march(1)), () => report(march(2)), () => repair(march(4))];

    for (const index of order) await steps[index]?.();

    expect(await models(admin)).toMatchObject([{ faultCount: 1, daysOutOfOrder: 3 }]);
  });

  test('reported after a repair is a new one', async () => {
    const { admin, report, repair } = await companyWithBrewer();
    await report(march(1));
    await repair(march(2));
    await report(march(10));
    await repair(march(10.5));

    expect(await models(admin)).toMatchObject([{ faultCount: 2, daysOutOfOrder: 1.5 }]);
  });

  test('that is still open counts to now', async () => {
    const { admin, report } = await companyWithBrewer();
    await report(daysAgo(6));

    expect(await models(admin, 'to=2999-12-31')).toMatchObject([{ daysOutOfOrder: 6 }]);
  });

  test('is ended by a scan that marks the machine working', async () => {
    const { admin, asset, report } = await companyWithBrewer();
    await report(march(1));
    await admin.scan(asset, { working: true, scannedAt: march(3) });

    expect(await models(admin)).toMatchObject([{ daysOutOfOrder: 2 }]);
  });

  test('is not ended by work that left the machine broken', async () => {
    const { admin, asset, report, repair } = await companyWithBrewer();
    await report(march(1));
    await logService(admin, asset, { doneAt: march(2), workingAgain: false });
    await repair(march(5));

    expect(await models(admin)).toMatchObject([{ faultCount: 1, daysOutOfOrder: 4 }]);
  });

  test('is open again once its repair is removed', async () => {
    const { admin, report, repair } = await companyWithBrewer();
    await report(daysAgo(6));
    const { id } = await repair(daysAgo(5), 9000);

    await admin.call('DELETE', `/service-records/${id}`);

    expect(await models(admin)).toMatchObject([{ daysOutOfOrder: 6, costCents: 0 }]);
  });

  test('counts in the period in which it began, and its days in each that they touch', async () => {
    const { admin, report, repair } = await companyWithBrewer();
    await report(march(1));
    await repair(march(10));

    const [first] = await models(admin, 'to=2025-03-03');
    const [second] = await models(admin, 'from=2025-03-04');

    expect(first).toMatchObject({ faultCount: 1, daysOutOfOrder: 3 });
    expect(second).toMatchObject({ faultCount: 0, daysOutOfOrder: 6 });
  });

  test('can begin and end in a form, again and again', async () => {
    const { admin, asset } = await companyWithBrewer();

    for (const working of [false, true, false, true]) {
      await admin.edit(`/assets/${asset.id}`, { working });
      server.clock.daysAhead += 1;
    }

    expect(await models(admin)).toMatchObject([{ faultCount: 2, daysOutOfOrder: 2 }]);
  });

  test('of a machine that was added broken begins on that day', async () => {
    const { admin } = await companyWithBrewer({ working: false });
    server.clock.daysAhead += 2;

    expect(await models(admin)).toMatchObject([{ faultCount: 1, daysOutOfOrder: 2 }]);
  });

  test('that an import made is gone once the import is undone', async () => {
    const { admin } = await companyWithBrewer();
    const list = ['Code,Name,Working', 'BR-001,Brewer,No'];
    const imported = await importList(admin, 'assets', list, { updateExisting: true });
    expect(await models(admin)).toMatchObject([{ faultCount: 1 }]);

    await undoList(admin, imported);

    expect(await models(admin)).toMatchObject([{ faultCount: 0 }]);
  });
});

describe('a deleted machine', () => {
  async function scrapBrokenBrewer(): Promise<Person> {
    const { admin, asset, report } = await companyWithBrewer();
    await report(march(1));
    const disposal = { deleteReason: 'scrapped', disposedOn: '2025-03-04' };
    await admin.call('DELETE', `/assets/${asset.id}`, disposal);
    return admin;
  }

  test('is out of order until the end of its last day', async () => {
    expect(await models(await scrapBrokenBrewer())).toMatchObject([
      { machineCount: 1, goneCount: 1, faultCount: 1, daysOutOfOrder: 4 },
    ]);
  });

  test('is no part of a later period', async () => {
    expect(await models(await scrapBrokenBrewer(), 'from=2025-03-05')).toEqual([]);
  });

  test('never counts if it was entered by mistake', async () => {
    const { admin, asset, report } = await companyWithBrewer();
    await report(march(1));

    await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

    expect(await models(admin)).toEqual([]);
  });
});

test('a machine is no part of a period before its purchase', async () => {
  const { admin } = await companyWithBrewer({ purchaseDate: '2025-03-05' });

  expect(await models(admin, 'to=2025-03-04')).toEqual([]);
});

test('spellings in another case are one row, named by the commonest', async () => {
  const { admin, location, report } = await companyWithBrewer({ make: 'BUNN', model: 'axiom' });
  for (let count = 0; count < 3; count++) await admin.addAsset(location, AXIOM);
  await report(march(1));

  expect(await models(admin)).toMatchObject([
    { ...AXIOM, machineCount: 4, faultsPerMachine: 0.25 },
  ]);
});

test('the cost is that of the work done in the period', async () => {
  const { admin, repair } = await companyWithBrewer();
  await repair(march(1), 5000);
  await repair(march(5), 7000);
  await repair(march(6));

  expect(await models(admin, 'from=2025-03-02')).toMatchObject([
    { costCents: 7000, recordCount: 2, lackingCostCount: 1 },
  ]);
});

describe('with one model name under two makes, and under none', () => {
  async function companyWithThreeModels(): Promise<Person> {
    const { admin, location, report } = await companyWithBrewer();
    await report(march(1));
    await admin.addAsset(location, { model: 'Axiom', code: 'NO-MAKE' });
    const costly = await admin.addAsset(location, { make: 'Curtis', model: 'Axiom' });
    await logService(admin, costly, { costCents: 9000 });
    return admin;
  }

  test.each([
    ['-faultsPerMachine', ['Bunn', 'Curtis', null]],
    ['-cost', ['Curtis', 'Bunn', null]],
    ['days', ['Curtis', null, 'Bunn']],
  ])('the pages follow the order %s', async (sort, makes) => {
    const admin = await companyWithThreeModels();

    const rows = await admin.listAllPages<ModelFigures>(`/kpis/models?limit=1&sort=${sort}`);

    expect(rows.map((row) => row.make)).toEqual(makes);
  });

  test.each([
    ['make=BUNN', 'BR-001'],
    ['lacksMake=true', 'NO-MAKE'],
  ])('the asset list finds one row’s machines by %s', async (filter, code) => {
    const admin = await companyWithThreeModels();

    expect(await admin.list(`/assets?model=Axiom&${filter}`)).toMatchObject([{ code }]);
  });

  test('the export has the same ranking', async () => {
    const [first] = await csvRowsAt(await companyWithThreeModels(), '/exports/models?sort=-cost');

    expect(first).toMatchObject({ Make: 'Curtis', Faults: '0', 'Service cost': '90.00' });
  });
});

import { afterAll, expect, test } from 'vitest';
import { createAdmin } from '../testing/create-admin.ts';
import { deferredWorkDone } from '../testing/deferred-work-done.ts';
import { blockTable } from '../testing/faults/block-table.ts';
import { createHost } from '../testing/restores/host.ts';
import { FAR_AWAY } from '../testing/values.ts';

const cleanUp = new AsyncDisposableStack();
afterAll(() => cleanUp.disposeAsync());

/** A new hotel's pin makes an earlier scan a stray. The server is killed while it marks that scan. */
async function hostKilledInMidJob() {
  const host = await createHost(cleanUp);
  const server = await host.start();
  const admin = await createAdmin(host.db, host.config);
  await admin.scan(await admin.addAsset(await admin.addLocation()), { at: FAR_AWAY });

  const block = await blockTable(host.db, 'scans');
  const hotel = await admin.addLocation(FAR_AWAY);
  await block.caughtWrite();
  await server.stop('SIGKILL');
  await block.lift();
  return { host, admin, hotel };
}

test('deferred work that a kill cut short is done after the restart', async () => {
  const { host, admin, hotel } = await hostKilledInMidJob();

  await host.start();
  await deferredWorkDone(host.db, admin.company.id);

  expect(await admin.list(`/scans?locationId=${hotel.id}`)).toHaveLength(1);
});

test('deferred work that was unfinished at a backup is done after the restore', async () => {
  const { host, admin, hotel } = await hostKilledInMidJob();
  const newHost = await createHost(cleanUp);

  await newHost.restore(await host.backUp());
  await newHost.start();
  await deferredWorkDone(newHost.db, admin.company.id);

  const restoredAdmin = await admin.signInAgain();
  expect(await restoredAdmin.list(`/scans?locationId=${hotel.id}`)).toHaveLength(1);
});

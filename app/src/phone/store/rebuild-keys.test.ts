import { companyWithOneAsset } from '../../../../server/testing/companies.ts';
import { handsetOf } from '../../../testing/handset.ts';
import { openNodeSqlite } from '../../../testing/node-sqlite.ts';
import { sql } from '../device/sql.ts';
import { listMatchingAssets } from './cache/browse-assets.ts';
import { cacheMigrations } from './cache/cache-migrations.ts';
import { findAssetByCode } from './cache/read-assets.ts';
import { listNeedingService } from './cache/read-service-list.ts';
import { migrate } from './migrate.ts';
import { closeTag, listUnknownTags } from './outbox/unknown-tags.ts';
import { rebuildKeys } from './rebuild-keys.ts';
import type { Session } from './session.ts';

/** A session on lists that the first release stored, with an asset for each code. */
async function updatedWhileOffline(codes: string[]): Promise<Session> {
  const { scanner, account, location, asset } = await companyWithOneAsset();
  const { session } = await handsetOf(scanner);
  const { extra, formerCodes, make, model, ...releasedAsset } = asset;

  const cacheDb = openNodeSqlite();
  await migrate(cacheDb, cacheMigrations.slice(0, 1));
  await cacheDb.write([
    sql`insert into accounts (id, search_text, record)
        values (${account.id}, '', json_remove(${JSON.stringify(account)}, '$.extra'))`,
    sql`insert into locations (id, search_text, server_record)
        values (${location.id}, '', ${JSON.stringify(location)})`,
    ...codes.map(
      (code) => sql`insert into assets (id, code_key, search_text, server_record)
        values (${code}, ${code}, '', ${JSON.stringify({ ...releasedAsset, id: code, code })})`,
    ),
  ]);

  const device = { ...session.device, cacheDb };
  await migrate(cacheDb, cacheMigrations);
  await rebuildKeys(device);
  return { ...session, device };
}

test('the stored assets are searched and sorted by the new rules', async () => {
  const session = await updatedWhileOffline(['KT-10', 'UR-1', 'KT-2']);

  const search = { scope: { of: 'company' }, text: 'cafe kt', status: null } as const;

  expect(await listMatchingAssets(session, search, 10)).toMatchObject([
    { code: 'KT-2' },
    { code: 'KT-10' },
  ]);
});

test('a stored code with an en dash is found by its plain sticker', async () => {
  const session = await updatedWhileOffline(['KT\u2013503']);

  expect(await findAssetByCode(session, 'KT-503')).not.toBeNull();
});

test('of two stored codes that now match, the sticker finds the plain one', async () => {
  const session = await updatedWhileOffline(['KT-501\u200b', 'KT-501']);

  expect(await findAssetByCode(session, 'KT-501')).toMatchObject({ code: 'KT-501' });
});

test('an unknown tag that was queued under its old key can still be closed', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  const code = 'NEW\u20137';
  await phone.scan({ code });
  await phone.outboxDb.write([sql`update outbox set unknown_tag = ${code}`]);
  await phone.restart();

  await closeTag(phone.session, code);

  expect(await listUnknownTags(phone.session)).toEqual([]);
});

test('the Service list is read from assets that were stored without their service facts', async () => {
  const session = await updatedWhileOffline(['KT-1', 'KT-2']);
  await session.device.cacheDb.write([
    sql`update assets set server_record = json_remove(
          server_record, '$.fault', '$.installedOn', '$.lastMaintainedAt')`,
    sql`update assets set server_record = json_set(server_record, '$.working', json('false'))
        where id = 'KT-2'`,
  ]);

  expect(await listNeedingService(session, null, 10)).toMatchObject([{ asset: { code: 'KT-2' } }]);
});

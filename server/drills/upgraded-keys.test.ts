import type { AssetWithStatus, FormerOwner } from '@tracking/domain/schemas/asset';
import type { UnknownTag } from '@tracking/domain/schemas/attention';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Database } from '../src/db/database.ts';
import { assetKeys } from '../src/features/assets/asset-keys.ts';
import { locationKeys } from '../src/features/locations/create-location.ts';
import { deferredWorkDone } from '../testing/deferred-work-done.ts';
import { FORMAT_1_SAVED_AT } from '../testing/format-1/load-database.ts';
import { startUpgradedServer } from '../testing/format-1/upgraded-server.ts';

/** Codes as the first release stored them when they were pasted, by the code that each replaces. */
const PASTED_CODES = {
  STRAY: 'KT\u2013503',
  VAGUE: '\u202aKT-10\u202c',
  ROUGH: 'KT\u00a0504',
  BROKEN: 'IN-PLACE\u200b',
};

async function addPastedCodes(db: Database): Promise<void> {
  for (const [before, code] of Object.entries(PASTED_CODES)) {
    await sql`
      with filed as (update filed_assets set code = ${code}, code_key = ${code} where code = ${before})
      update assets set code = ${code}, code_key = ${code}, name = ${`Łódź ${before}`}
      where code = ${before}
    `.execute(db);
  }
  await sql`
    insert into changes (company_id, changed_at, record_type, record_id, action, fields)
    select company_id, created_at, 'asset', id, 'edited',
      ${{ code: { from: 'OLD\u20131', to: 'NEXT-DOOR' } }}
    from assets where code = 'NEXT-DOOR'
  `.execute(db);
}

async function addUnknownTags(db: Database): Promise<void> {
  await sql`
    with dismissed as (
      insert into dismissed_tags select id, 'old hash', ${'CAN\u20131'} from companies
    )
    insert into scans (company_id, id, member_id, kind, scanned_at, received_at, raw_code, code_key, typed)
    select company_id, gen_random_uuid(), id, 'quick', ${FORMAT_1_SAVED_AT}, ${FORMAT_1_SAVED_AT},
      code, code, false
    from members, unnest(${['KT-503', 'CAN-1', 'NEW\u20137']}::text[]) as code
    where email = 'driver@example.com'
  `.execute(db);
}

const { server, admin } = await startUpgradedServer([addPastedCodes, addUnknownTags]);
await deferredWorkDone(server.db, admin.company.id);

function listAssets(query: string): Promise<AssetWithStatus[]> {
  return admin.list(`/assets?${query}`);
}

test.each(['KT-503', 'KT-10', 'KT 504'])('the sticker %s finds its asset', async (code) => {
  expect(await listAssets(`code=${code}`)).toMatchObject([{ code }]);
});

test('of two assets whose codes now match, the one that had it plainly keeps it', async () => {
  expect(await listAssets('code=IN-PLACE')).toMatchObject([{ name: 'Brewer', notes: null }]);
});

test('the other gets a code of its own, and says why', async () => {
  expect(await listAssets('q=in-place broken')).toMatchObject([
    { code: 'IN-PLACE (2)', notes: expect.stringContaining('looked the same') },
  ]);
});

test('an asset takes the scans of its sticker that were an unknown tag', async () => {
  expect(await listAssets('code=KT-503')).toMatchObject([{ lastScannedAt: FORMAT_1_SAVED_AT }]);
});

test('an unknown tag with a pasted code goes to the asset that is given it plainly', async () => {
  const [storage] = await admin.list<{ id: string }>('/locations?storage=true');

  const asset = await admin.addAsset({ id: storage?.id ?? '' }, { code: 'NEW-7' });

  expect(await admin.historyOf(asset)).toHaveLength(1);
});

test('a dismissed tag stays dismissed', async () => {
  const tags = await admin.list<UnknownTag>('/attention/unknown-tags');

  expect(tags.map(({ code }) => code)).not.toContain('CAN-1');
});

test('a replaced sticker still names its asset', async () => {
  const { asset } = await admin.get<FormerOwner>('/assets/former-owner?code=OLD-1');

  expect(asset?.code).toBe('NEXT-DOOR');
});

test('an asset is found by words of its own, its account and its location', async () => {
  expect(await listAssets('q=pier lodz cafe stray')).toMatchObject([{ code: 'KT-503' }]);
});

test('a filed year is searched and sorted by the new rules', async () => {
  const rows = await admin.list<{ code: string }>('/tax/assets?year=2024&q=pier brewer cafe');
  const pasted = rows.map(({ code }) => code).filter((code) => code.includes('KT'));

  expect(pasted).toEqual([PASTED_CODES.VAGUE, PASTED_CODES.STRAY, PASTED_CODES.ROUGH]);
});

test('the stored keys are those that a save would write', async () => {
  const assets = await server.db.selectFrom('assets').selectAll().execute();
  const locations = await server.db.selectFrom('locations').selectAll().execute();

  expect(assets).toMatchObject(assets.map(assetKeys));
  expect(locations).toMatchObject(locations.map(locationKeys));
});

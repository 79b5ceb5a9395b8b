import { sql } from 'kysely';
import { logChanges } from '../../../db/change-log.ts';
import { anyOf } from '../../../db/conditions.ts';
import type { Write } from '../../../db/write.ts';
import { editAccount } from '../../accounts/save-account.ts';
import { editLocation } from '../../locations/edit-location.ts';
import { readVersion } from '../read-version.ts';
import type { StoredImport } from '../stored-imports.ts';
import { restoresAnything, type EditDecision } from './edit-decision.ts';
import { extrasIn, ownValuesIn } from './grouped-values.ts';
import type { AccountValues, AssetValues, EditedType, LocationValues } from './record-values.ts';
import { restoreAssets } from './restore-assets.ts';

/** Returns how many records it changed. A value that is left stays on the import's list. */
export async function restoreEdits(
  write: Write,
  stored: StoredImport,
  recordType: EditedType,
  decisions: EditDecision[],
): Promise<number> {
  const restoring = decisions.filter(restoresAnything);
  await restore(write, recordType, restoring);
  await logChanges(
    write,
    restoring.map(({ recordId }) => ({
      recordType,
      recordId,
      action: 'undidImport',
      after: { undoneImport: stored.fileName },
    })),
  );
  await keepOnlyLeftValues(write, stored, recordType, decisions);
  return restoring.length;
}

async function restore(
  write: Write,
  recordType: EditedType,
  decisions: EditDecision[],
): Promise<void> {
  if (recordType === 'asset') return restoreAssets(write, decisions as EditDecision<AssetValues>[]);

  for (const decision of decisions) {
    const { recordId, restored } = decision;
    if (recordType === 'location') {
      await restoreLocation(write, decision as EditDecision<LocationValues>);
    } else await restoreAccount(write, recordId, restored as Partial<AccountValues>);
  }
}

async function restoreAccount(
  write: Write,
  id: string,
  restored: Partial<AccountValues>,
): Promise<void> {
  const version = await readVersion(write, 'accounts', id);
  await editAccount(write, id, { ...ownValuesIn(restored), extra: extrasIn(restored), version });
}

async function restoreLocation(
  write: Write,
  { recordId: id, current, restored }: EditDecision<LocationValues>,
): Promise<void> {
  const {
    pin,
    useTaxRate = current.useTaxRate,
    datedRates = current.datedRates,
    ...details
  } = restored;
  const undated = useTaxRate === null ? [] : [{ from: null, useTaxRate }];
  const fields = { ...details, rates: [...undated, ...datedRates] };
  const version = await readVersion(write, 'locations', id);
  if (pin === undefined) return editLocation(write, id, { ...fields, version });

  const { pinChangeId, ...position } = pin;
  await editLocation(write, id, { ...fields, ...position, version });
  // The pin's history again ends with whoever set the earlier pin.
  await write.db
    .deleteFrom('pinChanges')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', id)
    .where('id', '>', pinChangeId ?? 0)
    .execute();
}

async function keepOnlyLeftValues(
  { db, companyId }: Write,
  stored: StoredImport,
  recordType: EditedType,
  decisions: EditDecision[],
): Promise<void> {
  const ofImport = { companyId, importId: stored.id, recordType };
  const finishedIds = decisions.filter(({ left }) => left.size === 0).map((each) => each.recordId);
  await db
    .deleteFrom('importEdits')
    .where((eb) => eb.and(ofImport))
    .where('recordId', '=', anyOf(finishedIds))
    .execute();

  const unfinished = decisions
    .filter(({ left }) => left.size > 0)
    .map(({ recordId, left }) => ({ id: recordId, fields: [...left.keys()] }));
  await sql`
    update import_edits set before = (
      select jsonb_object_agg(key, value) from jsonb_each(before) where key = any(fields)
    )
    from json_to_recordset(${JSON.stringify(unfinished)}) as unfinished (id uuid, fields text[])
    where company_id = ${companyId} and import_id = ${stored.id}
      and record_type = ${recordType} and record_id = unfinished.id
  `.execute(db);
}

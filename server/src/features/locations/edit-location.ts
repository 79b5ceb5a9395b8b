import { changeRates, inOrderOfDate } from '@tracking/domain/dated-rates';
import type { DatedRate, LocationEdit } from '@tracking/domain/schemas/location';
import { dateIn } from '@tracking/domain/time';
import { logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { holdsAssets } from '../assets/filter-assets.ts';
import { copyPlaceSearchText } from '../assets/place-search-text.ts';
import { cancelTasksAt } from '../task-progress/follow-records.ts';
import { requireActive, stillHoldsAssets } from '../tracking/active.ts';
import { queueStrayUpdate } from '../tracking/mark-strays.ts';
import { addPinChanges } from '../tracking/pin-changes.ts';
import { remeasureAssetsAt } from '../tracking/remeasure.ts';
import { locationKeys } from './create-location.ts';
import { withRouteSpellings } from './route-spellings.ts';
import { describeRateChange, ratesOf, toStoredRates } from './stored-rates.ts';

/** `rates` replaces all of the location's use-tax rates. */
type Edit = LocationEdit & { rates?: DatedRate[] };

export async function editLocation(
  write: Write,
  id: string,
  { useTaxRate, useTaxRateFrom, rates: givenRates, ...given }: Edit,
  pinSource: 'entered' | 'imported' = 'entered',
): Promise<void> {
  const before = await write.db
    .selectFrom('locations')
    .selectAll()
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('location'));
  const [edit = given] = await withRouteSpellings(write, [given]);
  const becomesVehicle = edit.isVehicle === true && !before.isVehicle;
  const changes = changesOf(before, becomesVehicle ? { ...edit, lat: null, lng: null } : edit);

  const today = dateIn(write.company.timeZone, write.now);
  let rates = inOrderOfDate(givenRates ?? ratesOf(before));
  if (useTaxRate !== undefined)
    rates = changeRates(rates, { useTaxRate, from: useTaxRateFrom }, today);
  const rateChange = describeRateChange(ratesOf(before), rates, today);

  if (Object.keys(changes).length === 0 && rateChange === null) return;
  const after = { ...before, ...changes };

  if (changes.accountId !== undefined) {
    throw errors.invalid({
      accountId: 'A location stays with its account. Add a new one instead.',
    });
  }
  if (changes.active === false && (await holdsAssets(write, { locationId: id }))) {
    throw errors.conflict('active', stillHoldsAssets('location'));
  }
  if (changes.active === true && before.accountId !== null) {
    await requireActive(write, 'account', before.accountId);
  }

  const keys = locationKeys(after);
  await write.db
    .updateTable('locations')
    .set({
      ...changes,
      ...keys,
      ...toStoredRates(rates),
      version: nextVersion,
      changeSeq: write.seq,
    })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logEdit(
    write,
    'location',
    { ...before, ...rateChange?.before },
    { ...changes, ...rateChange?.after },
  );
  if (changes.active === false) await cancelTasksAt(write, [id]);
  if (keys.ownSearchText !== before.ownSearchText) await copyPlaceSearchText(write, [id]);

  const changesPin = 'lat' in changes || 'lng' in changes;
  if (changesPin) {
    await addPinChanges(write, [{ locationId: id, source: pinSource, earlierPin: before }]);
  }
  if (changesPin || 'isVehicle' in changes) await remeasureAssetsAt(write, id);
  if ('isVehicle' in changes || 'active' in changes) await queueStrayUpdate(write, [id]);
}

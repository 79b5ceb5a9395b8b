import type { Write } from '../../../db/write.ts';
import { editAccount } from '../../accounts/save-account.ts';
import { editLocation } from '../../locations/edit-location.ts';
import type { AgreementPlan } from '../deciding/agreement-gaps.ts';
import type { FillPlan } from '../deciding/place-gaps.ts';
import { readVersion } from '../read-version.ts';

export async function storeFills(write: Write, plans: FillPlan[]): Promise<void> {
  for (const { location, fills } of plans) {
    const { customerNumber, ...details } = fills;
    if (customerNumber !== undefined && location.account) {
      const version = await readVersion(write, 'accounts', location.account.id);
      await editAccount(write, location.account.id, { customerNumber, version });
    }
    if (Object.keys(details).length > 0) {
      const version = await readVersion(write, 'locations', location.id);
      await editLocation(write, location.id, { ...details, version });
    }
  }
}

/** A new account needs no edit, because it is created with its agreement. */
export async function storeAgreements(write: Write, plans: AgreementPlan[]): Promise<void> {
  for (const { account, fills } of plans) {
    if (account.isNew) continue;
    const version = await readVersion(write, 'accounts', account.id);
    await editAccount(write, account.id, { ...fills, version });
  }
}

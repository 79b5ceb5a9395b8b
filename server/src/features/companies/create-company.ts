import { inviteSchema } from '@tracking/domain/schemas/auth';
import { logCreations } from '../../db/change-log.ts';
import { beginWrite } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { createInvite } from '../auth/invite-member.ts';
import { createLocation, FIRST_STORAGE_NAME } from '../locations/create-location.ts';

export interface NewCompany {
  name: string;
  timeZone: string;
  adminEmail: string;
}

/** Gives the invite link of the company's first administrator. */
export async function createCompany(
  { db, clock, config }: Pick<Services, 'db' | 'clock' | 'config'>,
  { adminEmail, ...settings }: NewCompany,
): Promise<string> {
  return db.transaction().execute(async (transaction) => {
    const { id: companyId } = await transaction
      .insertInto('companies')
      .values({ ...settings, createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    await transaction.insertInto('companyCounters').values({ companyId }).execute();

    const write = await beginWrite(transaction, clock, { companyId, id: null });
    await logCreations(write, 'company', [{ id: companyId, ...settings }]);
    await createLocation(write, { name: FIRST_STORAGE_NAME });

    const admin = inviteSchema.parse({ email: adminEmail, role: 'admin' });
    const { link } = await createInvite(write, admin, config.publicUrl);
    return link;
  });
}

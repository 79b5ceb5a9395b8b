import { canRecord } from '@tracking/domain/permissions';
import type { Identity } from '@tracking/domain/schemas/auth';
import { newScanSchema, type NewScan, type ScanResult } from '@tracking/domain/schemas/scan';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import { writeCompany, type Write } from '../../db/write.ts';
import { errors, fieldErrorsOf } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { mailFaults } from '../faults/mail-faults.ts';
import { checkMoveDates } from './check-move-dates.ts';
import { recordScans } from './record-scans.ts';

// The reply must name even an invalid scan, or the phone would keep sending it.
const namedSchema = z.object({ clientId: z.string() });

/** Answers a batch scan by scan, in its order, and records those that are valid, allowed and new. */
export async function receiveScans(
  services: Services,
  { member }: Identity,
  batch: unknown[],
): Promise<ScanResult[]> {
  const entries = batch.map((input) => ({
    clientId: namedSchema.safeParse(input).data?.clientId ?? null,
    parsed: newScanSchema.safeParse(input),
  }));
  const validScans = entries.flatMap(({ parsed }) => parsed.data ?? []);
  const validIds = validScans.map((scan) => scan.clientId);

  return writeCompany(services, member, async (write) => {
    const { company } = write;
    const knownIds = await findStoredIds(write, validIds);
    const dateProblems = await checkMoveDates(write, company.timeZone, validScans);
    const accepted: NewScan[] = [];
    const results: ScanResult[] = [];

    for (const { clientId, parsed } of entries) {
      const dateProblem = parsed.data && dateProblems.get(parsed.data.clientId);
      if (!parsed.success) {
        const error = errors.invalid(fieldErrorsOf(parsed.error, 'scan')).body;
        results.push({ clientId, outcome: 'rejected', error });
      } else if (knownIds.has(parsed.data.clientId)) {
        results.push({ clientId, outcome: 'duplicate' });
      } else if (!canRecord(member, parsed.data)) {
        results.push({ clientId, outcome: 'rejected', error: errors.forbidden().body });
      } else if (dateProblem !== undefined) {
        const error = errors.invalid({ scannedAt: dateProblem }).body;
        results.push({ clientId, outcome: 'rejected', error });
      } else {
        knownIds.add(parsed.data.clientId);
        accepted.push(parsed.data);
        results.push({ clientId, outcome: 'saved' });
      }
    }

    if (accepted.length > 0) {
      const brokenIds = await recordScans(write, accepted, company.radiusMeters);
      await mailFaults(services, write, brokenIds);
    }
    return results;
  });
}

async function findStoredIds(write: Write, ids: string[]): Promise<Set<string>> {
  const stored = await write.db
    .selectFrom('scans')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Set(stored.map((scan) => scan.id));
}

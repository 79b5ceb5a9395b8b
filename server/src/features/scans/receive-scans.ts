import { canRecord } from '@tracking/domain/permissions';
import type { Identity } from '@tracking/domain/schemas/auth';
import { newScanSchema, type NewScan, type ScanResult } from '@tracking/domain/schemas/scan';
import { writeCompany } from '../../db/write.ts';
import { errors, fieldErrorsOf } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { mailFaults } from '../faults/mail-faults.ts';
import { clientIdOf, findStoredIds } from './batches.ts';
import { checkMoveDates } from './check-move-dates.ts';
import { recordScans } from './record-scans.ts';

/** Answers a batch scan by scan, in its order, and records those that are valid, allowed and new. */
export async function receiveScans(
  services: Services,
  { member }: Identity,
  batch: unknown[],
): Promise<ScanResult[]> {
  const entries = batch.map((input) => ({
    clientId: clientIdOf(input),
    parsed: newScanSchema.safeParse(input),
  }));
  const validScans = entries.flatMap(({ parsed }) => parsed.data ?? []);

  return writeCompany(services, member, async (write) => {
    const knownIds = await findStoredIds(write, 'scans', validScans);
    const dateProblems = await checkMoveDates(write, write.company.timeZone, validScans);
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
      const brokenIds = await recordScans(write, accepted);
      await mailFaults(services, write, brokenIds);
    }
    return results;
  });
}

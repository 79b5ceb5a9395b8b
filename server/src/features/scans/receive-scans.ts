import { canRecord } from '@tracking/domain/permissions';
import type { Identity } from '@tracking/domain/schemas/auth';
import { newScanSchema, type ScanResult } from '@tracking/domain/schemas/scan';
import { writeCompany } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { mailFaults } from '../faults/mail-faults.ts';
import { answerBatch, findStoredIds, parseBatch, validItemsOf } from './batches.ts';
import { checkMoveDates } from './check-move-dates.ts';
import { recordScans } from './record-scans.ts';

/** Answers a batch scan by scan, in its order, and records those that are valid, allowed and new. */
export async function receiveScans(
  services: Services,
  { member }: Identity,
  batch: unknown[],
): Promise<ScanResult[]> {
  const entries = parseBatch(batch, newScanSchema, 'scan');
  const validScans = validItemsOf(entries);

  return writeCompany(services, member, async (write) => {
    const storedIds = await findStoredIds(write, 'scans', validScans);
    const dateProblems = await checkMoveDates(write, write.company.timeZone, validScans);

    const { results, accepted } = answerBatch(entries, storedIds, (scan) => {
      if (!canRecord(member, scan)) return errors.forbidden().body;
      const dateProblem = dateProblems.get(scan.clientId);
      return dateProblem === undefined ? null : errors.invalid({ scannedAt: dateProblem }).body;
    });

    if (accepted.length > 0) {
      const brokenIds = await recordScans(write, accepted);
      await mailFaults(services, write, brokenIds);
    }
    return results;
  });
}

import type { Location } from '@tracking/domain/schemas/location';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyImportPlans, companyToImportInto } from '../../../../testing/import-plans.ts';
import { importList, undoList, undoPreviewOf } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';
import { storedRecordsOf } from '../../../../testing/stored-records.ts';
import { reportOf, taxRowsOf } from '../../../../testing/tax.ts';

const RUNS = { seed: 1, numRuns: 5, endOnFailure: true };

async function everythingOf(admin: Person) {
  const locations = await admin.list<Location>('/locations');
  const stays = locations.map(({ id }) => admin.list(`/stays?locationId=${id}`));
  const { scans = [], ...records } = await storedRecordsOf(admin);
  return {
    records,
    // A scan that goes back to a location is measured from the pin that the location has now.
    scans: scans.map(({ distance_m, ...scan }) => scan),
    stays: await Promise.all(stays),
    tax: [await reportOf(admin, 2024), await taxRowsOf(admin, 2024), await reportOf(admin, 2025)],
  };
}

function sumOf(counts: Record<string, number>) {
  return Object.values(counts).reduce((sum, count) => sum + count);
}

test('import then undo leaves the records, stays and tax figures as they were', async () => {
  const property = fc.asyncProperty(anyImportPlans, async (plans) => {
    const admin = await companyToImportInto();
    const history = [];
    for (const { kind, list, choices } of plans) {
      const before = await everythingOf(admin);
      history.push({ before, imported: await importList(admin, kind, list, choices) });
    }
    expect(await everythingOf(admin)).not.toEqual(history[0]?.before);

    for (const { before, imported } of history.toReversed()) {
      const { removed, restored, leftovers } = await undoPreviewOf(admin, imported);
      const undone = await undoList(admin, imported);

      expect(leftovers).toEqual([]);
      expect(undone).toMatchObject({
        removedRecords: sumOf(removed),
        restoredRecords: sumOf(restored),
      });
      expect(await everythingOf(admin)).toEqual(before);
    }
  });

  await fc.assert(property, RUNS);
});

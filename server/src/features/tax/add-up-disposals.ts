import { resultOfDisposal } from '@tracking/domain/disposal';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { NotNull } from 'kysely';
import type { Books } from './books.ts';
import { IS_IN_GROUP } from './filter-held.ts';

export async function addUpDisposals({ held }: Books): Promise<TaxReport['disposals']> {
  const disposed = await held
    .select(['costCents', 'salvageCents', 'usefulLifeYears', 'purchaseDate'])
    .select(['disposedOn', 'deleteReason', 'proceedsCents'])
    .where(IS_IN_GROUP.disposed)
    .$narrowType<{ disposedOn: NotNull }>()
    .execute();

  const costCents = disposed.reduce((sum, asset) => sum + (asset.costCents ?? 0), 0);
  const totals = {
    assetCount: disposed.length,
    costCents,
    proceedsCents: 0,
    gainCents: 0,
    lackingCount: 0,
  };
  for (const { proceedsCents, gainCents } of disposed.map(resultOfDisposal)) {
    totals.proceedsCents += proceedsCents ?? 0;
    if (gainCents === null) totals.lackingCount += 1;
    else totals.gainCents += gainCents;
  }
  return totals;
}

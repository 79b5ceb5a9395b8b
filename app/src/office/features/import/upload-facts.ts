import type { ImportField } from '@tracking/domain/import/fields';
import { importRowSchema, type Import, type ImportRow } from '@tracking/domain/schemas/import';

export type Outcome = ImportRow['outcome'];

export function countsOf(upload: Import): Record<Outcome | 'all', number> {
  return {
    all: upload.validRows + upload.rejectedRows,
    new: upload.validRows - upload.updatedRows - upload.unchangedRows,
    updated: upload.updatedRows,
    unchanged: upload.unchangedRows,
    rejected: upload.rejectedRows,
  };
}

export function hasColumn(upload: Import, field: ImportField): boolean {
  return upload.columns.some((column) => column.field === field);
}

/** A wrong guess would misstate the tax owed on every asset, so a file that is silent is asked. */
export function asksAboutUseTax(upload: Import): boolean {
  return upload.kind === 'assets' && !hasColumn(upload, 'useTaxPaid');
}

/** "20 new, 2 rejected" */
export function describeOutcomes(upload: Import): string {
  const counts = countsOf(upload);
  return importRowSchema.shape.outcome.options
    .filter((outcome) => counts[outcome] > 0)
    .map((outcome) => `${counts[outcome].toLocaleString()} ${outcome}`)
    .join(', ');
}

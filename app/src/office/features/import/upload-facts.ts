import { labelOf, type ColumnField } from '@tracking/domain/import/column-fields';
import {
  importRowSchema,
  type Import,
  type Question,
  type RowOutcome,
} from '@tracking/domain/schemas/import';

export const OUTCOME_NAMES: Record<RowOutcome, string> = {
  new: 'New',
  updated: 'Updated',
  unchanged: 'Unchanged',
  held: 'Held back',
  skipped: 'Left out',
  rejected: 'Rejected',
};

export function countsOf(upload: Import): Record<RowOutcome | 'all', number> {
  return {
    all: upload.validRows + upload.heldRows + upload.skippedRows + upload.rejectedRows,
    new: upload.validRows - upload.updatedRows - upload.unchangedRows,
    updated: upload.updatedRows,
    unchanged: upload.unchangedRows,
    held: upload.heldRows,
    skipped: upload.skippedRows,
    rejected: upload.rejectedRows,
  };
}

/** A column that was left empty, as a template's often are, counts as missing. */
export function isColumnMissing(upload: Import, field: ColumnField): boolean {
  return !upload.columns.some((column) => column.field === field && column.examples.length > 0);
}

/** The user must say if use tax was paid: a wrong guess would misstate it on every new asset. */
export function asksAboutUseTax(upload: Import): boolean {
  const onlyUpdates = upload.validRows > 0 && countsOf(upload).new === 0;
  return upload.kind === 'assets' && isColumnMissing(upload, 'useTaxPaid') && !onlyUpdates;
}

export function hasUnsettledPlaces({ choices, unknownPlaces }: Import): boolean {
  const matchedKeys = choices.placeMatches.map(({ key }) => key);
  return !choices.createPlaces && unknownPlaces.some(({ key }) => !matchedKeys.includes(key));
}

/** "20 new, 2 rejected" */
export function describeOutcomes(upload: Import): string {
  const counts = countsOf(upload);
  return importRowSchema.shape.outcome.options
    .filter((outcome) => counts[outcome] > 0)
    .map((outcome) => `${counts[outcome].toLocaleString()} ${OUTCOME_NAMES[outcome].toLowerCase()}`)
    .join(', ');
}

export function headerAt({ columns }: Import, position: number): string {
  const header = columns[position]?.header ?? '';
  return header === '' ? `Column ${position + 1}` : header;
}

/** Open or answered. */
export function allQuestionsOf({ questions, answeredQuestions }: Import): Question[] {
  return [...questions, ...answeredQuestions];
}

export function titleOf(upload: Import, { title, field }: Question): string {
  return title ?? labelOf(upload, field);
}

/** It is shown beside the names that it is about. */
export function isAboutNames({ id }: Question): boolean {
  return id.startsWith('accountName:unmatched:');
}

/** What an import stores: months of revenue, or else new and updated records. */
export function storedCountOf(upload: Import): number {
  if (upload.revenue)
    return upload.revenue.months.filter(({ action }) => action !== 'leaveOut').length;
  return upload.validRows - upload.unchangedRows;
}

import { textOf } from '@tracking/domain/import/cell';
import { meansUnknown } from '@tracking/domain/import/column';
import type { ImportKind } from '@tracking/domain/import/fields';
import { findHeader, TOP_ROWS } from '@tracking/domain/import/find-header';
import { readSheet } from './read-sheet.ts';
import type { Sheet, Workbook } from './workbook.ts';

/** What a blank form has printed on it: a label, a line to write on, a total, or a formula's zero. */
const PART_OF_A_FORM = /:$|__|^(?:sub|grand )?totals?$|^[^\p{L}1-9]*$/iu;

interface Candidate {
  sheet: Sheet;
  hasRecords: boolean;
  knownHeaders: number;
}

/** Of the sheets that hold records, the one with the most recognised headers. The first wins a tie. */
export async function sheetWithTheList(
  workbook: Workbook,
  kind: ImportKind,
): Promise<Sheet | undefined> {
  const candidates: Candidate[] = [];
  for (const sheet of workbook.sheets) {
    const rows = await readSheet(workbook, sheet, TOP_ROWS + 1);
    const header = findHeader(rows, kind);
    const below = header ? rows.slice(header.index + 1) : [];
    if (!header || below.length === 0) continue;

    // A form's lines may be numbered, so one filled cell does not make a record.
    const cellsOfARecord = Math.min(2, header.filled);
    const hasRecords = below.some(
      ({ cells }) => cells.map(textOf).filter(isFilledIn).length >= cellsOfARecord,
    );
    candidates.push({ sheet, hasRecords, knownHeaders: header.known });
  }

  candidates.sort(
    (a, b) => Number(b.hasRecords) - Number(a.hasRecords) || b.knownHeaders - a.knownHeaders,
  );
  return candidates[0]?.sheet ?? workbook.sheets[0];
}

function isFilledIn(text: string): boolean {
  return !meansUnknown(text) && !PART_OF_A_FORM.test(text);
}

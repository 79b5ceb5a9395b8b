import type { ColumnType } from '../../exports/columns.ts';
import type { Cell } from '../../exports/xlsx-cells.ts';

/** One row of the summary sheet. */
export type Line = Cell[];

const BOLD: Partial<Record<ColumnType, Cell['style']>> = {
  text: 'header',
  number: 'numberTotal',
  money: 'moneyTotal',
};

export function heading(words: string): Line {
  return inBold([{ type: 'text', value: words }]);
}

export function line(label: string, type: ColumnType, value: Cell['value']): Line {
  return [
    { type: 'text', value: label },
    { type, value },
  ];
}

export function inBold(cells: Line): Line {
  return cells.map((cell) => ({ ...cell, style: BOLD[cell.type] }));
}

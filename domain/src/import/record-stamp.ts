import { textOf, type Cell } from './cell.ts';
import type { Reading } from './column.ts';

export function readRecordVersion(cell: Cell): Reading {
  return cell === '' ? null : { value: Number(textOf(cell)) };
}

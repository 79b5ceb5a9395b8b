// Text that already has apostrophes before such a sign gets one more, or taking one off again
// would change it.
const RUNS_AS_FORMULA = /^'*[=+\-@\t\r]/;

/** Text for a CSV cell: an apostrophe goes before whatever a spreadsheet would run. */
export function protectCell(text: string): string {
  return RUNS_AS_FORMULA.test(text) ? `'${text}` : text;
}

/** The text that `protectCell` was given. Any other apostrophe, as in `'68 Faema`, stays. */
export function unprotectCell(cell: string): string {
  return cell.startsWith("'") && RUNS_AS_FORMULA.test(cell) ? cell.slice(1) : cell;
}

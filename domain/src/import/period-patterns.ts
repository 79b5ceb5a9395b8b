// The ways in which a month or a range of dates is written. They are matched after
// `simplifyPeriod`, which writes October as `m10` and "to" as a dash.

const DAY = '(?<day>\\d\\d?)';
const MONTH = '(?<month>\\d\\d?)';
const NAMED_MONTH = `m${MONTH}`;
const YEAR = '(?<year>(?:20)?\\d\\d)';
const FULL_YEAR = '(?<year>20\\d\\d)';

// The same parts at the end of a range.
const TO_DAY = '(?<toDay>\\d\\d?)';
const TO_MONTH = '(?<toMonth>\\d\\d?)';
const TO_NAMED_MONTH = `m${TO_MONTH}`;
const TO_YEAR = '(?<toYear>(?:20)?\\d\\d)';
const TO_FULL_YEAR = '(?<toYear>20\\d\\d)';

const UNTIL = ' ?- ?';

function optional(part: string): string {
  return `(?: ${part})?`;
}

function numericDate(...parts: string[]): string {
  return parts.join('[./-]');
}

export const MONTH_PATTERNS = [
  // Oct 26
  `${NAMED_MONTH}[ /-]?${YEAR}`,
  // 2026 Oct
  `${YEAR}[ /-]${NAMED_MONTH}`,
  // 2026-10, 2026 P10
  `${FULL_YEAR}(?:[ ./-]|[ -]?[mp])${MONTH}`,
  // 202610
  `${FULL_YEAR}(?<month>\\d\\d)`,
  // 10.2026
  numericDate(MONTH, FULL_YEAR),
  // 10/26
  `${MONTH}/${YEAR}`,
].map((pattern) => new RegExp(`^${pattern}$`));

/** A text fits two of these only when it is unclear whether its day or its month comes first. */
export const RANGE_PATTERNS = [
  // Oct 1 - Dec 31, 2026
  range(`${NAMED_MONTH} ${DAY}${optional(YEAR)}`, `${TO_NAMED_MONTH} ${TO_DAY} ${TO_YEAR}`),
  // 1 Oct - 31 Dec 2026
  range(DAY + optional(NAMED_MONTH + optional(YEAR)), `${TO_DAY} ${TO_NAMED_MONTH} ${TO_YEAR}`),
  // Dec 1-15, 26
  range(`${NAMED_MONTH} ${DAY}`, `${TO_DAY} ${TO_YEAR}`),
  // October - December 2026. A number after the year would make that a day.
  range(NAMED_MONTH + optional(YEAR), `${TO_NAMED_MONTH} ${TO_YEAR}(?! \\d)`),
  // 2026-10-01 - 2026-12-31
  range(numericDate(FULL_YEAR, MONTH, DAY), numericDate(TO_FULL_YEAR, TO_MONTH, TO_DAY)),
  // 10/1/26 - 12/31/26
  range(numericDate(MONTH, DAY, YEAR), numericDate(TO_MONTH, TO_DAY, TO_YEAR)),
  // 1.10.26 - 31.12.26
  range(numericDate(DAY, MONTH, YEAR), numericDate(TO_DAY, TO_MONTH, TO_YEAR)),
];

function range(start: string, end: string): RegExp {
  return new RegExp(`\\b${start}${UNTIL}${end}\\b`);
}

import { extraFieldPath } from '../extra-values.ts';
import type { ExtraField } from '../schemas/extra-field.ts';
import { nameKey } from '../text.ts';
import type { ColumnField } from './column-fields.ts';
import {
  FIELD_LABELS,
  FIELDS_OF,
  type ImportField,
  type ImportKind,
  type RecordKind,
} from './fields.ts';
import { headerKey } from './header-text.ts';
import { matchRevenueHeaders } from './revenue-headers.ts';
import { usualNamesOf } from './usual-names.ts';

interface Name {
  field: ColumnField;
  key: string;
}

interface Context {
  extraFields?: ExtraField[];
  /** By position. Such a column gets a field only when no other column fits it. */
  emptyColumns?: number[];
}

/** What a column called just "Name" holds. */
const NAME_FIELD: Record<RecordKind, ImportField> = {
  assets: 'name',
  accounts: 'accountName',
  locations: 'locationName',
};

const OWN_NAMES = {
  assets: ownNamesOf('assets'),
  accounts: ownNamesOf('accounts'),
  locations: ownNamesOf('locations'),
};

/** As accounting programs head the last column of a report: "Total", or "Jan - Dec 26". */
const REPORT_TOTAL = /^(?:total|jan(?:uary)?\d*dec(?:ember)?\d+)$/;

/** The field of each column, by position. No field gets two columns. */
export function matchHeaders(
  headers: string[],
  kind: ImportKind,
  { extraFields = [], emptyColumns = [] }: Context = {},
): (ColumnField | null)[] {
  if (kind === 'revenue') return matchRevenueHeaders(headers, emptyColumns);

  // A repeated header counts once: an export may have a "Reason" of ours after the company's own.
  const distinct = headers.map((header, at) => (headers.indexOf(header) === at ? header : ''));
  const spellings = distinct.map(nameKey);
  const keys = distinct.map(headerKey);
  const withoutExactHeader = extraFields.filter(({ name }) => !spellings.includes(nameKey(name)));
  const { labels, guesses } = OWN_NAMES[kind];
  const bestFirst = [
    ...find(namesOf(extraFields, nameKey), spellings),
    // If an extra field has the name of a built-in one, the built-in one gets the second column.
    ...find(labels, headers.map(headerKey)),
    ...find(namesOf(withoutExactHeader, headerKey), keys),
    ...find(guesses, keys),
  ];
  const filled = bestFirst.filter(({ position }) => !emptyColumns.includes(position));

  const fields: (ColumnField | null)[] = headers.map(() => null);
  for (const { field, position } of [...filled, ...bestFirst]) {
    if (!fields.includes(field)) fields[position] ??= field;
  }
  return kind === 'accounts' ? withReportColumns(headers, fields) : fields;
}

function ownNamesOf(kind: RecordKind): { labels: Name[]; guesses: Name[] } {
  const fields = FIELDS_OF[kind];
  const labels = fields.map((field) => ({ field, key: headerKey(FIELD_LABELS[field]) }));
  const guesses = fields.flatMap((field) =>
    [field, ...usualNamesOf(field)].map((name) => ({ field, key: headerKey(name) })),
  );
  return { labels, guesses: [...guesses, { field: NAME_FIELD[kind], key: 'name' }] };
}

function namesOf(extraFields: ExtraField[], keyOf: (name: string) => string): Name[] {
  return extraFields.map(({ id, name }) => ({ field: extraFieldPath(id), key: keyOf(name) }));
}

function find(names: Name[], keys: string[]): { field: ColumnField; position: number }[] {
  const present = new Set(keys.filter((key) => key !== ''));
  return names
    .filter(({ key }) => present.has(key))
    .flatMap(({ field, key }) =>
      keys.flatMap((other, position) => (other === key ? { field, position } : [])),
    );
}

/**
 * A report of sales by customer has no header over its customers. Its total is taken as a year's
 * revenue only when it stands alone, since beside three months it is a quarter's.
 */
function withReportColumns(
  headers: string[],
  fields: (ColumnField | null)[],
): (ColumnField | null)[] {
  const last = headers.findLastIndex((header) => header !== '');
  const hasCustomersFirst =
    fields[0] === 'accountName' || (headers[0] === '' && !fields.includes('accountName'));
  if (!hasCustomersFirst || !REPORT_TOTAL.test(headerKey(headers[last] ?? ''))) return fields;

  const matched = fields.with(0, 'accountName');
  return last === 1 ? matched.with(1, 'annualRevenueCents') : matched;
}

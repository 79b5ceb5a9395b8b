import type { ExtraField } from '../schemas/extra-field.ts';
import type { CalendarDate } from '../time.ts';
import { textOf, type Cell } from './cell.ts';
import { meansUnknown } from './column.ts';
import { DATE_ORDERS, parseDate } from './date-text.ts';
import { currencySignsIn, decimalFormats, parseAmount } from './number-text.ts';

const IDENTIFIER_HEADER =
  /#|(?:\b|_)(?:no|nr|num|number|id|code|ref|po|sku|zip|phone|fax|mobile)\.?$/i;
const CAMEL_CASE = /(\p{Ll})(\p{Lu})/gu;
/** As a number, it would lose a leading zero, its last digits, or letters such as the R of R5. */
const TEXT_THAT_LOOKS_NUMERIC = /^0\d|\d{12}|^\p{L}+[ -]?\d+$|^\d+ ?\p{L}+$/u;

/** The type that holds every cell of a column. Never a choice, which would refuse the next value. */
export function guessType(header: string, cells: Cell[], today: CalendarDate): ExtraField['type'] {
  const texts = cells.map(textOf).filter((text) => !meansUnknown(text));
  const isIdentifier = IDENTIFIER_HEADER.test(header.replace(CAMEL_CASE, '$1 $2'));
  // Most columns show themselves to be text at once, which spares reading them all.
  if (texts.length === 0 || isIdentifier || typeOf(texts.slice(0, 1), today) === 'text') {
    return 'text';
  }
  return typeOf([...new Set(texts)], today);
}

function typeOf(texts: string[], today: CalendarDate): ExtraField['type'] {
  if (areNumbers(texts)) return 'number';
  const areDates = DATE_ORDERS.some((order) =>
    texts.every((text) => parseDate(text, order, today)),
  );
  return areDates ? 'date' : 'text';
}

function areNumbers(texts: string[]): boolean {
  const fitOneFormat = decimalFormats(parseAmount).some(({ parse }) =>
    texts.every((text) => !TEXT_THAT_LOOKS_NUMERIC.test(text) && parse(text) !== null),
  );
  return fitOneFormat && new Set(texts.flatMap(currencySignsIn)).size <= 1;
}

import { isCurrencySign } from './currency-signs.ts';

const LAST_WORD = /(?: in)?[\s_([]([\p{L}\p{Sc}]{1,4})[)\]]?$/u;

/** The `EUR` of "Cost (EUR)". */
export function currencyOfHeader(header: string): string | null {
  const word = LAST_WORD.exec(header)?.[1];
  return word !== undefined && isCurrencySign(word) ? word : null;
}

/** What two spellings of a header share: "Serial No.", "serial_number" and "SERIAL #" are one. */
export function headerKey(header: string): string {
  const name = currencyOfHeader(header) ? header.replace(LAST_WORD, '') : header;
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '')
    .replace(/(?:#|no|nr|num)$/, 'number')
    .replace(/#/g, '');
}

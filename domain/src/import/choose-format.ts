import { UNANSWERED, type Column } from './column.ts';

export interface Format<Value> {
  id: string;
  label: string;
  /** Null for text that is not in this format. */
  parse: (text: string) => Value | null;
}

interface FormatChoice<Value> {
  formats: Format<Value>[];
  /** A value in words that have one meaning everywhere. */
  spell: (value: Value) => string;
  /** The problem of a cell that is in none of the formats. */
  advice: string;
}

export type TextReader<Value> = (text: string) => { value: Value } | { problem: string };

/**
 * Decides one format for a whole column: the one that fits every readable cell. If none does, or
 * several do and give different values, the user is asked.
 */
export function chooseFormat<Value>(
  column: Column,
  choice: FormatChoice<Value>,
): TextReader<Value> {
  const { formats, advice } = choice;
  const chosen = formatOf(column, choice);

  return (text) => {
    const value = chosen ? chosen.parse(text) : agreedValue(text, formats);
    if (value !== null) return { value };
    if (fitsNone(formats, text)) return { problem: advice };
    if (!chosen) return UNANSWERED;
    return { problem: `This does not fit the column, which is read as "${chosen.label}".` };
  };
}

function formatOf<Value>(column: Column, choice: FormatChoice<Value>): Format<Value> | undefined {
  const { formats, spell } = choice;
  const texts = [...new Set(column.cells.filter((cell) => typeof cell === 'string'))];
  const fitting = formats.filter((format) =>
    texts.every((text) => fits(format, text) || fitsNone(formats, text)),
  );
  if (fitting.length === 0) return askAboutMixture(column, formats, texts);
  if (fitting.length === 1) return fitting[0];

  const example = texts.find((text) => disagreeOn(text, fitting));
  if (example === undefined) return fitting[0];

  const answer = column.ask('format', {
    message: `What does ${example} mean under "${column.label}"? The whole column will be read that way.`,
    options: fitting.flatMap(({ id, label, parse }) => {
      const value = parse(example);
      return value === null ? [] : { value: id, label: `${label}: ${spell(value)}` };
    }),
  });
  return formats.find((format) => format.id === answer);
}

function askAboutMixture<Value>(
  column: Column,
  formats: Format<Value>[],
  texts: string[],
): Format<Value> | undefined {
  const unambiguous = texts.filter(
    (text) => formats.filter((format) => fits(format, text)).length === 1,
  );
  const answer = column.ask('format', {
    message: `"${column.label}" is written in more than one way. Which is right? Rows that do not fit it will be rejected.`,
    options: formats.flatMap((format) => {
      const example = [...unambiguous, ...texts].find((text) => fits(format, text));
      return example ? { value: format.id, label: `${format.label}, as in ${example}` } : [];
    }),
  });
  return formats.find((format) => format.id === answer);
}

function fits<Value>(format: Format<Value>, text: string): boolean {
  return format.parse(text) !== null;
}

function fitsNone<Value>(formats: Format<Value>[], text: string): boolean {
  return !formats.some((format) => fits(format, text));
}

function disagreeOn<Value>(text: string, formats: Format<Value>[]): boolean {
  const values = formats.map((format) => format.parse(text));
  return values.some((value) => value !== values[0]);
}

function agreedValue<Value>(text: string, formats: Format<Value>[]): Value | null {
  return disagreeOn(text, formats) ? null : (formats[0]?.parse(text) ?? null);
}

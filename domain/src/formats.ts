// Making a format takes far longer than using it, which a long export would feel.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string | undefined, Intl.DateTimeFormat>();

export function numberFormat(
  locale: string | undefined,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, format);
  return format;
}

/** For a calendar date, which `new Date` takes as midnight in UTC. */
export function calendarDateFormat(locale: string | undefined): Intl.DateTimeFormat {
  const options = { dateStyle: 'medium', timeZone: 'UTC' } as const;
  const format = dateFormats.get(locale) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(locale, format);
  return format;
}

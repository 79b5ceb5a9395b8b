import type { ComboboxItem } from '@mantine/core';
import { CURRENCY_CODES } from '@tracking/domain/money';

export function timeZoneChoices(current: string): ComboboxItem[] {
  // The browser's list leaves out UTC, and has some zones under an older name.
  const zones = new Set(['UTC', current, ...Intl.supportedValuesOf('timeZone')]);
  return [...zones].sort().map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
}

export function currencyChoices(): ComboboxItem[] {
  const names = new Intl.DisplayNames(undefined, { type: 'currency' });
  return CURRENCY_CODES.map((code) => ({ value: code, label: `${code} · ${names.of(code)}` }));
}

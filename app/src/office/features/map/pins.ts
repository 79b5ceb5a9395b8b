import { WORST_FIRST } from '@tracking/domain/light';
import type { Pin } from '@tracking/domain/schemas/map';
import type { Status } from '@tracking/domain/schemas/tracking';

/** With no status, all of them. */
export function pinsWith(status: Status | undefined, pins: Pin[]): Pin[] {
  return status === undefined ? pins : pins.filter((pin) => pin.status === status);
}

/** Locations that hold nothing come last. */
export function worstFirst(pins: Pin[]): Pin[] {
  return [...WORST_FIRST, null].flatMap((status) => pins.filter((pin) => pin.status === status));
}

/** People know a site by the customer's name. */
export function shortNameOf(pin: Pin): string {
  return pin.accountName ?? pin.name;
}

import { WORST_FIRST } from '@tracking/domain/light';
import type { Pin } from '@tracking/domain/schemas/map';
import type { Status } from '@tracking/domain/schemas/tracking';

/** With no status, all of them. */
export function pinsWith(status: Status | undefined, pins: Pin[]): Pin[] {
  return status === undefined ? pins : pins.filter((pin) => pin.status === status);
}

export function worstStatusOf(pins: Pin[]): Status | undefined {
  return WORST_FIRST.find((status) => pins.some((pin) => pin.status === status));
}

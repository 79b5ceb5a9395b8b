// Extra values and placements sit among a record's own values, under a prefix and an id.
import { extraFieldIdIn } from '@tracking/domain/extra-values';
import type { ExtraChanges } from '@tracking/domain/schemas/extra-field';
import type { PlacementValue, Values } from './record-values.ts';

const PLACEMENT_PREFIX = 'placement.';

export interface PlacementEntry {
  field: string;
  id: number;
  /** Null where there is to be no such placement. */
  placement: PlacementValue | null;
}

export function isPlacement(field: string): boolean {
  return field.startsWith(PLACEMENT_PREFIX);
}

export function placementsIn(values: Values): PlacementEntry[] {
  return Object.keys(values)
    .filter(isPlacement)
    .map((field) => ({
      field,
      id: Number(field.slice(PLACEMENT_PREFIX.length)),
      placement: values[field] as PlacementValue | null,
    }));
}

export function extrasIn(values: Values): ExtraChanges {
  const extras: ExtraChanges = {};
  for (const [field, value] of Object.entries(values)) {
    const id = extraFieldIdIn(field);
    if (id !== null) extras[id] = value as ExtraChanges[string];
  }
  return extras;
}

export function ownValuesIn<Of extends Values>(values: Of): Of {
  const own = Object.entries(values).filter(
    ([field]) => !isPlacement(field) && extraFieldIdIn(field) === null,
  );
  return Object.fromEntries(own) as Of;
}

import { extraFieldPath } from '@tracking/domain/extra-values';
import { get, set } from 'react-hook-form';

// A record's extra fields are nested under `extra`. By its path, each is a field like any other.

type FieldValue = string | number | boolean | null | undefined;

interface MayHaveExtra {
  extra?: object;
}

export function pathsOf(fields: object): string[] {
  const { extra = {}, ...own }: MayHaveExtra = fields;
  return [...Object.keys(own), ...Object.keys(extra).map(extraFieldPath)];
}

export function valueAt(fields: object, path: string): FieldValue {
  const value: unknown = get(fields, path);
  return value as FieldValue;
}

export function pick<Fields extends object>(fields: Fields, paths: string[]): Partial<Fields> {
  const picked: Partial<Fields> = {};
  for (const path of paths) set(picked, path, valueAt(fields, path));
  return picked;
}

export function withChanges<Fields extends object>(
  fields: Fields & MayHaveExtra,
  changes: Partial<Fields> & MayHaveExtra = {},
): Fields {
  const changed = { ...fields, ...changes };
  return changes.extra ? { ...changed, extra: { ...fields.extra, ...changes.extra } } : changed;
}

/** An empty field may be blank, null or absent. */
export function differsAt(one: object, other: object, path: string): boolean {
  return (valueAt(one, path) ?? '') !== (valueAt(other, path) ?? '');
}

/** The paths at which `fields` would change the record. */
export function differences(record: object, fields: object): string[] {
  return pathsOf(fields).filter((path) => differsAt(record, fields, path));
}

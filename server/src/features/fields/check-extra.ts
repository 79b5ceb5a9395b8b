import { extraFieldPath, extraValueSchema } from '@tracking/domain/extra-values';
import type { ExtraChanges, ExtraField, ExtraValues } from '@tracking/domain/schemas/extra-field';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { listFieldsOf } from './read-fields.ts';

/**
 * Holds each value to its field's rule, and gives those that differ from `current`. It gives
 * undefined when none does, like any other field that an edit leaves alone.
 */
export async function checkExtra(
  write: Write,
  recordType: ExtraField['recordType'],
  given: ExtraChanges | undefined,
  current: ExtraValues = {},
): Promise<ExtraChanges | undefined> {
  if (given === undefined) return undefined;
  const fields = await listFieldsOf(write, recordType);
  const changes: ExtraChanges = {};

  for (const [id, value] of Object.entries(given)) {
    const field = fields.find((candidate) => candidate.id === id);
    if (field === undefined) {
      const message = `${recordType === 'asset' ? 'Assets' : 'Accounts'} have no such extra field.`;
      throw errors.invalidExtra(extraFieldPath(id), 'Extra field', message);
    }
    const { data, error } = extraValueSchema(field).safeParse(value);
    if (error) {
      const message = error.issues[0]?.message ?? error.message;
      throw errors.invalidExtra(extraFieldPath(id), field.name, message);
    }
    if (data !== (current[id] ?? null)) changes[id] = data;
  }
  return Object.keys(changes).length > 0 ? changes : undefined;
}

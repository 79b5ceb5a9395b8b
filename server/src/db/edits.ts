import { errors } from '../errors.ts';

/**
 * The fields that an edit really changes. Refuses an edit made from an older version, so that an
 * open form never undoes what happened in the meantime.
 */
export function changesOf<Edit extends { version: number }>(
  current: { [Field in keyof Edit]?: unknown },
  edit: Edit,
): Partial<Omit<Edit, 'version'>> {
  if (edit.version !== current.version) throw errors.staleEdit();

  const changes: Partial<Edit> = {};
  for (const field in edit) {
    if (edit[field] !== undefined && edit[field] !== current[field]) changes[field] = edit[field];
  }
  return changes;
}

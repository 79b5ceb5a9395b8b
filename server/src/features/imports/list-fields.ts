import { RECORD_TYPE_OF, type ListFields } from '@tracking/domain/import/column-fields';
import type { ImportKind } from '@tracking/domain/import/fields';
import type { Database } from '../../db/database.ts';
import { listFieldsOf } from '../fields/read-fields.ts';

export async function loadListFields(
  db: Database,
  companyId: string,
  kind: ImportKind,
): Promise<ListFields> {
  const recordType = RECORD_TYPE_OF[kind];
  return { kind, extraFields: recordType ? await listFieldsOf({ db, companyId }, recordType) : [] };
}

import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { extraFieldPath } from '@tracking/domain/extra-values';
import type { ColumnField } from '@tracking/domain/import/column-fields';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { LeftOutColumn } from '@tracking/domain/schemas/import';
import { nameKey } from '@tracking/domain/text';
import { useSignedIn } from '../../store/signed-in.tsx';
import type { Draft } from './use-draft.ts';

type Columns = (ColumnField | null)[];

/** Gives each column an extra field: the company's own of that name, or else a new one. */
export function useKeepColumns(
  draft: Draft,
  recordType: ExtraField['recordType'],
): UseMutationResult<Columns, Error, LeftOutColumn[]> {
  const { api } = useSignedIn();
  const cache = useQueryClient();

  async function addFields(leftOut: LeftOutColumn[]): Promise<Columns> {
    const { items } = await api.get('/fields');
    const existing = items.filter((field) => field.recordType === recordType);
    const columns = draft.upload.columns.map(({ field }) => field);
    for (const { position, name, type } of leftOut) {
      const field =
        existing.find((other) => nameKey(other.name) === nameKey(name)) ??
        (await api.post('/fields', { data: { recordType, name, type } }));
      columns[position] = extraFieldPath(field.id);
    }
    return columns;
  }

  return useMutation({
    mutationFn: addFields,
    onSuccess: (columns) => draft.change({ columns }),
    onSettled: () => cache.invalidateQueries({ queryKey: ['fields'] }),
  });
}

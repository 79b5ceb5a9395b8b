import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { useApiQuery } from '../../store/use-api-query.ts';

/** Undefined while they load. If they cannot be loaded there are none, and edits leave them alone. */
export function useExtraFields(recordType: ExtraField['recordType']): ExtraField[] | undefined {
  const { data, isError } = useApiQuery('/fields', { staleTime: 60_000 });
  if (data === undefined) return isError ? [] : undefined;
  return data.items.filter((field) => field.recordType === recordType);
}

import { useMutation } from '@tanstack/react-query';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import type { PagedList } from '../../store/use-paged-list.ts';
import type { Selection } from '../../store/use-selection.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Problem } from '../../ui/problem.tsx';

interface SelectAllButtonProps {
  selection: Selection<NamedAsset>;
  list: PagedList<NamedAsset>;
  total: number | undefined;
}

/** Selects the assets that pass the filters now. One that passes them later is not selected. */
export function SelectAllButton({ selection, list, total }: SelectAllButtonProps): ReactNode {
  const { api } = useSignedIn();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.get('/assets/matching', { params: { ...list.filter, sort: undefined } }),
  });

  function selectAll(): void {
    // A callback given here is dropped if the selection is cleared before the answer comes.
    mutate(undefined, { onSuccess: ({ items }) => selection.replace(items) });
  }

  const hasAll = selection.rows.length === total && list.query.data?.items.every(selection.has);
  if (total === undefined || hasAll) return null;
  return (
    <>
      <BusyButton variant="subtle" size="xs" loading={isPending} onClick={selectAll}>
        Select all {total.toLocaleString()}
      </BusyButton>
      <Problem message={error ? failureOf(error).message : undefined} />
    </>
  );
}

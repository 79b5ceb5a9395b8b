import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import type { Selection } from '../../store/use-selection.ts';
import { Problem } from '../../ui/problem.tsx';

interface SelectAllButtonProps {
  selection: Selection<NamedAsset>;
  filter: object;
  total: number | undefined;
}

/** Selects the assets that pass the filters now. One that passes them later is not selected. */
export function SelectAllButton({ selection, filter, total }: SelectAllButtonProps): ReactNode {
  const { api } = useSignedIn();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.get('/assets/matching', { params: { ...filter, sort: undefined } }),
  });

  function selectAll(): void {
    // A callback given here is dropped if the selection is cleared before the answer comes.
    mutate(undefined, { onSuccess: ({ items }) => selection.replace(items) });
  }

  if (total === undefined || total < 2) return null;
  return (
    <>
      <Button variant="subtle" size="xs" loading={isPending} onClick={selectAll}>
        Select all {total.toLocaleString()}
      </Button>
      <Problem message={error ? failureOf(error).message : undefined} />
    </>
  );
}

import { Button, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import type { Selection } from '../../store/use-selection.ts';
import { BusyButton } from '../../ui/busy-button.tsx';
import { Problem } from '../../ui/problem.tsx';
import { ClearRatesDialog, SetRatesDialog } from './rate-dialogs.tsx';

export interface SelectedRate {
  id: string;
  useTaxRate?: number | null;
}

interface RateActionsProps {
  filter: { unset?: string };
  /** How many locations match the filter, on all pages. */
  total: number | undefined;
  /** None of those has a rate, so there is nothing to replace. */
  noneHasRate: boolean;
  /** A row that came from "Select all" has only its id. */
  selection: Selection<SelectedRate>;
}

/** Use the filter as its `key`, so a late reply to "Select all" is dropped if the filter changed. */
export function RateActions({
  filter,
  total = 0,
  noneHasRate,
  selection,
}: RateActionsProps): ReactNode {
  const { api } = useSignedIn();
  const [action, setAction] = useState<'set' | 'clear' | null>(null);
  const allMatches = useMutation({
    async mutationFn() {
      const matches = await api.get('/use-tax-rates/ids', { params: filter });
      return matches.locationIds.map((id) => ({ id }));
    },
  });

  function selectAll(): void {
    allMatches.mutate(undefined, { onSuccess: (rows) => selection.set(rows, true) });
  }

  function finish(): void {
    setAction(null);
    selection.clear();
  }

  const locationIds = selection.rows.map(({ id }) => id);
  const count = locationIds.length;
  const mayReplace = !noneHasRate && selection.rows.some(({ useTaxRate }) => useTaxRate !== null);
  const dialog = { locationIds, onSaved: finish, onClose: () => setAction(null) };
  return (
    <>
      <Group gap="sm" mih={30}>
        <Text role="status" size="sm" c={count > 0 ? undefined : 'dimmed'}>
          {count > 0 ? `${count.toLocaleString()} selected` : 'Select locations to set their rate.'}
        </Text>
        {count > 0 && (
          <>
            <Button size="xs" onClick={() => setAction('set')}>
              Set rate
            </Button>
            <Button size="xs" variant="default" onClick={() => setAction('clear')}>
              Clear rate
            </Button>
            <Button size="xs" variant="subtle" onClick={finish}>
              Select none
            </Button>
          </>
        )}
        {count < total && (
          <BusyButton size="xs" variant="subtle" loading={allMatches.isPending} onClick={selectAll}>
            Select all {total.toLocaleString()}
          </BusyButton>
        )}
      </Group>
      {allMatches.error && <Problem message={failureOf(allMatches.error).message} />}
      {action === 'set' && <SetRatesDialog {...dialog} mayReplace={mayReplace} />}
      {action === 'clear' && <ClearRatesDialog {...dialog} />}
    </>
  );
}

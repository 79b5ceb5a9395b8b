import { Button, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { LocationIds } from '@tracking/domain/schemas/use-tax-rates';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { Problem } from '../../ui/problem.tsx';
import { ClearRatesDialog, SetRatesDialog } from './rate-dialogs.tsx';

interface RateActionsProps {
  filter: object;
  /** How many locations match the filter, on all pages. */
  total: number | undefined;
  selected: Set<string>;
  onSelect: (ids: Set<string>) => void;
}

export function RateActions({
  filter,
  total = 0,
  selected,
  onSelect,
}: RateActionsProps): ReactNode {
  const { api } = useSignedIn();
  const [action, setAction] = useState<'set' | 'clear' | null>(null);
  const selectAll = useMutation({
    async mutationFn() {
      const { data } = await api.get<LocationIds>('/use-tax-rates/ids', { params: filter });
      onSelect(new Set(data.locationIds));
    },
  });

  function finish(): void {
    setAction(null);
    onSelect(new Set());
  }

  const dialog = { locationIds: [...selected], onSaved: finish, onClose: () => setAction(null) };
  return (
    <>
      <Group gap="sm" mih={30}>
        <Text role="status" size="sm" c={selected.size > 0 ? undefined : 'dimmed'}>
          {selected.size > 0
            ? `${selected.size.toLocaleString()} selected`
            : 'Select locations to set their rate.'}
        </Text>
        {selected.size > 0 && (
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
        {selected.size < total && (
          <Button
            size="xs"
            variant="subtle"
            loading={selectAll.isPending}
            onClick={() => selectAll.mutate()}
          >
            Select all {total.toLocaleString()}
          </Button>
        )}
      </Group>
      {selectAll.error && <Problem message={failureOf(selectAll.error).message} />}
      {action === 'set' && <SetRatesDialog {...dialog} />}
      {action === 'clear' && <ClearRatesDialog {...dialog} />}
    </>
  );
}

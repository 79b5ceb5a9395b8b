import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useQueryClient } from '@tanstack/react-query';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useFocusReturn } from '../../ui/focus.ts';
import { Problem } from '../../ui/problem.tsx';
import { Codes } from '../assets/chosen-assets.tsx';
import type { BulkOutcome } from './use-bulk-change.ts';

const CODES_SHOWN = 1000;

interface OutcomeDialogProps {
  /** What was done, such as "Deleted". */
  verb: string;
  chosenCount: number;
  outcome: BulkOutcome;
  undoHint?: string;
  onUndo?: () => void;
  onDone: () => void;
}

/** Accounts for every chosen asset: changed, as asked already, skipped or not reached. */
export function OutcomeDialog({
  verb,
  chosenCount,
  outcome,
  undoHint,
  onUndo,
  onDone,
}: OutcomeDialogProps): ReactNode {
  useFocusReturn();
  const cache = useQueryClient();
  const { changedIds, skipped, triedCount, problem } = outcome;
  const hasChanged = changedIds.length > 0;
  const summary = hasChanged ? `${verb} ${countOf(changedIds.length, 'asset')}` : 'Nothing changed';
  const unchangedCount = triedCount - changedIds.length - skipped.length;
  const untriedCount = chosenCount - triedCount;

  /** The list is read again only now, since a list with no assets left would close this dialog. */
  function finish(): void {
    void cache.invalidateQueries();
    onDone();
  }

  return (
    <Modal opened title={summary} onClose={finish} closeOnClickOutside={false}>
      <Stack gap="md">
        {unchangedCount > 0 && <Text>{countOf(unchangedCount, 'asset')} needed no change.</Text>}
        {[...Map.groupBy(skipped, ({ reason }) => reason)].map(([reason, assets]) => (
          <div key={reason}>
            <Text>
              Skipped {countOf(assets.length, 'asset')}: {reason}
            </Text>
            <Codes assets={assets} atMost={CODES_SHOWN} />
          </div>
        ))}
        {untriedCount > 0 && <Text>It stopped with {countOf(untriedCount, 'asset')} to go.</Text>}
        <Problem message={problem} />
        {undoHint && hasChanged && (
          <Text size="sm" c="dimmed">
            {undoHint}
          </Text>
        )}
        <Group justify="flex-end" gap="sm">
          {onUndo && hasChanged && (
            <Button variant="default" onClick={onUndo}>
              Undo
            </Button>
          )}
          <Button data-autofocus onClick={finish}>
            Done
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}

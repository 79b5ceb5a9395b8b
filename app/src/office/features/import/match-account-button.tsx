import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../ui/dialog.tsx';
import { RecordSelect } from '../../ui/record-select.tsx';
import { ACCOUNT_SOURCE } from '../../ui/record-sources.ts';
import { matchOf, setMatch } from './place-matches.ts';
import type { Draft } from './use-draft.ts';

interface MatchProps {
  draft: Draft;
  placeKey: string;
  name: string;
}

/** For a row of a list of accounts that names none of the company's. */
export function MatchAccountButton(props: MatchProps): ReactNode {
  const { draft, placeKey, name } = props;
  const [isOpen, dialog] = useDisclosure();
  const isMatched = matchOf(draft, placeKey) !== undefined;
  const label = isMatched ? 'Unmatch' : 'Match';

  return (
    <>
      <Button
        variant="subtle"
        size="compact-xs"
        aria-label={`${label} ${name}`}
        onClick={isMatched ? () => setMatch(draft, placeKey, null) : dialog.open}
      >
        {label}
      </Button>
      {isOpen && <MatchDialog {...props} onClose={dialog.close} />}
    </>
  );
}

function MatchDialog(props: MatchProps & { onClose: () => void }): ReactNode {
  const { draft, placeKey, name, onClose } = props;
  const [accountId, setAccountId] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function submit(): void {
    if (accountId === null) return setError('Choose an account.');
    setMatch(draft, placeKey, { accountId });
    onClose();
  }

  return (
    <Dialog
      title={`Match ${name}`}
      submitLabel="Match"
      isSubmitting={false}
      problem={undefined}
      onSubmit={submit}
      onClose={onClose}
    >
      <Text size="sm">The row then updates the account that you choose, and adds none.</Text>
      <RecordSelect
        label="Your account"
        autoFocus
        source={ACCOUNT_SOURCE}
        describe={(account) => account.name}
        value={accountId}
        error={accountId === null ? error : undefined}
        onChange={setAccountId}
      />
    </Dialog>
  );
}

import { Button, Checkbox, Text, TextInput } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { can } from '@tracking/domain/permissions';
import { statementFileName } from '@tracking/domain/receipts';
import type { Account } from '@tracking/domain/schemas/account';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { downloadFile } from '../../store/download-file.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { Dialog } from '../../ui/dialog.tsx';

export function StatementButton({ account }: { account: Account }): ReactNode {
  const [isOpen, dialog] = useDisclosure();
  return (
    <>
      <Button variant="default" size="xs" onClick={dialog.open}>
        Statement
      </Button>
      {isOpen && <StatementDialog account={account} onClose={dialog.close} />}
    </>
  );
}

interface StatementDialogProps {
  account: Account;
  onClose: () => void;
}

function StatementDialog({ account, onClose }: StatementDialogProps): ReactNode {
  const { api } = useSignedIn();
  const { member } = useIdentity();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [cost, setCost] = useState(false);

  const download = useMutation({
    mutationFn() {
      const params = { date: date || today, cost };
      const request = { url: `/accounts/${account.id}/statement`, params };
      return downloadFile(api, statementFileName(account.name, params.date), request);
    },
    onSuccess: onClose,
  });
  const failure = download.error ? failureOf(download.error) : undefined;
  const dateProblem = failure?.fields?.date;

  return (
    <Dialog
      title="Equipment on loan"
      submitLabel="Download PDF"
      isSubmitting={download.isPending}
      problem={dateProblem ? undefined : failure?.message}
      onSubmit={() => download.mutate()}
      onClose={onClose}
    >
      <Text>
        A statement for {account.name}: each site’s machines, since when they have been there, when
        they were last seen and who signed for them.
      </Text>
      <TextInput
        type="date"
        label="As of"
        data-autofocus
        max={today}
        value={date}
        error={dateProblem}
        onChange={({ target }) => setDate(target.value)}
      />
      {can(member, 'seeCost') && (
        <Checkbox
          label="Show what each machine cost"
          checked={cost}
          onChange={({ target }) => setCost(target.checked)}
        />
      )}
    </Dialog>
  );
}

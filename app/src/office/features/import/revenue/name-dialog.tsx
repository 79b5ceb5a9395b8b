import { Radio, Stack, Text } from '@mantine/core';
import type { RevenueName } from '@tracking/domain/schemas/import-revenue';
import { useState, type ReactNode } from 'react';
import { useSave } from '../../../store/use-save.ts';
import { Dialog } from '../../../ui/dialog.tsx';
import { RecordSelect } from '../../../ui/record-select.tsx';
import { ACCOUNT_SOURCE } from '../../../ui/record-sources.ts';

interface NameDialogProps {
  name: RevenueName;
  onClose: () => void;
}

export function NameDialog({ name: remembered, onClose }: NameDialogProps): ReactNode {
  const { id, name } = remembered;
  const [action, setAction] = useState(remembered.accountId ? 'match' : 'ignore');
  const [accountId, setAccountId] = useState(remembered.accountId);
  const [error, setError] = useState<string>();
  const save = useSave(onClose);

  function submit(): void {
    if (action === 'match' && accountId === null) return setError('Choose an account.');
    save.run(async (api) => {
      if (action === 'forget') {
        await api.delete('/revenue-names/:id', { id });
        return `Forgot ${name}`;
      }
      const data = { accountId: action === 'match' ? accountId : null };
      await api.put('/revenue-names/:id', { id, data });
      return `Saved ${name}`;
    });
  }

  return (
    <Dialog
      title={`Change ${name}`}
      submitLabel="Save"
      isSubmitting={save.isPending}
      problem={save.failure?.message}
      onSubmit={submit}
      onClose={onClose}
    >
      <Radio.Group label="In later imports" value={action} onChange={setAction}>
        <Stack gap="sm" mt="xs">
          <Radio value="match" label="Count it for an account" />
          <Radio value="ignore" label="Ignore it" />
          <Radio value="forget" label="Ask again" />
        </Stack>
      </Radio.Group>
      {action === 'match' && (
        <RecordSelect
          label="Account"
          source={ACCOUNT_SOURCE}
          describe={(account) => account.name}
          value={accountId}
          error={accountId === null ? error : undefined}
          onChange={setAccountId}
        />
      )}
      <Text size="sm" c="dimmed">
        Months that are already imported stay as they are, until you import them again.
      </Text>
    </Dialog>
  );
}

import { TextInput } from '@mantine/core';
import type { Account } from '@tracking/domain/schemas/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { accountFormRules } from '../../../common/account-form.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { accountPath } from '../../ui/paths.ts';

interface AccountFormDialogProps {
  /** Null for a new account, whose page opens once it is saved: its locations come next. */
  account: Account | null;
  onClose: () => void;
}

export function AccountFormDialog({ account, onClose }: AccountFormDialogProps): ReactNode {
  const { api } = useSignedIn();
  const { company } = useIdentity();
  const announceSaved = useAnnounceSaved();
  const { form, save } = useRecordForm(accountFormRules, { api: api.http, opened: account });
  const { errors, isSubmitting } = form.formState;

  async function finish(saved: Account): Promise<void> {
    await announceSaved(`${account ? 'Saved' : 'Added'} ${saved.name}`);
    onClose();
    if (account === null) router.navigate(accountPath(saved.id));
  }

  return (
    <Dialog
      title={account ? `Edit ${account.name}` : 'New account'}
      submitLabel={account ? 'Save' : 'Add account'}
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void save(finish)}
      onClose={onClose}
    >
      <TextInput
        label="Account name"
        autoComplete="off"
        data-autofocus
        error={errors.name?.message}
        {...form.register('name')}
      />
      <TextInput
        label="Customer number"
        placeholder="Optional"
        autoComplete="off"
        error={errors.customerNumber?.message}
        {...form.register('customerNumber')}
      />
      <TextInput
        label={`Annual revenue (${company.currency})`}
        description="What this customer buys in a year. Its return is worked out from this."
        placeholder="Unknown"
        inputMode="decimal"
        autoComplete="off"
        error={errors.annualRevenueCents?.message}
        {...form.register('annualRevenueCents')}
      />
    </Dialog>
  );
}

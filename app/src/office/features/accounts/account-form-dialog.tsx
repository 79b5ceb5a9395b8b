import { SimpleGrid, Text, Textarea, TextInput } from '@mantine/core';
import type { Account } from '@tracking/domain/schemas/account';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { accountFormRules } from '../../../common/account-form.ts';
import { useRecordForm } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { OptionalInput } from '../../ui/optional-input.tsx';
import { accountPath } from '../../ui/paths.ts';
import { ExtraInputs } from '../extra-fields/extra-inputs.tsx';
import { WithExtraFields } from '../extra-fields/with-extra-fields.tsx';

interface AccountFormDialogProps {
  /** Null for a new account, whose page opens once it is saved: its locations come next. */
  account: Account | null;
  onClose: () => void;
}

export function AccountFormDialog(props: AccountFormDialogProps): ReactNode {
  return (
    <WithExtraFields recordType="account">
      {(extraFields) => <AccountForm {...props} extraFields={extraFields} />}
    </WithExtraFields>
  );
}

function AccountForm({
  account,
  extraFields,
  onClose,
}: AccountFormDialogProps & { extraFields: ExtraField[] }): ReactNode {
  const { api } = useSignedIn();
  const { company } = useIdentity();
  const announceSaved = useAnnounceSaved();
  const { form, save } = useRecordForm(accountFormRules(extraFields), {
    api: api.http,
    opened: account,
  });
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
      <OptionalInput form={form} name="customerNumber" label="Customer number" />
      {account?.revenueMonthCount ? (
        <Text size="sm" c="dimmed">
          Annual revenue comes from this account’s months. Change them on its page.
        </Text>
      ) : (
        <TextInput
          label={`Annual revenue (${company.currency})`}
          description="What this customer buys in a year. Its return is worked out from this."
          placeholder="Unknown"
          inputMode="decimal"
          autoComplete="off"
          error={errors.annualRevenueCents?.message}
          {...form.register('annualRevenueCents')}
        />
      )}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <OptionalInput form={form} name="contactName" label="Contact" />
        <OptionalInput form={form} name="phone" label="Phone" type="tel" />
      </SimpleGrid>
      <OptionalInput form={form} name="email" label="E-mail" inputMode="email" />
      <ExtraInputs form={form} fields={extraFields} />
      <Textarea
        label="Notes"
        placeholder="Optional"
        rows={2}
        error={errors.notes?.message}
        {...form.register('notes')}
      />
    </Dialog>
  );
}

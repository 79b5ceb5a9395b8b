import { SimpleGrid, TextInput } from '@mantine/core';
import { ENDS_BEFORE_START, endsBeforeStart } from '@tracking/domain/agreement';
import { accountFieldsSchema, type Account } from '@tracking/domain/schemas/account';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { moneyText, typedMoney } from '../../../common/typed-numbers.ts';
import { useRecordForm, type FormRules } from '../../../common/use-record-form.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIdentity } from '../../store/use-identity.ts';
import { useAnnounceSaved } from '../../store/use-save.ts';
import { Dialog } from '../../ui/dialog.tsx';
import { OptionalInput } from '../../ui/optional-input.tsx';

const { shape } = accountFieldsSchema;

const typedDate = z
  .string()
  .transform((typed) => (typed === '' ? null : typed))
  .pipe(shape.agreementEndsOn.unwrap());

const schema = z
  .object({
    agreementNumber: shape.agreementNumber.unwrap(),
    agreementStartsOn: typedDate,
    agreementEndsOn: typedDate,
    monthlyMinimumCents: typedMoney().pipe(shape.monthlyMinimumCents.unwrap()),
  })
  .refine((dates) => !endsBeforeStart(dates), {
    path: ['agreementEndsOn'],
    error: ENDS_BEFORE_START,
  });

const RULES: FormRules<z.input<typeof schema>, Account> = {
  endpoint: { path: '/accounts' },
  schema,
  valuesOf: (account) => ({
    agreementNumber: account?.agreementNumber ?? '',
    agreementStartsOn: account?.agreementStartsOn ?? '',
    agreementEndsOn: account?.agreementEndsOn ?? '',
    monthlyMinimumCents: moneyText(account?.monthlyMinimumCents),
  }),
};

interface AgreementDialogProps {
  account: Account;
  onClose: () => void;
}

export function AgreementDialog({ account, onClose }: AgreementDialogProps): ReactNode {
  const { api } = useSignedIn();
  const { company } = useIdentity();
  const announceSaved = useAnnounceSaved();
  const { form, save } = useRecordForm(RULES, { api: api.http, opened: account });
  const { errors, isSubmitting } = form.formState;

  async function finish(saved: Account): Promise<void> {
    await announceSaved(`Saved the agreement with ${saved.name}`);
    onClose();
  }

  return (
    <Dialog
      title={`Agreement with ${account.name}`}
      submitLabel="Save"
      isSubmitting={isSubmitting}
      problem={errors.root?.message}
      onSubmit={() => void save(finish)}
      onClose={onClose}
    >
      <OptionalInput form={form} name="agreementNumber" label="Agreement number" data-autofocus />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <OptionalInput form={form} name="agreementStartsOn" label="Starts on" type="date" />
        <OptionalInput form={form} name="agreementEndsOn" label="Ends on" type="date" />
      </SimpleGrid>
      <TextInput
        label={`Monthly minimum (${company.currency})`}
        description="What the customer has agreed to buy each month, in money."
        placeholder="None"
        inputMode="decimal"
        autoComplete="off"
        error={errors.monthlyMinimumCents?.message}
        {...form.register('monthlyMinimumCents')}
      />
    </Dialog>
  );
}

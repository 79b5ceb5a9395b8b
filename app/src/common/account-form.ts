import { newAccountSchema, revenueCents, type Account } from '@tracking/domain/schemas/account';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import { z } from 'zod';
import { extraFormSchema, typedExtraOf, type TypedExtra } from './extra-form.ts';
import { lookAlikeWarning } from './look-alike-warning.ts';
import { moneyText, typedSignedMoney } from './typed-numbers.ts';
import type { FormRules } from './use-record-form.ts';

const { shape } = newAccountSchema;

const ownFields = z.object({
  name: shape.name,
  customerNumber: shape.customerNumber.unwrap(),
  // One that comes from months may be negative. It has no input, so it is never changed or sent.
  annualRevenueCents: typedSignedMoney().pipe(revenueCents.nullable()),
  contactName: shape.contactName.unwrap(),
  phone: shape.phone.unwrap(),
  email: shape.email.unwrap(),
  notes: shape.notes.unwrap(),
});
export type AccountValues = z.input<typeof ownFields> & { extra: TypedExtra };

/** Whoever may edit an account may see its revenue. */
export function accountFormRules(extraFields: ExtraField[]): FormRules<AccountValues, Account> {
  return {
    endpoint: { path: '/accounts' },
    schema: ownFields.extend({ extra: extraFormSchema(extraFields) }),
    warningFor: (api, fields, opened) => lookAlikeWarning(api, 'account', fields, opened),
    valuesOf: (account) => ({
      name: account?.name ?? '',
      customerNumber: account?.customerNumber ?? '',
      annualRevenueCents: moneyText(account?.annualRevenueCents),
      contactName: account?.contactName ?? '',
      phone: account?.phone ?? '',
      email: account?.email ?? '',
      notes: account?.notes ?? '',
      extra: typedExtraOf(extraFields, account),
    }),
  };
}

import { newAccountSchema, type Account } from '@tracking/domain/schemas/account';
import { z } from 'zod';
import { moneyText, typedMoney } from './typed-numbers.ts';
import type { FormRules } from './use-record-form.ts';

const { shape } = newAccountSchema;

const schema = z.object({
  name: shape.name,
  customerNumber: shape.customerNumber.unwrap(),
  annualRevenueCents: typedMoney().pipe(shape.annualRevenueCents.unwrap()),
});
export type AccountValues = z.input<typeof schema>;

/** Whoever may edit an account may see its revenue. */
export const accountFormRules: FormRules<AccountValues, Account> = {
  endpoint: { path: '/accounts' },
  schema,
  valuesOf: (account) => ({
    name: account?.name ?? '',
    customerNumber: account?.customerNumber ?? '',
    annualRevenueCents: moneyText(account?.annualRevenueCents),
  }),
};

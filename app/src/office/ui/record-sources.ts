import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { ownerName } from './place-name.ts';
import type { RecordSource } from './record-options.tsx';

export const ACCOUNT_SOURCE: RecordSource<Account> = {
  label: 'Account',
  path: '/accounts',
  detailOf: (account) => account.customerNumber,
};

export const LOCATION_SOURCE: RecordSource<NamedLocation> = {
  label: 'Location',
  path: '/locations',
  detailOf: ownerName,
};

import { ownerName } from './place-name.ts';
import type { RecordSource } from './record-options.tsx';

export const ACCOUNT_SOURCE: RecordSource<'/accounts'> = {
  label: 'Account',
  route: '/accounts',
  detailOf: (account) => account.customerNumber,
};

export const LOCATION_SOURCE: RecordSource<'/locations'> = {
  label: 'Location',
  route: '/locations',
  detailOf: ownerName,
};

import type { ExtraField } from '@tracking/domain/schemas/extra-field';

export const TYPE_NAMES: Record<ExtraField['type'], string> = {
  text: 'Text',
  number: 'Number',
  date: 'Date',
  choice: 'Choice from a list',
};

export const OWNER_NAMES: Record<ExtraField['recordType'], string> = {
  asset: 'Assets',
  account: 'Accounts',
};

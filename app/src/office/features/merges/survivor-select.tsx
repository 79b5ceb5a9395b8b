import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { RecordSelect } from '../../ui/record-select.tsx';
import { ACCOUNT_SOURCE, LOCATION_SOURCE } from '../../ui/record-sources.ts';

interface SurvivorSelectProps {
  record: Account | NamedLocation;
  value: string | null;
  error: string | undefined;
  onChange: (id: string) => void;
}

/** Offers the records that this one can be merged into. */
export function SurvivorSelect({ record, ...field }: SurvivorSelectProps): ReactNode {
  const params = record.active ? { active: true } : {};

  if (!('accountId' in record)) {
    return (
      <RecordSelect
        {...field}
        autoFocus
        label="Account to keep"
        source={{ ...ACCOUNT_SOURCE, params, exceptId: record.id }}
        describe={(account) => account.name}
      />
    );
  }

  const owner = record.accountId === null ? { storage: true } : { accountId: record.accountId };
  return (
    <RecordSelect
      {...field}
      autoFocus
      label="Location to keep"
      source={{ ...LOCATION_SOURCE, params: { ...params, ...owner }, exceptId: record.id }}
      describe={(location) => location.name}
    />
  );
}

import { VisuallyHidden } from '@mantine/core';
import { describeChange } from '@tracking/domain/change-words';
import type { LoggedChange } from '@tracking/domain/schemas/history';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { Muted } from '../../ui/muted.tsx';

/** A line for each field: "Cost: $1,200.00 → $1,350.00". */
export function ChangeLines({
  change,
}: {
  change: Pick<LoggedChange, 'action' | 'fields' | 'names'>;
}): ReactNode {
  const { company } = useIdentity();

  return describeChange(change, company).map(({ label, from, to }) => (
    <div key={label}>
      <Muted>{label}: </Muted>
      {from !== undefined && (
        <Muted>
          {from} <span aria-hidden>→</span>
          <VisuallyHidden>became</VisuallyHidden>{' '}
        </Muted>
      )}
      {to}
    </div>
  ));
}

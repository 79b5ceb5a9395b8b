import { formatMoney } from '@tracking/domain/money';
import type { ReactNode } from 'react';
import { useIdentity } from '../store/use-identity.ts';
import { Muted } from './muted.tsx';

/** An amount in the company's currency. One that is not known never looks like 0. */
export function Money({ cents }: { cents: number | null }): ReactNode {
  const { company } = useIdentity();
  if (cents === null) return <Muted>Unknown</Muted>;
  return formatMoney(cents, company.currency);
}

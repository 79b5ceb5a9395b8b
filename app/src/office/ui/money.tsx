import { formatMoney, formatWholeMoney } from '@tracking/domain/money';
import type { ReactNode } from 'react';
import { useIdentity } from '../store/use-identity.ts';
import { Muted } from './muted.tsx';

interface MoneyProps {
  cents: number | null;
  /** A headline sum has no cents. */
  isHeadline?: boolean;
}

/** An amount in the company's currency. One that is not known never looks like 0. */
export function Money({ cents, isHeadline = false }: MoneyProps): ReactNode {
  const { company } = useIdentity();
  if (cents === null) return <Muted>Unknown</Muted>;
  const format = isHeadline ? formatWholeMoney : formatMoney;
  return format(cents, company.currency);
}

import { Group, Text } from '@mantine/core';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Link } from '../../ui/link.tsx';
import { Money } from '../../ui/money.tsx';
import { Notice } from '../../ui/notice.tsx';
import { usePartHref } from './tax-view.ts';

/** It has its own request, so the report does not wait while every payment is checked. */
export function UnsettledNotice({ year }: { year: number }): ReactNode {
  const hrefOfPart = usePartHref();
  const { data: balance } = useApiQuery('/tax/balance', { params: { year } });
  if (!balance || balance.shortfallCount + balance.overpaymentCount === 0) return null;

  return (
    <Notice>
      <Group gap="4px 16px">
        <Text inherit fw={600}>
          Corrected after use tax was paid:
        </Text>
        {balance.shortfallCount > 0 && (
          <Link href={hrefOfPart('payments', { only: 'shortfall' })}>
            <Money cents={balance.shortfallCents} /> short on{' '}
            {countOf(balance.shortfallCount, 'asset')}
          </Link>
        )}
        {balance.overpaymentCount > 0 && (
          <Link href={hrefOfPart('payments', { only: 'overpayment' })}>
            <Money cents={balance.overpaymentCents} /> overpaid on{' '}
            {countOf(balance.overpaymentCount, 'asset')}
          </Link>
        )}
      </Group>
    </Notice>
  );
}

import { Text } from '@mantine/core';
import type { TaxBalance } from '@tracking/domain/schemas/tax-balance';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { balanceLines } from '@tracking/domain/tax-balance-lines';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Money } from '../../ui/money.tsx';
import { Failed, Loading } from '../../ui/states.tsx';
import { PartHeader } from './part-header.tsx';
import classes from './tax.module.css';

export function BalanceStatement({ report: { year, filing } }: { report: TaxReport }): ReactNode {
  const { data: balance, error } = useApiQuery('/tax/balance', { params: { year } });
  if (!balance)
    return error ? <Failed title="The balance did not load" error={error} /> : <Loading />;

  const title = `Use tax owed and paid for ${year}`;
  return (
    <section aria-label={title}>
      <PartHeader
        title={title}
        description="An asset that was entered as paid, or whose tax was on the vendor’s invoice, owes nothing."
      />
      <dl className={classes.statement}>
        {balanceLines(balance, year, filing !== null).map(({ label, cents, isTotal }) => (
          <div key={label} data-total={isTotal}>
            <dt>{label}</dt>
            <dd>
              <Money cents={cents} />
            </dd>
          </div>
        ))}
      </dl>
      <UnpaidNote balance={balance} />
    </section>
  );
}

function UnpaidNote({ balance }: { balance: TaxBalance }): ReactNode {
  const { neverPaidCents, shortfallCents, overpaymentCents, lackingCount } = balance;
  return (
    <Text size="xs" c="dimmed" maw="36rem">
      {shortfallCents + overpaymentCents > 0 && (
        <>
          That is <Money cents={neverPaidCents} /> not yet marked paid, plus{' '}
          <Money cents={shortfallCents} /> in shortfalls, less <Money cents={overpaymentCents} />{' '}
          overpaid.{' '}
        </>
      )}
      {lackingCount > 0 &&
        `It leaves out ${countOf(lackingCount, 'asset')} without a cost or a rate.`}
    </Text>
  );
}

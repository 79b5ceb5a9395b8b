import { Skeleton } from '@mantine/core';
import { describeReturn, returnAfterService } from '@tracking/domain/account-return';
import { describeMonthCount } from '@tracking/domain/monthly-revenue';
import { formatPercent } from '@tracking/domain/percent';
import type { AccountKpis } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { Money } from '../../ui/money.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { Problem } from '../../ui/problem.tsx';
import { ServiceCostTile, useYearOfService } from '../service/service-cost.tsx';
import { Return, Shortfall } from './figures.tsx';
import { LightsTile, Tile, Tiles, ValueTile } from './tiles.tsx';

/** An account's value, return and lights, as far as the member may see them. */
export function AccountFigures({ accountId }: { accountId: string }): ReactNode {
  const { data: account, error } = useApiQuery('/kpis/accounts/:id', { id: accountId });
  if (error) return <Problem message={`The figures did not load. ${failureOf(error).message}`} />;
  if (!account) return <Skeleton height={96} radius="md" />;

  return (
    <Tiles>
      {account.loanedValueCents !== undefined && (
        <ValueTile
          label="Loaned value"
          path={ASSET_LIST_PATH}
          filter={{ accountId }}
          valueCents={account.loanedValueCents}
          assetCount={account.assetCount}
          lackingCostCount={account.lackingCostCount ?? 0}
        />
      )}
      {account.annualRevenueCents !== undefined && (
        <>
          <Tile label="Annual revenue" note={revenueNoteOf(account)}>
            <Money cents={account.annualRevenueCents} isHeadline />
          </Tile>
          <Tile label="Return" note={<ReturnNote account={account} />}>
            <Return account={account} />
          </Tile>
        </>
      )}
      <ServiceCostTile accountId={accountId} />
      <LightsTile lights={account.lights} accountId={accountId} />
    </Tiles>
  );
}

function ReturnNote({ account }: { account: AccountKpis }): ReactNode {
  const { targetReturnPercent } = useIdentity().company;
  const service = useYearOfService(account.id);
  const { annualRevenueCents = null, loanedValueCents = 0, lackingCostCount = 0 } = account;
  const earnings = { annualRevenueCents, loanedValueCents, lackingCostCount };
  return (
    <>
      {service && account.returnPercent !== null && (
        <div>
          After service cost:{' '}
          {describeReturn(returnAfterService(earnings, service), targetReturnPercent)}
        </div>
      )}
      <div>The target is {formatPercent(targetReturnPercent)}</div>
    </>
  );
}

function revenueNoteOf(account: AccountKpis): ReactNode {
  return (
    <>
      {account.revenueMonthCount && <div>{describeMonthCount(account.revenueMonthCount)}</div>}
      {shortfallNoteOf(account)}
    </>
  );
}

function shortfallNoteOf({ shortfallCents, lackingCostCount }: AccountKpis): ReactNode {
  if (!shortfallCents) return null;
  return (
    <>
      Short of target by{' '}
      <Shortfall cents={shortfallCents} lackingCostCount={lackingCostCount} isHeadline />
    </>
  );
}

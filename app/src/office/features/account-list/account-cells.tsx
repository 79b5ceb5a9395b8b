import { Group, Text } from '@mantine/core';
import { isEstimate } from '@tracking/domain/monthly-revenue';
import type { AccountKpis } from '@tracking/domain/schemas/kpis';
import type { Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { hrefOf } from '../../store/use-url-state.ts';
import { LightCount } from '../../ui/light-count.tsx';
import { Money } from '../../ui/money.tsx';
import { accountPath, ASSET_LIST_PATH } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Return, Shortfall, Value } from './figures.tsx';

export function nameOf({ id, name }: Pick<AccountKpis, 'id' | 'name'>): ReactNode {
  return (
    <Text inherit fw={500} miw={0}>
      <QuietLink href={accountPath(id)}>{name}</QuietLink>
    </Text>
  );
}

export function nameAndNumberOf(account: AccountKpis): ReactNode {
  return (
    <Group gap="0 8px">
      {nameOf(account)}
      {account.customerNumber && (
        <Text inherit c="dimmed" miw={0}>
          {account.customerNumber}
        </Text>
      )}
      {account.stoppedBuying && <Tag>Stopped buying</Tag>}
      {account.belowMinimum && !account.stoppedBuying && <Tag>Below minimum</Tag>}
      {account.keptUntil && <Tag>Kept until {formatCalendarDate(account.keptUntil)}</Tag>}
      {pickupMarkOf(account)}
      {!account.active && <Tag>Deactivated</Tag>}
    </Group>
  );
}

export function pickupMarkOf(account: Pick<AccountKpis, 'hasUnfinishedPickup'>): ReactNode {
  return account.hasUnfinishedPickup && <Tag>Pickup asked for</Tag>;
}

export function assetCountOf(account: AccountKpis): ReactNode {
  return <QuietLink href={assetsHref(account)}>{account.assetCount.toLocaleString()}</QuietLink>;
}

export function lightCountOf({ id, lights }: AccountKpis, status: Status): ReactNode {
  return <LightCount filter={{ accountId: id }} counts={lights} status={status} />;
}

export function valueOf(account: AccountKpis): ReactNode {
  const { loanedValueCents, assetCount, lackingCostCount = 0 } = account;
  if (loanedValueCents === undefined) return null;
  return (
    <>
      <QuietLink href={assetsHref(account)}>
        <Value
          valueCents={loanedValueCents}
          assetCount={assetCount}
          lackingCostCount={lackingCostCount}
        />
      </QuietLink>
      {lackingCostCount > 0 && (
        <Text size="xs" c="dimmed">
          <QuietLink href={assetsHref(account, { lacksCost: 'true' })}>
            {lackingCostCount.toLocaleString()} without a cost
          </QuietLink>
        </Text>
      )}
    </>
  );
}

export function revenueOf({
  id,
  annualRevenueCents = null,
  revenueMonthCount,
}: AccountKpis): ReactNode {
  return (
    <>
      <QuietLink href={accountPath(id)}>
        <Money cents={annualRevenueCents} />
      </QuietLink>
      {isEstimate(revenueMonthCount) && (
        <Text size="xs" c="dimmed">
          estimate
        </Text>
      )}
    </>
  );
}

export function returnOf(account: AccountKpis): ReactNode {
  return (
    <QuietLink href={accountPath(account.id)}>
      <Return account={account} />
    </QuietLink>
  );
}

export function shortfallOf({ id, shortfallCents, lackingCostCount }: AccountKpis): ReactNode {
  if (!shortfallCents) return null;
  return (
    <QuietLink href={accountPath(id)}>
      <Shortfall cents={shortfallCents} lackingCostCount={lackingCostCount} />
    </QuietLink>
  );
}

function assetsHref(account: AccountKpis, filter: Record<string, string> = {}): string {
  return hrefOf(ASSET_LIST_PATH, { accountId: account.id, ...filter });
}

import { Anchor, Group, Text } from '@mantine/core';
import { formatPercent } from '@tracking/domain/percent';
import { can } from '@tracking/domain/permissions';
import type { AccountKpis, Kpis } from '@tracking/domain/schemas/kpis';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { Link } from '../../ui/link.tsx';
import { nameOf, pickupMarkOf, returnOf, shortfallOf } from '../account-list/account-cells.tsx';
import { Shortfall } from '../account-list/figures.tsx';
import { AskForPickupButton } from '../tasks/ask-buttons.tsx';
import { DashboardPanel } from './dashboard-panel.tsx';

const NAME: Column<AccountKpis> = { header: 'Account', cell: nameAndMarkOf };

const FIGURES: Column<AccountKpis>[] = [
  { header: 'Return', width: 80, isFigure: true, cell: returnOf },
  { header: 'Short of target', width: 112, isFigure: true, cell: shortfallOf },
];

const NEXT_STEP: Column<AccountKpis> = {
  header: 'Next step',
  width: 144,
  isFigure: true,
  cell: pickupOf,
};

const NAME_AND_NEXT_STEP: Column<AccountKpis> = {
  header: 'Account',
  cell: (account) => (
    <>
      {nameAndMarkOf(account)}
      {pickupOf(account)}
    </>
  ),
};

export function UnderPerformers({ kpis }: { kpis: Kpis }): ReactNode {
  const { underPerforming, targetReturnPercent, lackingRevenueCount } = kpis;
  const mayAsk = can(useIdentity().member, 'manageTasks');
  const target = formatPercent(targetReturnPercent);

  return (
    <DashboardPanel
      title="Under-performing accounts"
      answer={answerOf(underPerforming, target)}
      list={{
        things: 'under-performing accounts',
        href: '/accounts?only=underPerforming&kept=false&sort=-shortfall',
      }}
    >
      {underPerforming.total > 0 && (
        <DataTable
          label="Under-performing accounts"
          columns={mayAsk ? [NAME, ...FIGURES, NEXT_STEP] : [NAME, ...FIGURES]}
          narrowColumns={[NAME_AND_NEXT_STEP, ...FIGURES]}
          rows={underPerforming.items}
        />
      )}
      {underPerforming.keptCount > 0 && (
        <Text size="sm" mt="sm">
          <Anchor component={Link} href="/accounts?only=underPerforming&kept=true" inherit>
            Not counted: {countOf(underPerforming.keptCount, 'account')} kept until a later day
          </Anchor>
        </Text>
      )}
      {lackingRevenueCount > 0 && (
        <Text size="sm" mt="sm">
          <Anchor component={Link} href="/accounts?only=lacksRevenue" inherit>
            Not counted: {countOf(lackingRevenueCount, 'account')} with unknown revenue
          </Anchor>
        </Text>
      )}
    </DashboardPanel>
  );
}

function nameAndMarkOf(account: AccountKpis): ReactNode {
  return (
    <Group gap="0 8px">
      {nameOf(account)}
      {pickupMarkOf(account)}
    </Group>
  );
}

function pickupOf(account: AccountKpis): ReactNode {
  return <AskForPickupButton account={account} variant="link" />;
}

function answerOf(
  { total, keptCount, shortfallCents, lackingCostCount }: Kpis['underPerforming'],
  target: string,
): ReactNode {
  if (total === 0 && keptCount > 0) return `Every account below the ${target} target is kept.`;
  if (total === 0) return `No account is known to be below the ${target} target.`;
  return (
    <>
      {countOf(total, 'account')} {total === 1 ? 'is' : 'are'}{' '}
      <Shortfall cents={shortfallCents} lackingCostCount={lackingCostCount} isHeadline /> a year
      short of the {target} target.
    </>
  );
}

import { Anchor, Text } from '@mantine/core';
import { formatPercent } from '@tracking/domain/percent';
import type { AccountKpis, Kpis } from '@tracking/domain/schemas/kpis';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { Link } from '../../ui/link.tsx';
import { nameOf, returnOf, shortfallOf } from '../account-list/account-cells.tsx';
import { Shortfall } from '../account-list/figures.tsx';
import { DashboardPanel } from './dashboard-panel.tsx';

const COLUMNS: Column<AccountKpis>[] = [
  { header: 'Account', cell: nameOf },
  { header: 'Return', width: '24%', isFigure: true, cell: returnOf },
  { header: 'Revenue lacking', width: '31%', isFigure: true, cell: shortfallOf },
];

export function UnderPerformers({ kpis }: { kpis: Kpis }): ReactNode {
  const { underPerforming, targetReturnPercent, lackingRevenueCount } = kpis;
  const target = formatPercent(targetReturnPercent);

  return (
    <DashboardPanel
      title="Under-performing accounts"
      answer={answerOf(underPerforming, target)}
      list={{
        things: 'under-performing accounts',
        href: '/accounts?only=underPerforming&sort=-shortfall',
      }}
    >
      {underPerforming.total > 0 && (
        <DataTable
          label="Under-performing accounts"
          columns={COLUMNS}
          narrowColumns={COLUMNS}
          rows={underPerforming.items}
        />
      )}
      {underPerforming.keptCount > 0 && (
        <Text size="sm" mt="sm">
          <Anchor component={Link} href="/accounts?only=kept" inherit>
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

function answerOf(
  { total, keptCount, shortfallCents, lackingCostCount }: Kpis['underPerforming'],
  target: string,
): ReactNode {
  if (total === 0 && keptCount > 0) return `Every account below the ${target} target is kept.`;
  if (total === 0) return `No account is known to be below the ${target} target.`;
  return (
    <>
      {countOf(total, 'account')} {total === 1 ? 'lacks' : 'lack'}{' '}
      <Shortfall cents={shortfallCents} lackingCostCount={lackingCostCount} /> of annual revenue to
      meet the {target} target.
    </>
  );
}

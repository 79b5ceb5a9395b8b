import { formatPercent, roundShortOf } from '@tracking/domain/percent';
import type { AccountKpis, Kpis } from '@tracking/domain/schemas/kpis';
import type { ReactNode } from 'react';
import { DataTable, type Column } from '../../ui/data-table.tsx';
import { nameOf, returnOf, valueOf } from '../account-list/account-cells.tsx';
import { DashboardPanel } from './dashboard-panel.tsx';

const ACCOUNTS_SHOWN = 8;

const HEADING = {
  title: 'Where the money sits',
  list: { things: 'accounts', href: '/accounts?sort=-value' },
};

const COLUMNS: Column<AccountKpis>[] = [
  { header: 'Account', cell: nameOf },
  { header: 'Loaned value', width: 112, isFigure: true, cell: valueOf },
  { header: 'Return', width: '26%', isFigure: true, cell: returnOf },
];

export function LargestAccounts({ kpis }: { kpis: Kpis }): ReactNode {
  const withAssets = kpis.accounts.filter((account) => account.assetCount > 0);
  const accounts = withAssets.slice(0, ACCOUNTS_SHOWN);
  if (accounts.length === 0) {
    return (
      <DashboardPanel
        {...HEADING}
        answer="No equipment is on loan. Move an asset to an account's location."
      />
    );
  }

  const valued = accounts.filter((account) => account.loanedValueCents > 0);
  return (
    <DashboardPanel {...HEADING} answer={describeShare(valued, kpis.loanedValueCents)}>
      <DataTable
        label="Largest accounts"
        columns={COLUMNS}
        narrowColumns={COLUMNS}
        rows={accounts}
      />
    </DashboardPanel>
  );
}

function describeShare(largest: Kpis['accounts'], loanedValueCents: number): string {
  if (largest.length === 0) return 'Give the loaned assets their costs to see their value.';

  const cents = largest.reduce((sum, account) => sum + account.loanedValueCents, 0);
  const share = formatPercent(roundShortOf(100, (cents / loanedValueCents) * 100));
  if (largest.length === 1) return `One account holds ${share} of the loaned value.`;
  return `The ${largest.length} largest accounts hold ${share} of the loaned value.`;
}

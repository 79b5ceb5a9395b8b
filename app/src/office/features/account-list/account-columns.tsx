import { Group, Stack, Text } from '@mantine/core';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import { canListAccountsBy } from '@tracking/domain/account-list';
import { can } from '@tracking/domain/permissions';
import type { AccountColumn, AccountGroup, AccountKpis } from '@tracking/domain/schemas/kpis';
import type { Grants } from '@tracking/domain/schemas/member';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { ReviewButtons } from '../revenue/review-buttons.tsx';
import {
  assetCountOf,
  lightCountOf,
  nameAndNumberOf,
  returnOf,
  revenueOf,
  shortfallOf,
  valueOf,
} from './account-cells.tsx';

type SortableColumn = Column<AccountKpis> & { sort: AccountColumn };

const ASSETS: SortableColumn = {
  header: 'Assets',
  sort: 'assets',
  width: 72,
  isFigure: true,
  cell: assetCountOf,
};

const LIGHTS = statusSchema.options.map((status): SortableColumn => ({
  header: STATUS_NAMES[status],
  sort: status,
  width: 76,
  isFigure: true,
  cell: (account) => lightCountOf(account, status),
}));

const COLUMNS: SortableColumn[] = [
  { header: 'Account', sort: 'name', cell: nameAndNumberOf },
  ASSETS,
  ...LIGHTS,
  { header: 'Loaned value', sort: 'value', width: '12%', isFigure: true, cell: valueOf },
  { header: 'Annual revenue', sort: 'revenue', width: '12%', isFigure: true, cell: revenueOf },
  { header: 'Return', sort: 'return', width: '11%', isFigure: true, cell: returnOf },
  { header: 'Short of target', sort: 'shortfall', width: '13%', isFigure: true, cell: shortfallOf },
];

const BUTTONS: Column<AccountKpis> = { header: 'What to do', width: 256, cell: buttonsOf };

const REVIEW_GROUPS: AccountGroup[] = ['underPerforming', 'stoppedBuying', 'belowMinimum', 'kept'];

export function accountColumnsFor(member: Grants): SortableColumn[] {
  return COLUMNS.filter(({ sort }) => canListAccountsBy(member, sort));
}

export function accountTableFor(member: Grants, only?: AccountGroup): TableLayout<AccountKpis> {
  const isReview = only !== undefined && REVIEW_GROUPS.includes(only) && can(member, 'manageTasks');
  const columns = accountColumnsFor(member);
  // A review is about money, so its buttons take the place of the lights.
  const reviewColumns = [...columns.filter((column) => !LIGHTS.includes(column)), BUTTONS];

  return {
    label: 'Accounts',
    defaultSort: 'name',
    columns: isReview ? reviewColumns : columns,
    narrowColumns: [
      { header: 'Account', cell: isReview ? nameAndButtonsOf : nameAndLightsOf },
      can(member, 'seeCost') ? { header: 'Loaned value', isFigure: true, cell: moneyOf } : ASSETS,
    ],
  };
}

function buttonsOf(account: AccountKpis): ReactNode {
  return (
    <Group gap={6}>
      <ReviewButtons account={account} />
    </Group>
  );
}

function nameAndButtonsOf(account: AccountKpis): ReactNode {
  return (
    <Stack gap="xs">
      {nameAndNumberOf(account)}
      {buttonsOf(account)}
    </Stack>
  );
}

function nameAndLightsOf(account: AccountKpis): ReactNode {
  return (
    <Stack gap="xs">
      {nameAndNumberOf(account)}
      <Group gap="xs">
        {lightCountOf(account, 'green')}
        {lightCountOf(account, 'yellow')}
        {lightCountOf(account, 'red')}
      </Group>
    </Stack>
  );
}

function moneyOf(account: AccountKpis): ReactNode {
  return (
    <>
      {valueOf(account)}
      {account.returnPercent !== undefined && (
        <Text component="div" size="xs" lh="inherit" c="dimmed">
          <div>Revenue {revenueOf(account)}</div>
          <div>Return {returnOf(account)}</div>
          {Boolean(account.shortfallCents) && <div>Short by {shortfallOf(account)}</div>}
        </Text>
      )}
    </>
  );
}

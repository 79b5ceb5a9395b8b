import { Anchor, Text } from '@mantine/core';
import { formatMonth } from '@tracking/domain/month';
import type { AccountToReview, ReviewGroup } from '@tracking/domain/schemas/revenue';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { hrefOf } from '../../store/use-url-state.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Link } from '../../ui/link.tsx';
import { Money } from '../../ui/money.tsx';
import { ASSET_LIST_PATH } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { nameOf, pickupMarkOf } from '../account-list/account-cells.tsx';
import { ReviewButtons } from '../revenue/review-buttons.tsx';
import { HeldValue } from './cells.tsx';
import { GroupTable } from './group-table.tsx';

const FIGURE = { width: 140, isFigure: true };
const FIXES_WIDTH = 280;

const ACCOUNT: Column<AccountToReview> = {
  header: 'Account',
  cell: (account) => (
    <>
      {nameOf(account)}
      {pickupMarkOf(account)}
    </>
  ),
};

const HELD: Column<AccountToReview>[] = [
  {
    header: 'Assets',
    ...FIGURE,
    width: 80,
    cell: ({ id, assetCount }) => (
      <QuietLink href={hrefOf(ASSET_LIST_PATH, { accountId: id })}>
        {assetCount.toLocaleString()}
      </QuietLink>
    ),
  },
  { header: 'Value to recover', ...FIGURE, cell: (account) => <HeldValue held={account} /> },
];

const STOPPED_COLUMNS: Column<AccountToReview>[] = [
  ACCOUNT,
  {
    header: 'Last bought',
    width: 128,
    cell: ({ lastBoughtIn }) => lastBoughtIn && formatMonth(lastBoughtIn),
  },
  ...HELD,
];

const BELOW_COLUMNS: Column<AccountToReview>[] = [
  ACCOUNT,
  { header: 'Buys a month', ...FIGURE, cell: (row) => <Money cents={row.monthlyAverageCents} /> },
  { header: 'Minimum', ...FIGURE, cell: (row) => <Money cents={row.monthlyMinimumCents} /> },
  ...HELD,
];

export function StoppedBuyingTable({ total }: { total: number }): ReactNode {
  return (
    <>
      <GroupTable
        label="Accounts that stopped buying"
        route="/attention/stopped-buying"
        total={total}
        columns={STOPPED_COLUMNS}
        fixes={fixesOf}
        fixesWidth={FIXES_WIDTH}
        whenEmpty="No account that stopped buying is waiting for a decision."
      />
      <KeptLink group="stoppedBuying" />
    </>
  );
}

export function BelowMinimumTable({ total }: { total: number }): ReactNode {
  return (
    <>
      <GroupTable
        label="Accounts below their minimum"
        route="/attention/below-minimum"
        total={total}
        columns={BELOW_COLUMNS}
        fixes={fixesOf}
        fixesWidth={FIXES_WIDTH}
        whenEmpty="No account below its minimum is waiting for a decision."
      />
      <KeptLink group="belowMinimum" />
    </>
  );
}

function fixesOf(account: AccountToReview): ReactNode {
  return <ReviewButtons account={account} />;
}

function KeptLink({ group }: { group: ReviewGroup }): ReactNode {
  const keptCount = useApiQuery('/attention').data?.[group].keptCount;
  if (!keptCount) return null;
  return (
    <Text size="sm">
      <Anchor component={Link} href={hrefOf('/accounts', { only: group, kept: 'true' })} inherit>
        Not listed: {countOf(keptCount, 'account')} kept until a later day
      </Anchor>
    </Text>
  );
}

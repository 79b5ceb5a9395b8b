import { Text } from '@mantine/core';
import type { EndingAgreement } from '@tracking/domain/schemas/agreement';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { accountPath, ASSET_LIST_PATH } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { pickupMarkOf } from '../account-list/account-cells.tsx';
import { AgreementDialog } from '../agreements/agreement-dialog.tsx';
import { AgreementEnd } from '../agreements/agreement-end.tsx';
import { AskForPickupButton } from '../tasks/ask-buttons.tsx';
import { TallyValue } from './cells.tsx';
import { DialogFix } from './fix-buttons.tsx';
import { GroupTable } from './group-table.tsx';

const COLUMNS: Column<EndingAgreement>[] = [
  {
    header: 'Account',
    cell: ({ id, name, contactName, phone, hasUnfinishedPickup }) => (
      <>
        <Text inherit fw={500}>
          <QuietLink href={accountPath(id)}>{name}</QuietLink>
        </Text>
        <Muted>{[contactName, phone].filter(Boolean).join(' · ')}</Muted>
        <div>{pickupMarkOf({ hasUnfinishedPickup })}</div>
      </>
    ),
  },
  {
    header: 'Agreement',
    width: 120,
    cell: ({ agreementNumber }) => agreementNumber ?? <Muted>No number</Muted>,
  },
  { header: 'Ends', cell: ({ agreementEndsOn }) => <AgreementEnd endsOn={agreementEndsOn} /> },
  {
    header: 'Machines',
    width: 96,
    isFigure: true,
    cell: ({ id, assetCount }) => (
      <QuietLink href={hrefOf(ASSET_LIST_PATH, { accountId: id })}>
        {assetCount.toLocaleString()}
      </QuietLink>
    ),
  },
  {
    header: 'Value',
    width: 128,
    isFigure: true,
    cell: (account) => <TallyValue tally={{ ...account, count: account.assetCount }} />,
  },
];

export function EndingAgreementsTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable
      label="Ending agreements"
      route="/attention/ending-agreements"
      total={total}
      columns={COLUMNS}
      fixes={fixesOf}
      fixesWidth={260}
      whenEmpty="No agreement is about to end while machines are still there."
    />
  );
}

function fixesOf(account: EndingAgreement): ReactNode {
  return (
    <>
      <DialogFix
        label="Renew"
        dialog={(close) => <AgreementDialog account={account} onClose={close} />}
      />
      <AskForPickupButton account={account} />
    </>
  );
}

import { Stack, VisuallyHidden } from '@mantine/core';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { ListedReceipt } from '@tracking/domain/schemas/receipt';
import Signature from 'lucide-react/icons/signature';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { usePagedList } from '../../store/use-paged-list.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import type { Column } from '../../ui/data-table.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { locationPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Empty } from '../../ui/states.tsx';
import { Tag } from '../../ui/tag.tsx';
import type { RecordTab } from '../history/record-tabs.tsx';
import { ReceiptMenu } from './receipt-menu.tsx';
import { ReceiptSummary } from './receipt-summary.tsx';

type Owner = { accountId: string } | { locationId: string } | { assetId: string };

const ACTIONS: Column<ListedReceipt> = {
  header: 'Actions',
  headerContent: <VisuallyHidden>Actions</VisuallyHidden>,
  width: 44,
  cell: (receipt) => <ReceiptMenu receipt={receipt} />,
};

/** No tab for a record that has no receipt. */
export function useReceiptTabs(owner: Owner): RecordTab[] {
  const { data } = useApiQuery('/receipts', { params: { ...owner, limit: 1 } });
  if (!data?.items.length) return [];
  return [{ name: 'receipts', label: 'Receipts', content: <ReceiptTable owner={owner} /> }];
}

function ReceiptTable({ owner }: { owner: Owner }): ReactNode {
  const list = usePagedList('/receipts', owner);
  return (
    <PagedTable
      label="Receipts"
      list={list}
      columns={[
        { header: 'Signed', width: 176, cell: timeOf },
        { header: 'Receipt', cell: (receipt) => <ReceiptSummary receipt={receipt} /> },
        { header: 'Site', width: '19%', cell: siteOf },
        { header: 'Driver', width: '13%', cell: (receipt) => receipt.memberName },
        { header: 'Mail', width: '20%', cell: mailOf },
        ACTIONS,
      ]}
      narrowColumns={[{ header: 'Receipt', cell: summaryOf }, ACTIONS]}
      empty={
        <Empty
          icon={Signature}
          title="No receipts yet"
          description="A driver takes a signature at the end of a visit."
        />
      }
    />
  );
}

function summaryOf(receipt: ListedReceipt): ReactNode {
  return (
    <Stack gap={2}>
      <ReceiptSummary receipt={receipt} />
      <div>{siteOf(receipt)}</div>
      <Muted>
        {timeOf(receipt)} · {receipt.memberName}
      </Muted>
      {mailOf(receipt)}
    </Stack>
  );
}

function timeOf({ signedAt }: ListedReceipt): ReactNode {
  return <CompanyTime instant={signedAt} />;
}

/** By the names on the receipt, which the records may no longer have. */
function siteOf({ locationId, locationName, accountName }: ListedReceipt): ReactNode {
  const name = accountName === null ? locationName : fullPlaceName(accountName, locationName);
  return locationId === null ? name : <QuietLink href={locationPath(locationId)}>{name}</QuietLink>;
}

function mailOf({ mailStatus, mailTo, mailProblem }: ListedReceipt): ReactNode {
  if (mailStatus === null) return <Muted>Not mailed</Muted>;
  if (mailStatus === 'sent') return <span>Mailed to {mailTo}</span>;
  return (
    <div>
      {mailStatus === 'waiting' ? `Mailing to ${mailTo}.` : <Tag status="yellow">Not mailed</Tag>}{' '}
      <Muted>{mailProblem}</Muted>
    </div>
  );
}

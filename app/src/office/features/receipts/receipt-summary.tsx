import { Anchor, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { describeCounts, receiptFileName, receiptNumber } from '@tracking/domain/receipts';
import type { ListedReceipt } from '@tracking/domain/schemas/receipt';
import type { ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { downloadFile } from '../../store/download-file.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Problem } from '../../ui/problem.tsx';
import { Tag } from '../../ui/tag.tsx';

/** Its PDF, what it is for, and whether it still counts. */
export function ReceiptSummary({ receipt }: { receipt: ListedReceipt }): ReactNode {
  const { id, signerName, counts, voidedAt, voidedByName, voidReason } = receipt;
  const { api } = useSignedIn();
  const download = useMutation({
    mutationFn: () => downloadFile(api, receiptFileName(id), { url: `/receipts/${id}/pdf` }),
  });

  return (
    <Stack gap={2}>
      <Text inherit>
        <Anchor
          component="button"
          inherit
          fw={500}
          aria-busy={download.isPending}
          onClick={() => download.mutate()}
        >
          Receipt {receiptNumber(id)} ({download.isPending ? 'preparing…' : 'PDF'})
        </Anchor>{' '}
        {voidedAt && <Tag status="red">Void</Tag>}
      </Text>
      <Text inherit>
        Signed by {signerName} <Muted>· {describeCounts(counts)}</Muted>
      </Text>
      {voidedAt && (
        <Muted>
          Voided by {voidedByName}: {voidReason}
        </Muted>
      )}
      {download.error && (
        <Problem message={`The PDF was not made. ${failureOf(download.error).message}`} />
      )}
    </Stack>
  );
}

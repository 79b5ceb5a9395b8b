import { Text } from '@mantine/core';
import { shortCode } from '@tracking/domain/code';
import type { UnknownTag } from '@tracking/domain/schemas/attention';
import type { ReactNode } from 'react';
import { assetPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { SightingCell } from './cells.tsx';
import { GroupTable } from './group-table.tsx';
import { TagCures } from './tag-cures.tsx';

export function UnknownTagsTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable<UnknownTag>
      label="Unknown tags"
      path="/attention/unknown-tags"
      total={total}
      columns={[
        { header: 'Code', cell: codeOf },
        { header: 'Last seen', cell: (tag) => <SightingCell sighting={tag.sighting} /> },
        {
          header: 'Scans',
          width: 64,
          isFigure: true,
          cell: (tag) => tag.scanCount.toLocaleString(),
        },
      ]}
      cures={(tag) => <TagCures tag={tag} />}
      curesWidth={440}
      whenEmpty="Every code that was scanned belongs to an asset, or was dismissed."
    />
  );
}

function codeOf({ code, deletedAsset }: UnknownTag): ReactNode {
  return (
    <>
      <Text inherit ff="monospace" fw={500}>
        {shortCode(code)}
      </Text>
      {deletedAsset?.deletedAt && (
        <Text inherit c="dimmed">
          Was on <QuietLink href={assetPath(deletedAsset.id)}>{deletedAsset.name}</QuietLink>,{' '}
          {deletedAsset.deleteReason === 'mistake' ? 'deleted' : 'written off'}{' '}
          <TimeAgo instant={deletedAsset.deletedAt} />
        </Text>
      )}
    </>
  );
}

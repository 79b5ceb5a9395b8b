import { Anchor, Group, Text } from '@mantine/core';
import { shortCode } from '@tracking/domain/code';
import { describeFormerOwner } from '@tracking/domain/former-codes';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { UnknownTag } from '@tracking/domain/schemas/attention';
import type { ReactNode } from 'react';
import { Link } from '../../ui/link.tsx';
import { assetPath } from '../../ui/paths.ts';
import { Tag } from '../../ui/tag.tsx';
import { SightingCell } from './cells.tsx';
import { GroupTable } from './group-table.tsx';
import { TagFixes } from './tag-fixes.tsx';

export function UnknownTagsTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable
      label="Unknown tags"
      route="/attention/unknown-tags"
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
      fixes={(tag) => <TagFixes tag={tag} />}
      fixesWidth={440}
      whenEmpty="Every code that was scanned belongs to an asset, or was dismissed."
    />
  );
}

function codeOf(tag: UnknownTag): ReactNode {
  const formerOwner = tag.deletedAsset ?? tag.relabeledAsset;
  return (
    <>
      <Group gap="2px 8px">
        <Text inherit ff="monospace" fw={500} miw={0}>
          {shortCode(tag.code)}
        </Text>
        {tag.isFind && <Tag status="yellow">Found again</Tag>}
      </Group>
      {formerOwner && (
        <Text inherit c="dimmed">
          Was on <AssetLink asset={formerOwner} />. {describeFormerOwner(formerOwner)}
        </Text>
      )}
      {tag.currentAsset && (
        <Text inherit c="dimmed">
          <AssetLink asset={tag.currentAsset} /> has the code now.
        </Text>
      )}
    </>
  );
}

function AssetLink({ asset }: { asset: Asset }): ReactNode {
  return (
    <Anchor component={Link} href={assetPath(asset.id)} inherit c="inherit" underline="always">
      {asset.name}
    </Anchor>
  );
}

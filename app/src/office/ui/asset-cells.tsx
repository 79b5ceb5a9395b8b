import { Group, Text } from '@mantine/core';
import type { Asset } from '@tracking/domain/schemas/asset';
import Wrench from 'lucide-react/icons/wrench';
import type { ReactNode } from 'react';
import { assetPath } from './paths.ts';
import { QuietLink } from './record-links.tsx';
import { Tag } from './tag.tsx';

export function codeOf({ code }: Pick<Asset, 'code'>): ReactNode {
  return (
    <Text ff="monospace" size="xs" lh="inherit" c="dimmed" miw={0}>
      {code}
    </Text>
  );
}

export function nameOf({ id, name, working }: Pick<Asset, 'id' | 'name' | 'working'>): ReactNode {
  return (
    <Group gap="0 8px">
      <Text inherit fw={500} miw={0}>
        <QuietLink href={assetPath(id)}>{name}</QuietLink>
      </Text>
      {!working && (
        <Tag>
          <Wrench size={12} />
          Non-working
        </Tag>
      )}
    </Group>
  );
}

import { Text } from '@mantine/core';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { assetPath } from './paths.ts';
import { QuietLink } from './record-links.tsx';

export function codeOf({ code }: Pick<Asset, 'code'>): ReactNode {
  return (
    <Text ff="monospace" size="xs" lh="inherit" c="dimmed" miw={0}>
      {code}
    </Text>
  );
}

export function nameOf({ id, name }: Pick<Asset, 'id' | 'name'>): ReactNode {
  return (
    <Text inherit fw={500} miw={0}>
      <QuietLink href={assetPath(id)}>{name}</QuietLink>
    </Text>
  );
}

import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { assetPath, locationPath } from '../../ui/paths.ts';
import { placeName } from '../../ui/place-name.ts';
import { QuietLink } from '../../ui/record-links.tsx';

interface Named {
  id: string;
  name: string | null;
}

export function AssetLink({ id, name, code }: Named & { code: string }): ReactNode {
  return (
    <div>
      <Text inherit fw={500}>
        <QuietLink href={assetPath(id)}>{name}</QuietLink>
      </Text>
      <Text ff="monospace" size="xs" lh="inherit" c="dimmed" truncate>
        {code}
      </Text>
    </div>
  );
}

export function SiteLink({
  id,
  name,
  accountName,
}: Named & { accountName: string | null }): ReactNode {
  return (
    <QuietLink href={locationPath(id)}>{placeName({ accountName, name: name ?? '' })}</QuietLink>
  );
}

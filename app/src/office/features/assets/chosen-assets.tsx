import { Text } from '@mantine/core';
import type { NamedAsset } from '@tracking/domain/schemas/bulk-assets';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';

const CODES_SHOWN = 8;

/** For a dialog's title: "Brewer BR-001", or "3 assets". */
export function nameOf(assets: NamedAsset[]): string {
  const [first] = assets;
  return first && assets.length === 1
    ? `${first.name} ${first.code}`
    : countOf(assets.length, 'asset');
}

/** Renders nothing for one asset, which the title names. */
export function ChosenCodes({ assets }: { assets: NamedAsset[] }): ReactNode {
  return assets.length > 1 && <Codes assets={assets} atMost={CODES_SHOWN} />;
}

export function Codes({ assets, atMost }: { assets: NamedAsset[]; atMost: number }): ReactNode {
  const codes = assets.slice(0, atMost).map(({ code }) => code);
  const more = assets.length - codes.length;
  return (
    <Text size="sm" c="dimmed">
      {codes.join(', ')}
      {more > 0 && ` and ${more.toLocaleString()} more`}
    </Text>
  );
}

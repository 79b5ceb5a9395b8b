import { Group, Stack, Text, VisuallyHidden } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { formatDistance, type Point } from '@tracking/domain/distance';
import type { PinPreview } from '@tracking/domain/schemas/pin';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { LightTag, StatusShape } from '../../ui/light.tsx';
import { Muted } from '../../ui/muted.tsx';

/** What saving this pin would do. A null pin stands for removing it. */
export function usePinPreview(
  locationId: string,
  pin: Point | null,
  enabled: boolean,
): UseQueryResult<PinPreview> {
  // A cached answer could be from before the latest scans.
  return useApiQuery('/locations/:id/pin/preview', {
    id: locationId,
    params: { lat: pin?.lat, lng: pin?.lng },
    enabled,
    gcTime: 0,
  });
}

export function PinEffects({ preview }: { preview: PinPreview }): ReactNode {
  const { distanceUnit } = useIdentity().company;
  const { lightChanges, otherLocation } = preview;
  return (
    <Stack gap="xs">
      <LightChanges changes={lightChanges} />
      {otherLocation && (
        <Text inherit>
          That spot is {formatDistance(otherLocation.distanceM, distanceUnit)} from the pin of{' '}
          {otherLocation.name}. If the assets have moved there, reassign them instead.
        </Text>
      )}
    </Stack>
  );
}

export function LightChanges({ changes }: { changes: PinPreview['lightChanges'] }): ReactNode {
  if (changes.length === 0) return <Text inherit>No light will change.</Text>;
  return changes.map(({ from, to, count }) => (
    <Group key={`${from} ${to}`} gap="sm" wrap="nowrap" fw={500}>
      <StatusShape status={to} />
      {countOf(count, 'light')} will turn from {from} to {to}.
    </Group>
  ));
}

/** The first few assets whose light would change, each with its light now and afterwards. */
export function ChangedAssets({ preview }: { preview: PinPreview }): ReactNode {
  const { assets, lightChanges } = preview;
  if (assets.length === 0) return null;
  const unnamedCount = lightChanges.reduce((sum, { count }) => sum + count, 0) - assets.length;

  return (
    <Stack gap="sm" p="md" bd="1px solid var(--border)" bdrs="sm" fz="sm">
      {assets.map(({ after, ...asset }) => (
        <div key={asset.id}>
          {asset.name} <Muted>{asset.code}</Muted>
          <Group gap="2px 8px" mt={2}>
            <LightTag asset={asset} />
            <span aria-hidden>→</span>
            <VisuallyHidden>will be</VisuallyHidden>
            <LightTag asset={{ ...asset, ...after }} />
          </Group>
        </div>
      ))}
      {unnamedCount > 0 && <Muted>And {unnamedCount.toLocaleString()} more</Muted>}
    </Stack>
  );
}

import { Box } from '@mantine/core';
import { STATUS_NAMES } from '@tracking/domain/status-names';
import { describeLight } from '@tracking/domain/light';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import Check from 'lucide-react/icons/check';
import Clock from 'lucide-react/icons/clock';
import TriangleAlert from 'lucide-react/icons/triangle-alert';
import Wrench from 'lucide-react/icons/wrench';
import type { ReactNode } from 'react';
import { useIdentity } from '../store/use-identity.ts';
import { Spoken } from './spoken.tsx';
import { Tag } from './tag.tsx';

const SHAPES = { green: Check, yellow: Clock, red: TriangleAlert };

/** The light says only where a machine is, so a fault comes before it. */
export function Light({ asset }: { asset: AssetWithStatus }): ReactNode {
  if (asset.working) return <LightTag asset={asset} />;
  return (
    <Box lh="1.5rem">
      <NonWorkingTag /> <LightTag asset={asset} />
    </Box>
  );
}

export function NonWorkingTag({ count }: { count?: number }): ReactNode {
  return (
    <Tag status="red" isSolid>
      <Wrench size={13} strokeWidth={2.5} />
      {count === undefined ? 'Non-working' : `${count.toLocaleString()} non-working`}
    </Tag>
  );
}

/** Shows a colour, a shape and the reason in words, so it never relies on colour alone. */
export function LightTag({ asset }: { asset: AssetWithStatus }): ReactNode {
  const { distanceUnit } = useIdentity().company;
  return (
    <Tag status={asset.status} wraps={asset.reason === 'seenElsewhere'}>
      <StatusShape status={asset.status} />
      <Spoken>{STATUS_NAMES[asset.status]}: </Spoken>
      {describeLight(asset, distanceUnit)}
    </Tag>
  );
}

export function StatusShape({ status }: { status: Status }): ReactNode {
  const Shape = SHAPES[status];
  return <Shape size={13} strokeWidth={2.5} color={`var(--${status})`} />;
}

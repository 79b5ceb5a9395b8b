import { VisuallyHidden } from '@mantine/core';
import type { StatusCounts } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import { hrefOf } from '../store/use-url-state.ts';
import { StatusShape } from './light.tsx';
import { ASSET_LIST_PATH } from './paths.ts';
import { QuietLink } from './record-links.tsx';
import { Tag } from './tag.tsx';

interface LightCountProps {
  filter: { accountId: string } | { locationId: string };
  counts: StatusCounts;
  status: Status;
}

/** Links to the assets that it counts. A zero is left blank, so the few red ones stand out. */
export function LightCount({ filter, counts, status }: LightCountProps): ReactNode {
  if (counts[status] === 0) return null;
  return (
    <QuietLink href={hrefOf(ASSET_LIST_PATH, { ...filter, status })}>
      <Tag status={status}>
        <StatusShape status={status} />
        {counts[status].toLocaleString()}
        <VisuallyHidden> {status}</VisuallyHidden>
      </Tag>
    </QuietLink>
  );
}

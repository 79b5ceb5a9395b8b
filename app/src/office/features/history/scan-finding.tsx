import { Group, Text } from '@mantine/core';
import { SCAN_KIND_NAMES } from '@tracking/domain/scan-words';
import { formatDistance } from '@tracking/domain/distance';
import type { Scan } from '@tracking/domain/schemas/scan';
import type { ReactNode } from 'react';
import { Muted } from '../../ui/muted.tsx';
import { Tag } from '../../ui/tag.tsx';
import { SiteLink } from './history-links.tsx';

/** What one scan found, in words. */
export function ScanFinding({ scan }: { scan: Scan }): ReactNode {
  const { kind, lowAccuracy, typed, working, note, visitedLocationId } = scan;
  const isVisitHere = visitedLocationId !== null && visitedLocationId === scan.locationId;
  const distance = distanceOf(scan);

  return (
    <div>
      <Group gap="2px 8px">
        <span>
          {SCAN_KIND_NAMES[kind]}
          {isVisitHere && ' on a visit'}
          {distance && <Muted> · {distance}</Muted>}
        </span>
        {lowAccuracy && <Tag status="yellow">Low accuracy</Tag>}
        {typed && <Tag>Code typed</Tag>}
        {working !== null && <Tag>{working ? 'Marked working' : 'Marked non-working'}</Tag>}
      </Group>
      {visitedLocationId !== null && !isVisitHere && (
        <Text inherit c="dimmed">
          On a visit to{' '}
          <SiteLink
            id={visitedLocationId}
            name={scan.visitedLocationName}
            accountName={scan.visitedAccountName}
          />
        </Text>
      )}
      {note !== null && <Text inherit>“{note}”</Text>}
    </div>
  );
}

function distanceOf({ kind, lat, distanceM }: Scan): string | null {
  if (kind === 'missing' || kind === 'move') return null;
  if (lat === null) return 'no position';
  return distanceM === null ? 'no pin to measure from' : `${formatDistance(distanceM)} away`;
}

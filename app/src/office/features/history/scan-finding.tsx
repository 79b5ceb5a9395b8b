import { Group, Text } from '@mantine/core';
import { formatDistance } from '@tracking/domain/distance';
import type { Scan, ScanKind } from '@tracking/domain/schemas/scan';
import type { ReactNode } from 'react';
import { Muted } from '../../ui/muted.tsx';
import { Tag } from '../../ui/tag.tsx';
import { SiteLink } from './history-links.tsx';

const KINDS: Record<ScanKind, string> = {
  confirm: 'Scanned',
  quick: 'Quick scan',
  move: 'Moved here',
  missing: 'Reported not found',
  unknown: 'Unknown tag',
};

/** What one scan found, in words. */
export function ScanFinding({ scan }: { scan: Scan }): ReactNode {
  const { kind, lowAccuracy, typed, working, note, visitedLocationId } = scan;
  const isVisitHere = visitedLocationId !== null && visitedLocationId === scan.locationId;
  const distance = distanceOf(scan);

  return (
    <div>
      <Group gap="2px 8px">
        <span>
          {KINDS[kind]}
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

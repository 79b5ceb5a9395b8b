import { Group, Text } from '@mantine/core';
import { formatDistance, pointOf, type DistanceUnit } from '@tracking/domain/distance';
import {
  describeOffSite,
  MOCKED_POSITION,
  nameOtherAsset,
  otherVisitLabel,
  SCAN_KIND_NAMES,
  seenAtLabel,
  SWAP_LABELS,
} from '@tracking/domain/scan-words';
import type { Scan, SwapPart } from '@tracking/domain/schemas/scan';
import { isStray, offSiteSpotOf } from '@tracking/domain/whereabouts';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { Muted } from '../../ui/muted.tsx';
import { assetPath } from '../../ui/paths.ts';
import { QuietLink } from '../../ui/record-links.tsx';
import { Tag } from '../../ui/tag.tsx';
import { SiteLink } from './history-links.tsx';
import { SeenElsewhere } from './seen-elsewhere.tsx';

/** What one scan found, in words. */
export function ScanFinding({ scan }: { scan: Scan }): ReactNode {
  const { distanceUnit } = useIdentity().company;
  const { kind, lowAccuracy, mocked, typed, working, note, visitedLocationId } = scan;
  const isVisitHere = visitedLocationId !== null && visitedLocationId === scan.locationId;
  const distance = distanceOf(scan, distanceUnit);
  const offSite = describeOffSite(scan, distanceUnit);
  const otherVisit = otherVisitLabel(scan);

  return (
    <div>
      <Group gap="2px 8px">
        <span>
          {SCAN_KIND_NAMES[kind]}
          {isVisitHere && ' on a visit'}
          {distance && <Muted> · {distance}</Muted>}
        </span>
        {isStray(scan) && <Tag>Stray</Tag>}
        {mocked && <Tag status="yellow">{MOCKED_POSITION}</Tag>}
        {lowAccuracy && <Tag status="yellow">Low accuracy</Tag>}
        {typed && <Tag>Code typed</Tag>}
        {working === true && <Tag>Marked working</Tag>}
        {working === false && <Tag status="red">Marked non-working</Tag>}
      </Group>
      {scan.swap && <SwappedWith swap={scan.swap} />}
      {offSite && <Text inherit>{offSite}</Text>}
      <SeenElsewhere seenAt={scan.seenAt} spot={offSiteSpotOf(scan)} label={seenAtLabel(scan)} />
      {visitedLocationId !== null && otherVisit && (
        <Text inherit c="dimmed">
          {otherVisit}{' '}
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

function SwappedWith({ swap }: { swap: SwapPart }): ReactNode {
  const { part, otherAssetId } = swap;
  const name = nameOtherAsset(swap);
  return (
    <Text inherit>
      {SWAP_LABELS[part]}{' '}
      {otherAssetId === null ? name : <QuietLink href={assetPath(otherAssetId)}>{name}</QuietLink>}
    </Text>
  );
}

function distanceOf(scan: Scan, unit: DistanceUnit): string | null {
  const { kind, distanceM } = scan;
  if (kind === 'missing' || scan.placedAsset) return null;
  if (pointOf(scan) === null) return 'no position';
  // A scan in a van, or the one that set the pin, stores a 0 that is not a measurement.
  if (distanceM === 0) return null;
  return distanceM === null ? 'no pin to measure from' : `${formatDistance(distanceM, unit)} away`;
}

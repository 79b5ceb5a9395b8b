import { Group, Text } from '@mantine/core';
import { formatDistance, type DistanceUnit } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Sighting, Tally } from '@tracking/domain/schemas/attention';
import type { AccountToReview, ReviewTally } from '@tracking/domain/schemas/revenue';
import type { ReactNode } from 'react';
import { useIdentity } from '../../store/use-identity.ts';
import { codeOf, nameOf } from '../../ui/asset-cells.tsx';
import type { Column } from '../../ui/data-table.tsx';
import { LightTag, NonWorkingTag } from '../../ui/light.tsx';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { SeenElsewhere } from '../history/seen-elsewhere.tsx';

/** What every group of assets starts with. */
export const ASSET_COLUMNS: Column<AssetWithStatus>[] = [
  { header: 'Asset', cell: (asset) => <AssetCell asset={asset} /> },
  { header: 'Assigned to', cell: (asset) => <PlaceLinks place={asset} /> },
];

export const VALUE_COLUMN: Column<AssetWithStatus> = {
  header: 'Value',
  width: 96,
  isFigure: true,
  cell: (asset) => <Money cents={asset.costCents ?? null} />,
};

function AssetCell({ asset }: { asset: AssetWithStatus }): ReactNode {
  return (
    <>
      <Group gap="2px 8px">
        {!asset.working && <NonWorkingTag />}
        {nameOf(asset)}
      </Group>
      <Group gap="2px 8px" mt={2}>
        {codeOf(asset)}
        <LightTag asset={asset} />
      </Group>
    </>
  );
}

/** Where, when and by whom. */
export function SightingCell({ sighting }: { sighting: Sighting | null }): ReactNode {
  const { distanceUnit } = useIdentity().company;
  if (sighting === null) return <Muted>Never</Muted>;
  const { place, spot, offSiteM, scannedAt, memberName, lowAccuracy } = sighting;
  const needsMap = place === null || offSiteM !== null;

  return (
    <>
      <div>{whereOf(sighting, distanceUnit)}</div>
      <Text inherit c="dimmed">
        <TimeAgo instant={scannedAt} /> by {memberName}
        {place?.visited && ', on a visit there'}
        {lowAccuracy && ', with low accuracy'}
      </Text>
      {spot && needsMap && <SeenElsewhere seenAt={null} spot={spot} />}
    </>
  );
}

function whereOf({ place, spot, offSiteM }: Sighting, unit: DistanceUnit): ReactNode {
  if (place === null) {
    if (offSiteM !== null) return `${formatDistance(offSiteM, unit)} from where it was assigned`;
    return spot ? 'At no known location' : <Muted>Place unknown</Muted>;
  }

  return (
    <>
      <PlaceLinks place={place} />
      {place.distanceM !== null && (
        <Text span inherit c="dimmed" textWrap="nowrap">
          , {formatDistance(place.distanceM, unit)}
        </Text>
      )}
    </>
  );
}

interface HeldValueProps {
  held: AccountToReview | ReviewTally;
  isHeadline?: boolean;
}

/** The value of the assets that one or more accounts hold. */
export function HeldValue({ held, isHeadline }: HeldValueProps): ReactNode {
  if (held.assetCount === 0) return <Muted>No equipment</Muted>;
  return <TallyValue tally={{ ...held, count: held.assetCount }} isHeadline={isHeadline} />;
}

/** A total value, and how many of its assets have no cost. */
export function TallyValue({
  tally,
  isHeadline,
}: {
  tally: Tally;
  isHeadline?: boolean;
}): ReactNode {
  const { count, valueCents, unknownCostCount } = tally;
  if (unknownCostCount === count) return <Muted>Value unknown</Muted>;

  return (
    <div>
      <Money cents={valueCents} isHeadline={isHeadline} />
      {unknownCostCount > 0 && (
        <Text size="xs" c="dimmed">
          {unknownCostCount.toLocaleString()} without a cost
        </Text>
      )}
    </div>
  );
}

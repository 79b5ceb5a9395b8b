import {
  formatDistance,
  isGoodFix,
  metersFromPlace,
  type DistanceUnit,
} from '@tracking/domain/distance';
import { lightOf } from '@tracking/domain/light';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { space } from '../../../common/tokens.ts';
import type { Fix } from '../../device/device.ts';
import type { Position } from '../../hooks/use-position.ts';
import { useDistanceUnit, useSession } from '../../hooks/use-session.ts';
import { predictChanges } from '../../store/cache/predict-changes.ts';
import { currentLimits } from '../../store/cache/light-sql.ts';
import { completeScan } from '../../store/record-scan.ts';
import { Fact } from '../../ui/fact.tsx';
import { Notice } from '../../ui/notice.tsx';
import { placeName } from '../locations/site-words.ts';
import { FaultPhotos } from '../photos/fault-photos.tsx';
import { DueBadge } from '../service/due-badge.tsx';
import { FaultNotice } from '../service/fault-notice.tsx';
import { useIsDue } from '../service/use-is-due.ts';
import type { Match } from './use-single-scan.ts';
import { VerdictBanner } from './verdict-banner.tsx';

/** Shows the light that Confirm would give, worked out just as it will be once the scan is saved. */
export function AssetFacts({ match, position }: { match: Match; position: Position }): ReactNode {
  const distanceUnit = useDistanceUnit();
  const session = useSession();
  const { asset, location } = match;
  const isDue = useIsDue(asset);
  const site = placeName(location.accountName, location.name);

  const scan = completeScan(session.device, { kind: 'confirm', rawCode: asset.code }, position.fix);
  const changed = predictChanges({ assets: [asset], locations: [location] }, [scan]);
  const [confirmed = asset] = changed.assets;
  const light = { ...asset, ...confirmed, ...lightOf(confirmed, currentLimits(session)) };
  const setsPin = changed.locations.length > 0;

  return (
    <>
      <VerdictBanner light={position.isSearching ? null : light} />
      <FaultNotice asset={asset} />
      {isDue && <DueBadge />}
      <View style={styles.facts}>
        <Fact name="Assigned to" value={site} />
        {!location.isVehicle && (
          <Fact name="Distance" value={describeDistance(position.fix, location, distanceUnit)} />
        )}
        <Fact
          name="Last seen"
          value={
            asset.lastScannedAt === null
              ? 'Never'
              : formatTimeAgo(asset.lastScannedAt, scan.scannedAt)
          }
        />
      </View>
      <FaultPhotos asset={asset} />
      {setsPin && (
        <Notice tone="neutral" title={`Confirming sets the pin of ${site} to where you scanned.`} />
      )}
    </>
  );
}

function describeDistance(fix: Fix | null, location: NamedLocation, unit: DistanceUnit): string {
  if (fix === null) return 'Not known';
  const distanceM = metersFromPlace(fix, location);
  if (distanceM === null) return 'No pin yet';
  const distance = formatDistance(distanceM, unit);
  return isGoodFix(fix.accuracyM) ? distance : `About ${distance}, low accuracy`;
}

const styles = StyleSheet.create({
  facts: { gap: space.xs },
});

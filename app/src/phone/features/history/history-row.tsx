import { formatDistance, isGoodFix, pointOf, type DistanceUnit } from '@tracking/domain/distance';
import {
  describeOffSite,
  describeSwap,
  MOCKED_POSITION,
  otherVisitLabel,
  seenAtLabel,
} from '@tracking/domain/scan-words';
import { offSiteSpotOf } from '@tracking/domain/whereabouts';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeAgo } from '../../../common/format-time.ts';
import { space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import { useExactTime } from '../../hooks/use-exact-time.ts';
import { useDistanceUnit } from '../../hooks/use-session.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { placeName } from '../locations/site-words.ts';
import type { HistoryEntry } from './merge-history.ts';

interface HistoryRowProps {
  entry: HistoryEntry;
  /** Where the asset is assigned now. Ordinary scans there do not repeat its name. */
  assignedLocationId: string;
  /** The label of its pin, while it is on the map. */
  pinNumber?: number;
}

export function HistoryRow({ entry, assignedLocationId, pinNumber }: HistoryRowProps): ReactNode {
  const { clock, openDirections } = useDevice();
  const exactTime = useExactTime();
  const distanceUnit = useDistanceUnit();
  const { kind, scannedAt, memberName, locationName, accountName, working, note } = entry;
  const isLowAccuracy =
    kind !== 'missing' && pointOf(entry) !== null && !isGoodFix(entry.accuracyM);
  const site = locationName && placeName(accountName, locationName);
  const offSitePoint = offSiteSpotOf(entry);
  const namesSite =
    kind === 'move' ||
    entry.placedAsset ||
    offSitePoint !== null ||
    entry.locationId !== assignedLocationId;
  const siteWords = site && (offSitePoint ? `Assigned to ${site}` : site);
  const destination = offSitePoint && {
    ...offSitePoint,
    name: 'Where it was scanned',
    address: null,
  };
  const byline = [memberName, exactTime(scannedAt), pinNumber && `Pin ${pinNumber}`];

  return (
    <ListRow
      title={describeEntry(entry, distanceUnit)}
      detail={formatTimeAgo(scannedAt, clock.now())}
      subtitle={namesSite ? siteWords : null}
      picture={<EventAvatar entry={entry} />}
      onPress={destination ? () => openDirections(destination) : undefined}
    >
      <View style={styles.lines}>
        {entry.swap && <Text variant="small">{describeSwap(entry.swap)}</Text>}
        <SeenElsewhere entry={entry} />
        <Text variant="small" muted>
          {byline.filter(Boolean).join(' · ')}
        </Text>
        {note !== null && <Text variant="small">“{note}”</Text>}
        <BadgeRow>
          {entry.isUnsent && <Badge tone="neutral" icon={CloudUpload} label="Not sent yet" />}
          {entry.mocked && <Badge tone="yellow" icon={LocateOff} label={MOCKED_POSITION} />}
          {isLowAccuracy && <Badge tone="yellow" icon={LocateOff} label="Low accuracy" />}
          {entry.typed && <Badge tone="neutral" icon={Keyboard} label="Code typed" />}
          {working !== null && (
            <Badge
              tone={working ? 'neutral' : 'red'}
              icon={Wrench}
              label={working ? 'Marked working' : 'Marked non-working'}
            />
          )}
        </BadgeRow>
        {offSitePoint && <DirectionsHint />}
      </View>
    </ListRow>
  );
}

function EventAvatar({ entry }: { entry: HistoryEntry }): ReactNode {
  if (entry.kind === 'missing') return <Avatar of={SearchX} tone="red" size="small" />;
  if (entry.kind === 'move') return <Avatar of={Truck} size="small" />;
  if (offSiteSpotOf(entry)) return <Avatar of={MapPinOff} tone="red" size="small" />;
  return <Avatar of={ScanLine} size="small" />;
}

function SeenElsewhere({ entry }: { entry: HistoryEntry }): ReactNode {
  const distanceUnit = useDistanceUnit();
  const { seenAt, visitedAccountName, visitedLocationName } = entry;
  const offSite = describeOffSite(entry, distanceUnit);
  const otherVisit = otherVisitLabel(entry);

  return (
    <>
      {offSite !== null && <Text variant="small">{offSite}</Text>}
      {seenAt !== null && (
        <Text variant="small">
          {seenAtLabel(entry)} {placeName(seenAt.accountName, seenAt.locationName)}
        </Text>
      )}
      {otherVisit !== null && visitedLocationName !== null && (
        <Text variant="small" muted>
          {otherVisit} {placeName(visitedAccountName, visitedLocationName)}
        </Text>
      )}
    </>
  );
}

/** The whole row is the button, because a screen reader cannot reach one inside a row. */
function DirectionsHint(): ReactNode {
  const { accent } = usePalette();
  return (
    <View style={styles.directions}>
      <Navigation color={accent} size={16} />
      <Text variant="label" color={accent}>
        Directions to this spot
      </Text>
    </View>
  );
}

function describeEntry(entry: HistoryEntry, unit: DistanceUnit): string {
  switch (entry.kind) {
    case 'missing':
      return 'Reported not found';
    case 'move':
      return 'Moved here';
    case 'confirm':
    case 'quick':
    case 'unknown':
      return describeSighting(entry, unit);
  }
}

function describeSighting(entry: HistoryEntry, unit: DistanceUnit): string {
  const { distanceM } = entry;
  if (pointOf(entry) === null) return 'Scanned, no position';
  // The distance of a new tag, or of a machine in a van, is 0 by definition.
  if (distanceM === null || distanceM === 0 || entry.placedAsset) return 'Scanned';
  return `Scanned ${formatDistance(distanceM, unit)} away`;
}

const styles = StyleSheet.create({
  lines: { gap: space.xs },
  directions: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

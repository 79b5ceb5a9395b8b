import { formatDistance, isGoodFix } from '@tracking/domain/distance';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatExactTime, formatTimeAgo } from '../../../common/format-time.ts';
import { space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import { Badge, BadgeRow } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { placeName } from '../../ui/place-name.ts';
import { Text } from '../../ui/text.tsx';
import type { HistoryEntry } from './merge-history.ts';

interface HistoryRowProps {
  entry: HistoryEntry;
  /** The label of its pin, while it is on the map. */
  pinNumber?: number;
}

export function HistoryRow({ entry, pinNumber }: HistoryRowProps): ReactNode {
  const { clock } = useDevice();
  const { kind, scannedAt, memberName, locationName, accountName, working, note } = entry;
  const isLowAccuracy = kind !== 'missing' && entry.lat !== null && !isGoodFix(entry.accuracyM);
  const site = locationName && placeName(accountName, locationName);
  const visited =
    entry.visitedLocationName && placeName(entry.visitedAccountName, entry.visitedLocationName);
  const byline = [memberName, formatExactTime(scannedAt), pinNumber && `Pin ${pinNumber}`];

  return (
    <ListRow
      title={describeEntry(entry)}
      detail={formatTimeAgo(scannedAt, clock.now())}
      subtitle={site}
    >
      <View style={styles.lines}>
        {visited !== null && visited !== site && (
          <Text variant="small">On a visit to {visited}</Text>
        )}
        <Text variant="small" muted>
          {byline.filter(Boolean).join(' · ')}
        </Text>
        {note !== null && <Text variant="small">“{note}”</Text>}
        <BadgeRow>
          {entry.isUnsent && <Badge tone="neutral" icon={CloudUpload} label="Not sent yet" />}
          {isLowAccuracy && <Badge tone="yellow" icon={LocateOff} label="Low accuracy" />}
          {entry.typed && <Badge tone="neutral" icon={Keyboard} label="Code typed" />}
          {working !== null && (
            <Badge
              tone="neutral"
              icon={Wrench}
              label={working ? 'Marked working' : 'Marked non-working'}
            />
          )}
        </BadgeRow>
      </View>
    </ListRow>
  );
}

function describeEntry({ kind, lat, distanceM }: HistoryEntry): string {
  if (kind === 'missing') return 'Reported not found';
  if (kind === 'move') return 'Moved here';
  if (lat === null) return 'Scanned, no position';
  return distanceM === null ? 'Scanned' : `Scanned ${formatDistance(distanceM)} away`;
}

const styles = StyleSheet.create({ lines: { gap: space.xs } });

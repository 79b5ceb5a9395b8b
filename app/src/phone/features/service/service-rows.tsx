import { formatDistance, metersBetween, pointOf, type Point } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { space } from '../../../common/tokens.ts';
import { useDevice } from '../../device/device-context.ts';
import { useDistanceUnit } from '../../hooks/use-session.ts';
import { BadgeRow } from '../../ui/badge.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';
import { NonWorkingBadge } from '../assets/non-working-badge.tsx';
import { addressUnder, placeName } from '../locations/site-words.ts';
import { AssetPicture } from '../photos/asset-picture.tsx';
import { DueBadge } from './due-badge.tsx';
import { describeReport } from './fault-words.ts';
import { useIsDue } from './use-is-due.ts';

interface SiteHeadingProps {
  site: NamedLocation;
  from: Point | null;
}

/** Opens the site, which has the directions and whom to call. */
export function SiteHeading({ site, from }: SiteHeadingProps): ReactNode {
  const distanceUnit = useDistanceUnit();
  const router = useRouter();
  const palette = usePalette();
  const pin = pointOf(site);
  const distance = from && pin && formatDistance(metersBetween(from, pin), distanceUnit);
  const whereabouts = [distance, addressUnder(site.name, site)].filter(Boolean).join(' · ');

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/location/${site.id}`)}
      style={({ pressed }) => [styles.site, pressed && { backgroundColor: palette.surfaceMuted }]}
    >
      <View style={styles.siteWords}>
        <Text variant="label">{placeName(site.accountName, site.name)}</Text>
        {whereabouts !== '' && (
          <Text variant="small" muted numberOfLines={1}>
            {whereabouts}
          </Text>
        )}
      </View>
      <ChevronRight color={palette.textMuted} size={20} />
    </Pressable>
  );
}

export function WaitingAssetRow({ asset }: { asset: AssetWithStatus }): ReactNode {
  const router = useRouter();
  const { clock } = useDevice();
  const isDue = useIsDue(asset);
  const { working, fault, serviceDueOn } = asset;
  const dueSince = serviceDueOn && `Due since ${formatCalendarDate(serviceDueOn)}`;

  return (
    <ListRow
      title={asset.name}
      detail={asset.code}
      picture={<AssetPicture asset={asset} />}
      onPress={() => router.navigate(`/asset/${asset.id}`)}
    >
      <View style={styles.lines}>
        <BadgeRow>
          {!working && <NonWorkingBadge />}
          {isDue && <DueBadge />}
        </BadgeRow>
        {fault?.note ? (
          <Text variant="small" numberOfLines={2}>
            {fault.note}
          </Text>
        ) : null}
        <Text variant="small" muted>
          {working ? dueSince : describeReport(asset, clock.now())}
        </Text>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  site: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  siteWords: { flex: 1 },
  lines: { gap: space.xs },
});

import type { Point } from '@tracking/domain/distance';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DueLocation } from '../../store/cache/read-due-list.ts';
import { BadgeRow } from '../../ui/badge.tsx';
import { Text } from '../../ui/text.tsx';
import { SiteRow } from '../locations/site-row.tsx';
import { addressUnder, whichSite } from '../locations/site-words.ts';
import { CountBadges } from './count-badges.tsx';

interface StopRowProps {
  stop: DueLocation;
  from: Point | null;
}

export function StopRow({ stop, from }: StopRowProps): ReactNode {
  const router = useRouter();
  return (
    <SiteRow site={stop} from={from} onPress={() => router.navigate(`/location/${stop.id}`)}>
      <BadgeRow>
        <CountBadges counts={stop.counts} />
        <Text variant="small" muted numberOfLines={1} style={styles.address}>
          {addressUnder(whichSite(stop), stop)}
        </Text>
      </BadgeRow>
    </SiteRow>
  );
}

const styles = StyleSheet.create({ address: { flex: 1, alignSelf: 'center' } });

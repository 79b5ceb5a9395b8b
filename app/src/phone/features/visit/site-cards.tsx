import type { Point } from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { LocationRow } from '../locations/location-row.tsx';
import { siteName } from './site-name.ts';

// Downtown, ten may be in range. The picker lists the rest in the same order.
const MOST_SHOWN = 3;

interface SiteCardProps {
  caption: string;
  location: NamedLocation;
  /** Its buttons. */
  children: ReactNode;
}

export function SiteCard({ caption, location, children }: SiteCardProps): ReactNode {
  return (
    <Frame caption={caption}>
      <View style={styles.site}>
        <Text variant="strong" numberOfLines={3}>
          {siteName({ location })}
        </Text>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </Frame>
  );
}

interface NearbyCardProps {
  /** Nearest first. */
  locations: NamedLocation[];
  from: Point | null;
  onVisit: (location: NamedLocation) => void;
  onMore: () => void;
}

export function NearbyCard({ locations, from, onVisit, onMore }: NearbyCardProps): ReactNode {
  return (
    <Frame caption={`Start a visit: ${locations.length} locations near you`}>
      {locations.slice(0, MOST_SHOWN).map((location) => (
        <LocationRow key={location.id} location={location} from={from} onPress={onVisit} />
      ))}
      <Button label="More locations" variant="plain" onPress={onMore} />
    </Frame>
  );
}

function Frame({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: palette.surface, borderColor: palette.border }]}>
      <Text variant="small" muted role="heading" style={styles.caption}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  caption: { paddingHorizontal: space.lg, paddingTop: space.md },
  site: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});

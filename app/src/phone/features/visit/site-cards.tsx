import type { Point } from '@tracking/domain/distance';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import type { Site } from '../../store/cache/read-sites.ts';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { useRoomForWords } from '../../ui/use-room-for-words.ts';
import { SiteRow } from '../locations/site-row.tsx';
import { siteHeading, whichSite } from '../locations/site-words.ts';

// Downtown, ten may be in range. The picker lists the rest in the same order.
const MOST_SHOWN = 2;

interface SiteCardProps {
  caption: string;
  site: Site;
  /** Its buttons. */
  children: ReactNode;
}

export function SiteCard({ caption, site, children }: SiteCardProps): ReactNode {
  const which = whichSite(site);
  const room = useRoomForWords(108);
  return (
    <Frame>
      <View style={styles.site}>
        <View accessible style={[room, styles.words]}>
          <Text variant="small" muted>
            {caption}
          </Text>
          <Text variant="strong" numberOfLines={which === null ? 2 : 1}>
            {siteHeading(site)}
          </Text>
          {which !== null && <Text variant="small">{which}</Text>}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </Frame>
  );
}

interface NearbyCardProps {
  /** Nearest first. */
  sites: Site[];
  from: Point | null;
  onVisit: (site: Site) => void;
  onMore: () => void;
}

export function NearbyCard({ sites, from, onVisit, onMore }: NearbyCardProps): ReactNode {
  return (
    <Frame>
      <View style={styles.caption}>
        <Text variant="small" muted role="heading" style={styles.words}>
          Start a visit: {sites.length} locations near you
        </Text>
        <IconButton icon={Search} label="More locations" onPress={onMore} />
      </View>
      {sites.slice(0, MOST_SHOWN).map((site) => (
        <SiteRow key={site.id} site={site} from={from} onPress={() => onVisit(site)} />
      ))}
    </Frame>
  );
}

function Frame({ children }: { children: ReactNode }): ReactNode {
  const { surface, border } = usePalette();
  return (
    <View style={[styles.frame, { backgroundColor: surface, borderColor: border }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
  caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  // The buttons go under the words when a narrow phone or large text leaves no room beside them.
  site: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  words: { flexGrow: 100, flexShrink: 1 },
  actions: { flexGrow: 1, flexDirection: 'row' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { Site } from '../../store/cache/read-sites.ts';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { whichSite } from '../locations/site-words.ts';

/** The site's name, under the header. In it, a long customer's name would push the site out. */
export function WhichSite({ site }: { site: Site }): ReactNode {
  const { surface } = usePalette();
  const name = whichSite(site);
  if (name === null) return null;

  return (
    <Text variant="label" style={[styles.band, { backgroundColor: surface }]}>
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: space.lg, paddingVertical: space.xs, textAlign: 'center' },
});

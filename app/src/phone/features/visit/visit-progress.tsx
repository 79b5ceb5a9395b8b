import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import type { Checklist } from '../../store/visit/read-checklist.ts';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';

/** Stays in view under the camera, since the row that ticks off may be far down a long list. */
export function VisitProgress({ found, notFound, unexpected }: Checklist): ReactNode {
  const palette = usePalette();
  const total = found.length + notFound.length;
  const [latest] = found;
  if (total === 0) return null;

  return (
    <View accessible style={{ backgroundColor: palette.surface }}>
      <View style={styles.words}>
        <Text variant="strong" style={styles.count}>
          {found.length.toLocaleString()} of {total.toLocaleString()} found
        </Text>
        {unexpected.length > 0 && (
          <Text variant="label" color={palette.status.red.strong} style={styles.aside}>
            +{unexpected.length.toLocaleString()} unexpected
          </Text>
        )}
        {unexpected.length === 0 && latest && (
          <Text variant="small" muted numberOfLines={1} ellipsizeMode="head" style={styles.aside}>
            Last: {latest.code}
          </Text>
        )}
      </View>
      <View style={styles.bar}>
        <View style={{ flex: found.length, backgroundColor: palette.status.green.strong }} />
        <View style={{ flex: notFound.length, backgroundColor: palette.border }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  count: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  aside: { flex: 1, textAlign: 'right' },
  bar: { flexDirection: 'row', height: space.xs },
});

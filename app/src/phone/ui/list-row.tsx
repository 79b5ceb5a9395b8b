import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { TOUCH_TARGET, usePalette } from './theme.ts';
import { useRoomForWords } from './use-room-for-words.ts';

interface ListRowProps {
  title: string;
  /** Never cut, since its end may be what tells two rows apart. */
  subtitle?: string | null;
  /** A short fact at the right, such as a code. It goes under the title sooner than be cut. */
  detail?: string | null;
  /** Goes before the words. */
  picture?: ReactNode;
  /** Goes under the words, such as a light. */
  children?: ReactNode;
  /** For a list that must show many rows: less padding and a one-line title. */
  dense?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  detail,
  picture,
  children,
  dense,
  onPress,
}: ListRowProps): ReactNode {
  const palette = usePalette();
  const titleRoom = useRoomForWords(150);
  const style = [
    styles.row,
    dense && styles.dense,
    { backgroundColor: palette.surface, borderColor: palette.border },
  ];
  const content = (
    <>
      {picture}
      <View style={styles.words}>
        <View style={styles.heading}>
          <Text variant="strong" numberOfLines={dense ? 1 : 2} style={titleRoom}>
            {title}
          </Text>
          {detail ? (
            <Text variant="small" muted style={styles.detail}>
              {detail}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="small" muted>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [style, pressed && { backgroundColor: palette.surfaceMuted }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  dense: { paddingVertical: space.sm },
  words: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.md },
  detail: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  extra: { marginTop: space.xs },
});

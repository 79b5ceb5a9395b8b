import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../../common/tokens.ts';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';

const RISE = { from: 80, ms: 160 };

interface CardProps {
  title: string;
  code: string;
  picture?: ReactNode;
  children: ReactNode;
  /** The buttons that stay in reach however long the rest is. */
  actions: ReactNode;
  onClose: () => void;
}

/** Rises over the camera, which keeps running behind it. */
export function Card({ title, code, picture, children, actions, onClose }: CardProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE.from));

  useEffect(() => {
    Animated.timing(translateY, { toValue: 0, duration: RISE.ms, useNativeDriver: true }).start();
  }, [translateY]);

  return (
    <Animated.View
      style={[styles.card, { backgroundColor: palette.surface, transform: [{ translateY }] }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          {picture}
          <View style={styles.words}>
            <Text variant="title" role="heading" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="small" muted numberOfLines={3}>
              {code}
            </Text>
          </View>
        </View>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={({ pressed }) => [
            styles.close,
            pressed && { backgroundColor: palette.surfaceMuted },
          ]}
        >
          <X color={palette.textMuted} size={24} />
        </Pressable>
        {children}
      </ScrollView>
      <View style={[styles.actions, { paddingBottom: insets.bottom + space.md }]}>{actions}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '96%',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  content: { gap: space.md, padding: space.lg, paddingBottom: space.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingRight: TOUCH_TARGET - space.sm,
  },
  words: { flex: 1 },
  close: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
  },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});

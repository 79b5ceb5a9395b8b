import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../common/tokens.ts';
import { usePalette } from './theme.ts';

interface ScreenProps {
  children: ReactNode;
  /** The main actions. They stay under the thumb and above the keyboard. */
  footer?: ReactNode;
  /** Pads the content and lets it scroll. Leave it out where the content is a list. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollViewInstance>;
  /** The system bars to keep clear of. A header clears the top one, and a tab bar the bottom. */
  edges?: ('top' | 'bottom')[];
}

/** The one place that deals with safe areas and the keyboard. */
export function Screen({
  children,
  footer,
  scrolls,
  scrollRef,
  edges = ['bottom'],
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [bottomEdge, setBottomEdge] = useState(window.height);
  const top = edges.includes('top') ? insets.top : 0;
  const bottom = edges.includes('bottom') ? insets.bottom : 0;
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const underKeyboard = edges.includes('bottom') ? bottom : tabBarHeight;
  // Above a tab bar, the two bars would otherwise leave a small phone little room.
  const margin = tabBarHeight > 0 ? space.sm : space.md;
  const footerPadding = { paddingTop: margin, paddingBottom: bottom + margin };
  const footerColors = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The parent starts below any header or gap over a sheet.
      // The keyboard hides the bottom inset or the tab bar.
      keyboardVerticalOffset={window.height - bottomEdge - underKeyboard}
      onLayout={({ nativeEvent: { layout } }) => setBottomEdge(layout.y + layout.height)}
      style={[styles.fill, { backgroundColor: palette.background, paddingTop: top }]}
    >
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, footerColors, footerPadding]}>{footer}</View>
      ) : (
        <View style={{ height: bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../common/tokens.ts';
import { Button } from './button.tsx';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

interface SheetProps {
  title: string;
  /** For a sheet with nothing to cancel. */
  closeLabel?: string;
  /** It covers the display and no swipe moves it, for a task done by dragging a finger. */
  isFullScreen?: boolean;
  /** Called for Cancel, Android's back button and the downward swipe on iOS. */
  onCancel: () => void;
  /** The place to focus a field. On Android, `autoFocus` comes too early to raise the keyboard. */
  onShow?: () => void;
  /** A `Screen`. */
  children: ReactNode;
}

/** The system's sheet, for a short task that hands a value back to the screen under it. */
export function Sheet({
  title,
  closeLabel = 'Cancel',
  isFullScreen = false,
  onCancel,
  onShow,
  children,
}: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  // On iOS a sheet starts below the status bar. On Android it fills the display.
  const paddingTop = Platform.OS === 'ios' && !isFullScreen ? space.xs : insets.top;

  return (
    <Modal
      animationType="slide"
      presentationStyle={isFullScreen ? 'fullScreen' : 'pageSheet'}
      onRequestClose={onCancel}
      onShow={onShow}
    >
      <View
        style={[
          styles.header,
          { paddingTop, backgroundColor: palette.surface, borderColor: palette.border },
        ]}
      >
        <Text variant="strong" role="heading" style={styles.title}>
          {title}
        </Text>
        <Button label={closeLabel} variant="plain" onPress={onCancel} />
      </View>
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingBottom: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1 },
});

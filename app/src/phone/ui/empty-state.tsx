import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { usePalette } from './theme.ts';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The next step, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.state}>
      <Icon color={palette.textMuted} size={36} strokeWidth={1.5} />
      <Text variant="strong" style={styles.words}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" muted style={styles.words}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  actions: { marginTop: space.sm },
  words: { textAlign: 'center', maxWidth: 320 },
});

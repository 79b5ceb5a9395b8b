import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../common/tokens.ts';
import { Text } from './text.tsx';
import { useToneColors, type Tone } from './theme.ts';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string | null;
  /** Plain buttons. */
  children?: ReactNode;
}

export function Notice({ tone, title, message, children }: NoticeProps): ReactNode {
  const { strong, soft } = useToneColors(tone);
  return (
    <View style={[styles.notice, { backgroundColor: soft }]}>
      <View accessible role="alert" aria-live="polite" style={styles.words}>
        <Text variant="label" color={tone === 'neutral' ? undefined : strong}>
          {title}
        </Text>
        {message ? <Text variant="small">{message}</Text> : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.md },
  words: { paddingHorizontal: space.lg, paddingVertical: space.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -space.md },
});

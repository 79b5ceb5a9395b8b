import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { usePalette } from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  muted?: boolean;
  color?: string;
}

export function Text({ variant = 'body', muted, color, style, ...props }: TextProps): ReactNode {
  const palette = usePalette();
  const plainColor = muted ? palette.textMuted : palette.text;
  return (
    <NativeText style={[variants[variant], { color: color ?? plainColor }, style]} {...props} />
  );
}

const variants = StyleSheet.create({
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', fontVariant: ['tabular-nums'] },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
});

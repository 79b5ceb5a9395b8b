import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../common/tokens.ts';
import { usePalette } from '../../ui/theme.ts';
import { Picture, type PictureOf } from './picture.tsx';

interface ThumbnailProps {
  photo: PictureOf | null;
  /** Shows until the photo has loaded over it. */
  icon: LucideIcon | null;
  size: number;
}

export function Thumbnail({ photo, icon: Icon, size }: ThumbnailProps): ReactNode {
  const palette = usePalette();
  const box = { width: size, height: size, backgroundColor: palette.surfaceMuted };
  return (
    <View aria-hidden style={[styles.box, box]}>
      {Icon && <Icon color={palette.textMuted} size={size / 2} strokeWidth={1.5} />}
      {photo && <Picture photo={photo} size="thumbnail" fit="cover" />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Pictures, PictureViewProps } from '../device/device.ts';

export const pictures: Pictures = {
  View: PictureView,
  download: ({ uri, headers }) => Image.prefetch(uri, { cachePolicy: 'disk', headers }),
  async clearCache() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};

function PictureView({ source, fit, onFailure }: PictureViewProps): ReactNode {
  return (
    <Image
      style={StyleSheet.absoluteFill}
      source={source}
      contentFit={fit}
      cachePolicy="memory-disk"
      onError={onFailure}
    />
  );
}

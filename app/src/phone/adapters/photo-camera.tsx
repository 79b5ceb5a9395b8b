import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PhotoViewProps } from '../device/device.ts';

const LARGEST = { maxWidth: 1600, maxHeight: 1600 };
const JPEG = { format: SaveFormat.JPEG, compress: 0.7 };

/**
 * In the app itself, and not the system's camera app. Android 9 opens that only with the storage
 * permission, and any Android may end this app, with its half-written note, while it is open.
 */
export function PhotoCamera({ torch, onReady, onFailure }: PhotoViewProps): ReactNode {
  const view = useRef<CameraView>(null);

  async function shutter(): Promise<ArrayBuffer> {
    if (view.current === null) throw new Error('The camera is closed.');
    const original = new File((await view.current.takePictureAsync()).uri);
    try {
      return await shrink(original);
    } finally {
      original.delete();
    }
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady(shutter)}
      onMountError={onFailure}
    />
  );
}

async function shrink(original: File): Promise<ArrayBuffer> {
  const image = await ImageManipulator.manipulate(original.uri, LARGEST).renderAsync();
  const small = new File((await image.saveAsync(JPEG)).uri);
  try {
    return await small.arrayBuffer();
  } finally {
    small.delete();
    image.release();
  }
}

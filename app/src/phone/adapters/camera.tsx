import {
  Camera as ExpoCamera,
  CameraView,
  type BarcodeScanningResult,
  type BarcodeType,
} from 'expo-camera';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraViewProps } from '../device/device.ts';
import { isInViewfinder, type ViewfinderSize } from './in-viewfinder.ts';
import { createMisreadFilter } from './misread-filter.ts';
import { PhotoCamera } from './photo-camera.tsx';
import { codeOf } from './readings.ts';

const barcodeTypes: BarcodeType[] = [
  'aztec',
  'codabar',
  'code39',
  'code93',
  'code128',
  'datamatrix',
  'ean8',
  'ean13',
  'itf14',
  'pdf417',
  'qr',
  'upc_a',
  'upc_e',
];

export const camera: Camera = {
  View: BarcodeCamera,
  PhotoView: PhotoCamera,
  async readAccess() {
    const { granted } = await ExpoCamera.getCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  async requestAccess() {
    const { granted } = await ExpoCamera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
};

function BarcodeCamera({ torch, onCode, onFailure }: CameraViewProps): ReactNode {
  const [viewfinder, setViewfinder] = useState<ViewfinderSize>({ width: 0, height: 0 });
  const [isTrusted] = useState(createMisreadFilter);

  function read(result: BarcodeScanningResult): void {
    if (!isInViewfinder(result.bounds, viewfinder)) return;
    const code = codeOf(result);
    if (isTrusted({ code, format: result.type, atMs: Date.now() })) onCode(code);
  }

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setViewfinder(nativeEvent.layout)}
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes }}
      // Always attached: taking the handler away is reported to turn off the torch on iOS.
      onBarcodeScanned={read}
      onMountError={onFailure}
    />
  );
}

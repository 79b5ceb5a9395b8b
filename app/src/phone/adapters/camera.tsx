import { Camera as ExpoCamera, CameraView, type BarcodeType } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraViewProps } from '../device/device.ts';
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
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes }}
      // Always attached: taking the handler away is reported to turn off the torch on iOS.
      onBarcodeScanned={(result) => onCode(codeOf(result))}
      onMountError={onFailure}
    />
  );
}

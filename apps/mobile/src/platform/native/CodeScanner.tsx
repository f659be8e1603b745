import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CodeScannerProps } from '../camera';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'datamatrix', 'code128'] };

export function CodeScanner({ onCodeScanned }: CodeScannerProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCodeScanned(data)}
    />
  );
}

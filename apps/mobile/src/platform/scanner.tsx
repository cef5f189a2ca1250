import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface ScannerProps {
  onBarcode: (text: string) => void;
  /** There is no camera, or it was refused. */
  onUnavailable: () => void;
}

/** Fills its parent with the camera's picture, and reads the four symbologies that IATA allows on a pass. */
export function Scanner({ onBarcode, onUnavailable }: ScannerProps): ReactNode {
  const [permission, ask] = useCameraPermissions();
  const askOnce = useEffectEvent(() =>
    ask().then(({ granted }) => granted || onUnavailable(), onUnavailable),
  );
  useEffect(() => void askOnce(), []);
  if (!permission?.granted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr', 'aztec', 'pdf417', 'datamatrix'] }}
      onBarcodeScanned={({ data }) => onBarcode(data)}
      onMountError={onUnavailable}
    />
  );
}

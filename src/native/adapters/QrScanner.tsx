import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';

import type { QrScannerProps } from '../qrScanner';
import { useQrOutput } from './qrOutput';

/** Fills its parent with the back camera's picture. The camera permission must be granted. */
export function QrScanner({ isActive, onScan, onError }: QrScannerProps) {
  const qrOutput = useQrOutput({ onScan, onError });
  // With a position instead of a device object, a missing camera is reported through onError.
  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[qrOutput]}
      onError={onError}
      enableNativeTapToFocusGesture
      // Android's default SurfaceView ignores the rounded corners of its parent.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}

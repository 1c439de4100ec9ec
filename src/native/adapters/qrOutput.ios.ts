import { isScannedCode, useObjectOutput, type ScannedObjectType } from 'react-native-vision-camera';

import type { QrScannerProps } from '../qrScanner';

// A new array would rebuild the output and restart the camera.
const types: ScannedObjectType[] = ['qr'];

export function useQrOutput({ onScan }: Pick<QrScannerProps, 'onScan'>) {
  return useObjectOutput({
    types,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) {
          onScan(value);
        }
      }
    },
  });
}

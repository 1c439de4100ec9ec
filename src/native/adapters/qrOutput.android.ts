import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import type { QrScannerProps } from '../qrScanner';

// A new array would rebuild the output and restart the camera.
const barcodeFormats: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({ onScan, onError }: Pick<QrScannerProps, 'onScan' | 'onError'>) {
  return useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) {
        if (rawValue) {
          onScan(rawValue);
        }
      }
    },
    onError,
  });
}

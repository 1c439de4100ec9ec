import type { CameraOutput } from 'react-native-vision-camera';

import type { QrScannerProps } from '../qrScanner';

/** Returns the camera output that detects QR codes. Each platform has its own implementation. */
export function useQrOutput(handlers: Pick<QrScannerProps, 'onScan' | 'onError'>): CameraOutput;

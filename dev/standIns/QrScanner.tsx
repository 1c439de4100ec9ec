import { useEffect, useEffectEvent, type ComponentType } from 'react';

import type { QrScannerProps } from '../../src/native/qrScanner';
import type { Phone } from './phone';

const frameIntervalMs = 50;

/** A camera without a picture. Like a real one, it reports the QR code in view on every frame. */
export function createStandInQrScanner(phone: Phone): ComponentType<QrScannerProps> {
  return function StandInQrScanner({ isActive, onScan, onError }) {
    const processFrame = useEffectEvent(() => {
      const { hasCamera, qrPayloadInView } = phone.getState();
      if (!hasCamera) {
        onError();
      } else if (qrPayloadInView) {
        onScan(qrPayloadInView);
      }
    });
    useEffect(() => {
      const timer = isActive ? setInterval(() => processFrame(), frameIntervalMs) : undefined;
      return () => clearInterval(timer);
    }, [isActive]);
    return null;
  };
}

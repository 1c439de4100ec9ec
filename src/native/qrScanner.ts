export interface QrScannerProps {
  /** The camera runs only while this is true. */
  isActive: boolean;
  /** Called again and again for as long as a QR code is in view. */
  onScan(payload: string): void;
  /** Called when the phone has no back camera or the camera fails. */
  onError(): void;
}

import type { ComponentType } from 'react';

import type { QrScannerProps } from './qrScanner';
import type { RouteMapProps } from './routeMap';

export interface DatePickerProps {
  /** YYYY-MM-DD */
  value: string;
  /** YYYY-MM-DD */
  maximumDate: string;
  language: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

/** The components that need a phone. The entry point supplies them. */
export interface NativeViews {
  /** Shows the platform's calendar for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  /** Absent in a build without a Google Maps key. */
  RouteMap?: ComponentType<RouteMapProps>;
}

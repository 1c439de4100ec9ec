import type { NativeViews } from '../../src/native/views';
import { StandInDatePicker } from './DatePicker';
import type { Phone } from './phone';
import { createStandInQrScanner } from './QrScanner';

export function createStandInViews(phone: Phone): NativeViews {
  return { DatePicker: StandInDatePicker, QrScanner: createStandInQrScanner(phone) };
}

import type { NativeViews } from '../../src/native/views';
import { StandInDatePicker } from './DatePicker';

export function createStandInViews(): NativeViews {
  return { DatePicker: StandInDatePicker };
}

import type { NativeViews } from '../views';
import { DatePicker } from './DatePicker';

export function createNativeViews(): NativeViews {
  return { DatePicker };
}

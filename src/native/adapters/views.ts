import NativeBuildSettings from '../specs/NativeBuildSettings';
import type { NativeViews } from '../views';
import { DatePicker } from './DatePicker';
import { GoogleRouteMap } from './GoogleRouteMap';
import { QrScanner } from './QrScanner';

export function createNativeViews(): NativeViews {
  return {
    DatePicker,
    QrScanner,
    RouteMap: NativeBuildSettings.hasMapsKey() ? GoogleRouteMap : undefined,
  };
}

import NativeBuildSettings from '../specs/NativeBuildSettings';
import type { NativeViews } from '../views';
import { DatePicker } from './DatePicker';
import { GoogleRouteMap } from './GoogleRouteMap';

export function createNativeViews(): NativeViews {
  return { DatePicker, RouteMap: NativeBuildSettings.hasMapsKey() ? GoogleRouteMap : undefined };
}

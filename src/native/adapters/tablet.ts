import { Platform } from 'react-native';
import { getDeviceId, hasSystemFeatureSync, isTablet } from 'react-native-device-info';

export function detectTablet(): boolean {
  if (Platform.OS === 'ios') {
    // An iPad runs an iPhone-only app with the phone idiom, so isTablet is false there.
    return getDeviceId().startsWith('iPad');
  }
  // Android calls an unfolded foldable phone a tablet; its hinge tells it apart.
  return isTablet() && !hasSystemFeatureSync('android.hardware.sensor.hinge_angle');
}

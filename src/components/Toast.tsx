import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from './AppText';
import { Icon } from './Icon';

const config: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <View className="mx-6 flex-row items-center gap-3 rounded-card bg-text px-5 py-4">
        <Icon glyph={CircleCheck} color="surface" />
        <AppText variant="compactBody" tone="surface" weight="medium" className="shrink">
          {text1}
        </AppText>
      </View>
    ),
};

/** Confirms a finished action. An error belongs on the screen, where it stays. */
export function showToast(message: string): void {
  Toast.show({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 12} visibilityTime={4000} />;
}

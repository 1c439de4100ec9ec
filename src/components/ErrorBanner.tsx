import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { isConnectionError } from '../api/errors';
import { useErrorText } from '../hooks/errorText';
import { Banner } from './Banner';

/** Explains a failed submission. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorText = useErrorText();
  const text = error ? getErrorText(error) : undefined;
  const title = text?.title;
  useEffect(() => {
    if (title) {
      AccessibilityInfo.announceForAccessibility(title);
    }
  }, [title]);
  return text && <Banner icon={isConnectionError(error) ? WifiOff : CircleAlert} {...text} />;
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { isConnectionError } from '../api/errors';
import { useAnnouncement } from '../hooks/announcement';
import { useErrorText } from '../hooks/errorText';
import { Banner } from './Banner';

/** Explains a failed submission. Renders nothing without an error. */
export function ErrorBanner({ error }: { error: unknown }) {
  const getErrorText = useErrorText();
  const text = error ? getErrorText(error) : undefined;
  useAnnouncement(text?.title);
  return text && <Banner icon={isConnectionError(error) ? WifiOff : CircleAlert} {...text} />;
}

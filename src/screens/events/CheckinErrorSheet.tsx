import CalendarX from 'lucide-react-native/icons/calendar-x';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorCode, isConnectionError } from '../../api/errors';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useErrorText } from '../../hooks/errorText';

const refusals = {
  already_checked_in: { icon: CheckCheck, tone: 'primary', canRetry: false },
  event_not_started: { icon: Clock, tone: 'warning', canRetry: true },
  event_ended: { icon: CalendarX, tone: 'warning', canRetry: false },
  event_cancelled: { icon: CalendarX, tone: 'warning', canRetry: false },
  other_municipality: { icon: MapPinOff, tone: 'warning', canRetry: false },
  invalid_code: { icon: QrCode, tone: 'warning', canRetry: true },
} as const;

function isCheckinRefusal(code: string): code is keyof typeof refusals {
  return code in refusals;
}

function useErrorContent(error: Error) {
  const { t } = useTranslation('events');
  const getErrorText = useErrorText();
  const code = getErrorCode(error);
  if (code && isCheckinRefusal(code)) {
    return { ...refusals[code], ...t(`refusals.${code}`, { returnObjects: true }) };
  }
  return {
    ...getErrorText(error),
    ...(code === 'no_response' && { message: t('noResponse') }),
    icon: isConnectionError(error) ? WifiOff : CircleAlert,
    tone: 'warning' as const,
    canRetry: code !== 'account_suspended',
  };
}

interface CheckinErrorSheetProps {
  error: Error;
  /** Returns to the camera or the typed code. */
  onRetry(): void;
  onLeave(): void;
}

export function CheckinErrorSheet({ error, onRetry, onLeave }: CheckinErrorSheetProps) {
  const { t } = useTranslation();
  const { canRetry, ...content } = useErrorContent(error);
  return (
    <Sheet isVisible onClose={canRetry ? onRetry : onLeave} {...content}>
      {canRetry && <Button label={t('tryAgain')} onPress={onRetry} />}
      <Button label={t('close')} variant={canRetry ? 'plain' : 'primary'} onPress={onLeave} />
    </Sheet>
  );
}

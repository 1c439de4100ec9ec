import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';

export function RedemptionError({
  error,
  lockedMinutes,
}: {
  error: unknown;
  lockedMinutes: number;
}) {
  const { t } = useTranslation(['account', 'common']);
  if (lockedMinutes > 0) {
    return (
      <Banner
        icon={LockKeyhole}
        title={t('enter.locked.title')}
        message={t('enter.locked.message', { count: lockedMinutes })}
      />
    );
  }
  switch (getErrorCode(error)) {
    case 'transfer_locked':
      return null;
    case 'invalid_code':
      return <Banner icon={CircleAlert} {...t('enter.mismatch', { returnObjects: true })} />;
    case 'no_response':
      return (
        <Banner
          icon={WifiOff}
          title={t('common:errors.connection.title')}
          message={t('enter.unconfirmed')}
        />
      );
    default:
      return <ErrorBanner error={error} />;
  }
}

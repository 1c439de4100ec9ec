import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorCode, isConnectionError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useErrorText } from '../../hooks/errorText';
import { useProfile } from '../../hooks/profileQueries';
import { useDeviceFlag } from '../../hooks/services';

interface ExchangeBannerProps {
  submissionError: unknown;
  replayError: unknown;
}

/** Says why an exchange cannot be made, or what became of the last attempt. */
export function ExchangeBanner({ submissionError, replayError }: ExchangeBannerProps) {
  const { t } = useTranslation('exchange');
  const getErrorText = useErrorText();
  const isOnline = useDeviceFlag('isOnline');
  const { suspended } = useProfile();

  if (replayError) {
    return (
      <Banner icon={RefreshCw} title={getErrorText(replayError).title} message={t('unconfirmed')} />
    );
  }
  if (!isOnline || suspended) {
    return <ErrorBanner error={new ApiError(isOnline ? 'account_suspended' : 'offline')} />;
  }
  switch (getErrorCode(submissionError)) {
    case 'not_enough_points':
      return (
        <Banner icon={CircleAlert} title={t('notEnoughPoints')} message={t('balanceChanged')} />
      );
    case 'invalid_input':
      return <Banner icon={CircleAlert} message={t('optionWithdrawn')} />;
    default:
      // The phone is online again and nothing is pending, so a connection error is out of date.
      return isConnectionError(submissionError) ? null : <ErrorBanner error={submissionError} />;
  }
}

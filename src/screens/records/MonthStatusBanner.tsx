import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { StaleDataBanner } from '../../components/QueryState';

/** Says when a month is shown from the cache, or has only what this phone has not sent. */
export function MonthStatusBanner({ query, hasData }: { query: UseQueryResult; hasData: boolean }) {
  const { t } = useTranslation('records');
  return query.isLoadingError && hasData ? (
    <Banner icon={WifiOff} message={t('incomplete')} onPress={query.refetch} />
  ) : (
    <StaleDataBanner query={query} />
  );
}

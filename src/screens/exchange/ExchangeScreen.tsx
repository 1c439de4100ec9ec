import Gift from 'lucide-react-native/icons/gift';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryState';
import { showToast } from '../../components/Toast';
import { useExchangeMutations, useRewardOptionsQuery } from '../../hooks/exchangeQueries';
import { usePointsQuery } from '../../hooks/pointQueries';
import { useProfile } from '../../hooks/profileQueries';
import type { ScreenProps } from '../../navigation/routes';
import { ExchangeForm } from './ExchangeForm';

export function ExchangeScreen({ navigation }: ScreenProps<'Exchange'>) {
  const { t } = useTranslation('exchange');
  const optionsQuery = useRewardOptionsQuery(useProfile().municipality);
  const pointsQuery = usePointsQuery();
  const mutations = useExchangeMutations();
  const refresh = () => Promise.all([optionsQuery.refetch(), pointsQuery.refetch()]);

  const exchangeId = (mutations.submission.data ?? mutations.replay.data)?.id;
  useEffect(() => {
    if (exchangeId) {
      showToast(t('requested'));
      navigation.replace('ExchangeDetail', { exchangeId });
    }
  }, [exchangeId, navigation, t]);

  const options = optionsQuery.data;
  if (options?.[0] && pointsQuery.data) {
    return (
      <ExchangeForm
        {...mutations}
        options={options}
        defaultOption={options[0]}
        balance={pointsQuery.data.balance}
        onRefresh={refresh}
      />
    );
  }
  return (
    <StackScreen title={t('title')} onRefresh={refresh}>
      {options?.length === 0 ? (
        <EmptyState icon={Gift} title={t('noOptions.title')} message={t('noOptions.message')} />
      ) : (
        <QueryFallback query={options ? pointsQuery : optionsQuery} />
      )}
    </StackScreen>
  );
}

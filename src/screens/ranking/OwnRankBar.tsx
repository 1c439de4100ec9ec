import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';

export function OwnRankBar({
  row: { rank, steps },
  participantCount,
}: {
  row: Schemas['RankingRow'];
  participantCount: number;
}) {
  const { t } = useTranslation('ranking');
  return (
    <View
      accessible
      role="group"
      aria-label={t('ownBarLabel', { rank, participantCount, count: steps })}
      className="min-h-16 flex-row flex-wrap content-center items-center gap-x-3 rounded-card bg-primary px-5 py-2"
    >
      <AppText tone="onPrimary" variant="title">
        {t('rank', { rank })}
      </AppText>
      <View className="min-w-20 flex-1">
        <AppText tone="onPrimary" weight="medium">
          {t('you')}
        </AppText>
        <AppText tone="onPrimary" variant="caption">
          {t('ofWalkers', { count: participantCount })}
        </AppText>
      </View>
      <AppText tone="onPrimary" variant="heading" weight="semibold" className="ml-auto">
        {t('steps', { count: steps })}
      </AppText>
    </View>
  );
}

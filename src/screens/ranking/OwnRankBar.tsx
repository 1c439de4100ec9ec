import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { useFormatter } from '../../hooks/clock';

/** The bar covers part of the list, so its text grows less than other text. */
const maxFontSizeMultiplier = 1.4;

export function OwnRankBar({
  row: { rank, steps },
  participantCount,
}: {
  row: Schemas['RankingRow'];
  participantCount: number;
}) {
  const { t } = useTranslation('ranking');
  const { formatNumber } = useFormatter();
  const textProps = { tone: 'onPrimary', maxFontSizeMultiplier } as const;
  return (
    <View
      accessible
      role="group"
      aria-label={t('ownBarLabel', { rank, participantCount, count: steps })}
      className="min-h-16 flex-row flex-wrap items-center gap-x-3 rounded-card bg-primary px-4 py-2"
    >
      <AppText {...textProps} variant="title">
        {t('rank', { rank })}
      </AppText>
      <View className="min-w-16 flex-1">
        <AppText {...textProps} weight="medium">
          {t('you')}
        </AppText>
        <AppText {...textProps} variant="caption">
          {t('ofWalkers', { count: participantCount })}
        </AppText>
      </View>
      <View className="ml-auto items-end">
        <AppText {...textProps} variant="heading" weight="semibold">
          {formatNumber(steps)}
        </AppText>
        <AppText {...textProps} variant="caption">
          {t('stepUnit', { count: steps })}
        </AppText>
      </View>
    </View>
  );
}

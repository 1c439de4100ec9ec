import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useFormatter } from '../../hooks/clock';
import { medalPalette } from '../../themes/medals';

export function RankRow({ row: { rank, nickname, steps, isOwn } }: { row: Schemas['RankingRow'] }) {
  const { t } = useTranslation('ranking');
  const { formatNumber } = useFormatter();
  const medalColor = medalPalette.backgrounds[rank - 1];
  const tone = isOwn ? 'primary' : 'text';
  return (
    <View
      accessible
      role="group"
      aria-label={t(isOwn ? 'ownRowLabel' : 'rowLabel', { rank, nickname, count: steps })}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      <View
        className="min-h-10 min-w-10 items-center justify-center rounded-full px-1"
        style={{ backgroundColor: medalColor }}
      >
        <AppText
          tone={tone}
          weight="medium"
          style={medalColor ? { color: medalPalette.text } : undefined}
        >
          {rank}
        </AppText>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <AppText tone={tone} weight={isOwn ? 'medium' : 'regular'} className="shrink">
          {nickname}
        </AppText>
        {isOwn && <Badge label={t('you')} tone="primary" />}
        <AppText tone={tone} weight="medium" className="ml-auto">
          {formatNumber(steps)}
        </AppText>
      </View>
    </View>
  );
}

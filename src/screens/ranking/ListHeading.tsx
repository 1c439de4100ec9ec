import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { useFormatter, useToday } from '../../hooks/clock';
import { useProfile } from '../../hooks/profileQueries';
import type { RankingScope } from '../../models/ranking';

export function ListHeading({
  ranking: { ageBand, updatedAt },
  scope,
}: {
  ranking: Schemas['Ranking'];
  scope: RankingScope;
}) {
  const { t } = useTranslation(['ranking', 'common']);
  const { formatDate, formatInstant, localize } = useFormatter();
  const profile = useProfile();
  const today = useToday();
  const titles: Record<RankingScope, string> = {
    overall: t('groups.everyone'),
    age_band: ageBand ? t('groups.ageBand', { ageBand }) : t('groups.underTen'),
    gender: t(`common:genders.${profile.gender}`),
    municipality: localize(profile.municipalityName),
    district: localize(profile.districtName),
  };
  const formatUpdateTime = (instant: string) =>
    formatInstant(
      instant,
      formatInstant(instant, 'full') === formatDate(today, 'full') ? 'time' : 'dayMonthTime',
    );

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-1 pt-3">
      <AppText role="heading" variant="heading" className="shrink">
        {titles[scope]}
      </AppText>
      {updatedAt && (
        <AppText variant="caption" tone="textMuted" className="shrink">
          {t('updated', { time: formatUpdateTime(updatedAt) })}
        </AppText>
      )}
    </View>
  );
}

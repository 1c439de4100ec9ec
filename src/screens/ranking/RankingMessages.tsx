import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { useFormatter, useToday } from '../../hooks/clock';
import { getPeriodStart, type RankingPeriod } from '../../models/ranking';

const reasonIcons = {
  no_steps: Footprints,
  pending: Clock,
  gender_unanswered: Info,
  suspended: Info,
};

/** Says that a cached list is of an earlier period, or else why the resident is not in the list. */
export function RankingBanners({
  ranking,
  period,
}: {
  ranking: Schemas['Ranking'];
  period: RankingPeriod;
}) {
  const { t } = useTranslation('ranking');
  const { formatDate } = useFormatter();
  const today = useToday();
  const reason = ranking.unrankedReason;
  if (ranking.periodStart < getPeriodStart(period, today)) {
    const date = formatDate(ranking.periodStart, period === 'month' ? 'monthYear' : 'dayMonth');
    return <Banner icon={Clock} message={t(`earlierPeriod.${period}`, { date })} />;
  }
  if (!reason || ranking.rows.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon={reasonIcons[reason]}
      title={t(`unranked.${reason}.title`)}
      message={t(`unranked.${reason}.message`)}
    />
  );
}

export function EmptyRanking({
  ranking: { unrankedReason, updatedAt },
}: {
  ranking: Schemas['Ranking'];
}) {
  const { t } = useTranslation('ranking');
  if (unrankedReason && unrankedReason !== 'no_steps') {
    return (
      <EmptyState
        icon={reasonIcons[unrankedReason]}
        title={t(`unranked.${unrankedReason}.title`)}
        message={t(`unranked.${unrankedReason}.message`)}
      />
    );
  }
  const state = updatedAt ? 'empty' : 'preparing';
  return <EmptyState icon={Trophy} title={t(`${state}.title`)} message={t(`${state}.message`)} />;
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { useFormatter } from '../../hooks/clock';
import { usePointsQuery } from '../../hooks/pointQueries';
import { computeStepPoints, countStepsToNextPoint } from '../../models/points';
import { EarnedPointsBadge } from './EarnedPointsBadge';
import { StepRing } from './StepRing';

export function TodayCard({ activity }: { activity: Schemas['DailyActivity'] | undefined }) {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatter();
  const { steps = 0, distanceM = 0, kcal = 0 } = activity ?? {};
  const stepPoints = computeStepPoints(steps);
  const pointsToday = stepPoints + (usePointsQuery().data?.earnedToday ?? 0);
  const remainingSteps = countStepsToNextPoint(steps);

  return (
    <Card className="gap-3">
      <View accessible role="img" aria-label={t('today.summary', { count: steps })}>
        <StepRing steps={steps}>
          <EarnedPointsBadge stepPoints={stepPoints} />
          <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(steps)}
          </AppText>
          <AppText variant="compactBody" tone="textMuted" className="text-center">
            {t('today.steps')}
          </AppText>
        </StepRing>
      </View>
      <AppText tone="primary" weight="medium" className="text-center">
        {remainingSteps > 0 ? t('today.remaining', { count: remainingSteps }) : t('today.complete')}
      </AppText>
      <Divider />
      <StatRow
        stats={[
          { value: formatNumber(distanceM / 1000, 1), label: 'km' },
          { value: formatNumber(kcal), label: 'kcal' },
          { value: formatNumber(pointsToday), label: t('today.points', { count: pointsToday }) },
        ]}
      />
      {stepPoints > 0 && (
        <AppText variant="caption" tone="textMuted" className="text-center">
          {t('today.addedTomorrow')}
        </AppText>
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatRow } from '../../components/StatRow';
import { useFormatter } from '../../hooks/clock';
import { useProfile } from '../../hooks/profileQueries';
import type { WalkTotals } from '../../hooks/walkRecorder';
import { computeKcal } from '../../models/activity';
import { formatDuration, formatKilometers } from './formatTotals';

/** The key figure is the distance, or for a mall walk the steps. */
export function TotalsCard({
  totals,
  isMallWalk = false,
}: {
  totals: WalkTotals;
  isMallWalk?: boolean;
}) {
  const { t } = useTranslation('walks');
  const { formatNumber } = useFormatter();
  const { latestWeightKg } = useProfile();
  const distance = { value: formatKilometers(totals.distanceM), label: t('units.km') };
  const steps = { value: formatNumber(totals.steps), label: t('units.steps') };
  const time = { value: formatDuration(totals.durationS), label: t('units.time') };
  const kcal = {
    value: formatNumber(computeKcal(totals.distanceM, latestWeightKg)),
    label: t('units.kcal'),
  };
  const [keyFigure, otherFigure] = isMallWalk ? [steps, distance] : [distance, steps];

  return (
    <Card className="gap-2">
      <AppText className="text-center">
        <AppText variant="figure">{keyFigure.value}</AppText> {keyFigure.label}
      </AppText>
      <StatRow stats={[time, otherFigure, kcal]} />
    </Card>
  );
}

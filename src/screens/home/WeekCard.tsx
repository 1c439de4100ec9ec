import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFormatter } from '../../hooks/clock';
import { addDays, listDates } from '../../models/dates';
import { computeStepPoints } from '../../models/points';

interface WeekCardProps {
  weekStart: string;
  today: string;
  days: Schemas['DailyActivity'][];
}

const dayStyles = {
  earned: { className: 'border-primary bg-primary', tone: 'onPrimary' },
  today: { className: 'border-primary bg-primaryContainer', tone: 'primary' },
  empty: { className: 'border-background bg-background', tone: 'textMuted' },
} as const;

export function WeekCard({ weekStart, today, days }: WeekCardProps) {
  const { t } = useTranslation(['home', 'common']);
  const totalPoints = days.reduce((sum, day) => sum + computeStepPoints(day.steps), 0);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="heading">
          {t('week.title')}
        </AppText>
        <AppText tone="textMuted">{t('common:points', { count: totalPoints })}</AppText>
      </View>
      <View className="flex-row gap-1">
        {listDates(weekStart, addDays(weekStart, 6)).map(date => (
          <Day
            key={date}
            date={date}
            today={today}
            steps={days.find(day => day.date === date)?.steps ?? 0}
          />
        ))}
      </View>
    </Card>
  );
}

function Day({ date, today, steps }: { date: string; today: string; steps: number }) {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatter();
  const points = computeStepPoints(steps);
  const otherDayStyle = points > 0 ? dayStyles.earned : dayStyles.empty;
  const { className, tone } = date === today ? dayStyles.today : otherDayStyle;
  const spokenDate = formatDate(date, 'weekdayDayMonth');
  return (
    <View
      accessible
      role="img"
      aria-label={
        date > today ? spokenDate : t('week.day', { date: spokenDate, steps, count: points })
      }
      className="flex-1 items-center gap-1"
    >
      <View
        className={`aspect-square w-full max-w-11 items-center justify-center rounded-full border-2 ${className}`}
      >
        <AppText variant="compactBody" weight="semibold" tone={tone}>
          {date <= today && points}
        </AppText>
      </View>
      <AppText
        variant="micro"
        tone={date === today ? 'primary' : 'textMuted'}
        weight={date === today ? 'semibold' : 'regular'}
      >
        {formatDate(date, 'weekday')}
      </AppText>
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { useFormatter } from '../../hooks/clock';
import type { EventStatus } from '../../models/events';

const statusTones = {
  open: 'success',
  checkedIn: 'success',
  cancelled: 'danger',
  ended: 'textMuted',
} as const;

export function EventBadges({ points, status }: { points: number; status: EventStatus }) {
  const { t } = useTranslation(['events', 'common']);
  return (
    <View className="flex-row flex-wrap gap-2">
      {status !== 'cancelled' && <Badge label={t('common:points', { count: points })} />}
      {status !== 'upcoming' && <Badge label={t(`status.${status}`)} tone={statusTones[status]} />}
    </View>
  );
}

/** Names the day once when the event starts and ends on it. */
export function useEventPeriod({ startsAt, endsAt }: Schemas['Event']): string {
  const { t } = useTranslation('events');
  const { formatInstant } = useFormatter();
  if (formatInstant(startsAt, 'full') !== formatInstant(endsAt, 'full')) {
    return t('period.days', {
      start: formatInstant(startsAt, 'dayMonthTime'),
      end: formatInstant(endsAt, 'dayMonthTime'),
    });
  }
  return t('period.hours', {
    day: formatInstant(startsAt, 'weekdayDayMonth'),
    start: formatInstant(startsAt, 'time'),
    end: formatInstant(endsAt, 'time'),
  });
}

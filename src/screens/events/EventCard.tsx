import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useFormatter } from '../../hooks/clock';
import { useDeviceFlag } from '../../hooks/services';
import type { EventStatus } from '../../models/events';
import { EventBadges, useEventPeriod } from './EventParts';

interface EventCardProps {
  event: Schemas['Event'];
  status: EventStatus;
  onPress(): void;
}

/** Decorative: the card's text has the full date. */
function DateTile({ instant, status }: { instant: string; status: EventStatus }) {
  const { formatInstant } = useFormatter();
  const { background, tone } =
    status === 'open'
      ? ({ background: 'bg-primary', tone: 'onPrimary' } as const)
      : ({ background: 'bg-primaryContainer', tone: 'primary' } as const);
  return (
    <View
      aria-hidden
      className={`min-w-14 items-center self-start rounded-control p-2 ${background}`}
    >
      <AppText variant="caption" weight="medium" tone={tone}>
        {formatInstant(instant, 'shortMonth')}
      </AppText>
      <AppText variant="title" tone={tone}>
        {formatInstant(instant, 'day')}
      </AppText>
    </View>
  );
}

export function EventCard({ event, status, onPress }: EventCardProps) {
  const period = useEventPeriod(event);
  const isLargeText = useDeviceFlag('isLargeText');
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-surface p-4 pr-3 active:opacity-70"
    >
      {!isLargeText && <DateTile instant={event.startsAt} status={status} />}
      <View className="flex-1 gap-2">
        <View className="gap-0.5">
          <AppText variant="heading">{event.title}</AppText>
          <AppText variant="caption" tone="textMuted">
            {period}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {event.venue}
          </AppText>
        </View>
        <EventBadges points={event.points} status={status} />
      </View>
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}

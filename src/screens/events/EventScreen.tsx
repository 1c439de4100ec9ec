import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/ListRow';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { ServerImage } from '../../components/ServerImage';
import { useCurrentMinute, useEventQuery } from '../../hooks/eventQueries';
import { getEventStatus, type EventStatus } from '../../models/events';
import type { ScreenProps } from '../../navigation/routes';
import { EventBadges, useEventPeriod } from './EventParts';

function EventDetails({ event, status }: { event: Schemas['Event']; status: EventStatus }) {
  const { t } = useTranslation('events');
  const period = useEventPeriod(event);
  return (
    <>
      <Card className="gap-3">
        {event.imageId !== undefined && <ServerImage imageId={event.imageId} label={event.title} />}
        <AppText role="heading" variant="title">
          {event.title}
        </AppText>
        <EventBadges points={event.points} status={status} />
        {event.description !== '' && <AppText selectable>{event.description}</AppText>}
      </Card>
      <RowCard>
        <ListRow icon={Clock} title={period} />
        <ListRow icon={MapPin} title={event.venue} />
        <ListRow icon={QrCode} title={t(`advice.${status}`)} />
      </RowCard>
    </>
  );
}

export function EventScreen({ navigation, route }: ScreenProps<'Event'>) {
  const { t } = useTranslation('events');
  const { eventId } = route.params;
  const eventQuery = useEventQuery(eventId);
  const nowMs = useCurrentMinute();
  const event = eventQuery.data;
  const status = event && getEventStatus(event, nowMs);

  return (
    <StackScreen
      title={t('event')}
      onRefresh={eventQuery.refetch}
      footer={
        status === 'open' && (
          <Button
            label={t('checkIn')}
            icon={ScanLine}
            onPress={() => navigation.navigate('Checkin', { eventId })}
          />
        )
      }
    >
      <StaleDataBanner query={eventQuery} />
      {event && status ? (
        <EventDetails event={event} status={status} />
      ) : (
        <QueryFallback query={eventQuery} />
      )}
    </StackScreen>
  );
}

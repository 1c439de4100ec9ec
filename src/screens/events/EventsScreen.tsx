import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackFrame } from '../../components/layout/StackScreen';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { useCurrentMinute, useEventsQuery } from '../../hooks/eventQueries';
import { useRefreshControl } from '../../hooks/refreshControl';
import { getEventStatus, hasEnded, hasStarted } from '../../models/events';
import type { ScreenProps } from '../../navigation/routes';
import { EventCard } from './EventCard';

const styles = StyleSheet.create({ list: { gap: 10, paddingHorizontal: 12, paddingBottom: 12 } });

export function EventsScreen({ navigation }: ScreenProps<'Events'>) {
  const { t } = useTranslation('events');
  const eventsQuery = useEventsQuery();
  const refreshControl = useRefreshControl(eventsQuery.refetch);
  const nowMs = useCurrentMinute();
  // A stored list may be days old.
  const events = eventsQuery.data?.events.filter(event => !hasEnded(event, nowMs)) ?? [];
  const startedCount = events.filter(event => hasStarted(event, nowMs)).length;

  return (
    <StackFrame
      title={t('title')}
      footer={
        <Button
          label={t('checkIn')}
          icon={ScanLine}
          onPress={() => navigation.navigate('Checkin')}
        />
      }
    >
      <FlatList
        data={events}
        keyExtractor={event => event.id}
        contentContainerStyle={styles.list}
        refreshControl={refreshControl}
        ListHeaderComponent={<StaleDataBanner query={eventsQuery} />}
        ListEmptyComponent={
          eventsQuery.data ? (
            <EmptyState
              icon={CalendarCheck}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          ) : (
            <QueryFallback query={eventsQuery} />
          )
        }
        renderItem={({ item: event, index }) => (
          <View className="gap-2.5">
            {(index === 0 || index === startedCount) && (
              <AppText
                role="heading"
                variant="heading"
                className={`px-3 ${index > 0 ? 'pt-2' : ''}`}
              >
                {t(index < startedCount ? 'sections.started' : 'sections.upcoming')}
              </AppText>
            )}
            <EventCard
              event={event}
              status={getEventStatus(event, nowMs)}
              onPress={() => navigation.navigate('Event', { eventId: event.id })}
            />
          </View>
        )}
      />
    </StackFrame>
  );
}

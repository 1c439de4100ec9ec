import Route from 'lucide-react-native/icons/route';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackFrame } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/ListRow';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useFormatter } from '../../hooks/clock';
import { useMallName } from '../../hooks/mallQueries';
import { useRefreshControl } from '../../hooks/refreshControl';
import { useWalkHistory, type WalkListItem } from '../../hooks/walkQueries';
import type { ScreenProps } from '../../navigation/routes';
import { formatKilometers } from './formatTotals';

export function WalkHistoryScreen({ navigation }: ScreenProps<'WalkHistory'>) {
  const { t } = useTranslation('walks');
  const { formatInstant } = useFormatter();
  const getMallName = useMallName();
  const { query, walks } = useWalkHistory();
  const refreshControl = useRefreshControl(query.refetch);
  const formatMonth = (walk?: WalkListItem) => walk && formatInstant(walk.startedAt, 'monthYear');

  function renderWalk({ item: walk, index }: { item: WalkListItem; index: number }) {
    const month = formatMonth(walk);
    const startsMonth = month !== formatMonth(walks[index - 1]);
    const endsMonth = month !== formatMonth(walks[index + 1]);
    const totals = t('history.totals', {
      minutes: Math.round(walk.durationS / 60),
      steps: walk.steps,
    });
    const mallName = getMallName(walk.mallId);
    return (
      <View className={endsMonth ? 'mb-2.5' : ''}>
        <CardSlice isFirst={startsMonth} isLast={endsMonth}>
          {startsMonth && (
            <AppText role="heading" variant="heading" className="pt-3">
              {month}
            </AppText>
          )}
          <ListRow
            icon={walk.kind === 'mall' ? Store : Route}
            title={formatInstant(walk.startedAt, 'dayMonthTime')}
            subtitle={mallName ? `${mallName}\n${totals}` : totals}
            trailing={
              <View className="items-end">
                <AppText weight="medium">{`${formatKilometers(walk.distanceM)} ${t('units.km')}`}</AppText>
                {walk.isUnsent && <Badge label={t('history.unsent')} tone="warning" />}
              </View>
            }
            onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })}
          />
        </CardSlice>
      </View>
    );
  }

  const footer = (
    <View className="gap-2.5">
      {!query.data && <QueryFallback query={query} />}
      {query.data && walks.length === 0 && (
        <EmptyState
          icon={Route}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      )}
      <ShowMoreButton query={query} />
    </View>
  );
  return (
    <StackFrame title={t('history.title')}>
      <View className="flex-1 gap-2.5 px-3">
        <StaleDataBanner query={query} />
        <FlatList
          data={walks}
          keyExtractor={walk => walk.id}
          renderItem={renderWalk}
          refreshControl={refreshControl}
          ListFooterComponent={footer}
        />
      </View>
    </StackFrame>
  );
}

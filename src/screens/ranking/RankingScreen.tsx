import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { CardSlice } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { TabFrame, useTabBarClearance } from '../../components/layout/TabScreen';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/Skeleton';
import { useRankingQuery } from '../../hooks/rankingQueries';
import { useRefreshControl } from '../../hooks/refreshControl';
import {
  rankingPeriods,
  rankingScopes,
  type RankingPeriod,
  type RankingScope,
} from '../../models/ranking';
import { ListHeading } from './ListHeading';
import { OwnRankBar } from './OwnRankBar';
import { EmptyRanking, RankingBanners } from './RankingMessages';
import { RankRow } from './RankRow';

export function RankingScreen() {
  const { t } = useTranslation(['ranking', 'common']);
  const [period, setPeriod] = useState<RankingPeriod>('week');
  const [scope, setScope] = useState<RankingScope>('overall');
  const [ownBarHeight, setOwnBarHeight] = useState(0);
  const query = useRankingQuery(scope, period);
  const refreshControl = useRefreshControl(query.refetch);
  const tabBarClearance = useTabBarClearance();
  const ranking = query.data;
  const rows = ranking?.rows ?? [];
  // The bar is pinned above the tab bar, unless large text would make it cover the list.
  const maxPinnedHeight = useWindowDimensions().height / 5;
  const isPinned = ranking?.own !== undefined && ownBarHeight <= maxPinnedHeight;
  const listStyles = useMemo(
    () => ({
      // The rows disappear behind the pinned bar.
      frame: { marginBottom: isPinned ? tabBarClearance + ownBarHeight / 2 : 0 },
      content: {
        paddingBottom: isPinned ? ownBarHeight / 2 + 10 : tabBarClearance,
        paddingHorizontal: 12,
      },
    }),
    [isPinned, ownBarHeight, tabBarClearance],
  );

  const ownBar = ranking?.own && (
    <View onLayout={event => setOwnBarHeight(event.nativeEvent.layout.height)}>
      <OwnRankBar row={ranking.own} participantCount={ranking.participantCount} />
    </View>
  );
  const header = (
    <View className="gap-2.5 pb-2.5">
      <SegmentedControl<RankingPeriod>
        label={t('period')}
        choices={rankingPeriods.map(value => ({ value, label: t(`periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      <ChipRow<RankingScope>
        label={t('scope')}
        choices={rankingScopes.map(value => ({ value, label: t(`scopes.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <StaleDataBanner query={query} updatedAt={ranking?.updatedAt} />
      {ranking && <RankingBanners ranking={ranking} period={period} />}
      {!isPinned && ownBar}
    </View>
  );

  return (
    <TabFrame title={t('common:tabs.Ranking')}>
      <View className="flex-1" style={listStyles.frame}>
        <FlatList
          data={rows}
          // Rows have no ID, and neither ranks nor nicknames are unique.
          keyExtractor={(_, index) => String(index)}
          contentContainerStyle={listStyles.content}
          refreshControl={refreshControl}
          ListHeaderComponent={header}
          ListEmptyComponent={
            ranking ? (
              <EmptyRanking ranking={ranking} />
            ) : (
              <QueryFallback query={query} skeleton={<SkeletonRows rowCount={7} />} />
            )
          }
          renderItem={({ item: row, index }) => (
            <CardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
              {index === 0 && ranking && <ListHeading ranking={ranking} scope={scope} />}
              <RankRow row={row} />
            </CardSlice>
          )}
        />
      </View>
      {isPinned && (
        <View className="absolute inset-x-3" style={{ bottom: tabBarClearance }}>
          {ownBar}
        </View>
      )}
    </TabFrame>
  );
}

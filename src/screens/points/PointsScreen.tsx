import Footprints from 'lucide-react-native/icons/footprints';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CardSlice } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { TabFrame, useTabBarClearance } from '../../components/layout/TabScreen';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { SkeletonRows } from '../../components/Skeleton';
import { useFormatter, useToday } from '../../hooks/clock';
import { usePointHistoryQuery, usePointsQuery } from '../../hooks/pointQueries';
import { useRefreshControl } from '../../hooks/refreshControl';
import { getMonth } from '../../models/months';
import { getFiscalYear } from '../../models/points';
import { HistoryRow } from './HistoryRow';
import { SummaryCard } from './SummaryCard';
import { YearEndBanner } from './YearEndBanner';

const getLineMonth = (line: { date: string } | undefined) => line && getMonth(line.date);

export function PointsScreen() {
  const { t } = useTranslation(['points', 'common']);
  const { formatDate } = useFormatter();
  const currentYear = getFiscalYear(useToday());
  const [chosenYear, setChosenYear] = useState<number>();
  const fiscalYear = chosenYear ?? currentYear;
  const pointsQuery = usePointsQuery();
  const historyQuery = usePointHistoryQuery(fiscalYear);
  const refreshControl = useRefreshControl(() =>
    Promise.all([pointsQuery.refetch(), historyQuery.refetch()]),
  );
  const paddingBottom = useTabBarClearance();
  const contentStyle = useMemo(() => ({ paddingBottom, paddingHorizontal: 12 }), [paddingBottom]);
  const summary = pointsQuery.data;
  const lines = historyQuery.data ?? [];

  const header = summary ? (
    <View className="gap-2.5">
      <StaleDataBanner query={pointsQuery} />
      <YearEndBanner summary={summary} />
      {summary.earlierYears.length > 0 && (
        <ChipRow
          label={t('fiscalYears')}
          choices={[summary, ...summary.earlierYears].map(({ fiscalYear: year }) => ({
            value: year,
            label: t('fiscalYear', { year }),
          }))}
          value={fiscalYear}
          onChange={year => setChosenYear(year === currentYear ? undefined : year)}
        />
      )}
      <SummaryCard summary={summary} fiscalYear={fiscalYear} />
    </View>
  ) : (
    <QueryFallback query={pointsQuery} skeleton={<SkeletonRows rowCount={2} />} />
  );
  const emptyContent = historyQuery.data ? (
    <EmptyState icon={Footprints} title={t('empty.title')} message={t('empty.message')} />
  ) : (
    !pointsQuery.isLoadingError && <QueryFallback query={historyQuery} />
  );

  return (
    <TabFrame title={t('common:tabs.Points')}>
      <FlatList
        data={lines}
        keyExtractor={line => line.id}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={<View className="mt-2.5">{emptyContent}</View>}
        ListFooterComponent={<ShowMoreButton query={historyQuery} />}
        onEndReached={() =>
          historyQuery.hasNextPage &&
          !historyQuery.isFetching &&
          !historyQuery.isError &&
          historyQuery.fetchNextPage()
        }
        renderItem={({ item: line, index }) => {
          const startsMonth = getLineMonth(lines[index - 1]) !== getLineMonth(line);
          return (
            <View className={startsMonth ? 'mt-2.5' : ''}>
              <CardSlice
                isFirst={startsMonth}
                isLast={getLineMonth(lines[index + 1]) !== getLineMonth(line)}
              >
                {startsMonth && (
                  <AppText role="heading" variant="heading" className="pt-3">
                    {formatDate(line.date, 'monthYear')}
                  </AppText>
                )}
                <HistoryRow line={line} />
              </CardSlice>
            </View>
          );
        }}
      />
    </TabFrame>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryState';
import { SkeletonBlock } from '../../components/Skeleton';
import { graphs, type GraphDay, type GraphName } from '../../models/records/graphs';
import { GraphView } from './GraphView';
import { MonthPicker } from './MonthPicker';

interface GraphCardProps {
  graphName: GraphName;
  month: string;
  onMonthChange(month: string): void;
  query: UseQueryResult;
  days: GraphDay[];
}

export function GraphCard({ onMonthChange, ...contentProps }: GraphCardProps) {
  return (
    <Card className="gap-2">
      <MonthPicker month={contentProps.month} onChange={onMonthChange} />
      <GraphContent {...contentProps} />
    </Card>
  );
}

function GraphContent({ graphName, month, query, days }: Omit<GraphCardProps, 'onMonthChange'>) {
  const { t } = useTranslation('records');
  const { shape } = graphs[graphName];
  const lastDay = days.at(-1);
  if (lastDay && !query.isPending) {
    return <GraphView key={`${graphName} ${month}`} {...{ graphName, month, days, lastDay }} />;
  }
  if (!query.data) {
    return query.error ? (
      <View className="-m-4 mt-0">
        <QueryFallback query={query} />
      </View>
    ) : (
      <GraphSkeleton />
    );
  }
  return (
    <View className="-m-4 mt-0">
      <EmptyState
        icon={shape === 'bar' ? ChartColumn : ChartLine}
        title={t('empty.title')}
        message={t(`empty.${shape}`)}
      />
    </View>
  );
}

function GraphSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3 pt-1">
      <SkeletonBlock className="h-10 w-1/2" />
      <SkeletonBlock className="h-4 w-1/3" />
      <SkeletonBlock className="h-48" />
      <SkeletonBlock className="h-16" />
    </View>
  );
}

import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ChipRow } from '../../components/ChipRow';
import { TabScreen } from '../../components/layout/TabScreen';
import { ListRow } from '../../components/ListRow';
import { useDailyActivity } from '../../hooks/activityQueries';
import { useFormatter, useToday } from '../../hooks/clock';
import { useHealthRecords } from '../../hooks/healthRecordQueries';
import { useAccount } from '../../hooks/services';
import { getMonth, getMonthEnd, getMonthStart } from '../../models/months';
import { graphNames, graphs, toActivityDays, toBodyDays } from '../../models/records/graphs';
import type { TabParams } from '../../navigation/routes';
import { GraphCard } from './GraphCard';
import { MonthStatusBanner } from './MonthStatusBanner';
import { UnsentBadge } from './UnsentBadge';
import { useValueText } from './valueText';

/** The graph and the month are route parameters, so that Health Entry can show what it saved. */
export function RecordsScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Records'>) {
  const { t } = useTranslation(['records', 'common']);
  const rootNavigation = useNavigation();
  const { synchronize } = useAccount();
  const currentMonth = getMonth(useToday());
  const { graphName = 'steps', month = currentMonth } = route.params ?? {};
  const graph = graphs[graphName];
  // Both are loaded for any graph, so that a month once viewed has all its graphs offline.
  const activity = useDailyActivity(getMonthStart(month), getMonthEnd(month));
  const health = useHealthRecords(month);
  const { query, days } =
    graph.shape === 'bar'
      ? { query: activity.query, days: toActivityDays(activity.days, graph) }
      : { query: health.query, days: toBodyDays(health.records, graph) };

  return (
    <TabScreen
      title={t('common:tabs.Records')}
      onRefresh={() =>
        Promise.all([synchronize(), activity.query.refetch(), health.query.refetch()])
      }
    >
      <ChipRow
        label={t('chooseGraph')}
        choices={graphNames.map(value => ({ value, label: t(`graphs.${value}`) }))}
        value={graphName}
        onChange={chosenName => navigation.setParams({ graphName: chosenName })}
      />
      <MonthStatusBanner query={query} hasData={days.length > 0} />
      <GraphCard
        {...{ graphName, month, query, days }}
        onMonthChange={chosenMonth => navigation.setParams({ month: chosenMonth })}
      />
      <LatestRecordRow currentMonth={currentMonth} />
      <Button label={t('add')} icon={Plus} onPress={() => rootNavigation.navigate('HealthEntry')} />
    </TabScreen>
  );
}

function LatestRecordRow({ currentMonth }: { currentMonth: string }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { listReadings } = useValueText();
  const { latest } = useHealthRecords(currentMonth);
  if (!latest) {
    return null;
  }
  const month = getMonth(latest.date);
  const hasPressure = latest.systolic !== undefined || latest.diastolic !== undefined;
  const readings = listReadings(hasPressure ? { ...latest, bmi: undefined } : latest).slice(0, 2);
  const date = formatDate(latest.date, month === currentMonth ? 'dayMonth' : 'full');
  return (
    <RowCard>
      <ListRow
        icon={HeartPulse}
        title={readings.map(reading => reading.text).join(' · ')}
        subtitle={t('latest', { date })}
        trailing={<UnsentBadge status={latest.unsentStatus} />}
        onPress={() => navigation.navigate('HealthEntry', { listMonth: month })}
      />
    </RowCard>
  );
}

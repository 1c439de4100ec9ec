import IdCard from 'lucide-react-native/icons/id-card';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/layout/TabScreen';
import { useDailyActivity } from '../../hooks/activityQueries';
import { useClockValue, useToday } from '../../hooks/clock';
import { useAccount, useServices } from '../../hooks/services';
import { addDays, getWeekStart, toWallClock } from '../../models/dates';
import { RecoverySuggestion } from '../account/RecoverySuggestion';
import { NoticeBell } from '../notices/NoticeBell';
import { WalkStatusCard } from '../walks/WalkStatusCard';
import { BalanceCard } from './BalanceCard';
import { HomeBanners } from './HomeBanners';
import { Shortcuts } from './Shortcuts';
import { StepSourceCard } from './StepSourceCard';
import { TodayCard } from './TodayCard';
import { WeekCard } from './WeekCard';

function getPartOfDay(hour: number) {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { clock } = useServices();
  const { synchronize, queryClient } = useAccount();
  const today = useToday();
  const weekStart = getWeekStart(today);
  const { days } = useDailyActivity(weekStart, addDays(weekStart, 6), { startsEmpty: true });
  const partOfDay = useClockValue(() =>
    getPartOfDay(toWallClock(clock.now(), clock.getUtcOffsetMinutes()).hour()),
  );

  const actions = (
    <>
      <IconButton
        icon={IdCard}
        label={t('memberCard')}
        onPress={() => navigation.navigate('MemberCard')}
      />
      <NoticeBell />
    </>
  );
  return (
    <TabScreen
      title={t(`greeting.${partOfDay}`)}
      actions={actions}
      onRefresh={() => Promise.all([synchronize(), queryClient.invalidateQueries()])}
    >
      <HomeBanners />
      <WalkStatusCard />
      <TodayCard activity={days.find(day => day.date === today)} />
      <StepSourceCard />
      <BalanceCard />
      <Shortcuts />
      <WeekCard weekStart={weekStart} today={today} days={days} />
      <RecoverySuggestion />
    </TabScreen>
  );
}

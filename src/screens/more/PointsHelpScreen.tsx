import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StackScreen } from '../../components/layout/StackScreen';
import { TopicCard } from '../../components/TopicCard';
import { maxStepPointsPerDay, stepsPerPoint } from '../../models/points';

const topics = [
  { name: 'events', icon: CalendarCheck },
  { name: 'checkups', icon: Stethoscope },
  { name: 'exchange', icon: Gift },
  { name: 'expiry', icon: Hourglass },
] as const;

function StepPointTable() {
  const { t } = useTranslation(['more', 'common']);
  const pointCounts = Array.from({ length: maxStepPointsPerDay }, (_, index) => index + 1);
  return (
    <View className="gap-2 rounded-control bg-background p-3">
      {pointCounts.map(count => (
        <View key={count} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <AppText>{t('pointsHelp.stepCount', { steps: count * stepsPerPoint })}</AppText>
          <AppText weight="medium">{t('common:points', { count })}</AppText>
        </View>
      ))}
    </View>
  );
}

export function PointsHelpScreen() {
  const { t } = useTranslation('more');
  return (
    <StackScreen title={t('pointsHelp.title')}>
      <TopicCard icon={Footprints} {...t('pointsHelp.steps', { returnObjects: true })}>
        <StepPointTable />
      </TopicCard>
      {topics.map(({ name, icon }) => (
        <TopicCard key={name} icon={icon} {...t(`pointsHelp.${name}`, { returnObjects: true })} />
      ))}
    </StackScreen>
  );
}

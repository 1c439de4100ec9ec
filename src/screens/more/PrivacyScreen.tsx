import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Landmark from 'lucide-react-native/icons/landmark';
import Trash from 'lucide-react-native/icons/trash-2';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '../../components/layout/StackScreen';
import { TopicCard } from '../../components/TopicCard';

const topics = [
  { name: 'stored', icon: Database },
  { name: 'phone', icon: HeartPulse },
  { name: 'residents', icon: Trophy },
  { name: 'staff', icon: Landmark },
  { name: 'others', icon: Globe },
  { name: 'deletion', icon: Trash },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('more');
  return (
    <StackScreen title={t('privacy.title')}>
      {topics.map(({ name, icon }) => (
        <TopicCard key={name} icon={icon} {...t(`privacy.${name}`, { returnObjects: true })} />
      ))}
    </StackScreen>
  );
}

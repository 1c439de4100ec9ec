import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { PermissionButton } from '../../components/PermissionButton';
import { TopicCard } from '../../components/TopicCard';
import { usePermissionStatus } from '../../hooks/permissions';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffCard() {
  const { t } = useTranslation('notices');
  const status = usePermissionStatus('notifications');
  if (status !== 'denied' && status !== 'undetermined') {
    return null;
  }
  return (
    <TopicCard icon={BellOff} tone="warning" title={t('off.title')} body={t('off.message')}>
      <PermissionButton name="notifications" />
    </TopicCard>
  );
}

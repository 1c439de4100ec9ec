import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PermissionButton } from '../../components/PermissionButton';
import { usePermissionStatus } from '../../hooks/permissions';

/** Renders nothing while notifications are allowed. */
export function NotificationsOffCard() {
  const { t } = useTranslation('notices');
  const status = usePermissionStatus('notifications');
  if (status !== 'denied' && status !== 'undetermined') {
    return null;
  }
  return (
    <Card className="gap-1 pt-1.5">
      <ListRow
        icon={BellOff}
        iconTone="warning"
        title={t('off.title')}
        subtitle={t('off.message')}
      />
      <PermissionButton name="notifications" />
    </Card>
  );
}

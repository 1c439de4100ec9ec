import Bell from 'lucide-react-native/icons/bell';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { PermissionButton } from '../../components/PermissionButton';
import { usePermissionStatus } from '../../hooks/permissions';
import { isAllowed } from '../../lib/permissions';

export const permissionOrder = [
  'health',
  'motion',
  'location',
  'backgroundLocation',
  'notifications',
] as const;
export type SetupPermission = (typeof permissionOrder)[number];

export const permissionIcons = {
  health: HeartPulse,
  motion: Footprints,
  location: MapPin,
  backgroundLocation: Route,
  notifications: Bell,
};

export function PermissionCard({ name }: { name: SetupPermission }) {
  const { t } = useTranslation('onboarding');
  const status = usePermissionStatus(name) ?? 'undetermined';
  const title = t(`permissions.${name}.name`);
  return (
    <View role="group" aria-label={title} className="rounded-card bg-surface px-4 py-1">
      <ListRow
        icon={permissionIcons[name]}
        title={title}
        trailing={
          <Badge
            label={t(`permissions.status.${status}`)}
            tone={isAllowed(status) ? 'success' : 'warning'}
          />
        }
      />
      {!isAllowed(status) && (
        <View className="gap-3 pb-3">
          <AppText tone="textMuted">{t(`permissions.${name}.without`)}</AppText>
          {status !== 'unavailable' && <PermissionButton name={name} />}
        </View>
      )}
    </View>
  );
}

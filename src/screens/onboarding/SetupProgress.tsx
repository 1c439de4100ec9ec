import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { permissionOrder, type SetupPermission } from './PermissionCard';

export function SetupProgress({ current }: { current: SetupPermission }) {
  const { t } = useTranslation('onboarding');
  const position = permissionOrder.indexOf(current) + 1;
  return (
    <View className="gap-2 px-3 pb-1">
      <AppText tone="textMuted">
        {t('permissions.progress', { position, total: permissionOrder.length })}
      </AppText>
      <View className="flex-row gap-1.5">
        {permissionOrder.map((name, index) => (
          <View
            key={name}
            className={`h-1.5 flex-1 rounded-full ${index < position ? 'bg-primary' : 'bg-border'}`}
          />
        ))}
      </View>
    </View>
  );
}

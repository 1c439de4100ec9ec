import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { PermissionButton } from '../../components/PermissionButton';
import { usePermissionStatus } from '../../hooks/permissions';
import { useAccount, useServices } from '../../hooks/services';
import { isAllowed } from '../../lib/permissions';

/** Says how to fix counting when the health store supplies no steps. */
export function StepSourceCard() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { platform } = useServices().device;
  const health = usePermissionStatus('health');
  const motion = usePermissionStatus('motion');
  const isStoreEmpty = useStore(useAccount().stepSync.log, log => log.isHealthStoreEmpty);
  if (health === undefined || (isAllowed(health) && !isStoreEmpty)) {
    return null;
  }

  const hasNoStore = health === 'unavailable';
  const accessCause = health === 'needsInstall' ? 'needsInstall' : 'noAccess';
  const cause = isAllowed(health) ? 'empty' : accessCause;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile glyph={HeartPulse} tone="warning" />
        <AppText role="heading" variant="heading" className="flex-1">
          {isAllowed(motion) ? t('stepSource.sensorOnly') : t('stepSource.none')}
        </AppText>
      </View>
      <AppText tone="textMuted">
        {t(`stepSource.${hasNoStore ? 'noStore' : cause}`, {
          store: t(`stepSource.store.${platform}`),
        })}
      </AppText>
      {!hasNoStore && <PermissionButton name="health" />}
      {hasNoStore && (motion === 'denied' || motion === 'undetermined') && (
        <PermissionButton name="motion" />
      )}
      <Button
        label={t('stepSource.help')}
        variant="plain"
        onPress={() => navigation.navigate('StepsHelp')}
      />
    </Card>
  );
}

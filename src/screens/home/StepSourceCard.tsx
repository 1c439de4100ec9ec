import { useNavigation } from '@react-navigation/native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { PermissionButton } from '../../components/PermissionButton';
import { TopicCard } from '../../components/TopicCard';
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
    <TopicCard
      icon={HeartPulse}
      tone="warning"
      title={isAllowed(motion) ? t('stepSource.sensorOnly') : t('stepSource.none')}
      body={t(`stepSource.${hasNoStore ? 'noStore' : cause}`, {
        store: t(`stepSource.store.${platform}`),
      })}
    >
      {!hasNoStore && <PermissionButton name="health" />}
      {hasNoStore && (motion === 'denied' || motion === 'undetermined') && (
        <PermissionButton name="motion" />
      )}
      <Button
        label={t('stepSource.help')}
        variant="plain"
        onPress={() => navigation.navigate('StepsHelp')}
      />
    </TopicCard>
  );
}

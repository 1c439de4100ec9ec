import BatteryLow from 'lucide-react-native/icons/battery-low';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/layout/StackScreen';
import { TopicCard } from '../../components/TopicCard';
import { useDeviceFlag, useServices } from '../../hooks/services';
import type { ScreenProps } from '../../navigation/routes';

export function StepsHelpScreen({ navigation }: ScreenProps<'StepsHelp'>) {
  const { t } = useTranslation(['more', 'common']);
  const { platform } = useServices().device;
  const isLowPower = useDeviceFlag('isLowPower');
  return (
    <StackScreen title={t('stepsHelp.title')}>
      {isLowPower && <Banner icon={BatteryLow} message={t('common:lowPower')} />}
      <TopicCard icon={ShieldCheck} {...t('stepsHelp.permissions', { returnObjects: true })}>
        <Button
          label={t('stepsHelp.checkPermissions')}
          variant="secondary"
          onPress={() => navigation.navigate('Permissions')}
        />
      </TopicCard>
      <TopicCard
        icon={HeartPulse}
        {...t(`stepsHelp.healthStore.${platform}`, { returnObjects: true })}
      />
      <TopicCard
        icon={BatteryLow}
        {...t(`stepsHelp.powerSaving.${platform}`, { returnObjects: true })}
      />
      <TopicCard icon={RefreshCw} {...t('stepsHelp.openApp', { returnObjects: true })} />
      <TopicCard icon={Footprints} {...t('stepsHelp.notCounted', { returnObjects: true })} />
      <TopicCard icon={MapPin} {...t('stepsHelp.gps', { returnObjects: true })} />
    </StackScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useOutboxEntries } from '../../hooks/outbox';
import { usePointsQuery } from '../../hooks/pointQueries';
import { useProfile } from '../../hooks/profileQueries';
import { useDeviceFlag } from '../../hooks/services';
import { YearEndBanner } from '../points/YearEndBanner';

export function HomeBanners() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const isLowPower = useDeviceFlag('isLowPower');
  const isOnline = useDeviceFlag('isOnline');
  const { suspended } = useProfile();
  const pointsQuery = usePointsQuery();
  const rejectedCount = useOutboxEntries().filter(entry => entry.rejection).length;
  return (
    <>
      {suspended && (
        <Banner icon={CircleAlert} {...t('common:errors.suspended', { returnObjects: true })} />
      )}
      {isLowPower && <Banner icon={BatteryLow} message={t('common:lowPower')} />}
      {!isOnline && <Banner icon={WifiOff} message={t('offline')} />}
      {isOnline && pointsQuery.isError && (
        <Banner icon={CloudOff} message={t('unreachable')} onPress={pointsQuery.refetch} />
      )}
      {rejectedCount > 0 && (
        <Banner
          icon={CircleAlert}
          message={t('unsent.banner', { count: rejectedCount })}
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      )}
      {pointsQuery.data && !suspended && <YearEndBanner summary={pointsQuery.data} />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import History from 'lucide-react-native/icons/history';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { StackFrame } from '../../components/layout/StackScreen';
import { useDeviceFlag } from '../../hooks/services';

/** Scrolls when its cards need more room than there is, and otherwise lets the map fill the rest. */
export function MapScrollView({ children }: PropsWithChildren) {
  return <ScrollView contentContainerClassName="grow gap-2.5 px-3">{children}</ScrollView>;
}

/** The frame of the screens on which a walk is started and recorded. */
export function WalkFrame({
  title,
  footer,
  children,
}: PropsWithChildren<{ title: string; footer?: ReactNode }>) {
  const { t } = useTranslation(['walks', 'common']);
  const navigation = useNavigation();
  const isLowPower = useDeviceFlag('isLowPower');
  const historyButton = (
    <IconButton
      icon={History}
      label={t('history.title')}
      variant="background"
      onPress={() => navigation.navigate('WalkHistory')}
    />
  );
  return (
    <StackFrame title={title} action={historyButton} footer={footer}>
      <MapScrollView>
        {isLowPower && <Banner icon={BatteryLow} message={t('common:lowPower')} />}
        {children}
      </MapScrollView>
    </StackFrame>
  );
}

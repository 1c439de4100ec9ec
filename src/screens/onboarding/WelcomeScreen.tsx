import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../navigation/routes';

const benefits = [
  { name: 'steps', icon: Footprints },
  { name: 'events', icon: CalendarCheck },
  { name: 'rewards', icon: Gift },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <GradientScreen>
      <View className="grow justify-center gap-8 pb-6">
        <View className="items-center gap-2">
          <AppLogo />
          <AppText role="heading" variant="appName" className="mt-2 text-center">
            {t('common:appName')}
          </AppText>
          <AppText variant="heading" weight="regular" className="text-center">
            {t('welcome.tagline')}
          </AppText>
        </View>
        <RowCard>
          {benefits.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`welcome.${name}.title`)}
              subtitle={t(`welcome.${name}.detail`)}
            />
          ))}
        </RowCard>
      </View>
      <Button label={t('welcome.start')} onPress={() => navigation.navigate('Register')} />
      <Button
        label={t('welcome.transfer')}
        variant="surface"
        onPress={() => navigation.navigate('EnterTransferCode')}
      />
    </GradientScreen>
  );
}

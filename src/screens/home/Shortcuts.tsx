import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Route from 'lucide-react-native/icons/route';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/Icon';
import { useDeviceFlag } from '../../hooks/services';

const shortcuts = [
  { screen: 'WalkingCourse', icon: Route },
  { screen: 'MallWalking', icon: Store },
  { screen: 'Events', icon: CalendarCheck },
] as const;

export function Shortcuts() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isLargeText = useDeviceFlag('isLargeText');
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {shortcuts.map(({ screen, icon }) => (
        <Pressable
          key={screen}
          role="button"
          onPress={() => navigation.navigate(screen)}
          className="min-w-[30%] max-w-full grow items-center gap-2 rounded-card bg-surface px-2 py-3 active:opacity-70"
        >
          <IconTile glyph={icon} />
          <AppText tone={isLargeText ? 'primary' : 'text'} className="text-center">
            {t(`shortcuts.${screen}`)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

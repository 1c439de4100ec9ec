import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Coins from 'lucide-react-native/icons/coins';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { Icon, type IconGlyph } from '../components/Icon';
import { tabBarHeight, useTabBarOffset } from '../components/layout/TabScreen';
import type { TabParams } from './routes';

type TabName = keyof TabParams;

const icons: Record<TabName, IconGlyph> = {
  Home: House,
  Records: ChartColumn,
  Ranking: Trophy,
  Points: Coins,
  More: Menu,
};
const barStyle = { height: tabBarHeight, boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)' };
const pressedScale = 0.86;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const bottom = useTabBarOffset();
  return (
    <View
      role="tablist"
      className="absolute inset-x-3 flex-row rounded-full border border-border bg-surface px-2"
      style={[barStyle, { bottom }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

function Tab({
  name,
  isSelected,
  onPress,
}: {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const tone = isSelected ? 'primary' : 'textMuted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      onPressIn={() => scale.set(withSpring(pressedScale))}
      onPressOut={() => scale.set(withSpring(1))}
      className="grow items-center justify-center"
    >
      <Animated.View style={animatedStyle}>
        <View className="min-w-12 items-center gap-1">
          <Icon glyph={icons[name]} color={tone} size={24} />
          <AppText
            variant="micro"
            tone={tone}
            weight={isSelected ? 'semibold' : 'regular'}
            numberOfLines={1}
          >
            {t(`tabs.${name}`)}
          </AppText>
        </View>
      </Animated.View>
    </Pressable>
  );
}

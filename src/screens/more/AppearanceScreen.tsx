import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceList } from '../../components/form/ChoiceList';
import { Field } from '../../components/form/Field';
import { StackScreen } from '../../components/layout/StackScreen';
import { useServices } from '../../hooks/services';
import { getPalette, themeColors, type ThemeColor } from '../../themes/palettes';
import { useTheme } from '../../themes/ThemeProvider';
import { ThemePreview } from './ThemePreview';

const modes = [
  { value: 'system', icon: Smartphone },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

function ColorSwatch({ themeColor }: { themeColor: ThemeColor }) {
  const { graphic, graphicEnd } = getPalette(themeColor, useTheme().scheme);
  return (
    <View aria-hidden>
      <Svg width={32} height={32} viewBox="-1 -1 2 2">
        <Circle r={1} fill={graphic} />
        <Path d="M0.707 -0.707 A1 1 0 0 1 -0.707 0.707 Z" fill={graphicEnd} />
      </Svg>
    </View>
  );
}

export function AppearanceScreen() {
  const { t } = useTranslation('more');
  const { preferences } = useServices();
  const { colorMode, themeColor } = useStore(preferences);
  return (
    <StackScreen title={t('appearance.title')}>
      <ThemePreview />
      <Card>
        <Field label={t('appearance.color')}>
          <ChoiceList
            label={t('appearance.color')}
            choices={themeColors.map(value => ({
              value,
              label: t(`appearance.colors.${value}`),
              leading: <ColorSwatch themeColor={value} />,
            }))}
            value={themeColor}
            onChange={value => preferences.update({ themeColor: value })}
          />
        </Field>
      </Card>
      <Card>
        <Field label={t('appearance.mode')}>
          <ChoiceList
            label={t('appearance.mode')}
            choices={modes.map(mode => ({ ...mode, label: t(`appearance.modes.${mode.value}`) }))}
            value={colorMode}
            onChange={value => preferences.update({ colorMode: value })}
          />
        </Field>
      </Card>
      <AppText variant="caption" tone="textMuted" className="px-3">
        {t('appearance.textSize')}
      </AppText>
    </StackScreen>
  );
}

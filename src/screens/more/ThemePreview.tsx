import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { GradientBackground } from '../../components/layout/GradientBackground';

/** A miniature of a tab in the current theme. */
export function ThemePreview() {
  const { t } = useTranslation('more');
  return (
    <View className="flex-row overflow-hidden rounded-card">
      <GradientBackground>
        <View className="gap-3 p-4">
          <AppText variant="title">{t('appearance.preview.title')}</AppText>
          <Card className="gap-3">
            <View className="flex-row items-center gap-3">
              <IconTile glyph={Footprints} />
              <AppText tone="primary" weight="medium" className="flex-1">
                {t('appearance.preview.text')}
              </AppText>
            </View>
            <View className="h-2.5 rounded-full bg-primaryContainer">
              <View className="h-2.5 w-[70%] rounded-full bg-primary" />
            </View>
          </Card>
        </View>
      </GradientBackground>
    </View>
  );
}

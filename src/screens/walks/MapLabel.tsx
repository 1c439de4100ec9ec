import Footprints from 'lucide-react-native/icons/footprints';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';

const appearances = {
  good: { icon: LocateFixed, tone: 'success' },
  weak: { icon: LocateOff, tone: 'warning' },
  searching: { icon: Locate, tone: 'textMuted' },
  paused: { icon: Pause, tone: 'warning' },
  countingSteps: { icon: Footprints, tone: 'success' },
  inside: { icon: MapPinCheck, tone: 'success' },
  outside: { icon: MapPinOff, tone: 'warning' },
  unknown: { icon: Locate, tone: 'textMuted' },
} as const;

export function MapLabel({ status }: { status: keyof typeof appearances }) {
  const { t } = useTranslation('walks');
  const { icon, tone } = appearances[status];
  return (
    <View
      accessible
      aria-live="polite"
      className="max-w-full flex-row items-center gap-2 rounded-sheet bg-surface px-3 py-2"
    >
      <Icon glyph={icon} color={tone} size={18} />
      <AppText tone={tone} weight="medium" variant="compactBody" className="shrink">
        {t(`map.${status}`)}
      </AppText>
    </View>
  );
}

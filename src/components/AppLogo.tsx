import Footprints from 'lucide-react-native/icons/footprints';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

const size = 96;

/** The app icon. Its colors are the same in every theme. */
export function AppLogo() {
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Defs>
          <LinearGradient id="logo" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor="#0068C9" />
            <Stop offset="1" stopColor="#2FC9DC" />
          </LinearGradient>
        </Defs>
        <Rect width={size} height={size} rx={26} fill="url(#logo)" />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Footprints color="white" size={56} />
      </View>
    </View>
  );
}

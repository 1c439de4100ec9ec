import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useDeviceFlag, useNativeViews } from '../../hooks/services';
import { parseQrPayload, type CheckinCode } from '../../models/checkinCode';

export interface ViewfinderProps {
  isPaused: boolean;
  isPending: boolean;
  onScan(checkinCode: CheckinCode): void;
  onCameraError(): void;
}

const cornersPath =
  'M18 32v-8a6 6 0 0 1 6-6h8 M68 18h8a6 6 0 0 1 6 6v8 M82 68v8a6 6 0 0 1-6 6h-8 M32 82h-8a6 6 0 0 1-6-6v-8';

export function Viewfinder({ isPaused, isPending, onScan, onCameraError }: ViewfinderProps) {
  const { t } = useTranslation('events');
  const { QrScanner } = useNativeViews();
  const isForeground = useDeviceFlag('isForeground');
  const isFocused = useIsFocused();
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  // Scanning goes on after another QR code, because posters often hang side by side.
  function handleScan(payload: string) {
    const checkinCode = parseQrPayload(payload);
    setHasSeenOtherCode(!checkinCode);
    if (checkinCode) {
      onScan(checkinCode);
    }
  }

  const idleHint = hasSeenOtherCode ? 'otherCode' : 'aim';
  return (
    <Card className="gap-4">
      <View className="aspect-square overflow-hidden rounded-control bg-black">
        <QrScanner
          isActive={isForeground && isFocused && !isPaused}
          onScan={handleScan}
          onError={onCameraError}
        />
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path
              d={cornersPath}
              fill="none"
              stroke="black"
              strokeOpacity={0.3}
              strokeWidth={2.6}
              strokeLinecap="round"
            />
            <Path
              d={cornersPath}
              fill="none"
              stroke="white"
              strokeWidth={1.6}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        {isPending && (
          <View aria-hidden className="absolute inset-0 justify-center bg-black/50">
            <ActivityIndicator size="large" color="white" />
          </View>
        )}
      </View>
      <AppText
        aria-live="polite"
        weight="medium"
        tone={hasSeenOtherCode ? 'warning' : 'text'}
        className="text-center"
      >
        {t(`scan.${isPending ? 'pending' : idleHint}`)}
      </AppText>
    </Card>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { PopIn } from '../../components/PopIn';
import { useDeviceFlag } from '../../hooks/services';

/** How far stepPoints has risen since Home was last in view. 0 while it is out of view. */
function useNewPoints(stepPoints: number): number {
  const isFocused = useIsFocused();
  const isVisible = useDeviceFlag('isForeground') && isFocused;
  const [wasVisible, setWasVisible] = useState(isVisible);
  const [seenPoints, setSeenPoints] = useState(stepPoints);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
  }
  // stepPoints falls when a new day starts.
  if ((wasVisible && !isVisible) || stepPoints < seenPoints) {
    setSeenPoints(stepPoints);
  }
  return isVisible ? Math.max(stepPoints - seenPoints, 0) : 0;
}

/** Marks newly earned step points inside the ring, until the resident leaves Home. */
export function EarnedPointsBadge({ stepPoints }: { stepPoints: number }) {
  const { t } = useTranslation('home');
  const count = useNewPoints(stepPoints);
  useEffect(() => {
    if (count > 0) {
      AccessibilityInfo.announceForAccessibility(t('today.earnedAnnouncement', { count }));
    }
  }, [count, t]);

  if (count === 0) {
    return null;
  }
  return (
    <PopIn key={count}>
      <View className="rounded-full bg-successContainer px-2">
        <AppText variant="compactBody" weight="medium" tone="success">
          {t('today.earned', { count })}
        </AppText>
      </View>
    </PopIn>
  );
}

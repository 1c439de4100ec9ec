import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useLocationState } from '../../hooks/location';
import { useRecorderState, useStartWalk, useSummaryOnFinish } from '../../hooks/walkRecorder';
import { ActiveWalkView } from './ActiveWalkView';
import { LocationAccessCard } from './LocationAccessCard';
import { MapLabel } from './MapLabel';
import { BackgroundLocationNote, MotionNote } from './PreparationNotes';
import { WalkFrame } from './WalkFrame';
import { WalkMap } from './WalkMap';

export function WalkingCourseScreen() {
  const { t } = useTranslation('walks');
  const walk = useRecorderState(state => state.walk);
  const location = useLocationState();
  const startWalk = useStartWalk();
  useSummaryOnFinish();
  if (walk) {
    return <ActiveWalkView walk={walk} location={location} />;
  }

  const isReady = location.access === 'ready';
  return (
    <WalkFrame
      title={t('course.title')}
      footer={
        <Button
          label={t('start')}
          icon={Play}
          isDisabled={!isReady}
          onPress={() => startWalk(null)}
        />
      }
    >
      <LocationAccessCard access={location.access} />
      <WalkMap
        position={location.fix?.position}
        emptyMessage={isReady ? t('map.waiting') : t('map.preview')}
      >
        {isReady && <MapLabel status={location.signal} />}
      </WalkMap>
      {isReady && <BackgroundLocationNote />}
      {isReady && <MotionNote />}
      <Card className="gap-1">
        <AppText role="heading" variant="heading">
          {t('course.introTitle')}
        </AppText>
        <AppText tone="textMuted">{t('course.intro')}</AppText>
      </Card>
    </WalkFrame>
  );
}

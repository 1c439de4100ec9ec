import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import type { GpsSignal, LocationState } from '../../hooks/location';
import { useLiveTotals, useRecorderState } from '../../hooks/walkRecorder';
import { listPoints } from '../../lib/walks/chunkedRoute';
import type { ActiveWalk } from '../../models/walk/activeWalk';
import { LocationAccessCard } from './LocationAccessCard';
import { MapLabel } from './MapLabel';
import { BackgroundLocationNote } from './PreparationNotes';
import { TotalsCard } from './TotalsCard';
import { WalkControls } from './WalkControls';
import { WalkFrame } from './WalkFrame';
import { WalkMap } from './WalkMap';

/** A course or mall walk in progress. */
export function ActiveWalkView({ walk, location }: { walk: ActiveWalk; location: LocationState }) {
  const { t } = useTranslation('walks');
  const chunkedRoute = useRecorderState(state => state.route);
  const storageError = useRecorderState(state => state.storageError);
  const route = useMemo(() => listPoints(chunkedRoute), [chunkedRoute]);
  const totals = useLiveTotals(walk);
  const isPaused = walk.pauseReason !== null;
  const recordingStatus = walk.mall ? 'countingSteps' : location.signal;

  return (
    <WalkFrame
      title={walk.mall ? t('mall.title') : t('course.title')}
      footer={<WalkControls isPaused={isPaused} canResume={location.access === 'ready'} />}
    >
      <ErrorBanner error={storageError} />
      <LocationAccessCard access={location.access} />
      <WalkBanner walk={walk} signal={location.signal} />
      <WalkMap
        route={route}
        boundary={walk.mall?.boundary}
        position={location.fix?.position}
        emptyMessage={t('map.waiting')}
      >
        <MapLabel status={isPaused ? 'paused' : recordingStatus} />
      </WalkMap>
      <TotalsCard totals={totals} isMallWalk={walk.mall !== null} />
      {walk.pauseReason === 'background' && <BackgroundLocationNote />}
    </WalkFrame>
  );
}

function WalkBanner({ walk, signal }: { walk: ActiveWalk; signal: GpsSignal }) {
  const { t } = useTranslation('walks');
  if (walk.pauseReason) {
    return (
      walk.pauseReason !== 'manual' && (
        <Banner icon={Pause} message={t(`paused.${walk.pauseReason}`)} />
      )
    );
  }
  if (walk.mall) {
    return (
      walk.outsideMallSinceMs !== null && <Banner icon={MapPinOff} message={t('mall.leaving')} />
    );
  }
  const message = walk.tracker.odometer.isPedometerActive
    ? t('weakSignal.withSteps')
    : t('weakSignal.withoutSteps');
  return signal === 'weak' && <Banner icon={LocateOff} message={message} />;
}

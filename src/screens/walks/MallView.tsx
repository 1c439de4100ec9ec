import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Play from 'lucide-react-native/icons/play';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { showToast } from '../../components/Toast';
import { useClockValue } from '../../hooks/clock';
import type { LocationState } from '../../hooks/location';
import { useMallMembershipMutation } from '../../hooks/mallQueries';
import { useServices } from '../../hooks/services';
import { useStartWalk } from '../../hooks/walkRecorder';
import { toWallClock } from '../../models/dates';
import { getMallPresence, isMallOpen } from '../../models/walk/mall';
import { toPositions } from '../../models/walk/payload';
import { LeaveMallButton } from './LeaveMallButton';
import { LocationAccessCard } from './LocationAccessCard';
import { MallCard } from './MallCard';
import { MapLabel } from './MapLabel';
import { BackgroundLocationNote, MotionNote } from './PreparationNotes';
import { WalkFrame } from './WalkFrame';
import { WalkMap } from './WalkMap';

interface MallViewProps {
  mall: Schemas['Mall'];
  location: LocationState;
}

/** One mall before a walk. children go above it. */
export function MallView({ mall, location, children }: PropsWithChildren<MallViewProps>) {
  const { t } = useTranslation('walks');
  const { clock } = useServices();
  const startWalk = useStartWalk();
  const membership = useMallMembershipMutation(mall.id);
  const boundary = useMemo(() => toPositions(mall.boundary), [mall.boundary]);
  const isOpen = useClockValue(() =>
    isMallOpen(mall, toWallClock(clock.now(), clock.getUtcOffsetMinutes()).format('HH:mm')),
  );
  const presence = location.fix ? getMallPresence(location.fix, boundary) : 'unknown';
  const isLocating = mall.joined && location.access === 'ready';

  const footer = mall.joined ? (
    <Button
      label={t('start')}
      icon={Play}
      isDisabled={!isOpen || presence !== 'inside'}
      onPress={() => startWalk({ id: mall.id, boundary })}
    />
  ) : (
    <>
      <ErrorBanner error={membership.error} />
      <Button
        label={t('mall.join')}
        isPending={membership.isPending}
        onPress={() =>
          membership.mutate(true, { onSuccess: () => showToast(t('mall.joinedToast')) })
        }
      />
    </>
  );
  return (
    <WalkFrame title={t('mall.title')} footer={footer}>
      {children}
      {mall.joined && <LocationAccessCard access={location.access} />}
      {mall.joined && !isOpen && (
        <Banner icon={Clock} message={t('mall.closedAdvice', { time: mall.opensAt })} />
      )}
      {isLocating && isOpen && presence === 'outside' && (
        <Banner icon={MapPinOff} tone="primary" message={t('mall.outsideAdvice')} />
      )}
      <WalkMap
        boundary={boundary}
        position={presence === 'inside' ? location.fix?.position : undefined}
      >
        {isLocating && <MapLabel status={presence} />}
      </WalkMap>
      <MallCard mall={mall} isOpen={isOpen} />
      {isLocating && <MotionNote />}
      {isLocating && <BackgroundLocationNote />}
      {mall.joined && <LeaveMallButton mallId={mall.id} />}
    </WalkFrame>
  );
}

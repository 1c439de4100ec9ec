import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useLiveTotals, useRecorderState } from '../../hooks/walkRecorder';
import { getWalkScreen, type ActiveWalk } from '../../models/walk/activeWalk';
import { formatDuration, formatKilometers } from './formatTotals';

/** Home's link to the walk in progress, or to one that has ended by itself. */
export function WalkStatusCard() {
  const { t } = useTranslation('walks');
  const navigation = useNavigation();
  const walk = useRecorderState(state => state.walk);
  const finished = useRecorderState(state => state.finished);
  if (walk) {
    return <ActiveWalkCard walk={walk} />;
  }
  return (
    finished && (
      <RowCard>
        <ListRow
          icon={CircleCheck}
          title={t('home.saved')}
          subtitle={t('home.seeSummary')}
          onPress={() =>
            navigation.navigate('WalkDetail', {
              walkId: finished.walkId,
              finishReason: finished.reason,
            })
          }
        />
      </RowCard>
    )
  );
}

function ActiveWalkCard({ walk }: { walk: ActiveWalk }) {
  const { t } = useTranslation('walks');
  const navigation = useNavigation();
  const { distanceM, durationS } = useLiveTotals(walk);
  const isPaused = walk.pauseReason !== null;
  const totals = `${formatKilometers(distanceM)} ${t('units.km')} · ${formatDuration(durationS)}`;
  return (
    <RowCard>
      <ListRow
        icon={isPaused ? Pause : Footprints}
        iconTone={isPaused ? 'warning' : 'primary'}
        title={isPaused ? t('home.paused') : t('home.recording')}
        subtitle={isPaused ? `${totals}\n${t('home.pausedAdvice')}` : totals}
        onPress={() => navigation.navigate(getWalkScreen(walk))}
      />
    </RowCard>
  );
}

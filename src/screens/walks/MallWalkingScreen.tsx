import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { useFormatter } from '../../hooks/clock';
import { useLocationState } from '../../hooks/location';
import { useMallsQuery } from '../../hooks/mallQueries';
import { useRecorderState, useSummaryOnFinish } from '../../hooks/walkRecorder';
import { ActiveWalkView } from './ActiveWalkView';
import { MallView } from './MallView';
import { WalkFrame } from './WalkFrame';

export function MallWalkingScreen() {
  const { t } = useTranslation('walks');
  const { localize } = useFormatter();
  const walk = useRecorderState(state => state.walk);
  const location = useLocationState();
  const query = useMallsQuery();
  const [chosenId, setChosenId] = useState<string>();
  useSummaryOnFinish();
  if (walk) {
    return <ActiveWalkView walk={walk} location={location} />;
  }

  const malls = query.data ?? [];
  const mall = malls.find(({ id }) => id === chosenId) ?? malls[0];
  if (!mall) {
    return (
      <WalkFrame title={t('mall.title')}>
        {query.data ? (
          <EmptyState
            icon={Store}
            title={t('mall.empty.title')}
            message={t('mall.empty.message')}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </WalkFrame>
    );
  }
  // Joining and leaving reorder the list, so the mall on screen is pinned.
  if (mall.id !== chosenId) {
    setChosenId(mall.id);
  }
  const choices = malls.map(({ id, name }) => ({ value: id, label: localize(name) }));
  return (
    <MallView key={mall.id} mall={mall} location={location}>
      <StaleDataBanner query={query} />
      {malls.length > 1 && (
        <ChipRow<string>
          label={t('mall.choose')}
          choices={choices}
          value={mall.id}
          onChange={setChosenId}
        />
      )}
    </MallView>
  );
}

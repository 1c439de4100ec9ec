import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Route from 'lucide-react-native/icons/route';
import Store from 'lucide-react-native/icons/store';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { StackFrame } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryState';
import { useFormatter } from '../../hooks/clock';
import { useMallName } from '../../hooks/mallQueries';
import { useAccount, useDeviceFlag } from '../../hooks/services';
import { useWalkQuery } from '../../hooks/walkQueries';
import { toRoute } from '../../models/walk/payload';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteWalkButton } from './DeleteWalkButton';
import { TotalsCard } from './TotalsCard';
import { MapScrollView } from './WalkFrame';
import { WalkMap } from './WalkMap';

/** A past walk. With finishReason, it is the summary of the walk that has just ended. */
export function WalkDetailScreen({ navigation, route }: ScreenProps<'WalkDetail'>) {
  const { walkId, finishReason } = route.params;
  const { t } = useTranslation(['walks', 'common']);
  const { walkRecorder } = useAccount();
  const isOnline = useDeviceFlag('isOnline');
  const { query, isUnsent } = useWalkQuery(walkId);

  useEffect(() => {
    if (finishReason) {
      walkRecorder.dismissFinished();
    }
  }, [finishReason, walkRecorder]);

  return (
    <StackFrame
      title={finishReason ? t('summary.title') : t('detail.title')}
      action={query.data && <DeleteWalkButton walkId={walkId} onDeleted={navigation.goBack} />}
      footer={
        finishReason && <Button label={t('common:done')} onPress={() => navigation.popTo('Tabs')} />
      }
    >
      <MapScrollView>
        {finishReason && (
          <Banner
            icon={CircleCheck}
            tone="primary"
            title={t('summary.praise')}
            message={t(`summary.${finishReason}`)}
          />
        )}
        {isUnsent && !isOnline && <Banner icon={CloudOff} message={t('detail.unsent')} />}
        {query.data ? <WalkDetails walk={query.data} /> : <QueryFallback query={query} />}
      </MapScrollView>
    </StackFrame>
  );
}

function WalkDetails({ walk }: { walk: Schemas['Walk'] }) {
  const { t } = useTranslation('walks');
  const { formatInstant } = useFormatter();
  const getMallName = useMallName();
  const route = useMemo(() => toRoute(walk), [walk]);
  const times = `${formatInstant(walk.startedAt, 'time')}–${formatInstant(walk.endedAt, 'time')}`;
  return (
    <>
      <WalkMap route={route} emptyMessage={t('map.noRoute')} />
      <TotalsCard totals={walk} isMallWalk={walk.kind === 'mall'} />
      <RowCard>
        <ListRow
          icon={walk.kind === 'mall' ? Store : Route}
          title={formatInstant(walk.startedAt, 'full')}
          subtitle={`${times} · ${getMallName(walk.mallId) ?? t(`${walk.kind}.title`)}`}
        />
      </RowCard>
    </>
  );
}

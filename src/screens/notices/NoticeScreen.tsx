import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { ServerImage } from '../../components/ServerImage';
import { SkeletonBlock } from '../../components/Skeleton';
import { useFormatter } from '../../hooks/clock';
import { useMarkNoticeRead, useNoticeQuery } from '../../hooks/noticeQueries';
import type { ScreenProps } from '../../navigation/routes';
import { NoticeBody } from './NoticeBody';

export function NoticeScreen({ route, navigation }: ScreenProps<'Notice'>) {
  const { t } = useTranslation('notices');
  const query = useNoticeQuery(route.params.noticeId);
  useMarkNoticeRead(query.data);

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <StackScreen title={t('detailTitle')}>
        <EmptyState
          icon={FileX}
          tone="textMuted"
          title={t('gone.title')}
          message={t('gone.message')}
        >
          <Button
            label={t('gone.action')}
            variant="secondary"
            onPress={() => navigation.popTo('Notices')}
          />
        </EmptyState>
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('detailTitle')} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      {query.data ? (
        <NoticeCard notice={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={<NoticeSkeleton />} />
      )}
    </StackScreen>
  );
}

function NoticeCard({ notice }: { notice: Schemas['Notice'] }) {
  const { t } = useTranslation('notices');
  const { formatInstant } = useFormatter();
  return (
    <Card className="gap-4 py-5">
      <View className="gap-1">
        <AppText variant="caption" tone="textMuted">
          {formatInstant(notice.publishedAt, 'full')}
        </AppText>
        <AppText role="heading" variant="title">
          {notice.title}
        </AppText>
      </View>
      {notice.imageId && <ServerImage imageId={notice.imageId} label={t('image')} />}
      <NoticeBody segments={notice.body} />
    </Card>
  );
}

function NoticeSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('loading')} className="gap-3 py-5">
      <SkeletonBlock className="h-3 w-1/3" />
      <SkeletonBlock className="h-7 w-4/5" />
      <SkeletonBlock className="h-32" />
    </Card>
  );
}

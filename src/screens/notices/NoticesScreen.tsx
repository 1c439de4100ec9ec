import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackFrame } from '../../components/layout/StackScreen';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useNoticeList, useTrimNoticeListOnUnmount } from '../../hooks/noticeQueries';
import { useRefreshControl } from '../../hooks/refreshControl';
import { NoticeRow } from './NoticeRow';
import { NotificationsOffCard } from './NotificationsOffCard';

export function NoticesScreen() {
  const { t } = useTranslation('notices');
  const { query, notices } = useNoticeList();
  const refreshControl = useRefreshControl(query.refetch);
  useTrimNoticeListOnUnmount();

  const header = (
    <View className="gap-2.5">
      <StaleDataBanner query={query} />
      <NotificationsOffCard />
      <View />
    </View>
  );
  const emptyContent = query.data ? (
    <EmptyState icon={Bell} title={t('empty.title')} message={t('empty.message')} />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <StackFrame title={t('title')}>
      <FlatList
        data={notices}
        contentContainerClassName="px-3 pb-3"
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={<ShowMoreButton query={query} />}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === notices.length - 1}>
            <NoticeRow notice={item} />
          </CardSlice>
        )}
      />
    </StackFrame>
  );
}

import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useFormatter } from '../../hooks/clock';

export function NoticeRow({ notice }: { notice: Schemas['NoticeSummary'] }) {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const date = useFormatter().formatInstant(notice.publishedAt, 'full');
  return (
    <Pressable
      role="button"
      aria-label={[...(notice.read ? [] : [t('unread')]), notice.title, date].join(', ')}
      onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}
      className="flex-row items-center gap-2 py-3 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          {!notice.read && (
            <View className="flex-row items-center gap-1.5">
              <View className="size-2.5 rounded-full bg-danger" />
              <AppText variant="caption" tone="danger" weight="medium">
                {t('unread')}
              </AppText>
            </View>
          )}
          <AppText variant="caption" tone="textMuted">
            {date}
          </AppText>
        </View>
        <AppText weight={notice.read ? 'regular' : 'semibold'}>{notice.title}</AppText>
        <AppText variant="caption" tone="textMuted" numberOfLines={2}>
          {notice.excerpt}
        </AppText>
      </View>
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}

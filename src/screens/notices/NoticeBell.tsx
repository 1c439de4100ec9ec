import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useNoticeList } from '../../hooks/noticeQueries';

export function NoticeBell() {
  const { t } = useTranslation('notices');
  const navigation = useNavigation();
  const { unreadCount } = useNoticeList();
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('titleWithUnread', { unreadCount }) : t('title')}
      hasDot={unreadCount > 0}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}

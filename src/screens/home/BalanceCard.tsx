import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, IconTile } from '../../components/Icon';
import { SkeletonRows } from '../../components/Skeleton';
import { useFormatter } from '../../hooks/clock';
import { usePointsQuery } from '../../hooks/pointQueries';

export function BalanceCard() {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { formatNumber, formatDate } = useFormatter();
  const { data: summary, isPending } = usePointsQuery();
  if (isPending) {
    return <SkeletonRows rowCount={1} />;
  }
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Tabs', { screen: 'Points' })}
      className="flex-row items-center gap-3 rounded-card bg-surface p-4 active:opacity-70"
    >
      <IconTile glyph={Coins} />
      {summary ? (
        <View className="flex-1">
          <AppText>
            <AppText variant="title">{formatNumber(summary.balance)}</AppText>{' '}
            {t('common:pointUnit', { count: summary.balance })}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {t('balance.useBy', { date: formatDate(summary.expiresOn, 'full') })}
          </AppText>
        </View>
      ) : (
        <AppText className="flex-1">{t('balance.unknown')}</AppText>
      )}
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}

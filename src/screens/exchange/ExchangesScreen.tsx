import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackFrame } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/ListRow';
import { QueryFallback, StaleDataBanner } from '../../components/QueryState';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { useFormatter } from '../../hooks/clock';
import { useExchangesQuery } from '../../hooks/exchangeQueries';
import { useRefreshControl } from '../../hooks/refreshControl';
import type { ScreenProps } from '../../navigation/routes';
import { exchangeStatuses } from './exchangeStatuses';
import { rewardIcons } from './rewardIcons';

const styles = StyleSheet.create({ content: { paddingHorizontal: 12, paddingBottom: 12 } });

export function ExchangesScreen({ navigation }: ScreenProps<'Exchanges'>) {
  const { t } = useTranslation(['exchange', 'points', 'common']);
  const { localize, formatInstant } = useFormatter();
  const query = useExchangesQuery();
  const refreshControl = useRefreshControl(query.refetch);
  const exchanges = query.data ?? [];

  // The empty view makes the gap appear only below a banner.
  const header = (
    <View className="gap-2.5">
      <StaleDataBanner query={query} />
      <View />
    </View>
  );
  const emptyContent = query.data ? (
    <EmptyState icon={Gift} title={t('noExchanges.title')} message={t('noExchanges.message')}>
      <Button label={t('noExchanges.action')} onPress={() => navigation.navigate('Exchange')} />
    </EmptyState>
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <StackFrame title={t('listTitle')}>
      <FlatList
        data={exchanges}
        keyExtractor={exchange => exchange.id}
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
        ListFooterComponent={<ShowMoreButton query={query} />}
        renderItem={({ item: { id, option, units, status, createdAt }, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === exchanges.length - 1}>
            <ListRow
              icon={rewardIcons[option.kind]}
              title={t('reward', { name: localize(option.name), units })}
              subtitle={formatInstant(createdAt, 'full')}
              trailing={
                <View className="w-full flex-row">
                  <Badge
                    label={t(`points:exchangeStatus.${status}`)}
                    tone={exchangeStatuses[status].tone}
                  />
                </View>
              }
              onPress={() => navigation.navigate('ExchangeDetail', { exchangeId: id })}
            />
          </CardSlice>
        )}
      />
    </StackFrame>
  );
}

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, CardSlice } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackFrame } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryState';
import { useToday } from '../../hooks/clock';
import { useHealthRecords } from '../../hooks/healthRecordQueries';
import { getMonth } from '../../models/months';
import { findGraphName } from '../../models/records/graphs';
import type { HealthRecord } from '../../models/records/healthRecord';
import type { ScreenProps } from '../../navigation/routes';
import { MonthPicker } from './MonthPicker';
import { MonthStatusBanner } from './MonthStatusBanner';
import { RecordForm } from './RecordForm';
import { RecordRow } from './RecordRow';

/** The form for a new record, above one month's records. */
export function HealthEntryScreen({ route, navigation }: ScreenProps<'HealthEntry'>) {
  const { t } = useTranslation('records');
  const today = useToday();
  const [month, setMonth] = useState(route.params?.listMonth ?? getMonth(today));
  const { query, records } = useHealthRecords(month);
  const listRef = useRef<FlatList<HealthRecord>>(null);
  const mustScrollToList = useRef(route.params !== undefined);

  function showGraph(record: HealthRecord) {
    const params = { graphName: findGraphName(record), month: getMonth(record.date) };
    navigation.popTo('Tabs', { screen: 'Records', params });
  }

  function scrollToListOnce(offset: number) {
    if (mustScrollToList.current) {
      mustScrollToList.current = false;
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
  }

  const header = (
    <View className="mb-2.5 gap-2.5">
      <View onLayout={({ nativeEvent }) => scrollToListOnce(nativeEvent.layout.height)}>
        <RecordForm onFinish={showGraph} />
      </View>
      <Card className="gap-2">
        <AppText role="heading" variant="heading">
          {t('list.title')}
        </AppText>
        <MonthPicker month={month} onChange={setMonth} />
      </Card>
      <MonthStatusBanner query={query} hasData={records.length > 0} />
    </View>
  );
  const emptyContent = query.data ? (
    <EmptyState icon={HeartPulse} title={t('empty.title')} message={t('list.empty')} />
  ) : (
    <QueryFallback query={query} />
  );

  return (
    <StackFrame title={t('entryTitle')}>
      <FlatList
        ref={listRef}
        data={[...records].reverse()}
        keyExtractor={record => record.id}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping the header would close the keyboard while the form is in use.
        removeClippedSubviews={false}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyContent}
        renderItem={({ item: record, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === records.length - 1}>
            <RecordRow
              record={record}
              onPress={() => navigation.navigate('EditHealthRecord', { record })}
            />
          </CardSlice>
        )}
      />
    </StackFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 12, paddingBottom: 12 } });

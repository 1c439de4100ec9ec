import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useFormatter } from '../../hooks/clock';
import type { HealthRecord } from '../../models/records/healthRecord';
import { UnsentBadge } from './UnsentBadge';
import { useValueText } from './valueText';

/** A record in the list. Lines break between its readings, not inside one. */
export function RecordRow({ record, onPress }: { record: HealthRecord; onPress(): void }) {
  const { formatDate } = useFormatter();
  const { listReadings } = useValueText();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-2 py-3 active:opacity-60"
    >
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText weight="medium" tone="primary">
            {formatDate(record.date, 'weekdayDayMonth')}
          </AppText>
          <UnsentBadge status={record.unsentStatus} />
        </View>
        <View className="flex-row flex-wrap gap-x-4">
          {listReadings(record).map(({ text }) => (
            <AppText key={text} className="shrink">
              {text}
            </AppText>
          ))}
        </View>
      </View>
      <Icon glyph={ChevronRight} />
    </Pressable>
  );
}

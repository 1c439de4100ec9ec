import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Scale from 'lucide-react-native/icons/scale';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useFormatter } from '../../hooks/clock';

type Line = Schemas['PointHistoryLine'];

const icons = {
  steps: Footprints,
  event: CalendarCheck,
  checkup: Stethoscope,
  body_comp: Scale,
  exchange: Gift,
  correction: PencilLine,
};

function useLineText(line: Line): { title: string; subtitle: string } {
  const { t } = useTranslation('points');
  const { formatDate, localize } = useFormatter();
  const date = formatDate(line.date, 'dayMonth');
  if (line.exchange) {
    const state = line.amount > 0 ? t('refund') : t(`exchangeStatus.${line.exchange.status}`);
    return { title: localize(line.exchange.optionName), subtitle: `${date} · ${state}` };
  }
  if (line.steps !== undefined) {
    return { title: t('steps', { count: line.steps }), subtitle: date };
  }
  if (line.kind === 'event' && line.note) {
    return { title: line.note, subtitle: date };
  }
  return { title: t(`kinds.${line.kind}`), subtitle: line.note ? `${date} · ${line.note}` : date };
}

export function HistoryRow({ line }: { line: Line }) {
  const { t } = useTranslation('points');
  const navigation = useNavigation();
  const { formatSignedNumber } = useFormatter();
  const { exchange, amount } = line;
  const state = line.expired ? 'expired' : line.status;
  const confirmedTone = amount > 0 ? 'success' : 'text';

  return (
    <ListRow
      {...useLineText(line)}
      icon={icons[line.kind]}
      onPress={
        exchange && (() => navigation.navigate('ExchangeDetail', { exchangeId: exchange.id }))
      }
      trailing={
        <View className="max-w-full flex-row flex-wrap items-center gap-2">
          {state !== 'confirmed' && (
            <Badge
              label={t(`states.${state}`)}
              tone={state === 'pending' ? 'warning' : 'textMuted'}
            />
          )}
          <AppText
            variant="heading"
            weight="semibold"
            tone={state === 'confirmed' ? confirmedTone : 'textMuted'}
            className={state === 'void' ? 'line-through' : ''}
          >
            {formatSignedNumber(amount)}
          </AppText>
        </View>
      }
    />
  );
}

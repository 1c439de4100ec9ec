import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useFormatter } from '../../hooks/clock';
import { countDaysBetween } from '../../models/dates';

/** The balance of the current fiscal year, or what expired in an earlier one. */
export function SummaryCard({
  summary,
  fiscalYear,
}: {
  summary: Schemas['PointsSummary'];
  fiscalYear: number;
}) {
  const { t } = useTranslation(['points', 'common']);
  const navigation = useNavigation();
  const { formatNumber, formatDate } = useFormatter();
  const earlierYear = summary.earlierYears.find(year => year.fiscalYear === fiscalYear);
  const points = earlierYear?.expiredPoints ?? summary.balance;
  const label = t(earlierYear ? 'expiredBalance' : 'balance', { year: fiscalYear });
  const daysLeft = countDaysBetween(summary.date, summary.expiresOn);
  const expiry = earlierYear
    ? t('expiredOn', { date: formatDate(`${fiscalYear + 1}-03-31`, 'full') })
    : `${t('expiresOn', { date: formatDate(summary.expiresOn, 'full') })} · ${daysLeft > 0 ? t('daysLeft', { count: daysLeft }) : t('lastDay')}`;

  return (
    <Card className="gap-1">
      <View
        accessible
        role="group"
        aria-label={`${label}: ${t('common:points', { count: points })}`}
      >
        <AppText tone="textMuted">{label}</AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5">
          <AppText variant="figure" tone={earlierYear ? 'textMuted' : 'text'}>
            {formatNumber(points)}
          </AppText>
          <AppText>{t('common:pointUnit', { count: points })}</AppText>
        </View>
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={Clock} color="textMuted" size={16} />
        <AppText variant="caption" tone="textMuted" className="flex-1">
          {expiry}
        </AppText>
      </View>
      {!earlierYear && (
        <Button
          label={t('exchange')}
          icon={Gift}
          className="mt-3"
          onPress={() => navigation.navigate('Exchange')}
        />
      )}
      <Button
        label={t('pastExchanges')}
        variant="plain"
        className="-mb-2"
        onPress={() => navigation.navigate('Exchanges')}
      />
    </Card>
  );
}

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import type { ExchangeQuote } from '../../models/exchangeQuote';
import { FactRow } from './FactRow';

interface QuoteCardsProps {
  quote: ExchangeQuote;
  onChangeUnits(units: number): void;
}

/** The number of units, and what they do to the balance. */
export function QuoteCards({ quote, onChangeUnits }: QuoteCardsProps) {
  const { t } = useTranslation(['exchange', 'common']);
  const formatPoints = (count: number) => t('common:points', { count });
  const isAffordable = quote.balanceAfter >= 0;

  function changeUnits(units: number) {
    onChangeUnits(units);
    AccessibilityInfo.announceForAccessibility(String(units));
  }

  return (
    <>
      <Card className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="heading">{t('howMany')}</AppText>
        <View className="flex-row items-center gap-2">
          <IconButton
            icon={Minus}
            label={t('fewer')}
            variant="tonal"
            isDisabled={quote.units === 1}
            onPress={() => changeUnits(quote.units - 1)}
          />
          <AppText variant="title" className="min-w-8 text-center">
            {quote.units}
          </AppText>
          <IconButton
            icon={Plus}
            label={t('more')}
            variant="tonal"
            isDisabled={quote.units === quote.maxUnits}
            onPress={() => changeUnits(quote.units + 1)}
          />
        </View>
      </Card>
      <RowCard>
        <FactRow label={t('balance')} value={formatPoints(quote.balance)} />
        <FactRow label={t('thisExchange')} value={`−${formatPoints(quote.points)}`} />
        <FactRow
          isTotal
          label={t(isAffordable ? 'balanceAfter' : 'stillNeeded')}
          value={formatPoints(Math.abs(quote.balanceAfter))}
        />
      </RowCard>
      <AppText variant="caption" tone="textMuted" className="px-3">
        {t(isAffordable ? 'preparationNote' : 'earnNote')}
      </AppText>
    </>
  );
}

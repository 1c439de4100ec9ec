import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { useFormatter } from '../../hooks/clock';
import { exchangeStatuses } from './exchangeStatuses';

export function StatusCard({ exchange }: { exchange: Schemas['Exchange'] }) {
  const { t } = useTranslation(['exchange', 'points']);
  const { localize } = useFormatter();
  const { icon, tone } = exchangeStatuses[exchange.status];
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile glyph={icon} tone={tone} />
        <View className="flex-1">
          <AppText role="heading" variant="heading" tone={tone} aria-live="polite">
            {t(`points:exchangeStatus.${exchange.status}`)}
          </AppText>
          <AppText>
            {t('reward', { name: localize(exchange.option.name), units: exchange.units })}
          </AppText>
        </View>
      </View>
      <AppText tone="textMuted">{t(`statusNote.${exchange.status}`)}</AppText>
    </Card>
  );
}

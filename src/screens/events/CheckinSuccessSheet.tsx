import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PopIn } from '../../components/PopIn';
import { Sheet } from '../../components/Sheet';
import { useFormatter } from '../../hooks/clock';

export function CheckinSuccessSheet({
  checkin,
  onClose,
}: {
  checkin: Schemas['Checkin'];
  onClose(): void;
}) {
  const { t } = useTranslation(['events', 'common']);
  const { formatSignedNumber } = useFormatter();

  return (
    <Sheet
      isVisible
      onClose={onClose}
      icon={CircleCheck}
      tone="success"
      title={t('success.title')}
      message={checkin.eventTitle}
    >
      <View accessible className="mb-2 items-center gap-1 rounded-card bg-primaryContainer p-4">
        <PopIn>
          <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
            <AppText variant="figure" tone="primary">
              {formatSignedNumber(checkin.points)}
            </AppText>
            <AppText variant="heading" tone="primary">
              {t('common:pointUnit', { count: checkin.points })}
            </AppText>
          </View>
        </PopIn>
        <AppText className="text-center">
          {t('success.balance', { count: checkin.balance })}
        </AppText>
      </View>
      <Button label={t('common:done')} onPress={onClose} />
    </Sheet>
  );
}

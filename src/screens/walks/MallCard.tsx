import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconGlyph } from '../../components/Icon';
import { useFormatter } from '../../hooks/clock';

export function MallCard({ mall, isOpen }: { mall: Schemas['Mall']; isOpen: boolean }) {
  const { t } = useTranslation('walks');
  const { localize } = useFormatter();
  const address = localize(mall.address);
  const description = localize(mall.description);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <AppText role="heading" variant="heading" className="max-w-full grow">
          {localize(mall.name)}
        </AppText>
        {mall.joined && <Badge label={t('mall.joined')} />}
        <Badge
          label={isOpen ? t('mall.open') : t('mall.closed')}
          tone={isOpen ? 'success' : 'warning'}
        />
      </View>
      <MallFact
        icon={Clock}
        text={
          mall.opensAt === mall.closesAt
            ? t('mall.allDay')
            : t('mall.hours', { from: mall.opensAt, to: mall.closesAt })
        }
      />
      {address !== '' && <MallFact icon={MapPin} text={address} />}
      {description !== '' && <AppText tone="textMuted">{description}</AppText>}
    </Card>
  );
}

function MallFact({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon glyph={icon} color="primary" size={20} />
      <AppText className="flex-1">{text}</AppText>
    </View>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import Gift from 'lucide-react-native/icons/gift';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Route from 'lucide-react-native/icons/route';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

const losses = [
  { name: 'balance', icon: Coins },
  { name: 'pendingPoints', icon: Clock },
  { name: 'openExchangeCount', icon: Gift },
  { name: 'giftCodeCount', icon: Ticket },
  { name: 'activityDayCount', icon: Footprints },
  { name: 'healthRecordCount', icon: HeartPulse },
  { name: 'walkCount', icon: Route },
] as const;

export function DeletionLosses({ summary }: { summary: Schemas['AccountSummary'] }) {
  const { t } = useTranslation('account');
  return (
    <RowCard>
      {losses
        .filter(({ name }) => summary[name] > 0)
        .map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            iconTone="danger"
            title={t(`deletion.losses.${name}`, { count: summary[name] })}
          />
        ))}
      <ListRow icon={UserRound} iconTone="danger" title={t('deletion.losses.profile')} />
    </RowCard>
  );
}

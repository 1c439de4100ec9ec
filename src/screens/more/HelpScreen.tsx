import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/ListRow';
import type { ScreenProps } from '../../navigation/routes';
import { ContactCard } from './ContactCard';
import { SectionTitle } from './SectionTitle';

export function HelpScreen({ navigation: { navigate } }: ScreenProps<'Help'>) {
  const { t } = useTranslation('more');
  return (
    <StackScreen title={t('help.title')}>
      <RowCard>
        <ListRow
          icon={Coins}
          title={t('pointsHelp.title')}
          onPress={() => navigate('PointsHelp')}
        />
        <ListRow
          icon={Footprints}
          title={t('stepsHelp.title')}
          onPress={() => navigate('StepsHelp')}
        />
        <ListRow
          icon={Smartphone}
          title={t('help.newPhone')}
          onPress={() => navigate('IssueTransferCode')}
        />
        <ListRow
          icon={KeyRound}
          title={t('help.lostPhone')}
          onPress={() => navigate('RecoveryCode')}
        />
      </RowCard>
      <SectionTitle title={t('contact.title')} />
      <ContactCard />
    </StackScreen>
  );
}

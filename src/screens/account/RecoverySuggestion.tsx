import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { TopicCard } from '../../components/TopicCard';
import { useRecoverySuggestion } from '../../hooks/accountQueries';

/** Home's one-time suggestion to create a recovery code. */
export function RecoverySuggestion() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { isDue, close } = useRecoverySuggestion();
  if (!isDue) {
    return null;
  }
  return (
    <TopicCard icon={KeyRound} title={t('suggestion.title')} body={t('suggestion.body')}>
      <Button
        label={t('suggestion.accept')}
        variant="secondary"
        onPress={() => navigation.navigate('RecoveryCode')}
      />
      <Button label={t('suggestion.decline')} variant="plain" onPress={close} />
    </TopicCard>
  );
}

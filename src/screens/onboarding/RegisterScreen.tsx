import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryState';
import { useProgramQuery } from '../../hooks/profileQueries';
import { RegisterForm } from './RegisterForm';

export function RegisterScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const programQuery = useProgramQuery();
  const municipalities = programQuery.data?.municipalities;
  if (municipalities?.length) {
    return <RegisterForm municipalities={municipalities} reloadProgram={programQuery.refetch} />;
  }
  return (
    <StackScreen title={t('register.title')}>
      {municipalities ? (
        <EmptyState
          icon={Landmark}
          title={t('register.closed.title')}
          message={t('register.closed.message')}
        >
          <Button
            label={t('common:tryAgain')}
            variant="secondary"
            isPending={programQuery.isFetching}
            onPress={programQuery.refetch}
          />
        </EmptyState>
      ) : (
        <QueryFallback query={programQuery} />
      )}
    </StackScreen>
  );
}

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { useServices } from '../../hooks/services';

export function StorageErrorScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { start } = useServices();
  return (
    <GradientScreen>
      <EmptyState
        icon={LockKeyhole}
        tone="warning"
        title={t('storageError.title')}
        message={t('storageError.message')}
      >
        <Button label={t('common:tryAgain')} onPress={start} />
      </EmptyState>
    </GradientScreen>
  );
}

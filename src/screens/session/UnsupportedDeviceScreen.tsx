import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GradientScreen } from '../../components/layout/GradientScreen';

export function UnsupportedDeviceScreen() {
  const { t } = useTranslation('onboarding');
  return (
    <GradientScreen>
      <EmptyState
        icon={Smartphone}
        title={t('unsupported.title')}
        message={t('unsupported.message')}
      />
    </GradientScreen>
  );
}

import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { useServices } from '../../hooks/services';
import type { ScreenProps } from '../../navigation/routes';

export function SignedOutScreen({ navigation }: ScreenProps<'SignedOut'>) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { session } = useServices();
  const state = useStore(session.store);
  const restore = useMutation({ mutationFn: session.restore });
  const [isConfirming, setIsConfirming] = useState(false);
  if (state.status !== 'signedOut') {
    return null;
  }
  const canRetry = state.reason !== 'revoked';

  return (
    <GradientScreen>
      <EmptyState
        icon={LogOut}
        title={t(`signedOut.${state.reason}.title`)}
        message={t(`signedOut.${state.reason}.message`)}
      >
        {state.unsentCount > 0 && (
          <Banner
            icon={CloudUpload}
            message={t('signedOut.unsent', { count: state.unsentCount })}
          />
        )}
        <ErrorBanner error={restore.error} />
        {canRetry && (
          <Button
            label={t('common:tryAgain')}
            isPending={restore.isPending}
            onPress={restore.mutate}
          />
        )}
        <Button
          label={t('signedOut.enterCode')}
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('EnterTransferCode')}
        />
        <Button
          label={t('signedOut.startOver')}
          variant="plain"
          onPress={() => setIsConfirming(true)}
        />
      </EmptyState>
      <ConfirmSheet
        isVisible={isConfirming}
        icon={TriangleAlert}
        title={t('signedOut.startOverTitle')}
        message={t('signedOut.startOverMessage')}
        confirmLabel={t('signedOut.startOverConfirm')}
        isDestructive
        onConfirm={session.showWelcome}
        onClose={() => setIsConfirming(false)}
      />
    </GradientScreen>
  );
}

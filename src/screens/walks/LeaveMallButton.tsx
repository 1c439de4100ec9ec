import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useMallMembershipMutation } from '../../hooks/mallQueries';

export function LeaveMallButton({ mallId }: { mallId: string }) {
  const { t } = useTranslation('walks');
  const membership = useMallMembershipMutation(mallId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('mall.leave.button')}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={Store}
        title={t('mall.leave.title')}
        message={t('mall.leave.message')}
        confirmLabel={t('mall.leave.confirm')}
        isPending={membership.isPending}
        onConfirm={() => membership.mutate(false)}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorBanner error={membership.error} />
      </ConfirmSheet>
    </>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/Toast';
import { useDeleteWalkMutation } from '../../hooks/walkQueries';

export function DeleteWalkButton({ walkId, onDeleted }: { walkId: string; onDeleted(): void }) {
  const { t } = useTranslation('walks');
  const deletion = useDeleteWalkMutation(walkId);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleDeleted() {
    setIsConfirming(false);
    showToast(t('delete.toast'));
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={t('delete.button')}
        variant="background"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={Trash}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.confirm')}
        isDestructive
        isPending={deletion.isPending}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: handleDeleted })}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorBanner error={deletion.error} />
      </ConfirmSheet>
    </>
  );
}

import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the screen is left, by any way of going back, while a form has unsaved input. */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setHeldAction(data.action));

  function leaveScreen() {
    setHeldAction(undefined);
    if (heldAction) {
      navigation.dispatch(heldAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={heldAction !== undefined}
      title={t('discardInput.title')}
      message={t('discardInput.message')}
      confirmLabel={t('discardInput.confirm')}
      cancelLabel={t('discardInput.cancel')}
      isDestructive
      onConfirm={leaveScreen}
      onClose={() => setHeldAction(undefined)}
    />
  );
}

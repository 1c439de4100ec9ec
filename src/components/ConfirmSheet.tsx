import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isDestructive?: boolean;
  /** The sheet cannot be closed meanwhile. */
  isPending?: boolean;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = false,
  isPending = false,
  children,
  ...sheetProps
}: PropsWithChildren<ConfirmSheetProps>) {
  const { t } = useTranslation();
  return (
    <Sheet
      tone={isDestructive ? 'danger' : 'primary'}
      onClose={() => !isPending && onClose()}
      {...sheetProps}
    >
      {children}
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isPending={isPending}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="secondary"
        isDisabled={isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { usePermissionStatus } from '../hooks/permissions';
import { useServices } from '../hooks/services';
import type { PermissionName } from '../lib/permissions';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

/** Shows the system prompt while that is possible, and otherwise opens Settings. */
export function PermissionButton({
  name,
  variant = 'secondary',
}: {
  name: PermissionName;
  variant?: 'primary' | 'secondary';
}) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const status = usePermissionStatus(name);
  const action = useMutation<unknown>({
    mutationFn: () =>
      status === 'undetermined' ? permissions.request(name) : permissions.openSettings(name),
  });
  const settingsLabel =
    status === 'needsInstall' ? t('permissions.install') : t('permissions.openSettings');
  return (
    <>
      <ErrorBanner error={action.error} />
      <Button
        label={status === 'undetermined' ? t('permissions.allow') : settingsLabel}
        variant={variant}
        isPending={action.isPending}
        onPress={action.mutate}
      />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { StackScreen } from '../../components/layout/StackScreen';
import { SkeletonRows } from '../../components/Skeleton';
import { useServices } from '../../hooks/services';
import type { ScreenProps } from '../../navigation/routes';
import {
  PermissionCard,
  permissionIcons,
  permissionOrder,
  type SetupPermission,
} from './PermissionCard';
import { SetupProgress } from './SetupProgress';

/** Explains and requests one permission at a time, then lists the result. */
export function PermissionsScreen({ navigation }: ScreenProps<'Permissions'>) {
  const { t } = useTranslation('onboarding');
  const { permissions, preferences } = useServices();
  const statuses = useStore(permissions.store);
  const [skipped, setSkipped] = useState<SetupPermission[]>([]);
  const request = useMutation({ mutationFn: permissions.request });

  // The system offers "always" only after "while using" was allowed.
  const offered = permissionOrder.filter(
    name => name !== 'backgroundLocation' || statuses.location === 'granted',
  );
  const isFirstRun = !navigation.canGoBack();
  const current = isFirstRun
    ? offered.find(name => statuses[name] === 'undetermined' && !skipped.includes(name))
    : undefined;

  function skipPermission(name: SetupPermission) {
    request.reset();
    setSkipped([...skipped, name]);
  }

  function finishSetup() {
    void preferences.update({ hasSeenPermissions: true });
    navigation.replace('Tabs');
  }

  if (Object.keys(statuses).length === 0) {
    return (
      <StackScreen title={t('permissions.title')}>
        <SkeletonRows />
      </StackScreen>
    );
  }
  if (current) {
    const footer = (
      <>
        <Button
          label={t('permissions.continue')}
          isPending={request.isPending}
          onPress={() => request.mutate(current)}
        />
        <Button
          label={t('permissions.skip')}
          variant="surface"
          onPress={() => skipPermission(current)}
        />
      </>
    );
    return (
      <StackScreen title={t('permissions.title')} footer={footer}>
        <SetupProgress current={current} />
        <EmptyState
          icon={permissionIcons[current]}
          title={t(`permissions.${current}.question`)}
          message={t(`permissions.${current}.reason`)}
        />
        <ErrorBanner error={request.error} />
        <AppText tone="textMuted" className="px-3 text-center">
          {t('permissions.promptNotice')}
        </AppText>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('permissions.title')}
      footer={isFirstRun && <Button label={t('permissions.finish')} onPress={finishSetup} />}
    >
      {offered.map(name => (
        <PermissionCard key={name} name={name} />
      ))}
    </StackScreen>
  );
}

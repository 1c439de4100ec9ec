import { useMutation } from '@tanstack/react-query';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PermissionButton } from '../../components/PermissionButton';
import { TopicCard } from '../../components/TopicCard';
import type { LocationAccess } from '../../hooks/location';
import { useServices } from '../../hooks/services';

/** Explains why no walk can be recorded, and how to fix it. Renders nothing when one can. */
export function LocationAccessCard({ access }: { access: LocationAccess }) {
  const { t } = useTranslation(['walks', 'common']);
  const { location } = useServices().device;
  const openSettings = useMutation({ mutationFn: () => location.openSettings() });
  if (access === 'ready' || access === 'checking') {
    return null;
  }
  return (
    <TopicCard
      icon={MapPinOff}
      tone="warning"
      title={t(`access.${access}.title`)}
      body={t(`access.${access}.message`)}
    >
      <ErrorBanner error={openSettings.error} />
      {access === 'servicesOff' ? (
        <Button
          label={t('common:permissions.openSettings')}
          variant="secondary"
          onPress={openSettings.mutate}
        />
      ) : (
        <PermissionButton name="location" />
      )}
    </TopicCard>
  );
}

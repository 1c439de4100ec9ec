import Footprints from 'lucide-react-native/icons/footprints';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { IconGlyph } from '../../components/Icon';
import { PermissionButton } from '../../components/PermissionButton';
import { TopicCard } from '../../components/TopicCard';
import { usePermissionStatus } from '../../hooks/permissions';
import { isAllowed } from '../../lib/permissions';

/** Asks for a permission without which a walk works less well. Renders nothing once it is allowed. */
function PermissionNote({
  name,
  icon,
}: {
  name: 'backgroundLocation' | 'motion';
  icon: IconGlyph;
}) {
  const { t } = useTranslation('walks');
  const status = usePermissionStatus(name);
  if (!status || status === 'unavailable' || isAllowed(status)) {
    return null;
  }
  return (
    <TopicCard icon={icon} title={t(`notes.${name}.title`)} body={t(`notes.${name}.message`)}>
      <PermissionButton name={name} />
    </TopicCard>
  );
}

export function BackgroundLocationNote() {
  return <PermissionNote name="backgroundLocation" icon={Smartphone} />;
}

export function MotionNote() {
  const { t } = useTranslation('walks');
  return usePermissionStatus('motion') === 'unavailable' ? (
    <Banner icon={Footprints} message={t('notes.noPedometer')} />
  ) : (
    <PermissionNote name="motion" icon={Footprints} />
  );
}

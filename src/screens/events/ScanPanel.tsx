import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PermissionButton } from '../../components/PermissionButton';
import { SkeletonRows } from '../../components/Skeleton';
import { usePermissionStatus } from '../../hooks/permissions';
import { useDeviceFlag } from '../../hooks/services';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

/** The viewfinder, or the reason why there is none. */
export function ScanPanel(props: Omit<ViewfinderProps, 'onCameraError'>) {
  const { t } = useTranslation(['events', 'common']);
  const isOnline = useDeviceFlag('isOnline');
  const permission = usePermissionStatus('camera');
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        {...t('common:errors.connection', { returnObjects: true })}
      />
    );
  }
  if (permission === undefined) {
    return <SkeletonRows />;
  }
  if (permission === 'unavailable' || hasCameraFailed) {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        {...t('camera.unavailable', { returnObjects: true })}
      >
        {hasCameraFailed && (
          <Button
            label={t('common:tryAgain')}
            variant="secondary"
            onPress={() => setHasCameraFailed(false)}
          />
        )}
      </EmptyState>
    );
  }
  if (permission !== 'granted') {
    const reason = permission === 'undetermined' ? 'undetermined' : 'denied';
    return (
      <EmptyState icon={Camera} {...t(`camera.${reason}`, { returnObjects: true })}>
        <PermissionButton name="camera" variant="primary" />
      </EmptyState>
    );
  }
  return <Viewfinder {...props} onCameraError={() => setHasCameraFailed(true)} />;
}

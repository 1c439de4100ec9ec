import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useAccount } from '../../hooks/services';

const buttonClassName = 'min-w-[45%] max-w-full grow';

export function WalkControls({ isPaused, canResume }: { isPaused: boolean; canResume: boolean }) {
  const { t } = useTranslation('walks');
  const { walkRecorder } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const finish = useMutation({ mutationFn: () => walkRecorder.finish('manual') });

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {isPaused ? (
        <Button
          label={t('resume')}
          icon={Play}
          isDisabled={!canResume}
          className={buttonClassName}
          onPress={walkRecorder.resume}
        />
      ) : (
        <Button
          label={t('pause')}
          icon={Pause}
          variant="surface"
          className={buttonClassName}
          onPress={() => walkRecorder.pause('manual')}
        />
      )}
      <Button
        label={t('stop')}
        icon={Square}
        variant={isPaused ? 'surface' : 'primary'}
        className={buttonClassName}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={Flag}
        title={t('finish.title')}
        message={t('finish.message')}
        confirmLabel={t('finish.confirm')}
        cancelLabel={t('finish.cancel')}
        isPending={finish.isPending}
        onConfirm={finish.mutate}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorBanner error={finish.error} />
      </ConfirmSheet>
    </View>
  );
}

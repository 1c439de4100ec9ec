import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Footprints from 'lucide-react-native/icons/footprints';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { StackScreen } from '../../components/layout/StackScreen';
import { useTransferCode } from '../../hooks/accountQueries';
import { useClockValue, useFormatter } from '../../hooks/clock';
import { useOutboxEntries } from '../../hooks/outbox';
import { useServices } from '../../hooks/services';
import { useRecorderState } from '../../hooks/walkRecorder';
import { getWalkScreen } from '../../models/walk/activeWalk';
import type { ScreenProps } from '../../navigation/routes';
import { InstructionsCard } from '../more/InstructionsCard';
import { CodeCard } from './CodeCard';

export function IssueTransferCodeScreen({ navigation }: ScreenProps<'IssueTransferCode'>) {
  const { t } = useTranslation('account');
  const { clock } = useServices();
  const { formatInstant } = useFormatter();
  const { transferCode, issue } = useTransferCode();
  const unsentCount = useOutboxEntries().length;
  const walkScreen = useRecorderState(({ walk }) => walk && getWalkScreen(walk));
  const [isConfirming, setIsConfirming] = useState(false);
  const isExpired = useClockValue(
    () => !!transferCode && clock.now() >= Date.parse(transferCode.expiresAt),
  );
  const validCode = isExpired ? undefined : transferCode;

  function replaceCode() {
    setIsConfirming(false);
    issue.mutate();
  }

  const footer = !validCode && (
    <>
      <ErrorBanner error={issue.error} />
      <Button label={t('issue.submit')} isPending={issue.isPending} onPress={issue.mutate} />
    </>
  );
  return (
    <StackScreen title={t('issue.title')} footer={footer}>
      {walkScreen && (
        <Banner
          icon={Footprints}
          message={t('issue.unfinishedWalk')}
          onPress={() => navigation.navigate(walkScreen)}
        />
      )}
      {validCode && unsentCount > 0 && (
        <Banner
          icon={CloudUpload}
          message={t('issue.unsent', { count: unsentCount })}
          onPress={() => navigation.navigate('UnsentChanges')}
        />
      )}
      {validCode ? (
        <CodeCard
          label={t('issue.codeLabel')}
          code={validCode.code}
          caption={t('issue.expiry', { time: formatInstant(validCode.expiresAt, 'dayMonthTime') })}
        />
      ) : (
        <EmptyState
          icon={isExpired ? Clock : Smartphone}
          {...t(isExpired ? 'issue.expired' : 'issue.introduction', { returnObjects: true })}
        />
      )}
      <InstructionsCard
        title={t('issue.stepsTitle')}
        steps={t('issue.steps', { returnObjects: true })}
      />
      {validCode && (
        <>
          <Banner icon={ShieldAlert} message={t('code.secrecy')} />
          <Button
            label={t('issue.replace')}
            variant="surface"
            isPending={issue.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        {...t('code.replacement', { returnObjects: true })}
        onConfirm={replaceCode}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryState';
import { useAccountSummaryQuery, useIssueRecoveryCodeMutation } from '../../hooks/accountQueries';
import type { ScreenProps } from '../../navigation/routes';
import { InstructionsCard } from '../more/InstructionsCard';
import { CodeCard } from './CodeCard';

export function RecoveryCodeScreen({ navigation }: ScreenProps<'RecoveryCode'>) {
  const { t } = useTranslation('account');
  const summaryQuery = useAccountSummaryQuery();
  const issue = useIssueRecoveryCodeMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = t('recovery.title');
  const instructions = (
    <InstructionsCard
      title={t('recovery.stepsTitle')}
      steps={t('recovery.steps', { returnObjects: true })}
    />
  );

  if (issue.data) {
    return (
      <StackScreen
        title={title}
        footer={<Button label={t('recovery.finish')} onPress={navigation.goBack} />}
      >
        <CodeCard
          label={t('recovery.codeLabel')}
          code={issue.data.code}
          caption={t('recovery.shownOnce')}
        />
        <Banner icon={ShieldAlert} message={t('code.secrecy')} />
        {instructions}
      </StackScreen>
    );
  }
  if (!summaryQuery.data) {
    return (
      <StackScreen title={title}>
        <QueryFallback query={summaryQuery} />
      </StackScreen>
    );
  }

  function issueCode() {
    setIsConfirming(false);
    issue.mutate();
  }

  const { hasRecoveryCode } = summaryQuery.data;
  const footer = (
    <>
      <ErrorBanner error={issue.error} />
      <Button
        label={hasRecoveryCode ? t('recovery.replace') : t('recovery.create')}
        isPending={issue.isPending}
        onPress={hasRecoveryCode ? () => setIsConfirming(true) : issueCode}
      />
    </>
  );
  return (
    <StackScreen title={title} footer={footer}>
      {getErrorCode(issue.error) === 'no_response' && (
        <Banner icon={ShieldAlert} message={t('recovery.unconfirmed')} />
      )}
      <EmptyState
        icon={hasRecoveryCode ? ShieldCheck : KeyRound}
        tone={hasRecoveryCode ? 'success' : 'primary'}
        {...t(hasRecoveryCode ? 'recovery.existing' : 'recovery.introduction', {
          returnObjects: true,
        })}
      />
      {instructions}
      <ConfirmSheet
        isVisible={isConfirming}
        {...t('code.replacement', { returnObjects: true })}
        onConfirm={issueCode}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}

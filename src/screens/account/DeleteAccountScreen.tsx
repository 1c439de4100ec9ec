import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Checkbox } from '../../components/form/Checkbox';
import { StackScreen } from '../../components/layout/StackScreen';
import { QueryFallback } from '../../components/QueryState';
import { showToast } from '../../components/Toast';
import { useAccountSummaryQuery } from '../../hooks/accountQueries';
import { useAccount, useServices } from '../../hooks/services';
import type { ScreenProps } from '../../navigation/routes';
import { SectionTitle } from '../more/SectionTitle';
import { DeletionLosses } from './DeletionLosses';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation(['account', 'common']);
  const { session } = useServices();
  const account = useAccount();
  const summaryQuery = useAccountSummaryQuery();
  const [hasAgreed, setHasAgreed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => session.deleteAccount(account),
    onSuccess: () => showToast(t('deletion.success')),
    onError: () => setIsConfirming(false),
  });

  // A cached summary could understate what is lost.
  const summary =
    summaryQuery.isFetchedAfterMount && !summaryQuery.error ? summaryQuery.data : undefined;
  if (!summary) {
    return (
      <StackScreen title={t('deletion.title')}>
        <QueryFallback query={summaryQuery} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t('deletion.title')}>
      <Banner
        icon={Smartphone}
        tone="primary"
        message={t('deletion.transferInstead')}
        onPress={() => navigation.replace('IssueTransferCode')}
      />
      <SectionTitle title={t('deletion.lossesTitle')} />
      <DeletionLosses summary={summary} />
      <Card className="gap-2">
        <AppText tone="textMuted">{t('deletion.retention')}</AppText>
        <Checkbox label={t('deletion.agreement')} isChecked={hasAgreed} onChange={setHasAgreed} />
      </Card>
      {getErrorCode(deletion.error) === 'no_response' ? (
        <Banner
          icon={WifiOff}
          title={t('common:errors.connection.title')}
          message={t('deletion.unconfirmed')}
        />
      ) : (
        <ErrorBanner error={deletion.error} />
      )}
      <Button
        label={t('deletion.submit')}
        variant="danger"
        isDisabled={!hasAgreed}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        icon={TriangleAlert}
        {...t('deletion.confirmation', { returnObjects: true })}
        isPending={deletion.isPending}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { StackScreen } from '../../components/layout/StackScreen';
import { TopicCard } from '../../components/TopicCard';
import { useOutboxEntries } from '../../hooks/outbox';
import { useAccount } from '../../hooks/services';
import { isHealthRecordWrite } from '../../lib/healthRecords';
import type { OutboxEntry } from '../../lib/outbox/entries';

/** The writes that the server does not have. The resident can fix, resend or discard a refused one. */
export function UnsentChangesScreen() {
  const { t } = useTranslation('home');
  const entries = useOutboxEntries();
  return (
    <StackScreen title={t('unsent.title')}>
      {entries.length === 0 && <EmptyState icon={CircleCheck} title={t('unsent.none')} />}
      {entries.map(entry =>
        entry.rejection ? (
          <RejectedEntryCard key={entry.id} entry={entry} />
        ) : (
          <TopicCard
            key={entry.id}
            icon={CloudUpload}
            title={t(`unsent.kinds.${entry.write.kind}`)}
            body={t('unsent.waiting')}
          />
        ),
      )}
    </StackScreen>
  );
}

function RejectedEntryCard({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation(['home', 'common', 'records']);
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({ mutationFn: () => outbox.retry(entry) });
  const discard = useMutation({ mutationFn: () => outbox.discard(entry.id) });
  const record = isHealthRecordWrite(entry.write) ? entry.write.record : undefined;
  const isDateInFuture = entry.rejection?.fieldErrors.some(error => error.code === 'in_future');

  return (
    <TopicCard
      icon={CircleAlert}
      tone="warning"
      title={t(`unsent.kinds.${entry.write.kind}`)}
      body={isDateInFuture ? t('unsent.inFuture') : t('unsent.refused')}
    >
      <ErrorBanner error={retry.error} />
      {record && (
        <Button
          label={t('records:fix')}
          onPress={() => navigation.navigate('EditHealthRecord', { record })}
        />
      )}
      <Button
        label={t('common:tryAgain')}
        variant="secondary"
        isPending={retry.isPending}
        onPress={retry.mutate}
      />
      <Button
        label={t('unsent.discard')}
        variant="dangerSurface"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={Trash}
        title={t('unsent.discardTitle')}
        message={t('unsent.discardMessage')}
        confirmLabel={t('unsent.discard')}
        isDestructive
        isPending={discard.isPending}
        onConfirm={discard.mutate}
        onClose={() => setIsConfirming(false)}
      >
        <ErrorBanner error={discard.error} />
      </ConfirmSheet>
    </TopicCard>
  );
}

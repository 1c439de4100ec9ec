import IdCard from 'lucide-react-native/icons/id-card';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useCheckinMutation } from '../../hooks/eventQueries';
import type { CheckinCode } from '../../models/checkinCode';
import type { ScreenProps } from '../../navigation/routes';
import { CheckinErrorSheet } from './CheckinErrorSheet';
import { CheckinSuccessSheet } from './CheckinSuccessSheet';
import { ScanPanel } from './ScanPanel';
import { TypedCodeForm } from './TypedCodeForm';

const methods = ['scan', 'type'] as const;
type Method = (typeof methods)[number];

export function CheckinScreen({ navigation, route }: ScreenProps<'Checkin'>) {
  const { t } = useTranslation('events');
  const [method, setMethod] = useState<Method>('scan');
  const checkin = useCheckinMutation();
  // The camera reports a code many times a second, sooner than the pending state renders.
  const isSubmitted = useRef(false);

  function submit(checkinCode: CheckinCode) {
    if (!isSubmitted.current) {
      isSubmitted.current = true;
      checkin.mutate(checkinCode);
    }
  }

  function allowNextCode() {
    isSubmitted.current = false;
    checkin.reset();
  }

  return (
    <StackScreen title={t('checkIn')}>
      <SegmentedControl<Method>
        label={t('methods.label')}
        choices={methods.map(value => ({ value, label: t(`methods.${value}`) }))}
        value={method}
        onChange={setMethod}
      />
      {method === 'scan' ? (
        <ScanPanel isPaused={!checkin.isIdle} isPending={checkin.isPending} onScan={submit} />
      ) : (
        <TypedCodeForm
          eventId={route.params?.eventId}
          isPending={checkin.isPending}
          onSubmit={submit}
        />
      )}
      <RowCard>
        <ListRow
          icon={IdCard}
          title={t('desk.title')}
          subtitle={t('desk.message')}
          onPress={() => navigation.navigate('MemberCard')}
        />
      </RowCard>
      {checkin.data && <CheckinSuccessSheet checkin={checkin.data} onClose={navigation.goBack} />}
      {checkin.error && (
        <CheckinErrorSheet
          error={checkin.error}
          onRetry={allowNextCode}
          onLeave={navigation.goBack}
        />
      )}
    </StackScreen>
  );
}

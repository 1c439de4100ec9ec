import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { limits } from '../../api/generated/limits';
import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ChoiceList } from '../../components/form/ChoiceList';
import { StackScreen } from '../../components/layout/StackScreen';
import { useFormatter } from '../../hooks/clock';
import type { useExchangeMutations } from '../../hooks/exchangeQueries';
import { useProfile } from '../../hooks/profileQueries';
import { useDeviceFlag } from '../../hooks/services';
import { computeQuote } from '../../models/exchangeQuote';
import { ExchangeBanner } from './ExchangeBanner';
import { QuoteCards } from './QuoteCards';
import { rewardIcons } from './rewardIcons';

interface ExchangeFormProps extends ReturnType<typeof useExchangeMutations> {
  options: Schemas['RewardOption'][];
  defaultOption: Schemas['RewardOption'];
  balance: number;
  onRefresh(): Promise<unknown>;
}

export function ExchangeForm({
  options,
  defaultOption,
  balance,
  submission,
  replay,
  onRefresh,
}: ExchangeFormProps) {
  const { t } = useTranslation('exchange');
  const { localize } = useFormatter();
  const isOnline = useDeviceFlag('isOnline');
  const { suspended } = useProfile();
  const [chosenId, setChosenId] = useState<string>();
  const [requestedUnits, setRequestedUnits] = useState(1);
  const [isConfirming, setIsConfirming] = useState(false);
  const scrollRef = useRef<ScrollView>(null);

  const option = options.find(({ id }) => id === chosenId) ?? defaultOption;
  const quote = computeQuote(
    balance,
    option.pointsPerUnit,
    requestedUnits,
    limits.ExchangeRequest.units.maximum,
  );
  const isAffordable = quote.balanceAfter >= 0;

  function submit() {
    submission.mutate(
      { optionId: option.id, units: quote.units },
      {
        // The banner that explains the failure is at the top.
        onError: () => scrollRef.current?.scrollTo({ y: 0 }),
        onSettled: () => setIsConfirming(false),
      },
    );
  }

  const footer = replay.error ? (
    <Button label={t('checkAgain')} onPress={replay.mutate} />
  ) : (
    <Button
      label={isAffordable ? t('submit', { count: quote.points }) : t('notEnoughPoints')}
      isDisabled={!isAffordable || !isOnline || suspended}
      isPending={replay.isPending}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <StackScreen title={t('title')} footer={footer} scrollRef={scrollRef} onRefresh={onRefresh}>
      <ExchangeBanner submissionError={submission.error} replayError={replay.error} />
      <AppText role="heading" variant="heading" className="px-3 py-1">
        {t('chooseReward')}
      </AppText>
      <ChoiceList
        label={t('chooseReward')}
        choices={options.map(({ id, name, kind, pointsPerUnit }) => ({
          value: id,
          label: localize(name),
          description: t('pointsEach', { count: pointsPerUnit }),
          icon: rewardIcons[kind],
        }))}
        value={option.id}
        onChange={setChosenId}
      />
      <QuoteCards quote={quote} onChangeUnits={setRequestedUnits} />
      <ConfirmSheet
        isVisible={isConfirming}
        icon={rewardIcons[option.kind]}
        title={t('reward', { name: localize(option.name), units: quote.units })}
        message={t('confirm.message', { count: quote.points })}
        confirmLabel={t('confirm.accept')}
        isPending={submission.isPending}
        onConfirm={submit}
        onClose={() => setIsConfirming(false)}
      />
    </StackScreen>
  );
}

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useContext, useState } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { StackScreen } from '../../components/layout/StackScreen';
import { AccountContext, useServices } from '../../hooks/services';
import {
  codeLengths,
  redemptionFormSchema,
  type RedemptionFormInput,
} from '../../models/accountCode';
import { InstructionsCard } from '../more/InstructionsCard';
import { BirthYearField } from '../profile/ProfileFields';
import { RedemptionError } from './RedemptionError';
import { ReplaceAccountSheet } from './ReplaceAccountSheet';
import { useRedemption } from './useRedemption';

type Redemption = Schemas['TransferRedemption'];

// Both keyboards bypass the Japanese input method.
const latinKeyboardTypes = { ios: 'ascii-capable', android: 'visible-password' } as const;

export function EnterTransferCodeScreen() {
  const { t } = useTranslation('account');
  const { platform } = useServices().device;
  const isSignedIn = useContext(AccountContext) !== undefined;
  const form = useForm<RedemptionFormInput, unknown, Redemption>({
    resolver: standardSchemaResolver(redemptionFormSchema),
    defaultValues: { code: '', birthYear: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { mutation, lockedMinutes } = useRedemption(field.value);
  const [unconfirmedRedemption, setUnconfirmedRedemption] = useState<Redemption>();

  function redeem(redemption: Redemption) {
    setUnconfirmedRedemption(undefined);
    Keyboard.dismiss();
    mutation.mutate(redemption);
  }

  return (
    <FormProvider {...form}>
      <StackScreen title={t('enter.title')}>
        <Card className="gap-5">
          <AppText tone="textMuted">{t('enter.introduction')}</AppText>
          <TextField
            label={t('enter.code.label')}
            hint={t('enter.code.hint')}
            error={fieldState.error && t('enter.code.error', codeLengths)}
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            keyboardType={latinKeyboardTypes[platform]}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
          <BirthYearField />
        </Card>
        <RedemptionError error={mutation.error} lockedMinutes={lockedMinutes} />
        <Button
          label={t('enter.submit')}
          isDisabled={lockedMinutes > 0}
          isPending={mutation.isPending}
          onPress={form.handleSubmit(isSignedIn ? setUnconfirmedRedemption : redeem)}
        />
        <InstructionsCard
          title={t('enter.stepsTitle')}
          steps={t('enter.steps', { returnObjects: true })}
        >
          <AppText tone="textMuted">{t('enter.lostPhone')}</AppText>
        </InstructionsCard>
        {unconfirmedRedemption && (
          <ReplaceAccountSheet
            onConfirm={() => redeem(unconfirmedRedemption)}
            onClose={() => setUnconfirmedRedemption(undefined)}
          />
        )}
      </StackScreen>
    </FormProvider>
  );
}

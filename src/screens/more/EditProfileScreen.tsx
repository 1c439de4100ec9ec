import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Field, FieldError } from '../../components/form/Field';
import { StackScreen } from '../../components/layout/StackScreen';
import { showToast } from '../../components/Toast';
import { useOwnMunicipality, useUpdateProfileMutation } from '../../hooks/accountQueries';
import { useFormatter } from '../../hooks/clock';
import { useProfile } from '../../hooks/profileQueries';
import { applyServerFieldErrors } from '../../hooks/serverFieldErrors';
import { profileFormSchema, type ProfileFormInput } from '../../models/profileForm';
import type { ScreenProps } from '../../navigation/routes';
import { DistrictField, PersonalFieldsCard } from '../profile/ProfileFields';

/** A resident may keep a district that no longer takes registrations. */
function includeOwnDistrict(districts: Schemas['District'][], profile: Schemas['Profile']) {
  const isListed = districts.some(({ id }) => id === profile.districtId);
  return isListed
    ? districts
    : [{ id: profile.districtId, name: profile.districtName }, ...districts];
}

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation(['more', 'onboarding']);
  const { localize } = useFormatter();
  const profile = useProfile();
  const { query, municipality } = useOwnMunicipality();
  const update = useUpdateProfileMutation();
  const form = useForm<ProfileFormInput, unknown, Schemas['ProfileFields']>({
    resolver: standardSchemaResolver(profileFormSchema),
    defaultValues: {
      nickname: profile.nickname,
      birthYear: String(profile.birthYear),
      gender: profile.gender,
      districtId: profile.districtId,
      heightCm: String(profile.heightCm),
    },
  });
  const { errors, isDirty } = form.formState;

  // The screen is left only after a render has lifted the discard guard.
  useEffect(() => {
    if (update.isSuccess) {
      navigation.goBack();
    }
  }, [update.isSuccess, navigation]);

  const submit = form.handleSubmit(fields =>
    update.mutate(fields, {
      onSuccess: () => showToast(t('profile.saved')),
      onError: error => applyServerFieldErrors(form, error),
    }),
  );

  const footer = (
    <>
      {Object.keys(errors).length > 0 ? (
        <FieldError message={t('onboarding:register.checkFields')} />
      ) : (
        <ErrorBanner error={update.error} />
      )}
      <Button label={t('profile.save')} isPending={update.isPending} onPress={submit} />
    </>
  );
  return (
    <FormProvider {...form}>
      <StackScreen title={t('rows.editProfile')} footer={footer}>
        <PersonalFieldsCard />
        <Card className="gap-5">
          <Field label={t('profile.municipality')} hint={t('profile.municipalityHint')}>
            <AppText variant="heading" weight="regular">
              {localize(profile.municipalityName)}
            </AppText>
          </Field>
          <DistrictField districts={includeOwnDistrict(municipality?.districts ?? [], profile)} />
          {!municipality && <ErrorBanner error={query.error} />}
        </Card>
        <DiscardGuard hasUnsavedInput={isDirty && !update.isSuccess} />
      </StackScreen>
    </FormProvider>
  );
}

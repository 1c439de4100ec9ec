import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FieldError } from '../../components/form/Field';
import { StackScreen } from '../../components/layout/StackScreen';
import { useRegisterMutation } from '../../hooks/profileQueries';
import { applyServerFieldErrors } from '../../hooks/serverFieldErrors';
import {
  registrationFormSchema,
  type RegistrationFormInput,
  type RegistrationFormOutput,
} from '../../models/profileForm';
import { DistrictField, PersonalFieldsCard } from '../profile/ProfileFields';
import { MunicipalityField } from './MunicipalityField';
import { TermsCard } from './TermsCard';

interface RegisterFormProps {
  municipalities: Schemas['Municipality'][];
  reloadProgram(): void;
}

export function RegisterForm({ municipalities, reloadProgram }: RegisterFormProps) {
  const { t } = useTranslation('onboarding');
  const register = useRegisterMutation();
  const form = useForm<RegistrationFormInput, unknown, RegistrationFormOutput>({
    resolver: standardSchemaResolver(registrationFormSchema),
    defaultValues: {
      nickname: '',
      birthYear: '',
      districtId: '',
      heightCm: '',
      hasAcceptedTerms: false,
    },
  });
  const municipalityCode = useWatch({ control: form.control, name: 'municipality' });
  const municipality = municipalities.find(({ code }) => code === municipalityCode);
  const { errors, isDirty } = form.formState;
  const hasFieldErrors = Object.keys(errors).length > 0;

  function handleError(error: unknown) {
    applyServerFieldErrors(form, error);
    const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
    if (fieldErrors.length > 0) {
      // The districts or the terms may have changed since the form opened.
      reloadProgram();
    }
    if (fieldErrors.some(({ field }) => field === 'termsVersion')) {
      form.setValue('hasAcceptedTerms', false);
      form.setError('hasAcceptedTerms', { type: 'outdated' });
    }
  }

  const submit = form.handleSubmit(({ hasAcceptedTerms, ...fields }) => {
    if (municipality && hasAcceptedTerms) {
      register.mutate(
        { ...fields, termsVersion: municipality.terms.version },
        { onError: handleError },
      );
    }
  });

  return (
    <FormProvider {...form}>
      <StackScreen title={t('register.title')}>
        <PersonalFieldsCard />
        <Card className="gap-5">
          <MunicipalityField municipalities={municipalities} />
          {municipality && <DistrictField districts={municipality.districts} />}
        </Card>
        {municipality && <TermsCard terms={municipality.terms} />}
        {hasFieldErrors ? (
          <Card>
            <FieldError message={t('register.checkFields')} />
          </Card>
        ) : (
          <ErrorBanner error={register.error} />
        )}
        <Button label={t('register.submit')} isPending={register.isPending} onPress={submit} />
        <DiscardGuard hasUnsavedInput={isDirty} />
      </StackScreen>
    </FormProvider>
  );
}

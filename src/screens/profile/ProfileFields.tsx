// The fields that registration and profile editing share. They need a FormProvider above them.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../api/generated/limits';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { ChoiceList } from '../../components/form/ChoiceList';
import { Field } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useFormatter, useToday } from '../../hooks/clock';
import { parseDate } from '../../models/dates';
import { formatEraYear } from '../../models/japaneseEra';
import { genders, maxNicknameLength, type ProfileFormInput } from '../../models/profileForm';

const maxAge = 110;
const typicalAge = 65;

export function PersonalFieldsCard() {
  return (
    <Card className="gap-5">
      <NicknameField />
      <BirthYearField />
      <HeightField />
      <GenderField />
    </Card>
  );
}

function NicknameField() {
  const { t } = useTranslation('onboarding');
  const { field, fieldState } = useController<ProfileFormInput, 'nickname'>({ name: 'nickname' });
  return (
    <TextField
      label={t('fields.nickname.label')}
      hint={t('fields.nickname.hint')}
      error={fieldState.error && t('fields.nickname.error', { maximum: maxNicknameLength })}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      autoComplete="off"
      autoCorrect={false}
    />
  );
}

/** Also used where a birth year confirms a transfer. */
export function BirthYearField() {
  const { t } = useTranslation('onboarding');
  const { field, fieldState } = useController<ProfileFormInput, 'birthYear'>({ name: 'birthYear' });
  const currentYear = parseDate(useToday()).year();
  const choices = Array.from(
    { length: maxAge + 1 },
    (_, index) => currentYear - maxAge + index,
  ).map(year => ({
    value: String(year),
    label: t('fields.birthYear.choice', { year, eraYear: formatEraYear(year) }),
  }));
  return (
    <SelectField
      label={t('fields.birthYear.label')}
      error={fieldState.error && t('fields.birthYear.error')}
      choices={choices}
      promptIndex={maxAge - typicalAge}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function GenderField() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { field, fieldState } = useController<ProfileFormInput, 'gender'>({ name: 'gender' });
  const label = t('fields.gender.label');
  const choices = genders.map(value => ({ value, label: t(`common:genders.${value}`) }));
  return (
    <Field label={label} error={fieldState.error && t('fields.gender.error')}>
      <ChoiceList label={label} choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

function HeightField() {
  const { t } = useTranslation('onboarding');
  const { field, fieldState } = useController<ProfileFormInput, 'heightCm'>({ name: 'heightCm' });
  return (
    <TextField
      label={t('fields.height.label')}
      unit="cm"
      hint={t('fields.height.hint')}
      error={fieldState.error && t('fields.height.error', limits.ProfileFields.heightCm)}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      keyboardType="decimal-pad"
    />
  );
}

export function DistrictField({ districts }: { districts: Schemas['District'][] }) {
  const { t } = useTranslation('onboarding');
  const { localize } = useFormatter();
  const { field, fieldState } = useController<ProfileFormInput, 'districtId'>({
    name: 'districtId',
  });
  return (
    <SelectField
      label={t('fields.district.label')}
      error={fieldState.error && t('fields.district.error')}
      choices={districts.map(district => ({ value: district.id, label: localize(district.name) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

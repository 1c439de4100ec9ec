import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { ChoiceList } from '../../components/form/ChoiceList';
import { Field } from '../../components/form/Field';
import { useFormatter } from '../../hooks/clock';
import type { RegistrationFormInput } from '../../models/profileForm';

export function MunicipalityField({
  municipalities,
}: {
  municipalities: Schemas['Municipality'][];
}) {
  const { t } = useTranslation('onboarding');
  const { localize } = useFormatter();
  const { control, setValue, clearErrors } = useFormContext<RegistrationFormInput>();
  const { field, fieldState } = useController({ control, name: 'municipality' });
  const label = t('fields.municipality.label');

  function chooseMunicipality(code: Schemas['MunicipalityCode']) {
    if (code !== field.value) {
      // Districts and terms belong to one municipality.
      setValue('districtId', '');
      setValue('hasAcceptedTerms', false);
      clearErrors(['districtId', 'hasAcceptedTerms']);
      field.onChange(code);
    }
  }

  return (
    <Field
      label={label}
      hint={t('fields.municipality.hint')}
      error={fieldState.error && t('fields.municipality.error')}
    >
      <ChoiceList
        label={label}
        choices={municipalities.map(({ code, name }) => ({ value: code, label: localize(name) }))}
        value={field.value}
        onChange={chooseMunicipality}
      />
    </Field>
  );
}

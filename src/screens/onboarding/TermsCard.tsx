import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/form/Checkbox';
import { Sheet } from '../../components/Sheet';
import type { RegistrationFormInput } from '../../models/profileForm';
import { TermsText } from '../profile/TermsText';

export function TermsCard({ terms }: { terms: Schemas['Terms'] }) {
  const { t } = useTranslation(['onboarding', 'common']);
  const { field, fieldState } = useController<RegistrationFormInput, 'hasAcceptedTerms'>({
    name: 'hasAcceptedTerms',
  });
  const [isReading, setIsReading] = useState(false);
  const errorText = fieldState.error?.type === 'outdated' ? t('terms.outdated') : t('terms.error');
  return (
    <Card className="gap-2">
      <Button
        label={t('terms.read')}
        icon={FileText}
        variant="secondary"
        onPress={() => setIsReading(true)}
      />
      <Checkbox
        label={t('terms.agree')}
        isChecked={field.value}
        onChange={field.onChange}
        error={fieldState.error && errorText}
      />
      <Sheet isVisible={isReading} title={t('terms.title')} onClose={() => setIsReading(false)}>
        <TermsText terms={terms} />
        <Button label={t('common:close')} className="mt-2" onPress={() => setIsReading(false)} />
      </Sheet>
    </Card>
  );
}

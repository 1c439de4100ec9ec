import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { Schemas } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FieldError } from '../../components/form/Field';
import { showToast } from '../../components/Toast';
import { useFormatter, useToday } from '../../hooks/clock';
import { useHealthRecordMutation } from '../../hooks/healthRecordQueries';
import { useProfile } from '../../hooks/profileQueries';
import { useServices } from '../../hooks/services';
import {
  computeBmi,
  computeNextRevision,
  type HealthRecord,
} from '../../models/records/healthRecord';
import {
  createHealthRecordFormSchema,
  formErrors,
  toFormInput,
  type HealthRecordFormInput,
} from '../../models/records/healthRecordForm';
import { RecordFields } from './RecordFields';

interface RecordFormProps {
  /** The record to edit. Without one, the form adds a record. */
  record?: HealthRecord;
  /** Called with the saved or deleted record, once the screen can be left without a question. */
  onFinish(record: HealthRecord): void;
}

export function RecordForm({ record, onFinish }: RecordFormProps) {
  const { t } = useTranslation('records');
  const { formatDate } = useFormatter();
  const { clock } = useServices();
  const { heightCm } = useProfile();
  const today = useToday();
  const mutation = useHealthRecordMutation();
  // One ID for the form's life, so that a double tap cannot add two records.
  const [id] = useState(() => record?.id ?? createUuid());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const form = useForm<HealthRecordFormInput, unknown, Schemas['HealthRecordFields']>({
    resolver: standardSchemaResolver(createHealthRecordFormSchema(today)),
    defaultValues: toFormInput(record ?? { date: today }),
  });
  const { errors, isDirty } = form.formState;
  const finishedWrite = mutation.isSuccess ? mutation.variables : undefined;

  const save = form.handleSubmit(fields => {
    const bmi = fields.weightKg && computeBmi(fields.weightKg, heightCm);
    const revision = record ? computeNextRevision(record.revision, clock.now()) : 1;
    mutation.mutate({
      kind: record ? 'updateHealthRecord' : 'createHealthRecord',
      record: { ...fields, id, revision, bmi },
    });
  });

  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    if (finishedWrite) {
      showToast(t(finishedWrite.kind === 'deleteHealthRecord' ? 'form.deleted' : 'form.saved'));
      finish(finishedWrite.record);
    }
  }, [finishedWrite, t]);

  const isEmpty = errors.weightKg?.message === formErrors.noMeasurement;
  return (
    <FormProvider {...form}>
      <Card className="gap-3">
        <AppText tone="textMuted">{t('form.hint')}</AppText>
        <RecordFields />
        {Object.keys(errors).length > 0 && (
          <FieldError message={t(isEmpty ? 'errors.noMeasurement' : 'errors.checkFields')} />
        )}
        <ErrorBanner error={mutation.error} />
        <Button label={t('form.save')} isPending={mutation.isPending} onPress={save} />
      </Card>
      {record && (
        <>
          <Button
            label={t('form.delete')}
            icon={Trash}
            variant="dangerSurface"
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmSheet
            isVisible={isConfirmingDeletion}
            icon={Trash}
            title={t('form.deleteTitle')}
            message={t('form.deleteMessage', { date: formatDate(record.date, 'full') })}
            confirmLabel={t('form.confirmDelete')}
            isDestructive
            onConfirm={() => {
              setIsConfirmingDeletion(false);
              mutation.mutate({ kind: 'deleteHealthRecord', record });
            }}
            onClose={() => setIsConfirmingDeletion(false)}
          />
        </>
      )}
      <DiscardGuard hasUnsavedInput={isDirty && !finishedWrite} />
    </FormProvider>
  );
}

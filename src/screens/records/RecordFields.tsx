// The fields of a health record. They need a FormProvider above them.
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Field, getControlClassName } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { useFormatter, useToday } from '../../hooks/clock';
import { useProfile } from '../../hooks/profileQueries';
import { useNativeViews } from '../../hooks/services';
import { computeBmi } from '../../models/records/healthRecord';
import {
  createMeasurementSchema,
  formErrors,
  isWholeNumber,
  measurementLimits,
  type HealthRecordFormInput,
  type Measurement,
} from '../../models/records/healthRecordForm';
import { useValueText } from './valueText';

const maxTwoColumnFontScale = 1.3;
const maxNumberLength = 8;
const weightSchema = createMeasurementSchema('weightKg');

export function RecordFields() {
  return (
    <>
      <DateField />
      <FieldPair left={<MeasurementField name="weightKg" />} right={<BmiField />} />
      <FieldPair
        left={<MeasurementField name="bodyFatPct" />}
        right={<MeasurementField name="muscleKg" />}
      />
      <FieldPair
        left={<MeasurementField name="systolic" />}
        right={<MeasurementField name="diastolic" />}
      />
      <FieldPair left={<MeasurementField name="pulse" />} />
    </>
  );
}

function FieldPair({ left, right }: { left: ReactNode; right?: ReactNode }) {
  const isStacked = useWindowDimensions().fontScale > maxTwoColumnFontScale;
  const columnClassName = isStacked ? 'w-full' : 'min-w-[7.5rem] flex-1';
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className={columnClassName}>{left}</View>
      <View className={columnClassName}>{right}</View>
    </View>
  );
}

function DateField() {
  const { t } = useTranslation('records');
  const { formatDate, language } = useFormatter();
  const { DatePicker } = useNativeViews();
  const today = useToday();
  const { field, fieldState } = useController<HealthRecordFormInput, 'date'>({ name: 'date' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatDate(field.value, 'full');
  const error = fieldState.error && t(field.value > today ? 'errors.inFuture' : 'errors.tooOld');
  return (
    <Field label={t('fields.date')} error={error}>
      <Pressable
        role="button"
        aria-label={`${t('fields.date')}: ${dateText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        className={`${getControlClassName(error)} active:opacity-70`}
      >
        <AppText variant="heading" weight="regular" className="flex-1 py-3">
          {dateText}
        </AppText>
        <Icon glyph={CalendarDays} color="primary" />
      </Pressable>
      {isPickerOpen && (
        <DatePicker
          value={field.value}
          maximumDate={today}
          language={language}
          onSelect={date => {
            setIsPickerOpen(false);
            field.onChange(date);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

function MeasurementField({ name }: { name: Measurement }) {
  const { t } = useTranslation('records');
  const { field, fieldState } = useController<HealthRecordFormInput, Measurement>({
    name,
    // The rules that span fields report on these two.
    rules: { deps: ['weightKg', 'systolic'] },
  });

  function getErrorText(): string | undefined {
    switch (fieldState.error?.message) {
      case undefined:
      case formErrors.noMeasurement:
        return undefined;
      case formErrors.notAboveDiastolic:
        return t('errors.notAboveDiastolic');
      default:
        return t(
          isWholeNumber(name) ? 'errors.wholeRange' : 'errors.range',
          measurementLimits[name],
        );
    }
  }

  return (
    <TextField
      label={t(`fields.${name}`)}
      unit={t(`units.${name}`)}
      error={getErrorText()}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      keyboardType={isWholeNumber(name) ? 'number-pad' : 'decimal-pad'}
      maxLength={maxNumberLength}
      autoComplete="off"
    />
  );
}

function BmiField() {
  const { t } = useTranslation('records');
  const { formatValue } = useValueText();
  const { heightCm } = useProfile();
  const weightText = useWatch<HealthRecordFormInput, 'weightKg'>({ name: 'weightKg' });
  const weightKg = weightSchema.safeParse(weightText).data;
  const bmi = formatValue('bmi', weightKg && computeBmi(weightKg, heightCm));
  return (
    <View accessible role="group" aria-label={t('readings.bmi', { figure: bmi })}>
      <Field label={t('graphs.bmi')}>
        <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between gap-x-2 rounded-control bg-primaryContainer px-3">
          <AppText variant="heading" tone="primary">
            {bmi}
          </AppText>
          <AppText variant="caption" tone="textMuted">
            {t('fields.height', { heightCm })}
          </AppText>
        </View>
      </Field>
    </View>
  );
}

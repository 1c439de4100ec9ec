import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../themes/ThemeProvider';
import type { DatePickerProps } from '../views';

/** The picker works in the phone's own zone, so dates go in and out as local dates. */
export function DatePicker({ value, maximumDate, language, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const localValue = useMemo(() => dayjs(value).toDate(), [value]);
  const pickerProps = {
    mode: 'date',
    value: localValue,
    maximumDate: dayjs(maximumDate).endOf('day').toDate(),
    onValueChange: (_event: unknown, date: Date) => onSelect(dayjs(date).format('YYYY-MM-DD')),
  } as const;

  if (Platform.OS === 'android') {
    return <DateTimePicker {...pickerProps} onDismiss={onDismiss} />;
  }
  return (
    <Sheet isVisible title={t('chooseDate')} onClose={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale={language}
        themeVariant={scheme}
        accentColor={colors.primary}
      />
      <Button label={t('close')} variant="secondary" onPress={onDismiss} />
    </Sheet>
  );
}

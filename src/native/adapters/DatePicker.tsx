import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../themes/ThemeProvider';
import type { DatePickerProps } from '../views';

/** The picker works in the phone's own zone, so dates go in and out as local dates. */
function toPickerProps(date: string, maximumDate: string, onChange: (date: string) => void) {
  return {
    mode: 'date',
    value: dayjs(date).toDate(),
    maximumDate: dayjs(maximumDate).endOf('day').toDate(),
    onValueChange: (_event: unknown, chosen: Date) => onChange(dayjs(chosen).format('YYYY-MM-DD')),
  } as const;
}

/** Opens once: the library's component resets the chosen day whenever its parent renders. */
function AndroidDateDialog({ value, maximumDate, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...toPickerProps(value, maximumDate, onSelect), onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);
  return null;
}

/** Selects on Done, because the calendar also reports a change for each turn of its month wheel. */
function IosDateSheet({ value, maximumDate, language, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const [draftDate, setDraftDate] = useState(value);
  return (
    <Sheet isVisible title={t('chooseDate')} onClose={onDismiss}>
      <DateTimePicker
        {...toPickerProps(draftDate, maximumDate, setDraftDate)}
        display="inline"
        locale={language}
        themeVariant={scheme}
        accentColor={colors.primary}
      />
      <Button label={t('done')} onPress={() => onSelect(draftDate)} />
    </Sheet>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosDateSheet {...props} />;
}

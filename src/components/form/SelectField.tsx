import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../../themes/ThemeProvider';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import type { Choice } from './ChoiceList';
import { Field, getControlClassName, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  choices: Choice<string>[];
  /** Empty while nothing is chosen. */
  value: string;
  onChange(value: string): void;
  /** Where the list opens while nothing is chosen, so that a long list starts near likely answers. */
  promptIndex?: number;
}

/** A long list of choices in the platform's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function SelectField({
  choices,
  value,
  onChange,
  promptIndex = 0,
  ...fieldProps
}: SelectFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, error } = fieldProps;
  const prompt = { value: '', label: t('choose') };
  const chosen = choices.find(choice => choice.value === value);
  const pickerChoices = chosen
    ? choices
    : [...choices.slice(0, promptIndex), prompt, ...choices.slice(promptIndex)];

  const items = pickerChoices.map(choice => (
    <Picker.Item key={choice.value} value={choice.value} label={choice.label} />
  ));
  const pickerProps = {
    // The picker does not forward aria-label to its native view.
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: (selected: string) => onChange(selected),
  };

  if (Platform.OS !== 'ios') {
    return (
      <Field {...fieldProps}>
        <View className={getControlClassName(error)}>
          <Picker
            {...pickerProps}
            prompt={label}
            dropdownIconColor={colors.text}
            style={[styles.dropdown, { color: chosen ? colors.text : colors.textMuted }]}
          >
            {items}
          </Picker>
        </View>
      </Field>
    );
  }
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={chosen?.label}
        className="active:opacity-70"
        onPress={() => setIsSheetOpen(true)}
      >
        <View className={getControlClassName(error)}>
          <AppText
            variant="heading"
            weight="regular"
            tone={chosen ? 'text' : 'textMuted'}
            className="flex-1 py-3"
          >
            {(chosen ?? prompt).label}
          </AppText>
          <Icon glyph={ChevronDown} />
        </View>
      </Pressable>
      <Sheet isVisible={isSheetOpen} title={label} onClose={() => setIsSheetOpen(false)}>
        <Picker {...pickerProps} itemStyle={{ color: colors.text }}>
          {items}
        </Picker>
        <Button label={t('done')} onPress={() => setIsSheetOpen(false)} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ dropdown: { flex: 1, minHeight: 52 } });

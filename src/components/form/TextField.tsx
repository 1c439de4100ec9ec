import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '../../themes/ThemeProvider';
import { AppText, useFont } from '../AppText';
import { Field, getControlClassName, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, TextInputProps {
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, unit, onBlur, ...inputProps }: TextFieldProps) {
  const { scheme, colors } = useTheme();
  const font = useFont('regular');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={getControlClassName(error, isFocused)}>
        <TextInput
          aria-label={label}
          // No line height: on iOS it pushes the text of an input off center.
          className="min-w-0 flex-1 py-3 text-[1.125rem] text-text"
          style={font}
          maxFontSizeMultiplier={2}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.textMuted}
          // iOS number pads have no return key; this adds a Done button above them.
          returnKeyType="done"
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {unit !== undefined && <AppText tone="textMuted">{unit}</AppText>}
      </View>
    </Field>
  );
}

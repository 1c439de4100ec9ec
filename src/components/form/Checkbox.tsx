import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Pressable, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldError } from './Field';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps) {
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-12 flex-row items-center gap-3 active:opacity-70"
      >
        <Icon
          glyph={isChecked ? SquareCheck : Square}
          color={isChecked ? 'primary' : 'textMuted'}
          size={28}
        />
        <AppText className="flex-1">{label}</AppText>
      </Pressable>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

import { Pressable, View } from 'react-native';

import { Icon, type IconGlyph } from './Icon';

const variants = {
  surface: { className: 'rounded-full bg-surface', color: 'text' },
  background: { className: 'rounded-full bg-background', color: 'text' },
  tonal: { className: 'rounded-control bg-primaryContainer', color: 'primary' },
} as const;

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  /** The label must say what the dot means. */
  hasDot?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  hasDot = false,
  isDisabled = false,
}: IconButtonProps) {
  const { className, color } = variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-12 items-center justify-center active:opacity-70 ${className} ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon glyph={icon} color={color} />
      {hasDot && (
        <View className="absolute right-2 top-2 size-3 rounded-full border-2 border-surface bg-danger" />
      )}
    </Pressable>
  );
}

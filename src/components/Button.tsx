import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';

const variants = {
  primary: { background: 'bg-primary', tone: 'onPrimary' },
  secondary: { background: 'bg-primaryContainer', tone: 'primary' },
  /** For a button directly on the gradient or the page background. */
  surface: { background: 'bg-surface', tone: 'primary' },
  plain: { background: 'bg-transparent', tone: 'primary' },
  /** Opens the confirmation of a deletion. */
  dangerSurface: { background: 'bg-surface', tone: 'danger' },
  danger: { background: 'bg-danger', tone: 'surface' },
} as const;

const disabledVariant = { background: 'bg-border', tone: 'textMuted' } as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof variants;
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isPending = false,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, tone } = isDisabled ? disabledVariant : variants[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      className={`min-h-[52px] flex-row items-center justify-center gap-2 rounded-card px-4 py-3 active:opacity-70 ${background} ${className}`}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon glyph={icon} color={tone} size={20} />
      )}
      <AppText weight="medium" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

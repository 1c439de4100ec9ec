import { useTranslation } from 'react-i18next';
import { Text, type TextProps, type TextStyle } from 'react-native';

const variants = {
  figure: { className: 'text-figure', weight: 'semibold', maxScale: 1.25 },
  appName: { className: 'text-figure', weight: 'semibold', maxScale: 1.25 },
  title: { className: 'text-title', weight: 'semibold', maxScale: 1.5 },
  heading: { className: 'text-heading', weight: 'medium', maxScale: 2 },
  body: { className: 'text-body', weight: 'regular', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxScale: 2 },
  // The compact variants are for spaces that cannot grow, such as a header or the ring.
  compactTitle: { className: 'text-compactTitle', weight: 'semibold', maxScale: 1.25 },
  compactHeading: { className: 'text-compactHeading', weight: 'medium', maxScale: 1.3 },
  compactBody: { className: 'text-compactBody', weight: 'regular', maxScale: 1.4 },
  /** Only for tab and axis labels. */
  micro: { className: 'text-micro', weight: 'regular', maxScale: 1.2 },
} as const;

const toneClassNames = {
  text: 'text-text',
  textMuted: 'text-textMuted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  surface: 'text-surface',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
};

// Rubik has no Japanese glyphs, so Japanese text uses the system font.
const fonts = {
  regular: { rubik: { fontFamily: 'Rubik-Regular' }, system: { fontWeight: '400' } },
  medium: { rubik: { fontFamily: 'Rubik-Medium' }, system: { fontWeight: '600' } },
  semibold: { rubik: { fontFamily: 'Rubik-SemiBold' }, system: { fontWeight: '700' } },
} satisfies Record<string, Record<string, TextStyle>>;

type TextTone = keyof typeof toneClassNames;
type FontWeight = keyof typeof fonts;

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  tone?: TextTone;
  weight?: FontWeight;
}

export function useFont(weight: FontWeight): TextStyle {
  return fonts[weight][useTranslation().i18n.language === 'ja' ? 'system' : 'rubik'];
}

export function AppText({
  variant = 'body',
  tone = 'text',
  weight,
  className = '',
  style,
  ...props
}: AppTextProps) {
  const definition = variants[variant];
  const font = useFont(weight ?? definition.weight);
  return (
    <Text
      maxFontSizeMultiplier={definition.maxScale}
      className={`${definition.className} ${toneClassNames[tone]} ${className}`}
      style={[variant === 'figure' ? fonts.semibold.rubik : font, style]}
      {...props}
    />
  );
}

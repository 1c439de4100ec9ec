// The values of these colors come from src/themes/palettes.ts at run time.
const colorTokens = [
  'surface',
  'background',
  'text',
  'textMuted',
  'primary',
  'onPrimary',
  'primaryContainer',
  'border',
  'success',
  'successContainer',
  'danger',
  'dangerContainer',
  'warning',
  'warningContainer',
];
const spacingSteps = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48, 56, 64, 72,
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    // Spacing is in px and scalable text is in rem, so a larger root font size
    // in the preview acts like the phone's text size setting.
    spacing: Object.fromEntries(spacingSteps.map(step => [step, `${step * 4}px`])),
    borderRadius: { control: '12px', card: '17px', sheet: '24px', full: '9999px' },
    fontSize: {
      figure: ['40px', '48px'],
      title: ['1.5rem', '1.875rem'],
      heading: ['1.125rem', '1.5rem'],
      body: ['1rem', '1.375rem'],
      caption: ['0.875rem', '1.1875rem'],
      compactTitle: ['24px', '30px'],
      compactHeading: ['18px', '24px'],
      compactBody: ['16px', '22px'],
      micro: ['12px', '16px'],
    },
    extend: {
      colors: Object.fromEntries(colorTokens.map(token => [token, `var(--${token})`])),
    },
  },
};

import { getPalette, themeColors } from './palettes';

// The WCAG 2 definitions of relative luminance and contrast.
function computeLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(colors: string[]): number {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const themes = themeColors.flatMap(color => [[color, 'light'] as const, [color, 'dark'] as const]);

test.each(themes)('text of the %s %s theme has a contrast of 4.5', (color, scheme) => {
  const palette = getPalette(color, scheme);
  const textColors = [
    palette.text,
    palette.textMuted,
    palette.primary,
    palette.success,
    palette.danger,
    palette.warning,
  ];
  const pairs = [
    ...textColors.flatMap(text => [
      [text, palette.surface],
      [text, palette.background],
    ]),
    ...palette.gradient.map(stop => [palette.text, stop]),
    [palette.onPrimary, palette.primary],
    [palette.primary, palette.primaryContainer],
    [palette.success, palette.successContainer],
    [palette.danger, palette.dangerContainer],
    [palette.warning, palette.warningContainer],
  ];
  expect(pairs.filter(pair => computeContrast(pair) < 4.5)).toEqual([]);
});

export const themeColors = ['blue', 'purple', 'green', 'red'] as const;
export type ThemeColor = (typeof themeColors)[number];
export type ColorScheme = 'light' | 'dark';

const neutrals = {
  light: {
    surface: '#FFFFFF',
    background: '#ECF1F3',
    text: '#191D31',
    textMuted: '#5A6172',
    border: '#D9E5F1',
    success: '#0B7A4B',
    successContainer: '#E0F6EA',
    danger: '#C62F2F',
    dangerContainer: '#FDEBEB',
    warning: '#8A5200',
    warningContainer: '#FFF3DC',
  },
  dark: {
    surface: '#252525',
    background: '#171717',
    text: '#FFFFFF',
    textMuted: '#AEB6C2',
    border: '#3A444C',
    success: '#5BD99A',
    successContainer: '#243B30',
    danger: '#FF8A8A',
    dangerContainer: '#452B2B',
    warning: '#FFC861',
    warningContainer: '#3D3220',
  },
};

interface Accent {
  primary: string;
  onPrimary: string;
  primaryContainer: string;
  /** For the ring and for charts; never for text. */
  graphic: string;
  graphicEnd: string;
  gradient: [string, string, string, string];
}

// prettier-ignore
const accents: Record<ThemeColor, Record<ColorScheme, Accent>> = {
  blue: {
    light: { primary: '#0068C9', onPrimary: '#FFFFFF', primaryContainer: '#DFF2FF', graphic: '#0091FF', graphicEnd: '#22BFD4',
      gradient: ['#ABEBEB', '#78D0FF', '#C8FAF2', '#C2EBF2'] },
    dark: { primary: '#5DBFFF', onPrimary: '#06243B', primaryContainer: '#313E47', graphic: '#0091FF', graphicEnd: '#2FC9DC',
      gradient: ['#12707A', '#0F5C8C', '#1B1E24', '#1F2929'] },
  },
  purple: {
    light: { primary: '#6A2BC8', onPrimary: '#FFFFFF', primaryContainer: '#F1E6FF', graphic: '#9350F2', graphicEnd: '#E055B2',
      gradient: ['#EAD6EA', '#CDA9F2', '#FAE4F5', '#E2D4EE'] },
    dark: { primary: '#CBA4FF', onPrimary: '#25094A', primaryContainer: '#3D3449', graphic: '#A66BFF', graphicEnd: '#EA6BC0',
      gradient: ['#7A3F70', '#523180', '#201B24', '#271F29'] },
  },
  green: {
    light: { primary: '#0F7236', onPrimary: '#FFFFFF', primaryContainer: '#E0F7E6', graphic: '#18A94B', graphicEnd: '#86C51C',
      gradient: ['#E4F7C4', '#8CEBA9', '#ECFBD2', '#D0EDDD'] },
    dark: { primary: '#6FDD94', onPrimary: '#052B13', primaryContainer: '#2F4136', graphic: '#22BE59', graphicEnd: '#A3DC3A',
      gradient: ['#53682A', '#1E6835', '#181F1C', '#16261C'] },
  },
  red: {
    light: { primary: '#B81D3C', onPrimary: '#FFFFFF', primaryContainer: '#FFE8EB', graphic: '#EA3D58', graphicEnd: '#F5822F',
      gradient: ['#F7E2C9', '#F7A8AC', '#FCE9D2', '#EFD5D9'] },
    dark: { primary: '#FF9DAB', onPrimary: '#400711', primaryContainer: '#493337', graphic: '#F5566F', graphicEnd: '#F9964D',
      gradient: ['#8F4A22', '#8C242B', '#241B1B', '#261A1A'] },
  },
};

export type Palette = (typeof neutrals)['light'] & Accent;
export type ColorToken = Exclude<keyof Palette, 'gradient'>;

export function getPalette(themeColor: ThemeColor, scheme: ColorScheme): Palette {
  return { ...neutrals[scheme], ...accents[themeColor][scheme] };
}

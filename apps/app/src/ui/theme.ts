import { useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT = {
  background: '#F7F4EE',
  desk: '#E9E4D9',
  card: '#FFFFFF',
  hairline: '#E4DFD4',
  outline: '#8B8F9C',
  ink: '#1D2433',
  secondary: '#5C6273',
  accent: '#C63D22',
  onAccent: '#FFFFFF',
  error: '#A8230F',
  success: '#1E6B3C',
  errorWash: '#FCEBE7',
  warningWash: '#FCF1D6',
  scrim: '#1D243359',
};

export type Palette = typeof LIGHT;

const DARK: Palette = {
  background: '#14171F',
  desk: '#0D0F15',
  card: '#1E222D',
  hairline: '#323847',
  outline: '#737A8C',
  ink: '#F2EFE8',
  secondary: '#A9AFBF',
  accent: '#FF8266',
  onAccent: '#1D2433',
  error: '#FFA191',
  success: '#6FCF97',
  errorWash: '#41201C',
  warningWash: '#3A3016',
  scrim: '#000000A6',
};

export const FONT = { regular: 'Lexend_400Regular', strong: 'Lexend_600SemiBold' } as const;
export const TYPE = { small: 13, body: 15, title: 18, display: 26 } as const;
export const RADIUS = 12;
export const TOUCH = 44;
export const PAGE_SHADOW = '0 1px 6px rgba(29, 36, 51, 0.22)';
/** Lists and tiles keep to this width in a wide window. */
export const READING_WIDTH = 760;

export const usePalette = (): Palette => (useColorScheme() === 'dark' ? DARK : LIGHT);

/** Wide enough, or too low, for settings to go under the preview. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 900 || (width >= 640 && width > height * 1.4);
}

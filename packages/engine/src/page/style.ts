import type { Language } from '../core/language';
import type { FamilyId, Weight } from './families';
import type { Face, Fonts } from './fonts';
import { LABELS, type Labels } from './labels';
import { THEMES, type Theme, type ThemeId } from './themes';

export const SMALLEST_TYPE = 7;
export const LARGE_PRINT_TYPE = 16;

/** The settings that restyle a puzzle without changing it. */
export interface StyleSettings {
  theme: ThemeId;
  /** `null` takes the theme's own font. */
  font: FamilyId | null;
  language: Language;
  largePrint: boolean;
  nameLine: boolean;
}

export interface Style extends Record<Weight, Face> {
  theme: Theme;
  fonts: Fonts;
  labels: Labels;
  largePrint: boolean;
  nameLine: boolean;
  /** The least size of grid letters, lists and clues. */
  smallestType: number;
}

export function createStyle(settings: StyleSettings, fonts: Fonts): Style {
  const { largePrint, nameLine } = settings;
  const theme = THEMES[settings.theme];
  const family = settings.font ?? theme.family;
  return {
    theme,
    fonts,
    regular: fonts(family, 'regular'),
    bold: fonts(family, 'bold'),
    labels: LABELS[settings.language],
    largePrint,
    nameLine,
    smallestType: largePrint ? LARGE_PRINT_TYPE : SMALLEST_TYPE,
  };
}

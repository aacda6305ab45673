export const LANGUAGE_NAMES = { en: 'English', es: 'Español', fr: 'Français', de: 'Deutsch' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** The other languages have their own custom for accents in a grid. */
export const keepsAccentsByDefault = (language: Language): boolean => language === 'en';

import type { Language } from '../core/language';

const ENGLISH = { name: 'Name', date: 'Date', answers: 'Answers', continued: 'continued' };

export type Labels = typeof ENGLISH;

/** The words that we print, in the puzzle's language. */
export const LABELS: Record<Language, Labels> = {
  en: ENGLISH,
  es: { name: 'Nombre', date: 'Fecha', answers: 'Soluciones', continued: 'continuación' },
  fr: { name: 'Nom', date: 'Date', answers: 'Solutions', continued: 'suite' },
  de: { name: 'Name', date: 'Datum', answers: 'Lösungen', continued: 'Fortsetzung' },
};

import type { Language } from '../core/language';

const ENGLISH = {
  name: 'Name',
  date: 'Date',
  answers: 'Answers',
  continued: 'continued',
  across: 'Across',
  down: 'Down',
  wordBank: 'Word bank',
  version: 'Version',
};

export type Labels = typeof ENGLISH;

/** The words that we print, in the puzzle's language. */
export const LABELS: Record<Language, Labels> = {
  en: ENGLISH,
  es: {
    name: 'Nombre',
    date: 'Fecha',
    answers: 'Soluciones',
    continued: 'continuación',
    across: 'Horizontales',
    down: 'Verticales',
    wordBank: 'Banco de palabras',
    version: 'Versión',
  },
  fr: {
    name: 'Nom',
    date: 'Date',
    answers: 'Solutions',
    continued: 'suite',
    across: 'Horizontalement',
    down: 'Verticalement',
    wordBank: 'Banque de mots',
    version: 'Version',
  },
  de: {
    name: 'Name',
    date: 'Datum',
    answers: 'Lösungen',
    continued: 'Fortsetzung',
    across: 'Waagerecht',
    down: 'Senkrecht',
    wordBank: 'Wortspeicher',
    version: 'Version',
  },
};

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
  message: 'The unused letters, read from the top, begin with a message:',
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
    message: 'Las letras sobrantes, leídas desde arriba, empiezan con un mensaje:',
  },
  fr: {
    name: 'Nom',
    date: 'Date',
    answers: 'Solutions',
    continued: 'suite',
    across: 'Horizontalement',
    down: 'Verticalement',
    wordBank: 'Banque de mots',
    message: 'Les lettres restantes, lues depuis le haut, commencent par un message\u00a0:',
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
    message: 'Die übrigen Buchstaben beginnen, von oben gelesen, mit einer Botschaft:',
    version: 'Version',
  },
};

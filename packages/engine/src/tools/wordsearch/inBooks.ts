import type { InBooks } from '../tool';
import { singleVersions } from '../versions';
import type { WordSearchPayload } from './settings';

const HEADING = { en: 'Word Searches', es: 'Sopas de letras', fr: 'Mots mêlés', de: 'Wortsuchrätsel' };

const WORDING = {
  en: {
    rules:
      'Every word of the list is hidden in the grid, in a straight line. Circle each one that you find, and check it off. Words may share letters, and spaces and hyphens are left out.',
    ways: 'Words may run',
    horizontal: 'across',
    vertical: 'down',
    diagonal: 'diagonally',
    backwards: 'backwards',
    or: 'or',
  },
  es: {
    rules:
      'Cada palabra de la lista está escondida en la sopa de letras, en línea recta. Rodea las que encuentres y márcalas en la lista. Pueden compartir letras, y no llevan espacios ni guiones.',
    ways: 'Las palabras pueden ir',
    horizontal: 'en horizontal',
    vertical: 'en vertical',
    diagonal: 'en diagonal',
    backwards: 'al revés',
    or: 'o',
  },
  fr: {
    rules:
      'Chaque mot de la liste est caché dans la grille, en ligne droite. Entoure ceux que tu trouves et coche-les. Une lettre peut servir à plusieurs mots ; les espaces et les traits d’union sont omis.',
    ways: 'Les mots peuvent se lire',
    horizontal: 'horizontalement',
    vertical: 'verticalement',
    diagonal: 'en diagonale',
    backwards: 'à l’envers',
    or: 'ou',
  },
  de: {
    rules:
      'Jedes Wort der Liste ist in gerader Linie im Gitter versteckt. Kreise die gefundenen Wörter ein und hake sie ab. Wörter können sich kreuzen; Leerzeichen und Bindestriche fallen weg.',
    ways: 'Die Wörter stehen',
    horizontal: 'waagerecht',
    vertical: 'senkrecht',
    diagonal: 'diagonal',
    backwards: 'rückwärts',
    or: 'oder',
  },
};

export const IN_BOOKS: InBooks<WordSearchPayload> = {
  heading: ({ language }) => HEADING[language],
  howToPlay({ language, directions }) {
    const wording = WORDING[language];
    const ways = directions.map((direction) => wording[direction]);
    const listed = [ways.slice(0, -1).join(', '), ways.at(-1)].filter(Boolean).join(` ${wording.or} `);
    return `${wording.rules} ${wording.ways} ${listed}.`;
  },
  singles: singleVersions,
};

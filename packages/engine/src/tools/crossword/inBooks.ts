import type { InBooks } from '../tool';
import { singleVersions } from '../versions';
import type { CrosswordPayload } from './settings';

const HEADING = { en: 'Crosswords', es: 'Crucigramas', fr: 'Mots croisés', de: 'Kreuzworträtsel' };

const HOW_TO_PLAY = {
  en: 'Write the answer to each clue in the grid, one letter to a square, from the square with the clue’s number. The figures after a clue count the letters of its answer. If you are stuck, solve the words that cross it.',
  es: 'Escribe la respuesta de cada pista, una letra por casilla, a partir de la casilla con su número. Las cifras tras la pista indican cuántas letras tiene. Si te atascas, resuelve las palabras que la cruzan.',
  fr: 'Écris la réponse à chaque définition, une lettre par case, à partir de la case qui porte son numéro. Les chiffres entre parenthèses donnent le nombre de lettres. Si tu bloques, cherche les mots qui la croisent.',
  de: 'Trage jede Lösung ab dem Kästchen mit ihrer Nummer ein, einen Buchstaben pro Kästchen. Die Zahlen in Klammern nennen die Länge. Wenn du nicht weiterkommst, löse die kreuzenden Wörter.',
};

export const IN_BOOKS: InBooks<CrosswordPayload> = {
  heading: ({ language }) => HEADING[language],
  howToPlay: ({ language }) => HOW_TO_PLAY[language],
  singles: singleVersions,
};

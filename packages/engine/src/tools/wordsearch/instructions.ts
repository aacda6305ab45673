import type { Language } from '../../core/language';
import type { WordSearchPayload } from './settings';

const WORDING: Record<Language, { words: string; clues: string; backwards: string; starters: string }> = {
  en: {
    words: 'Find and circle each word in the grid.',
    clues: 'Solve each clue, then find its answer in the grid.',
    backwards: 'Words may run backwards.',
    starters: 'The first letters are marked.',
  },
  es: {
    words: 'Busca y rodea cada palabra en la sopa de letras.',
    clues: 'Resuelve cada pista y busca la respuesta en la sopa de letras.',
    backwards: 'Las palabras pueden ir al revés.',
    starters: 'Las primeras letras están marcadas.',
  },
  fr: {
    words: 'Trouve et entoure chaque mot dans la grille.',
    clues: 'Devine chaque mot, puis trouve-le dans la grille.',
    backwards: 'Les mots peuvent être écrits à l’envers.',
    starters: 'Les premières lettres sont marquées.',
  },
  de: {
    words: 'Finde alle Wörter im Gitter und kreise sie ein.',
    clues: 'Errate die Wörter und finde sie dann im Gitter.',
    backwards: 'Wörter können auch rückwärts stehen.',
    starters: 'Die Anfangsbuchstaben sind markiert.',
  },
};

export function instructionsOf({
  language,
  listClues,
  directions,
  starterLetters,
}: WordSearchPayload): string {
  const { words, clues, backwards, starters } = WORDING[language];
  return [
    listClues ? clues : words,
    directions.includes('backwards') && backwards,
    starterLetters && starters,
  ]
    .filter(Boolean)
    .join(' ');
}

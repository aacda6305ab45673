import { headingWithLevel, singlesOf } from '../levels';
import type { InBooks } from '../tool';
import { geometryOf, hasLevels } from './puzzle';
import { levelOf, levelsOf, type SudokuPayload } from './settings';

const HOW_TO_PLAY = {
  en: 'Fill the empty squares so that every row, every column and every outlined box holds each digit from 1 to # once. Each puzzle has exactly one solution, and you never need to guess.',
  es: 'Rellena las casillas vacías de modo que cada fila, cada columna y cada región contenga una sola vez las cifras del 1 al #. Cada sudoku tiene una única solución y nunca hace falta adivinar.',
  fr: 'Remplis les cases vides pour que chaque ligne, chaque colonne et chaque bloc contienne une seule fois les chiffres de 1 à #. Chaque grille a une seule solution, qui se trouve sans deviner.',
  de: 'Fülle die leeren Felder so, dass jede Zeile, jede Spalte und jeder Block die Ziffern 1 bis # genau einmal enthält. Jedes Rätsel hat genau eine Lösung, und Raten ist nie nötig.',
};

export const IN_BOOKS: InBooks<SudokuPayload> = {
  heading: (payload) => (hasLevels(payload.kind) ? headingWithLevel('Sudoku', payload) : 'Sudoku'),
  howToPlay: ({ kind, language }) => HOW_TO_PLAY[language].replace('#', String(geometryOf(kind).size)),
  nth: (payload, at, count) => ({ count: 1, difficulty: levelOf({ ...payload, count }, at) }),
  singles: (payload) => singlesOf(payload, levelsOf(payload)),
};

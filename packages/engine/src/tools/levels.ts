// What the tools that make a batch of graded puzzles have in common.
import { number, string } from 'yup';
import { counted } from '../core/counted';
import type { Language } from '../core/language';
import { seedAt } from '../core/random';
import { among, option, ranging, type Option } from './options';
import type { BasePayload, Report } from './tool';

export const LEVELS = ['easy', 'medium', 'hard', 'expert'] as const;
export const DIFFICULTIES = [...LEVELS, 'mixed'] as const;
export const COUNT = { least: 1, most: 50 } as const;

export type Level = (typeof LEVELS)[number];

export interface Graded extends BasePayload {
  /** `mixed` rises from Easy to Expert. */
  difficulty: (typeof DIFFICULTIES)[number];
  count: number;
}

export const GRADED_FIELDS = {
  difficulty: string().oneOf(DIFFICULTIES).required(),
  count: number().integer().min(COUNT.least).max(COUNT.most).required(),
};

export const gradedOptions = <Payload extends Graded>(): Option<Payload>[] => [
  option('difficulty', 'Difficulty', among(DIFFICULTIES), { hint: 'Mixed rises from Easy to Expert' }),
  option('count', 'Number of puzzles', ranging(COUNT), { scope: 'alone' }),
];

export const BATCH_LABELS: Record<Language, Record<Level | 'number', string>> = {
  en: { number: 'No.', easy: 'Easy', medium: 'Medium', hard: 'Hard', expert: 'Expert' },
  es: { number: 'N.º', easy: 'Fácil', medium: 'Medio', hard: 'Difícil', expert: 'Experto' },
  fr: { number: 'Nº', easy: 'Facile', medium: 'Moyen', hard: 'Difficile', expert: 'Expert' },
  de: { number: 'Nr.', easy: 'Leicht', medium: 'Mittel', hard: 'Schwer', expert: 'Experte' },
};

export function levelAt({ difficulty, count }: Graded, at: number): Level {
  if (difficulty !== 'mixed') return difficulty;
  // Equal shares, except that even two puzzles reach Expert.
  return LEVELS[at > 0 && at === count - 1 ? LEVELS.length - 1 : Math.floor((at * LEVELS.length) / count)];
}

export const headingWithLevel = (name: string, { difficulty, language }: Graded): string =>
  difficulty === 'mixed' ? name : `${name}: ${BATCH_LABELS[language][difficulty]}`;

/** Each puzzle of a batch as a batch of one. */
export const singlesOf = <Payload extends Graded & { puzzles: unknown[] }>(
  payload: Payload,
  levels: Level[],
): Payload[] =>
  levels.map((difficulty, at) => ({
    ...payload,
    difficulty,
    count: 1,
    seed: seedAt(payload.seed, at),
    puzzles: payload.puzzles.slice(at, at + 1),
  }));

export function reportOnBatch<Payload>({
  puzzles,
  count,
}: {
  puzzles: unknown[];
  count: number;
}): Report<Payload> {
  if (puzzles.length >= count) return { summary: counted(puzzles.length, 'puzzle'), warnings: [] };
  const summary = `${puzzles.length} of ${counted(count, 'puzzle')}`;
  return { summary, warnings: [{ message: `Stopped at ${summary}. These are kept`, remedies: [] }] };
}

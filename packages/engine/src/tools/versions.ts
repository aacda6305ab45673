// Versions A, B, C… of one list, so that neighbors in a class cannot copy.
import { step, type Job } from '../core/job';
import { seedAt } from '../core/random';
import type { WordPayload, WordPuzzle } from './wordTool';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A to Z, then AA, AB… */
export const versionName = (index: number): string =>
  (index < ALPHABET.length ? '' : 'A') + ALPHABET[index % ALPHABET.length];

/** The payload as it would be with each version as its only puzzle. */
export const versionsOf = <Payload extends WordPayload>(payload: Payload): Payload[] => [
  payload,
  ...payload.otherVersions.map((puzzle) => ({ ...payload, ...puzzle })),
];

export function* makeVersions<Puzzle extends WordPuzzle>(
  { seed, versions }: WordPayload<Puzzle>,
  make: (seed: number, earlier: readonly Puzzle[]) => Job<Puzzle>,
): Job<Puzzle & { otherVersions: Puzzle[] }> {
  const made: Puzzle[] = [];
  for (let index = 0; index < versions; index++) {
    made.push(yield* step(make(seedAt(seed, index), made), index, versions));
  }
  return { ...made[0], otherVersions: made.slice(1) };
}

export function verifyVersions<Payload extends WordPayload>(
  payload: Payload,
  verify: (version: Payload) => string[],
): string[] {
  const versions = versionsOf(payload);
  if (versions.length !== payload.versions) return [`There are not ${payload.versions} versions.`];
  return versions.flatMap((version, index) =>
    verify(version).map((fault) => (versions.length > 1 ? `Version ${versionName(index)}: ${fault}` : fault)),
  );
}

/** Each version as a puzzle of its own, whether it is made yet or not. */
export function singleVersions<Payload extends WordPayload>(payload: Payload): Payload[] {
  const made = versionsOf(payload);
  return Array.from({ length: payload.versions }, (_, index) => ({
    ...(made[index] ?? payload),
    seed: seedAt(payload.seed, index),
    versions: 1,
    otherVersions: [],
  }));
}

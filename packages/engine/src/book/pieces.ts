// The state of each piece, and making those that wait.
import { UserError } from '../core/errors';
import { step, wait, type Job } from '../core/job';
import { childSeed } from '../core/random';
import { remembered } from '../core/remembered';
import { finishPuzzle, isUnfinished } from '../tools/make';
import { isPictureTool } from '../tools/pictureTool';
import { toolOf } from '../tools/registry';
import type { BasePayload, Lens, Tool } from '../tools/tool';
import { problemsOf, type Problem } from '../tools/validation';
import { isWordTool, type WordPayload } from '../tools/wordTool';
import { gridSpelling } from '../words/spelling';
import type { Book } from './book';

export type State = { is: 'made' } | { is: 'waiting' } | { is: 'faulty'; fault: string; entry?: number };

const MADE: State = { is: 'made' };
const WAITING: State = { is: 'waiting' };
const DAMAGED: State = { is: 'faulty', fault: 'It is damaged. Remove it' };
const MOST_TRIES = 20;

const states = new WeakMap<BasePayload, State>();
/** What each waiting payload became, so that Undo need not make it again. */
const madeFrom = new WeakMap<BasePayload, BasePayload>();

function stateFrom({ path, message }: Problem, payload: BasePayload, tool: Tool): State {
  const index = /\[(\d+)\]/.exec(path)?.[1];
  const entry = index === undefined ? undefined : Number(index);
  const word = entry !== undefined && isWordTool(tool) && tool.entriesOf(payload as WordPayload)[entry]?.word;
  const subject = word ? `“${word}”: ` : path === 'title' ? 'The title: ' : '';
  return { is: 'faulty', fault: subject + message, entry };
}

function examine(payload: BasePayload, tool: Tool): State {
  try {
    const [problem] = problemsOf(tool, payload);
    if (problem) return stateFrom(problem, payload, tool);
    if (isUnfinished(tool, payload)) return WAITING;
    const [fault] = tool.verify(payload, 'stored');
    return fault
      ? { is: 'faulty', fault: `It is not correct, so regenerate it. ${fault.replace(/\.$/, '')}` }
      : MADE;
  } catch {
    // Loading does not check a piece's shape, and a tool's rules take it for granted.
    return DAMAGED;
  }
}

export function stateOf(payload: BasePayload, tool: Tool): State {
  const state = states.get(payload) ?? examine(payload, tool);
  states.set(payload, state);
  return state;
}

/** Without examining it, which is left to whatever uses it first. */
function isWaiting(payload: BasePayload, tool: Tool): boolean {
  const state = states.get(payload);
  if (state) return state === WAITING;
  try {
    return isUnfinished(tool, payload);
  } catch {
    return false;
  }
}

export const waitingCount = ({ sections }: Book): number =>
  sections.reduce((sum, section) => {
    const tool = toolOf(section);
    return sum + section.pieces.filter(({ payload }) => isWaiting(payload, tool)).length;
  }, 0);

/** The same for two pieces only if they are one puzzle. */
export const signatureOf = remembered((payload: BasePayload, tool: Tool): string => {
  const fields = Object.keys(tool.blank) as (keyof BasePayload)[];
  return JSON.stringify([
    tool.id,
    fields.length > 0 ? fields.map((field) => payload[field]) : { ...payload, seed: 0 },
  ]);
});

/** Puts a stored photo at the lens's disposal until the function that it gives is called. */
export interface Studio {
  lens?: Lens;
  borrow?: (uris: string[]) => Promise<() => void>;
}

function* makeUnlike(
  payload: BasePayload,
  tool: Tool,
  taken: Set<string>,
  { lens, borrow }: Studio,
): Job<BasePayload> {
  const photos = tool.photos?.(payload) ?? [];
  const release = photos.length > 0 ? yield* wait(borrow?.(photos)) : undefined;
  try {
    let made = madeFrom.get(payload) ?? (yield* finishPuzzle(tool, payload, { lens }));
    // A picture comes out the same each time.
    for (
      let tries = 1;
      tries < MOST_TRIES && !isPictureTool(tool) && taken.has(signatureOf(made, tool));
      tries++
    ) {
      made = yield* finishPuzzle(tool, { ...payload, seed: childSeed(payload.seed, tries) });
    }
    return made;
  } finally {
    release?.();
  }
}

/** For a piece from a pack: nobody chose its words, so one that found no place is not missed. */
function withoutUnplaced(made: BasePayload, tool: Tool): BasePayload {
  const payload = made as WordPayload;
  if (!isWordTool(tool) || payload.unplaced.length === 0) return made;
  const placed = tool
    .entriesOf(payload)
    .filter(({ word }) => !payload.unplaced.includes(gridSpelling(word, payload)));
  const shorter = { ...payload, ...tool.withEntries(placed), unplaced: [] };
  return stateOf(shorter, tool) === MADE ? shorter : made;
}

/** The book with what has been made of its pieces so far. It may have been edited since that began. */
export function withMade(book: Book): Book {
  const sections = book.sections.map((section) =>
    section.pieces.some(({ payload }) => madeFrom.has(payload))
      ? {
          ...section,
          pieces: section.pieces.map((piece) => ({
            ...piece,
            payload: madeFrom.get(piece.payload) ?? piece.payload,
          })),
        }
      : section,
  );
  return sections.every((section, at) => section === book.sections[at]) ? book : { ...book, sections };
}

/** Makes each piece that waits. One that cannot be made becomes faulty, and the others go on. */
export function* fillBook(book: Book, studio: Studio = {}, onMade?: () => void): Job<Book> {
  const all = book.sections.flatMap((section) =>
    section.pieces.map((piece) => ({ ...piece, tool: toolOf(section) })),
  );
  const waiting = all.filter(({ payload, tool }) => isWaiting(payload, tool));
  if (waiting.length === 0) return book;
  const taken = new Set<string>();
  for (const { payload, tool } of all) {
    if (!isWaiting(payload, tool)) taken.add(signatureOf(payload, tool));
    yield 0;
  }
  for (const [at, { payload, pack, tool }] of waiting.entries()) {
    yield at / waiting.length;
    if (stateOf(payload, tool) !== WAITING) continue;
    try {
      const whole = yield* step(makeUnlike(payload, tool, taken, studio), at, waiting.length);
      const made = pack ? withoutUnplaced(whole, tool) : whole;
      taken.add(signatureOf(made, tool));
      states.set(made, MADE);
      madeFrom.set(payload, made);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      states.set(payload, { is: 'faulty', fault: error.message.replace(/\.$/, '') });
    }
    onMade?.();
  }
  return withMade(book);
}

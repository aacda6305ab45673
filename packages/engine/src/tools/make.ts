// The only ways from settings to a puzzle, and from a puzzle to pages. Both pass through the tool's check.
import { dequal } from 'dequal/lite';
import { UserError } from '../core/errors';
import { step, type Job } from '../core/job';
import type { Fonts } from '../page/fonts';
import { paginate, type Pagination } from '../page/paginate';
import type { PageSetup } from '../page/setup';
import { createStyle } from '../page/style';
import type { BasePayload, Kind, Lens, Tool } from './tool';
import { problemsOf } from './validation';

/** An editor's batch stops after this long, and keeps what it has. */
const BATCH_LIMIT_MS = 20_000;

export interface Watcher<Payload> {
  /** The clock for `BATCH_LIMIT_MS`. */
  now: () => number;
  /** Hears of the batch so far, after each puzzle that has passed its check. */
  onMade: (payload: Payload) => void;
}

export function isUnfinished(tool: Tool, payload: BasePayload): boolean {
  const batch = tool.batch?.(payload);
  return batch ? batch.made < batch.wanted : !tool.isGenerated(payload);
}

/** Makes what a payload still lacks. A batch ends with the same puzzles however often it was stopped. */
export function* finishPuzzle<Payload extends BasePayload>(
  tool: Tool<Payload>,
  payload: Payload,
  { watcher, lens }: { watcher?: Watcher<Payload>; lens?: Lens } = {},
): Job<Payload> {
  const [problem] = problemsOf(tool, payload);
  if (problem) throw new UserError(problem.message);
  const start = watcher?.now() ?? 0;
  while (isUnfinished(tool, payload)) {
    const { made, wanted } = tool.batch?.(payload) ?? { made: 0, wanted: 1 };
    payload = yield* step(tool.generate(payload, lens), made, wanted);
    const [fault] = tool.verify(payload, 'new');
    if (fault) throw new Error(`The puzzle failed its check, and was not kept. ${fault}`);
    watcher?.onMade(payload);
    if (watcher && watcher.now() - start >= BATCH_LIMIT_MS) break;
  }
  return payload;
}

export const makePuzzle = <Payload extends BasePayload>(
  tool: Tool<Payload>,
  payload: Payload,
  lens?: Lens,
): Job<Payload> => finishPuzzle(tool, { ...payload, ...tool.blank }, { lens });

export const sameRecipe = <Payload extends BasePayload>(tool: Kind<Payload>, one: Payload, other: Payload) =>
  dequal(tool.recipe(one), tool.recipe(other));

/** The payload with these settings. Its puzzle stays unless it was made from one of them. */
export function withSettings<Payload extends BasePayload>(
  tool: Kind<Payload>,
  payload: Payload,
  settings: Partial<Payload>,
): Payload {
  const changed = { ...payload, ...settings };
  return sameRecipe(tool, changed, payload) ? changed : { ...changed, ...tool.blank };
}

/** The pages of a payload. Before it is generated, they are its empty form. */
export function pagesOf(tool: Tool, payload: BasePayload, setup: PageSetup, fonts: Fonts): Pagination {
  const generated = tool.isGenerated(payload);
  const [fault] = generated ? tool.verify(payload, 'stored') : [];
  if (fault)
    throw new UserError(`This puzzle is not correct, so it cannot be printed. Generate it again. ${fault}`);
  const style = createStyle(payload, fonts);
  const includeSolutions = generated && setup.includeSolutions;
  return paginate(tool.layout(payload, style), { ...setup, includeSolutions }, style);
}

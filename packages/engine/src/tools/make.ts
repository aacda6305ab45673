// The only ways from settings to a puzzle, and from a puzzle to pages. Both pass through the tool's check.
import { UserError } from '../core/errors';
import type { Job } from '../core/job';
import type { Fonts } from '../page/fonts';
import { paginate, type Pagination } from '../page/paginate';
import type { PageSetup } from '../page/setup';
import { createStyle } from '../page/style';
import type { BasePayload, Tool } from './tool';
import { problemsOf } from './validation';

export function* makePuzzle<Payload extends BasePayload>(
  tool: Tool<Payload>,
  payload: Payload,
): Job<Payload> {
  const [problem] = problemsOf(tool, payload);
  if (problem) throw new UserError(problem.message);
  const made = yield* tool.generate(payload);
  const [fault] = tool.verify(made, 'new');
  if (fault) throw new Error(`The puzzle failed its check, and was not kept. ${fault}`);
  return made;
}

export const sameRecipe = <Payload extends BasePayload>(tool: Tool<Payload>, one: Payload, other: Payload) =>
  JSON.stringify(tool.recipe(one)) === JSON.stringify(tool.recipe(other));

/** The payload with these settings. Its puzzle stays unless it was made from one of them. */
export function withSettings<Payload extends BasePayload>(
  tool: Tool<Payload>,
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

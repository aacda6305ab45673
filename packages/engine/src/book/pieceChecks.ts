// What preflight asks of the puzzles, wherever they are printed.
import { counted } from '../core/counted';
import type { Job } from '../core/job';
import { remembered } from '../core/remembered';
import type { BasePayload, Tool } from '../tools/tool';
import type { Finding } from './findings';
import type { Placed } from './placed';
import { signatureOf } from './pieces';

const warningsOf = remembered((payload: BasePayload, tool: Tool) => tool.report(payload).warnings);

export function* checkPieces(pieces: readonly Placed[]): Job<Finding[]> {
  const findings: Finding[] = [];
  const firstWith = new Map<string, Placed>();
  for (const [index, piece] of pieces.entries()) {
    const { section, at, tool, payload, state, page } = piece;
    const add = (check: Finding['check'], severity: Finding['severity'], message: string) =>
      findings.push({ check, severity, pages: [page], message, place: { section, at } });
    if (state.is === 'faulty') add('puzzles', 'error', state.fault);
    if (state.is !== 'made') continue;
    for (const { message } of warningsOf(payload, tool)) add('words', 'warning', message);
    const twin = firstWith.get(signatureOf(payload, tool));
    if (twin) add('repeats', 'error', `This is the same as page ${twin.page}. Change or remove one of them`);
    else firstWith.set(signatureOf(payload, tool), piece);
    yield index / pieces.length;
  }
  const waiting = pieces.filter(({ state }) => state.is === 'waiting');
  const whole = (message: string, pages: number[]): Finding => ({
    check: 'puzzles',
    severity: 'error',
    pages,
    message,
  });
  if (waiting.length > 0)
    findings.push(
      whole(`${counted(waiting.length, 'puzzle is', 'puzzles are')} not made yet, from here on`, [
        waiting[0].page,
      ]),
    );
  if (pieces.length === 0) findings.push(whole('The book has no puzzles yet. Add a section', []));
  return findings;
}

// The pages of a word puzzle: one sheet a version, with its instructions and word bank.
import type { Block, Sheet } from '../page/block';
import type { Style } from '../page/style';
import { withWordBank } from '../page/wordBank';
import { alphabetical } from '../words/alphabet';
import { tidyText, type Entry } from '../words/entries';
import { versionName, versionsOf } from './versions';
import type { WordPayload } from './wordTool';

export interface Worksheet {
  puzzle: Block;
  answer: Block;
  /** The words that a word bank would offer. */
  sought: readonly Entry[];
}

export function worksheets<Payload extends WordPayload>(
  payload: Payload,
  style: Style,
  standardInstructions: string,
  layOut: (version: Payload) => Worksheet,
): Sheet[] {
  const { title, instructions, wordBank, language, versions } = payload;
  return versionsOf(payload).map((version, index) => {
    const { puzzle, answer, sought } = layOut(version);
    const bank = wordBank ? sought.map(({ word }) => tidyText(word)) : [];
    return {
      title: tidyText(title),
      label: versions > 1 ? `${style.labels.version} ${versionName(index)}` : '',
      note: '',
      instructions: instructions === null ? '' : tidyText(instructions) || standardInstructions,
      puzzle: withWordBank(puzzle, alphabetical(bank, language), style),
      answer,
    };
  });
}

// The word list of a command, and the flags that go with one.
import { parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import { keepsAccentsByDefault } from '@puzzle-book/engine/core/language';
import { MOST_WORDS_HELD } from '@puzzle-book/engine/tools/wordList';
import { mergeEntries } from '@puzzle-book/engine/words/entries';
import type { Command } from 'commander';
import type { Locate } from './deliver';
import { concerning, readInput } from './disk';
import { makeCommand, type MakeFlags } from './flags';

export interface ListFlags extends MakeFlags {
  encoding?: string;
  keepAccents?: boolean;
}

export const listCommand = (name: string): Command =>
  makeCommand(name)
    .argument('<list>', 'a .txt, .csv, .tsv or .xlsx file of words')
    .option('--encoding <name>', 'of the list, such as windows-1250, when accents come out wrong')
    .option('--keep-accents', 'keep accents in the grid (the default for English)')
    .option('--no-keep-accents');

export async function loadList(path: string, flags: ListFlags) {
  const { language = 'en', keepAccents = keepsAccentsByDefault(language), encoding } = flags;
  // Half of the command's code, which the commands without a list need not load.
  const { readListFile } = await import('@puzzle-book/engine/words/readListFile');
  const list = await concerning(path, () => readListFile(readInput(path), { name: path, encoding }));
  const { entries, repeats } = mergeEntries([], list.entries, { language, keepAccents });
  if (entries.length > MOST_WORDS_HELD) {
    throw new UserError(`${path}: ${entries.length} words are too many for one puzzle. Split the list.`);
  }
  for (const note of list.notes) console.error(`note: ${path}: ${note}`);
  for (const { word, line } of repeats)
    console.error(`note: ${path}, line ${line}: “${word}” is a repeat, used once.`);

  const locate: Locate = (problem) => {
    const [, field, index] = /^(words|clues|entries)(?:\[(\d+)\])?/.exec(problem.path) ?? [];
    const entry = entries[Number(index)];
    return field && (entry ? `${path}, line ${entry.line}, “${entry.word}”` : path);
  };
  return { entries, keepAccents, source: { stem: parse(path).name, locate } };
}

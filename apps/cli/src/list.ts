// The word list of a command, and the flags that go with one.
import { parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import { keepsAccentsByDefault } from '@puzzle-book/engine/core/language';
import { decodeProject } from '@puzzle-book/engine/library/project';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import { MOST_WORDS_HELD } from '@puzzle-book/engine/tools/wordList';
import {
  carriedOver,
  isWordTool,
  MOST_VERSIONS,
  type WordPayload,
  type WordTool,
} from '@puzzle-book/engine/tools/wordTool';
import { mergeEntries } from '@puzzle-book/engine/words/entries';
import type { Command } from 'commander';
import { makeAndDeliver } from './deliver';
import { concerning, readInput } from './disk';
import { given, makeCommand, numberFrom, type MakeFlags } from './flags';

export interface ListFlags extends MakeFlags {
  encoding?: string;
  keepAccents?: boolean;
  instructions?: string | true;
  wordBank?: boolean;
  starterLetters?: boolean;
  versions?: number;
}

export const listCommand = (name: string): Command =>
  makeCommand(name)
    .argument('<list>', 'a .txt, .csv, .tsv or .xlsx file of words, or the .json of another word puzzle')
    .option('--encoding <name>', 'of the list, such as windows-1250, when accents come out wrong')
    .option('--keep-accents', 'keep accents in the grid (the default for English)')
    .option('--no-keep-accents')
    .option('--instructions [text]', 'a line under the title; without a text, the standard one')
    .option('--word-bank', 'a box of the answers to the clues')
    .option('--starter-letters', 'give the first letter of each word')
    .option(
      '--versions <n>',
      `up to ${MOST_VERSIONS} different grids of the list`,
      numberFrom(1, MOST_VERSIONS),
    );

/** The settings that a file brings, and where in it each entry stands. */
interface Source<Payload> {
  settings: Partial<Payload>;
  places: string[];
}

async function fromList<Payload extends WordPayload>(
  tool: WordTool<Payload>,
  path: string,
  { language = 'en', keepAccents = keepsAccentsByDefault(language), encoding }: ListFlags,
): Promise<Source<Payload>> {
  // Half of the command's code, which the commands without a list need not load.
  const { readListFile } = await import('@puzzle-book/engine/words/readListFile');
  const list = await readListFile(readInput(path), { name: path, encoding });
  const { entries, repeats } = mergeEntries([], list.entries, { language, keepAccents });
  if (entries.length > MOST_WORDS_HELD) {
    throw new UserError(`${entries.length} words are too many for one puzzle. Split the list.`);
  }
  for (const note of list.notes) console.error(`note: ${path}: ${note}`);
  for (const { word, line } of repeats)
    console.error(`note: ${path}, line ${line}: “${word}” is a repeat, used once.`);
  return {
    settings: tool.withEntries(entries),
    places: entries.map(({ line, word }) => `line ${line}, “${word}”`),
  };
}

function fromProject<Payload extends WordPayload>(tool: WordTool<Payload>, path: string): Source<Payload> {
  const project = decodeProject(readInput(path));
  const from = toolOf(project);
  if (!isWordTool(from)) throw new UserError(`A ${from.name} project has no words.`);
  const settings = carriedOver(from, project.payload as WordPayload, tool);
  return { settings, places: tool.entriesOf(settings).map(({ word }) => `“${word}”`) };
}

export async function makeFromList<Payload extends WordPayload>(
  tool: WordTool<Payload>,
  path: string,
  flags: ListFlags,
  own: Partial<Payload>,
): Promise<void> {
  const { name, ext } = parse(path);
  const { settings, places } = await concerning(path, () =>
    ext.toLowerCase() === '.json' ? fromProject(tool, path) : fromList(tool, path, flags),
  );
  const { language, instructions, wordBank, starterLetters, versions } = flags;
  const shared = given({
    keepAccents: flags.keepAccents ?? (language && keepsAccentsByDefault(language)),
    instructions: instructions === true ? '' : instructions === '' ? null : instructions,
    wordBank,
    starterLetters,
    versions,
  });
  await makeAndDeliver(tool, { ...settings, ...shared, ...given(own) }, flags, {
    stem: name,
    locate(problem) {
      const [, field, index] = /^(words|clues|entries)(?:\[(\d+)\])?/.exec(problem.path) ?? [];
      return field && (index ? `${path}, ${places[Number(index)]}` : path);
    },
  });
}

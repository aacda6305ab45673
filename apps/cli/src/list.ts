// The word list of a command, and the flags that go with one.
import { parse } from 'node:path';
import { UserError } from '@puzzle-book/engine/core/errors';
import { keepsAccentsByDefault } from '@puzzle-book/engine/core/language';
import { kindOf } from '@puzzle-book/engine/library/kinds';
import { decodeProject } from '@puzzle-book/engine/library/project';
import { MOST_WORDS_HELD } from '@puzzle-book/engine/tools/wordList';
import { carriedOver, isWordTool, type WordPayload, type WordTool } from '@puzzle-book/engine/tools/wordTool';
import { mergeEntries } from '@puzzle-book/engine/words/entries';
import type { Command } from 'commander';
import { makeAndDeliver } from './deliver';
import { concerning, readInput } from './disk';
import { makeCommand, withToolFlags, type MakeFlags } from './flags';

interface ListFlags extends MakeFlags {
  encoding?: string;
  keepAccents?: boolean;
}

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
  const from = kindOf(project);
  if (!isWordTool(from)) throw new UserError(`A ${from.name} project has no words.`);
  const settings = carriedOver(from, project.payload as WordPayload, tool);
  return { settings, places: tool.entriesOf(settings).map(({ word }) => `“${word}”`) };
}

async function makeFromList<Payload extends WordPayload>(
  tool: WordTool<Payload>,
  path: string,
  flags: ListFlags,
): Promise<void> {
  const { name, ext } = parse(path);
  const { settings, places } = await concerning(path, () =>
    ext.toLowerCase() === '.json' ? fromProject(tool, path) : fromList(tool, path, flags),
  );
  await makeAndDeliver(tool, settings, flags, {
    stem: name,
    locate(problem) {
      const [, field, index] = /^(words|clues|entries)(?:\[(\d+)\])?/.exec(problem.path) ?? [];
      return field && (index ? `${path}, ${places[Number(index)]}` : path);
    },
  });
}

export const listCommand = (tool: WordTool): Command =>
  withToolFlags(makeCommand(tool.keyword), tool)
    .description(`make a ${tool.name.toLowerCase()} from a list of words`)
    .argument('<list>', 'a .txt, .csv, .tsv or .xlsx file of words, or the .json of another word puzzle')
    .option('--encoding <name>', 'of the list, such as windows-1250, when accents come out wrong')
    .action((path: string, flags: ListFlags) => makeFromList(tool, path, flags));

// What fills a section of a recipe: lists, packs, sentences, photos and projects.
import { UserError } from '../core/errors';
import type { Size } from '../page/model';
import { among, ranging, TEXT } from '../tools/options';
import { toolOf } from '../tools/registry';
import type { BasePayload } from '../tools/tool';
import { mergeEntries } from '../words/entries';
import { AUDIENCES, categoriesOf, dealt, loadPacks, packId } from '../words/packs/pack';
import type { NamedLists } from '../words/readLists';
import type { Spelling } from '../words/spelling';
import { MOST_PIECES, type Section } from './book';
import { stateOf } from './pieces';
import { likeliest, type Settings } from './recipeText';
import {
  intakeOf,
  piecesFrom,
  withAdded,
  withCount,
  withLines,
  withLists,
  withPacks,
  withPieces,
  type Intake,
} from './sections';

/** The files that a recipe names. Each throws a `UserError` that names its file. */
export interface Pantry {
  lists: (path: string, encoding?: string) => Promise<NamedLists>;
  lines: (path: string, encoding?: string) => Promise<{ text: string; line: number }[]>;
  /** A path may be a folder of them. */
  photos: (path: string) => Promise<{ sourceUri: string; sourceSize: Size }[]>;
  project: (path: string) => Promise<{ tool: string; payload: BasePayload }>;
  onNote: (note: string) => void;
}

const COUNT = ranging({ least: 1, most: MOST_PIECES.section });
export const INPUTS: Record<Intake, string[]> = {
  lists: ['lists', 'packs', 'category', 'audience', 'count', 'encoding'],
  photos: ['photos'],
  lines: ['sentences', 'file', 'encoding'],
  count: ['count'],
};

/** Puts the line of a key to what goes wrong with its files. */
export async function fromEach<Found>(
  settings: Settings,
  key: string,
  read: (path: string) => Promise<Found>,
) {
  const found: [string, Found][] = [];
  for (const path of settings.texts(key)) {
    try {
      found.push([path, await read(path)]);
    } catch (error) {
      throw error instanceof UserError ? settings.fault(key, error.message) : error;
    }
  }
  return found;
}

async function packsOf(settings: Settings, seed: number) {
  if (!['packs', 'category', 'audience'].some(settings.has)) return [];
  const packs = await loadPacks();
  const named = settings.texts('packs').map((name) => {
    const pack = packs.find(({ id }) => id === packId(name));
    const meant =
      pack ??
      likeliest(
        name,
        packs.map(({ id }) => id),
      );
    if (!pack)
      throw settings.fault(
        'packs',
        `There is no pack “${name}”. ${meant ? `Did you mean “${meant}”?` : 'See puzzle-book packs.'}`,
      );
    return pack;
  });
  const categories = settings.value<string[]>(
    'category',
    among(['all', ...categoriesOf(packs)], String, 'several'),
  );
  const audience = settings.value<string>('audience', among(AUDIENCES));
  if (!categories && !audience) return named;
  const offered = packs.filter(
    (pack) =>
      !named.includes(pack) &&
      (!audience || pack.audience === audience) &&
      (!categories || categories.includes('all') || categories.includes(pack.category)),
  );
  return [...named, ...dealt(offered, seed)];
}

/** Gives each piece's faults, with the file and line that they come from. */
export async function withInputs(
  section: Section,
  settings: Settings,
  pantry: Pantry,
  usedPacks: Set<string | null>,
) {
  const tool = toolOf(section);
  const encoding = settings.value<string>('encoding', TEXT);
  const count = settings.value<number>('count', COUNT);
  const faults: string[] = [];
  function add(changed: Section, where: (entry?: number) => string) {
    const [piece] = changed.pieces.slice(section.pieces.length);
    const state = piece && stateOf(piece.payload, tool);
    if (state?.is === 'faulty') faults.push(`${where(state.entry)}: ${state.fault}.`);
    section = changed;
  }

  for (const [path, { lists, notes }] of await fromEach(settings, 'lists', (each) =>
    pantry.lists(each, encoding),
  )) {
    if (lists.length === 0) throw settings.fault('lists', `${path} has no words.`);
    for (const note of notes) pantry.onNote(`${path}: ${note}`);
    for (const list of lists) {
      const { entries, repeats } = mergeEntries([], list.entries, section.template as BasePayload & Spelling);
      for (const { word, line } of repeats)
        pantry.onNote(`${path}, line ${line}: “${word}” is a repeat, used once.`);
      add(
        withLists(section, [list]),
        (entry = 0) =>
          `${path}, ${entries[entry] ? `line ${entries[entry].line}, ` : ''}list “${list.title}”`,
      );
    }
  }
  const packs = await packsOf(settings, section.template.seed);
  // A theme that another section has is taken last.
  const isFresh = ({ id }: { id: string }, at: number) =>
    at < settings.texts('packs').length || !usedPacks.has(id);
  const ordered = [...packs.filter(isFresh), ...packs.filter((pack, at) => !isFresh(pack, at))];
  if (count && intakeOf(tool) === 'lists') {
    const most = section.pieces.length + ordered.length;
    if (count > most)
      throw settings.fault(
        'count',
        `There are only ${most} lists for this section. Lower the count, or name more.`,
      );
  }
  section = withPacks(section, ordered.slice(0, count && Math.max(0, count - section.pieces.length)));
  if (count && intakeOf(tool) === 'lists') section = withPieces(section, section.pieces.slice(0, count));

  for (const [at, text] of settings.texts('sentences').entries())
    add(withLines(section, [text]), () => settings.fault('sentences', `sentence ${at + 1}`).message);
  for (const [path, lines] of await fromEach(settings, 'file', (each) => pantry.lines(each, encoding))) {
    for (const { text, line } of lines) add(withLines(section, [text]), () => `${path}, line ${line}`);
  }
  for (const [, photos] of await fromEach(settings, 'photos', pantry.photos))
    section = withAdded(section, photos, (photo) => photo);
  if (intakeOf(tool) === 'count' && (count || !settings.has('projects')))
    section = withCount(section, count ?? tool.batch?.(tool.defaults).wanted ?? 1);
  for (const [path, project] of await fromEach(settings, 'projects', pantry.project)) {
    if (project.tool !== tool.id)
      throw settings.fault(
        'projects',
        `${path} is not a ${tool.name} project. Give it a section of its own.`,
      );
    add(withPieces(section, [...section.pieces, ...piecesFrom(tool, project.payload)]), () => path);
  }
  return { section, faults };
}

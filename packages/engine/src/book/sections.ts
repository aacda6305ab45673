// Building and changing sections. A change leaves every piece that it does not concern as it was.
import { dequal } from 'dequal/lite';
import { UserError } from '../core/errors';
import { childSeed } from '../core/random';
import { withSettings } from '../tools/make';
import { changesFrom, LANGUAGE_OPTION } from '../tools/options';
import { isPictureTool } from '../tools/pictureTool';
import { toolOf } from '../tools/registry';
import type { BasePayload, Tool } from '../tools/tool';
import { isWordTool, type WordPayload } from '../tools/wordTool';
import { mergeEntries, tidyText, type Entry } from '../words/entries';
import { wordsFrom, type Pack } from '../words/packs/pack';
import { MOST_PIECES, MOST_SECTIONS, type Book, type Piece, type Section } from './book';

/** Which piece of which section. */
export interface Place {
  section: number;
  at: number;
}

export const sectionTitle = (section: Section): string =>
  tidyText(section.title) || toolOf(section).inBooks.heading(section.template);

export const pieceCount = ({ sections }: Pick<Book, 'sections'>): number =>
  sections.reduce((sum, { pieces }) => sum + pieces.length, 0);

export const packsIn = ({ sections }: Book): Set<string | null> =>
  new Set(sections.flatMap(({ pieces }) => pieces.map(({ pack }) => pack)));

export function newSection(book: Book, tool: Tool, settings: Partial<BasePayload> = {}): Section {
  if (book.sections.length >= MOST_SECTIONS)
    throw new UserError(`A book takes up to ${MOST_SECTIONS} sections.`);
  const id = Math.max(0, ...book.sections.map((section) => section.id)) + 1;
  const inLanguage = changesFrom([LANGUAGE_OPTION], { language: book.language }, tool.defaults);
  const template = {
    ...tool.defaults,
    ...inLanguage,
    largePrint: book.largePrint,
    seed: childSeed(book.seed, id),
    ...settings,
  };
  return { id, tool: tool.id, title: '', howToPlay: '', look: {}, template, pieces: [] };
}

export const piecesFrom = (tool: Tool, payload: BasePayload, pack: string | null = null): Piece[] =>
  (tool.inBooks.singles?.(payload) ?? [payload]).map((single) => ({ payload: single, pack }));

export function withPieces(section: Section, pieces: Piece[]): Section {
  if (pieces.length <= MOST_PIECES.section) return { ...section, pieces };
  throw new UserError(
    `That makes ${pieces.length} puzzles, and a section takes up to ${MOST_PIECES.section}. Put the rest in another.`,
  );
}

function withSections(book: Book, sections: Section[]): Book {
  const count = pieceCount({ sections });
  if (count <= MOST_PIECES.book) return { ...book, sections };
  throw new UserError(`That makes ${count} puzzles, and a book takes up to ${MOST_PIECES.book}.`);
}

export const withSection = (book: Book, changed: Section): Book =>
  withSections(
    book,
    book.sections.some(({ id }) => id === changed.id)
      ? book.sections.map((section) => (section.id === changed.id ? changed : section))
      : [...book.sections, changed],
  );

/** Adds a piece for each input, which `settingsOf` turns into the piece's own settings. */
export function withAdded<Input>(
  section: Section,
  inputs: readonly Input[],
  settingsOf: (input: Input, payload: BasePayload) => object,
  packOf: (input: Input) => string | null = () => null,
): Section {
  const { template, pieces } = section;
  const added = inputs.flatMap((input, at) => {
    const payload = { ...template, seed: childSeed(template.seed, pieces.length + at) };
    return piecesFrom(toolOf(section), { ...payload, ...settingsOf(input, payload) }, packOf(input));
  });
  return withPieces(section, [...pieces, ...added]);
}

function wordToolOf(section: Section) {
  const tool = toolOf(section);
  if (!isWordTool(tool)) throw new Error(`${tool.name} takes no words.`);
  return tool;
}

export const withLists = (section: Section, lists: readonly { title: string; entries: Entry[] }[]): Section =>
  withAdded(section, lists, ({ title, entries }, payload) => ({
    title,
    ...wordToolOf(section).withEntries(mergeEntries([], entries, payload as WordPayload).entries),
  }));

function packSettings(section: Section, pack: Pack, payload: BasePayload) {
  const tool = wordToolOf(section);
  return tool.withEntries(wordsFrom(pack, tool.appetite(payload as WordPayload), payload.seed));
}

export const withPacks = (section: Section, packs: readonly Pack[]): Section =>
  withAdded(
    section,
    packs,
    (pack, payload) => ({ title: pack.name, ...packSettings(section, pack, payload) }),
    ({ id }) => id,
  );

/** For a tool that needs no input. A piece is made again only if the new count gives it other settings. */
export function withCount(section: Section, count: number): Section {
  const { template, pieces } = section;
  const tool = toolOf(section);
  const nth = (at: number, of: number) => tool.inBooks.nth?.(template, at, of) ?? {};
  const kept = pieces
    .slice(0, count)
    .map((piece, at) =>
      dequal(nth(at, pieces.length), nth(at, count))
        ? piece
        : { ...piece, payload: withSettings(tool, piece.payload, nth(at, count)) },
    );
  const places = Array.from({ length: count - kept.length }, (_, at) => kept.length + at);
  return withAdded({ ...section, pieces: kept }, places, (at) => nth(at, count));
}

/** Changes a setting of every piece. With `packs`, words are drawn anew where the grid now takes others. */
export function withSectionSettings(
  section: Section,
  settings: Partial<BasePayload>,
  packs: readonly Pack[] = [],
): Section {
  const tool = toolOf(section);
  const template = { ...section.template, ...settings };
  const pieces = section.pieces.map((piece, at) => {
    const [before, after] = [section.template, template].map((each) =>
      tool.inBooks.nth?.(each, at, section.pieces.length),
    );
    const shared = Object.entries(settings).filter(([field]) => !(field in (after ?? {})));
    const changes = { ...Object.fromEntries(shared), ...(!dequal(before, after) && after) };
    const changed = { ...piece.payload, ...changes } as WordPayload;
    const pack = packs.find(({ id }) => id === piece.pack);
    const redrawn =
      pack &&
      isWordTool(tool) &&
      !dequal(tool.appetite(changed), tool.appetite(piece.payload as WordPayload));
    return {
      ...piece,
      payload: withSettings(tool, piece.payload, {
        ...changes,
        ...(redrawn && packSettings(section, pack, changed)),
      }),
    };
  });
  return { ...section, template, pieces };
}

export function withPiecesAt(book: Book, { section, at }: Place, count: number, pieces: Piece[]): Book {
  const before = book.sections[section];
  return withSection(
    book,
    withPieces(before, [...before.pieces.slice(0, at), ...pieces, ...before.pieces.slice(at + count)]),
  );
}

/** The piece is left to be made again, from a new seed. */
export function withPieceRedone(book: Book, place: Place): Book {
  const section = book.sections[place.section];
  const { payload, pack } = section.pieces[place.at];
  const blank = { ...payload, ...toolOf(section).blank, seed: childSeed(payload.seed, place.at) };
  return withPiecesAt(book, place, 1, [{ payload: blank, pack }]);
}

/** Copies of projects, at the book's end. Neighbors of one tool share a section. */
export function withCopies(book: Book, projects: readonly { tool: string; payload: BasePayload }[]): Book {
  let section: Section | undefined;
  for (const project of projects) {
    const tool = toolOf(project);
    if (section?.tool !== tool.id) {
      const values = Object.fromEntries(
        tool.options.filter(({ scope }) => !scope).map(({ key, get }) => [key, get(project.payload)]),
      );
      section = newSection(book, tool, changesFrom(tool.options, values, tool.defaults));
    }
    section = withPieces(section, [...section.pieces, ...piecesFrom(tool, project.payload)]);
    book = withSection(book, section);
  }
  return book;
}

export type Intake = 'lists' | 'photos' | 'lines' | 'count';

export const intakeOf = (tool: Tool): Intake =>
  isWordTool(tool) ? 'lists' : isPictureTool(tool) ? 'photos' : tool.withLines ? 'lines' : 'count';

export const withLines = (section: Section, lines: readonly string[]): Section =>
  withAdded(section, lines, (line) => toolOf(section).withLines?.([line]) ?? {});

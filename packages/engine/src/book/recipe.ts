// From a recipe to a book whose puzzles are still to be made.
import { UserError } from '../core/errors';
import { MAX_SEED } from '../core/random';
import { among, LANGUAGE_OPTION, LOOK_OPTIONS, option, ranging, TEXT, type Option } from '../tools/options';
import { TOOLS, toolOf } from '../tools/registry';
import type { BasePayload, Tool } from '../tools/tool';
import { problemsOf } from '../tools/validation';
import { BOOK_DEFAULTS, bookKind, type Book, type Section } from './book';
import { TRIM_IDS, type TrimId } from './kdp';
import { BOOK_OPTIONS, COVER_OPTIONS, HOME_PAGES, TRIM } from './options';
import { fromEach, INPUTS, withInputs, type Pantry } from './recipeInputs';
import { readSettings, type Settings } from './recipeText';
import { intakeOf, newSection, packsIn, withSection } from './sections';

const REQUIRED = ['title', 'author', 'page', 'sections'];
const SEED = option<BasePayload>('seed', 'Seed', ranging({ least: 0, most: MAX_SEED }));
const PAGE: Option<Book> = {
  ...TRIM,
  form: among([...TRIM_IDS, ...Object.keys(HOME_PAGES)]),
  set: (page: string) => ({ trim: HOME_PAGES[page as keyof typeof HOME_PAGES] ?? (page as TrimId) }),
};

function emptySection(book: Book, settings: Settings): Section {
  const keyword = settings.value<string>('tool', among(TOOLS.map((tool) => tool.keyword)));
  const tool = TOOLS.find((each) => each.keyword === keyword) as Tool | undefined;
  if (!tool) throw settings.fault(null, 'A section needs a tool, such as “tool: sudoku”.');
  const own = [
    LANGUAGE_OPTION as Option<BasePayload>,
    SEED,
    ...tool.options.filter(({ scope }) => scope !== 'alone'),
  ];
  settings.allow([
    'tool',
    'title',
    'howToPlay',
    ...INPUTS[intakeOf(tool)],
    'projects',
    ...[...own, ...LOOK_OPTIONS].map(({ key }) => key),
  ]);
  const look = settings.changes(LOOK_OPTIONS, book);
  const section = newSection(book, tool, look);
  const title = settings.value<string>('title', TEXT) ?? '';
  const template = {
    ...section.template,
    ...settings.changes(own, section.template),
    ...(intakeOf(tool) === 'count' && title && { title }),
  };
  return { ...section, title, howToPlay: settings.value('howToPlay', TEXT) ?? '', look, template };
}

/** `start` has what a recipe may leave to its host: the seed and the year. */
export async function readRecipe(
  text: string,
  pantry: Pantry,
  start: Pick<Book, 'seed' | 'year'>,
): Promise<Book> {
  const recipe = readSettings(text);
  const options = [...BOOK_OPTIONS.map((each) => (each === TRIM ? PAGE : each)), SEED as Option<Book>];
  recipe.allow([...options.map(({ key }) => key), 'cover', 'sections']);
  const lacking = REQUIRED.filter((key) => !recipe.has(key));
  if (lacking.length > 0)
    throw new UserError(`The recipe needs ${lacking.map((key) => `“${key}:”`).join(' and ')}.`);
  let book: Book = { ...BOOK_DEFAULTS, ...start, ...recipe.changes(options, BOOK_DEFAULTS) };

  const [cover] = recipe.nested('cover');
  if (cover) {
    cover.allow([...COVER_OPTIONS.map(({ key }) => key), 'picture']);
    const [[, [picture = null]] = ['', []]] = await fromEach(cover, 'picture', pantry.photos);
    book = { ...book, cover: { ...book.cover, ...cover.changes(COVER_OPTIONS, book.cover), picture } };
  }

  const faults: string[] = [];
  const sections = recipe.nested('sections');
  for (const settings of sections) {
    const used = packsIn(book);
    const filled = await withInputs(emptySection(book, settings), settings, pantry, used);
    if (filled.section.pieces.length === 0) {
      const [first, second] = INPUTS[intakeOf(toolOf(filled.section))];
      throw settings.fault(
        null,
        `This section is empty. Give it “${first}:”${second ? ` or “${second}:”` : ''}.`,
      );
    }
    faults.push(...filled.faults);
    book = withSection(book, filled.section);
  }
  for (const { path, message } of problemsOf(bookKind, book)) {
    const [, index, key] = /^(?:sections\[(\d+)\]\.|cover\.)?(\w+)$/.exec(path) ?? [];
    faults.push(
      (index ? sections[Number(index)] : path === key ? recipe : cover).fault(key, `${message}.`).message,
    );
  }
  if (faults.length > 0) throw new UserError(faults.join('\n'));
  return book;
}

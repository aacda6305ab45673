// A book's settings, in the groups that the editor shows. A recipe has them all at its top level.
import { ANSWER_DENSITIES } from '../page/block';
import { MARGIN_MM } from '../page/setup';
import {
  among,
  LANGUAGE_OPTION,
  LOOK_OPTIONS,
  option,
  ranging,
  SWITCH,
  TEXT,
  WORDING,
  type Option,
} from '../tools/options';
import type { Language } from '../core/language';
import { toolOf } from '../tools/registry';
import type { Book } from './book';
import { LAYOUT_IDS, PALETTE_IDS, type CoverDesign } from './cover/design';
import { PAPER_IDS, PAPERS, TRIM_IDS, trimName, type TrimId } from './kdp';
import { MARKET_IDS, MARKETS, PRICE } from './money';
import { withSectionSettings } from './sections';

export const HOME_PAGES = { letter: '8.5x11', a4: '8.27x11.69' } as const;

export const NAMING: Option<Book>[] = [
  option('title', 'Title', TEXT),
  option('subtitle', 'Subtitle', TEXT),
  option('author', 'Author', TEXT),
];

export const FRONT_PAGES: Option<Book>[] = [
  option('titlePage', 'Title page', SWITCH),
  option('copyright', 'Copyright', WORDING),
  option('belongsTo', 'This book belongs to', WORDING),
  option('contents', 'Contents', SWITCH),
  option('howToPlay', 'How to play', SWITCH, { hint: 'Each section can have its own wording' }),
  option('dividers', 'Section dividers', SWITCH),
];

export const BACK_PAGES: Option<Book>[] = [
  option('answers', 'Answers at the back', SWITCH),
  option(
    'answersPerPage',
    'Answers per page',
    among([null, ...[...ANSWER_DENSITIES].reverse()], (count) => String(count ?? 'Auto')),
    {
      hint: 'At most. They get more room when their type would be too small',
    },
  ),
  option('closing', 'Closing page', WORDING),
];

export const LOOK: Option<Book>[] = [
  ...(LOOK_OPTIONS as Option<Book>[]),
  {
    ...(LANGUAGE_OPTION as Option<Book>),
    set: (language: Language, { sections }) => ({
      language,
      sections: sections.map((section) =>
        withSectionSettings(section, LANGUAGE_OPTION.set(language, toolOf(section).defaults)),
      ),
    }),
  },
  option('pageNumbers', 'Page numbers', SWITCH),
  option('puzzleNumbers', 'Puzzle numbers', SWITCH),
  option('blankBacks', 'Blank backs for pictures', SWITCH, { hint: 'Markers then spoil nothing' }),
];

export const PRINTER = option<Book>(
  'printer',
  'Printed by',
  among(['kdp', 'home'], (id) => (id === 'kdp' ? 'Amazon KDP' : 'My own printer')),
);

export const TRIM = option<Book>('page', 'Page size', among(TRIM_IDS, trimName), {
  get: ({ trim }) => trim,
  set: (trim: TrimId) => ({ trim }),
});

export const STOCK: Option<Book>[] = [
  option(
    'paper',
    'Ink and paper',
    among(PAPER_IDS, (id) => PAPERS[id].name),
  ),
  option('bleed', 'Bleed', SWITCH, {
    hint: 'Pages are 0.125 in larger, to be trimmed. No page here needs it',
  }),
];

export const MARGIN = option<Book>('margin', 'Margins in mm', ranging(MARGIN_MM, true), {
  hint: 'For KDP, the inside margin grows with the page count',
  get: ({ marginMm }) => marginMm,
  set: (marginMm: number) => ({ marginMm }),
});

export const PRICING: Option<Book>[] = [
  option(
    'market',
    'Store',
    among(MARKET_IDS, (id) => `${MARKETS[id].name} ${MARKETS[id].sign}`),
  ),
  option('price', 'List price', ranging(PRICE, true)),
];

export const BOOK_OPTIONS = [
  ...NAMING,
  option<Book>('year', 'Year', ranging({ least: 1900, most: 2999 })),
  ...FRONT_PAGES,
  ...BACK_PAGES,
  ...LOOK,
  PRINTER,
  TRIM,
  ...STOCK,
  MARGIN,
  ...PRICING,
];

export const COVER_OPTIONS: Option<CoverDesign>[] = [
  option('layout', 'Layout', among(LAYOUT_IDS)),
  option('palette', 'Colors', among(PALETTE_IDS)),
  option('backText', 'Back text', WORDING),
  option('spineText', 'Spine text', SWITCH, { hint: 'It needs about 100 pages' }),
];

// Books to start from. Each passes preflight as it is, once it has an author and any photos that it needs.
import { changesFrom, type OptionValue } from '../tools/options';
import { TOOLS } from '../tools/registry';
import { dealt, type Pack } from '../words/packs/pack';
import { BOOK_DEFAULTS, type Book } from './book';
import type { CoverDesign } from './cover/design';
import { intakeOf, newSection, withCount, withPacks, withSection } from './sections';

export interface Starter {
  id: string;
  name: string;
  blurb: string;
  book: Partial<Omit<Book, 'cover'>>;
  cover: Partial<CoverDesign>;
  audience?: Pack['audience'];
  /** Each is a tool's keyword, a count, and the tool's options. */
  sections: [keyword: string, count: number, values?: Record<string, OptionValue>][];
}

const sudoku = (difficulty: string): Starter['sections'][number] => [
  'sudoku',
  75,
  { difficulty, perPage: 2 },
];

export const STARTERS: Starter[] = [
  {
    id: 'wordsearch',
    name: 'Large-print word search',
    blurb: '100 themed puzzles · 8.5×11\u00a0in',
    book: {
      title: 'The Big Word Search Book',
      subtitle: 'Themed puzzles to relax with',
      largePrint: true,
      theme: 'rounded',
      font: 'lexend',
      belongsTo: '',
      closing: '',
    },
    cover: { layout: 'showcase', palette: 'ocean' },
    audience: 'adults',
    sections: [['wordsearch', 100]],
  },
  {
    id: 'sudoku',
    name: 'Graded sudoku',
    blurb: '300 puzzles, Easy to Expert · 6×9\u00a0in',
    book: {
      title: 'Sudoku Step by Step',
      subtitle: 'Four levels, from Easy to Expert',
      trim: '6x9',
      theme: 'bold',
      contents: true,
      dividers: true,
    },
    cover: { layout: 'tiles', palette: 'tomato' },
    sections: ['easy', 'medium', 'hard', 'expert'].map(sudoku),
  },
  {
    id: 'crossword',
    name: 'Crosswords',
    blurb: '60 themed crosswords · 8.5×11\u00a0in',
    book: {
      title: 'Coffee Break Crosswords',
      subtitle: 'Themed puzzles for a quiet hour',
      contents: true,
      price: 8.99,
    },
    cover: { layout: 'frame', palette: 'forest' },
    audience: 'adults',
    sections: [['crossword', 60]],
  },
  {
    id: 'coloring',
    name: 'Coloring book',
    blurb: 'From ten or more of your photos',
    book: { title: 'My Coloring Book', theme: 'rounded', belongsTo: '', pageNumbers: false, price: 6.99 },
    cover: { layout: 'burst', palette: 'sunshine' },
    sections: [['coloring', 0, { frame: true }]],
  },
  {
    id: 'activity',
    name: 'Mixed activity book',
    blurb: 'Five kinds of puzzle for children',
    book: {
      title: 'Rainy Day Puzzles',
      subtitle: 'Hours of fun for curious kids',
      theme: 'rounded',
      belongsTo: '',
      contents: true,
      dividers: true,
      price: 7.99,
    },
    cover: { layout: 'burst', palette: 'lagoon' },
    audience: 'children',
    sections: [
      ['wordsearch', 16, { size: 12 }],
      ['sudoku', 24, { kind: 'sudoku6', difficulty: 'easy' }],
      ['maze', 16, { difficulty: 'easy', shape: 'round' }],
      ['scramble', 8, { listClues: true }],
      ['crossword', 12, { size: 13, wordBank: true }],
    ],
  },
  {
    id: 'classroom',
    name: 'Classroom pack',
    blurb: 'Worksheets and keys, to print yourself',
    book: {
      title: 'Puzzle Pack',
      printer: 'home',
      theme: 'minimal',
      nameLine: true,
      copyright: null,
      howToPlay: false,
      blankBacks: false,
    },
    cover: {},
    audience: 'children',
    sections: [
      ['wordsearch', 4, { size: 12, instructions: '' }],
      ['crossword', 4, { size: 13, instructions: '', wordBank: true }],
    ],
  },
  { id: 'empty', name: 'Empty book', blurb: 'Add your own sections', book: {}, cover: {}, sections: [] },
];

/** `own` is what the user and the host give: the seed and the year at least. */
export function startBook(starter: Starter, own: Partial<Book>, packs: readonly Pack[]): Book {
  let book: Book = {
    ...BOOK_DEFAULTS,
    ...starter.book,
    cover: { ...BOOK_DEFAULTS.cover, ...starter.cover },
    ...own,
  };
  const unused = dealt(
    packs.filter(({ audience }) => audience === starter.audience),
    book.seed,
  );
  for (const [keyword, count, values = {}] of starter.sections) {
    for (const tool of TOOLS.filter((each) => each.keyword === keyword)) {
      const section = newSection(book, tool, changesFrom(tool.options, values, tool.defaults));
      book = withSection(
        book,
        intakeOf(tool) === 'lists' ? withPacks(section, unused.splice(0, count)) : withCount(section, count),
      );
    }
  }
  return book;
}

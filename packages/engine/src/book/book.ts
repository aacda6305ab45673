// What a book is made of, and the rules for what the user types into one.
import { array, boolean, mixed, number, object, string } from 'yup';
import { ANSWER_DENSITIES } from '../page/block';
import { MARGIN_MM } from '../page/setup';
import type { StyleSettings } from '../page/style';
import { between, pictureSchema } from '../tools/pictureTool';
import { findTool } from '../tools/registry';
import type { BasePayload, Kind } from '../tools/tool';
import {
  BASE_DEFAULTS,
  BASE_FIELDS,
  LONGEST_TITLE,
  rule,
  shapeFault,
  textProblems,
} from '../tools/validation';
import { LAYOUT_IDS, PALETTE_IDS, type CoverDesign } from './cover/design';
import { PAPER_IDS, TRIM_IDS, type Stock } from './kdp';
import { MARKET_IDS, PRICE, type MarketId } from './money';

/** One puzzle or picture: a payload of its section's tool. */
export interface Piece {
  payload: BasePayload;
  /** The theme pack that its words are drawn from, until the user edits it. */
  pack: string | null;
}

export interface Section {
  id: number;
  tool: string;
  /** Each is '' for the tool's own wording. */
  title: string;
  howToPlay: string;
  /** Where it departs from the book's look. */
  look: Partial<Omit<StyleSettings, 'language'>>;
  /** The settings that a new piece starts from. */
  template: BasePayload;
  pieces: Piece[];
}

/** `copyright`, `belongsTo` and `closing` are wordings: `null` for no such page, and '' for the standard one. */
export interface Book extends BasePayload, Stock {
  subtitle: string;
  author: string;
  year: number;
  printer: 'kdp' | 'home';
  bleed: boolean;
  marginMm: number;
  titlePage: boolean;
  copyright: string | null;
  belongsTo: string | null;
  howToPlay: boolean;
  contents: boolean;
  dividers: boolean;
  closing: string | null;
  pageNumbers: boolean;
  puzzleNumbers: boolean;
  answers: boolean;
  /** At most. `null` leaves it to each tool. */
  answersPerPage: number | null;
  blankBacks: boolean;
  sections: Section[];
  cover: CoverDesign;
  market: MarketId;
  price: number;
}

export const MOST_SECTIONS = 100;
export const MOST_PIECES = { section: 1000, book: 5000 };
const LONGEST = { subtitle: 140, author: 60, page: 1500, back: 700 };

export const BOOK_DEFAULTS: Book = {
  ...BASE_DEFAULTS,
  subtitle: '',
  author: '',
  year: 2027,
  printer: 'kdp',
  trim: '8.5x11',
  paper: 'white',
  bleed: false,
  marginMm: 13,
  titlePage: true,
  copyright: '',
  belongsTo: null,
  howToPlay: true,
  contents: false,
  dividers: false,
  closing: null,
  pageNumbers: true,
  puzzleNumbers: true,
  answers: true,
  answersPerPage: null,
  blankBacks: true,
  sections: [],
  cover: { layout: 'showcase', palette: 'ocean', picture: null, backText: '', spineText: true },
  market: 'us',
  price: 9.99,
};

// A tool's schema would take seconds over a long book, at each save. So a piece is only checked for what
// lists it, and in full when it is first used.
const arePieces = (value: unknown): value is Piece[] =>
  Array.isArray(value) &&
  value.length <= MOST_PIECES.section &&
  value.every(
    (piece) =>
      typeof piece?.payload?.title === 'string' && (piece.pack === null || typeof piece.pack === 'string'),
  );

const [text, wording, flag] = [string().defined(), string().nullable().defined(), boolean().required()];
const { theme, font, largePrint, nameLine } = BASE_FIELDS;

const sectionSchema = object({
  id: number().integer().required(),
  tool: string().required(),
  title: text,
  howToPlay: text,
  look: object({ theme, font, largePrint, nameLine }).partial().required(),
  template: object().required(),
  pieces: mixed(arePieces).required(),
})
  .required()
  .test('template', 'a section has the wrong settings for its tool', (section) => {
    const tool = findTool(section?.tool);
    return !tool || !shapeFault(tool.schema, section.template);
  });

/** A page's own text may have several paragraphs, which count as one line here. */
function problems(book: Book) {
  return [
    ...textProblems('title', book.title, LONGEST_TITLE),
    ...textProblems('subtitle', book.subtitle, LONGEST.subtitle),
    ...textProblems('author', book.author, LONGEST.author),
    ...textProblems('belongsTo', book.belongsTo ?? '', LONGEST.subtitle),
    ...textProblems('copyright', book.copyright ?? '', LONGEST.page),
    ...textProblems('closing', book.closing ?? '', LONGEST.page),
    ...textProblems('cover.backText', book.cover.backText ?? '', LONGEST.back),
    ...book.sections.flatMap(({ title, howToPlay }, at) => [
      ...textProblems(`sections[${at}].title`, title, LONGEST_TITLE),
      ...textProblems(`sections[${at}].howToPlay`, howToPlay, LONGEST.page),
    ]),
  ];
}

const schema = object({
  ...BASE_FIELDS,
  subtitle: text,
  author: text,
  year: between(1, 9999),
  printer: string().oneOf(['kdp', 'home']).required(),
  trim: string().oneOf(TRIM_IDS).required(),
  paper: string().oneOf(PAPER_IDS).required(),
  bleed: flag,
  marginMm: between(MARGIN_MM.least, MARGIN_MM.most),
  titlePage: flag,
  copyright: wording,
  belongsTo: wording,
  howToPlay: flag,
  contents: flag,
  dividers: flag,
  closing: wording,
  pageNumbers: flag,
  puzzleNumbers: flag,
  answers: flag,
  answersPerPage: number().oneOf(ANSWER_DENSITIES).nullable().defined(),
  blankBacks: flag,
  sections: array(sectionSchema).max(MOST_SECTIONS).required(),
  cover: object({
    layout: string().oneOf(LAYOUT_IDS).required(),
    palette: string().oneOf(PALETTE_IDS).required(),
    picture: object({ sourceUri: string().required(), sourceSize: pictureSchema.fields.sourceSize })
      .nullable()
      .defined(),
    backText: wording,
    spineText: flag,
  }).required(),
  market: string().oneOf(MARKET_IDS).required(),
  price: between(PRICE.least, PRICE.most),
}).test(rule(problems));

export const bookKind: Kind<Book> = {
  id: 'book',
  name: 'Book',
  defaults: BOOK_DEFAULTS,
  blank: {},
  schema,
  recipe: () => null,
  photos: ({ sections, cover }, printed) => [
    ...(cover.picture ? [cover.picture.sourceUri] : []),
    ...sections.flatMap(({ tool: id, pieces }) => {
      const tool = findTool(id);
      return pieces.flatMap(({ payload }) => tool?.photos?.(payload, printed) ?? []);
    }),
  ],
};

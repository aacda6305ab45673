// From a book to its pages, in order and numbered.
import { chunks } from '../core/chunks';
import { step, type Job } from '../core/job';
import type { Fonts } from '../page/fonts';
import { setAnswers, setSheets } from '../page/sheets';
import type { Style } from '../page/style';
import { tidyText } from '../words/entries';
import type { Book } from './book';
import { gutterFor } from './kdp';
import { leafOf, type Leaf } from './leaf';
import { matterOf, type ContentsEntry } from './matter';
import { placeAll, type HasPhoto, type Placed } from './placed';
import { createPress, type BookPage, type Span } from './press';
import { sectionTitle } from './sections';
import { standIn, styleOf } from './sheets';
import { WORDINGS } from './wording';

export interface Interior {
  pages: BookPage[];
  pieces: Placed[];
  front: Span | null;
  sections: (Span | null)[];
  back: Span | null;
}

/** Answers are set this many at a time: a whole number of pages at any density. */
const ANSWERS_AT_ONCE = 36;
const MOST_LARGE_PRINT_ANSWERS = 6;

/** A book of one section lists its puzzles, if they have titles of their own. */
function contentsOf(
  book: Book,
  sections: Placed[][],
  answersStart: () => number,
  style: Style,
): ContentsEntry[] {
  const filled = sections.filter(({ length }) => length > 0);
  const titleOf = ({ payload, state }: Placed) => (state.is === 'faulty' ? '' : tidyText(payload.title));
  const listsPuzzles = filled.length === 1 && new Set(filled[0].map(titleOf)).size > filled[0].length / 2;
  const entries = listsPuzzles
    ? filled[0].map((piece) => ({ title: titleOf(piece) || piece.label, page: () => piece.page }))
    : filled.map(([first]) => ({
        title: sectionTitle(book.sections[first.section]),
        page: () => first.page,
      }));
  const hasAnswers = book.answers && filled.some(([{ sheet }]) => sheet.answer);
  return hasAnswers ? [...entries, { title: style.labels.answers, page: answersStart }] : entries;
}

function* paginateBook(book: Book, unplaced: Placed[][], leaf: Leaf, fonts: Fonts): Job<Interior> {
  const sections = unplaced.map((pieces) => pieces.map((piece) => ({ ...piece })));
  const all = sections.flat();
  const style = styleOf({ ...book, nameLine: false }, fonts);
  const { pages, add, turnTo, spanFrom } = createPress(book, leaf, style);
  const matter = matterOf(book, leaf.area, style);
  const labelOf = ({ label }: Placed) => (book.puzzleNumbers ? label : '');
  const printoutOf = ({ section, tool, style: its }: Placed) =>
    tool.layout({ ...book.sections[section].template, title: '' }, its);
  let answersStart = 0;
  let done = 0;

  function addDivider(title: string) {
    if (!book.dividers) return;
    turnTo('right');
    add('matter', matter.divider(title));
  }

  function refuse(pieces: Placed[], remedy: string) {
    const others = [pieces[0].style.largePrint && 'turn off large print', 'choose a larger page size'].filter(
      Boolean,
    );
    for (const piece of pieces)
      piece.state = {
        is: 'faulty',
        fault: `It does not fit the page. To fit it, ${others.join(', ')}, or ${remedy}`,
      };
  }

  function addPuzzles(some: Placed[], perPage: number, remedy: string) {
    const sheets = some.map((piece) => ({ ...piece.sheet, label: labelOf(piece) }));
    const contents = setSheets(sheets, 'puzzle', perPage, leaf.area, some[0].style);
    const isBacked = book.blankBacks && !some[0].sheet.answer;
    if (!contents) refuse(some, remedy);
    // A grid and the clues that run on from it must face each other.
    if (contents?.length === 2) turnTo('left');
    if (isBacked) turnTo('right', true);
    for (const piece of some) piece.page = pages.length + 1;
    for (const { draw } of contents ?? [{ draw: () => [] }]) add('puzzle', draw, some);
    if (isBacked) turnTo('right', true);
  }

  function addAnswers(some: Placed[], most: number, remedy: string) {
    const noteOf = ({ page }: Placed) => (book.pageNumbers ? `${WORDINGS[book.language].page} ${page}` : '');
    const sheets = some.map((piece) => ({
      ...piece.sheet,
      title: '',
      label: labelOf(piece),
      note: noteOf(piece),
    }));
    const contents = setAnswers(sheets, most, leaf.area, some[0].style);
    if (!contents) refuse(some, remedy);
    for (const content of contents ?? []) {
      const pieces = content.sheets.map((sheet) => some[sheets.indexOf(sheet)]);
      const number = add('answer', content.draw, pieces);
      for (const piece of pieces) piece.answerPage ??= number;
    }
  }

  if (book.titlePage) add('title', matter.title());
  if (book.copyright !== null) for (const draw of matter.copyright()) add('matter', draw);
  if (book.belongsTo !== null) add('matter', matter.belongsTo());
  if (book.contents)
    for (const draw of matter.contents(contentsOf(book, sections, () => answersStart, style)))
      add('matter', draw, [], true);
  if (book.howToPlay) for (const draw of matter.howToPlay()) add('matter', draw, [], true);
  const front = spanFrom(0);

  const spans: (Span | null)[] = [];
  for (const pieces of sections) {
    const before = pages.length;
    if (pieces.length > 0) {
      addDivider(sectionTitle(book.sections[pieces[0].section]));
      const { puzzlesPerPage, remedy } = printoutOf(pieces[0]);
      for (const some of chunks(pieces, puzzlesPerPage)) {
        addPuzzles(some, puzzlesPerPage, remedy);
        yield (0.8 * (done += some.length)) / all.length;
      }
    }
    spans.push(spanFrom(before));
  }

  const beforeBack = pages.length;
  // Neighboring sections of one tool share their answer pages.
  const runs: Placed[][] = [];
  for (const pieces of book.answers ? sections.filter(([first]) => first?.sheet.answer) : []) {
    const last = runs.at(-1);
    if (last?.[0].tool === pieces[0].tool && last[0].style === pieces[0].style) last.push(...pieces);
    else runs.push([...pieces]);
  }
  if (runs.length > 0) addDivider(style.labels.answers);
  answersStart = pages.length + 1;
  for (const pieces of runs) {
    const { answersPerPage, remedy } = printoutOf(pieces[0]);
    const most =
      book.answersPerPage ?? Math.min(answersPerPage, book.largePrint ? MOST_LARGE_PRINT_ANSWERS : Infinity);
    for (const some of chunks(pieces, ANSWERS_AT_ONCE)) {
      addAnswers(some, most, remedy);
      yield 0.9;
    }
  }
  if (book.closing !== null) for (const draw of matter.closing()) add('matter', draw);
  turnTo('right');
  return { pages, pieces: all, front, sections: spans, back: spanFrom(beforeBack) };
}

/** A wider gutter leaves less room, which can add pages, so it is laid out again until the gutter holds. */
export function* layOutInterior(book: Book, fonts: Fonts, hasPhoto: HasPhoto): Job<Interior> {
  const sections = yield* step(placeAll(book, fonts, hasPhoto), 0, 2);
  const standIns = sections.map((pieces) =>
    pieces.map((piece) => ({ ...piece, sheet: standIn(piece.tool) })),
  );
  // Stand-ins cost next to nothing, and never need more pages than the puzzles do.
  let count =
    book.printer === 'kdp'
      ? (yield* step(paginateBook(book, standIns, leafOf(book, 0), fonts), 10, 20)).pages.length
      : 0;
  for (;;) {
    const interior = yield* step(paginateBook(book, sections, leafOf(book, count), fonts), 1, 2);
    if (book.printer === 'home' || gutterFor(interior.pages.length) <= gutterFor(count)) return interior;
    count = interior.pages.length;
  }
}

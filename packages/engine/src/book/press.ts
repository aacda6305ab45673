import { group, type Item, type Page } from '../page/model';
import type { Style } from '../page/style';
import { drawText } from '../page/text';
import type { Book } from './book';
import type { Leaf } from './leaf';
import type { Placed } from './placed';
import { WORDINGS } from './wording';

export interface BookPage extends Page {
  number: number;
  role: 'title' | 'matter' | 'puzzle' | 'answer' | 'blank';
  pieces: Placed[];
}

/** The first page and the last. */
export type Span = [number, number];

/** Adds pages, each with its margins and its footer. */
export function createPress(book: Book, leaf: Leaf, style: Style) {
  const pages: BookPage[] = [];
  const wording = WORDINGS[book.language];
  const type = { face: style.regular, size: leaf.footerSize, minor: true };

  function footer({ number, role, pieces }: BookPage): Item[] {
    const answers = role === 'puzzle' ? pieces.flatMap(({ answerPage }) => answerPage ?? []) : [];
    const lead =
      answers.length === 1
        ? wording.answerOn
        : new Set(answers).size === 1
          ? wording.answersOn
          : wording.answersFrom;
    const sides = [
      [0, 'left'],
      [leaf.area.width, 'right'],
    ] as const;
    const [[outerX, outer], [innerX, inner]] = number % 2 ? [sides[1], sides[0]] : sides;
    return [
      ...drawText(String(number), { ...type, face: style.bold }, outerX, leaf.footerBaseline, outer),
      ...(answers.length > 0
        ? drawText(`${lead} ${answers[0]}`, type, innerX, leaf.footerBaseline, inner)
        : []),
    ];
  }

  function add(
    role: BookPage['role'],
    draw: () => Item[],
    pieces: Placed[] = [],
    numbered = pieces.length > 0,
  ): number {
    const number = pages.length + 1;
    const page: BookPage = {
      width: leaf.paper.width,
      height: leaf.paper.height,
      number,
      role,
      pieces,
      draw: () => [
        group(
          leaf.left[number % 2],
          leaf.top,
          numbered && book.pageNumbers ? [...draw(), ...footer(page)] : draw(),
        ),
      ],
    };
    return pages.push(page);
  }

  return {
    pages,
    add,
    /** Loose sheets have no left and right, so only a bound book turns. */
    turnTo(side: 'left' | 'right', always = false) {
      const nextIsRight = pages.length % 2 === 0;
      if ((always || book.printer === 'kdp') && nextIsRight !== (side === 'right')) add('blank', () => []);
    },
    spanFrom: (before: number): Span | null => (pages.length > before ? [before + 1, pages.length] : null),
  };
}

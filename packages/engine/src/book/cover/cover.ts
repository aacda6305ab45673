// The full-wrap cover: back, spine and front on one page.
import { inches } from '../../core/units';
import type { Part } from '../../page/block';
import type { Fonts } from '../../page/fonts';
import { inTurn } from '../../page/framing';
import { marksOf, type Box } from '../../page/marks';
import { group, type Item, type Page } from '../../page/model';
import { fittedText } from '../../page/prose';
import { filled, HAIRLINE, joined, stroked } from '../../page/shapes';
import { SMALLEST_TYPE } from '../../page/style';
import { drawText, measure } from '../../page/text';
import { moving, traced, turning } from '../../page/trace';
import { isWordTool } from '../../tools/wordTool';
import { paragraphsOf, tidyText } from '../../words/entries';
import type { Book } from '../book';
import type { Interior } from '../interior';
import type { Placed } from '../placed';
import { KDP } from '../kdp';
import { sectionTitle } from '../sections';
import { styleOf } from '../sheets';
import { WORDINGS } from '../wording';
import { PALETTES } from './design';
import { LAYOUTS, type Front } from './layouts';
import { boxPath, card, lettered, SAMPLE_SIDE } from './parts';
import { shrunk, sizeOf, wrapOf, type Wrap } from './wrap';

export interface Cover extends Page {
  wrap: Wrap;
  /** The trimmed front alone. */
  front: Page;
  /** It is drawn as outlines, so its type size and place are kept here. */
  spineText: (Box & { size: number }) | null;
}

const SAMPLES = 3;
const LARGEST_SPINE_TYPE = 22;

/** From as many tools as the book has. A word puzzle shows best solved. */
function samplesOf(pieces: Placed[]): Part[] {
  const made = pieces.filter(({ state }) => state.is === 'made');
  const firsts = made.filter(({ tool }, at) => made[at - 1]?.tool !== tool);
  const area = { width: SAMPLE_SIDE, height: SAMPLE_SIDE };
  return [...new Set([...firsts, ...made])]
    .slice(0, 2 * SAMPLES)
    .flatMap(
      ({ tool, sheet }) =>
        (isWordTool(tool) ? null : sheet.puzzle(area, null)) ?? sheet.answer?.(area, null) ?? [],
    )
    .filter((part) => marksOf(part.draw()).every(({ item }) => item.kind === 'text' || item.kind === 'path'))
    .slice(0, SAMPLES);
}

function standardBackText(book: Book, pieces: Placed[]): string[] {
  const wording = WORDINGS[book.language];
  const counts = new Map<string, number>();
  for (const section of book.sections.filter((each) => each.pieces.length > 0)) {
    counts.set(sectionTitle(section), (counts.get(sectionTitle(section)) ?? 0) + section.pieces.length);
  }
  return [
    ...[...counts].slice(0, 8).map(([name, count]) => (count > 1 ? `${count} ${name}` : name)),
    ...(book.largePrint ? [wording.easyToRead] : []),
    ...(pieces.some(({ answerPage }) => answerPage) ? [wording.answersAtBack] : []),
    ...(book.blankBacks && pieces.some(({ sheet }) => !sheet.answer) ? [wording.blankBacks] : []),
  ];
}

function drawBack(
  book: Book,
  pieces: Placed[],
  wrap: Wrap,
  { palette, bold, regular, title, samples }: Front,
): Item[] {
  const { width, height } = sizeOf(wrap.back);
  const unit = Math.min(width, height * 0.85) / 100;
  const room = { ...shrunk(wrap.back, width * 0.1, height * 0.07), bottom: wrap.barcode.top - 4 * unit };
  const row = (from: number, to: number) => ({
    ...room,
    top: room.top + sizeOf(room).height * from,
    bottom: room.top + sizeOf(room).height * to,
  });
  const { backText } = book.cover;
  const texts = backText === null ? [] : backText ? paragraphsOf(backText) : standardBackText(book, pieces);
  const panel = row(0.17, samples.length > 0 ? 0.62 : 1);
  const inner = shrunk(panel, 5 * unit, 3 * unit);
  const text = fittedText(
    texts,
    { face: regular, size: 3.9 * unit, color: palette.ink },
    sizeOf(inner),
    backText ? 'left' : 'center',
    1.35,
  );
  const spare = (sizeOf(inner).height - text.height) / 2;
  const below = row(0.66, 1);
  const side = Math.min(sizeOf(below).height * 0.94, sizeOf(below).width / 3.15);
  return [
    lettered(title, row(0, 0.14), { face: bold, size: 7.5 * unit, color: palette.onGround }),
    ...(texts.length > 0
      ? [
          filled(boxPath(shrunk(panel, 0, Math.max(0, spare - 3 * unit)), 2 * unit), palette.paper),
          group(inner.left, inner.top + spare, text.draw()),
        ]
      : []),
    ...samples.flatMap((sample, at) => {
      const place = at - (samples.length - 1) / 2;
      return card(
        sample,
        (room.left + room.right) / 2 + place * side * 1.08,
        (below.top + below.bottom) / 2,
        side,
        place * 3,
        palette,
      );
    }),
  ];
}

/** It reads from the top down. Where title and author do not both fit, the title stands alone. */
function spineLettering(book: Book, pages: number, { spine }: Wrap, { palette, bold, title, author }: Front) {
  const { width, height } = sizeOf(shrunk(spine, inches(KDP.spineText.clear), inches(0.6)));
  if (!book.cover.spineText || pages < KDP.spineText.leastPages || !title) return null;
  for (const text of [[title, author].filter(Boolean).join('  ·  '), title]) {
    const type = { face: bold, size: 1, color: palette.onGround, tracking: 0.04 };
    const marks = marksOf(drawText(text, type, 0, 0));
    const [top, bottom] = [
      Math.min(...marks.map((mark) => mark.top)),
      Math.max(...marks.map((mark) => mark.bottom)),
    ];
    const size = Math.min(LARGEST_SPINE_TYPE, width / (bottom - top), height / measure(text, type));
    if (size < SMALLEST_TYPE) continue;
    const placing = inTurn(
      turning(90),
      moving((spine.left + spine.right) / 2, (spine.top + spine.bottom) / 2),
    );
    const items = traced(
      drawText(text, { ...type, size }, 0, (-size * (top + bottom)) / 2, 'center'),
      placing,
    );
    const paths = marksOf(items).flatMap(({ item }) => (item.kind === 'path' ? item.path : []));
    const [{ left, right, top: from, bottom: to }] = marksOf([filled(joined(paths))]);
    return { items, box: { left, right, top: from, bottom: to, size } };
  }
  return null;
}

export function layOutCover(book: Book, { pages, pieces }: Interior, fonts: Fonts): Cover {
  const wrap = wrapOf(book, pages.length);
  const { width, height } = wrap;
  const { bold, regular } = styleOf(book, fonts);
  const wording = WORDINGS[book.language];
  const puzzles = pieces.filter(({ label }) => label).length;
  const [count, noun] = puzzles > 0 ? [puzzles, wording.puzzles] : [pieces.length, wording.pictures];
  const front: Front = {
    trim: wrap.front,
    sheet: { left: wrap.front.left, top: 0, right: width, bottom: height },
    palette: PALETTES[book.cover.palette],
    bold,
    regular,
    title: tidyText(book.title),
    subtitle: tidyText(book.subtitle),
    author: tidyText(book.author),
    flag: book.largePrint ? wording.largePrint.toUpperCase() : '',
    badge: count > 1 ? [String(count), noun.toUpperCase()] : [],
    picture: book.cover.picture,
    samples: samplesOf(pieces),
  };
  const spine = spineLettering(book, pages.length, wrap, front);
  const drawFront = () => LAYOUTS[book.cover.layout](front);
  return {
    width,
    height,
    wrap,
    spineText: spine?.box ?? null,
    front: { ...sizeOf(wrap.front), draw: () => [group(-wrap.front.left, -wrap.front.top, drawFront())] },
    draw: () => [
      ...drawFront(),
      // Over whatever of the front's pattern runs past the fold. The spine has the back's color, since folds wander.
      filled(boxPath({ left: 0, top: 0, right: wrap.front.left, bottom: height }), front.palette.ground),
      ...drawBack(book, pieces, wrap, front),
      ...(spine?.items ?? []),
    ],
  };
}

const GUIDE = '#ff2fb3';

/** For a preview only: the trim, the folds and the barcode's place. */
export function withGuides(cover: Cover, fonts: Fonts): Page {
  const { back, spine, front, barcode } = cover.wrap;
  return {
    ...cover,
    draw: () => [
      ...cover.draw(),
      filled(boxPath(barcode), '#ffffff'),
      stroked(joined([back, spine, front, barcode].map((box) => boxPath(box))), 2 * HAIRLINE, {
        color: GUIDE,
      }),
      lettered('Barcode', barcode, { face: fonts('lexend', 'regular'), size: 16, color: '#5c6273' }),
    ],
  };
}

// A book, laid out and checked.
import { step, type Job } from '../core/job';
import type { Fonts } from '../page/fonts';
import { MISSING_PHOTO } from '../page/pictures';
import { withoutFaultyTexts } from '../tools/validation';
import { bookKind, type Book } from './book';
import { layOutCover, type Cover } from './cover/cover';
import { merged, removalOfPicture, type Finding } from './findings';
import { layOutInterior, type Interior } from './interior';
import type { HasPhoto } from './placed';
import { coverInches, PAPERS, trimName } from './kdp';
import { checkPieces } from './pieceChecks';
import { checkCover, checkInterior } from './preflight';

export interface Proof extends Interior {
  cover: Cover;
  coverLacksPhoto: boolean;
}

const OUTER_SETTINGS: (keyof Book)[] = ['cover', 'market', 'price'];

export const hasSameInterior = (one: Book, other: Book): boolean =>
  (Object.keys(one) as (keyof Book)[]).every(
    (key) => one[key] === other[key] || OUTER_SETTINGS.includes(key),
  );

/** A text that cannot be printed is left out. Its fault shows at its field, and stops a save. */
export function* proofOf(
  typed: Book,
  fonts: Fonts,
  hasPhoto: HasPhoto = () => true,
  laidOut?: Interior,
): Job<Proof> {
  const book = withoutFaultyTexts(bookKind, typed);
  const interior = laidOut ?? (yield* layOutInterior(book, fonts, hasPhoto));
  const coverLacksPhoto = book.cover.picture !== null && !hasPhoto(book.cover.picture.sourceUri);
  const design = coverLacksPhoto ? { ...book.cover, picture: null } : book.cover;
  return { ...interior, coverLacksPhoto, cover: layOutCover({ ...book, cover: design }, interior, fonts) };
}

export function* preflight(typed: Book, { pages, pieces, cover, coverLacksPhoto }: Proof): Job<Finding[]> {
  const book = withoutFaultyTexts(bookKind, typed);
  const findings = yield* step(checkPieces(pieces), 0, 4);
  if (coverLacksPhoto) {
    const fix = removalOfPicture(book);
    findings.push({ check: 'cover', severity: 'error', pages: [], message: `Cover: ${MISSING_PHOTO}`, fix });
  }
  if (book.printer === 'kdp' && pieces.length > 0) {
    findings.push(
      ...(yield* step(checkInterior(book, pages), 1, 2)),
      ...checkCover(book, cover, pages.length),
    );
  }
  return merged(findings);
}

/** What to pick on KDP's form, and the sizes that its previewer will expect. */
export function formFor(book: Book, pages: number): [label: string, value: string][] {
  const { width, height, spine } = coverInches(book, pages);
  const shown = (length: number) => Number(length.toFixed(4));
  return [
    ['Ink and paper', PAPERS[book.paper].name],
    ['Trim size', trimName(book.trim)],
    ['Bleed', book.bleed ? 'Bleed' : 'No bleed'],
    ['Pages', String(pages)],
    ['Cover', `${shown(width)} × ${shown(height)} in`],
    ['Spine', `${shown(spine)} in`],
  ];
}

export const AI_DISCLOSURE =
  'The theme packs are model-written, and KDP’s form asks you to declare AI-generated text.';

export const usesPacks = ({ sections }: Book): boolean =>
  sections.some(({ pieces }) => pieces.some(({ pack }) => pack));

// KDP's rules, held against the pages as they are laid out. The page model has no way to say transparency,
// annotations or a font that is not embedded, so those rules need no check.
import { counted } from '../core/counted';
import type { Job } from '../core/job';
import { inches, POINTS_PER_INCH, PRINT_DPI } from '../core/units';
import { liesIn, marksOf, overlaps, type Box, type Mark } from '../page/marks';
import { WHITE, type Color, type Page } from '../page/model';
import { dpiOf } from '../page/pictures';
import { HAIRLINE } from '../page/shapes';
import { LARGE_PRINT_TYPE, SMALLEST_TYPE } from '../page/style';
import { LUMA } from '../page/tone';
import { tidyText } from '../words/entries';
import { BOOK_DEFAULTS, type Book } from './book';
import type { Cover } from './cover/cover';
import { shrunk, wrapOf } from './cover/wrap';
import { removalOfPicture, type CheckId, type Finding } from './findings';
import type { BookPage } from './press';
import { gutterFor, isColor, KDP, pageRange, PAPERS, TRIM_IDS, trimName } from './kdp';
import { bleedOf, trimOf } from './leaf';

const SMALLEST_LARGE_PRINT_NUMBER = 9;
/** Of a photo as a JPEG for print. */
const BYTES_A_PIXEL = 0.45;
const SLACK = 0.005;

const error = (check: CheckId, message: string, fix?: Finding['fix']): Finding => ({
  check,
  severity: 'error',
  pages: [],
  message,
  fix,
});

const darknessOf = (color: Color) =>
  1 -
  LUMA.reduce((sum, share, at) => sum + (share * parseInt(color.slice(1 + 2 * at, 3 + 2 * at), 16)) / 255, 0);

const colorsOf = ({ item }: Mark): Color[] =>
  item.kind === 'text'
    ? [item.color]
    : item.kind === 'path'
      ? [item.fill, item.stroke?.color].flatMap((color) => color ?? [])
      : [];

const resolutionOf = ({ item }: Mark): number =>
  item.kind === 'picture'
    ? dpiOf(item)
    : item.kind === 'bitmap'
      ? (item.bitmap.width * POINTS_PER_INCH) / item.width
      : Infinity;

/** The least sizes, which hold for the cover too. */
function checkSizes(marks: Mark[]): Finding[] {
  const findings: Finding[] = [];
  if (marks.some(({ item }) => item.kind === 'text' && item.size < SMALLEST_TYPE - SLACK)) {
    findings.push(
      error(
        'type',
        `Some type is under ${SMALLEST_TYPE} pt. Put less on the page, or choose a larger page size`,
      ),
    );
  }
  if (marks.some(({ item }) => item.kind === 'path' && item.stroke && item.stroke.width < HAIRLINE - SLACK)) {
    findings.push(error('ink', `A line is thinner than ${HAIRLINE} pt. Choose thicker lines`));
  }
  const dpi = Math.round(marks.reduce((least, mark) => Math.min(least, resolutionOf(mark)), Infinity));
  if (dpi < PRINT_DPI) {
    findings.push(
      error(
        'pictures',
        `A picture has ${dpi} dpi, and KDP asks for ${PRINT_DPI}. Use a photo ${(Math.ceil((10 * PRINT_DPI) / dpi) / 10).toFixed(1)} times as wide, or crop it less`,
      ),
    );
  }
  return findings;
}

function checkPage(book: Book, page: BookPage, marks: Mark[], count: number): Finding[] {
  const findings = checkSizes(marks);
  const bleed = bleedOf(book);
  const trim = trimOf(book);
  if (Math.abs(page.width - trim.width - bleed) + Math.abs(page.height - trim.height - 2 * bleed) > SLACK) {
    findings.push(
      error(
        'margins',
        `The page is not ${trimName(book.trim)}${bleed ? ' with bleed' : ''}. Choose the page size again`,
      ),
    );
  }
  const outside = book.bleed ? KDP.outside.withBleed : KDP.outside.plain;
  const [inner, outer] = [inches(gutterFor(count)), bleed + inches(outside)];
  const [left, right] = page.number % 2 ? [inner, outer] : [outer, inner];
  const safe: Box = { left, top: outer, right: page.width - right, bottom: page.height - outer };
  const inked = marks.filter(
    (mark) => mark.item.kind !== 'path' || colorsOf(mark).some((color) => color !== WHITE),
  );
  if (!inked.every((mark) => liesIn(mark, safe))) {
    const { marginMm } = BOOK_DEFAULTS;
    const message = `Ink lies within ${outside} in of the edge or ${gutterFor(count)} in of the binding. Widen the margins to ${marginMm} mm`;
    findings.push(
      error('margins', message, {
        label: 'Widen the margins',
        change: { marginMm: Math.max(marginMm, book.marginMm + 1) },
      }),
    );
  }
  const colors = new Set(marks.flatMap(colorsOf));
  const isFaint = (color: Color) => color !== WHITE && darknessOf(color) < KDP.lightestGray;
  if ([...colors].some(isFaint))
    findings.push(error('ink', 'A gray is under 10%, and may not print. Choose a darker color'));
  const isSmall = ({ item }: Mark) =>
    item.kind === 'text' && item.size < (item.minor ? SMALLEST_LARGE_PRINT_NUMBER : LARGE_PRINT_TYPE) - SLACK;
  if (book.largePrint && page.role === 'puzzle' && marks.some(isSmall)) {
    const message = `The cover says large print, but some type here is under ${LARGE_PRINT_TYPE} pt. Enlarge it, or turn off large print`;
    findings.push(error('type', message, { label: 'Turn off large print', change: { largePrint: false } }));
  }
  if (!isColor(book.paper) && marks.some(({ item }) => item.kind === 'picture')) {
    const fix = { label: 'Use premium color', change: { paper: 'premium-color' as const } };
    findings.push({
      ...error('pictures', 'In black ink, a photo prints in gray. For color, choose a color paper', fix),
      severity: 'warning',
    });
  }
  return findings.map((finding) => ({ ...finding, pages: [page.number] }));
}

function checkCount(book: Book, count: number): Finding[] {
  const { least, most } = pageRange(book);
  const stock = `${trimName(book.trim)} with ${PAPERS[book.paper].name.toLowerCase()}`;
  if (count < least) {
    const message = `The book has ${counted(count, 'page')}, and KDP needs ${least} for ${stock}. Add puzzles for ${least - count} more, or print it at home`;
    return [error('pages', message, { label: 'Print at home instead', change: { printer: 'home' } })];
  }
  if (count > most) {
    const trim = [...TRIM_IDS]
      .reverse()
      .find((other) => pageRange({ ...book, trim: other }).most >= count && !other.startsWith('8.2'));
    const message = `The book has ${count} pages, and KDP takes ${most} for ${stock}. Take out ${counted(count - most, 'page')}${trim ? `, or choose ${trimName(trim)}` : ', or split it into volumes'}`;
    return [error('pages', message, trim && { label: `Use ${trimName(trim)}`, change: { trim } })];
  }
  return count % 2
    ? [
        error('pages', 'The page count is odd. Add a closing page', {
          label: 'Add a closing page',
          change: { closing: '' },
        }),
      ]
    : [];
}

const lettersOn = (marks: Mark[]) =>
  marks.flatMap(({ item }) => (item.kind === 'text' ? item.glyphs.map(({ text }) => text) : [])).join('');
const bare = (text: string) => text.toUpperCase().replace(/\s/g, '');

function checkNaming(book: Book, where: string, marks: Mark[]): Finding[] {
  const letters = bare(lettersOn(marks));
  return (['title', 'author'] as const)
    .filter((field) => !letters.includes(bare(tidyText(book[field]))))
    .map((field) => error('naming', `The ${field} on the ${where} is not the book’s. Type it again`));
}

export function checkCover(book: Book, cover: Page & Pick<Cover, 'spineText'>, count: number): Finding[] {
  const wrap = wrapOf(book, count);
  const marks = marksOf(cover.draw());
  const texts = marks.filter(({ item }) => item.kind === 'text');
  const safe = [wrap.back, wrap.front].map((panel) => shrunk(panel, inches(KDP.coverTextInset)));
  const { spineText } = cover;
  const noSpineText = {
    label: 'Remove the spine text',
    change: { cover: { ...book.cover, spineText: false } },
  };
  // The ground reaches the cover's edge, and may run under the barcode.
  const isGround = ({ left, top, bottom }: Mark) => left <= 0 || top <= 0 || bottom >= wrap.height;
  const findings = [
    ...checkSizes(marks).map((finding) =>
      finding.check === 'pictures' ? { ...finding, fix: removalOfPicture(book) } : finding,
    ),
    Math.abs(cover.width - wrap.width) + Math.abs(cover.height - wrap.height) > SLACK &&
      error('cover', `It is not sized for ${count} pages. Export it again`),
    !texts.every((text) => safe.some((box) => liesIn(text, box))) &&
      error(
        'cover',
        `Text lies within ${KDP.coverTextInset} in of the trim. Shorten it, or choose another layout`,
      ),
    marks.some((mark) => !isGround(mark) && overlaps(mark, wrap.barcode)) &&
      error('cover', 'Something lies under the barcode. Shorten the back text'),
    spineText &&
      count < KDP.spineText.leastPages &&
      error('cover', `Spine text needs ${KDP.spineText.leastPages} pages. Remove it`, noSpineText),
    spineText &&
      (spineText.size < SMALLEST_TYPE ||
        !liesIn(spineText, shrunk(wrap.spine, inches(KDP.spineText.clear)))) &&
      error('cover', 'The spine is too thin for its text. Remove it', noSpineText),
  ];
  return [
    ...findings.flatMap((finding) => (finding ? { ...finding, message: `Cover: ${finding.message}` } : [])),
    ...checkNaming(book, 'cover', texts),
  ];
}

export function* checkInterior(book: Book, pages: readonly BookPage[]): Job<Finding[]> {
  const findings = [
    ...checkCount(book, pages.length),
    ...(['title', 'author'] as const)
      .filter((field) => !tidyText(book[field]))
      .map((field) => error('naming', `The book has no ${field}. Type the one that you will give KDP`)),
  ];
  let [blanks, bytes] = [0, 0];
  for (const page of pages) {
    const marks = marksOf(page.draw());
    findings.push(...checkPage(book, page, marks, pages.length));
    if (page.role === 'title')
      findings.push(
        ...checkNaming(book, 'title page', marks).map((each) => ({ ...each, pages: [page.number] })),
      );
    blanks = marks.length === 0 ? blanks + 1 : 0;
    if (blanks > KDP.blanksInARow) {
      findings.push({
        ...error('pages', `More than ${KDP.blanksInARow} pages in a row are blank. Remove or fill one`),
        pages: [page.number],
      });
    }
    for (const { item } of marks)
      if (item.kind === 'picture')
        bytes += item.width * item.height * (PRINT_DPI / POINTS_PER_INCH) ** 2 * BYTES_A_PIXEL;
    yield page.number / pages.length;
  }
  const megabytes = Math.round(bytes / 1e6);
  if (megabytes > KDP.fileMb)
    findings.push(
      error('file', `The file may reach ${megabytes} MB, and KDP takes ${KDP.fileMb}. Use fewer photos`),
    );
  return findings;
}

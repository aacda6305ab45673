// Each rule is broken in turn, on pages that otherwise pass.
import { beforeAll, expect, test } from 'vitest';
import { finish } from '../core/job';
import { group } from '../page/model';
import { filled, line, rectangle, stroked } from '../page/shapes';
import { fonts } from '../page/testing/fonts';
import { drawText } from '../page/text';
import { describe } from './findings';
import { preflight, proofOf } from './proof';
import { HEAD, made, proved, sudokuBook } from './testing/books';

let sound;
beforeAll(async () => (sound = await sudokuBook(24)));

const text = (size, x, y) => drawText('Stray', { face: fonts('lexend', 'regular'), size }, x, y);
const picture = (pixels, side = 144) =>
  group(100, 100, [
    {
      kind: 'picture',
      width: side,
      height: side,
      photo: { sourceSize: { width: pixels, height: pixels }, crop: null, rotation: 0 },
    },
  ]);
const adding = (page, items) => ({ ...page, draw: () => [...page.draw(), ...items] });
const said = (proof, book = sound.book) =>
  finish(preflight(book, { ...sound.proof, ...proof }))
    .map(describe)
    .join('\n');
const onPage = (number, change, book) =>
  said({ pages: sound.pages.map((page) => (page.number === number ? change(page) : page)) }, book);

test('the book passes as it is', () => expect(sound.findings).toEqual([]));

test.each([
  [
    'the gutter of an odd page',
    5,
    text(10, 25, 300),
    /^Page 5: Ink lies within 0.25 in of the edge or 0.375 in/,
  ],
  ['the gutter of an even page', 6, [filled(rectangle(580, 300, 6, 6))], /^Page 6: Ink lies/],
  ['the outside margin', 5, [filled(rectangle(590, 300, 6, 6))], /^Page 5: Ink lies/],
  ['the top margin', 5, text(10, 300, 20), /^Page 5: Ink lies/],
  ['the least type', 7, text(6.9, 300, 300), /^Page 7: Some type is under 7 pt/],
  ['the thinnest line', 7, [stroked(line(99, 99, 200, 99), 0.7)], /^Page 7: A line is thinner than 0.75 pt/],
  ['the lightest gray', 7, [filled(rectangle(99, 99, 9, 9), '#e8e8e8')], /^Page 7: A gray is under 10%/],
  ['the resolution', 7, [picture(598)], /^Page 7: A picture has 299 dpi/],
  ['color in black ink', 7, [picture(600)], /^Page 7: In black ink, a photo prints in gray/],
])('%s', (_, number, items, message) =>
  expect(onPage(number, (page) => adding(page, items))).toMatch(message),
);

test('ink right up to the margins passes', () => {
  expect(onPage(5, (page) => adding(page, [filled(rectangle(27, 18, 567, 756))]))).toBe('');
});

test('bleed needs larger pages and wider margins', () => {
  expect(said({}, { ...sound.book, bleed: true })).toMatch(/The page is not 8.5×11 in with bleed/);
  const narrow = proved({ ...sound.book, bleed: true, marginMm: 8 });
  const [{ message, fix }] = narrow.findings;
  expect(message).toMatch(/within 0.375 in of the edge/);
  expect(proved({ ...narrow.book, ...fix.change }).findings).toEqual([]);
});

test('large print must be large on every puzzle page', async () => {
  const { findings } = await made(
    `${HEAD}largePrint: true\nsections:\n  - { tool: crossword, largePrint: false, category: food, count: 15 }\n  - { tool: sudoku, count: 20 }`,
  );
  expect(findings.map(describe)).toEqual([expect.stringMatching(/and 11 more: The cover says large print/)]);
});

test('the page count: too few, too many, odd', async () => {
  expect((await sudokuBook(4)).findings.map(describe)).toEqual([
    expect.stringMatching(/has 8 pages, and KDP needs 24 .* Add puzzles for 16 more/),
  ]);
  expect(proved({ ...sound.book, paper: 'standard-color' }).findings[0].message).toMatch(/needs 72/);
  const thick = await sudokuBook(600, 'answers: false', ', kind: sudoku6');
  expect(thick.findings.map(describe)).toEqual([
    expect.stringMatching(/has 604 pages, and KDP takes 590 .* or choose 8×10 in/),
  ]);
  expect(proved({ ...thick.book, ...thick.findings[0].fix.change }).findings).toEqual([]);
  expect(said({ pages: sound.pages.slice(0, -1) })).toMatch(/page count is odd/);
});

test('three blank pages in a row', () => {
  const blanking = (count) =>
    sound.pages.map((page) =>
      page.number >= 8 && page.number < 8 + count ? { ...page, draw: () => [] } : page,
    );
  expect(said({ pages: blanking(2) })).toBe('');
  expect(said({ pages: blanking(3) })).toMatch(/^Page 10: More than 2 pages in a row are blank/);
});

test('the size of the file', () => {
  const pages = sound.pages.map((page) => adding(page, Array(16).fill(picture(3000, 480))));
  expect(said({ pages })).toMatch(/may reach \d+ MB, and KDP takes 650/);
});

test('a title or an author that is missing, or differs', () => {
  expect(proved({ ...sound.book, author: ' ' }).findings.map(describe)).toEqual([
    expect.stringMatching(/has no author/),
  ]);
  const renamed = said({}, { ...sound.book, title: 'Another' });
  expect(renamed).toMatch(/Page 1: The title on the title page/);
  expect(renamed).toMatch(/The title on the cover/);
});

test('each rule of the cover', () => {
  const { cover } = sound;
  const { barcode, front, spine } = cover.wrap;
  expect(said({ cover: { ...cover, width: cover.width + 1 } })).toMatch(
    /^Cover: It is not sized for 30 pages/,
  );
  expect(said({ cover: adding(cover, text(12, front.left + 10, 300)) })).toMatch(
    /^Cover: Text lies within 0.25 in/,
  );
  expect(said({ cover: adding(cover, text(12, barcode.left + 5, barcode.top + 20)) })).toMatch(
    /^Cover: Something lies under the barcode/,
  );
  const onSpine = said({ cover: { ...cover, spineText: { ...spine, size: 8 } } });
  expect(onSpine).toMatch(/Spine text needs 80 pages/);
  expect(onSpine).toMatch(/spine is too thin/);
  const small = { sourceUri: 'a', sourceSize: { width: 600, height: 400 } };
  expect(proved({ ...sound.book, cover: { ...sound.book.cover, picture: small } }).findings).toMatchObject([
    { message: expect.stringMatching(/^Cover: A picture has \d+ dpi/), fix: { label: 'Remove the picture' } },
  ]);
});

test('a wrong, a damaged and a repeated puzzle are each named by their page', () => {
  const [section] = sound.book.sections;
  const [first, second] = section.pieces;
  const [puzzle] = second.payload.puzzles;
  const wrong = {
    ...second.payload,
    puzzles: [{ ...puzzle, givens: puzzle.givens.map((row) => row.map(() => 0)) }],
  };
  const pieces = [
    first,
    { payload: wrong, pack: null },
    { payload: { title: '' }, pack: null },
    first,
    ...section.pieces.slice(4),
  ];
  expect(proved({ ...sound.book, sections: [{ ...section, pieces }] }).findings.map(describe)).toEqual([
    expect.stringMatching(/^Page 5: It is not correct.*more than one solution/),
    expect.stringMatching(/^Page 6: /),
    expect.stringMatching(/^Page 7: This is the same as page 4/),
  ]);
});

test('a dropped word is reported with its page, also at home, where KDP’s rules are not', async () => {
  const { findings } = await made(`${HEAD}printer: home\nsections:\n  - { tool: crossword, lists: a }`, {
    a: 'cat: pet\ntar: goo\nmob: crowd',
  });
  expect(findings).toMatchObject([
    { severity: 'warning', pages: [4], message: expect.stringContaining('did not fit: mob') },
  ]);
});

test('a missing photo is a finding, and is not drawn', async () => {
  const { book } = await made(
    `${HEAD}printer: home\ncover: { picture: b }\nsections:\n  - { tool: photo, photos: a }`,
    { a: { width: 9, height: 9 }, b: { width: 9, height: 9 } },
  );
  const proof = finish(proofOf(book, fonts, () => false));
  expect(finish(preflight(book, proof)).map(describe)).toEqual([
    'Page 3: Source image missing — pick again.',
    'Cover: Source image missing — pick again.',
  ]);
  expect(
    JSON.stringify(
      [...proof.pages, proof.cover].flatMap((page) => page.draw()),
      ['kind', 'items'],
    ),
  ).not.toContain('picture');
});

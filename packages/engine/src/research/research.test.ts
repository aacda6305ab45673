import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../core/errors';
import { metricsOf } from './metrics';
import { newNote } from './note';
import { competitorsIn, csvOf, rowsOfText } from './spreadsheet';
import { competitorFrom } from './typed';

const BOOK = { title: 'A', price: 7, reviews: 0, rating: 0, pages: null };
const metrics = (...books) =>
  metricsOf({ ...newNote('x', 'id', ''), competitors: books.map((book) => ({ ...BOOK, ...book })) });
const read = (text) => competitorsIn(rowsOfText(text));
const typed = (field, text) =>
  competitorFrom({ title: 'A', price: '1', reviews: '1', rating: '', pages: '', [field]: text });

test('the four metrics follow their formulas', () => {
  expect(
    metrics({ price: 5, reviews: 100 }, { price: 7, reviews: 1000 }, { price: 9, reviews: 10 }),
  ).toMatchObject({ avgPrice: 7, avgReviews: 370, score: 57, opportunity: 'Medium' });
  expect(metrics()).toBeNull();
});

// 74 reviews give 39.5 before rounding, and 2,371 give 69.5.
test.each([
  [73, 39, 'High'],
  [74, 40, 'Medium'],
  [2370, 69, 'Medium'],
  [2371, 70, 'Low'],
  [10_000_000, 100, 'Low'],
])('one book with %i reviews scores %i, which is %s', (reviews, score, opportunity) => {
  expect(metrics({ reviews })).toMatchObject({ score, opportunity });
});

test('medians, and averages that leave out what is not known', () => {
  expect(
    metrics(
      { price: 9.99, reviews: 4, rating: 4, pages: 119 },
      { price: 9.99, reviews: 10, rating: 5 },
      { price: 5 },
      { price: 30, reviews: 900 },
    ),
  ).toMatchObject({
    medianPrice: 9.99,
    medianReviews: 7,
    avgRating: 4.5,
    avgPages: 119,
    estimate: { pages: 120, royalty: 2.95 },
  });
  expect(metrics({})).toMatchObject({ avgRating: null, avgPages: null, estimate: null });
});

test.each([
  [
    'price',
    {
      '$7.99': 7.99,
      '7,99 €': 7.99,
      '£ 7': 7,
      'USD 12.5': 12.5,
      '1.299,00': 1299,
      '$1,299.00': 1299,
      '.99': 0.99,
      Free: 0,
    },
  ],
  [
    'reviews',
    {
      '1,204': 1204,
      '1.204': 1204,
      '1\u202f204': 1204,
      '(1,204)': 1204,
      '12,345,678': 12345678,
      '1.2K': 1200,
      '87 ratings': 87,
      '': 0,
    },
  ],
  ['rating', { '4.5': 4.5, '4,5': 4.5, '4.5 out of 5 stars': 4.5, '4/5': 4, '—': 0 }],
  ['pages', { '120 pages': 120, '': null, 'n/a': null }],
])('a %s is read as people type it', (field, cases) => {
  expect(Object.keys(cases).map((text) => typed(field, text).competitor?.[field])).toEqual(
    Object.values(cases),
  );
});

test.each([
  ['price', ['', '-3', '7.999', '5 to 9', 'cheap', '1,2,3', '1e9']],
  ['reviews', ['1.5', '1,20,4', '-1', '2M', 'many']],
  ['rating', ['5.1', '45']],
  ['pages', ['1.5']],
  ['title', [' ']],
])('a %s that is unclear is refused at its field', (field, texts) => {
  expect(texts.map((text) => Object.keys(typed(field, text).faults))).toEqual(texts.map(() => [field]));
});

const TWO = [
  { title: 'Fun: Vol. 1, Easy', price: 7.99, reviews: 1204, rating: 4.5, pages: 120 },
  { title: '100 "Big" Grids', price: 5, reviews: 3, rating: 0, pages: null },
];

test.each([
  'Fun: Vol. 1, Easy\t$7.99\t1,204\t4.5\t120\n100 "Big" Grids\t$5.00\t3\t\t\n',
  'My niche\r\n\r\nASIN,Pages,Book title,Number of ratings,Star rating,List price\r\nB01,120,"Fun: Vol. 1, Easy","1,204",4.5,7.99\r\nB02,,"100 ""Big"" Grids",3,,5',
  'sep=;\nTitle;Price;Reviews;Rating;Pages\nFun: Vol. 1, Easy;7,99 €;1.204;4,5;120\n100 "Big" Grids;5;3;;',
  'Fun: Vol. 1, Easy;7,99;1204;4,5;120\r100 "Big" Grids;5;3',
])('%j gives the same two rows', (text) => expect(read(text).competitors).toEqual(TWO));

test('a bad row is named, and the others are kept', () => {
  expect(read('A,5,1\nB,cheap,2\nC,5,1,204,4.5,120')).toEqual({
    competitors: [{ ...BOOK, price: 5, reviews: 1 }],
    notes: [
      'Line 2, “cheap”: Type a price, such as 7.99.',
      expect.stringMatching(/^Line 3 has more than 5 cells/),
    ],
  });
  expect(() => read('Title,Rating\nA,4')).toThrow('Line 1 has no column for the price');
});

test('a title that looks like a formula is exported as text, and comes back as it was', () => {
  const books = ['=SUM(A1)', '+1 Puzzles', '@home', '-ish', "'=quoted", "'Tis fun", 'Café, "two"'].map(
    (title) => ({ ...BOOK, title }),
  );
  const csv = csvOf(books);
  expect(csv).not.toMatch(/^"?[=+@-]/m);
  expect(read(csv)).toEqual({ competitors: books, notes: [] });
});

test('any text gives rows or a plain message', () => {
  const scraps = fc.constantFrom(...'Title|Price|Reviews|,|;|\t|\n|"|7.99|1,204|€|x|sep=|-| '.split('|'));
  fc.assert(
    fc.property(fc.array(scraps, { maxLength: 40 }), (pieces) => {
      try {
        return read(pieces.join('')).competitors.every(
          ({ price, reviews }) => price >= 0 && Number.isInteger(reviews),
        );
      } catch (error) {
        return error instanceof UserError;
      }
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('a spreadsheet’s errors and its totals are named, and never read as a competitor', () => {
  const text = 'A,#DIV/0!,5,4,90\nB,7,Err:502,4,90\nC,7,5,4,90\nTotal,14,10,,180';
  const { competitors, notes } = competitorsIn(rowsOfText(text));
  expect(competitors).toMatchObject([{ title: 'C' }]);
  expect(notes.map((note) => note.slice(0, 6))).toEqual(['Line 1', 'Line 2', 'Line 4']);
});

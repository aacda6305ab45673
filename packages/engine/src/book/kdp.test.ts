import { expect, test } from 'vitest';
import { coverInches, gutterFor, pageRange } from './kdp';
import { earningsOf, money } from './money';

const BOOK = { trim: '8.5x11', paper: 'white', market: 'us', price: 9.99 };

test('120 white pages at 8.5×11', () => {
  const { spine, width, height } = coverInches(BOOK, 120);
  expect([spine, width, height].map((length) => length.toFixed(4))).toEqual(['0.2702', '17.5202', '11.2500']);
  expect(earningsOf(BOOK, 120)).toEqual({ cost: 3.04, lowestPrice: 6.08, royalty: 2.95 });
  expect(earningsOf({ ...BOOK, price: 9.98 }, 120).royalty).toBe(1.95);
});

test.each([
  [{ trim: '6x9' }, 110, 2.3],
  [{ trim: '6x9' }, 112, 2.34],
  [{ trim: '6.14x9.21', paper: 'cream' }, 24, 2.84],
  [{ paper: 'standard-color' }, 100, 5.02],
  [{ paper: 'premium-color' }, 40, 4.2],
  [{ paper: 'premium-color', trim: '5x8' }, 42, 3.73],
  [{ market: 'uk' }, 200, 3.25],
  [{ market: 'eu', trim: '6x9' }, 100, 2.05],
])('%o with %i pages costs %d', (change, pages, cost) => {
  expect(earningsOf({ ...BOOK, ...change }, pages).cost).toBe(cost);
});

test('the lowest price earns nothing or a cent, and a cent less would lose money', () => {
  for (let pages = 24; pages <= 590; pages += 2) {
    const { lowestPrice, cost } = earningsOf(BOOK, pages);
    const exactly = (price) => price * (price >= 9.99 ? 0.6 : 0.5) - cost;
    expect(exactly(lowestPrice)).toBeGreaterThan(-1e-9);
    expect(exactly(lowestPrice - 0.01)).toBeLessThan(0);
  }
});

test('there are no figures for color outside the US', () => {
  expect(earningsOf({ ...BOOK, paper: 'premium-color', market: 'uk' }, 100)).toBeNull();
  expect(money(-0.5, 'uk')).toBe('−£0.50');
});

test('the gutter steps up after 150, 300, 500 and 700 pages', () => {
  expect([150, 151, 300, 301, 500, 501, 700, 701].map(gutterFor)).toEqual([
    0.375, 0.5, 0.5, 0.625, 0.625, 0.75, 0.75, 0.875,
  ]);
});

test('the page range follows the trim and the paper', () => {
  expect(pageRange({ trim: '6x9', paper: 'cream' })).toEqual({ least: 24, most: 776 });
  expect(pageRange({ trim: '8.5x11', paper: 'standard-color' })).toEqual({ least: 72, most: 590 });
});

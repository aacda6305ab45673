import { expect, test } from 'vitest';
import { verifyCrossword } from './verify';

const place = (text) => {
  const [number, dir, word, row, col] = text.split(' ');
  return { word, dir, number: Number(number), row: Number(row), col: Number(col) };
};
const GOOD = ['1 across CAT 0 0', '1 down COW 0 0', '2 down TEN 0 2', '3 across WIND 2 0'];
function faults(lines, { words = lines.map((line) => place(line).word), unplaced = [], size = 9 } = {}) {
  return verifyCrossword(words, size, { layout: lines.map(place), unplaced }).join(' ');
}

test('a right grid passes', () => expect(faults(GOOD)).toBe(''));

test.each([
  ['letters that clash', [...GOOD.slice(0, 3), '3 across WILD 2 0'], 'does not have 2 down, TEN'],
  ['words side by side', ['1 across CAT 0 0', '1 down COW 0 0', '2 down AN 0 1'], 'No entry is 3 across, ON'],
  ['words end to end', ['1 across CAT 0 0', '1 down COW 0 0', '2 across NAP 0 3'], 'CATNAP'],
  [
    'a word inside another',
    ['1 across CATS 0 0', '1 across CAT 0 0', '1 down COW 0 0'],
    'does not have 1 across, CAT at',
  ],
  ['two pieces', ['1 across CAT 0 0', '2 across DOG 2 0'], 'more than one piece'],
  ['numbers out of order', ['1 across CAT 0 0', '2 down COW 0 0'], 'does not have 2 down'],
  ['a word over the edge', ['1 across CAT 0 7', '1 down COW 0 7'], 'CAT lies outside'],
  ['a word far away', ['1 across CAT 0 0', '1 down COW 0 2000000000'], 'COW lies outside'],
  ['one word', ['1 across CAT 0 0'], 'fewer than two'],
])('it finds %s', (_, lines, fault) => expect(faults(lines)).toContain(fault));

test('it finds a word that is neither placed nor reported, and one that is both', () => {
  const words = ['CAT', 'COW', 'TEN', 'WIND', 'MYTH'];
  expect(faults(GOOD, { words, unplaced: ['MYTH'] })).toBe('');
  expect(faults(GOOD, { words })).toContain('not the words of the list');
  expect(faults(GOOD, { unplaced: ['CAT'] })).toContain('not the words of the list');
});

import { expect, test } from 'vitest';
import { enumeration, givesAway } from './clues';

test.each([
  ['Planet', '(6)'],
  ['Ice cream', '(3,5)'],
  ['X-ray', '(1-3)'],
  ['Jack-o’-lantern', '(4-1-7)'],
  ['Rock ’n’ roll', '(4,1,4)'],
  ['Well -known', '(4-5)'],
  ['Große Straße', '(6,7)'],
])('%s is counted %s', (word, count) => {
  expect(enumeration(word, { language: 'de', keepAccents: false })).toBe(count);
});

test.each([
  ['Cat', 'A CAT, of course', true],
  ['Cat', 'Cats are this', true],
  ['Cat', 'The cat’s whiskers', true],
  ['Café', 'A cafe', true],
  ['Ice cream', 'Ice-cream van’s load', true],
  ['Rain', 'What falls on a rainy day', true],
  ['Planet', 'An exoplanet is one', true],
  ['Rain', 'It rhymes with train', false],
  ['Ant', 'Important antique insect', false],
  ['Ice cream', 'Cream that is like ice', false],
  ['', '', false],
])('%s in “%s”: %s', (word, clue, given) => expect(givesAway({ word, clue })).toBe(given));

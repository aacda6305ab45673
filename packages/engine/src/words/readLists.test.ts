import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readListsFile } from './readListFile';

const shown = ({ lists }) =>
  lists.map(
    ({ title, entries }) =>
      `${title}: ${entries.map(({ word, clue }) => (clue ? `${word}=${clue}` : word)).join('|')}`,
  );
const fromText = async (text) =>
  shown(await readListsFile(Buffer.from(text), { name: 'lists/farm_animals.csv' }));
const TWO = ['Fruit: Apple|Pear|Plum', 'Tools: Hammer|Saw|Drill|Tape measure'];

test.each(['themes-long.csv', 'themes-wide.csv'])('%s is two lists', async (name) => {
  expect(
    shown(await readListsFile(readFileSync(new URL(`fixtures/${name}`, import.meta.url)), { name })),
  ).toEqual(TWO);
});

test.each([
  'My book\n\nWord;Category\nApple;Fruit\nHammer;Tools\nPear;fruit\nSaw;Tools\nPlum;Fruit\nDrill;Tools\nTape measure;Tools',
  'Theme,Word\nFruit,Apple\n,Pear\n,Plum\n,\nTools,Hammer\n,Saw\n,Drill\n,Tape measure',
  'Title,Words\nFruit,"Apple, Pear, Plum"\nTools,"Hammer, Saw, Drill, Tape measure"',
  'Title,Word 1,Word 2,Word 3,Word 4\nFruit,Apple,Pear,Plum,\nTools,Hammer,Saw,Drill,Tape measure',
  'Fruit\t\tTools\r\nApple\t\tHammer\r\nPear\t\tSaw\r\nPlum\t\tDrill\r\n\t\tTape measure\r\n',
  'Fruit\nApple\nPear\nPlum\n\nTools\nHammer\nSaw\nDrill\nTape measure',
  '## Fruit\n- Apple\n- Pear\n- Plum\n\n## Tools\n- Hammer\n- Saw\n- Drill\n- Tape measure',
  'Fruit:\nApple, Pear, Plum\n\nTools:\nHammer, Saw, Drill, Tape measure',
  'Fruit: Apple, Pear, Plum\nTools: Hammer, Saw, Drill, Tape measure',
])('%j is the same two lists', async (text) => expect(await fromText(text)).toEqual(TWO));

test.each([
  ['Theme,Clue,Word\nPets,It purrs,Cat\nSky,It shines,Sun', ['Pets: Cat=It purrs', 'Sky: Sun=It shines']],
  [
    'Pets,Clue,Sky,Clue\nCat,It purrs a great deal,Sun,It shines',
    ['Pets: Cat=It purrs a great deal', 'Sky: Sun=It shines'],
  ],
  ['Cow\nPig\nHen', ['Farm animals: Cow|Pig|Hen']],
  ['Cow – moos\nPig – oinks', ['Farm animals: Cow=moos|Pig=oinks']],
  ['Word,Clue\nCow,moos\nPig,oinks', ['Farm animals: Cow=moos|Pig=oinks']],
  [
    'Cow,It moos in the field\nPig,It oinks in the sty',
    ['Farm animals: Cow=It moos in the field|Pig=It oinks in the sty'],
  ],
  ['', []],
])('%j reads as %j', async (text, lists) => expect(await fromText(text)).toEqual(lists));

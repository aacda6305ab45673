import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../core/errors';
import { HEAD, read } from './testing/books';

const SUDOKU = 'sections:\n  - tool: sudoku\n';

test('only four keys are needed, and JSON reads as YAML does', async () => {
  const book = await read(HEAD + SUDOKU);
  expect(book).toMatchObject({ bleed: false, titlePage: true, answers: true, printer: 'kdp' });
  const json = { title: 'Test Book', author: 'A. Writer', page: '8.5x11', sections: [{ tool: 'sudoku' }] };
  expect(await read(JSON.stringify(json, null, '\t'))).toEqual(book);
});

test.each([
  [' ', '\u00a0'],
  ['\n', '\r'],
])('a recipe reads the same with %j as %j', async (plain, other) => {
  const recipe = `title: Test\nauthor: Writer\npage: 6x9\n${SUDOKU}    count: 3`;
  expect(await read(recipe.replaceAll(plain, other))).toEqual(await read(recipe));
});

test('values are read as people write them', async () => {
  const book = await read(
    'title: 1984\nauthor: No\npage: 6 × 9\nlargePrint: Yes\nsections:\n  - tool: WordSearch\n    packs: Coffee & Tea\n    directions: [horizontal, backwards]\n    lowerCase: on',
  );
  expect(book).toMatchObject({ title: '1984', author: 'No', trim: '6x9', largePrint: true });
  expect(book.sections[0].pieces[0].payload).toMatchObject({
    title: 'Coffee and Tea',
    directions: ['horizontal', 'backwards'],
    upperCase: false,
  });
});

test('two sections of one category take different packs', async () => {
  const { sections } = await read(
    `${HEAD}sections:\n  - { tool: wordsearch, category: food, count: 7 }\n  - { tool: crossword, category: food, count: 7 }`,
  );
  expect(new Set(sections.flatMap(({ pieces }) => pieces.map(({ pack }) => pack))).size).toBe(14);
});

test.each([
  [
    `${HEAD}large_print: true\n${SUDOKU}`,
    'line 4, large_print: There is no such key here. Did you mean “largePrint”?',
  ],
  [
    `${HEAD}${SUDOKU}    dificulty: hard`,
    'line 6, dificulty: There is no such key here. Did you mean “difficulty”?',
  ],
  [`${HEAD}${SUDOKU}    photos: a.jpg`, 'line 6, photos: There is no such key here. Use any of: tool,'],
  [`${HEAD}${SUDOKU}    count: 1001`, 'line 6, count: Use a whole number from 1 to 1000.'],
  [`${HEAD}paper: gold\n${SUDOKU}`, 'line 4, paper: Use one of: white, cream'],
  [`${HEAD}sections:\n  - tool: wordsearch\n    lists: gone.csv`, 'line 6, lists: gone.csv: no such file'],
  [`${HEAD}sections:\n  - tool: wordsearch`, 'line 5: This section is empty. Give it “lists:” or “packs:”.'],
  [`${HEAD}sections:\n  - count: 3`, 'line 5: A section needs a tool'],
  [`${HEAD}sections:\n  - { tool: crossword, packs: [bakng] }`, 'no pack “bakng”. Did you mean “baking”?'],
  [`${HEAD}sections:\n  - { tool: crossword, category: food, count: 99 }`, 'count: There are only 15 lists'],
  [`title: Fun: Part 2\nauthor: A`, 'put quotes round a text that has a colon'],
  [`title: T\n${SUDOKU}`, 'needs “author:” and “page:”'],
  [`${HEAD}subtitle: 猫\n${SUDOKU}`, 'line 4, subtitle: The fonts cannot print'],
  [`${HEAD}cover:\n  backText: 猫\n${SUDOKU}`, 'line 5, backText: The fonts cannot print'],
  ['', 'line 1: Write settings here'],
])('%j is refused: %s', (recipe, message) => expect(read(recipe)).rejects.toThrow(message));

test('one bad list among 100 is named by its file, line and title', async () => {
  const rows = Array.from({ length: 100 }, (_, list) =>
    ['Sun', 'Moon', list === 41 ? 'Apollo 11' : 'Star'].map((word) => `List ${list + 1},${word}`),
  );
  await expect(
    read(`${HEAD}sections:\n  - { tool: wordsearch, lists: a.csv }`, {
      'a.csv': `Theme,Word\n${rows.flat().join('\n')}`,
    }),
  ).rejects.toThrow(/^a.csv, line 127, list “List 42”: “Apollo 11”: Letters only.$/);
});

test('a mangled recipe gives a book or a plain message', async () => {
  const sound = `${HEAD}cover: { layout: band }\nsections:\n  - tool: sudoku\n    count: 3\n  - { tool: wordsearch, packs: [herbs], size: 12 }\n`;
  const scraps = fc.constantFrom(
    ...'\n|:|- |[|]|{|}|*a|&a |!!x |"|#|  |\t|null|? |<<: |9|__proto__: x\n'.split('|'),
    '',
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(sound.length), fc.nat(9), scraps), { maxLength: 3 }),
      async (edits) => {
        const text = edits.reduce(
          (before, [at, cut, scrap]) => before.slice(0, at) + scrap + before.slice(at + cut),
          sound,
        );
        const outcome = await read(text).catch((error) => error);
        expect(
          outcome instanceof UserError || Array.isArray(outcome.sections),
          `${text}\n${outcome.stack}`,
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 1500 },
  );
});

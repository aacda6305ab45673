import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { UserError } from '../core/errors';
import { mergeEntries } from './entries';
import { readList } from './readList';
import { readListFile } from './readListFile';
import { wordFault } from './spelling';

const readFixture = (name) =>
  readListFile(readFileSync(new URL(`fixtures/${name}`, import.meta.url)), { name });
const brief = ({ entries }) => entries.map(({ word, clue }) => (clue ? `${word}=${clue}` : word)).join('|');

const FIVE =
  'Planet=It orbits a star|Ice giant=Neptune, for one|Comet=Icy visitor: it has a tail|X-ray=Light we can’t see|Café=Where astronomers meet';

test.each([
  'clean.txt',
  'numbered-hyphens.txt',
  'bullets-colons.txt',
  'excel-unicode.txt',
  'excel-utf8.csv',
  'excel-windows.csv',
])('%s gives the same five words and clues', async (name) =>
  expect(brief(await readFixture(name))).toBe(FIVE),
);

test('a skipped title and header are mentioned', async () => {
  expect((await readFixture('excel-windows.csv')).notes).toEqual([
    'Passed over the title “Week 3 vocabulary” and the header “Word, Clue”.',
  ]);
});

test('words on one line are five, once each', async () => {
  const { entries } = await readFixture('words-on-one-line.txt');
  expect(brief(mergeEntries([], entries, { language: 'en', keepAccents: true }))).toBe(
    'planet|Ice Giant|comet|X-ray|café',
  );
});

test('a bad line keeps its number, and the others stay', async () => {
  const { entries } = await readFixture('one-bad-line.txt');
  expect(entries.map(({ word, line }) => [line, wordFault(word)])).toEqual([
    [1, undefined],
    [2, 'Letters only'],
    [3, undefined],
  ]);
});

test('a table of several lists is not merged in silence', async () => {
  await expect(readFixture('themes-long.csv')).rejects.toThrow('names 2 lists');
});

test.each([
  ['Answer', 'Answer'],
  ['```text\n- **cat**: a pet\n- **dog**: it barks\n```', 'cat=a pet|dog=it barks'],
  ['Pets\n\ncat – a pet\ndog – it barks', 'cat=a pet|dog=it barks'],
  ['It purrs when glad\tcat\nIt barks\tdog', 'cat=It purrs when glad|dog=It barks'],
  ['Word,Clue\ncat,a\tpet\ndog,it barks', 'cat=a pet|dog=it barks'],
  ['cat, dog', 'cat|dog'],
  ['cat, dog; owl\nbee', 'cat|dog|owl|bee'],
  ['cat\tdog\towl', 'cat|dog|owl'],
  ['"cat", "dog", "owl"', 'cat|dog|owl'],
  ['T-REX\nIce cream', 'T-REX|Ice cream'],
  ['cat\ndog\nowl\nword\nbee', 'cat|dog|owl|word|bee'],
  ['1.\tcat\n2)dog\n- owl\n* bee', 'cat|dog|owl|bee'],
  ['Planet\tBig, round, far', 'Planet=Big, round, far'],
  ['cat = a pet\ndog\nowl—a bird', 'cat=a pet|dog|owl=a bird'],
  ['sep=;\nWord;Clue\ncat;A pet, often', 'cat=A pet, often'],
  ['Word,Clue\ncat,A pet, often', 'cat=A pet, often'],
  ['1,cat,It purrs when it is glad\n2,dog,It barks', 'cat=It purrs when it is glad|dog=It barks'],
  ['Mars\t"Red" planet\nVenus\tHot one', 'Mars="Red" planet|Venus=Hot one'],
  ['Term,Page,Definition\ncat,4,"A pet\nthat purrs"', 'cat=A pet that purrs'],
  ['\u200bcat\u00a0\r\n\r\n  dog', 'cat|dog'],
])('%j reads as %s', (text, expected) => expect(brief(readList(text))).toBe(expected));

test('an unclosed quote is reported, not allowed to swallow the rest', () => {
  expect(() => readList('cat,pet\ndog,"barks\nowl,bird')).toThrow('line 2 is never closed');
});

test('another code page is read when it is named', async () => {
  const bytes = Uint8Array.of(0xe6, 0xf3, 0xea);
  expect(brief(await readListFile(bytes, { name: 'a.txt', encoding: 'windows-1251' }))).toBe('жук');
  await expect(readListFile(bytes, { name: 'a.txt', encoding: 'klingon' })).rejects.toThrow('not supported');
});

test('a workbook gives its words, clues and row numbers', async () => {
  const { entries } = await readFixture('list.xlsx');
  expect(entries).toEqual([
    { word: 'Café', clue: 'Hot, black', line: 2 },
    { word: 'Tea', clue: 'Green', line: 4 },
  ]);
});

test('a workbook’s other sheets are mentioned', async () => {
  const parts = unzipSync(readFileSync(new URL('fixtures/list.xlsx', import.meta.url)));
  const double = (path, element, change) =>
    (parts[path] = strToU8(strFromU8(parts[path]).replace(element, (one) => one + change(one))));
  double('xl/workbook.xml', /<sheet .*?>/, (one) => one.replace('Words', 'More').replaceAll('1', '2'));
  double('xl/_rels/workbook.xml.rels', /<Relationship .*?>/, (one) =>
    one.replace('rId1', 'rId2').replace('sheet1', 'sheet2'),
  );
  parts['xl/worksheets/sheet2.xml'] = parts['xl/worksheets/sheet1.xml'];
  const { entries, notes } = await readListFile(zipSync(parts), { name: 'two.xlsx' });
  expect([entries.length, notes.at(-1)]).toEqual([2, 'Passed over the sheet “More”.']);
});

test('a stray cell in a workbook’s far corner is named, not built', async () => {
  const parts = unzipSync(readFileSync(new URL('fixtures/list.xlsx', import.meta.url)));
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = strToU8(
    strFromU8(parts[sheet]).replace('"4"', '"1048576"').replace('A4', 'A1048576').replace('B4', 'XFD1048576'),
  );
  await expect(readListFile(zipSync(parts), { name: 'far.xlsx' })).rejects.toThrow('as far as cell');
});

test('what is no list, or too large, is refused', async () => {
  const bomb = zipSync({ 'xl/workbook.xml': new Uint8Array(41 * 2 ** 20) }, { level: 1 });
  await expect(readListFile(bomb, { name: 'a.xlsx' })).rejects.toThrow('unpacks to over');
  await expect(readListFile(strToU8('PK\u0003'), { name: 'a.xlsx' })).rejects.toThrow('cannot be read');
  await expect(readListFile(Uint8Array.of(137, 80, 78, 71, 0, 0, 0, 13), { name: 'a.png' })).rejects.toThrow(
    'not a list',
  );
  expect(() => readList('cat\n'.repeat(20_001))).toThrow('up to 20000 lines');
});

test('any text gives a list or a plain message', () => {
  const pieces = fc.constantFrom(
    'cat',
    'Word',
    'Clue',
    'Theme',
    '"',
    ',',
    ';',
    '\t',
    '\n',
    ' - ',
    ':',
    '1.',
    ' ',
    'é',
    'sep=',
    '•',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 30, size: 'max' }), (parts) => {
      let list;
      try {
        list = readList(parts.join(''));
      } catch (error) {
        return error instanceof UserError;
      }
      return list.entries.every(({ word, clue, line }) => word && typeof clue === 'string' && line > 0);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

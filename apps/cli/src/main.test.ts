// Runs the built command.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gridIn, inkShare, largestDifference, readPdf } from '@puzzle-book/engine/export/testing/readPdf';
import { PNG } from 'pngjs';
import { beforeEach, expect, test } from 'vitest';
import { at, run } from './testing/command';

const png = (name) => PNG.sync.read(readFileSync(at(name)));

beforeEach(() => writeFileSync(at('list.txt'), 'Planet\nIce giant\nComet\nCafé\nЖук'));

test('a puzzle and its answer on 6×9 are two pages, with fonts embedded, the title as typed and no metadata', () => {
  const title = 'Tj) \\ <b> ${x} & “q”';
  expect(run('wordsearch list.txt --page 6x9 -o a.pdf --title', title).status).toBe(0);
  const pdf = readPdf(at('a.pdf'));
  expect(pdf.sizes).toEqual([
    [432, 648],
    [432, 648],
  ]);
  expect(pdf.text(1).replace(/ +/g, ' ')).toContain(title);
  expect(pdf.text(1)).toMatch(/Café[^]*Жук/);
  expect(pdf.fonts.length).toBeGreaterThan(1);
  for (const font of pdf.fonts) expect(font).toMatch(/yes +yes +yes/);
  expect(pdf.info).not.toMatch(/Producer|Creat/);
  expect(inkShare(pdf.image(1, 72))).toBeGreaterThan(0.02);
});

test.each(['classic', 'bold', 'rounded', 'minimal'])(
  'the %s PDF, rendered, matches the PNG of the same page',
  (theme) => {
    for (const name of ['a.pdf', 'a.png'])
      run(`wordsearch list.txt --seed 3 --title Sky --theme ${theme} -o ${name}`);
    const pdf = readPdf(at('a.pdf'));
    for (const page of [1, 2])
      expect(largestDifference(pdf.image(page, 300), png(`a-${page}.png`), 300)).toBeLessThan(0.04);
    // The measure does tell pages apart.
    expect(largestDifference(pdf.image(1, 300), png('a-2.png'), 300)).toBeGreaterThan(0.1);
  },
);

test('an A4 PNG has its nearest pixel size, and carries its dpi', () => {
  run('wordsearch list.txt --page a4 --solutions none -o a.png');
  const bytes = readFileSync(at('a.png'));
  expect(png('a.png')).toMatchObject({ width: 2480, height: 3508 });
  expect(bytes.readUInt32BE(bytes.indexOf('pHYs') + 4)).toBe(11811);
});

test('a project prints again with the same grid, restyled, and its answers apart', () => {
  run('wordsearch list.txt --size 10 --directions horizontal,vertical -o p.json');
  const { tool, payload } = JSON.parse(readFileSync(at('p.json'), 'utf8'));
  expect([tool, payload.directions, payload.unplaced]).toEqual([
    'wordsearch',
    ['horizontal', 'vertical'],
    [],
  ]);
  expect(run('export p.json --theme minimal --landscape --solutions separate').status).toBe(0);
  expect(
    gridIn(
      readPdf(at('p.pdf'))
        .text(1)
        .replace(/ {2,}[^\s]\p{Ll}.*$/gmu, ''),
      10,
    ),
  ).toEqual(payload.grid.map((row) => row.join('')));
  expect(readPdf(at('p-answers.pdf')).sizes).toEqual([[792, 612]]);
});

test('without -o, a file of the same name is left alone', () => {
  writeFileSync(at('list.pdf'), 'older');
  expect(run('wordsearch list.txt').stderr).toContain('Wrote list-2.pdf');
  expect(readFileSync(at('list.pdf'), 'utf8')).toBe('older');
});

test('words that do not fit are a warning, not a failure', () => {
  writeFileSync(
    at('list.txt'),
    'Apartments Background Calculator Dictionary Everything Friendship Generation Helicopter Importance Journalist Kingfisher'.replaceAll(
      ' ',
      '\n',
    ),
  );
  const { status, stderr, stdout } = run('wordsearch list.txt --size 10 --directions horizontal');
  expect([status, stdout]).toEqual([0, '']);
  expect(stderr).toMatch(/warning: 1 word did not fit: \w{10}\. Use 12×12/);
});

test.each([
  ['wordsearch bad.txt --size 10 -o a.pdf', 'bad.txt, line 2, “Apollo 11”: Letters only'],
  ['wordsearch bad.txt --size 10 -o a.pdf', 'line 3, “Extraordinary”: Longer than the grid'],
  ['wordsearch nothing.txt -o a.pdf', 'nothing.txt: no such file'],
  ['wordsearch list.txt --size 11 -o a.pdf', 'Use one of: 10, 12'],
  ['wordsearch list.txt --margin 4 -o a.pdf', 'from 5 to 30'],
  ['wordsearch list.txt --title 猫 -o a.pdf', '--title: The fonts cannot print'],
  ['wordsearch list.txt --size 25 --large-print --page 6x9 -o a.pdf', 'turn off large print'],
  ['wordsearch list.txt --solutions separate -o a.pdf', 'a-answers.pdf: That is a folder'],
  ['wordsearch list.txt -o missing/a.pdf', 'no such file'],
  ['wordsearch list.txt -o a.docx', 'must end in'],
  ['export list.txt -o a.pdf', 'list.txt: It is damaged, or is not a project file'],
  ['wordserach', 'There is no command'],
])('%s says “%s”, and leaves the folder as it was', (line, message) => {
  writeFileSync(at('bad.txt'), 'Planet\nApollo 11\nExtraordinary\nComet');
  writeFileSync(at('a.pdf'), 'older');
  mkdirSync(at('a-answers.pdf'));
  const before = readdirSync(at());
  const { status, stderr } = run(line);
  expect(status).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toMatch(/\n +at /);
  expect([readdirSync(at()), readFileSync(at('a.pdf'), 'utf8')]).toEqual([before, 'older']);
});

const CLUES = join(import.meta.dirname, '../../../examples/solar-system.txt');
const project = (name) => JSON.parse(readFileSync(at(name), 'utf8'));

test('a crossword’s versions are one PDF, and their keys another', () => {
  const flags = '--versions 3 --solutions separate --word-bank --instructions --language es -o a.pdf';
  expect(run(`crossword ${flags}`, CLUES)).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('15 of 15'),
  });
  const [pdf, keys] = ['a.pdf', 'a-answers.pdf'].map((name) => readPdf(at(name)));
  expect([pdf.sizes.length, keys.sizes.length]).toEqual([3, 1]);
  expect(pdf.text(3)).toMatch(/Resuelve las pistas[^]*Horizontales[^]*Banco de palabras/);
  expect(keys.text(1)).toMatch(/Versión A[^]*Versión B[^]*Versión C/);
  expect(inkShare(keys.image(1, 72))).toBeGreaterThan(0.02);
});

test('a crossword names the words that it left out, the flags to try, and the line that lacks a clue', () => {
  const { status, stderr } = run('crossword --size 9 -o a.json', CLUES);
  expect(status).toBe(0);
  expect(stderr).toMatch(/words did not fit: .*--size auto.*--long-search/);
  expect(project('a.json')).toMatchObject({ tool: 'crossword', payload: { gridSize: 9 } });
  expect(run('crossword list.txt -o b.pdf')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('list.txt, line 2, “Ice giant”: Add a clue'),
  });
  expect(readdirSync(at()).sort()).toEqual(['a.json', 'list.txt']);
});

test('one word puzzle’s project is the list for another', () => {
  run('crossword --title Sky --language fr -o a.json', CLUES);
  run('wordsearch a.json --list-clues -o b.json');
  run('crossword b.json --theme bold -o c.json');
  const [a, b, c] = ['a', 'b', 'c'].map((name) => project(`${name}.json`).payload);
  expect(b).toMatchObject({
    title: 'Sky',
    language: 'fr',
    keepAccents: false,
    listClues: true,
    unplaced: [],
  });
  expect(c).toMatchObject({ entries: a.entries, title: 'Sky', theme: 'bold' });
});

test('sudoku are printed six to a page with their levels, and their answers twelve', () => {
  expect(run('sudoku --difficulty mixed --count 12 --per-page 6 --seed 4 -o a.json').status).toBe(0);
  expect(run('export a.json -o a.pdf').status).toBe(0);
  const pdf = readPdf(at('a.pdf'));
  const { tool, payload } = project('a.json');
  expect([tool, pdf.sizes.length]).toEqual(['number', 3]);
  expect(pdf.text(1)).toMatch(/No\. 1 +Easy[^]*No\. 6 +Medium/);
  expect(pdf.text(3)).toMatch(/No\. 12 +Expert/);
  expect(pdf.text(3).replaceAll(' ', '')).toContain(payload.puzzles[11].solution[8].join(''));
  expect(inkShare(pdf.image(1, 72))).toBeGreaterThan(0.02);
});

test('a level is refused for 4×4, which has only one', () => {
  expect(run('sudoku --kind sudoku4 --difficulty hard')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('one level'),
  });
  expect(run('sudoku --kind sudoku4').stderr).toContain('Wrote sudoku.pdf (4 puzzles');
});

const COFFEE = join(import.meta.dirname, '../../../examples/coffee.jpg');

test.each([
  ['coloring --style clean', 0],
  ['coloring --style classic --no-remove-fill', 2],
  ['photo --filter sepia --brightness -20 --sharpen 50 --rotate 90 --flip --crop 10,0,60,100 --text Hi', 1],
])('the PDF of “%s” matches its PNG, and its SVG has %i images', (line, images) => {
  run(`${line} --page 6x9 -o a.json`, COFFEE);
  for (const name of ['a.pdf', 'a.png', 'a.svg'])
    expect(run(`export a.json --dpi 150 -o ${name}`).status).toBe(0);
  const pdf = readPdf(at('a.pdf'));
  expect(pdf.sizes).toEqual([[432, 648]]);
  expect(inkShare(pdf.image(1, 72))).toBeGreaterThan(0.02);
  expect(largestDifference(pdf.image(1, 150), png('a.png'), 150)).toBeLessThan(0.13);
  expect(readFileSync(at('a.svg'), 'utf8').split('<image ')).toHaveLength(images + 1);
  expect(readFileSync(at('a.pdf'), 'latin1').split('/Subtype /Image')).toHaveLength(images + 1);
});

test('a photo that prints under 300 dpi gets a warning, and a file that is no photo an error', () => {
  expect(run('photo -o a.pdf', COFFEE)).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('prints at 82 dpi'),
  });
  expect(run('coloring list.txt -o b.pdf')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('list.txt: This file is not a picture'),
  });
});

test('a project file cannot make the command read another file as its photo', () => {
  run('photo -o a.json', COFFEE);
  const record = project('a.json');
  writeFileSync(
    at('b.json'),
    JSON.stringify({ ...record, payload: { ...record.payload, sourceUri: COFFEE } }),
  );
  expect(run('export b.json -o b.pdf')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Source image missing'),
  });
});

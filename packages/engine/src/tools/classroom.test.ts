// What every word puzzle offers a class.
import { describe, expect, test } from 'vitest';
import { finish } from '../core/job';
import { walk } from '../page/model';
import { DEFAULT_PAGE_SETUP } from '../page/setup';
import { fonts } from '../page/testing/fonts';
import { printFaults, textOf } from '../page/testing/inspect';
import { crosswordTool } from './crossword/tool';
import { makePuzzle, pagesOf, withSettings } from './make';
import { TOOLS } from './registry';
import { problemsOf } from './validation';
import { versionsOf } from './versions';
import { wordSearchTool } from './wordsearch/tool';
import { carriedOver, isWordTool } from './wordTool';

const ENTRIES = crosswordTool.example.entries.slice(0, 8);
const WORD_TOOLS = TOOLS.filter(isWordTool);

describe.each(WORD_TOOLS)('$name', (tool) => {
  const settingsOf = (settings, entries = ENTRIES) => ({
    ...tool.defaults,
    ...tool.withEntries(entries),
    listClues: true,
    ...settings,
  });
  const make = (settings, entries) => finish(makePuzzle(tool, settingsOf(settings, entries)));
  const print = (payload, setup) => pagesOf(tool, payload, { ...DEFAULT_PAGE_SETUP, ...setup }, fonts);
  const firstPage = (payload) => textOf(print(payload).pages[0]).replace(/\s+/g, ' ');
  const made = make({});
  const hasClues = tool.showsClues(made);

  test('30 versions are all different, and each key is that of its own version', () => {
    const puzzle = make({ versions: 30 });
    const { pages, answerPages } = print(puzzle, { solutionPlacement: 'separate' });
    const names = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', 'AA', 'AB', 'AC', 'AD'];
    expect(tool.report(puzzle)).toMatchObject({
      summary: expect.stringContaining('8 of 8 words placed in 30 versions'),
      warnings: [],
    });
    expect(pages.map((page) => /VERSION (\w+)/.exec(textOf(page))[1])).toEqual(names);
    expect([...pages, ...answerPages].flatMap((page) => printFaults(page, 15))).toEqual([]);

    const lettersOf = (text) =>
      text
        .split('\n')
        .filter((line) => /^[A-Z]+$/.test(line) && line !== 'ANSWERS')
        .join(' ');
    const keys = answerPages
      .flatMap((page) =>
        textOf(page)
          .split(/Version \w+/)
          .slice(1),
      )
      .map(lettersOf);
    const alone = versionsOf(puzzle).map(
      (version) => print({ ...version, versions: 1, otherVersions: [] }).pages[1],
    );
    expect(keys).toEqual(alone.map((page) => lettersOf(textOf(page))));
    expect(new Set(pages.map((page, at) => textOf(page).replace(/VERSION \w+/, '') + keys[at])).size).toBe(
      30,
    );
  });

  test('a fault in a later version stops the print', () => {
    const puzzle = make({ versions: 2 });
    expect(() =>
      print({ ...puzzle, otherVersions: [{ ...puzzle.otherVersions[0], unplaced: ['X'] }] }),
    ).toThrow('Version B');
    expect(() => print({ ...puzzle, otherVersions: [] })).toThrow('not 2 versions');
  });

  test.runIf(hasClues)('the answers show only in a word bank, in alphabetical order', () => {
    expect(firstPage(made)).toContain('The red planet');
    expect(firstPage(made)).not.toContain('Mars');
    expect(firstPage({ ...made, wordBank: true })).toContain('Word bank Earth Jupiter Mars Mercury');
  });

  test('starter letters add to the puzzle page, and not to the key', () => {
    const marks = (payload) =>
      print(payload).pages.map((page) => {
        let count = 0;
        walk(page.draw(), (item) => (count += item.glyphs?.length ?? item.path.verbs.split('M').length - 1));
        return count;
      });
    const [[plain, plainKey], [helped, helpedKey]] = [made, { ...made, starterLetters: true }].map(marks);
    expect(helped - plain).toBeGreaterThanOrEqual(5);
    expect(helped - plain).toBeLessThanOrEqual(8);
    expect(helpedKey).toBe(plainKey);
  });

  test('instructions are the standard ones or the user’s, and must be printable', () => {
    const standard = tool.standardInstructions(made);
    expect(firstPage(made)).not.toContain(standard);
    expect(firstPage({ ...made, instructions: '' })).toContain(standard);
    expect(firstPage({ ...made, instructions: 'Work in pairs.' })).toContain('Work in pairs.');
    expect(problemsOf(tool, { ...made, instructions: '猫' })).toMatchObject([{ path: 'instructions' }]);
  });

  test.each([
    ['es', 'Nombre Fecha VERSIÓN A', 'Banco de palabras'],
    ['fr', 'Nom Date VERSION A', 'Banque de mots'],
    ['de', 'Name Datum VERSION A', 'Wortspeicher'],
  ])('a worksheet in %s has its own labels', (language, heading, bank) => {
    const worksheet = make({ language, nameLine: true, instructions: '', wordBank: true, versions: 2 });
    const text = firstPage(worksheet);
    expect([text.includes(heading), text.includes(bank)]).toEqual([true, hasClues]);
    expect(text).toContain(tool.standardInstructions(worksheet));
    expect(text).not.toContain(tool.standardInstructions(made));
    expect(text).not.toMatch(/Across|Down|Word bank|Solve/);
  });

  test.runIf(hasClues)('a clue that contains its answer is a warning', () => {
    const entries = [{ word: 'Mercury', clue: 'Mercury is near the Sun' }, ...ENTRIES.slice(1)];
    const edited = withSettings(tool, made, tool.withEntries(entries));
    expect(tool.report(edited).warnings).toMatchObject([
      { message: 'The clue contains its own answer: Mercury' },
    ]);
  });

  test.each(WORD_TOOLS.filter((other) => other !== tool))(
    'its list, look and class carry over to $name',
    (other) => {
      const entries = [...ENTRIES, { word: 'Interplanetary space', clue: 'Emptiness' }];
      const kept = { title: 'Sky', theme: 'bold', language: 'fr', keepAccents: false, versions: 2 };
      const carried = carriedOver(
        tool,
        settingsOf({ ...kept, instructions: 'Only for this kind' }, entries),
        other,
      );
      expect(other.entriesOf(carried)).toEqual(entries);
      expect(carried).toMatchObject({ ...kept, instructions: '' });
      expect(finish(makePuzzle(other, carried)).unplaced).toEqual([]);
    },
  );
});

test('a list too short for its versions says that some are the same', () => {
  const entries = [
    { word: 'Cat', clue: 'Pet' },
    { word: 'Cow', clue: 'It moos' },
  ];
  const puzzle = finish(makePuzzle(crosswordTool, { ...crosswordTool.defaults, entries, versions: 3 }));
  expect(crosswordTool.report(puzzle).warnings[0].message).toContain('only 2 different grids');
});

test('a word search needs clues only when it lists them', () => {
  const payload = { ...wordSearchTool.defaults, words: ['Cat', 'Cow', 'Owl'], clues: ['Pet', '猫'] };
  expect(problemsOf(wordSearchTool, payload)).toEqual([]);
  expect(problemsOf(wordSearchTool, { ...payload, listClues: true })).toMatchObject([
    { path: 'clues[1]' },
    { path: 'clues[2]', message: 'Add a clue' },
  ]);
});

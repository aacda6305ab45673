import { expect, test } from 'vitest';
import { finish } from '../../core/job';
import { createRandom } from '../../core/random';
import { DEFAULT_PAGE_SETUP } from '../../page/setup';
import { fonts } from '../../page/testing/fonts';
import { textOf } from '../../page/testing/inspect';
import { PACKS } from '../../words/packs/all';
import { wordsFrom } from '../../words/packs/pack';
import { makePuzzle, pagesOf } from '../make';
import { exampleList } from '../wordsAndClues';
import { countFillings } from './countFillings';
import { fillInTool as tool } from './tool';

const make = (settings) => finish(makePuzzle(tool, { ...tool.defaults, ...settings }));

function expectJustEnough({ layout, starters }) {
  expect(countFillings(layout, starters)).toBe(1);
  for (const spared of starters)
    expect(
      countFillings(
        layout,
        starters.filter((each) => each !== spared),
      ),
    ).toBe(2);
}

test('500 seeds have one solution, and no starter to spare', () => {
  let leftOut = 0;
  for (let seed = 0; seed < 500; seed++) {
    const made = make({
      ...tool.withEntries(wordsFrom(PACKS[seed % PACKS.length], { words: 20, longest: 10 }, seed)),
      seed,
    });
    expectJustEnough(made);
    leftOut += made.unplaced.length;
  }
  expect(leftOut).toBeLessThan(50);
});

test('words that differ by one letter need starters', () => {
  for (let seed = 0; seed < 30; seed++) {
    const made = make({ ...exampleList('Cat,Bat,Hat,Rat,Mat,Tar,Tab,Tan,Art,Ant'), seed });
    expect(made.starters.length).toBeGreaterThan(0);
    expectJustEnough(made);
    expect(tool.verify({ ...made, starters: made.starters.slice(1) }, 'stored')).toEqual([
      'The words fit the grid in more than one way.',
    ]);
  }
});

test('50 short words from three letters, the worst case, still end in one solution', () => {
  const random = createRandom(1);
  const words = new Set();
  while (words.size < 50) words.add(Array.from({ length: 4 }, () => 'ABC'[random.below(3)]).join(''));
  const { layout, starters } = make(exampleList([...words].join()));
  expect(countFillings(layout, starters)).toBe(1);
});

test('the words are listed by length', () => {
  const made = make({ ...exampleList('Trowel,Rose,Hose,Spade'), language: 'es' });
  expect(textOf(pagesOf(tool, made, DEFAULT_PAGE_SETUP, fonts).pages[0])).toContain(
    '4 letras\nHOSE\nROSE\n5 letras\nSPADE\n6 letras\nTROWEL',
  );
});

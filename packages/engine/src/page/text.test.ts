import fc from 'fast-check';
import { expect, test } from 'vitest';
import { firstUnprintable } from '../core/printable';
import { balanceColumns } from './columns';
import { FALLBACK_FAMILY, FAMILY_IDS } from './families';
import { fonts } from './testing/fonts';
import { drawText, measure, wrap } from './text';

const style = { face: fonts('libre-baskerville', 'regular'), size: 10 };

const printable = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code)).filter(
  (each) => !firstUnprintable(each),
);

test('the fallback font draws every character that is called printable', () => {
  expect(printable.length).toBeGreaterThan(2000);
  for (const weight of ['regular', 'bold']) {
    expect(printable.filter((each) => !fonts(FALLBACK_FAMILY, weight).glyph(each))).toEqual([]);
  }
});

test('text is kerned as fontkit kerns the whole word', () => {
  const { advanceWidth } = style.face.font.layout('AVATAR');
  expect(measure('AVATAR', style)).toBeCloseTo(advanceWidth / 100);
  // Enough pairs that the later ones are read a row at a time.
  for (const word of 'Wavy Today Yawns Quartz Jovial Fjord Lynx Pack My Box With Five Dozen Liquor Jugs Sphinx Of Black Vow Try Favor Avow Weary Yoke Table Kvetch Crwth Glyph Zebra Umbra Ready Noisy Heavy Gravy Every Diary'.split(
    ' ',
  )) {
    expect(measure(word, style), word).toBeCloseTo(
      style.face.font.layout(word, { liga: false }).advanceWidth / 100,
    );
  }
  expect(measure('AV', style)).toBeLessThan(measure('A', style) + measure('V', style));
});

test('every printable character can be set after a letter, in every font', () => {
  for (const family of FAMILY_IDS) {
    const face = fonts(family, 'regular');
    const widths = printable.map((each) => measure(`o${each}T`, { face, size: 10 }));
    expect(printable.filter((_, at) => !(widths[at] > 5))).toEqual([]);
  }
});

test('a word that the font lacks is set whole in the fallback', () => {
  const runs = drawText('Hello Жук', style, 0, 0);
  expect(runs.map(({ face }) => face.name)).toEqual(['LibreBaskerville_400Regular', 'NotoSans_400Regular']);
});

test('a character that no font has is refused, not left blank', () => {
  expect(() => drawText('Hi 😀', style, 0, 0)).toThrow('cannot print “😀”');
});

test('wrapped lines fit, and lose no letter', () => {
  const words = fc.array(fc.stringMatching(/^[A-Za-z]{1,30}$/), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(words, fc.integer({ min: 20, max: 300 }), (list, width) => {
      const lines = wrap(list.join(' '), style, width);
      expect(lines.join('').replaceAll(' ', '')).toBe(list.join(''));
      expect(Math.max(...lines.map((line) => measure(line, style)))).toBeLessThan(width + 0.01);
    }),
    { seed: 1 },
  );
});

test('columns differ by one row at most', () => {
  const rows = Array(17).fill({ height: 12 });
  expect(balanceColumns(rows, 4).map((column) => column.length)).toEqual([5, 4, 4, 4]);
});

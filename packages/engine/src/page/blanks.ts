// Rows of short rules to write letters on, as in a cryptogram.
import { chunks } from '../core/chunks';
import { drawCells } from './cells';
import { BLACK, group, type Item, type Path } from './model';
import type { Line } from './prose';
import { HAIRLINE, joined, line, stroked } from './shapes';
import type { Style } from './style';

export interface Blank {
  /** Written on the rule already. */
  given?: string;
  /** Printed under the rule. */
  code?: string;
  /** Punctuation, which stands in its place without a rule. */
  sign?: string;
}

// In ems.
export const BLANK_PITCH = 1.3;
export const WORD_GAP = 1.25;
const WRITING_HEIGHT = 1.55;
const CODE_HEIGHT = 1.5;

/** A word is broken only if it is wider than a whole row. */
export function blankRows(
  words: readonly Blank[][],
  size: number,
  width: number,
  style: Style,
  share = 0,
): Line[] {
  const cell = BLANK_PITCH * size;
  const rows: { x: number; word: Blank[] }[][] = [];
  let used = Infinity;
  for (const word of words.flatMap((each) => chunks(each, Math.max(1, Math.floor(width / cell))))) {
    const x = used + WORD_GAP * size;
    const fits = x + word.length * cell <= width;
    if (!fits) rows.push([]);
    rows[rows.length - 1].push({ x: fits ? x : 0, word });
    used = (fits ? x : 0) + word.length * cell;
  }
  const all = words.flat();
  const covering = (weight: 'bold' | 'regular') =>
    style[weight].covering(all.map(({ given = '', code = '', sign = '' }) => given + code + sign).join(''));
  const hasCodes = all.some(({ code }) => code);
  const rule = WRITING_HEIGHT * size;

  function draw(row: (typeof rows)[number]): Item[] {
    const last = row[row.length - 1];
    const shift = (width - last.x - last.word.length * cell) * share;
    const rules: Path[] = [];
    const letters = row.flatMap(({ x, word }) => {
      word.forEach(
        ({ sign }, at) => sign || rules.push(line(x + (at + 0.1) * cell, rule, x + (at + 0.9) * cell, rule)),
      );
      const written = (texts: string[], weight: 'bold' | 'regular', baseline: number) =>
        group(
          x,
          baseline - cell / 2,
          drawCells([texts], { face: covering(weight), size, cell, color: BLACK, body: 0 }),
        );
      return [
        written(
          word.map(({ given, sign }) => given ?? (hasCodes ? '' : (sign ?? ''))),
          'bold',
          rule - size * 0.3,
        ),
        written(
          word.map(({ code, sign }) => code ?? (hasCodes ? (sign ?? '') : '')),
          style.theme.gridWeight,
          rule + size * 1.08,
        ),
      ];
    });
    const weight = Math.max(HAIRLINE, style.theme.ruling.thin);
    return [
      group(
        shift,
        0,
        rules.length > 0
          ? [...letters, stroked(joined(rules), weight, { round: style.theme.rounding > 0 })]
          : letters,
      ),
    ];
  }

  return rows.map((row) => ({
    height: rule + (hasCodes ? CODE_HEIGHT : 0.2) * size,
    keepWithNext: false,
    draw: () => draw(row),
  }));
}

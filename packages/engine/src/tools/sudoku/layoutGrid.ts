import { drawCells } from '../../page/cells';
import type { Figure } from '../../page/figure';
import { BLACK, group, type Item, type Path } from '../../page/model';
import { filled, joined, line, rectangle, stroked } from '../../page/shapes';
import { SMALLEST_TYPE, type Style } from '../../page/style';
import { frameDepth, scaled } from '../../page/themes';
import type { Geometry } from './geometry';

/** The height of a digit, as a share of its cell: where there is room to choose, and at most. */
const DIGIT_HEIGHT = { easy: 0.46, tight: 0.6 };
const LARGEST_CELL = 110;
const GIVEN_GRAY = '#dedede';
const ANSWER_LINE_GRAY = '#8c8c8c';
/** The least weight of a box's line, in those of a cell's. Boxes must show at a glance. */
const BOX_LINE = { puzzle: 2.7, answer: 1.7 };

/** The straight runs of cell edges that do, or do not, part two boxes. */
function rules({ size, boxes }: Geometry, betweenBoxes: boolean, cell: number): Path {
  const boxOf: number[] = [];
  boxes.forEach((box, index) => box.forEach((each) => (boxOf[each] = index)));
  const paths: Path[] = [];
  for (const [stepAcross, stepAlong] of [
    [size, 1],
    [1, size],
  ]) {
    for (let across = 1; across < size; across++) {
      for (let along = 0, from = 0; along <= size; along++) {
        const after = across * stepAcross + along * stepAlong;
        if (along < size && (boxOf[after] !== boxOf[after - stepAcross]) === betweenBoxes) continue;
        const [at, start, end] = [across * cell, from * cell, along * cell];
        if (along > from) paths.push(stepAlong === 1 ? line(start, at, end, at) : line(at, start, at, end));
        from = along + 1;
      }
    }
  }
  return joined(paths);
}

/** With a `solution` it is the answer, in which the givens are bold and shaded. */
export function gridFigure(
  geometry: Geometry,
  givens: number[][],
  solution: number[][] | null,
  style: Style,
): Figure {
  const { size } = geometry;
  const { theme } = style;
  const face = style[solution ? 'bold' : theme.gridWeight];
  const smallest = solution ? SMALLEST_TYPE : style.smallestType;
  const leastInner = (size * smallest * face.capHeight) / DIGIT_HEIGHT.tight;

  function draw(width: number): Item[] {
    const inset = theme.frameInside(width);
    const cell = (width - 2 * inset) / size;
    const thin = scaled(theme.ruling.thin, width);
    const type = {
      face,
      cell,
      color: BLACK,
      body: face.capHeight,
      size: Math.max(smallest, (cell * DIGIT_HEIGHT.easy) / face.capHeight),
    };
    const digits = (rows: number[][], given: boolean) =>
      rows.map((cells, row) =>
        cells.map((digit, col) => (givens[row][col] > 0 === given ? String(digit) : '')),
      );
    const gap = cell * 0.16 * theme.rounding;
    const side = cell - 2 * gap;
    const shades = (solution ? givens : []).flatMap((cells, row) =>
      cells.flatMap((digit, col) =>
        digit ? [rectangle(col * cell + gap, row * cell + gap, side, side, side * theme.rounding)] : [],
      ),
    );
    return [
      group(inset, inset, [
        ...(solution ? [filled(joined(shades), GIVEN_GRAY)] : []),
        stroked(rules(geometry, false, cell), thin, {
          color: solution ? ANSWER_LINE_GRAY : theme.ruling.tint,
        }),
        stroked(
          rules(geometry, true, cell),
          Math.max(BOX_LINE[solution ? 'answer' : 'puzzle'] * thin, scaled(theme.ruling.thick, width)),
        ),
        ...drawCells(digits(givens, true), type),
        ...drawCells(digits(solution ?? [], false), { ...type, face: style.regular }),
      ]),
      ...theme.frame(width, width),
    ];
  }

  return {
    aspect: 1,
    minWidth: leastInner + 2 * frameDepth(leastInner * 1.1),
    maxWidth: LARGEST_CELL * size,
    draw,
  };
}

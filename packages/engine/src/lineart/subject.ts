// A guess at where a photo's subject is: near the middle, in colors that its rim does not have.
import type { Lab } from './color';
import { blurred, type Extent, type Plane } from './plane';

const CELL = 10;
/** Colors this far apart count as half alike. */
const ALIKE = 11;
/** A color is background once it is like this share of the rim. */
const COMMON = 0.04;
/** Of the guess, the share that goes by place alone. */
const BY_PLACE = 0.35;

/** From 0 for background to 1 for subject. `lab` is blurred. */
export function subjectOf(lab: Lab, { width, height }: Extent): Plane {
  const small = { width: Math.ceil(width / CELL), height: Math.ceil(height / CELL) };
  const cells = Array.from({ length: small.width * small.height }, (_, at) => {
    const [col, row] = [at % small.width, Math.floor(at / small.width)];
    const pixel =
      Math.min(height - 1, row * CELL + CELL / 2) * width + Math.min(width - 1, col * CELL + CELL / 2);
    const [x, y] = [(2 * col + 1) / small.width - 1, (2 * row + 1) / small.height - 1];
    // Subjects often stand on the bottom edge, so its middle is no part of the rim.
    const onRim =
      row === 0 || col === 0 || col === small.width - 1 || (row === small.height - 1 && x * x > 0.4);
    return {
      l: lab[0][pixel],
      a: lab[1][pixel],
      b: lab[2][pixel],
      central: Math.exp(-1.3 * (x * x + y * y)),
      onRim,
    };
  });
  const rim = cells.filter(({ onRim }, at) => onRim && (at + Math.floor(at / small.width)) % 2 === 0);
  const guesses = Float32Array.from(cells, ({ l, a, b, central }) => {
    let likeness = 0;
    for (let at = 0; at < rim.length; at++) {
      const other = rim[at];
      const apart =
        ((l - other.l) * (l - other.l) + (a - other.a) * (a - other.a) + (b - other.b) * (b - other.b)) /
        (ALIKE * ALIKE);
      likeness += 1 / (1 + apart * apart * apart);
    }
    const rare = 1 / (1 + likeness / rim.length / COMMON);
    return BY_PLACE * central + (1 - BY_PLACE) * rare * Math.sqrt(central);
  });
  const smooth = blurred(guesses, small, 1, 1);
  const most = Math.max(0.4, ...smooth);
  const subject = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const row = Math.floor(y / CELL) * small.width;
    for (let col = 0; col < small.width; col++) {
      subject.fill(
        smooth[row + col] / most,
        y * width + col * CELL,
        y * width + Math.min(width, (col + 1) * CELL),
      );
    }
  }
  return subject;
}

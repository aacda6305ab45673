// The direction in which a picture's strokes run, and the lines that follow it.
import type { Extent, Plane } from './plane';

/** Samples each way, and the pixels between them. */
const FLOW_STEPS = 4;
const FLOW_STRIDE = 1.5;
/** In units of lightness. Fainter pixels are not worth following. */
const FAINTEST_LINE = 1;

export interface Flow {
  /** The unit direction along which the picture changes least. */
  x: Plane;
  y: Plane;
  /** The change in that direction: nothing along a clean edge, and much in foliage. */
  disorder: Plane;
}

export function tensorOf(lightness: Plane, { width }: Extent): Plane[] {
  const [xx, xy, yy] = [0, 1, 2].map(() => new Float32Array(lightness.length));
  for (let row = width; row < lightness.length - width; row += width) {
    for (let at = row + 1; at < row + width - 1; at++) {
      const x = (lightness[at + 1] - lightness[at - 1]) / 2;
      const y = (lightness[at + width] - lightness[at - width]) / 2;
      xx[at] = x * x;
      xy[at] = x * y;
      yy[at] = y * y;
    }
  }
  return [xx, xy, yy];
}

/** Writes over the tensor's planes. */
export function flowOf([xx, xy, yy]: Plane[]): Flow {
  const { sqrt } = Math;
  for (let at = 0; at < xx.length; at++) {
    const e = xx[at];
    const f = xy[at];
    const g = yy[at];
    const least = (e + g - sqrt((e - g) * (e - g) + 4 * f * f)) / 2;
    const x = e > g ? f : least - g;
    const y = e > g ? least - e : f;
    const length = sqrt(x * x + y * y) || 1;
    xx[at] = x / length;
    xy[at] = y / length;
    yy[at] = least > 0 ? sqrt(least) : 0;
  }
  return { x: xx, y: xy, disorder: yy };
}

/** Averages darkness along the flow (Kang, Lee and Chui, 2007), which keeps lines and cancels specks. */
export function followLines(
  darkness: Plane,
  flow: Flow,
  { width, height }: Extent,
  lines: Plane,
  fromRow: number,
  toRow: number,
) {
  const { x: flowX, y: flowY } = flow;
  for (let row = fromRow; row < toRow; row++) {
    for (let col = 0, pixel = row * width; col < width; col++, pixel++) {
      let sum = darkness[pixel];
      if (sum < FAINTEST_LINE) continue;
      let weights = 1;
      for (let sign = -FLOW_STRIDE; sign <= FLOW_STRIDE; sign += 2 * FLOW_STRIDE) {
        let dx = sign * flowX[pixel];
        let dy = sign * flowY[pixel];
        let x = col + 0.5;
        let y = row + 0.5;
        for (let weight = 1; (weight -= 1 / (FLOW_STEPS + 1)) > 0.01;) {
          x += dx;
          y += dy;
          if (x < 0 || y < 0 || x >= width || y >= height) break;
          const at = (y | 0) * width + (x | 0);
          sum += weight * darkness[at];
          weights += weight;
          const nextX = flowX[at];
          const nextY = flowY[at];
          const stride = nextX * dx + nextY * dy < 0 ? -FLOW_STRIDE : FLOW_STRIDE;
          dx = stride * nextX;
          dy = stride * nextY;
        }
      }
      if (sum > 0) lines[pixel] = sum / weights;
    }
  }
}

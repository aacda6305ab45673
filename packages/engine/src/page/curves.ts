import type { Path } from './model';

/** A smooth curve through a flat list of x, y pairs. It is closed if it ends where it starts. */
export function curveThrough(line: readonly number[]): Path {
  const last = line.length - 2;
  const closed = last > 4 && line[0] === line[last] && line[1] === line[last + 1];
  function tangentAt(at: number): [number, number] {
    const before = at > 0 ? at - 2 : closed ? last - 2 : at;
    const after = at < last ? at + 2 : closed ? 2 : at;
    const [x, y] = [line[after] - line[before], line[after + 1] - line[before + 1]];
    const length = Math.sqrt(x * x + y * y) || 1;
    return [x / length, y / length];
  }
  const points = line.slice(0, 2);
  for (let at = 0; at < last; at += 2) {
    const [x, y, nextX, nextY] = line.slice(at, at + 4);
    const [outX, outY] = tangentAt(at);
    const [inX, inY] = tangentAt(at + 2);
    const reach = Math.sqrt((nextX - x) * (nextX - x) + (nextY - y) * (nextY - y)) / 3;
    points.push(x + outX * reach, y + outY * reach, nextX - inX * reach, nextY - inY * reach, nextX, nextY);
  }
  return { verbs: `M${'C'.repeat(last / 2)}${closed ? 'Z' : ''}`, points };
}

import { millimeters } from '../../core/units';
import { walk } from '../model';

/** Each text run on a page, with its text, size and the ink box of each glyph. */
export function runsOf(page) {
  const runs = [];
  walk(page.draw(), (item, x, y) => {
    if (item.kind !== 'text') return;
    const boxes = item.glyphs.flatMap((glyph, at) => {
      const pen = x + item.x + item.offsets[at] * item.size;
      const [left, right] = [glyph.left, glyph.right].map((em) => pen + em * item.size);
      const [top, bottom] = [glyph.top, glyph.bottom].map((em) => y + item.y - em * item.size);
      return right > left ? [{ left, right, top, bottom }] : [];
    });
    runs.push({
      text: item.glyphs.map(({ text }) => text).join(''),
      size: item.size,
      face: item.face.name,
      boxes,
    });
  });
  return runs;
}

export const textOf = (page) =>
  runsOf(page)
    .map(({ text }) => text)
    .join('\n');

const around = (boxes) => ({
  left: Math.min(...boxes.map(({ left }) => left)),
  right: Math.max(...boxes.map(({ right }) => right)),
  top: Math.min(...boxes.map(({ top }) => top)),
  bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
});

const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Whatever on the page is outside the margins, overlaps, or is too small or thin to print. */
export function printFaults(page, marginMm) {
  const faults = [];
  const margin = millimeters(marginMm) - 1e-6;
  const outside = ({ left, right, top, bottom }) =>
    Math.min(left, top, page.width - right, page.height - bottom) < margin;
  const runs = runsOf(page)
    .filter(({ boxes }) => boxes.length > 0)
    .map((run) => ({ ...run, box: around(run.boxes) }));
  const edges = [];
  walk(page.draw(), (item, x, y) => {
    if (item.kind !== 'path' || item.path.points.length === 0) return;
    const reach = (item.stroke?.width ?? 0) / 2;
    const { points } = item.path;
    const corners = points.flatMap((value, at) =>
      at % 2
        ? []
        : [
            {
              left: x + value - reach,
              right: x + value + reach,
              top: y + points[at + 1] - reach,
              bottom: y + points[at + 1] + reach,
            },
          ],
    );
    const box = around(corners);
    // A single shape, such as a frame, has no text across its edge.
    if (item.path.verbs.lastIndexOf('M') === 0) edges.push(box);
    // A thick line's flat end does not reach as far as this box.
    if (outside({ ...box, left: box.left + Math.min(reach, 0.4), right: box.right - Math.min(reach, 0.4) }))
      faults.push('a path is outside the margins');
    if (item.stroke && item.stroke.width < 0.75) faults.push('a line is too thin');
  });
  runs.forEach((run, at) => {
    const { box } = run;
    if (outside(box)) faults.push(`“${run.text}” is outside the margins`);
    if (run.size < 7) faults.push(`“${run.text}” is ${run.size} pt`);
    const within = (edge) =>
      box.left > edge.left && box.right < edge.right && box.top > edge.top && box.bottom < edge.bottom;
    if (edges.some((edge) => !within(edge) && run.boxes.some((glyph) => overlap(edge, glyph))))
      faults.push(`“${run.text}” crosses a line`);
    for (const other of runs.slice(0, at)) {
      if (overlap(box, other.box) && run.boxes.some((a) => other.boxes.some((b) => overlap(a, b)))) {
        faults.push(`“${run.text}” overlaps “${other.text}”`);
      }
    }
  });
  return faults;
}

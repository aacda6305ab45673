// PDFs as Poppler and qpdf see them.
import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';

const tool = (program, args) => execFileSync(program, args, { maxBuffer: 1 << 28 });

export function readPdf(path) {
  tool('qpdf', ['--check', path]);
  const info = tool('pdfinfo', ['-l', '9999', path]).toString();
  return {
    info,
    sizes: [...info.matchAll(/size: +([\d.]+) x ([\d.]+) pts/g)].map(([, width, height]) => [
      Number(width),
      Number(height),
    ]),
    fonts: tool('pdffonts', [path]).toString().trim().split('\n').slice(2),
    text: (page) => tool('pdftotext', ['-layout', '-f', page, '-l', page, path, '-']).toString(),
    image: (page, dpi) => PNG.sync.read(tool('pdftoppm', ['-png', '-r', dpi, '-f', page, '-l', page, path])),
  };
}

/** How dark each square of `side` pixels is, from 0 to 1. */
function inkMap(
  { width, height, data },
  side,
  columns = Math.floor(width / side),
  rows = Math.floor(height / side),
) {
  return Array.from({ length: columns * rows }, (_, square) => {
    let ink = 0;
    for (let at = 0; at < side * side; at++) {
      const [x, y] = [
        (square % columns) * side + (at % side),
        Math.floor(square / columns) * side + Math.floor(at / side),
      ];
      ink += 255 - data[4 * (y * width + x)];
    }
    return ink / 255 / side / side;
  });
}

export const inkShare = (image) => inkMap(image, 10).reduce((sum, ink, _, all) => sum + ink / all.length, 0);

/** The largest difference in darkness between two pictures of a page, over squares of a sixth of an inch. */
export function largestDifference(first, second, dpi) {
  const side = dpi / 6;
  const [columns, rows] = ['width', 'height'].map((edge) =>
    Math.floor(Math.min(first[edge], second[edge]) / side),
  );
  const [a, b] = [first, second].map((image) => inkMap(image, side, columns, rows));
  return Math.max(...a.map((ink, at) => Math.abs(ink - b[at])));
}

/** The rows of a word search, from a page's text. */
export const gridIn = (text, size) =>
  text
    .split('\n')
    .map((line) => line.replaceAll(' ', ''))
    .filter((line) => new RegExp(`^\\p{Lu}{${size}}$`, 'u').test(line));

/** In inches, from each edge of a rendered page to its nearest ink. `null` for a blank page. */
export function marginsOf({ width, height, data }, dpi) {
  let [left, top, right, bottom] = [width, height, -1, -1];
  for (let at = 0; at < width * height; at++) {
    if (data[4 * at] > 245) continue;
    const [x, y] = [at % width, Math.floor(at / width)];
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), y];
  }
  return right < 0
    ? null
    : {
        left: left / dpi,
        top: top / dpi,
        right: (width - 1 - right) / dpi,
        bottom: (height - 1 - bottom) / dpi,
      };
}

/** The sizes of type on some pages, each with its texts. */
export function typeSizesIn(path, first, last) {
  const xml = tool('pdftohtml', [
    '-xml',
    '-stdout',
    '-i',
    '-zoom',
    '1',
    '-f',
    first,
    '-l',
    last,
    path,
  ]).toString();
  const sizes = new Map(
    [...xml.matchAll(/<fontspec id="(\d+)" size="(\d+)"/g)].map(([, id, size]) => [id, Number(size)]),
  );
  return [...xml.matchAll(/<text [^>]*font="(\d+)">(.*?)<\/text>/g)].map(([, id, text]) => ({
    size: sizes.get(id),
    text: text.replace(/<.*?>/g, ''),
  }));
}

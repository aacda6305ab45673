import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { finish } from '../core/job';
import { lend } from '../export/skia';
import { createSkiaPainter } from '../export/skiaPainter';
import { graphics, pngOf } from '../export/testing/skia';
import { encodeRecord } from '../library/format';
import { decodeProject, newProject } from '../library/project';
import { rasterOf } from '../lineart/testing/shapes';
import { FAMILY_IDS } from '../page/families';
import { group, walk } from '../page/model';
import { plateOf } from '../page/pictures';
import { DEFAULT_PAGE_SETUP } from '../page/setup';
import { fonts } from '../page/testing/fonts';
import { printFaults, runsOf } from '../page/testing/inspect';
import { STYLE_IDS, STYLES } from './coloring/settings';
import { coloringTool } from './coloring/tool';
import { inSource, touchOf } from './coloring/touchUp';
import { makePuzzle, pagesOf, withSettings } from './make';
import { NEW_TEXT } from './photo/settings';
import { enhancement } from './photo/tone';
import { photoTool } from './photo/tool';
import { shapeFault } from './validation';

const painter = createSkiaPainter(graphics);

function hold(sourceUri, raster) {
  painter.hold(sourceUri, pngOf(raster));
  return { sourceUri, sourceSize: { width: raster.width, height: raster.height } };
}
painter.hold('coffee', readFileSync(new URL('../../../../examples/coffee.jpg', import.meta.url)));
const COFFEE = { sourceUri: 'coffee', sourceSize: { width: 600, height: 400 } };

const make = (tool, settings) =>
  finish(makePuzzle(tool, { ...tool.defaults, ...COFFEE, ...settings }, painter));
const pagesFor = (tool, payload) => pagesOf(tool, payload, DEFAULT_PAGE_SETUP, fonts).pages;

/** The picture's colors, as rows of red, green and blue. */
function look(tool, payload, side = 200) {
  const pixels = lend(
    painter.imageOf(plateOf(pagesFor(tool, payload)[0]), { width: side, height: side }),
    (image) => image.readPixels(),
  );
  const at = (x, y) => [
    ...pixels.subarray(4 * (Math.floor(y * side) * side + Math.floor(x * side))).slice(0, 3),
  ];
  function ink(left = 0, top = 0, right = 1, bottom = 1) {
    let sum = 0;
    for (let y = Math.floor(top * side); y < bottom * side; y++) {
      for (let x = Math.floor(left * side); x < right * side; x++)
        sum += 1 - pixels[4 * (y * side + x)] / 255;
    }
    return sum / side / side;
  }
  const differenceFrom = (other) =>
    pixels.reduce((sum, value, index) => sum + Math.abs(value - other.pixels[index]), 0) / 765 / side / side;
  return { at, ink, pixels, differenceFrom };
}

describe.each([photoTool, coloringTool])('$name', (tool) => {
  const made = make(tool, { title: 'Coffee break' });

  test('it is one page inside the margins, with no answers, and comes back the same from storage', () => {
    const project = newProject(tool, 'id', '2027-01-01T00:00:00.000Z', made);
    expect(pagesFor(tool, made).map((page) => printFaults(page, 15))).toEqual([[]]);
    expect(pagesFor(tool, tool.defaults)).toHaveLength(1);
    expect(decodeProject(encodeRecord(project))).toEqual(project);
  });

  test('a payload that lacks any field, or has one of the wrong type, is refused', () => {
    for (const field of Object.keys(made)) {
      for (const value of [undefined, { wrong: true }, [null]]) {
        expect(shapeFault(tool.schema, { ...made, [field]: value }), field).toBeDefined();
      }
    }
  });
});

describe('the photo editor', () => {
  const RUST = [160, 100, 60];
  const patches = hold(
    'patches',
    rasterOf(90, 90, (x, y) => (x < 0.5 && y < 0.5 ? RUST : x < 0.5 ? 200 : 90)),
  );
  const shown = (settings) => look(photoTool, make(photoTool, { ...patches, ...settings })).at;

  test.each([
    [{}, RUST],
    [{ brightness: 50 }, [211, 151, 111]],
    [{ contrast: 100 }, [192, 72, 0]],
    [{ saturation: -100 }, [113, 113, 113]],
    [{ saturation: 100 }, [207, 87, 7]],
    [{ filter: 'grayscale' }, [113, 113, 113]],
    [{ filter: 'sepia' }, [129, 110, 84]],
    [{ sharpen: 100 }, RUST],
  ])('%j makes a flat patch %j', (settings, color) => {
    shown(settings)(0.25, 0.25).forEach((channel, at) =>
      expect(Math.abs(channel - color[at])).toBeLessThanOrEqual(3),
    );
  });

  test('sharpening deepens both sides of an edge, more as it rises', () => {
    const steps = [0, 40, 100]
      .map((sharpen) => shown({ sharpen }))
      .map((at) => at(0.485, 0.75)[0] - at(0.51, 0.75)[0]);
    expect(steps[1]).toBeGreaterThan(steps[0] + 10);
    expect(steps[2]).toBeGreaterThan(steps[1] + 10);
  });

  test.each([
    [{ rotation: 90 }, [0.75, 0.25]],
    [{ rotation: 270 }, [0.25, 0.75]],
    [{ flipH: true }, [0.75, 0.25]],
    [{ rotation: 90, flipH: true }, [0.25, 0.25]],
    [{ crop: { x: 0, y: 0, w: 0.55, h: 0.55 } }, [0.8, 0.8]],
  ])('%j brings the top left to %j', (settings, place) => expect(shown(settings)(...place)).toEqual(RUST));

  test('Auto enhance spreads a dull photo’s tones without burning them out', async () => {
    const dull = make(
      photoTool,
      hold(
        'dull',
        rasterOf(90, 90, (x) => 50 + 100 * x),
      ),
    );
    const { at } = look(photoTool, { ...dull, ...(await enhancement(dull, painter)) });
    const [dark, light] = [at(0.02, 0.5)[0], at(0.98, 0.5)[0]];
    expect(light - dark).toBeGreaterThan(140);
    expect([dark > 0, light < 255]).toEqual([true, true]);
  });

  test.each(FAMILY_IDS)('a long, large text in %s stays on the picture, wherever it is put', (font) => {
    for (const place of [0, 1]) {
      const texts = [
        {
          ...NEW_TEXT,
          font,
          size: 30,
          x: place,
          y: place,
          text: 'Émile’s jiggly Donaudampfschiff '.repeat(6),
        },
      ];
      const plate = plateOf(pagesFor(photoTool, make(photoTool, { texts }))[0]);
      expect(runsOf(plate).length).toBeGreaterThan(1);
      expect(printFaults(plate, 0)).toEqual([]);
    }
  });

  test('it warns under 300 dpi, and not at it', () => {
    const warningsAt = (width) =>
      photoTool.printWarnings(pagesFor(photoTool, make(photoTool, { sourceSize: { width, height: 1000 } })));
    expect([2180, 2190].map(warningsAt)).toEqual([[expect.stringContaining('299 dpi')], []]);
  });
});

describe.each(STYLE_IDS)('a coloring page in the %s style', (style) => {
  const { threshold } = STYLES[style];
  const made = make(coloringTool, { style, threshold });
  const shown = (settings) => look(coloringTool, withSettings(coloringTool, made, settings), 400);
  const { ink } = shown({});

  test('a lower threshold gives more lines, and another detail other lines', { timeout: 120_000 }, () => {
    const madeWith = (settings) =>
      look(coloringTool, make(coloringTool, { style, threshold, ...settings }), 400);
    expect(madeWith({ threshold: threshold * 0.6 }).ink()).toBeGreaterThan(ink() * 1.05);
    for (const detail of ['low', 'high'])
      expect(madeWith({ detail }).differenceFrom(shown({}))).toBeGreaterThan(0.01);
  });

  test('each line width draws more ink than the last, without converting again', { timeout: 120_000 }, () => {
    const inks = [1, 2, 3, 4, 5, 6, 7, 8].map((lineWidth) => shown({ lineWidth }).ink());
    expect(withSettings(coloringTool, made, { lineWidth: 8 }).art).toBe(made.art);
    inks.slice(1).forEach((each, at) => expect(each).toBeGreaterThan(inks[at] * 1.02));
  });

  test('the shading guide and the frame add ink', () => {
    expect(shown({ removeFill: false }).ink()).toBeGreaterThan(ink() + 0.05);
    expect(shown({ frame: true }).ink(0, 0, 1, 0.01)).toBeGreaterThan(ink(0, 0, 1, 0.01));
  });

  test('a rub clears its path, a later line is drawn on it, and a loop drops what lies outside', () => {
    const rub = touchOf(made, 'rub', [0, 0.5, 1, 0.5], 0.05);
    const band = [0, 0.45, 1, 0.55];
    expect(ink(...band)).toBeGreaterThan(0.002);
    expect(shown({ touches: [rub] }).ink(...band)).toBeLessThan(0.0001);
    expect(shown({ touches: [rub] }).ink(0, 0, 1, 0.4) / ink(0, 0, 1, 0.4)).toBeGreaterThan(0.97);
    expect(shown({ touches: [rub, touchOf(made, 'draw', [0.1, 0.5, 0.9, 0.5], 0)] }).at(0.5, 0.5)).toEqual([
      0, 0, 0,
    ]);
    for (const loop of [
      [0, 0, 0.5, 0, 0.5, 1, 0, 1],
      [0, 1, 0.5, 1, 0.5, 0, 0, 0],
    ]) {
      const looped = shown({ loop: inSource(made, loop) });
      expect(looped.ink(0.52, 0, 1, 1)).toBeLessThan(0.0001);
      expect(looped.ink(0.02, 0.02, 0.4, 0.98) / ink(0.02, 0.02, 0.4, 0.98)).toBeGreaterThan(0.9);
    }
  });
});

test('a touch stays on its subject through a turn and a crop', () => {
  const touches = [touchOf({ ...coloringTool.defaults, ...COFFEE }, 'rub', [0, 0.2, 1, 0.2], 0.04)];
  const framing = { style: 'classic', threshold: 10, rotation: 90, crop: { x: 0, y: 0, w: 1, h: 0.5 } };
  const [plain, rubbed] = [[], touches].map((some) =>
    look(coloringTool, make(coloringTool, { ...framing, touches: some })).ink(0.52, 0, 0.68, 1),
  );
  expect([plain > 0.01, rubbed]).toEqual([true, 0]);
});

test('a black shape on a transparent PNG is outlined, in a line of 0.75 pt a pixel', () => {
  const shape = hold(
    'shape',
    rasterOf(300, 300, (x, y) => [0, 0, 0, Math.hypot(x - 0.5, y - 0.5) < 0.3 ? 255 : 0]),
  );
  const made = make(coloringTool, { ...shape, lineWidth: 4 });
  const items = [];
  walk(pagesFor(coloringTool, made)[0].draw(), (item) => items.push(item));
  expect(items).toMatchObject([
    { kind: 'path', path: { verbs: expect.stringMatching(/^MC+Z$/) }, stroke: { width: 3 } },
  ]);
  expect(look(coloringTool, made).at(0.5, 0.5)).toEqual([255, 255, 255]);
});

test.each(STYLE_IDS)('a blank photo in the %s style gets a message, and no page', (style) => {
  expect(() =>
    make(coloringTool, {
      style,
      ...hold(
        'blank',
        rasterOf(40, 30, () => 200),
      ),
    }),
  ).toThrow('No lines were found');
});

test('damaged lines are not printed', () => {
  const payload = { ...coloringTool.defaults, ...COFFEE, art: { width: 9, height: 9, packed: '!' } };
  expect(() => pagesFor(coloringTool, payload)).toThrow('damaged');
});

test('a close-up of a photo is painted, though the whole at that size could not be', () => {
  const plate = plateOf(pagesFor(photoTool, make(photoTool, {}))[0]);
  const middle = {
    width: 1,
    height: 1,
    draw: () => [group(-plate.width / 2, -plate.height * 0.4, plate.draw())],
  };
  const pixels = lend(painter.imageOf(middle, { width: 400, height: 400 }), (image) => image.readPixels());
  const expected = look(photoTool, make(photoTool, {})).at(0.5, 0.4);
  expect([...pixels.slice(0, 3)]).toEqual(expected.map((value) => expect.closeTo(value, -1.5)));
});

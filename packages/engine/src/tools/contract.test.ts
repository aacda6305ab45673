// What the library, the app and the command rely on in every tool.
import { describe, expect, test } from 'vitest';
import { finish } from '../core/job';
import { encodeRecord } from '../library/format';
import { decodeProject, newProject } from '../library/project';
import { FAMILY_IDS } from '../page/families';
import { DEFAULT_PAGE_SETUP } from '../page/setup';
import { fonts } from '../page/testing/fonts';
import { printFaults, textOf } from '../page/testing/inspect';
import { THEME_IDS } from '../page/themes';
import { makePuzzle, pagesOf, withSettings } from './make';
import { isPictureTool } from './pictureTool';
import { TOOLS } from './registry';
import { problemsOf, shapeFault } from './validation';

// Those that start from a photo are in pictureTool.test.ts.
describe.each(TOOLS.filter((tool) => !isPictureTool(tool)))('$name', (tool) => {
  const example = { ...tool.defaults, ...tool.example };
  const make = (settings) => finish(makePuzzle(tool, { ...example, ...settings }));
  const made = make({ seed: 7 });
  const pages = (payload) => pagesOf(tool, payload, DEFAULT_PAGE_SETUP, fonts).pages;

  test('its defaults can be saved, and shown as an empty page', () => {
    expect(shapeFault(tool.schema, tool.defaults)).toBeUndefined();
    expect(problemsOf(tool, tool.defaults).filter(({ unfinished }) => !unfinished)).toEqual([]);
    expect(tool.isGenerated(tool.defaults)).toBe(false);
    expect(pages(tool.defaults).flatMap((page) => printFaults(page, 15))).toEqual([]);
  });

  test('a seed gives one puzzle, and another seed another', () => {
    expect(make({ seed: 7 })).toEqual(made);
    expect({ ...make({ seed: 8 }), seed: 7 }).not.toEqual(made);
    expect(tool.report(made).warnings).toEqual([]);
  });

  test('generating changes no setting that the user chose, and `blank` takes the puzzle away', () => {
    expect(made).toMatchObject(tool.example);
    expect(tool.recipe(made)).toEqual(tool.recipe(example));
    expect(tool.isGenerated(made)).toBe(true);
    expect(tool.isGenerated({ ...made, ...tool.blank })).toBe(false);
    expect(finish(makePuzzle(tool, { ...made, ...tool.blank }))).toEqual(made);
  });

  test('a stored puzzle comes back the same', () => {
    const project = newProject(tool, 'id', '2027-01-01T00:00:00.000Z', made);
    expect(decodeProject(encodeRecord(project))).toEqual(project);
  });

  test('restyling keeps the puzzle', () => {
    const style = { title: 'Other', theme: 'bold', font: 'fredoka', nameLine: true, largePrint: true };
    expect(withSettings(tool, made, style)).toEqual({ ...made, ...style });
  });

  test('it prints cleanly in every theme and font, with its title and its answers', () => {
    for (const theme of THEME_IDS) {
      for (const font of FAMILY_IDS) {
        const printed = pages({ ...made, theme, font, nameLine: true, title: 'Égal jig' });
        expect(
          printed.flatMap((page) => printFaults(page, 15)),
          `${theme} ${font}`,
        ).toEqual([]);
        expect(textOf(printed[0])).toMatch(/Égal jig/i);
        expect(textOf(printed.at(-1))).toContain('ANSWERS');
      }
    }
  });

  test('a payload that lacks any field, or has one of the wrong type, is refused', () => {
    for (const field of Object.keys(made)) {
      for (const value of [undefined, { wrong: true }, [null]]) {
        expect(shapeFault(tool.schema, { ...made, [field]: value }), field).toBeDefined();
      }
    }
  });

  test('a title that cannot be printed is a problem at its field', () => {
    for (const title of ['猫', 'x'.repeat(61)])
      expect(problemsOf(tool, { ...example, title })).toMatchObject([{ path: 'title' }]);
  });
});

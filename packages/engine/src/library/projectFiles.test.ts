import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { UserError } from '../core/errors';
import { decodeProject } from './project';
import { fixture, pagesIn } from './testing/stored';

const records = Object.entries(fixture('format-2')).filter(([path]) => path.startsWith('projects/'));
const ODD_VALUES = [null, -1, 0, 0.5, 1e9, '', 'x', '猫', true, [], [[]], [null], {}, undefined];

function pathsIn(value, path = []) {
  const keys =
    value && typeof value === 'object' ? Object.keys(value).slice(0, Array.isArray(value) ? 2 : 99) : [];
  return [path, ...keys.flatMap((key) => pathsIn(value[key], [...path, key]))];
}

test.each(records)('%s, with any field mangled, prints or is refused with a plain message', (_, text) => {
  const paths = pathsIn(JSON.parse(text).payload).slice(1);
  fc.assert(
    fc.property(fc.constantFrom(...paths), fc.constantFrom(...ODD_VALUES), (path, value) => {
      const record = JSON.parse(text);
      path.slice(0, -1).reduce((parent, key) => parent[key], record.payload)[path.at(-1)] = value;
      try {
        for (const page of pagesIn(decodeProject(strToU8(JSON.stringify(record))))) page.draw();
      } catch (error) {
        expect(error, error.stack).toBeInstanceOf(UserError);
      }
    }),
    { seed: 1, numRuns: 600 },
  );
});

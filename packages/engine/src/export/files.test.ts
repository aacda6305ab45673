import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { finish } from '../core/job';
import { fonts } from '../page/testing/fonts';
import { drawText } from '../page/text';
import { fileStem } from './fileName';
import { outputFiles, zipped } from './files';
import { concatenated } from '../core/sink';
import { pageToSvg } from './svg';

const pageSaying = (text) => ({
  width: 200,
  height: 100,
  draw: () => drawText(text, { face: fonts('lexend', 'regular'), size: 9 }, 5, 50),
});
const pages = (count) => Array.from({ length: count }, (_, at) => pageSaying(`Page ${at + 1}`));

test('page files are numbered so that they sort, and travel as one ZIP', () => {
  const files = outputFiles({ pages: pages(10), answerPages: pages(1) }, 'a', { format: 'svg' });
  const pieces = [];
  finish(zipped(files, 'a').write((bytes) => void pieces.push(bytes)));
  const unpacked = unzipSync(concatenated(pieces));
  expect(Object.keys(unpacked).slice(-3)).toEqual(['a-09.svg', 'a-10.svg', 'a-answers.svg']);
  expect(strFromU8(unpacked['a-10.svg'])).toContain('aria-label="Page 10"');
});

test('a user’s text stays text in an SVG', () => {
  expect(finish(pageToSvg(pageSaying('"><script>&')))).toContain(
    'aria-label="&#34;&#62;&#60;script&#62;&#38;"',
  );
});

test.each([
  ['Baking Day.PDF', 'Baking Day'],
  ['../../etc/passwd', 'etc passwd'],
  ['-rf: "a" <b>?', 'rf a b'],
  ['NUL', 'NUL_'],
  ['...', 'Puzzle'],
  ['Größe 😀', 'Größe 😀'],
])('%j is saved as %j', (typed, stem) => expect(fileStem(typed)).toBe(stem));

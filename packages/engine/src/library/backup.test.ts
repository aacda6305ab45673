import CRC32 from 'crc-32';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { UserError } from '../core/errors';
import { runJob } from '../core/job';
import { createLibrary } from './library';
import { memoryHost } from './testing/memoryHost';
import { fixture, hostWith, printedBy } from './testing/stored';

const run = (job) => runJob(job, { scheduler: { now: () => 0, rest: async () => undefined } });
const opened = (host = memoryHost()) => ({ host, files: host.disk.files, library: createLibrary(host) });
const full = () => opened(hostWith(fixture('format-2')));
const zipOf = async ({ library, files }, id = null) =>
  files.get((await library.backUp(id, 'a.zip', run)).path);
const namesIn = async ({ library }) => (await library.listProjects()).rows.map(({ name }) => name);
const backup = await zipOf(full());

/** The backup with some entries changed, and a manifest that agrees. */
function edited(changes, manifest = {}) {
  const { 'backup.json': original, ...entries } = { ...unzipSync(backup), ...changes };
  const listed = Object.entries(entries).map(([name, bytes]) => ({ name, crc: CRC32.buf(bytes) }));
  return zipSync({
    ...entries,
    'backup.json': strToU8(
      JSON.stringify({ ...JSON.parse(strFromU8(original)), entries: listed, ...manifest }),
    ),
  });
}

test('a library with every project type, restored into an empty one, prints the same pages', async () => {
  const [from, to] = [full(), opened()];
  const { added } = await to.library.restore(backup, run);
  const [before, after] = [await printedBy(from.library), await printedBy(to.library)];
  expect(Object.keys(before)).toHaveLength(10);
  expect(after).toEqual(before);
  expect(await to.library.listNotes()).toEqual(await from.library.listNotes());
  expect(await to.library.listDrafts()).toMatchObject([{ typed: 'half a wo' }]);
  expect(strFromU8(await to.library.readPhoto('photos/id-7.jpg'))).toBe('pixels');
  const { value } = await to.library.loadProject('crossword');
  expect([value.updatedAt, strFromU8(to.files.get(value.thumbnailUri))]).toEqual([
    '2027-01-01T00:00:01.000Z',
    'picture of crossword',
  ]);
  expect(await to.library.restore(backup, run)).toEqual({ added: 0, updated: 0, left: added });
});

test('one project’s backup holds it and its photo alone', async () => {
  expect(Object.keys(unzipSync(await zipOf(full(), 'photo')))).toEqual([
    'projects/photo.json',
    'photos/id-7.jpg',
    'backup.json',
  ]);
});

test('newer work is left alone, and older work is kept beside what replaces it', async () => {
  const here = full();
  here.host.now = () => '2028-01-01T00:00:00.000Z';
  here.library = createLibrary(here.host);
  await here.library.renameProject('crossword', 'Newer');
  await here.library.changeNote('note', () => ({ keyword: 'newer' }));
  await here.library.restore(backup, run);
  expect([(await namesIn(here))[0], (await namesIn(here)).length]).toEqual(['Newer', 10]);

  const there = full();
  expect(await there.library.restore(await zipOf(here), run)).toMatchObject({ added: 0, updated: 2 });
  expect(await namesIn(there)).toEqual(expect.arrayContaining(['Newer', 'Sky (before restore)']));
  expect((await there.library.listNotes()).rows.map(({ keyword }) => keyword)).toEqual([
    'newer',
    'mazes (before restore)',
  ]);
});

test('a record that cannot be read is counted by a backup, and not replaced by a restore', async () => {
  const here = full();
  here.files.set('projects/maze.2.json', strToU8('{"formatVersion":99}'));
  expect((await here.library.backUp(null, 'a.zip', run)).unreadable).toBe(1);
  await here.library.restore(backup, run);
  expect([here.files.has('projects/maze.2.json'), (await namesIn(here)).length]).toEqual([true, 10]);
});

test('a backup that was unpacked and packed again in a folder restores', async () => {
  const repacked = zipSync({ '__MACOSX/backup.json': strToU8('x'), 'My backup': unzipSync(backup) });
  expect((await opened().library.restore(repacked, run)).added).toBe(12);
});

test.each([
  ['cut off', () => backup.slice(0, -30), 'not a whole ZIP'],
  ['some other ZIP', () => zipSync({ 'a.txt': strToU8('a') }), 'not a backup'],
  [
    'with an altered photo',
    () => zipSync({ ...unzipSync(backup), 'photos/id-7.jpg': strToU8('other') }),
    'photos/id-7.jpg is altered',
  ],
  [
    'with a damaged project',
    () => edited({ 'projects/zz.json': strToU8('{"formatVersion":2}') }),
    'projects/zz.json cannot be read',
  ],
  [
    'with one project twice',
    () => edited({ 'projects/zz.json': unzipSync(backup)['projects/maze.json'] }),
    'a record twice',
  ],
  ['of a newer release', () => edited({}, { formatVersion: 99 }), 'newer version'],
  [
    'with a newer project',
    () => edited({ 'projects/zz.json': strToU8('{"formatVersion":99}') }),
    'newer version',
  ],
  [
    'that unpacks to too much',
    () => zipSync({ zeros: new Uint8Array(101 * 2 ** 20) }, { level: 1 }),
    'up to 500 MB',
  ],
  ['that lists a path outside', () => edited({ 'photos/../../evil.jpg': strToU8('x') }), 'damaged'],
])('an archive %s is refused before anything changes', async (_, zip, message) => {
  const { library, files } = opened();
  await expect(library.restore(zip(), run)).rejects.toThrow(message);
  expect([...files.keys()]).toEqual([]);
});

test('without room for it, nothing is restored', async () => {
  const { host, library, files } = opened();
  host.files.freeBytes = async () => 10;
  await expect(library.restore(backup, run)).rejects.toThrow('not enough free space');
  expect(files.size).toBe(0);
});

test('a restore that fails at any write can be run again to its end', async () => {
  const expected = await namesIn(full());
  for (let failing = 1, reached = true; reached; failing++) {
    const to = opened();
    const { append } = to.host.files;
    let writes = 0;
    to.host.files.append = (...args) =>
      ++writes === failing ? Promise.reject(new Error('Failed')) : append(...args);
    reached = await to.library.restore(backup, run).then(
      () => false,
      () => true,
    );
    expect((await to.library.listProjects()).unreadable).toEqual([]);
    await to.library.restore(backup, run);
    expect(await namesIn(to)).toEqual(expected);
  }
});

test('a mangled archive restores whole, or is refused with a plain message', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(backup.length - 1), fc.nat(255)), { minLength: 1, maxLength: 3 }),
      async (edits) => {
        const [zip, { library, files }] = [backup.slice(), opened()];
        for (const [at, value] of edits) zip[at % 2 ? at : zip.length - 1 - (at % 1200)] = value;
        const outcome = await library.restore(zip, run).catch((error) => error);
        expect(outcome instanceof UserError ? files.size : outcome.added - 12, outcome.stack).toBe(0);
      },
    ),
    { seed: 1, numRuns: 400 },
  );
});

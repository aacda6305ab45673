import { strFromU8, strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { finish } from '../core/job';
import { fonts } from '../page/testing/fonts';
import { textOf } from '../page/testing/inspect';
import { makePuzzle, pagesOf } from '../tools/make';
import { photoTool } from '../tools/photo/tool';
import { wordSearchTool as tool } from '../tools/wordsearch/tool';
import { createQueue, StorageFull } from './host';
import { createLibrary } from './library';
import { newProject } from './project';
import { SaveConflict } from './projects';
import { memoryHost } from './testing/memoryHost';
import { fixture, hostWith, pagesIn } from './testing/stored';

const payload = finish(makePuzzle(tool, { ...tool.defaults, ...tool.example }));
const project = (id, name = id) => ({ ...newProject(tool, id, '2027-01-01T00:00:00.000Z', payload), name });
const file = (name) => ({
  name,
  bytesAtMost: 4,
  write: (append) => append(strToU8('ab')).then(() => append(strToU8('cd'))),
});
const names = async (library) => (await library.listProjects()).rows.map(({ name }) => name);

async function stocked() {
  const host = memoryHost();
  const library = createLibrary(host);
  for (const id of ['other', 'main']) await library.saveProject(project(id), 0, strToU8(`picture of ${id}`));
  await library.addExport('main', 'pdf', file('a.pdf'), file('a-answers.pdf'));
  await library.listProjects();
  return { host, library, disk: host.disk };
}

/** All that a user could see after a restart, less the ids and times that each run makes up. */
async function contents(disk) {
  const library = createLibrary(memoryHost(disk));
  const read = (path) => strFromU8(disk.files.get(path));
  await library.sweep();
  const { rows, unreadable } = await library.listProjects();
  const projects = [];
  for (const row of rows) {
    const { name, payload, thumbnailUri } = (await library.loadProject(row.id)).value;
    const exported = (await library.listExports(row.id)).map((record) =>
      [record.fileUri, record.answersUri].map(read),
    );
    projects.push({
      listed: [row.name, read(row.thumbnailUri)],
      name,
      payload,
      thumbnail: read(thumbnailUri),
      exported,
    });
  }
  return { projects, unreadable };
}

/** Fails the nth operation, tearing it if it writes. A kill fails every later one too. */
function failing(host, nth, killed) {
  const state = { calls: 0 };
  const faulty = (store) =>
    Object.fromEntries(
      Object.entries(store).map(([name, operation]) => [
        name,
        async (path, data) => {
          state.calls++;
          if (state.calls < nth || (state.calls > nth && !killed)) return operation(path, data);
          if (state.calls === nth && (name === 'append' || name === 'setItem'))
            await operation(path, data.slice(0, data.length / 2));
          throw new Error('Injected fault');
        },
      ]),
    );
  return { state, host: { ...host, files: faulty(host.files), keys: faulty(host.keys) } };
}

describe.each([
  ['a first save', (library) => library.saveProject(project('new'), 0, strToU8('new picture'))],
  [
    'a save',
    (library) =>
      library.saveProject(
        { ...project('main'), payload: { ...payload, title: 'New' } },
        1,
        strToU8('new picture'),
      ),
  ],
  ['a rename', (library) => library.renameProject('main', 'Renamed')],
  ['a duplicate', (library) => library.duplicateProject('main')],
  ['a delete', (library) => library.deleteProject('main')],
  ['an export', (library) => library.addExport('main', 'pdf', file('b.pdf'), file('b-answers.pdf'))],
])('%s', (_, change) => {
  test.each([false, true])(
    'leaves the old state or the new, whichever operation fails (killed: %s)',
    async (killed) => {
      const { disk, library } = await stocked();
      const copy = () => ({
        files: new Map(original.files),
        keys: new Map(original.keys),
        exclusive: createQueue(),
      });
      const original = { files: new Map(disk.files), keys: new Map(disk.keys) };
      const before = await contents(copy());
      await change(library);
      const after = await contents(disk);
      expect(after).not.toEqual(before);

      for (let nth = 1; ; nth++) {
        const { host, state } = failing(memoryHost(copy()), nth, killed);
        const faulty = createLibrary(host);
        const succeeded = await change(faulty).then(
          () => true,
          () => false,
        );
        await faulty.listProjects().catch(() => undefined);
        // Stronger than old or new: the caller was told the truth.
        expect(await contents(host.disk), `operation ${nth}`).toEqual(succeeded ? after : before);
        if (state.calls < nth) return expect(nth).toBeGreaterThan(3);
      }
    },
  );
});

test('a rename moves a project to the top, and needs a name', async () => {
  const { library } = await stocked();
  await library.renameProject('other', ' First ');
  expect(await names(library)).toEqual(['First', 'main']);
  for (const name of [' ', 'x'.repeat(61)])
    await expect(library.renameProject('main', name)).rejects.toThrow('1 to 60');
});

test('a delete leaves no trace, and spares a duplicate', async () => {
  const { library, disk } = await stocked();
  await library.keepDraft({ project: project('main'), base: 1, typed: 'x' }, null);
  await library.duplicateProject('main');
  await library.deleteProject('main');
  expect([...disk.files.keys()].filter((path) => /main|^export|^draft/.test(path))).toEqual([]);
  expect(JSON.parse(disk.keys.get('exports')).rows).toEqual([]);
  expect((await contents(disk)).projects[0]).toMatchObject({
    name: 'main copy',
    thumbnail: 'picture of main',
    payload,
  });
});

test.each(['', '{"formatVersion":1,"rows":[["main.1",null]]}', '[[', '{"formatVersion":1,"rows":7}'])(
  'the list is rebuilt when its key holds %j',
  async (value) => {
    const { library, disk } = await stocked();
    disk.keys.set('projects', value);
    expect(await names(library)).toEqual(['main', 'other']);
  },
);

test.each([
  ['damaged', (text) => text.slice(0, 99)],
  ['newer version', (text) => text.replace(/"formatVersion":\d+/, '"formatVersion":999')],
  ['newer version', (text) => text.replace('"wordsearch"', '"hologram"')],
])('a record that is %s is reported and kept, and the others open', async (reason, spoil) => {
  const { library, disk } = await stocked();
  const spoiled = strToU8(spoil(strFromU8(disk.files.get('projects/main.1.json'))));
  disk.files.set('projects/main.1.json', spoiled);
  disk.keys.clear();
  expect(await contents(disk)).toMatchObject({
    projects: [{ name: 'other' }],
    unreadable: [{ id: 'main', reason: expect.stringContaining(reason) }],
  });
  await expect(library.saveProject(project('main'), 1, null)).rejects.toThrow(reason);
  expect(disk.files.get('projects/main.1.json')).toBe(spoiled);
});

test('a revision torn by a power cut gives way to the one before', async () => {
  const { library, disk } = await stocked();
  disk.files.set('projects/main.2.json', strToU8('{"formatVer'));
  expect((await library.loadProject('main')).revision).toBe(1);
  expect((await library.saveProject(project('main'), 1, null)).revision).toBe(3);
});

test('of two tabs that save from one revision, the second is told', async () => {
  const { library, disk } = await stocked();
  const saves = [library, createLibrary(memoryHost(disk))].map((tab, at) =>
    tab.saveProject(project('main', `Tab ${at}`), 1, null),
  );
  await expect(saves[1]).rejects.toBeInstanceOf(SaveConflict);
  expect(await names(library)).toEqual(['Tab 0', 'other']);
});

test('two tabs that carry on one draft both keep their work', async () => {
  const { library } = await stocked();
  const draft = (typed) => ({
    project: { ...project('main'), payload: { ...payload, words: ['HELLO1'] } },
    base: 1,
    typed,
  });
  const shared = await library.keepDraft(draft('start'), null);
  await library.keepDraft(draft('left'), shared);
  await library.keepDraft(draft('right'), shared);
  await library.discardDraft(shared);
  expect((await library.listDrafts()).map(({ typed }) => typed)).toEqual(['right', 'left']);
});

test('an export that would not fit is refused before it starts', async () => {
  const { host, disk } = await stocked();
  const paths = [...disk.files.keys()];
  host.files.freeBytes = async () => 7;
  await expect(
    createLibrary(host).addExport('main', 'pdf', file('b.pdf'), file('c.pdf')),
  ).rejects.toBeInstanceOf(StorageFull);
  expect([...disk.files.keys()]).toEqual(paths);
});

test('a library stored in format 1 opens whole, and prints its own grid', async () => {
  const stored = fixture('format-1');
  const host = hostWith(stored);
  const { projects, unreadable } = await contents(host.disk);
  const { payload: original, pageSetup } = JSON.parse(stored['projects/main.1.json']);
  expect(unreadable).toEqual([]);
  expect(projects).toMatchObject([
    { name: 'main', payload: original, exported: [['abcd', 'abcd']] },
    { name: 'other' },
  ]);
  expect(await createLibrary(host).listDrafts()).toMatchObject([{ typed: 'half a wo', base: 1 }]);
  const [page] = pagesOf(tool, projects[0].payload, pageSetup, fonts).pages;
  expect(textOf(page)).toContain(original.grid.map((row) => row.join('')).join('\n'));
});

test('a format 1 word search gains the class settings, switched off, in projects and in drafts', async () => {
  const library = createLibrary(hostWith(fixture('format-1')));
  const off = {
    instructions: null,
    wordBank: false,
    starterLetters: false,
    listClues: false,
    shape: 'square',
    message: '',
    versions: 1,
    otherVersions: [],
  };
  expect((await library.loadProject('main')).value.payload).toMatchObject(off);
  expect((await library.listDrafts())[0].project.payload).toMatchObject(off);
});

test('a library stored in format 2 opens whole, and each of its projects prints', async () => {
  const stored = fixture('format-2');
  const library = createLibrary(hostWith(stored));
  const originals = Object.keys(stored)
    .filter((path) => path.startsWith('projects/'))
    .map((path) => JSON.parse(stored[path]));
  expect(originals).toHaveLength(10);
  expect((await library.listProjects()).rows).toHaveLength(originals.length);
  for (const { id, payload, pageSetup } of originals) {
    const { value } = await library.loadProject(id);
    expect(value).toMatchObject({ payload, pageSetup });
    expect(textOf(pagesIn(value)[0])).toContain(payload.title);
  }
  expect(await library.openNote('note')).toMatchObject({ keyword: 'mazes', competitors: [{ price: 7.99 }] });
});

describe('photos', () => {
  const withPhoto = (id, sourceUri) =>
    newProject(photoTool, id, '2027-01-01T00:00:00.000Z', { ...photoTool.defaults, sourceUri });

  async function withSavedPhoto() {
    const host = memoryHost();
    const library = createLibrary(host);
    const uri = await library.addPhoto(strToU8('pixels'), 'jpg');
    await library.saveProject(withPhoto('first', uri), 0, null);
    return { library, uri, files: host.disk.files };
  }

  test('a photo stays while a duplicate or a draft names it, and goes with the last', async () => {
    const { library, uri, files } = await withSavedPhoto();
    const { value: copy } = await library.duplicateProject('first');
    await library.deleteProject('first');
    expect(strFromU8(await library.readPhoto(uri))).toBe('pixels');
    const key = await library.keepDraft({ project: withPhoto('unsaved', uri), base: 0, typed: '' }, null);
    await library.deleteProject(copy.id);
    expect(files.has(uri)).toBe(true);
    await library.discardDraft(key);
    await library.sweep();
    expect([...files.keys()]).toEqual([]);
  });

  test.each(['projects', 'drafts'])(
    'no photo is swept while one of the %s cannot be read',
    async (folder) => {
      const { library, files } = await withSavedPhoto();
      const unclaimed = await library.addPhoto(strToU8('more'), 'png');
      files.set(`${folder}/newer.1.json`, strToU8('{"formatVersion":999}'));
      await library.sweep();
      expect(files.has(unclaimed)).toBe(true);
    },
  );

  test('a project cannot name a file that is no photo of the library', async () => {
    const { library } = await withSavedPhoto();
    for (const path of ['projects/first.1.json', 'photos/../projects/first.1.json'])
      expect(await library.readPhoto(path)).toBeNull();
  });
});

test('a draft that a kill leaves behind its own save is dropped, and one that differs is kept', async () => {
  const library = createLibrary(memoryHost());
  await library.keepDraft({ project: project('main'), base: 0, typed: '' }, null);
  await library.keepDraft({ project: project('main', 'Another tab’s'), base: 0, typed: '' }, null);
  await library.saveProject(project('main'), 0, null);
  expect(await library.listDrafts()).toMatchObject([{ project: { name: 'Another tab’s' } }]);
});

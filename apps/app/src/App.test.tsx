import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { strFromU8, strToU8 } from 'fflate';
import { randomBytes } from 'node:crypto';
import { AccessibilityInfo, BackHandler, Dimensions, Keyboard, Linking } from 'react-native';
import { App } from './App';
import { library } from './library';
import { readSamplePhoto } from './platform/assets';
import { readUri } from './platform/uris';
import { disk } from './testing/fileSystem';
import { tap } from './testing/screens';

const resize = (width, height) =>
  act(async () => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }));

async function makePuzzle() {
  await render(<App />);
  await tap(/^Word Search: /);
  await tap('Try an example');
  await tap('Generate');
  await screen.findByText(/16 of 16 words placed/);
}

test('a puzzle is exported to the share sheet and the printer, and is listed after a restart', async () => {
  await makePuzzle();
  await tap('Export');
  await tap('Export PDF');
  await screen.findByText('Exported Baking Day.pdf.');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(strFromU8(disk.files.get(uri), true)).toMatch(/^%PDF-[^]*%%EOF\n$/);
  await tap('Print Baking Day.pdf');
  await waitFor(() => expect(printAsync).toHaveBeenCalledWith({ uri }));

  await screen.unmount();
  await AsyncStorage.clear();
  await render(<App />);
  await tap(/^Open Baking Day/);
  expect(await screen.findByText(/16 of 16 words placed/)).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('projects')).toContain('Baking Day');
});

test('where sharing is unavailable, the saved path is shown', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  await makePuzzle();
  await tap('Export');
  await tap('Export PDF');
  expect(
    await screen.findByText(/^Saved to \/documents\/library\/exported\/.*\/Baking Day\.pdf$/),
  ).toBeOnTheScreen();
});

test('a full disk gives a message, and the work can be saved once there is room', async () => {
  await makePuzzle();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  disk.freeBytes = 100;
  await tap('Save');
  await screen.findByText(/^There is not enough free space/);
  expect(announce).toHaveBeenCalledWith(expect.stringMatching(/^There is not enough free space/));
  expect(await library.listProjects()).toEqual({ rows: [], unreadable: [] });
  disk.freeBytes = Infinity;
  await tap('Save');
  await screen.findByText('Saved');
  expect((await library.listProjects()).rows).toMatchObject([{ name: 'Baking Day' }]);
  await waitFor(() => expect(disk.openHandles).toBe(0));
});

test('Home offers unsaved work back after a kill', async () => {
  await makePuzzle();
  await waitFor(async () => expect((await library.listDrafts())[0].project.payload.grid).not.toBeNull());
  await screen.unmount();
  await render(<App />);
  await tap('Continue');
  expect(await screen.findByText(/16 of 16 words placed/)).toBeOnTheScreen();
});

test('an imported list’s bad line is named, and is mended without leaving its field', async () => {
  disk.files.set('file:///cache/list.txt', strToU8('Planet\nApollo 11\nComet'));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ name: 'list.txt', size: 22, uri: 'file:///cache/list.txt' }] });
  await render(<App />);
  await tap(/^Word Search: /);
  await tap('Import a file');
  await tap('Add 3 words');
  await screen.findByText('Line 2: Letters only');
  await fireEvent.changeText(screen.getByLabelText('Fix word 2'), 'Apollo ');
  await tap('Generate');
  expect(await screen.findByText(/3 of 3 words placed/)).toBeOnTheScreen();
});

test('a crossword is typed in rows, and its words go on to a word search', async () => {
  await render(<App />);
  await tap(/^Crossword: /);
  for (const [at, word] of ['Cat', 'Cow', 'Owl'].entries()) {
    await fireEvent.changeText(await screen.findByLabelText(`Word ${at + 1}`), word);
    await fireEvent.changeText(screen.getByLabelText(`Clue ${at + 1}`), 'An animal');
  }
  await tap('Generate');
  await screen.findByText(/3 of 3 words placed · 9×9/);
  await tap('Make a word search from these words');
  expect(await screen.findByRole('heading', { name: 'Word Search' })).toBeOnTheScreen();
  expect((await library.listDrafts()).map(({ project }) => project.payload.words)).toContainEqual([
    'Cat',
    'Cow',
    'Owl',
  ]);
});

test('the preview draws through the phone’s canvas', async () => {
  await makePuzzle();
  await fireEvent(screen.getByTestId('desk'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 300 } },
  });
  await tap('Zoom in on page 1 of 2');
  await tap('Zoom in');
  expect(await screen.findByText('Page 1 of 2')).toBeOnTheScreen();
});

function answerPhotoAccess(status) {
  for (const ask of [getMediaLibraryPermissionsAsync, requestMediaLibraryPermissionsAsync]) {
    jest.mocked(ask).mockResolvedValue({ status, granted: status === 'granted' });
  }
}

test('check 9: with photo access denied, the Photo Editor shows the message and a Settings button', async () => {
  answerPhotoAccess('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await render(<App />);
  await tap(/^Photo Editor: /);
  expect(await screen.findByText('Photo access is needed to pick an image')).toBeOnTheScreen();
  await tap('Choose a photo');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('a cancelled pick changes nothing, and a picked photo is copied, converted and saved', async () => {
  answerPhotoAccess('granted');
  disk.files.set('file:///cache/photo.jpg', await readSamplePhoto());
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: 'file:///cache/photo.jpg' }] });
  await render(<App />);
  await tap(/^Coloring Page: /);
  await tap('Choose a photo');
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
  expect(await library.listDrafts()).toEqual([]);
  await tap('Choose a photo');
  await tap('Classic', 'radio');
  await tap('Convert');
  await tap('Export');
  await tap('Export PDF');
  await screen.findByText('Exported Coloring Page.pdf.');
  const [{ photos }] = (await library.listProjects()).rows;
  expect(photos).toEqual([expect.stringMatching(/^photos\/.*\.jpg$/)]);
  expect(await library.readPhoto(photos[0])).not.toBeNull();
});

test('a book is started, made and exported, and its cover waits to be shared', async () => {
  await render(<App />);
  await tap(/^Make a book: /);
  await fireEvent.changeText(await screen.findByLabelText('Author'), 'A. Writer');
  await tap(/^Classroom pack: /);
  await tap('Export');
  await tap('Interior and cover', 'radio');
  await tap('Export book');
  await screen.findByText('Exported Puzzle Pack.pdf. Puzzle Pack-cover.pdf is listed above, to share next.');
  await tap('Share Puzzle Pack-cover.pdf');
  await waitFor(() => expect(shareAsync.mock.lastCall[0]).toMatch(/-cover\.pdf$/));
});

test('a book’s failed save stays in view while its puzzles go on being made', async () => {
  await render(<App />);
  await tap(/^Make a book: /);
  await tap(/^Mixed activity book: /);
  await tap('Cancel');
  disk.freeBytes = 0;
  await tap('Save');
  await screen.findByText(/^There is not enough free space/);
  await tap(/^Continue: /);
  await screen.findByRole('button', { name: 'Export' });
  expect(screen.getByText(/^There is not enough free space/)).toBeOnTheScreen();
});

test('Android’s Back button asks before it leaves unsaved work', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await makePuzzle();
  const [, onBack] = listening.mock.calls.findLast(([event]) => event === 'hardwareBackPress');
  await act(async () => expect(onBack()).toBe(true));
  await tap('Discard');
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('the preview gives way to the keyboard, and moves beside the settings when the phone is turned', async () => {
  const listening = jest.spyOn(Keyboard, 'addListener');
  await resize(390, 844);
  await makePuzzle();
  const [, onShow] = listening.mock.calls.findLast(([event]) => event === 'keyboardDidShow');
  await act(async () => onShow({ endCoordinates: { screenY: 500, height: 344 } }));
  expect(screen.queryByTestId('desk')).toBeNull();
  await resize(844, 390);
  expect(screen.getByTestId('desk')).toBeOnTheScreen();
  await resize(390, 844);
});

test('turning the phone leaves a dialog open, with what was typed in it', async () => {
  await resize(390, 844);
  await makePuzzle();
  await tap('Pick a theme');
  await fireEvent.changeText(await screen.findByLabelText('Search themes'), 'herb');
  await resize(844, 390);
  expect(screen.getByLabelText('Search themes')).toHaveDisplayValue('herb');
  await resize(390, 844);
});

test('the pickers’ copies are removed when the app starts, and nothing else in the cache is', async () => {
  disk.folders.add('file:///cache/ImagePicker');
  disk.files.set('file:///cache/ImagePicker/a.jpg', strToU8('a')).set('file:///cache/font.ttf', strToU8('b'));
  await render(<App />);
  await screen.findByText('No projects yet');
  expect([...disk.files.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('a file that takes several reads comes whole', async () => {
  const bytes = randomBytes(9 * 2 ** 20 + 1);
  disk.files.set('file:///cache/large.zip', bytes);
  expect(bytes.equals(await readUri('file:///cache/large.zip'))).toBe(true);
});

test('a backup goes to the share sheet, and restores from the document picker', async () => {
  await library.addNote('mazes');
  await render(<App />);
  await tap('Settings');
  await tap('Back up everything');
  await screen.findByText(/^Exported Puzzle Book Creator backup.*only if you saved it outside/);
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const zip = disk.files.get(uri);
  disk.files.clear();
  disk.files.set('file:///cache/a.zip', zip);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ assets: [{ name: 'a.zip', size: zip.length, uri: 'file:///cache/a.zip' }] });
  await tap('Restore a backup');
  await screen.findByText('Restored 1 item.');
  expect([mimeType, (await library.listNotes()).rows[0].keyword]).toEqual(['application/zip', 'mazes']);
});

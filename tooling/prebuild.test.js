// What the phone app asks of its user, read from the native projects that Expo writes.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXPO_OFFLINE, root } from '../scripts/lib.js';

const copy = mkdtempSync(join(tmpdir(), 'puzzle-book-'));
const written = (path) => readFileSync(join(copy, 'apps/app', path), 'utf8');

beforeAll(() => {
  for (const path of ['package.json', 'apps/app/package.json', 'apps/app/app.config.js', 'apps/app/assets'])
    cpSync(join(root, path), join(copy, path), { recursive: true });
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));
  execFileSync(process.execPath, [join(root, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: join(copy, 'apps/app'),
    env: { ...process.env, ...EXPO_OFFLINE, ADMOB_ANDROID_APP_ID: '', ADMOB_IOS_APP_ID: 'ca-app-pub-1~2' },
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(copy, { recursive: true }));

test('Android gets the network and, up to Android 12, the photos; no ad ID, and no cloud backup', () => {
  const manifest = written('android/app/src/main/AndroidManifest.xml');
  const asked = manifest
    .match(/<uses-permission .*/g)
    .filter((line) => !line.includes('tools:node="remove"'));
  expect(asked).toEqual([
    expect.stringMatching(/INTERNET/),
    expect.stringMatching(/READ_EXTERNAL_STORAGE" android:maxSdkVersion="32"/),
    expect.stringMatching(/WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="32"/),
  ]);
  expect(manifest).toMatch(/\.AD_ID" tools:node="remove"/);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toMatch(/ads.APPLICATION_ID" android:value="ca-app-pub-3940256099942544~/);
});

test('what the native modules add to that is for the ads, and needs no consent', () => {
  const manifest = written('android/app/src/main/AndroidManifest.xml');
  const added = Object.keys(JSON.parse(written('package.json')).dependencies)
    .map((name) => join(root, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? [])
    .filter((permission) => !manifest.includes(permission));
  expect(added.sort()).toEqual(['android.permission.ACCESS_NETWORK_STATE', 'android.permission.WAKE_LOCK']);
});

test('Android does not mirror the screens', () => {
  expect(written('android/app/src/main/AndroidManifest.xml')).toContain('android:supportsRtl="false"');
});

test('iOS asks for the photo library alone, and has the ad ID of the build', () => {
  const plist = written('ios/PuzzleBookCreator/Info.plist');
  expect(plist.match(/\w+UsageDescription/g)).toEqual(['NSPhotoLibraryUsageDescription']);
  expect(plist).toMatch(/GADApplicationIdentifier<\/key>\s*<string>ca-app-pub-1~2/);
});

// Makes Expo's web export work from any folder of any static host, and offline.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

const WORKER = 'offline.js';

export function makePortable(folder) {
  const files = readdirSync(folder, { recursive: true })
    .map((name) => name.replaceAll(sep, '/'))
    .filter((name) => name !== WORKER && name !== 'metadata.json' && statSync(join(folder, name)).isFile());
  const hash = createHash('sha1');
  for (const name of files) {
    const path = join(folder, name);
    // Expo writes addresses from the host's root.
    if (/\.(html|js)$/.test(name))
      writeFileSync(path, readFileSync(path, 'utf8').replace(/"\/(_expo|assets)\//g, '"./$1/'));
    hash.update(readFileSync(path));
  }
  const addresses = files.map((name) => (name === 'index.html' ? './' : name));
  const worker = readFileSync(join(folder, WORKER), 'utf8');
  writeFileSync(
    join(folder, WORKER),
    `const FILES = ${JSON.stringify(addresses)};\nconst CACHE = 'puzzle-book-${hash.digest('hex')}';\n${worker}`,
  );
}

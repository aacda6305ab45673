import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { faceModule, FAMILY_IDS } from '../families';
import { createFonts } from '../fonts';

const { resolve } = createRequire(import.meta.url);
const files = FAMILY_IDS.flatMap((family) =>
  ['regular', 'bold'].map((weight) => resolve(faceModule(family, weight))),
);

export const fonts = createFonts((face) => readFileSync(files.find((file) => file.endsWith(`${face}.ttf`))));

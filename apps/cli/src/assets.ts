// What the build puts beside the command.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createFonts } from '@puzzle-book/engine/page/fonts';

export const assetPath = (name: string): string => join(import.meta.dirname, name);

export const fonts = createFonts((face) => readFileSync(assetPath(`fonts/${face}.ttf`)));

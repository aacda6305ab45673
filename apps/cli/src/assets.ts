// What the build puts beside the command.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createFonts } from '@puzzle-book/engine/page/fonts';

export const assetPath = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export const fonts = createFonts((face) => readFileSync(assetPath(`fonts/${face}.ttf`)));

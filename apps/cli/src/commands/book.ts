import { randomInt, randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { dirname, isAbsolute, join, parse } from 'node:path';
import { bookKind } from '@puzzle-book/engine/book/book';
import type { Pantry } from '@puzzle-book/engine/book/recipeInputs';
import { UserError } from '@puzzle-book/engine/core/errors';
import { MAX_SEED } from '@puzzle-book/engine/core/random';
import { decodeProject, newProject } from '@puzzle-book/engine/library/project';
import { readLines } from '@puzzle-book/engine/words/readLines';
import { Command } from 'commander';
import { deliverBook, withBookFlags, type BookFlags } from '../book';
import { concerning, readInput, readText } from '../disk';
import { numberFrom } from '../flags';
import { readPhoto } from '../photo';

const PHOTO = /^[^.].*\.(jpe?g|png|webp)$/i;
const byName = new Intl.Collator('en', { numeric: true }).compare;

function pantryBeside(recipe: string): Pantry {
  const from =
    <Rest extends unknown[], Found>(read: (path: string, ...rest: Rest) => Promise<Found> | Found) =>
    (named: string, ...rest: Rest) =>
      concerning(named, () => read(isAbsolute(named) ? named : join(dirname(recipe), named), ...rest));
  return {
    lists: from(async (path, encoding) => {
      const { readListsFile } = await import('@puzzle-book/engine/words/readListFile');
      return readListsFile(readInput(path), { name: path, encoding });
    }),
    lines: from(async (path, encoding) => readLines(await readText(path, encoding))),
    photos: from(async (path) => {
      if (!statSync(path).isDirectory()) return [await readPhoto(path)];
      const names = readdirSync(path).filter((name) => PHOTO.test(name));
      if (names.length === 0) throw new UserError('This folder has no JPEG, PNG or WebP files.');
      const photos = [];
      for (const name of names.sort(byName))
        photos.push(await concerning(name, () => readPhoto(join(path, name))));
      return photos;
    }),
    project: from((path) => decodeProject(readInput(path))),
    onNote: (note) => console.error(`note: ${note}`),
  };
}

export const bookCommand = withBookFlags(new Command('book'))
  .description('make a whole book, with its cover, from a recipe')
  .argument('<recipe>', 'a YAML or JSON file')
  .option('-o, --output <file>', 'the interior as a .pdf, .png or .svg, or .json for the project')
  .option('--seed <n>', 'for a recipe that names none', numberFrom(0, MAX_SEED))
  .action(async (path: string, flags: BookFlags & { seed?: number }) => {
    const { readRecipe } = await import('@puzzle-book/engine/book/recipe');
    const now = new Date();
    const start = { seed: flags.seed ?? randomInt(MAX_SEED), year: now.getFullYear() };
    const book = await concerning(path, async () =>
      readRecipe(await readText(path, undefined, 'recipe.txt'), pantryBeside(path), start),
    );
    await deliverBook(newProject(bookKind, randomUUID(), now.toISOString(), book), flags, parse(path).name);
  });

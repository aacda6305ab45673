import { loadPacks, searchPacks } from '@puzzle-book/engine/words/packs/pack';
import { UserError } from '@puzzle-book/engine/core/errors';
import { Command } from 'commander';

export const packsCommand = new Command('packs')
  .description('list the model-written theme packs, or print one as a word list')
  .argument('[search]', 'a category or a word; a pack’s own name prints its words')
  .action(async (search = '') => {
    const packs = await loadPacks();
    const named = packs.find(({ id }) => id === search);
    const lines = named
      ? named.entries.map(({ word, clue }) => `${word} – ${clue}`)
      : searchPacks(packs, search).map(
          ({ id, category, audience }) => `${id.padEnd(28)}${category.padEnd(12)}${audience}`,
        );
    if (lines.length === 0) throw new UserError(`No pack matches “${search}”.`);
    console.log(lines.join('\n'));
  });

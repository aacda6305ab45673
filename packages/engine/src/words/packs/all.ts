import animals from './data/animals.json';
import arts from './data/arts.json';
import food from './data/food.json';
import history from './data/history.json';
import hobbies from './data/hobbies.json';
import holidays from './data/holidays.json';
import home from './data/home.json';
import nature from './data/nature.json';
import nostalgia from './data/nostalgia.json';
import school from './data/school.json';
import science from './data/science.json';
import sports from './data/sports.json';
import travel from './data/travel.json';
import { packId, type Pack } from './pack';

interface PackFile {
  name: string;
  audience: string;
  /** Each word with its clue. */
  words: Record<string, string | undefined>;
}

const FILES: Record<string, PackFile[]> = {
  animals,
  arts,
  food,
  history,
  hobbies,
  holidays,
  home,
  nature,
  nostalgia,
  school,
  science,
  sports,
  travel,
};

export const PACKS: Pack[] = Object.entries(FILES).flatMap(([category, packs]) =>
  packs.map(({ name, audience, words }) => ({
    id: packId(name),
    name,
    category,
    audience: audience as Pack['audience'],
    entries: Object.entries(words).map(([word, clue = '']) => ({ word, clue })),
  })),
);

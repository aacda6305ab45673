import de from 'naughty-words/de.json';
import en from 'naughty-words/en.json';
import es from 'naughty-words/es.json';
import fr from 'naughty-words/fr.json';
import ru from 'naughty-words/ru.json';
import OUR_OWN from './ownBlocked.json';
import { gridSpelling, wordFault, type Spelling } from './spelling';

const SHORTEST_BLOCKED = 3;
const BY_LANGUAGE = { en: [], es, fr, de };

const known = new Map<string, readonly string[]>();

/** Words that must not turn up by chance, in grid spelling. Russian ones cover a Cyrillic fill. */
export function blockedWords({ language, keepAccents }: Spelling): readonly string[] {
  const key = `${language} ${keepAccents}`;
  let blocked = known.get(key);
  if (!blocked) {
    const words = [...en, ...OUR_OWN, ...BY_LANGUAGE[language], ...ru].filter(
      (word) => !word.includes(' ') && !wordFault(word),
    );
    // A reader sees the word with or without its accents.
    const spellings = [
      { language, keepAccents },
      { language, keepAccents: false },
      { language: 'en', keepAccents: false } as const,
    ];
    const spelled = new Set(
      words.flatMap((word) => spellings.map((spelling) => gridSpelling(word, spelling))),
    );
    known.set(key, (blocked = [...spelled].filter((word) => word.length >= SHORTEST_BLOCKED)));
  }
  return blocked;
}

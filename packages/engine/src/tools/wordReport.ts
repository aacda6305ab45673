// What the user should know of a finished word puzzle.
import { givesAway } from '../words/clues';
import type { Entry } from '../words/entries';
import { gridSpelling } from '../words/spelling';
import type { Report, Warning } from './tool';
import { versionName, versionsOf } from './versions';
import type { WordPayload } from './wordTool';

interface Particulars<Payload> {
  showsClues: boolean;
  /** The same for two versions only if they are one puzzle. */
  signatureOf: (version: Payload) => string;
  /** For words that did not fit. */
  remedies: Warning<Payload>['remedies'];
  /** Grid spellings that no grid would take, and why. */
  hopeless?: { words: string[]; reason: string };
}

const didNotFit = (words: string[]) =>
  `${words.length === 1 ? '1 word' : `${words.length} words`} did not fit: ${words.join(', ')}`;

export function reportOn<Payload extends WordPayload>(
  payload: Payload,
  entries: readonly Entry[],
  { showsClues, signatureOf, remedies, hopeless }: Particulars<Payload>,
): Report<Payload> {
  const versions = versionsOf(payload);
  const spellings = entries.map(({ word }) => gridSpelling(word, payload));
  const asTyped = (chosen: (spelling: string) => boolean) =>
    entries.filter((_, at) => chosen(spellings[at])).map(({ word }) => word);
  const warnings: Warning<Payload>[] = [];

  const isHopeless = (spelling: string) => hopeless?.words.includes(spelling) ?? false;
  if (hopeless?.words.length) {
    warnings.push({ message: `${didNotFit(asTyped(isHopeless))}. ${hopeless.reason}`, remedies: [] });
  }
  const leftOut = versions.map(({ unplaced }) =>
    asTyped((spelling) => unplaced.includes(spelling) && !isHopeless(spelling)),
  );
  if (leftOut.some((words) => words.length > 0)) {
    const eachVersion = leftOut.flatMap((words, index) =>
      words.length > 0 ? [`Version ${versionName(index)}: ${didNotFit(words)}`] : [],
    );
    const alike = new Set(leftOut.map(String)).size === 1;
    warnings.push({ message: alike ? didNotFit(leftOut[0]) : eachVersion.join('\n'), remedies });
  }

  const distinct = new Set(versions.map(signatureOf)).size;
  if (distinct < versions.length) {
    const message = `These words make only ${distinct} different ${distinct === 1 ? 'grid' : 'grids'}, so some versions are the same. Add words, or use a larger grid`;
    warnings.push({ message, remedies: [] });
  }

  const givenAway = showsClues ? entries.filter(givesAway).map(({ word }) => word) : [];
  if (givenAway.length > 0) {
    warnings.push({ message: `The clue contains its own answer: ${givenAway.join(', ')}`, remedies: [] });
  }

  const placed = versions.map(({ unplaced }) => entries.length - unplaced.length);
  const counts = [...new Set([Math.min(...placed), Math.max(...placed)])].join(' to ');
  const inVersions = versions.length > 1 ? ` in ${versions.length} versions` : '';
  return { summary: `${counts} of ${entries.length} words placed${inVersions}`, warnings };
}

// What preflight reports.
import type { Book } from './book';
import type { Place } from './sections';

/** Each check, by what it says when it passes. */
const CHECKS = {
  puzzles: 'Every answer verified',
  words: 'Every word placed',
  repeats: 'No puzzle repeats',
  pages: 'Page count',
  margins: 'Margins and gutter',
  type: 'Type is large enough',
  ink: 'Lines and grays will print',
  pictures: 'Pictures have 300 dpi',
  file: 'File size',
  naming: 'Title and author',
  cover: 'Cover size, spine and barcode',
};

export type CheckId = keyof typeof CHECKS;

/** The others are KDP's, and do not apply to a book that is printed at home. */
const HOME_CHECKS: CheckId[] = ['puzzles', 'words', 'repeats'];

export interface Finding {
  check: CheckId;
  /** A warning stops nothing. */
  severity: 'error' | 'warning';
  /** None for the cover, or for the book as a whole. */
  pages: number[];
  /** Says what is wrong and how to put it right. */
  message: string;
  /** The piece to edit. */
  place?: Place;
  fix?: { label: string; change: Partial<Book> };
}

export const passedChecks = ({ printer }: Book, findings: readonly Finding[]): string[] =>
  (printer === 'kdp' ? (Object.keys(CHECKS) as CheckId[]) : HOME_CHECKS)
    .filter((check) => findings.every((finding) => finding.check !== check))
    .map((check) => CHECKS[check]);

export const errorsIn = (findings: readonly Finding[] = []): Finding[] =>
  findings.filter(({ severity }) => severity === 'error');

export const removalOfPicture = ({ cover }: Book): Finding['fix'] => ({
  label: 'Remove the picture',
  change: { cover: { ...cover, picture: null } },
});

const PAGES_NAMED = 4;

export function describe({ pages, message }: Finding): string {
  if (pages.length === 0) return `${message}.`;
  const more = pages.length > PAGES_NAMED ? ` and ${pages.length - PAGES_NAMED} more` : '';
  return `${pages.length > 1 ? 'Pages' : 'Page'} ${pages.slice(0, PAGES_NAMED).join(', ')}${more}: ${message}.`;
}

/** One finding for a fault that many pages share. */
export function merged(findings: readonly Finding[]): Finding[] {
  const byMessage = new Map<string, Finding>();
  for (const finding of findings) {
    const first = byMessage.get(finding.message);
    if (!first) byMessage.set(finding.message, { ...finding, pages: [...finding.pages] });
    else first.pages.push(...finding.pages.filter((page) => page !== first.pages.at(-1)));
  }
  const all = [...byMessage.values()];
  return [...errorsIn(all), ...all.filter(({ severity }) => severity === 'warning')];
}

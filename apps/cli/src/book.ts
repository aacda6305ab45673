// From a book to its preflight report and its files.
import { parse, resolve } from 'node:path';
import { bookKind, type Book } from '@puzzle-book/engine/book/book';
import { describe, errorsIn, passedChecks, type Finding } from '@puzzle-book/engine/book/findings';
import { earningsOf, money } from '@puzzle-book/engine/book/money';
import { fillBook, type Studio } from '@puzzle-book/engine/book/pieces';
import { AI_DISCLOSURE, formFor, preflight, proofOf, usesPacks } from '@puzzle-book/engine/book/proof';
import { counted } from '@puzzle-book/engine/core/counted';
import { UserError } from '@puzzle-book/engine/core/errors';
import { PRINT_DPI } from '@puzzle-book/engine/core/units';
import type { Project } from '@puzzle-book/engine/library/project';
import type { Command } from 'commander';
import { fonts } from './assets';
import { formatOf, pageFiles, projectFile } from './deliver';
import { unusedPdfName, writeFiles } from './disk';
import { painterFor } from './painter';
import { run } from './run';

export interface BookFlags {
  output?: string;
  cover?: string;
  front?: string;
}

export const withBookFlags = (command: Command): Command =>
  command
    .option('--cover <file>', 'for a book: the full-wrap cover, as a .pdf, .png or .svg')
    .option('--front <file>', 'for a book: the front cover alone, such as front.png');

function report(book: Book, pages: number, findings: Finding[]): void {
  const lines = [
    ...passedChecks(book, findings).map((name) => `ok: ${name}`),
    ...findings.map((finding) => `${finding.severity}: ${describe(finding)}`),
  ];
  if (findings.some(({ fix }) => fix?.change.printer))
    lines.push('To print at home, put “printer: home” in the recipe.');
  if (book.printer === 'kdp') {
    const earnings = earningsOf(book, pages);
    const sum = (amount: number) => money(amount, book.market);
    lines.push(...formFor(book, pages).map(([label, value]) => `${label}: ${value}`));
    if (earnings)
      lines.push(
        `Estimates: printing ${sum(earnings.cost)}, lowest price ${sum(earnings.lowestPrice)}, royalty ${sum(earnings.royalty)} at ${sum(book.price)}`,
      );
    if (usesPacks(book)) lines.push(`note: ${AI_DISCLOSURE}`);
  }
  console.error(lines.join('\n'));
}

async function studioFor(book: Book): Promise<Studio> {
  const photos = bookKind.photos?.(book) ?? [];
  return photos.length > 0 ? { lens: await painterFor(photos) } : {};
}

export async function deliverBook(
  project: Project<Book>,
  flags: BookFlags,
  defaultStem: string,
): Promise<void> {
  const path = flags.output ?? unusedPdfName(defaultStem);
  const paths = [path, flags.cover, flags.front].flatMap((each) => each ?? []);
  if (new Set(paths.map((each) => resolve(each))).size < paths.length)
    throw new UserError('Give the interior and each cover a file of its own.');
  const wrong = paths.find((each) => formatOf(each) === 'json' && each !== path);
  if (wrong) throw new UserError(`${wrong}: a cover’s name must end in .pdf, .png or .svg.`);

  const book = await run(fillBook(project.payload, await studioFor(project.payload)));
  const proof = await run(proofOf(book, fonts));
  const findings = await run(preflight(book, proof));
  report(book, proof.pages.length, findings);
  const errors = errorsIn(findings).length;
  if (errors > 0) throw new UserError(`Preflight found ${counted(errors, 'error')}, so nothing was written.`);

  const photos = bookKind.photos?.(book, true) ?? [];
  const filesOf = (pages: (typeof proof.cover.front)[], to?: string) =>
    to ? pageFiles({ pages, answerPages: [] }, to, PRINT_DPI, photos) : [];
  const written = await writeFiles([
    ...(parse(path).ext.toLowerCase() === '.json'
      ? [projectFile({ ...project, payload: book }, path)]
      : await filesOf(proof.pages, path)),
    ...(await filesOf([book.printer === 'kdp' ? proof.cover : proof.cover.front], flags.cover)),
    ...(await filesOf([proof.cover.front], flags.front)),
  ]);
  const named = written.length > paths.length ? [`${written[0]} and ${written.length - 1} more`] : written;
  console.error(`Wrote ${named.join(', ')} (${counted(proof.pages.length, 'page')}, seed ${book.seed}).`);
}

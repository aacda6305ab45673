import { UserError } from '@puzzle-book/engine/core/errors';
import { step } from '@puzzle-book/engine/core/job';
import { fileStem } from '@puzzle-book/engine/export/fileName';
import { outputFiles, zipped } from '@puzzle-book/engine/export/files';
import type { ExportRecord } from '@puzzle-book/engine/library/exports';
import { pagesOf } from '@puzzle-book/engine/tools/make';
import { library } from '../../library';
import { lendUri, type LentUri } from '../../platform/uris';
import type { Session } from '../../session/session';
import type { RunJob } from '../../ui/useTask';

export interface ExportChoices {
  format: ExportRecord['format'];
  dpi: number;
  name: string;
}

/** Renders a saved project into the library. */
export function exportProject(
  session: Session,
  { format, dpi, name }: ExportChoices,
  run: RunJob,
): Promise<ExportRecord> {
  const { id, payload, pageSetup } = session.project();
  const { fonts, painter } = session.shop;
  const stem = fileStem(name);
  const pages = pagesOf(session.tool, payload, pageSetup, fonts);
  const each = outputFiles(pages, stem, { format, dpi, painter });
  const files = format === 'png' && each.length > 1 ? [zipped(each, stem)] : each;
  const [main, answers] = files.map((file, at) => ({
    ...file,
    write: (append: (bytes: Uint8Array) => Promise<void>) => run(step(file.write(append), at, files.length)),
  }));
  return library.addExport(id, format, main, answers);
}

export const filesOf = ({ fileUri, answersUri }: ExportRecord): string[] =>
  answersUri ? [fileUri, answersUri] : [fileUri];

export async function lendExport(path: string): Promise<LentUri> {
  const lent = await lendUri(path);
  if (!lent) throw new UserError('This file is no longer on the device. Export it again.');
  return lent;
}

import { step } from '@puzzle-book/engine/core/job';
import type { OutputFile } from '@puzzle-book/engine/export/files';
import type { ExportRecord } from '@puzzle-book/engine/library/exports';
import { library } from '../../library';
import type { RunJob } from '../../ui/useTask';

/** One export: a file, and its answers if they go apart. */
export interface Delivery {
  format: ExportRecord['format'];
  files: OutputFile[];
}

/** Renders the files of a saved project into the library, and gives their paths. */
export async function exportProject(id: string, deliveries: Delivery[], run: RunJob): Promise<string[]> {
  const all = deliveries.flatMap(({ files }) => files);
  const paths: string[] = [];
  for (const { format, files } of deliveries) {
    const [main, answers] = files.map((file) => ({
      ...file,
      write: (append: (bytes: Uint8Array) => Promise<void>) =>
        run(step(file.write(append), all.indexOf(file), all.length)),
    }));
    paths.push(...filesOf(await library.addExport(id, format, main, answers)));
  }
  return paths;
}

export const filesOf = ({ fileUri, answersUri }: ExportRecord): string[] =>
  answersUri ? [fileUri, answersUri] : [fileUri];

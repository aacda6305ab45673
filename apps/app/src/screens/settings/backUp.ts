import { counted } from '@puzzle-book/engine/core/counted';
import { fileStem } from '@puzzle-book/engine/export/fileName';
import { library } from '../../library';
import { host } from '../../platform/host';
import { OUTLET } from '../../platform/outlet';
import { sendOut } from '../../sendOut';
import type { RunJob } from '../../ui/useTask';

/** One project, or everything. Says what became of it. */
export async function backUp(run: RunJob, project?: { id: string; name: string }): Promise<string> {
  const began = host.now();
  const name = `${fileStem(project?.name ?? 'Puzzle Book Creator')} backup ${began.slice(0, 10)}.zip`;
  const { path, unreadable } = await library.backUp(project?.id ?? null, name, run);
  const outcome = await sendOut(path);
  if (!project) await library.noteBackup(began);
  return [
    outcome,
    // A share sheet does not say whether it was cancelled.
    OUTLET === 'share' && 'It protects your work only if you saved it outside this app.',
    unreadable > 0 && `It lacks ${counted(unreadable, 'item')} that cannot be opened here.`,
  ]
    .filter(Boolean)
    .join(' ');
}

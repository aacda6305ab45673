import { mdiExportVariant, mdiPrinterOutline } from '@mdi/js';
import { messageOf } from '@puzzle-book/engine/core/errors';
import { RESOLUTIONS } from '@puzzle-book/engine/export/files';
import type { ExportRecord } from '@puzzle-book/engine/library/exports';
import { PAGE_SIZES } from '@puzzle-book/engine/page/setup';
import { useEffect, useState } from 'react';
import { library } from '../../library';
import { fileNameOf } from '../../platform/mediaTypes';
import { handOver, OUTLET, printPdf } from '../../platform/outlet';
import { previewOf } from '../../session/pages';
import { saveSession } from '../../session/save';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { useQuestion } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { Notice, Progress } from '../../ui/Notice';
import { Sheet } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTask, type RunJob } from '../../ui/useTask';
import { PrintWarnings } from '../PrintWarnings';
import { sheetScreen, type SheetProps } from '../sheetScreen';
import { ExportList } from './ExportList';
import { exportProject, filesOf, lendExport, type ExportChoices } from './exportProject';

type Work = (run: RunJob) => Promise<unknown>;

function Export({ session, onClose }: SheetProps) {
  const project = session.project();
  const [choices, setChoices] = useState<ExportChoices>({ format: 'pdf', dpi: 300, name: project.name });
  const [records, setRecords] = useState<ExportRecord[]>([]);
  const [outcome, setOutcome] = useState('');
  const [rendering, setRendering] = useState(false);
  const [last, setLast] = useState<{ work: Work }>();
  const [dialog, ask] = useQuestion();
  const task = useTask();
  const choose = (changed: Partial<ExportChoices>) => setChoices({ ...choices, ...changed });
  const list = async () => setRecords(await library.listExports(session.project().id));

  function start(work: Work) {
    setLast({ work });
    setOutcome('');
    task.start(work);
  }

  useEffect(() => {
    library
      .listExports(session.project().id)
      .then(setRecords, (error: unknown) =>
        setOutcome(`Earlier exports could not be read. ${messageOf(error)}`),
      );
  }, [session]);

  async function render(format: ExportChoices['format'], run: RunJob): Promise<string[]> {
    await saveSession(session, ask);
    setRendering(true);
    const record = await exportProject(session, { ...choices, format }, run).finally(() =>
      setRendering(false),
    );
    await list();
    return filesOf(record);
  }

  async function deliver(paths: string[]) {
    const saved: string[] = [];
    const sent = OUTLET === 'download' ? paths : paths.slice(0, 1);
    for (const path of sent) saved.push((await handOver(await lendExport(path), fileNameOf(path))) ?? '');
    const rest = sent.length < paths.length ? ' The answers are in a file of their own, listed above.' : '';
    setOutcome(
      `${saved[0] ? `Saved to ${saved[0]}` : `Exported ${sent.map(fileNameOf).join(' and ')}.`}${rest}`,
    );
  }

  const print = async (path: string) => printPdf(await lendExport(path));
  const count = previewOf(session, project).pages.length;
  const packing = choices.format === 'png' && count > 1 ? ', one image each, in a ZIP file' : '';

  const footer = (
    <>
      {task.fault && last ? (
        <Notice kind="error" message={task.fault}>
          <Button label="Retry" onPress={() => start(last.work)} />
        </Notice>
      ) : null}
      {outcome ? (
        <Text role="status" size="small" selectable>
          {outcome}
        </Text>
      ) : null}
      {rendering ? (
        <Progress label="Exporting…" done={task.done ?? 0} onCancel={task.cancel} />
      ) : (
        <Row gap={12}>
          <Button
            icon={mdiPrinterOutline}
            label="Print"
            onPress={() => start(async (run) => print((await render('pdf', run))[0]))}
            style={{ flex: 1 }}
          />
          <Button
            kind="main"
            icon={mdiExportVariant}
            label={`Export ${choices.format.toUpperCase()}`}
            onPress={() => start(async (run) => deliver(await render(choices.format, run)))}
            style={{ flex: 1.4 }}
          />
        </Row>
      )}
    </>
  );

  return (
    <Sheet title="Export" onClose={onClose} footer={footer}>
      <PrintWarnings session={session} />
      <Choice
        label="Format"
        hint={`${count} ${count === 1 ? 'page' : 'pages'} of ${PAGE_SIZES[project.pageSetup.size].name}${packing}`}
        options={['pdf', 'png'] as const}
        nameOf={(format) => format.toUpperCase()}
        value={choices.format}
        onChange={(format) => choose({ format })}
      />
      {choices.format === 'png' ? (
        <Choice
          label="Resolution"
          options={RESOLUTIONS}
          nameOf={(dpi) => `${dpi} dpi`}
          value={choices.dpi}
          onChange={(dpi) => choose({ dpi })}
        />
      ) : null}
      <Field label="File name" value={choices.name} onChangeText={(name) => choose({ name })} />
      <ExportList
        records={records}
        onHandOver={(path) => start(() => deliver([path]))}
        onPrint={(path) => start(() => print(path))}
        onDelete={({ id, fileUri }) =>
          start(async () => {
            const message = 'Copies that you saved or shared elsewhere stay.';
            const answer = await ask({
              title: `Delete ${fileNameOf(fileUri)}?`,
              message,
              answers: ['Cancel', 'Delete'],
            });
            if (answer === 'Delete') await library.deleteExport(id).then(list);
          })
        }
      />
      {dialog}
    </Sheet>
  );
}

export const ExportScreen = sheetScreen(Export);

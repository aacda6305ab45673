import { mdiExportVariant, mdiPrinterOutline } from '@mdi/js';
import { messageOf } from '@puzzle-book/engine/core/errors';
import { fileStem } from '@puzzle-book/engine/export/fileName';
import type { ExportRecord } from '@puzzle-book/engine/library/exports';
import { useEffect, useState, type ReactNode } from 'react';
import { library } from '../../library';
import { fileNameOf } from '../../platform/mediaTypes';
import { OUTLET, printPdf } from '../../platform/outlet';
import { lendFile, sendOut } from '../../sendOut';
import { saveSession } from '../../session/save';
import { Button } from '../../ui/Button';
import { useQuestion } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { Notice, Progress } from '../../ui/Notice';
import { Sheet } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTask, type RunJob, type Work } from '../../ui/useTask';
import type { SheetProps } from '../sheetScreen';
import { ExportList } from './ExportList';
import { exportProject, type Delivery } from './exportProject';

interface Props extends SheetProps {
  /** The label of its main button. */
  action: string;
  /** What to print is always a PDF. */
  plan: (stem: string, toPrint: boolean) => Delivery[];
  /** The choices that `plan` goes by. */
  children: ReactNode;
}

export function ExportSheet({ session, onClose, action, plan, children }: Props) {
  const [name, setName] = useState(session.project().name);
  const [records, setRecords] = useState<ExportRecord[]>([]);
  const [outcome, setOutcome] = useState('');
  const [rendering, setRendering] = useState(false);
  const [last, setLast] = useState<{ work: Work }>();
  const [dialog, ask] = useQuestion();
  const task = useTask();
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
        setOutcome(`Your exports could not be read. ${messageOf(error)}`),
      );
  }, [session]);

  async function render(toPrint: boolean, run: RunJob): Promise<string[]> {
    await saveSession(session, ask);
    setRendering(true);
    const paths = await exportProject(session.project().id, plan(fileStem(name), toPrint), run).finally(() =>
      setRendering(false),
    );
    await list();
    return paths;
  }

  async function deliver(paths: string[]) {
    const sent = OUTLET === 'download' ? paths : paths.slice(0, 1);
    const rest = sent.length < paths.length ? ` ${fileNameOf(paths[1])} is listed above, to share next.` : '';
    setOutcome((await sendOut(...sent)) + rest);
  }

  const print = async (path: string) => printPdf(await lendFile(path));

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
            onPress={() => start(async (run) => print((await render(true, run))[0]))}
            style={{ flex: 1 }}
          />
          <Button
            kind="main"
            icon={mdiExportVariant}
            label={action}
            onPress={() => start(async (run) => deliver(await render(false, run)))}
            style={{ flex: 1.4 }}
          />
        </Row>
      )}
    </>
  );

  return (
    <Sheet title="Export" onClose={onClose} footer={footer}>
      {children}
      <Field label="File name" value={name} onChangeText={setName} />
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

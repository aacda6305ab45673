import { mdiAutoFix, mdiCheck, mdiExportVariant, mdiPlay, mdiRefresh } from '@mdi/js';
import { isPictureTool } from '@puzzle-book/engine/tools/pictureTool';
import type { ToolFront } from '../../tools/toolFront';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Notice, Progress } from '../../ui/Notice';
import { Footer } from '../../ui/Screen';
import type { Task } from '../../ui/useTask';

interface Props {
  task: Task;
  front: ToolFront;
  generated: boolean;
  /** Given while a batch has stopped short. */
  onContinue?: () => void;
  onGenerate: () => void;
  onExport: () => void;
  /** Given for a puzzle of a book, in place of Export. */
  onDone?: () => void;
}

export function ActionBar({ task, front, generated, onContinue, onGenerate, onExport, onDone }: Props) {
  const { action, progress } = front.making ?? { action: 'Generate', progress: 'Generating…' };
  // A picture comes out the same each time.
  const canRedo = !isPictureTool(front.tool);
  return (
    <Footer>
      {task.fault ? <Notice kind="error" message={task.fault} onDismiss={task.dismiss} /> : null}
      {/* Quick work ends before its first report of progress, so the buttons do not flicker. */}
      {task.done ? (
        <Progress label={progress} done={task.done} onCancel={task.cancel} />
      ) : (
        <Row gap={12}>
          {!generated || canRedo ? (
            <Button
              kind={generated || onDone ? 'plain' : 'main'}
              icon={onContinue ? mdiPlay : generated ? mdiRefresh : mdiAutoFix}
              label={onContinue ? 'Continue' : generated ? 'Regenerate' : action}
              onPress={onContinue ?? onGenerate}
              style={{ flex: 1 }}
            />
          ) : null}
          {onDone ? (
            <Button kind="main" icon={mdiCheck} label="Done" onPress={onDone} style={{ flex: 1 }} />
          ) : generated ? (
            <Button
              kind="main"
              icon={mdiExportVariant}
              label="Export"
              onPress={onExport}
              style={{ flex: 1 }}
            />
          ) : null}
        </Row>
      )}
    </Footer>
  );
}

import { mdiAutoFix, mdiExportVariant, mdiPlay, mdiRefresh } from '@mdi/js';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Notice, Progress } from '../../ui/Notice';
import { usePalette } from '../../ui/theme';
import type { useTask } from '../../ui/useTask';

interface Props {
  task: ReturnType<typeof useTask>;
  generated: boolean;
  /** Given while a batch has stopped short. */
  onContinue?: () => void;
  onGenerate: () => void;
  onExport: () => void;
}

export function ActionBar({ task, generated, onContinue, onGenerate, onExport }: Props) {
  return (
    <Column
      style={{
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderTopWidth: 1,
        borderColor: usePalette().hairline,
      }}
    >
      {task.fault ? <Notice kind="error" message={task.fault} onDismiss={task.dismiss} /> : null}
      {/* Quick work ends before its first report of progress, so the buttons do not flicker. */}
      {task.done ? (
        <Progress label="Generating…" done={task.done} onCancel={task.cancel} />
      ) : (
        <Row gap={12}>
          <Button
            kind={generated ? 'plain' : 'main'}
            icon={onContinue ? mdiPlay : generated ? mdiRefresh : mdiAutoFix}
            label={onContinue ? 'Continue' : generated ? 'Regenerate' : 'Generate'}
            onPress={onContinue ?? onGenerate}
            style={{ flex: 1 }}
          />
          {generated ? (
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
    </Column>
  );
}

import { mdiTrashCanOutline } from '@mdi/js';
import type { Project } from '@puzzle-book/engine/library/project';
import { Button, IconButton } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, TOUCH, usePalette } from '../../ui/theme';
import { when } from '../../ui/when';

interface Props {
  project: Project;
  onOpen: () => void;
  onDiscard: () => void;
}

export function DraftCard({ project, onOpen, onDiscard }: Props) {
  const backgroundColor = usePalette().warningWash;
  return (
    <Row
      gap={4}
      style={{ flexGrow: 1, backgroundColor, borderRadius: RADIUS, paddingLeft: 14, paddingVertical: 8 }}
    >
      <Column grow gap={0}>
        <Text strong numberOfLines={1}>
          {project.name}
        </Text>
        <Hint>Unsaved · {when(project.updatedAt)}</Hint>
      </Column>
      <Button label="Continue" onPress={onOpen} style={{ minHeight: TOUCH, paddingHorizontal: 12 }} />
      <IconButton icon={mdiTrashCanOutline} label="Discard" onPress={onDiscard} />
    </Row>
  );
}

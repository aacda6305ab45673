import { mdiDotsVertical } from '@mdi/js';
import { kindOf } from '@puzzle-book/engine/library/kinds';
import type { ProjectRow } from '@puzzle-book/engine/library/projects';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';
import { lendUri } from '../../platform/uris';
import { CENTERED_ROW, IconButton, Touch } from '../../ui/Button';
import { Column, Row, useCardStyle } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { PAGE_SHADOW } from '../../ui/theme';
import { when } from '../../ui/when';

const PAPER = { width: 52, height: 66 };
const LARGE_PAPER = { width: 102, height: 132 };

function Thumbnail({ path, size }: { path: string | null; size: typeof PAPER }) {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!path) return;
    // A missing thumbnail leaves blank paper.
    const lending = lendUri(path).catch(() => null);
    void lending.then((lent) => setUri(lent?.uri));
    return () => void lending.then((lent) => lent?.release());
  }, [path]);
  return (
    <View aria-hidden style={[size, { backgroundColor: '#FFFFFF', boxShadow: PAGE_SHADOW }]}>
      {uri ? <Image source={{ uri }} resizeMode="contain" style={size} /> : null}
    </View>
  );
}

interface Props {
  row: ProjectRow;
  large: boolean;
  onOpen: () => void;
  onMenu: () => void;
}

export function ProjectCard({ row, large, onOpen, onMenu }: Props) {
  const details = `${kindOf(row).name} · ${when(row.updatedAt)}`;
  return (
    <Row gap={0} style={useCardStyle()}>
      <Touch
        label={`Open ${row.name}, ${details}`}
        onPress={onOpen}
        onLongPress={onMenu}
        style={[CENTERED_ROW, { flex: 1, gap: 14, padding: 10 }]}
      >
        <Thumbnail path={row.thumbnailUri} size={large ? LARGE_PAPER : PAPER} />
        <Column grow gap={2}>
          <Text strong numberOfLines={2}>
            {row.name}
          </Text>
          <Text size="small" tone="secondary">
            {details}
          </Text>
        </Column>
      </Touch>
      <IconButton icon={mdiDotsVertical} label={`More for ${row.name}`} onPress={onMenu} />
    </Row>
  );
}

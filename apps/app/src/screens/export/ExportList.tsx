import { mdiPrinterOutline, mdiShareVariantOutline, mdiTrashCanOutline, mdiTrayArrowDown } from '@mdi/js';
import type { ExportRecord } from '@puzzle-book/engine/library/exports';
import { fileNameOf } from '../../platform/mediaTypes';
import { OUTLET } from '../../platform/outlet';
import { IconButton } from '../../ui/Button';
import { Column, Labeled, Row, useCardStyle } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { when } from '../../ui/when';
import { filesOf } from './exportProject';

const HAND_OVER = {
  share: { verb: 'Share', icon: mdiShareVariantOutline },
  download: { verb: 'Download', icon: mdiTrayArrowDown },
}[OUTLET];

interface Props {
  records: ExportRecord[];
  onHandOver: (path: string) => void;
  onPrint: (path: string) => void;
  onDelete: (record: ExportRecord) => void;
}

export function ExportList({ records, onHandOver, onPrint, onDelete }: Props) {
  const card = useCardStyle();
  if (records.length === 0) return null;
  return (
    <Labeled label="Your exports">
      {records.map((record) => (
        <Row key={record.id} gap={0} style={[card, { paddingLeft: 12, paddingVertical: 6 }]}>
          <Column grow>
            {filesOf(record).map((path) => (
              <Row key={path} gap={0}>
                <Column grow gap={0}>
                  <Text numberOfLines={2}>{fileNameOf(path)}</Text>
                  <Text size="small" tone="secondary">
                    {when(record.createdAt)}
                  </Text>
                </Column>
                {record.format === 'pdf' ? (
                  <IconButton
                    icon={mdiPrinterOutline}
                    label={`Print ${fileNameOf(path)}`}
                    onPress={() => onPrint(path)}
                  />
                ) : null}
                <IconButton
                  icon={HAND_OVER.icon}
                  label={`${HAND_OVER.verb} ${fileNameOf(path)}`}
                  onPress={() => onHandOver(path)}
                />
              </Row>
            ))}
          </Column>
          <IconButton
            icon={mdiTrashCanOutline}
            label={`Delete ${fileNameOf(record.fileUri)}`}
            onPress={() => onDelete(record)}
          />
        </Row>
      ))}
    </Labeled>
  );
}

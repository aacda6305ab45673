import { mdiPencilOutline, mdiRefresh, mdiTrashCanOutline } from '@mdi/js';
import { withPieceRedone, withPiecesAt, type Place } from '@puzzle-book/engine/book/sections';
import { isPictureTool } from '@puzzle-book/engine/tools/pictureTool';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import { IconButton, Touch } from '../../ui/Button';
import { Hint } from '../../ui/Card';
import { Fault, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { BookPanelProps } from './panel';

export function PieceRow({
  book,
  proof,
  place,
  change,
  showPage,
  editPiece,
}: BookPanelProps & { place: Place }) {
  const section = book.sections.at(place.section);
  const piece = section?.pieces.at(place.at);
  if (!section || !piece) return null;
  const placed = proof?.pieces.find(({ section: index, at }) => index === place.section && at === place.at);
  const isPicture = isPictureTool(toolOf(section));
  const name = placed?.label || `${isPicture ? 'Picture' : 'Puzzle'} ${place.at + 1}`;
  const title = piece.payload.title === section.template.title ? '' : piece.payload.title;
  const details = [title && name, placed?.sheet.note, placed && `page ${placed.page}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row gap={0}>
      <Touch
        label={`Show ${title || name}: ${details}`}
        onPress={() => placed && showPage(placed.page)}
        style={{ flex: 1, justifyContent: 'center', paddingVertical: 4 }}
      >
        <Text numberOfLines={1}>{title || name}</Text>
        <Hint>{details}</Hint>
        <Fault>{placed?.state.is === 'faulty' ? placed.state.fault : undefined}</Fault>
      </Touch>
      <IconButton icon={mdiPencilOutline} label={`Edit ${name}`} onPress={() => editPiece(place)} />
      {isPicture ? null : (
        <IconButton
          icon={mdiRefresh}
          label={`Regenerate ${name}`}
          onPress={() => change((now) => withPieceRedone(now, place))}
        />
      )}
      <IconButton
        icon={mdiTrashCanOutline}
        label={`Remove ${name}`}
        onPress={() => change((now) => withPiecesAt(now, place, 1, []))}
      />
    </Row>
  );
}

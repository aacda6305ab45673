import { mdiImagePlusOutline } from '@mdi/js';
import { withGuides } from '@puzzle-book/engine/book/cover/cover';
import type { CoverDesign } from '@puzzle-book/engine/book/cover/design';
import { COVER_OPTIONS, NAMING } from '@puzzle-book/engine/book/options';
import { useMemo, useState } from 'react';
import { PhotoNotices } from '../../tools/pictures/PhotoPrompt';
import { usePhotoIntake } from '../../tools/pictures/usePhotoIntake';
import { OptionFields } from '../../tools/shared/OptionFields';
import { Button, Touch } from '../../ui/Button';
import { Desk, Paper } from '../../ui/Desk';
import { Column } from '../../ui/layout';
import { Pager } from '../../ui/Pager';
import { Zoomed } from '../../ui/Zoomed';
import type { BookPanelProps } from './panel';

export function CoverPanel({ session, book, faultOf, change }: BookPanelProps) {
  const design = (changes: Partial<CoverDesign>, field?: string) =>
    change((now) => ({ ...now, cover: { ...now.cover, ...changes } }), field);
  const picker = usePhotoIntake({ several: false, onPhoto: (picture) => design({ picture }) });
  const fields = (from: number, to?: number) => (
    <OptionFields
      options={COVER_OPTIONS.slice(from, to)}
      payload={book.cover}
      faultOf={(key) => faultOf(`cover.${key}`)}
      onChange={design}
    />
  );
  return (
    <>
      {fields(0, 2)}
      {book.cover.picture ? (
        <Button label="Show puzzles in place of the picture" onPress={() => design({ picture: null })} />
      ) : (
        <Button icon={mdiImagePlusOutline} label="Use my own picture" onPress={picker.pick} />
      )}
      <PhotoNotices picker={picker} wanted={picker.asked} />
      <OptionFields options={NAMING} payload={book} faultOf={faultOf} onChange={session.set} />
      {fields(2)}
    </>
  );
}

export function CoverPreview({ session, book, proof }: BookPanelProps) {
  const { fonts } = session;
  const forPress = book.printer === 'kdp';
  const page = useMemo(
    () => proof && (forPress ? withGuides(proof.cover, fonts) : proof.cover.front),
    [proof, forPress, fonts],
  );
  const [zoomed, setZoomed] = useState(false);
  if (!page) return null;
  return (
    <Column grow gap={0} style={{ paddingTop: 12, paddingHorizontal: 12 }}>
      <Desk>
        {(room) => (
          <Touch label="Zoom in on the cover" onPress={() => setZoomed(true)}>
            <Paper page={page} room={room} />
          </Touch>
        )}
      </Desk>
      <Pager index={0} count={1} onTurn={() => undefined}>
        {forPress ? 'The pink trim, spine and barcode guides never print' : 'Front cover'}
      </Pager>
      {zoomed ? <Zoomed page={page} title="Cover" onClose={() => setZoomed(false)} /> : null}
    </Column>
  );
}

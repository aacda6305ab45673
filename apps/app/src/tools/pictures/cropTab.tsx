import { mdiFlipHorizontal, mdiRotateRight } from '@mdi/js';
import { millimeters } from '@puzzle-book/engine/core/units';
import { largestCrop, placedCrop, placeOfCrop } from '@puzzle-book/engine/page/crop';
import {
  framedSize,
  framingMatrix,
  inverse,
  mapRect,
  turned,
  WHOLE,
  type Rect,
} from '@puzzle-book/engine/page/framing';
import { paperSize } from '@puzzle-book/engine/page/setup';
import type { PicturePayload } from '@puzzle-book/engine/tools/pictureTool';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import type { Session } from '../../session/session';
import { Button, Links } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Desk, Paper } from '../../ui/Desk';
import { Row } from '../../ui/layout';
import { Slider } from '../../ui/Slider';
import { setterOf, type PanelProps, type StageProps, type Tab } from '../toolFront';
import { CROP_REACH, CropFrame } from './CropFrame';
import { plateOfPhoto } from './plates';

const RATIOS = ['Free', 'Page', '1:1', '4:3', '3:4', '3:2', '2:3', '16:9'];

const SLIDERS = [
  ['size', 'Crop size'],
  ['across', 'Across'],
  ['down', 'Down'],
] as const;

const useRatio = create<string>(() => RATIOS[0]);

/** A crop is stored in the source's terms, and worked on as it is shown: turned and mirrored. */
function cropAsShown(session: Session, payload: PicturePayload) {
  const uncropped = { ...payload, crop: null };
  const toShown = framingMatrix(uncropped);
  const { width, height } = framedSize(uncropped);
  return {
    rect: mapRect(toShown, payload.crop ?? WHOLE),
    set: (rect: Rect, field?: string) =>
      setterOf<PicturePayload>(session)({ crop: mapRect(inverse(toShown), rect) }, field),
    shapeOf(ratio: string): number | null {
      if (ratio === 'Free') return null;
      const { pageSetup } = session.project();
      const paper = paperSize(pageSetup);
      const inMargins = [paper.width, paper.height].map((side) => side - 2 * millimeters(pageSetup.marginMm));
      const [across, down] = ratio === 'Page' ? inMargins : ratio.split(':').map(Number);
      return (across / down) * (height / width);
    },
  };
}

function CropPanel({ session, payload, onImport }: PanelProps<PicturePayload>) {
  const set = setterOf<PicturePayload>(session);
  const ratio = useRatio();
  const crop = cropAsShown(session, payload);
  const free = () => useRatio.setState(RATIOS[0], true);
  useEffect(() => free, [payload.rotation, payload.sourceUri]);

  function choose(chosen: string) {
    const shape = crop.shapeOf(chosen);
    useRatio.setState(chosen, true);
    if (shape) crop.set(largestCrop(shape, crop.rect));
  }

  return (
    <>
      <Row gap={12}>
        <Button
          icon={mdiRotateRight}
          label="Rotate"
          onPress={() => set({ rotation: turned(payload) })}
          style={{ flex: 1 }}
        />
        <Button
          icon={mdiFlipHorizontal}
          label="Flip"
          onPress={() => set({ flipH: !payload.flipH })}
          style={{ flex: 1 }}
        />
      </Row>
      <Choice
        label="Shape"
        hint="Drag the corners, the sides or the middle."
        options={RATIOS}
        nameOf={String}
        value={ratio}
        onChange={choose}
      />
      {SLIDERS.map(([part, label]) => (
        <Slider
          key={part}
          label={label}
          least={0}
          most={100}
          value={Math.round(100 * placeOfCrop(crop.rect)[part])}
          onChange={(percent) => crop.set(placedCrop(crop.rect, { [part]: percent / 100 }), 'crop')}
          onRelease={session.endStep}
        />
      ))}
      <Links>
        <Button kind="link" label="Choose another photo" onPress={onImport} />
        {payload.crop ? (
          <Button
            kind="link"
            label="Remove the crop"
            onPress={() => {
              free();
              set({ crop: null });
            }}
          />
        ) : null}
      </Links>
    </>
  );
}

function CropStage({ session, payload }: StageProps<PicturePayload>) {
  const { sourceUri, sourceSize, rotation, flipH } = payload;
  const ratio = useRatio();
  const crop = cropAsShown(session, payload);
  const page = useMemo(
    () => sourceUri && plateOfPhoto({ sourceUri, sourceSize, rotation, flipH, crop: null }),
    [sourceUri, sourceSize, rotation, flipH],
  );
  return (
    <Desk>
      {({ width, height }) =>
        page && (
          <Paper page={page} room={{ width: width - CROP_REACH, height: height - CROP_REACH }}>
            {(size) => (
              <CropFrame
                size={size}
                rect={crop.rect}
                shape={crop.shapeOf(ratio)}
                onChange={(rect) => crop.set(rect, 'crop')}
                onRelease={session.endStep}
              />
            )}
          </Paper>
        )
      }
    </Desk>
  );
}

export const cropTab = <Payload extends PicturePayload>(): Tab<Payload> => ({
  name: 'Crop',
  fields: ['crop'],
  Panel: CropPanel,
  Stage: CropStage,
});

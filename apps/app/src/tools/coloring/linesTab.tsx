import { DETAILS } from '@puzzle-book/engine/lineart/art';
import { plateOf } from '@puzzle-book/engine/page/pictures';
import {
  LINE_WIDTH,
  STYLE_IDS,
  STYLES,
  THRESHOLD,
  type ColoringPayload,
} from '@puzzle-book/engine/tools/coloring/settings';
import { useMemo } from 'react';
import { Choice, Toggle } from '../../ui/Choice';
import { Desk, Paper } from '../../ui/Desk';
import { Column, Row } from '../../ui/layout';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { plateOfPhoto } from '../pictures/plates';
import { sliding } from '../pictures/sliding';
import type { PanelProps, StageProps, Tab } from '../toolFront';

const ABOUT = {
  clean: 'Smooth, closed lines from a photo.',
  classic: 'Every edge of a photo, as it is.',
  drawing: 'Crisp ink from a sketch or a scan.',
};
const DETAIL_NAMES = { low: 'Low', medium: 'Medium', high: 'High' };
const GAP = 12;
const CAPTION_HEIGHT = 26;

function LinesPanel({ session, payload }: PanelProps<ColoringPayload>) {
  return (
    <>
      <Choice
        label="Style"
        hint={ABOUT[payload.style]}
        options={STYLE_IDS}
        nameOf={(id) => STYLES[id].name}
        value={payload.style}
        onChange={(style) =>
          style !== payload.style && session.set({ style, threshold: STYLES[style].threshold })
        }
      />
      <Choice
        label="Detail"
        options={DETAILS}
        nameOf={(id) => DETAIL_NAMES[id]}
        value={payload.detail}
        onChange={(detail) => session.set({ detail })}
      />
      <Slider
        label="Line thickness"
        {...LINE_WIDTH}
        value={payload.lineWidth}
        {...sliding(session, 'lineWidth', (lineWidth) => ({ lineWidth }))}
      />
      <Column gap={6}>
        <Slider
          label="Threshold"
          {...THRESHOLD}
          value={payload.threshold}
          {...sliding(session, 'threshold', (threshold) => ({ threshold }))}
        />
        <Text size="small" tone="secondary">
          A higher threshold keeps fewer lines.
        </Text>
      </Column>
      <Toggle
        label="Remove background fill"
        hint="Off, a pale copy of the photo guides the shading"
        value={payload.removeFill}
        onChange={(removeFill) => session.set({ removeFill })}
      />
    </>
  );
}

function SideBySide({ session, payload, page }: StageProps<ColoringPayload>) {
  const { sourceUri, sourceSize, crop, rotation, flipH, art } = payload;
  const original = useMemo(
    () => sourceUri && plateOfPhoto({ sourceUri, sourceSize, crop, rotation, flipH }),
    [sourceUri, sourceSize, crop, rotation, flipH],
  );
  const result = useMemo(() => plateOf(page), [page]);
  const sides = original
    ? [
        { name: 'Original', plate: original },
        { name: art ? 'Line art' : 'Convert draws the lines', plate: result },
      ]
    : [];
  return (
    <Desk>
      {({ width, height }) => (
        <Row gap={GAP}>
          {sides.map(({ name, plate }, at) => (
            <Column key={at} gap={6} style={{ alignItems: 'center' }}>
              <Paper page={plate} room={{ width: (width - GAP) / 2, height: height - CAPTION_HEIGHT }} />
              <Text role="status" size="small" tone="secondary">
                {name}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </Desk>
  );
}

export const linesTab: Tab<ColoringPayload> = {
  name: 'Lines',
  fields: [],
  Panel: LinesPanel,
  Stage: SideBySide,
};

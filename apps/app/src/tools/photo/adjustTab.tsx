import { mdiAutoFix, mdiCompare } from '@mdi/js';
import { plateOf } from '@puzzle-book/engine/page/pictures';
import { coloringTool } from '@puzzle-book/engine/tools/coloring/tool';
import { FILTERS, RANGES, UNADJUSTED, type PhotoPayload } from '@puzzle-book/engine/tools/photo/settings';
import { enhancement } from '@puzzle-book/engine/tools/photo/tone';
import { photoOf } from '@puzzle-book/engine/tools/pictureTool';
import { useMemo, useState } from 'react';
import { painter } from '../../platform/painter';
import { previewOf } from '../../session/pages';
import { useStartFrom } from '../../session/startFrom';
import { Button, CENTERED_ROW, Links, Touch } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Desk, Paper } from '../../ui/Desk';
import { Icon } from '../../ui/Icon';
import { Fault, Row } from '../../ui/layout';
import { Slider } from '../../ui/Slider';
import { Text } from '../../ui/Text';
import { useIsWide, usePalette } from '../../ui/theme';
import { useTask } from '../../ui/useTask';
import { sliding } from '../pictures/sliding';
import type { PanelProps, StageProps, Tab } from '../toolFront';

const SLIDERS = {
  brightness: 'Brightness',
  contrast: 'Contrast',
  saturation: 'Saturation',
  sharpen: 'Sharpen',
} as const;
const FILTER_NAMES = { none: 'Color', grayscale: 'Grayscale', sepia: 'Sepia' };

function AdjustPanel({ session, payload }: PanelProps<PhotoPayload>) {
  const task = useTask();
  const startFrom = useStartFrom(session);
  return (
    <>
      <Row gap={12}>
        <Button
          icon={mdiAutoFix}
          label="Auto enhance"
          onPress={() => task.start(async () => session.set(await enhancement(payload, painter)))}
          style={{ flex: 2 }}
        />
        <Button label="Reset" onPress={() => session.set(UNADJUSTED)} style={{ flex: 1 }} />
      </Row>
      {(Object.keys(SLIDERS) as (keyof typeof SLIDERS)[]).map((name) => (
        <Slider
          key={name}
          label={SLIDERS[name]}
          {...RANGES[name]}
          value={payload[name]}
          {...sliding(session, name, (value) => ({ [name]: value }))}
        />
      ))}
      <Choice
        label="Filter"
        options={FILTERS}
        nameOf={(filter) => FILTER_NAMES[filter]}
        value={payload.filter}
        onChange={(filter) => session.set({ filter })}
      />
      <Links>
        <Button
          kind="link"
          label="Make a coloring page from this"
          onPress={() =>
            task.start(() => startFrom(coloringTool, { ...coloringTool.defaults, ...photoOf(payload) }))
          }
        />
      </Links>
      <Fault>{task.fault}</Fault>
    </>
  );
}

function AdjustStage({ session, payload, page }: StageProps<PhotoPayload>) {
  const [comparing, setComparing] = useState(false);
  const { secondary } = usePalette();
  const original = useMemo(
    () =>
      comparing &&
      previewOf(session, {
        ...session.project(),
        payload: { ...payload, ...UNADJUSTED, texts: [] } as PhotoPayload,
      }).pages[0],
    [session, payload, comparing],
  );
  // A phone has no room to spare for the paper round the photo.
  const wide = useIsWide();
  const shown = useMemo(() => (wide ? original || page : plateOf(original || page)), [wide, original, page]);
  return (
    <>
      <Desk>{(room) => <Paper page={shown} room={room} />}</Desk>
      <Touch
        label="Hold to compare"
        onPressIn={() => setComparing(true)}
        onPressOut={() => setComparing(false)}
        style={[CENTERED_ROW, { alignSelf: 'center', marginBottom: -12 }]}
      >
        <Icon path={mdiCompare} color={secondary} size={18} />
        <Text size="small" tone="secondary" selectable={false}>
          {comparing ? 'The original' : 'Hold to compare'}
        </Text>
      </Touch>
    </>
  );
}

export const adjustTab: Tab<PhotoPayload> = {
  name: 'Adjust',
  fields: [],
  Panel: AdjustPanel,
  Stage: AdjustStage,
};

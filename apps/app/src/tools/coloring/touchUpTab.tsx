import { svgPath } from '@puzzle-book/engine/export/svgPath';
import { plateOf } from '@puzzle-book/engine/page/pictures';
import { MOST_TOUCHES, type ColoringPayload } from '@puzzle-book/engine/tools/coloring/settings';
import { inSource, touchOf } from '@puzzle-book/engine/tools/coloring/touchUp';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { create } from 'zustand';
import { Button, Links } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Desk, Paper } from '../../ui/Desk';
import { DragSurface } from '../../ui/DragSurface';
import { Notice } from '../../ui/Notice';
import { Slider } from '../../ui/Slider';
import { usePalette } from '../../ui/theme';
import type { PanelProps, StageProps, Tab } from '../toolFront';

const PENS = {
  rub: { name: 'Rub out', hint: 'Drag over the lines that you do not want.' },
  draw: { name: 'Draw', hint: 'Draw a missing line. It is smoothed, and as thick as the others.' },
  loop: { name: 'Loop the subject', hint: 'Draw round what you want to keep. The rest is dropped.' },
};
const PEN_IDS = Object.keys(PENS) as (keyof typeof PENS)[];
/** A loop that spans less of the picture than this was a slip, and would drop everything. */
const SMALLEST_LOOP = 0.1;

/** The rubber's width is in hundredths of the picture's. */
const usePen = create(() => ({ pen: PEN_IDS[0], rubber: 5 }));

function TouchUpPanel({ session, payload: { art, touches, loop } }: PanelProps<ColoringPayload>) {
  const { pen, rubber } = usePen();
  return (
    <>
      {art ? null : (
        <Notice message="Convert the photo first. Your touches are kept when you convert again." />
      )}
      {touches.length >= MOST_TOUCHES ? (
        <Notice message={`A page takes up to ${MOST_TOUCHES} touches.`} />
      ) : null}
      <Choice
        label="Pen"
        hint={PENS[pen].hint}
        options={PEN_IDS}
        nameOf={(id) => PENS[id].name}
        value={pen}
        onChange={(chosen) => usePen.setState({ pen: chosen })}
      />
      {pen === 'rub' ? (
        <Slider
          label="Rubber size"
          least={1}
          most={20}
          value={rubber}
          onChange={(size) => usePen.setState({ rubber: size })}
          onRelease={session.endStep}
        />
      ) : null}
      <Links>
        {touches.length > 0 ? (
          <Button kind="link" label="Remove my touches" onPress={() => session.set({ touches: [] })} />
        ) : null}
        {loop ? (
          <Button kind="link" label="Remove the loop" onPress={() => session.set({ loop: null })} />
        ) : null}
      </Links>
    </>
  );
}

function spans(gesture: number[], axis: number): number {
  const places = gesture.filter((_, at) => at % 2 === axis);
  return Math.max(...places) - Math.min(...places);
}

function TouchUpStage({ session, payload, page }: StageProps<ColoringPayload>) {
  const { pen, rubber } = usePen();
  const { accent } = usePalette();
  const [gesture, setGesture] = useState<number[]>([]);
  const plate = useMemo(() => plateOf(page), [page]);

  function keep(points: number[]) {
    if (pen === 'loop') {
      if (Math.min(spans(points, 0), spans(points, 1)) > SMALLEST_LOOP)
        session.set({ loop: inSource(payload, points) });
    } else if (payload.touches.length < MOST_TOUCHES) {
      session.set({ touches: [...payload.touches, touchOf(payload, pen, points, rubber / 200)] });
    }
  }

  function start(fromX: number, fromY: number) {
    if (!payload.art) return null;
    let points: number[] = [];
    const move = (x: number, y: number) =>
      setGesture((points = [...points, ...[x, y].map((place) => Math.max(0, Math.min(1, place)))]));
    move(fromX, fromY);
    move(fromX, fromY);
    return {
      move,
      end() {
        setGesture([]);
        keep(points);
      },
    };
  }

  return (
    <Desk>
      {(room) => (
        <Paper page={plate} room={room}>
          {(size) => (
            <>
              {gesture.length > 0 ? (
                <View style={StyleSheet.absoluteFill}>
                  <Svg {...size}>
                    <Path
                      d={svgPath({
                        verbs: `M${'L'.repeat(gesture.length / 2 - 1)}`,
                        points: gesture.map((place, at) => place * (at % 2 ? size.height : size.width)),
                      })}
                      fill="none"
                      stroke={accent}
                      strokeOpacity={pen === 'rub' ? 0.35 : 1}
                      strokeWidth={pen === 'rub' ? (rubber / 100) * size.width : 2}
                      strokeLinecap="round"
                      strokeLinejoin="round"
                    />
                  </Svg>
                </View>
              ) : null}
              <DragSurface label="The line art" size={size} onStart={start} />
            </>
          )}
        </Paper>
      )}
    </Desk>
  );
}

export const touchUpTab: Tab<ColoringPayload> = {
  name: 'Touch up',
  fields: [],
  Panel: TouchUpPanel,
  Stage: TouchUpStage,
};

import { mdiCursorMove, mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import { clamp } from '@puzzle-book/engine/core/clamp';
import { svgPath } from '@puzzle-book/engine/export/svgPath';
import { mapPoints, scaling } from '@puzzle-book/engine/page/framing';
import { group, type Size } from '@puzzle-book/engine/page/model';
import { plateOf } from '@puzzle-book/engine/page/pictures';
import { MOST_TOUCHES, type ColoringPayload } from '@puzzle-book/engine/tools/coloring/settings';
import { inSource, touchOf } from '@puzzle-book/engine/tools/coloring/touchUp';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconButton } from '../../ui/Button';
import { Desk, Paper } from '../../ui/Desk';
import { DragSurface, type Drag } from '../../ui/DragSurface';
import { Column, Row } from '../../ui/layout';
import { usePalette } from '../../ui/theme';
import type { StageProps } from '../toolFront';
import { partInView, type Focus } from './closeUp';
import { usePen } from './pen';

/** A loop that spans less of the picture than this was a slip, and would drop everything. */
const SMALLEST_LOOP = 0.1;
const MOST_ZOOM = 8;

function spans(gesture: number[], axis: number): number {
  const places = gesture.filter((_, at) => at % 2 === axis);
  return Math.max(...places) - Math.min(...places);
}

interface EaselProps extends StageProps<ColoringPayload> {
  room: Size;
  focus: Focus;
  onFocus: (focus: Focus) => void;
}

function Easel({ session, payload, page, room, focus, onFocus }: EaselProps) {
  const { pen, rubber, isMoving } = usePen();
  const { accent } = usePalette();
  const [gesture, setGesture] = useState<number[]>([]);
  const plate = useMemo(() => plateOf(page), [page]);
  const { x, y, w, h } = partInView(plate, room, focus);
  const part = useMemo(
    () => ({
      width: w * plate.width,
      height: h * plate.height,
      draw: () => [group(-x * plate.width, -y * plate.height, plate.draw())],
    }),
    [plate, x, y, w, h],
  );
  // It keeps its size under the finger, so it is finer up close.
  const radius = rubber / 200 / focus.zoom;

  function keep(inView: number[]) {
    const points = mapPoints([w, 0, 0, h, x, y], inView);
    if (pen === 'loop') {
      if (Math.min(spans(points, 0), spans(points, 1)) > SMALLEST_LOOP)
        session.set({ loop: inSource(payload, points) });
    } else if (payload.touches.length < MOST_TOUCHES) {
      session.set({ touches: [...payload.touches, touchOf(payload, pen, points, radius)] });
    }
  }

  const startMoving = (fromX: number, fromY: number): Drag => ({
    move: (toX, toY) => onFocus({ ...focus, x: x + (0.5 + fromX - toX) * w, y: y + (0.5 + fromY - toY) * h }),
    end: () => undefined,
  });

  function startDrawing(fromX: number, fromY: number): Drag | null {
    if (!payload.art) return null;
    let points: number[] = [];
    const move = (...to: number[]) =>
      setGesture((points = [...points, ...to.map((place) => clamp(0, place, 1))]));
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
    <Paper page={part} room={room}>
      {(size) => (
        <>
          {gesture.length > 0 ? (
            <View style={StyleSheet.absoluteFill}>
              <Svg {...size}>
                <Path
                  d={svgPath({
                    verbs: `M${'L'.repeat(gesture.length / 2 - 1)}`,
                    points: mapPoints(scaling(size.width, size.height), gesture),
                  })}
                  fill="none"
                  stroke={accent}
                  strokeOpacity={pen === 'rub' ? 0.35 : 1}
                  strokeWidth={pen === 'rub' ? (2 * radius * size.width) / w : 2}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              </Svg>
            </View>
          ) : null}

          <DragSurface
            label="The line art"
            size={size}
            onStart={isMoving && focus.zoom > 1 ? startMoving : startDrawing}
          />
        </>
      )}
    </Paper>
  );
}

export function TouchUpStage(props: StageProps<ColoringPayload>) {
  const { isMoving } = usePen();
  const [focus, setFocus] = useState<Focus>({ zoom: 1, x: 0.5, y: 0.5 });
  const { zoom } = focus;
  return (
    <Row grow gap={4} style={{ marginRight: -8 }}>
      <Desk>{(room) => <Easel {...props} room={room} focus={focus} onFocus={setFocus} />}</Desk>
      <Column gap={0}>
        <IconButton
          icon={mdiMagnifyPlusOutline}
          label="Zoom in"
          disabled={zoom === MOST_ZOOM}
          onPress={() => setFocus({ ...focus, zoom: zoom * 2 })}
        />
        <IconButton
          icon={mdiMagnifyMinusOutline}
          label="Zoom out"
          disabled={zoom === 1}
          onPress={() => setFocus({ ...focus, zoom: zoom / 2 })}
        />
        <IconButton
          icon={mdiCursorMove}
          label="Drag to move the view"
          isOn={isMoving && zoom > 1}
          disabled={zoom === 1}
          onPress={() => usePen.setState({ isMoving: !isMoving })}
        />
      </Column>
    </Row>
  );
}

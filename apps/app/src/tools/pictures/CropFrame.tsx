import { draggedCrop, type Handle } from '@puzzle-book/engine/page/crop';
import type { Rect } from '@puzzle-book/engine/page/framing';
import type { Size } from '@puzzle-book/engine/page/model';
import { StyleSheet, View } from 'react-native';
import { DragSurface } from '../../ui/DragSurface';
import { usePalette } from '../../ui/theme';

/** How near a side a finger must land to take hold of it. */
export const CROP_REACH = 22;

const KNOB = 14;
const SHADE = '#000000A0';
const KNOBS = [0, 0.5, 1]
  .flatMap((x) => [0, 0.5, 1].map((y) => [x, y]))
  .filter(([x, y]) => x !== 0.5 || y !== 0.5);

interface Props {
  size: Size;
  rect: Rect;
  shape: number | null;
  onChange: (rect: Rect) => void;
  onRelease: () => void;
}

function sideAt(place: number, start: number, length: number, reach: number): number {
  // A small crop keeps a middle to be moved by.
  const inward = Math.min(reach, length / 3);
  return place < start + inward ? -1 : place > start + length - inward ? 1 : 0;
}

export function CropFrame({ size, rect, shape, onChange, onRelease }: Props) {
  const { accent } = usePalette();
  const [left, top, width, height] = [
    rect.x * size.width,
    rect.y * size.height,
    rect.w * size.width,
    rect.h * size.height,
  ];
  const shading = {
    borderColor: SHADE,
    borderLeftWidth: Math.max(0, left),
    borderTopWidth: Math.max(0, top),
    borderRightWidth: Math.max(0, size.width - left - width),
    borderBottomWidth: Math.max(0, size.height - top - height),
  };
  const knob = {
    position: 'absolute',
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 2,
    borderColor: '#FFFFFF',
    backgroundColor: accent,
  } as const;
  return (
    <>
      <View style={[StyleSheet.absoluteFill, shading]} />
      <View
        style={{ position: 'absolute', left, top, width, height, borderWidth: 1.5, borderColor: '#FFFFFF' }}
      />
      {KNOBS.map(([x, y]) => (
        <View
          key={`${x} ${y}`}
          style={[knob, { left: left + x * width - KNOB / 2, top: top + y * height - KNOB / 2 }]}
        />
      ))}
      <DragSurface
        label="The photo with its crop"
        size={size}
        reach={CROP_REACH / 2}
        onStart={(fromX, fromY) => {
          const handle: Handle = [
            sideAt(fromX, rect.x, rect.w, CROP_REACH / size.width),
            sideAt(fromY, rect.y, rect.h, CROP_REACH / size.height),
          ];
          return {
            move: (x, y) => onChange(draggedCrop(rect, handle, [x - fromX, y - fromY], shape)),
            end: onRelease,
          };
        }}
      />
    </>
  );
}

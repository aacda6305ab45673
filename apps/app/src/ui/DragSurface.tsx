import type { Size } from '@puzzle-book/engine/page/model';
import { useRef } from 'react';
import { View, type ViewStyle } from 'react-native';

/** Places are fractions of the surface's size, and may lie outside it. */
export interface Drag {
  move: (x: number, y: number) => void;
  end: () => void;
}

interface Props {
  label: string;
  size: Size;
  /** How far outside its parent a drag may start. */
  reach?: number;
  onStart: (x: number, y: number) => Drag | null;
}

// Or a browser would scroll and select instead. A phone ignores these.
const IN_A_BROWSER = { touchAction: 'none', userSelect: 'none', cursor: 'pointer' } as ViewStyle;

/** Covers its parent, and follows one finger or the mouse. */
export function DragSurface({ label, size, reach = 0, onStart }: Props) {
  const held = useRef<{ drag: Drag | null; left: number; top: number }>(null);
  function release() {
    held.current?.drag?.end();
    held.current = null;
  }
  return (
    <View
      role="img"
      aria-label={label}
      style={[
        IN_A_BROWSER,
        { position: 'absolute', left: -reach, top: -reach, right: -reach, bottom: -reach },
      ]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
        const [x, y] = [locationX - reach, locationY - reach];
        // On Android a later event's location is that in whatever view lies under it.
        held.current = { left: pageX - x, top: pageY - y, drag: onStart(x / size.width, y / size.height) };
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        const { drag, left = 0, top = 0 } = held.current ?? {};
        drag?.move((pageX - left) / size.width, (pageY - top) / size.height);
      }}
      onResponderRelease={release}
      onResponderTerminate={release}
    />
  );
}

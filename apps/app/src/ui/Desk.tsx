import { fitted } from '@puzzle-book/engine/page/framing';
import type { Page, Size } from '@puzzle-book/engine/page/model';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PageCanvas } from '../platform/PageCanvas';
import { PAGE_SHADOW, TOUCH } from './theme';

/** Takes the room that is left, and puts in its middle what is made to fit that. */
export function Desk({ children }: { children: (room: Size) => ReactNode }) {
  const [room, setRoom] = useState<Size>();
  return (
    <View
      testID="desk"
      style={{ flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {room && room.height > TOUCH && room.width > TOUCH ? (
        <View style={{ position: 'absolute' }}>{children(room)}</View>
      ) : null}
    </View>
  );
}

interface PaperProps {
  page: Page;
  room: Size;
  /** Lies over the page. */
  children?: (size: Size) => ReactNode;
}

export function Paper({ page, room, children }: PaperProps) {
  const { width, height } = fitted(page, room);
  const size = { width: Math.max(1, Math.floor(width)), height: Math.max(1, Math.floor(height)) };
  return (
    <View style={[size, { backgroundColor: '#FFFFFF', boxShadow: PAGE_SHADOW }]}>
      <PageCanvas page={page} {...size} />
      {children?.(size)}
    </View>
  );
}

import { clamp } from '@puzzle-book/engine/core/clamp';
import { fitted } from '@puzzle-book/engine/page/framing';
import type { Size } from '@puzzle-book/engine/page/model';

/** `x` and `y` are the middle of what is in view, as fractions of the picture. */
export interface Focus {
  zoom: number;
  x: number;
  y: number;
}

/** The part of a picture that fills the room, in fractions. It never runs past the picture's edge. */
export function partInView(picture: Size, room: Size, { zoom, x, y }: Focus) {
  const whole = fitted(picture, room);
  const w = Math.min(1, room.width / (zoom * whole.width));
  const h = Math.min(1, room.height / (zoom * whole.height));
  return { x: clamp(0, x - w / 2, 1 - w), y: clamp(0, y - h / 2, 1 - h), w, h };
}

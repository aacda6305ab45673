// Pictures without their paper, for working on.
import { framedSize, type FramedPhoto } from '@puzzle-book/engine/page/framing';
import type { Page } from '@puzzle-book/engine/page/model';

export function plateOfPhoto(photo: FramedPhoto): Page {
  const size = framedSize(photo);
  return { ...size, draw: () => [{ kind: 'picture', ...size, photo, tone: null, sharpen: 0 }] };
}

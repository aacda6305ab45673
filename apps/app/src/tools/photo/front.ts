import { mdiImageEditOutline } from '@mdi/js';
import type { PhotoPayload } from '@puzzle-book/engine/tools/photo/settings';
import { photoTool } from '@puzzle-book/engine/tools/photo/tool';
import { cropTab } from '../pictures/cropTab';
import type { ToolFront } from '../toolFront';
import { adjustTab } from './adjustTab';
import { textTab } from './textTab';

export const photoFront: ToolFront<PhotoPayload> = {
  tool: photoTool,
  blurb: 'Crop, adjust, add text',
  icon: mdiImageEditOutline,
  colors: { ink: '#6B2F8F', wash: '#EFE2F6' },
  photoAdvice: 'Your original is never changed.',
  tabs: [adjustTab, cropTab(), textTab],
};

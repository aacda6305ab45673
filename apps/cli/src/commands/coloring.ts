import { coloringTool } from '@puzzle-book/engine/tools/coloring/tool';
import { makeAndDeliver } from '../deliver';
import { loadPhoto, photoCommand, type PhotoFlags } from '../photo';

export const coloringCommand = photoCommand(coloringTool)
  .description('turn a photo or a sketch into a coloring page')
  .action(async (path: string, flags: PhotoFlags) => {
    const { settings, stem } = await loadPhoto(path, flags);
    await makeAndDeliver(coloringTool, settings, flags, { stem });
  });

import { DETAILS } from '@puzzle-book/engine/lineart/art';
import {
  DEFAULTS,
  LINE_WIDTH,
  STYLE_IDS,
  STYLES,
  THRESHOLD,
  type ColoringPayload,
} from '@puzzle-book/engine/tools/coloring/settings';
import { coloringTool } from '@puzzle-book/engine/tools/coloring/tool';
import { makeAndDeliver } from '../deliver';
import { choice, numberFrom } from '../flags';
import { loadPhoto, photoCommand, type PhotoFlags } from '../photo';

type Flags = PhotoFlags &
  Pick<ColoringPayload, 'style' | 'detail' | 'lineWidth' | 'removeFill'> & {
    threshold?: number;
    frame?: boolean;
  };

export const coloringCommand = photoCommand('coloring')
  .description('turn a photo or a sketch into a coloring page')
  .addOption(choice('--style <name>', 'how lines are found', STYLE_IDS).default(DEFAULTS.style))
  .addOption(choice('--detail <level>', 'how many', DETAILS).default(DEFAULTS.detail))
  .option(
    '--line-width <px>',
    'from 1 to 8, at 0.75 pt each',
    numberFrom(LINE_WIDTH.least, LINE_WIDTH.most),
    DEFAULTS.lineWidth,
  )
  .option(
    '--threshold <n>',
    'from 0 to 255; higher keeps fewer lines',
    numberFrom(THRESHOLD.least, THRESHOLD.most),
  )
  .option('--no-remove-fill', 'print the lines over a pale copy of the photo')
  .option('--frame', 'a line round the picture')
  .action(async (path: string, flags: Flags) => {
    const { style, detail, lineWidth, removeFill, frame, threshold = STYLES[style].threshold } = flags;
    const { settings, stem } = await loadPhoto(path, flags);
    await makeAndDeliver(
      coloringTool,
      { ...settings, style, detail, lineWidth, threshold, removeFill, frame },
      flags,
      { stem },
    );
  });

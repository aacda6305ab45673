import { enhancement } from '@puzzle-book/engine/tools/photo/tone';
import { DEFAULTS, NEW_TEXT, TEXT_SIZE, type PhotoPayload } from '@puzzle-book/engine/tools/photo/settings';
import { photoTool } from '@puzzle-book/engine/tools/photo/tool';
import { InvalidArgumentError } from 'commander';
import { makeAndDeliver } from '../deliver';
import { given, numberFrom } from '../flags';
import { painterFor } from '../painter';
import { loadPhoto, percentages, photoCommand, type PhotoFlags } from '../photo';

interface Flags extends PhotoFlags {
  autoEnhance?: boolean;
  text?: string;
  textAt?: number[];
  textSize?: number;
  textColor?: string;
}

function colorFrom(typed: string): string {
  if (!/^#?[\da-f]{6}$/i.test(typed)) throw new InvalidArgumentError('Use six hex digits, such as ffcc00.');
  return `#${typed.slice(-6).toLowerCase()}`;
}

export const photoEditCommand = photoCommand(photoTool)
  .description('crop, adjust and letter a photo, and lay it on a page')
  .option('--auto-enhance', 'choose the four numbers above, except those that are given')
  .option('--text <words>', 'written on the photo, in --font')
  .option('--text-at <left,top>', 'its middle, in percent', percentages(2))
  .option('--text-size <n>', 'in percent of the shorter side', numberFrom(TEXT_SIZE.least, TEXT_SIZE.most))
  .option('--text-color <hex>', 'such as ffcc00', colorFrom)
  .action(async (path: string, flags: Flags) => {
    const { text, font } = flags;
    const { settings, stem } = await loadPhoto(path, flags);
    const source: PhotoPayload = { ...DEFAULTS, ...settings };
    const enhanced =
      flags.autoEnhance && (await enhancement(source, await painterFor(photoTool.photos?.(source) ?? [])));
    const [x, y] = flags.textAt ?? [];
    const texts = text
      ? [{ ...NEW_TEXT, text, ...given({ x, y, size: flags.textSize, color: flags.textColor, font }) }]
      : [];
    await makeAndDeliver(photoTool, { ...settings, ...enhanced, texts }, flags, {
      stem,
      locate: (problem) => (problem.path.startsWith('texts') ? '--text' : undefined),
    });
  });

import type { Block, Part } from './block';
import { group } from './model';

export function stacked(top: Part, bottom: Part, gap: number): Part {
  const width = Math.max(top.width, bottom.width);
  const centered = (part: Part, y: number) => group((width - part.width) / 2, y, part.draw());
  const below = top.height + gap;
  return {
    width,
    height: bottom.height > 0 ? below + bottom.height : top.height,
    draw: () => [centered(top, 0), centered(bottom, below)],
  };
}

export function sideBySide(left: Part, right: Part, gap: number): Part {
  return {
    width: left.width + gap + right.width,
    height: Math.max(left.height, right.height),
    draw: () => [...left.draw(), group(left.width + gap, 0, right.draw())],
  };
}

/** The block, with a part under it on its first page. */
export const withFooting =
  (block: Block, footing: (width: number) => Part, gap: number): Block =>
  (area, overflow) => {
    const foot = footing(area.width);
    const parts = block({ ...area, height: area.height - foot.height - gap }, overflow);
    return parts && [stacked(parts[0], foot, gap), ...parts.slice(1)];
  };

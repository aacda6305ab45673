import type { Part } from './block';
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

import { fitsPage } from '@puzzle-book/engine/page/paginate';
import { createStyle } from '@puzzle-book/engine/page/style';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { withoutFaultyTexts } from '@puzzle-book/engine/tools/validation';
import type { Session } from '../../session/session';

/** In large print, only the grid sizes that the page holds. `all` is in rising order. */
export function offeredSizes<Payload extends BasePayload>(
  { tool, fonts, project }: Session<Payload>,
  all: readonly number[],
  settingsFor: (size: number) => Partial<Payload>,
  chosen: number | null,
) {
  const { payload, pageSetup } = project();
  const style = createStyle(payload, fonts);
  const pageHolds = (size: number) => {
    const form = { ...withoutFaultyTexts(tool, payload), ...tool.blank, ...settingsFor(size) };
    return fitsPage(tool.layout(form, style), pageSetup, style);
  };
  const largest = payload.largePrint ? ([...all].reverse().find(pageHolds) ?? 0) : Infinity;
  const sizes = all.filter((size) => size <= largest || size === chosen);
  return {
    sizes,
    hint: sizes.length < all.length ? 'Larger grids do not fit this page in large print.' : undefined,
  };
}

// The places on a full-wrap cover, in points from its top left corner.
import { inches } from '../../core/units';
import type { Box } from '../../page/marks';
import type { Size } from '../../page/model';
import { coverInches, KDP, trimInches, type Stock } from '../kdp';

/** The three panels are as they are once trimmed. */
export interface Wrap extends Size {
  back: Box;
  spine: Box;
  front: Box;
  barcode: Box;
}

export const shrunk = ({ left, top, right, bottom }: Box, by: number, down = by): Box => ({
  left: left + by,
  top: top + down,
  right: right - by,
  bottom: bottom - down,
});

export const sizeOf = ({ left, top, right, bottom }: Box): Size => ({
  width: right - left,
  height: bottom - top,
});

export function wrapOf(stock: Stock, pages: number): Wrap {
  const whole = coverInches(stock, pages);
  const trim = trimInches(stock.trim);
  const panel = (left: number, width: number): Box => ({
    left: inches(left),
    top: inches(KDP.bleed),
    right: inches(left + width),
    bottom: inches(KDP.bleed + trim.height),
  });
  const back = panel(KDP.bleed, trim.width);
  const { right, bottom } = shrunk(back, inches(KDP.barcode.inset));
  return {
    width: inches(whole.width),
    height: inches(whole.height),
    back,
    spine: panel(KDP.bleed + trim.width, whole.spine),
    front: panel(KDP.bleed + trim.width + whole.spine, trim.width),
    barcode: {
      left: right - inches(KDP.barcode.width),
      top: bottom - inches(KDP.barcode.height),
      right,
      bottom,
    },
  };
}

// Each piece as a sheet. A sheet remembers how it fitted, so that a change lays out only what it touches.
import { remembered } from '../core/remembered';
import type { Block, Sheet } from '../page/block';
import { figureAlone } from '../page/figure';
import type { Fonts } from '../page/fonts';
import { HAIRLINE, rectangle, stroked } from '../page/shapes';
import { createStyle, type Style, type StyleSettings } from '../page/style';
import { isPictureTool } from '../tools/pictureTool';
import type { BasePayload, Tool } from '../tools/tool';
import type { Book, Section } from './book';

const stylesIn = remembered<Fonts, [], Map<string, Style>>(() => new Map());

/** One object for one look. */
export function styleOf({ theme, font, language, largePrint, nameLine }: StyleSettings, fonts: Fonts): Style {
  const key = [theme, font, language, largePrint, nameLine].join();
  const style =
    stylesIn(fonts).get(key) ?? createStyle({ theme, font, language, largePrint, nameLine }, fonts);
  stylesIn(fonts).set(key, style);
  return style;
}

export const lookOf = ({ theme, font, largePrint, nameLine }: Book, section: Section) => ({
  theme,
  font,
  largePrint,
  nameLine,
  ...section.look,
});

const FITS_KEPT = 8;

function rememberingFits(block: Block): Block {
  const fits = new Map<string, ReturnType<Block>>();
  return (area, overflow) => {
    const key = [area.width, area.height, overflow?.height].join();
    if (fits.size > FITS_KEPT) fits.clear();
    if (!fits.has(key)) fits.set(key, block(area, overflow));
    return fits.get(key) ?? null;
  };
}

const sheets = new WeakMap<BasePayload, { style: Style; sheet: Sheet }>();

export function sheetOf(payload: BasePayload, tool: Tool, style: Style): Sheet {
  const known = sheets.get(payload);
  if (known?.style === style) return known.sheet;
  const [{ puzzle, answer, ...texts }] = tool.layout(payload, style).sheets;
  const sheet = { ...texts, puzzle: rememberingFits(puzzle), answer: answer && rememberingFits(answer) };
  sheets.set(payload, { style, sheet });
  return sheet;
}

const EMPTY_SQUARE = figureAlone({
  aspect: 1,
  minWidth: 0,
  maxWidth: Infinity,
  draw: (side) => [stroked(rectangle(1, 1, side - 2, side - 2, side / 40), HAIRLINE, { color: '#bfbfbf' })],
});

/** Keeps the place of a piece that cannot be printed yet. */
export const standIn = (tool: Tool): Sheet => ({
  title: '',
  label: '',
  note: '',
  instructions: '',
  puzzle: EMPTY_SQUARE,
  wide: tool.withLines !== undefined,
  answer: isPictureTool(tool) ? null : EMPTY_SQUARE,
});

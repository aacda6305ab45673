import type { Job } from '../core/job';
import type { Sheet } from '../page/block';
import type { Fonts } from '../page/fonts';
import { MISSING_PHOTO } from '../page/pictures';
import type { Style } from '../page/style';
import { isPictureTool } from '../tools/pictureTool';
import { toolOf } from '../tools/registry';
import type { BasePayload, Tool } from '../tools/tool';
import type { Book } from './book';
import { stateOf, type State } from './pieces';
import { pieceCount, type Place } from './sections';
import { lookOf, sheetOf, standIn, styleOf } from './sheets';
import { WORDINGS } from './wording';

/** A piece, as it stands in the book. */
export interface Placed extends Place {
  tool: Tool;
  payload: BasePayload;
  state: State;
  style: Style;
  sheet: Sheet;
  /** Such as “Puzzle 12”. Pictures are not counted. */
  label: string;
  page: number;
  answerPage?: number;
}

export type HasPhoto = (uri: string) => boolean;

const LACKS_PHOTO: State = { is: 'faulty', fault: MISSING_PHOTO };

export function* placeAll(book: Book, fonts: Fonts, hasPhoto: HasPhoto): Job<Placed[][]> {
  const total = pieceCount(book);
  const sections: Placed[][] = [];
  let [seen, puzzles] = [0, 0];
  for (const [index, section] of book.sections.entries()) {
    const tool = toolOf(section);
    const placed: Placed[] = [];
    for (const [at, { payload }] of section.pieces.entries()) {
      const own = stateOf(payload, tool);
      const state =
        own.is === 'made' && tool.photos?.(payload, true).every(hasPhoto) === false ? LACKS_PHOTO : own;
      const { language } = state.is === 'made' ? payload : section.template;
      const style = styleOf({ ...lookOf(book, section), language }, fonts);
      const label = isPictureTool(tool) ? '' : `${WORDINGS[book.language].puzzle} ${++puzzles}`;
      const sheet = state.is === 'made' ? sheetOf(payload, tool, style) : standIn(tool);
      placed.push({ section: index, at, tool, payload, state, style, sheet, label, page: 0 });
      yield ++seen / total;
    }
    sections.push(placed);
  }
  return sections;
}

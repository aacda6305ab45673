import { tidyText } from './entries';
import { linesOf } from './table';

/** One sentence a line, without blank lines, list numbers and bullets. */
export const readLines = (text: string): { text: string; line: number }[] =>
  linesOf(text)
    .map((each, at) => ({ text: tidyText(each), line: at + 1 }))
    .filter((each) => each.text !== '');

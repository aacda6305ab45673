import { HOME_PAGES, LOOK, MARGIN, PRINTER, STOCK, TRIM } from '@puzzle-book/engine/book/options';
import { trimName, type TrimId } from '@puzzle-book/engine/book/kdp';
import { among } from '@puzzle-book/engine/tools/options';
import { OptionFields } from '../../tools/shared/OptionFields';
import type { BookPanelProps } from './panel';

const HOME_NAMES: Partial<Record<TrimId, string>> = {
  [HOME_PAGES.letter]: 'US Letter',
  [HOME_PAGES.a4]: 'A4',
};

export const pageName = ({ printer, trim }: BookPanelProps['book']): string =>
  (printer === 'home' && HOME_NAMES[trim]) || trimName(trim);

export function SetupPanel({ session, book }: BookPanelProps) {
  const atHome = among([...new Set([...Object.values(HOME_PAGES), book.trim])], (trim) =>
    pageName({ ...book, trim }),
  );
  const paper = book.printer === 'kdp' ? [TRIM, ...STOCK] : [{ ...TRIM, form: atHome }];
  return (
    <OptionFields options={[PRINTER, ...paper, MARGIN, ...LOOK]} payload={book} onChange={session.set} />
  );
}

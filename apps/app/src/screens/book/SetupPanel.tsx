import { HOME_PAGES, LOOK, MARGIN, PRINTER, STOCK, TRIM } from '@puzzle-book/engine/book/options';
import { TRIM_IDS, trimName, type TrimId } from '@puzzle-book/engine/book/kdp';
import { among } from '@puzzle-book/engine/tools/options';
import { useState } from 'react';
import { OptionFields } from '../../tools/shared/OptionFields';
import { Button } from '../../ui/Button';
import type { BookPanelProps } from './panel';

const HOME_NAMES: Partial<Record<TrimId, string>> = {
  [HOME_PAGES.letter]: 'US Letter',
  [HOME_PAGES.a4]: 'A4',
};

const USUAL_TRIMS: TrimId[] = ['6x9', '7x10', '8x10', '8.5x8.5', '8.5x11'];

export const pageName = ({ printer, trim }: BookPanelProps['book']): string =>
  (printer === 'home' && HOME_NAMES[trim]) || trimName(trim);

export function SetupPanel({ session, book }: BookPanelProps) {
  const [showsAll, setShowsAll] = useState(false);
  const forKdp = book.printer === 'kdp';
  const offered = !forKdp ? Object.values(HOME_PAGES) : showsAll ? TRIM_IDS : USUAL_TRIMS;
  const form = among([...new Set([...offered, book.trim])], (trim) => pageName({ ...book, trim }));
  return (
    <>
      <OptionFields options={[PRINTER, { ...TRIM, form }]} payload={book} onChange={session.set} />
      {forKdp ? (
        <Button
          kind="link"
          label={showsAll ? 'Only the usual sizes' : `All ${TRIM_IDS.length} sizes`}
          onPress={() => setShowsAll(!showsAll)}
          style={{ alignSelf: 'flex-start', marginLeft: -4, marginTop: -16, marginBottom: -8 }}
        />
      ) : null}
      <OptionFields
        options={[...(forKdp ? STOCK : []), MARGIN, ...LOOK]}
        payload={book}
        onChange={session.set}
      />
    </>
  );
}

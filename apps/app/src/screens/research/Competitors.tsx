import { mdiPlus } from '@mdi/js';
import { counted } from '@puzzle-book/engine/core/counted';
import { UserError } from '@puzzle-book/engine/core/errors';
import { fileStem } from '@puzzle-book/engine/export/fileName';
import { MOST_COMPETITORS, type Competitor, type Note } from '@puzzle-book/engine/research/note';
import { csvOf, type Rows } from '@puzzle-book/engine/research/spreadsheet';
import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { library } from '../../library';
import { sendOut } from '../../sendOut';
import { Button, Links } from '../../ui/Button';
import { Card, Heading, Hint } from '../../ui/Card';
import { Column, Fault } from '../../ui/layout';
import { useShowMore } from '../../ui/useShowMore';
import { useTask } from '../../ui/useTask';
import { useFileImport } from '../editor/FileImport';
import { CompetitorDialog } from './CompetitorDialog';
import { shownCount, shownPrice } from './figures';
import { PasteRows } from './PasteRows';

const ROWS_AT_ONCE = 10;

const detailOf = ({ reviews, rating, pages }: Competitor) =>
  [
    `${shownCount(reviews)} ${reviews === 1 ? 'review' : 'reviews'}`,
    rating > 0 && `rated ${rating}`,
    pages && counted(pages, 'page'),
  ]
    .filter(Boolean)
    .join(' · ');

interface Props {
  note: Note;
  change: (work: (competitors: Competitor[]) => Competitor[]) => Promise<void>;
}

export function Competitors({ note: { keyword, competitors }, change }: Props) {
  const [open, setOpen] = useState<Competitor | 'new' | 'paste'>();
  const [limit, showMore] = useShowMore(competitors.length, ROWS_AT_ONCE);
  const [outcome, setOutcome] = useState('');
  const task = useTask();
  const close = () => setOpen(undefined);

  const add = (added: Competitor[]) =>
    change((before) => {
      if (before.length + added.length <= MOST_COMPETITORS) return [...added, ...before];
      throw new UserError(`A note takes up to ${MOST_COMPETITORS} competitors.`);
    });
  // Found by what it holds, since another tab may have moved it.
  const replace = (old: Competitor, changed: Competitor | null) =>
    change((before) => {
      const at = before.findIndex((each) => dequal(each, old));
      return [...before.slice(0, Math.max(0, at)), ...(changed ? [changed] : []), ...before.slice(at + 1)];
    });

  const file = useFileImport<Rows>({
    noun: 'competitor',
    read: (readers) => readers.competitors,
    namesOf: (rows) => rows.competitors.map(({ title }) => title),
    onAdd: (rows) => add(rows.competitors),
  });
  const exportCsv = async () =>
    setOutcome(await sendOut(await library.putInOutbox(`${fileStem(keyword)}.csv`, csvOf(competitors))));

  return (
    <Column>
      <Heading>{competitors.length > 0 ? counted(competitors.length, 'competitor') : 'Competitors'}</Heading>
      <Button kind="main" icon={mdiPlus} label="Add competitor" onPress={() => setOpen('new')} />
      <Links>
        <Button kind="link" label="Paste rows" onPress={() => setOpen('paste')} />
        <Button kind="link" label="Import CSV" onPress={file.pick} />
        {competitors.length > 0 ? (
          <Button kind="link" label="Export CSV" onPress={() => task.start(exportCsv)} />
        ) : null}
      </Links>
      {outcome ? <Hint>{outcome}</Hint> : null}
      <Fault>{task.fault}</Fault>
      {competitors.slice(0, limit).map((each, at) => (
        <Card
          key={at}
          title={each.title}
          detail={detailOf(each)}
          aside={shownPrice(each.price)}
          onPress={() => setOpen(each)}
        />
      ))}
      {showMore}
      {open === 'paste' ? (
        <PasteRows onAdd={add} onClose={close} />
      ) : open === 'new' ? (
        <CompetitorDialog onChange={(added) => add(added ? [added] : [])} onClose={close} />
      ) : open ? (
        <CompetitorDialog competitor={open} onChange={(changed) => replace(open, changed)} onClose={close} />
      ) : null}
      {file.dialog}
    </Column>
  );
}

import { describe, errorsIn } from '@puzzle-book/engine/book/findings';
import { counted } from '@puzzle-book/engine/core/counted';
import { PRINT_DPI } from '@puzzle-book/engine/core/units';
import { outputFiles, RESOLUTIONS, zipped } from '@puzzle-book/engine/export/files';
import type { Page } from '@puzzle-book/engine/page/model';
import { PAGE_SIZES } from '@puzzle-book/engine/page/setup';
import { pagesOf } from '@puzzle-book/engine/tools/make';
import { useState } from 'react';
import { useStore } from 'zustand';
import { isBookSession, workshopOf, type BookSession } from '../../book/workshop';
import { painter } from '../../platform/painter';
import { previewOf } from '../../session/pages';
import type { Session } from '../../session/session';
import { Choice } from '../../ui/Choice';
import { Notice } from '../../ui/Notice';
import { pageName } from '../book/SetupPanel';
import { PrintWarnings } from '../PrintWarnings';
import { sheetScreen, type SheetProps } from '../sheetScreen';
import type { Delivery } from './exportProject';
import { ExportSheet } from './ExportSheet';

function ExportPages({ session, onClose }: { session: Session; onClose: () => void }) {
  const [chosen, setFormat] = useState<Delivery['format']>('pdf');
  const [dpi, setDpi] = useState<number>(PRINT_DPI);
  const project = session.project();
  const { fonts } = session;
  const count = previewOf(session, project).pages.length;
  const packing = chosen === 'png' && count > 1 ? ', one image each, in a ZIP file' : '';

  function plan(stem: string, toPrint: boolean): Delivery[] {
    const format = toPrint ? 'pdf' : chosen;
    const each = outputFiles(pagesOf(session.tool, project.payload, project.pageSetup, fonts), stem, {
      format,
      dpi,
      painter,
    });
    return [{ format, files: format === 'png' && each.length > 1 ? [zipped(each, stem)] : each }];
  }

  return (
    <ExportSheet {...{ session, onClose, plan }} action={`Export ${chosen.toUpperCase()}`}>
      <PrintWarnings session={session} />
      <Choice
        label="Format"
        hint={`${counted(count, 'page')} of ${PAGE_SIZES[project.pageSetup.size].name}${packing}`}
        options={['pdf', 'png'] as const}
        nameOf={(format) => format.toUpperCase()}
        value={chosen}
        onChange={setFormat}
      />
      {chosen === 'png' ? (
        <Choice
          label="Resolution"
          options={RESOLUTIONS}
          nameOf={(each) => `${each} dpi`}
          value={dpi}
          onChange={setDpi}
        />
      ) : null}
    </ExportSheet>
  );
}

const BOOK_FILES = {
  both: 'Interior and cover',
  interior: 'Interior',
  cover: 'Cover',
  front: 'Front cover as PNG',
};

function ExportBook({ session, onClose }: { session: BookSession; onClose: () => void }) {
  const { proof, findings = [] } = useStore(workshopOf(session).store);
  const book = session.project().payload;
  const forPress = book.printer === 'kdp';
  const [chosen, setChosen] = useState<keyof typeof BOOK_FILES>(forPress ? 'both' : 'interior');
  if (!proof) return null;
  const { pages, cover } = proof;
  const errors = errorsIn(findings);

  function plan(stem: string, toPrint: boolean): Delivery[] {
    const delivery = (some: Page[], name: string, format: Delivery['format'] = 'pdf') => ({
      format,
      files: outputFiles({ pages: some, answerPages: [] }, name, {
        format,
        dpi: PRINT_DPI,
        painter,
      }),
    });
    const wanted = toPrint ? (chosen === 'cover' ? chosen : 'interior') : chosen;
    if (wanted === 'front') return [delivery([cover.front], `${stem}-front`, 'png')];
    return [
      ...(wanted === 'cover' ? [] : [delivery(pages, stem)]),
      ...(wanted === 'interior' ? [] : [delivery([forPress ? cover : cover.front], `${stem}-cover`)]),
    ];
  }

  return (
    <ExportSheet {...{ session, onClose, plan }} action={errors.length > 0 ? 'Export anyway' : 'Export book'}>
      {errors.length > 0 ? (
        <Notice
          kind="error"
          message={[
            forPress ? 'KDP may reject this book.' : 'This book has faults.',
            ...errors.slice(0, 3).map(describe),
          ].join('\n')}
        />
      ) : null}
      <Choice
        label="Files"
        hint={`${counted(pages.length, 'page')} of ${pageName(book)}${forPress ? '. KDP takes the interior and the cover as two PDFs' : ''}`}
        options={Object.keys(BOOK_FILES) as (keyof typeof BOOK_FILES)[]}
        nameOf={(id) => BOOK_FILES[id]}
        value={chosen}
        onChange={setChosen}
      />
    </ExportSheet>
  );
}

export const ExportScreen = sheetScreen(({ session, onClose }: SheetProps) =>
  isBookSession(session) ? (
    <ExportBook session={session} onClose={onClose} />
  ) : (
    <ExportPages session={session as Session} onClose={onClose} />
  ),
);

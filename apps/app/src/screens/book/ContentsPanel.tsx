import { mdiArrowDown, mdiArrowLeft, mdiArrowUp, mdiPlus } from '@mdi/js';
import type { Book } from '@puzzle-book/engine/book/book';
import type { Span } from '@puzzle-book/engine/book/press';
import { BACK_PAGES, FRONT_PAGES, NAMING } from '@puzzle-book/engine/book/options';
import { sectionTitle } from '@puzzle-book/engine/book/sections';
import { counted } from '@puzzle-book/engine/core/counted';
import type { Option } from '@puzzle-book/engine/tools/options';
import { isPictureTool } from '@puzzle-book/engine/tools/pictureTool';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import { useState } from 'react';
import { OptionFields } from '../../tools/shared/OptionFields';
import { Button, IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { AddSection } from './AddSection';
import type { BookPanelProps } from './panel';
import { SectionPanel } from './SectionPanel';

/** What is open: the front pages, the back pages, a section by its id, or nothing. */
export type Part = 'front' | 'back' | number | null;

const shown = (span?: Span | null) => (span ? [...new Set(span)].join('–') : '');

const namesOf = (options: Option<Book>[], book: Book) =>
  options
    .filter(({ form, get }) => form.kind !== 'choice' && get(book) !== false && get(book) !== null)
    .map(({ label }, at) => (at > 0 ? label.toLowerCase() : label))
    .join(', ') || 'None';

export function ContentsPanel({
  part,
  onPart,
  ...props
}: BookPanelProps & { part: Part; onPart: (part: Part) => void }) {
  const { session, book, proof, faultOf, change, showPage } = props;
  const [adding, setAdding] = useState(false);
  const index = book.sections.findIndex(({ id }) => id === part);

  if (index >= 0 || part === 'front' || part === 'back') {
    return (
      <>
        <Row style={{ justifyContent: 'space-between', marginVertical: -10, marginLeft: -4 }}>
          <Button kind="link" icon={mdiArrowLeft} label="All contents" onPress={() => onPart(null)} />
          <Text
            role="heading"
            aria-level={2}
            size="small"
            strong
            numberOfLines={2}
            style={{ textAlign: 'right' }}
          >
            {index >= 0
              ? `${sectionTitle(book.sections[index])} · ${book.sections[index].pieces.length}`
              : part === 'front'
                ? 'Front pages'
                : 'Back pages'}
          </Text>
        </Row>
        {index >= 0 ? (
          <SectionPanel {...props} index={index} />
        ) : (
          <OptionFields
            options={part === 'front' ? [...NAMING, ...FRONT_PAGES] : BACK_PAGES}
            payload={book}
            faultOf={faultOf}
            onChange={session.set}
          />
        )}
      </>
    );
  }

  const opening = (opened: Part, span?: Span | null, page = span?.[0]) => ({
    aside: shown(span),
    onPress() {
      onPart(opened);
      if (page) showPage(page);
    },
  });
  const swap = (at: number) =>
    change((now) => ({
      ...now,
      sections: [
        ...now.sections.slice(0, at),
        now.sections[at + 1],
        now.sections[at],
        ...now.sections.slice(at + 2),
      ],
    }));

  return (
    <Column>
      <Card title="Front pages" detail={namesOf(FRONT_PAGES, book)} {...opening('front', proof?.front)} />
      {book.sections.map((section, at) => {
        const title = sectionTitle(section);
        const first = proof?.pieces.find((piece) => piece.section === at);
        return (
          <Card
            key={section.id}
            title={title}
            detail={counted(section.pieces.length, isPictureTool(toolOf(section)) ? 'picture' : 'puzzle')}
            {...opening(section.id, proof?.sections[at], first?.page)}
          >
            {book.sections.length > 1 ? (
              <>
                <IconButton
                  icon={mdiArrowUp}
                  label={`Move ${title} up`}
                  disabled={at === 0}
                  onPress={() => swap(at - 1)}
                />
                <IconButton
                  icon={mdiArrowDown}
                  label={`Move ${title} down`}
                  disabled={at === book.sections.length - 1}
                  onPress={() => swap(at)}
                />
              </>
            ) : null}
          </Card>
        );
      })}
      <Card title="Back pages" detail={namesOf(BACK_PAGES, book)} {...opening('back', proof?.back)} />
      <Button icon={mdiPlus} label="Add section" onPress={() => setAdding(true)} />
      {adding ? <AddSection change={change} onAdded={onPart} onClose={() => setAdding(false)} /> : null}
    </Column>
  );
}

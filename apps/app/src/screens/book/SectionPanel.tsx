import { mdiTrashCanOutline } from '@mdi/js';
import type { Section } from '@puzzle-book/engine/book/book';
import { intakeOf, withSection, withSectionSettings } from '@puzzle-book/engine/book/sections';
import { toolOf } from '@puzzle-book/engine/tools/registry';
import { loadPacks } from '@puzzle-book/engine/words/packs/pack';
import { OptionFields } from '../../tools/shared/OptionFields';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Column } from '../../ui/layout';
import { useLoaded } from '../../ui/useLoaded';
import { useShowMore } from '../../ui/useShowMore';
import { INTAKES } from './intakes';
import type { BookPanelProps } from './panel';
import { PieceRow } from './PieceRow';

const ROWS_AT_ONCE = 20;

export function SectionPanel({ index, ...props }: BookPanelProps & { index: number }) {
  const { book, faultOf, change } = props;
  const section = book.sections[index];
  const tool = toolOf(section);
  const { value: packs } = useLoaded(loadPacks);
  const [limit, showMore] = useShowMore(section.pieces.length, ROWS_AT_ONCE);
  const Intake = INTAKES[intakeOf(tool)];
  const edit = (work: (now: Section) => Section, field?: string) =>
    change(
      (now) =>
        now.sections
          .filter(({ id }) => id === section.id)
          .reduce((changed, found) => withSection(changed, work(found)), now),
      field && `section ${section.id} ${field}`,
    );

  return (
    <>
      <Intake {...props} section={section} edit={edit} />
      <OptionFields
        options={tool.options.filter(({ scope }) => !scope)}
        payload={section.template}
        onChange={(settings, field) => edit((now) => withSectionSettings(now, settings, packs), field)}
      />
      <Field
        label="Section title"
        hint="For the contents, dividers and back cover"
        placeholder={tool.inBooks.heading(section.template)}
        value={section.title}
        fault={faultOf(`sections[${index}].title`)}
        onChangeText={(title) => edit((now) => ({ ...now, title }), 'title')}
      />
      {book.howToPlay ? (
        <Field
          label="How to play"
          placeholder={tool.inBooks.howToPlay(section.template)}
          multiline
          numberOfLines={4}
          value={section.howToPlay}
          fault={faultOf(`sections[${index}].howToPlay`)}
          onChangeText={(howToPlay) => edit((now) => ({ ...now, howToPlay }), 'howToPlay')}
        />
      ) : null}
      <Button
        icon={mdiTrashCanOutline}
        label="Remove section"
        onPress={() =>
          change((now) => ({ ...now, sections: now.sections.filter(({ id }) => id !== section.id) }))
        }
      />
      {section.pieces.length > 0 ? (
        <Column gap={0}>
          <Heading>In this section</Heading>
          {section.pieces.slice(0, limit).map((_, at) => (
            <PieceRow key={at} {...props} place={{ section: index, at }} />
          ))}
        </Column>
      ) : null}
      {showMore}
    </>
  );
}

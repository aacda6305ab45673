import { mdiBookOpenPageVariantOutline, mdiPuzzleOutline, mdiSchoolOutline } from '@mdi/js';
import { BOOK_DEFAULTS, bookKind } from '@puzzle-book/engine/book/book';
import { PALETTES } from '@puzzle-book/engine/book/cover/design';
import { startBook, STARTERS, type Starter } from '@puzzle-book/engine/book/starters';
import { problemsOf } from '@puzzle-book/engine/tools/validation';
import { loadPacks } from '@puzzle-book/engine/words/packs/pack';
import { useState } from 'react';
import type { ScreenProps } from '../../routes';
import { freshSeed } from '../../session/freshSeed';
import { startDraft } from '../../session/startFrom';
import { FRONTS } from '../../tools/registry';
import { faultOf } from '../../tools/toolFront';
import { Card, Heading, Hint } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Column, Fault, ReadingColumn } from '../../ui/layout';
import { Header, Screen, Scroller } from '../../ui/Screen';
import { useTask } from '../../ui/useTask';

const ICONS: Partial<Record<string, string>> = { activity: mdiPuzzleOutline, classroom: mdiSchoolOutline };

function emblemOf({ id, cover }: Starter) {
  const { ground, onGround } = PALETTES[cover.palette ?? 'midnight'];
  const icon =
    ICONS[id] ?? FRONTS.find(({ tool }) => tool.keyword === id)?.icon ?? mdiBookOpenPageVariantOutline;
  return { icon, colors: { ink: onGround, wash: ground } };
}

export function NewBookScreen({ navigation, route }: ScreenProps<'NewBook'>) {
  const [book, setBook] = useState({ ...BOOK_DEFAULTS, ...route.params });
  const task = useTask();
  const problems = problemsOf(bookKind, book);

  async function start(starter: Starter) {
    const { title, author } = book;
    const own = {
      ...route.params,
      author,
      seed: freshSeed(),
      year: new Date().getFullYear(),
    };
    const packs = starter.audience ? await loadPacks() : [];
    const started = startBook(starter, { ...own, title: title.trim() || (starter.book.title ?? '') }, packs);
    const params = await startDraft(bookKind, started);
    navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Editor', params }] });
  }

  return (
    <Screen>
      <ReadingColumn>
        <Header title="Make a book" onBack={() => navigation.goBack()} />
        <Scroller>
          <Field
            label="Title"
            placeholder="Leave it empty for a ready-made one"
            value={book.title}
            fault={faultOf(problems, 'title')}
            onChangeText={(title) => setBook({ ...book, title })}
          />
          <Field
            label="Author"
            placeholder="Your name or a pen name"
            value={book.author}
            fault={faultOf(problems, 'author')}
            onChangeText={(author) => setBook({ ...book, author })}
          />
          <Column>
            <Heading>Start from</Heading>
            <Hint>You can change all of it afterwards.</Hint>
            <Fault>{task.fault}</Fault>
            {STARTERS.map((starter) => (
              <Card
                key={starter.id}
                title={starter.name}
                detail={starter.blurb}
                emblem={emblemOf(starter)}
                onPress={() => task.start(() => start(starter))}
              />
            ))}
          </Column>
        </Scroller>
      </ReadingColumn>
    </Screen>
  );
}

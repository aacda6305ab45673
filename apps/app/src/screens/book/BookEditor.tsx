import { mdiExportVariant, mdiPlay } from '@mdi/js';
import { bookKind } from '@puzzle-book/engine/book/book';
import { errorsIn } from '@puzzle-book/engine/book/findings';
import { pieceCount } from '@puzzle-book/engine/book/sections';
import { counted } from '@puzzle-book/engine/core/counted';
import { messageOf, UserError } from '@puzzle-book/engine/core/errors';
import { problemsOf } from '@puzzle-book/engine/tools/validation';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { workshopOf, type BookSession } from '../../book/workshop';
import type { ScreenProps } from '../../routes';
import { saveSession } from '../../session/save';
import { faultOf } from '../../tools/toolFront';
import { Button } from '../../ui/Button';
import { useQuestion } from '../../ui/Dialog';
import { Column } from '../../ui/layout';
import { Notice, Progress } from '../../ui/Notice';
import { Footer, Scroller } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { useTask } from '../../ui/useTask';
import { EditorHeader } from '../editor/EditorHeader';
import { useKeeping } from '../editor/useKeeping';
import { Workbench } from '../editor/Workbench';
import { CheckPanel } from './CheckPanel';
import { ContentsPanel, type Part } from './ContentsPanel';
import { CoverPanel, CoverPreview } from './CoverPanel';
import type { BookPanelProps } from './panel';
import { pageName, SetupPanel } from './SetupPanel';
import { Spreads } from './Spreads';

const TABS = ['Contents', 'Setup', 'Cover', 'Check'] as const;
const WIDTH = { settings: 360, check: 300, forBoth: 1200 };

export function BookEditor({ session, navigation, route }: ScreenProps<'Editor'> & { session: BookSession }) {
  const showsCheck = useWindowDimensions().width >= WIDTH.forBoth;
  const workshop = workshopOf(session);
  const { proof, findings, settled, waiting, paused, fault } = useStore(workshop.store);
  const { history, draftFault } = useStore(session.store);
  const book = history.present.payload;
  const problems = problemsOf(bookKind, book);
  const [chosenTab, setTab] = useState<(typeof TABS)[number]>('Contents');
  const tab = showsCheck && chosenTab === 'Check' ? 'Contents' : chosenTab;
  const [part, setPart] = useState<Part>(book.sections[0]?.pieces.length === 0 ? book.sections[0].id : null);
  const [goal, setGoal] = useState({ page: 1 });
  const [refusal, setRefusal] = useState<string>();
  const task = useTask();
  const [dialog, ask] = useQuestion();

  // A sheet over the editor leaves it at work, but a puzzle's own editor does not.
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) workshop.setActive(true);
  }, [workshop, focused]);
  useEffect(() => () => workshop.setActive(false), [workshop]);

  // Whatever was refused, the user is now acting on it. Puzzles that join in the background add no step.
  const dismissFault = useEffectEvent(task.dismiss);
  useEffect(() => dismissFault(), [history.past]);

  async function save() {
    await saveSession(session, ask);
  }
  useKeeping(session, { navigation, task, ask, save });

  async function openExport() {
    if (problems.length > 0) throw new UserError(`Fix this first: ${problems[0].message}`);
    if (paused) workshop.setPaused(false);
    const state = await workshop.rested();
    if (!state.settled || state.paused) return;
    if (state.findings?.some(({ check }) => check === 'puzzles')) {
      setTab('Check');
      throw new UserError('Some pages cannot be printed yet. The check says which.');
    }
    navigation.navigate('Export', { editor: route.key });
  }

  const props: BookPanelProps = {
    session,
    book,
    proof,
    faultOf: (path) => faultOf(problems, path),
    change(work, field) {
      try {
        session.set(work(session.project().payload), field);
        setRefusal(undefined);
      } catch (error) {
        setRefusal(messageOf(error));
      }
    },
    showPage(page) {
      setGoal({ page });
      if (tab === 'Cover') setTab('Contents');
    },
    editPiece(place) {
      workshop.setActive(false);
      navigation.push('Editor', { id: history.present.id, piece: { book: route.key, ...place } });
    },
  };

  const total = pieceCount(book);
  const errors = errorsIn(findings).length;
  const check = <CheckPanel {...props} findings={findings} settled={settled} />;
  const preview =
    tab === 'Cover' ? (
      <CoverPreview {...props} />
    ) : (
      <Spreads {...props} goal={goal} summary={pageName(book)} />
    );
  const settings = (
    <>
      <Tabs
        names={TABS.filter((name) => name !== 'Check' || !showsCheck)}
        current={tab}
        isFaulty={(name) => name === 'Check' && settled && errors > 0}
        onChange={setTab}
      />
      <Scroller key={`${tab} ${part}`}>
        {draftFault ? (
          <Notice kind="error" message={`Your changes are only in memory. ${draftFault}`} />
        ) : null}
        {tab === 'Contents' ? (
          <ContentsPanel {...props} part={part} onPart={setPart} />
        ) : tab === 'Setup' ? (
          <SetupPanel {...props} />
        ) : tab === 'Cover' ? (
          <CoverPanel {...props} />
        ) : (
          check
        )}
      </Scroller>
      <Footer>
        {refusal ? <Notice kind="error" message={refusal} onDismiss={() => setRefusal(undefined)} /> : null}
        {task.fault ? <Notice kind="error" message={task.fault} onDismiss={task.dismiss} /> : null}
        {fault ? (
          <Notice kind="error" message={fault}>
            <Button label="Retry" onPress={() => workshop.setPaused(false)} />
          </Notice>
        ) : null}
        {waiting > 0 && !paused ? (
          <Progress
            label={`Making ${counted(waiting, 'more puzzle')}…`}
            done={1 - waiting / total}
            onCancel={() => workshop.setPaused(true)}
          />
        ) : waiting > 0 ? (
          <Button
            kind="main"
            icon={mdiPlay}
            label={`Continue: ${waiting} to make`}
            onPress={() => workshop.setPaused(false)}
          />
        ) : (
          <Button
            kind="main"
            icon={mdiExportVariant}
            label="Export"
            onPress={() => task.startNext(openExport)}
          />
        )}
      </Footer>
    </>
  );

  return (
    <>
      <EditorHeader session={session} onSave={() => task.startNext(save)} />
      <Workbench
        settings={settings}
        settingsWidth={WIDTH.settings}
        preview={preview}
        aside={
          showsCheck ? (
            <Column role="region" aria-label="Check" gap={0} style={{ width: WIDTH.check }}>
              <Scroller>{check}</Scroller>
            </Column>
          ) : null
        }
      />
      {dialog}
    </>
  );
}

import { mdiFileCogOutline } from '@mdi/js';
import { photosIn } from '@puzzle-book/engine/library/project';
import { isPictureTool } from '@puzzle-book/engine/tools/pictureTool';
import { isUnfinished } from '@puzzle-book/engine/tools/make';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { problemsOf, type Problem } from '@puzzle-book/engine/tools/validation';
import { isWordTool } from '@puzzle-book/engine/tools/wordTool';
import type { WordList } from '@puzzle-book/engine/words/readList';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { PhotoNotices, PhotoPrompt } from '../../tools/pictures/PhotoPrompt';
import { usePhotoPicker } from '../../tools/pictures/usePhotoPicker';
import { frontOf } from '../../tools/registry';
import { addList } from '../../tools/shared/entries';
import type { Tab } from '../../tools/toolFront';
import { Button, IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Scroller, type ScrollerHandle } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { useIsWide } from '../../ui/theme';
import { PrintWarnings } from '../PrintWarnings';
import { ActionBar } from './ActionBar';
import { EditorHeader } from './EditorHeader';
import { useFileImport } from './FileImport';
import { Preview } from './Preview';
import { useEditorActions, type EditorProps } from './useEditorActions';
import { Workbench } from './Workbench';

const SETTINGS_WIDTH = 420;

const showsProblem = ({ fields }: Tab<BasePayload>, { path }: Problem) =>
  fields.includes(path.split(/[.[]/)[0]);

/** The frame that every tool's settings sit in. */
export function Editor(props: EditorProps) {
  const { session, navigation, route } = props;
  const { tool } = session;
  const front = frontOf(tool.id);
  const wide = useIsWide();
  const state = useStore(session.store);
  const project = state.history.present;
  const { payload } = project;
  const problems = problemsOf(tool, payload);
  const [tab, setTab] = useState(front.tabs[0]);
  const [blocking, setBlocking] = useState<Problem>();
  const scroller = useRef<ScrollerHandle>(null);
  const actions = useEditorActions(props, (problem) => {
    setTab(front.tabs.find((each) => showsProblem(each, problem)) ?? tab);
    setBlocking({ ...problem });
  });
  const listImport = useFileImport<WordList>(
    isWordTool(tool)
      ? {
          noun: 'word',
          read: (readers) => readers.list,
          namesOf: ({ entries }) => entries.map(({ word }) => word),
          onAdd: (list) => addList(session, list),
        }
      : null,
  );
  const photoPicker = usePhotoPicker(session);
  const needsPhoto = isPictureTool(tool) && photosIn(project).length === 0;
  const generated = tool.isGenerated(payload);
  const report = useMemo(() => (generated ? tool.report(payload) : undefined), [tool, payload, generated]);
  const openPageSetup = () => navigation.navigate('PageSetup', { editor: route.key });

  // On an iPhone, a drag across a picture would otherwise swipe the editor away.
  useEffect(() => navigation.setOptions({ gestureEnabled: !tab.Stage }), [navigation, tab]);
  // Whatever was refused, the user is now acting on it.
  const dismissFault = useEffectEvent(
    () => problems.every(({ unfinished }) => unfinished) && actions.task.dismiss(),
  );
  useEffect(() => void dismissFault(), [payload]);
  // The warnings of a new puzzle stand above the settings, which may be scrolled far down.
  const showWarnings = useEffectEvent(() => report?.warnings.length && scroller.current?.scrollTo({ y: 0 }));
  useEffect(() => void showWarnings(), [payload.seed]);

  const { making } = actions;
  const growing = useMemo(
    () =>
      making && { ...project, payload: making, pageSetup: { ...project.pageSetup, includeSolutions: false } },
    [project, making],
  );
  const preview = (
    <Preview
      session={session}
      project={growing ?? project}
      summary={(making ? tool.report(making) : report)?.summary}
      promise={front.making ? `${front.making.action} draws the lines` : 'Generate fills in the puzzle'}
      Stage={tab.Stage}
      showsLastPage={growing !== undefined}
      onPageSetup={session.isInBook ? undefined : openPageSetup}
    />
  );
  const settings = (
    <>
      <Tabs
        names={front.tabs.map(({ name }) => name)}
        current={tab.name}
        isFaulty={(name) =>
          problems.some(
            (problem) =>
              !problem.unfinished &&
              front.tabs.some((each) => each.name === name && showsProblem(each, problem)),
          )
        }
        onChange={(name) => {
          setTab(front.tabs.find((each) => each.name === name) ?? tab);
          setBlocking(undefined);
        }}
      />
      <Scroller key={tab.name} ref={scroller}>
        {state.draftFault ? (
          <Notice kind="error" message={`Your changes are only in memory. ${state.draftFault}`} />
        ) : null}
        <PhotoNotices
          picker={photoPicker}
          missing={session.lacksPhoto()}
          wanted={photoPicker.asked || session.lacksPhoto()}
        />
        {(making ? [] : (report?.warnings ?? [])).map(({ message, remedies }) => (
          <Notice key={message} message={message}>
            {remedies.map(({ label, change }) => (
              <Button key={label} label={label} onPress={() => actions.generate(change)} />
            ))}
          </Notice>
        ))}
        <tab.Panel
          session={session}
          payload={payload}
          problems={problems}
          blocking={blocking}
          onImport={isPictureTool(tool) ? photoPicker.pick : listImport.pick}
        />
        <PrintWarnings session={session} />
      </Scroller>
      <ActionBar
        task={actions.task}
        front={front}
        generated={generated}
        onContinue={generated && isUnfinished(tool, payload) ? actions.carryOn : undefined}
        onGenerate={() => actions.generate()}
        onExport={actions.openExport}
        onDone={session.isInBook ? actions.save : undefined}
      />
    </>
  );

  return (
    <>
      <EditorHeader session={session} onSave={actions.save}>
        {session.isInBook ? null : wide ? (
          <Button
            icon={mdiFileCogOutline}
            label="Page setup"
            onPress={openPageSetup}
            style={{ minHeight: 44, marginHorizontal: 12 }}
          />
        ) : (
          <IconButton icon={mdiFileCogOutline} label="Page setup" onPress={openPageSetup} />
        )}
      </EditorHeader>
      {needsPhoto ? (
        <PhotoPrompt picker={photoPicker} advice={front.photoAdvice} />
      ) : (
        <Workbench settings={settings} settingsWidth={SETTINGS_WIDTH} preview={preview} />
      )}
      {actions.dialog}
      {listImport.dialog}
    </>
  );
}

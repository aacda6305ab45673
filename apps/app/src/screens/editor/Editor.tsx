import { mdiFileCogOutline, mdiRedo, mdiUndo } from '@mdi/js';
import { photosIn } from '@puzzle-book/engine/library/project';
import { isPictureTool } from '@puzzle-book/engine/tools/pictureTool';
import { isUnfinished } from '@puzzle-book/engine/tools/make';
import { problemsOf, type Problem } from '@puzzle-book/engine/tools/validation';
import { isWordTool } from '@puzzle-book/engine/tools/wordTool';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useShortcuts } from '../../platform/window';
import { isDirty } from '../../session/session';
import { PhotoNotices, PhotoPrompt } from '../../tools/pictures/PhotoPrompt';
import { usePhotoPicker } from '../../tools/pictures/usePhotoPicker';
import { frontOf } from '../../tools/registry';
import { addList } from '../../tools/shared/entries';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Header, Scroller, type ScrollerHandle } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsWide, usePalette } from '../../ui/theme';
import { PrintWarnings } from '../PrintWarnings';
import { ActionBar } from './ActionBar';
import { useListImport } from './ListImport';
import { Preview } from './Preview';
import { showsProblem, Tabs } from './Tabs';
import { useEditorActions, type EditorProps } from './useEditorActions';

const SETTINGS_WIDTH = 420;
/** In a lower window, such as one with the keyboard up, the settings need all of the height. */
const LEAST_HEIGHT_FOR_PREVIEW = 520;

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}

/** The frame that every tool's settings sit in. */
export function Editor(props: EditorProps) {
  const { session, navigation, route } = props;
  const { tool } = session;
  const front = frontOf(tool.id);
  const palette = usePalette();
  const wide = useIsWide();
  const { width, height } = useWindowDimensions();
  const cramped = useKeyboardShown() || height < LEAST_HEIGHT_FOR_PREVIEW;
  const state = useStore(session.store);
  const { past, present: project, future } = state.history;
  const { payload } = project;
  const problems = problemsOf(tool, payload);
  const [tab, setTab] = useState(front.tabs[0]);
  const [blocking, setBlocking] = useState<Problem>();
  const scroller = useRef<ScrollerHandle>(null);
  const actions = useEditorActions(props, (problem) => {
    setTab(front.tabs.find((each) => showsProblem(each, problem)) ?? tab);
    setBlocking({ ...problem });
  });
  const listImport = useListImport(isWordTool(tool) ? (list) => addList(session, list) : null);
  const photoPicker = usePhotoPicker(session);
  const needsPhoto = isPictureTool(tool) && photosIn(project).length === 0;
  const [pickAsked, setPickAsked] = useState(false);
  const pickPhoto = () => {
    setPickAsked(true);
    photoPicker.pick();
  };
  const generated = tool.isGenerated(payload);
  const report = useMemo(() => (generated ? tool.report(payload) : undefined), [tool, payload, generated]);
  const saved = state.base > 0 && !isDirty(state);
  const openPageSetup = () => navigation.navigate('PageSetup', { editor: route.key });

  useShortcuts(useIsFocused() ? { save: actions.save, undo: session.undo, redo: session.redo } : null);
  useEffect(() => navigation.setParams({ id: project.id }), [navigation, project.id]);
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
      onPageSetup={openPageSetup}
    />
  );
  const settings = (
    <Column
      grow
      gap={0}
      style={[{ backgroundColor: palette.card }, wide && { maxWidth: Math.min(SETTINGS_WIDTH, width / 2) }]}
    >
      <Tabs
        tabs={front.tabs}
        current={tab}
        problems={problems}
        onChange={(chosen) => {
          setTab(chosen);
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
          wanted={pickAsked || session.lacksPhoto()}
        />
        {(making ? [] : (report?.warnings ?? [])).map(({ message, remedies }) => (
          <Notice key={message} message={message}>
            {remedies.map(({ label, change }) => (
              <Button key={label} label={label} onPress={() => actions.generate(change)} />
            ))}
          </Notice>
        ))}
        <PrintWarnings session={session} />
        <tab.Panel
          session={session}
          payload={payload}
          problems={problems}
          blocking={blocking}
          onImport={isPictureTool(tool) ? pickPhoto : listImport.pick}
        />
      </Scroller>
      <ActionBar
        task={actions.task}
        front={front}
        generated={generated}
        onContinue={generated && isUnfinished(tool, payload) ? actions.carryOn : undefined}
        onGenerate={() => actions.generate()}
        onExport={actions.openExport}
      />
    </Column>
  );

  return (
    <>
      <Header title={project.name} onBack={() => navigation.goBack()}>
        <IconButton icon={mdiUndo} label="Undo" disabled={past.length === 0} onPress={session.undo} />
        <IconButton icon={mdiRedo} label="Redo" disabled={future.length === 0} onPress={session.redo} />
        {wide ? (
          <Button
            icon={mdiFileCogOutline}
            label="Page setup"
            onPress={openPageSetup}
            style={{ minHeight: 44, marginHorizontal: 12 }}
          />
        ) : (
          <IconButton icon={mdiFileCogOutline} label="Page setup" onPress={openPageSetup} />
        )}
        {saved ? (
          <Text role="status" tone="secondary" style={{ minWidth: 56, textAlign: 'center' }}>
            Saved
          </Text>
        ) : (
          <Button kind="link" label="Save" onPress={actions.save} style={{ minWidth: 56 }} />
        )}
      </Header>
      {needsPhoto ? (
        <PhotoPrompt picker={photoPicker} advice={front.photoAdvice} />
      ) : wide ? (
        <Row grow gap={0} style={{ alignItems: 'stretch', borderTopWidth: 1, borderColor: palette.hairline }}>
          {settings}
          {preview}
        </Row>
      ) : (
        <>
          {cramped ? null : (
            <Column style={{ height: height * (height > 700 ? 0.42 : 0.36) }}>{preview}</Column>
          )}
          {settings}
        </>
      )}
      {actions.dialog}
      {listImport.dialog}
    </>
  );
}

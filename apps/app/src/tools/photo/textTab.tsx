import { mdiPlus } from '@mdi/js';
import { FAMILIES, FAMILY_IDS } from '@puzzle-book/engine/page/families';
import { plateOf } from '@puzzle-book/engine/page/pictures';
import {
  MOST_TEXTS,
  NEW_TEXT,
  TEXT_SIZE,
  type PhotoPayload,
  type PhotoText,
} from '@puzzle-book/engine/tools/photo/settings';
import { useMemo } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import type { Session } from '../../session/session';
import { Button, CENTERED_ROW, Touch } from '../../ui/Button';
import { Chip, ChipRow, Choice } from '../../ui/Choice';
import { Desk, Paper } from '../../ui/Desk';
import { DragSurface } from '../../ui/DragSurface';
import { Field } from '../../ui/Field';
import { Labeled } from '../../ui/layout';
import { Slider } from '../../ui/Slider';
import { usePalette } from '../../ui/theme';
import { sliding } from '../pictures/sliding';
import { faultOf, type PanelProps, type StageProps, type Tab } from '../toolFront';

const COLORS = {
  White: '#ffffff',
  Black: '#000000',
  Red: '#d92b1f',
  Orange: '#ff8c1a',
  Yellow: '#ffd91a',
  Green: '#1f9d4d',
  Blue: '#1f6fd9',
  Pink: '#ff6fb0',
};
/** A new text starts this far above the last, so that it does not hide it. */
const STAGGER = 0.15;

const useChosen = create<number>(() => 0);
const choose = (at: number) => useChosen.setState(at, true);
const within = (place: number) => Math.max(0, Math.min(1, place));

function changed(
  session: Session<PhotoPayload>,
  at: number,
  change: Partial<PhotoText>,
): Partial<PhotoPayload> {
  const texts = [...session.project().payload.texts];
  texts[at] = { ...(texts[at] ?? NEW_TEXT), ...change };
  return { texts };
}

function Swatches({ value, onChange }: { value: string; onChange: (color: string) => void }) {
  const { ink, outline } = usePalette();
  return (
    <ChipRow role="radiogroup" aria-label="Color" gap={0}>
      {Object.entries(COLORS).map(([name, color]) => (
        <Touch
          key={name}
          role="radio"
          label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={[
            CENTERED_ROW,
            { borderRadius: 22, borderWidth: 2, borderColor: color === value ? ink : 'transparent' },
          ]}
        >
          <View
            style={{
              width: 30,
              height: 30,
              borderRadius: 15,
              borderWidth: 1,
              borderColor: outline,
              backgroundColor: color,
            }}
          />
        </Touch>
      ))}
    </ChipRow>
  );
}

function TextPanel({ session, payload: { texts }, problems }: PanelProps<PhotoPayload>) {
  const at = Math.max(0, Math.min(useChosen(), texts.length - 1));
  const { text, size, color, font, x, y } = texts[at] ?? NEW_TEXT;
  const set = (change: Partial<PhotoText>, field?: string) =>
    session.set(changed(session, at, change), field);
  const place = (label: string, axis: 'x' | 'y', value: number) => (
    <Slider
      label={label}
      least={0}
      most={100}
      value={Math.round(100 * value)}
      {...sliding(session, axis, (percent) => changed(session, at, { [axis]: percent / 100 }))}
    />
  );
  function add() {
    session.set(
      changed(session, texts.length, { size, color, font, y: y > STAGGER ? y - STAGGER : NEW_TEXT.y }),
    );
    choose(texts.length);
  }

  return (
    <>
      <Field
        label="Text"
        placeholder="Type, then drag it into place"
        value={text}
        fault={faultOf(problems, `texts[${at}].text`)}
        onChangeText={(typed) => set({ text: typed }, `text ${at}`)}
      />
      {texts.length > 0 ? (
        <>
          <ChipRow>
            {texts.map((each, index) => (
              <Chip
                key={index}
                role="radio"
                label={each.text.slice(0, 16).trim() || `Text ${index + 1}`}
                chosen={index === at}
                onPress={() => choose(index)}
              />
            ))}
            {texts.length < MOST_TEXTS ? <Chip label="Add a text" icon={mdiPlus} onPress={add} /> : null}
          </ChipRow>
          <Slider
            label="Size"
            {...TEXT_SIZE}
            value={size}
            {...sliding(session, 'size', (value) => changed(session, at, { size: value }))}
          />
          <Labeled label="Color">
            <Swatches value={color} onChange={(chosen) => set({ color: chosen })} />
          </Labeled>
          <Choice
            label="Font"
            options={FAMILY_IDS}
            nameOf={(id) => FAMILIES[id].name}
            value={font}
            onChange={(chosen) => set({ font: chosen })}
          />
          {place('From the left', 'x', x)}
          {place('From the top', 'y', y)}
          <Button
            kind="link"
            label="Remove this text"
            onPress={() => session.set({ texts: texts.filter((_, index) => index !== at) })}
            style={{ alignSelf: 'flex-start', marginLeft: -4 }}
          />
        </>
      ) : null}
    </>
  );
}

function TextStage({ session, payload: { texts }, page }: StageProps<PhotoPayload>) {
  const plate = useMemo(() => plateOf(page), [page]);

  function takeNearest(fromX: number, fromY: number) {
    // Texts are wider than they are tall.
    const distances = texts.map(({ x, y }) => Math.hypot((x - fromX) / 3, y - fromY));
    const at = distances.indexOf(Math.min(...distances));
    if (at < 0) return null;
    choose(at);
    return {
      move: (x: number, y: number) =>
        session.set(
          changed(session, at, { x: within(texts[at].x + x - fromX), y: within(texts[at].y + y - fromY) }),
          'text place',
        ),
      end: session.endStep,
    };
  }

  return (
    <Desk>
      {(room) => (
        <Paper page={plate} room={room}>
          {(size) => <DragSurface label="The photo with its text" size={size} onStart={takeNearest} />}
        </Paper>
      )}
    </Desk>
  );
}

export const textTab: Tab<PhotoPayload> = {
  name: 'Text',
  fields: ['texts'],
  Panel: TextPanel,
  Stage: TextStage,
};

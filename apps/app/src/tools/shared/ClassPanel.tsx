import { MOST_VERSIONS, type WordPayload } from '@puzzle-book/engine/tools/wordTool';
import type { ComponentType } from 'react';
import { useStore } from 'zustand';
import { Toggle } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { Stepper } from '../../ui/Stepper';
import { faultOf, setterOf, type PanelProps, type Tab } from '../toolFront';
import { wordPuzzleOf } from './entries';
import { NameLine } from './NameLine';

function ClassPanel<Payload extends WordPayload>({
  Own,
  ...props
}: PanelProps<Payload> & { Own?: ComponentType<PanelProps<Payload>> }) {
  const { session, payload, problems } = props;
  const { tool } = wordPuzzleOf(session);
  const set = setterOf<WordPayload>(session);
  const setup = useStore(session.store, (state) => state.history.present.pageSetup);
  return (
    <>
      <NameLine session={session} payload={payload} />
      <Toggle
        label="Instructions"
        value={payload.instructions !== null}
        onChange={(on) => set({ instructions: on ? '' : null })}
      />
      {payload.instructions !== null ? (
        <Field
          label="Your own wording"
          hint="Empty prints the standard line, in the puzzle’s language"
          placeholder={tool.standardInstructions(payload)}
          value={payload.instructions}
          fault={faultOf(problems, 'instructions')}
          onChangeText={(instructions) => set({ instructions }, 'instructions')}
        />
      ) : null}
      {Own ? <Own {...props} /> : null}
      {tool.hidesWords(payload) ? (
        <Toggle
          label="Word bank"
          hint="A box of the answers to choose from"
          value={payload.wordBank}
          onChange={(wordBank) => set({ wordBank })}
        />
      ) : null}
      <Toggle
        label="Starter letters"
        hint="Gives the first letter of each word"
        value={payload.starterLetters}
        onChange={(starterLetters) => set({ starterLetters })}
      />
      <Stepper
        label="Versions"
        hint="Different grids of one list, A, B, C…, each with its key"
        steps={['Fewer versions', 'More versions']}
        least={1}
        most={MOST_VERSIONS}
        value={payload.versions}
        onChange={(versions) => set({ versions }, 'versions')}
      />
      {session.isInBook ? null : (
        <Toggle
          label="Key in a separate file"
          value={setup.includeSolutions && setup.solutionPlacement === 'separate'}
          onChange={(apart) =>
            session.setPage({ includeSolutions: true, solutionPlacement: apart ? 'separate' : 'end' })
          }
        />
      )}
    </>
  );
}

/** `Own` holds the settings for a class that only this tool has. */
export const classTab = <Payload extends WordPayload>(
  Own?: ComponentType<PanelProps<Payload>>,
): Tab<Payload> => ({
  name: 'Class',
  fields: ['instructions'],
  Panel: (props) => <ClassPanel {...props} Own={Own} />,
});

import { LOOK_OPTIONS } from '@puzzle-book/engine/tools/options';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { Hint } from '../../ui/Card';
import { Toggle } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { faultOf, setterOf, type PanelProps, type Tab } from '../toolFront';
import { OptionFields } from './OptionFields';

const LETTERING = LOOK_OPTIONS.filter(({ key }) => key === 'theme' || key === 'font');

export function Lettering({ session, payload }: Pick<PanelProps<BasePayload>, 'session' | 'payload'>) {
  if (session.isInBook) return <Hint>The theme and the font are the book’s.</Hint>;
  return <OptionFields<BasePayload> options={LETTERING} payload={payload} onChange={session.set} />;
}

function StylePanel<Payload extends BasePayload>({ session, payload, problems }: PanelProps<Payload>) {
  const set = setterOf(session);
  return (
    <>
      <Field
        label="Title"
        placeholder="Printed above the puzzle"
        value={payload.title}
        fault={faultOf(problems, 'title')}
        onChangeText={(title) => set({ title }, 'title')}
      />
      <Lettering session={session} payload={payload} />
      {session.isInBook ? null : (
        <Toggle
          label="Large print"
          hint="Letters of 16 pt or more"
          value={payload.largePrint}
          onChange={(largePrint) => set({ largePrint })}
        />
      )}
    </>
  );
}

export const styleTab = <Payload extends BasePayload>(): Tab<Payload> => ({
  name: 'Style',
  fields: ['title'],
  Panel: StylePanel,
});

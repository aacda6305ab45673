import { FAMILIES, FAMILY_IDS } from '@puzzle-book/engine/page/families';
import { THEME_IDS, THEMES } from '@puzzle-book/engine/page/themes';
import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { Hint } from '../../ui/Card';
import { Choice, Toggle } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { faultOf, setterOf, type PanelProps, type Tab } from '../toolFront';

export function Lettering({ session, payload }: Pick<PanelProps<BasePayload>, 'session' | 'payload'>) {
  if (session.isInBook) return <Hint>The theme and the font are the book’s.</Hint>;
  return (
    <>
      <Choice
        label="Theme"
        options={THEME_IDS}
        nameOf={(id) => THEMES[id].name}
        value={payload.theme}
        onChange={(theme) => session.set({ theme })}
      />
      <Choice
        label="Font"
        options={[null, ...FAMILY_IDS]}
        nameOf={(id) => (id ? FAMILIES[id].name : 'Match the theme')}
        value={payload.font}
        onChange={(font) => session.set({ font })}
      />
    </>
  );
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

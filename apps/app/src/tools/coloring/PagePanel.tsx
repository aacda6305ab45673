import type { ColoringPayload } from '@puzzle-book/engine/tools/coloring/settings';
import { Toggle } from '../../ui/Choice';
import { Field } from '../../ui/Field';
import { NameLine } from '../shared/NameLine';
import { Lettering } from '../shared/StylePanel';
import { faultOf, type PanelProps } from '../toolFront';

export function PagePanel({ session, payload, problems }: PanelProps<ColoringPayload>) {
  return (
    <>
      <Toggle
        label="Frame"
        hint="Closes the shapes at the picture’s edge"
        value={payload.frame}
        onChange={(frame) => session.set({ frame })}
      />
      <Field
        label="Caption"
        placeholder="Printed above the picture"
        value={payload.title}
        fault={faultOf(problems, 'title')}
        onChangeText={(title) => session.set({ title }, 'title')}
      />
      {payload.title ? <Lettering session={session} payload={payload} /> : null}
      <NameLine session={session} payload={payload} />
    </>
  );
}

import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import { Toggle } from '../../ui/Choice';
import type { PanelProps } from '../toolFront';

export const NameLine = ({ session, payload }: Pick<PanelProps<BasePayload>, 'session' | 'payload'>) =>
  session.isInBook ? null : (
    <Toggle
      label="Name and date line"
      value={payload.nameLine}
      onChange={(nameLine) => session.set({ nameLine })}
    />
  );

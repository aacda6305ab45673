import type { BasePayload } from '@puzzle-book/engine/tools/tool';
import type { Session } from '../../session/session';

/** A slider's handlers. One drag is one step of Undo. */
export const sliding = <Payload extends BasePayload>(
  session: Session<Payload>,
  field: string,
  settingsFor: (value: number) => Partial<Payload>,
) => ({
  onChange: (value: number) => session.set(settingsFor(value), field),
  onRelease: session.endStep,
});

import { previewOf } from '../session/pages';
import type { Session } from '../session/session';
import { Notice } from '../ui/Notice';

export function PrintWarnings({ session }: { session: Session }) {
  const warnings = session.tool.printWarnings?.(previewOf(session, session.project()).pages) ?? [];
  return warnings.map((message, at) => <Notice key={at} message={`${message}.`} />);
}

import type { BasePayload, Tool } from '@puzzle-book/engine/tools/tool';
import type { Problem } from '@puzzle-book/engine/tools/validation';
import type { ReactNode } from 'react';
import type { Session } from '../session/session';

export interface PanelProps<Payload extends BasePayload> {
  session: Session<Payload>;
  payload: Payload;
  problems: Problem[];
  /** The problem that last stopped Generate, Save or Export. It is a new object each time. */
  blocking?: Problem;
  /** Opens the file picker, and shows what it read before adding it. */
  onImport: () => void;
}

export interface Tab<Payload extends BasePayload> {
  name: string;
  /** The payload fields whose problems this tab shows. */
  fields: string[];
  Panel(props: PanelProps<Payload>): ReactNode;
}

/** What the app adds to one of the engine's tools. */
export interface ToolFront<Payload extends BasePayload = BasePayload> {
  tool: Tool<Payload>;
  blurb: string;
  icon: string;
  colors: { ink: string; wash: string };
  tabs: Tab<Payload>[];
}

export const faultOf = (problems: Problem[], path: string): string | undefined =>
  problems.find((problem) => problem.path === path)?.message;

/** For a panel that several tools share, and that sets only the fields which they all have. */
export const setterOf = <Shared extends BasePayload>(session: Session): Session<Shared>['set'] => session.set;

import type { Page } from '@puzzle-book/engine/page/model';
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
  /** Opens the picker for what the tool takes: a list or a photo. */
  onImport: () => void;
}

export interface StageProps<Payload extends BasePayload> extends Pick<
  PanelProps<Payload>,
  'session' | 'payload'
> {
  /** The first page. */
  page: Page;
}

export interface Tab<Payload extends BasePayload> {
  name: string;
  /** The payload fields whose problems this tab shows. */
  fields: string[];
  Panel(props: PanelProps<Payload>): ReactNode;
  /** Takes the place of the page preview. */
  Stage?(props: StageProps<Payload>): ReactNode;
}

/** What the app adds to one of the engine's tools. */
export interface ToolFront<Payload extends BasePayload = BasePayload> {
  tool: Tool<Payload>;
  /** It is listed under “More puzzles”. */
  isExtra?: boolean;
  blurb: string;
  icon: string;
  colors: { ink: string; wash: string };
  /** For a tool that starts from a photo. */
  photoAdvice?: string;
  /** Its own words for generating, if the result is the same each time. */
  making?: { action: string; progress: string };
  tabs: Tab<Payload>[];
}

export const faultOf = (problems: Problem[], path: string): string | undefined =>
  problems.find((problem) => problem.path === path)?.message;

/** For a panel that several tools share, and that sets only the fields which they all have. */
export const setterOf = <Shared extends BasePayload>(session: Session): Session<Shared>['set'] => session.set;

const UNDO_STEPS = 30;

export interface History<State> {
  past: State[];
  present: State;
  future: State[];
  /** Changes in a row to the same field, such as the letters of a title, are one step. */
  field?: string;
}

export const startHistory = <State>(present: State): History<State> => ({ past: [], present, future: [] });

export function record<State>(history: History<State>, present: State, field?: string): History<State> {
  const sameStep = field !== undefined && field === history.field;
  return {
    past: sameStep ? history.past : [...history.past, history.present].slice(-UNDO_STEPS),
    present,
    future: [],
    field,
  };
}

export function undo<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  return past.length === 0
    ? history
    : { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redo<State>(history: History<State>): History<State> {
  const { past, present, future } = history;
  return future.length === 0
    ? history
    : { past: [...past, present], present: future[0], future: future.slice(1) };
}

const MAX_UNDO_STEP_COUNT = 100;
const TYPING_PAUSE_MS = 1000;

export interface Edit {
  timestamp: number;
  /** The text field that was typed in, if the edit was typing. */
  fieldId?: string;
}

export interface EditHistory<State> {
  past: State[];
  present: State;
  future: State[];
  lastEdit?: Edit;
}

export function createHistory<State>(present: State): EditHistory<State> {
  return { past: [], present, future: [] };
}

/** Records `state`. Typing in one field without a pause is a single undo step. */
export function recordEdit<State>(
  { past, present, lastEdit }: EditHistory<State>,
  state: State,
  edit: Edit,
): EditHistory<State> {
  const continuesTyping =
    edit.fieldId !== undefined &&
    edit.fieldId === lastEdit?.fieldId &&
    edit.timestamp - lastEdit.timestamp < TYPING_PAUSE_MS;
  return {
    past: continuesTyping ? past : [...past, present].slice(-MAX_UNDO_STEP_COUNT),
    present: state,
    future: [],
    lastEdit: edit,
  };
}

export function undoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoEdit<State>(history: EditHistory<State>): EditHistory<State> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}

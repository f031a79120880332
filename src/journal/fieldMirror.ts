// Keeps one native text field and the draft in step, though each changes without waiting for the other.
//
// iOS silently drops a write that races a keystroke, so a change event may be an edit of an older
// value than the one last written. The mirror works out which, and applies that edit to the draft.
import type { Clock } from '../utils/clock';
import type { Draft } from './draft';
import type { Field } from './draftView';
import {
  caretAt,
  isSameRange,
  movedBy,
  spliceBetween,
  type Range,
  type Splice,
} from './splice';

/** A value that was replaced longer ago than this cannot still be in the field. */
const RACE_MS = 500;

interface Value {
  text: string;
  caret: Range;
  replacedAt?: number;
}

/** How much the user would have had to type or delete, a selection going for nothing. */
function effort({ caret }: Value, { start, end, text }: Splice): number {
  const selected = Math.max(
    0,
    Math.min(end, caret.end) - Math.max(start, caret.start),
  );
  return end - start - selected + text.length;
}

/** An edit of `base`, as an edit of the text that `write` made of it. The written words stay. */
function rebased(edit: Splice, write: Splice): Splice {
  if (edit.end <= write.start && edit.start < write.start) return edit;
  const end = movedBy(edit.end, write);
  if (edit.start >= write.start)
    return { ...edit, start: movedBy(edit.start, write), end };
  return edit.end > write.end
    ? { ...edit, end }
    : { ...edit, end: write.start };
}

export class FieldMirror {
  /** What the field may hold, oldest first. The last is what it holds if no write was dropped. */
  private values: Value[];

  constructor(
    private readonly draft: Draft,
    private readonly field: Field,
    private readonly clock: Clock,
  ) {
    const text = draft.textOf(field);
    this.values = [{ text, caret: caretAt(text.length) }];
  }

  private get newest(): Value {
    return this.values[this.values.length - 1];
  }

  /** Call once the draft's text is rendered. Returns the selection to set, if the field lacks it. */
  rendered(text: string, caret?: Range): Range | undefined {
    const { newest } = this;
    const sameText = text === newest.text;
    if (sameText && (!caret || isSameRange(caret, newest.caret)))
      return undefined;
    if (!sameText) newest.replacedAt = this.clock.now();
    this.values = [
      ...this.candidates().filter(value => value.replacedAt),
      { text, caret: caret ?? caretAt(text.length) },
    ];
    return caret;
  }

  /** The field's change event. */
  changed(text: string): void {
    if (text === this.newest.text) return;
    const readings = this.candidates().map(value => ({
      value,
      edit: spliceBetween(value.text, text, value.caret.end),
    }));
    const others = readings.filter(({ value }) => value.text !== text);
    const { value, edit } = others.reduce((best, next) =>
      effort(next.value, next.edit) <= effort(best.value, best.edit)
        ? next
        : best,
    );
    // A tap can raise a change event with the text as it was. Only a backspace truly gives back an older value.
    const isBackspace =
      value === this.newest && edit.text === '' && effort(value, edit) <= 1;
    if (others.length < readings.length && !isBackspace) return;

    const current = this.draft.textOf(this.field);
    this.values = [{ text, caret: caretAt(edit.start + edit.text.length) }];
    const accepted = this.draft.edit(
      this.field,
      value.text === current
        ? edit
        : rebased(edit, spliceBetween(value.text, current, value.caret.end)),
    );
    if (!accepted)
      this.values = [{ text: current, caret: caretAt(current.length) }];
  }

  /** The field's selection event, with the text that it held then. */
  selected(selection: Range, text: string = this.newest.text): void {
    const value = this.candidates().find(one => one.text === text);
    // A field repeats its selection as it loses the focus, which must not take the caret back.
    if (!value || isSameRange(value.caret, selection)) return;
    value.caret = selection;
    const current = this.draft.textOf(this.field);
    if (text === current) {
      this.values = [{ text, caret: selection }];
      return this.draft.moveCaret({ ...selection, field: this.field });
    }
    const write = spliceBetween(text, current, selection.end);
    const end =
      selection.start < selection.end && selection.end <= write.start
        ? selection.end
        : movedBy(selection.end, write);
    this.draft.moveCaret({
      field: this.field,
      start: movedBy(selection.start, write),
      end,
    });
  }

  /** Gaining the focus raises no selection event when the field's own caret has not moved. */
  focused(): void {
    if (this.draft.view().caret?.field !== this.field)
      this.draft.moveCaret({ ...this.newest.caret, field: this.field });
  }

  private candidates(): Value[] {
    const now = this.clock.now();
    return this.values.filter(
      ({ replacedAt = now }) => now - replacedAt <= RACE_MS,
    );
  }
}

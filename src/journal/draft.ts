// The idea being edited. It lives outside React, and saves itself as it changes.
import { MAX_ATTACHMENTS, MAX_TEXT_LENGTH } from '../constants/limits';
import type { Attachment } from '../types/model';
import { Alarm, type Clock } from '../utils/clock';
import { Emitter } from '../utils/emitter';
import {
  contentOf,
  placesOf,
  textIn,
  viewOf,
  withSplice,
  type Caret,
  type DraftContent,
  type DraftView,
  type Field,
} from './draftView';
import { caretAt, isSameRange, type Range, type Splice } from './splice';
import {
  countParagraphs,
  fromFlow,
  shifted,
  toFlow,
  type Flow,
} from './stretches';

const SAVE_AFTER_QUIET_MS = 250;
const SAVE_AT_LEAST_EVERY_MS = 900;

/** What the user did, for dictation to make way for. */
export type UserAction =
  | { type: 'edit'; field: Field; splice: Splice }
  | { type: 'caret' }
  | { type: 'rearrange' };

export class Draft {
  readonly changes = new Emitter();
  readonly userActions = new Emitter<UserAction>();
  private current: DraftView;
  private unshown?: () => { field: Field; splice: Splice };
  private dirty = false;
  private discarded = false;
  private readonly quiet: Alarm;
  private readonly overdue: Alarm;

  constructor(
    readonly id: string,
    content: DraftContent,
    private readonly save: (content: DraftContent) => void,
    clock: Clock,
  ) {
    this.current = viewOf(content);
    this.quiet = new Alarm(clock);
    this.overdue = new Alarm(clock);
  }

  readonly view = (): DraftView => this.current;

  get isDiscarded(): boolean {
    return this.discarded;
  }

  /** The caret, or the end of the body when there is none. */
  get caret(): Caret {
    const field = this.current.attachments.length;
    return (
      this.current.caret ?? { field, ...caretAt(this.textOf(field).length) }
    );
  }

  get roomForAttachments(): number {
    return MAX_ATTACHMENTS - this.current.attachments.length;
  }

  textOf(field: Field): string {
    return textIn(this.current, field);
  }

  /** The user's own change to the text. False where it would pass the limit. */
  edit(
    field: Field,
    splice: Splice,
    caret = caretAt(splice.start + splice.text.length),
  ): boolean {
    const accepted = this.write(field, splice, caret);
    if (accepted) this.userActions.emit({ type: 'edit', field, splice });
    return accepted;
  }

  /** A change that the app makes to the text. False where it would pass the limit. */
  write(field: Field, splice: Splice, caret: Range): boolean {
    const next = withSplice(this.current, field, splice);
    const length =
      field === 'title'
        ? next.title.length
        : next.stretches.reduce(
            (sum, text) => sum + (text ? text.length + 1 : 0),
            -1,
          );
    if (
      length > MAX_TEXT_LENGTH &&
      splice.text.length > splice.end - splice.start
    ) {
      // A new caret object has the field put its selection back.
      const { caret: old } = this.current;
      this.show({ ...this.current, caret: old && { ...old }, tooLong: true });
      return false;
    }
    this.change({ ...next, caret: { ...caret, field }, tooLong: false });
    return true;
  }

  moveCaret(caret: Caret): void {
    const { length } = this.textOf(caret.field);
    const next = {
      field: caret.field,
      start: Math.min(caret.start, length),
      end: Math.min(caret.end, length),
    };
    const old = this.current.caret;
    if (old?.field === next.field && isSameRange(old, next)) return;
    this.show({ ...this.current, caret: next });
    this.userActions.emit({ type: 'caret' });
  }

  /** Words that were heard but cannot be shown yet are saved where they would go. */
  keepUnshown(place: Draft['unshown']): void {
    if (!place && !this.unshown) return;
    this.unshown = place;
    this.saveSoon();
  }

  arrange(
    changes: Partial<Pick<DraftContent, 'cabinetId' | 'favourite'>>,
  ): void {
    this.change({ ...this.current, ...changes });
    this.flush();
  }

  /** Places attachments, whose files are already stored, after the caret's paragraph. */
  attach(added: Omit<Attachment, 'order'>[]): void {
    const { stretches } = this.current;
    const { body, attachments } = fromFlow(this.current);
    const { field, end } = this.caret;
    let order = countParagraphs(body);
    if (field !== 'title') {
      const before = field === 0 ? 0 : attachments[field - 1].order;
      order =
        before +
        (stretches[field] === ''
          ? 0
          : stretches[field].slice(0, end).split('\n').length);
    }
    const flow = toFlow(body, [
      ...attachments,
      ...added.map(item => ({ ...item, order })),
    ]);
    const after = flow.attachments.filter(item => item.order <= order).length;
    // Writing goes on below the media when nothing is there yet, and otherwise where it was.
    this.rearrange(
      flow,
      flow.stretches[after] === ''
        ? { field: after, ...caretAt(0) }
        : this.current.caret,
    );
  }

  detach(id: string): void {
    const { body, attachments } = fromFlow(this.current);
    this.rearrange(
      toFlow(
        body,
        attachments.filter(item => item.id !== id),
      ),
    );
  }

  shift(id: string, step: -1 | 1): void {
    this.rearrange(shifted(this.current, id, step));
  }

  /** Takes a newer stored version, such as one from sync, unless there are changes to save. */
  adopt(content: DraftContent): void {
    if (this.dirty) return;
    const { title, body, ...rest } = content;
    // The view may differ from what it saved, by words that wait to be shown, so compare what was saved.
    const mine = this.content();
    if (
      title === mine.title &&
      body === mine.body &&
      placesOf(content) === placesOf(mine)
    ) {
      this.show({ ...this.current, ...rest });
    } else {
      this.show(viewOf(content));
      this.userActions.emit({ type: 'rearrange' });
    }
  }

  content(): DraftContent {
    const pending = this.unshown?.();
    return contentOf(
      pending
        ? withSplice(this.current, pending.field, pending.splice)
        : this.current,
    );
  }

  /** Hands any unsaved change to the store now. */
  flush(): void {
    this.quiet.clear();
    this.overdue.clear();
    if (!this.dirty || this.discarded) return;
    this.dirty = false;
    this.save(this.content());
  }

  /** After this nothing is saved, so a late word cannot revive a deleted idea. */
  discard(): void {
    this.discarded = true;
  }

  private rearrange(flow: Flow, caret?: Caret): void {
    const fits =
      caret &&
      caret.end <= textIn({ ...this.current, ...flow }, caret.field).length;
    this.change({ ...this.current, ...flow, caret: fits ? caret : undefined });
    this.userActions.emit({ type: 'rearrange' });
    this.flush();
  }

  private change(view: DraftView): void {
    this.saveSoon();
    this.show(view);
  }

  private show(view: DraftView): void {
    this.current = view;
    this.changes.emit();
  }

  private saveSoon(): void {
    this.dirty = true;
    this.quiet.set(SAVE_AFTER_QUIET_MS, () => this.flush());
    if (!this.overdue.isSet)
      this.overdue.set(SAVE_AT_LEAST_EVERY_MS, () => this.flush());
  }
}

// Writes phrases into the draft at the caret, makes way for the user's edits, and takes phrases back.
import type { Draft, UserAction } from '../journal/draft';
import type { Field } from '../journal/draftView';
import { caretAt, type Splice } from '../journal/splice';
import { Alarm, type Clock } from '../utils/clock';
import { fit } from './fit';
import type { Phrase, PhraseSink } from './phrases';
import { hasWords, outsideWords } from './words';
import { survivors, type Written } from './written';

/** Any write would destroy a pinyin composition, so writes wait this long after the user's last act. */
const HOLD_MS = 700;
const UNDO_DEPTH = 50;
const CONTEXT = 40;

export interface ScribeHost {
  isEnglish(): boolean;
  /** The live phrase is the user's now. */
  onFreeze(): void;
  /** The idea has no room for more words. */
  onFull(): void;
  /** `canUndo` may have changed. */
  onChange(): void;
}

export class Scribe implements PhraseSink {
  /** Phrases that the hold keeps off the screen. The last is the live one while `live` is "waiting". */
  private waiting: Phrase[] = [];
  /** The phrases on screen that can be taken back. The last is the live one while `live` is "written". */
  private written: Written[] = [];
  private live?: 'waiting' | 'written';
  /** How many of the newest written phrases follow one another, untouched by the user. */
  private unbroken = 0;
  private readonly hold: Alarm;
  private readonly stopListening: () => void;

  constructor(
    private readonly draft: Draft,
    clock: Clock,
    private readonly host: ScribeHost,
  ) {
    this.hold = new Alarm(clock);
    this.stopListening = draft.userActions.listen(action =>
      this.makeWay(action),
    );
  }

  get canUndo(): boolean {
    return this.waiting.length + this.written.length > 0;
  }

  revise(phrase: Phrase): void {
    if (this.hold.isSet) {
      if (this.live) this.waiting.pop();
      this.live = 'waiting';
      this.setWaiting([...this.waiting, phrase]);
    } else {
      this.write(phrase);
    }
    this.host.onChange();
  }

  close(): void {
    this.live = undefined;
  }

  reopen(): boolean {
    if (this.unbroken < (this.live ? 2 : 1)) return false;
    if (this.live) this.takeBack();
    this.unbroken = 1;
    this.live = 'written';
    return true;
  }

  /** Takes back the newest phrase, and restores a selection that it replaced. */
  undo(): void {
    this.freeze();
    if (this.waiting.length === 0) this.takeBack();
    else this.setWaiting(this.waiting.slice(0, -1));
    this.host.onChange();
  }

  /** Writes what is waiting, and stops following the draft. */
  dispose(): void {
    this.stopListening();
    this.release(true);
  }

  private takeBack(): void {
    const last = this.written.pop();
    this.unbroken = 0;
    if (!last) return;
    const { field, start, replaced } = last;
    this.draft.write(
      field,
      { start, end: this.outerEnd(last), text: replaced },
      { start, end: start + replaced.length },
    );
  }

  private makeWay(action: UserAction): void {
    if (this.live === 'written') this.freeze();
    if (action.type === 'rearrange') this.written = [];
    if (action.type === 'edit')
      this.written = survivors(this.written, action.field, action.splice);
    this.unbroken = 0;
    // Words heard before a selection was made were not meant to replace it.
    const early = this.waiting.length > 0;
    this.hold.set(HOLD_MS, () => this.release(early));
    this.host.onChange();
  }

  private freeze(): void {
    if (this.live) this.host.onFreeze();
    this.live = undefined;
  }

  private release(spareSelection: boolean): void {
    const { waiting, live } = this;
    this.hold.clear();
    this.setWaiting([]);
    for (const phrase of waiting) {
      this.live = undefined;
      this.write(phrase, spareSelection);
    }
    if (!live) this.live = undefined;
    this.host.onChange();
  }

  private setWaiting(phrases: Phrase[]): void {
    this.waiting = phrases;
    this.draft.keepUnshown(
      phrases.length === 0 ? undefined : () => this.waitingSplice(),
    );
  }

  private waitingSplice(): { field: Field; splice: Splice } {
    const { field, end } = this.draft.caret;
    const source = this.draft.textOf(field);
    const at = outsideWords(source, end);
    let text = '';
    let space = '';
    for (const phrase of this.waiting) {
      const fitted = this.fitted(
        phrase,
        field,
        source.slice(0, at) + text,
        source.slice(at),
      );
      text += fitted.text;
      space = fitted.spaceAfter ? ' ' : '';
    }
    return { field, splice: { ...caretAt(at), text: text + space } };
  }

  private write(phrase: Phrase, spareSelection = false): void {
    const old =
      this.live === 'written'
        ? this.written[this.written.length - 1]
        : this.placeFor(phrase, spareSelection);
    // A phrase that is not written breaks the chain.
    const { unbroken } = this;
    this.unbroken = 0;
    if (!old) return;
    const { field, start } = old;
    const source = this.draft.textOf(field);
    const end = this.outerEnd(old);
    const { text, spaceAfter } = this.fitted(
      phrase,
      field,
      source.slice(0, start),
      source.slice(end),
    );
    if (text === '' && !this.live) return;

    if (
      !this.draft.write(
        field,
        { start, end, text: spaceAfter ? `${text} ` : text },
        caretAt(start + text.length),
      )
    )
      return this.host.onFull();
    const others =
      this.live === 'written'
        ? this.written.slice(0, -1)
        : this.written.slice(1 - UNDO_DEPTH);
    this.unbroken = this.live ? unbroken : unbroken + 1;
    this.written = [
      ...others,
      { ...old, end: start + text.length, spaceAfter },
    ];
    this.live = 'written';
  }

  /** Where a new phrase goes. A mark alone never replaces a selection. */
  private placeFor(
    { text }: Phrase,
    spareSelection: boolean,
  ): Written | undefined {
    const { field, start, end } = this.draft.caret;
    const source = this.draft.textOf(field);
    if (start === end || spareSelection)
      return {
        field,
        ...caretAt(outsideWords(source, end)),
        spaceAfter: false,
        replaced: '',
      };
    return hasWords(text)
      ? {
          field,
          start,
          end,
          spaceAfter: false,
          replaced: source.slice(start, end),
        }
      : undefined;
  }

  private outerEnd({ field, end, spaceAfter }: Written): number {
    return spaceAfter && this.draft.textOf(field)[end] === ' ' ? end + 1 : end;
  }

  private fitted(
    phrase: Phrase,
    field: Field,
    before: string,
    after: string,
  ): ReturnType<typeof fit> {
    const text =
      field === 'title' ? phrase.text.replace(/\s*\n\s*/g, ' ') : phrase.text;
    return fit(
      { ...phrase, text },
      {
        before: before.slice(-CONTEXT),
        after: after.slice(0, CONTEXT),
        english: this.host.isEnglish(),
      },
    );
  }
}

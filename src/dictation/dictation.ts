// Dictation into one draft: the listener's results become phrases, which the scribe writes.
import type { Draft } from '../journal/draft';
import type { SoundTurns } from '../journal/soundTurns';
import type { AppPhase } from '../types/device';
import type { Speech } from '../types/speech';
import type { Clock } from '../utils/clock';
import { Emitter } from '../utils/emitter';
import { Listener, type DictationPhase, type Trouble } from './listener';
import { PhraseTracker } from './phrases';
import { Scribe } from './scribe';

export interface DictationView {
  phase: DictationPhase;
  trouble?: Trouble;
  canUndo: boolean;
  /** When the microphone first opened, this time round. */
  since?: number;
}

export class Dictation {
  readonly changes = new Emitter();
  /** From 0 to 1, many times a second. */
  readonly levels = new Emitter<number>();
  private current: DictationView = { phase: 'idle', canUndo: false };
  private locale = '';
  private appPhase: AppPhase = 'active';
  private tracker: PhraseTracker;
  private turn?: Promise<() => void>;
  private readonly scribe: Scribe;
  private readonly listener: Listener;

  constructor(
    private readonly draft: Draft,
    private readonly speech: Speech,
    private readonly sound: SoundTurns,
    private readonly clock: Clock,
  ) {
    this.scribe = new Scribe(draft, clock, {
      isEnglish: () => this.locale.startsWith('en'),
      onFreeze: () => this.tracker.freeze(),
      onFull: () => this.stop('full'),
      onChange: () => this.update({ canUndo: this.scribe.canUndo }),
    });
    this.tracker = new PhraseTracker(this.scribe);
    this.listener = new Listener(speech, clock, {
      prepare: () => this.prepare(),
      locale: () => this.locale,
      isPrompting: () => this.appPhase === 'inactive',
      onPhase: phase => this.entered(phase),
      onTrouble: trouble => this.update({ trouble }),
      onResult: (text, kind) => this.tracker.hear(text, kind, clock.now()),
      onLevel: value => this.levels.emit(value),
      onRunEnd: () => {
        this.scribe.close();
        this.tracker = new PhraseTracker(this.scribe);
      },
    });
  }

  readonly view = (): DictationView => this.current;

  /** Takes effect at once while listening. */
  setLocale(locale: string): void {
    if (locale === this.locale) return;
    this.locale = locale;
    this.listener.restart();
  }

  /** The background ends dictation, and coming back never reopens the microphone. */
  setAppPhase(phase: AppPhase): void {
    this.appPhase = phase;
    if (phase === 'background') void this.stop('interrupted');
  }

  /** Does nothing until there is a language that this device recognises. */
  start(): void {
    if (this.locale === '') return;
    this.dismissTrouble();
    void this.listener.start();
  }

  /** Resolves once the last words are in. */
  async stop(trouble?: Trouble): Promise<void> {
    this.listener.stop(trouble);
    this.draft.flush();
    if (this.listener.phase === 'idle') return;
    await new Promise<void>(done => {
      const stop = this.changes.listen(() => {
        if (this.current.phase !== 'idle') return;
        stop();
        done();
      });
    });
  }

  toggle(): void {
    if (this.listener.isOn) void this.stop();
    else this.start();
  }

  undo(): void {
    this.scribe.undo();
  }

  dismissTrouble(): void {
    this.update({ trouble: undefined });
  }

  /** For leaving the Editor: stops, and puts every heard word into the draft. */
  async dispose(): Promise<void> {
    await this.stop();
    this.scribe.dispose();
  }

  private async prepare(): Promise<boolean> {
    if (!(await this.speech.requestAccess()) || !this.listener.isOn)
      return false;
    await (this.turn ??= this.sound.take(() => this.stop()));
    return true;
  }

  private entered(phase: DictationPhase): void {
    const since =
      this.current.since ??
      (phase === 'listening' ? this.clock.now() : undefined);
    if (phase === 'idle') {
      void this.turn?.then(giveBack => giveBack());
      this.turn = undefined;
      this.draft.flush();
    }
    this.update({ phase, since: phase === 'idle' ? undefined : since });
  }

  private update(changes: Partial<DictationView>): void {
    if (
      Object.entries(changes).every(
        ([name, value]) => this.current[name as keyof DictationView] === value,
      )
    )
      return;
    this.current = { ...this.current, ...changes };
    this.changes.emit();
  }
}

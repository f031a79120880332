// The state machine that keeps the microphone open, run after run, until it is told to stop.
//
//   idle ──start──▶ starting ──open──▶ listening ──stop──▶ finishing ──end──▶ idle
//                      ▲──────run ended────┘
import {
  SPEECH_ERRORS,
  type ResultKind,
  type Speech,
  type SpeechEvent,
  type SpeechRun,
} from '../types/speech';
import { Alarm, type Clock } from '../utils/clock';

const LAST_WORDS_MS = 2000;
const OPEN_TIMEOUT_MS = 4000;
/** Levels come with each audio buffer, so their stopping is the only sign of a dead microphone. */
const DEAD_MICROPHONE_MS = 3000;
/** The waits before each retry. One more quick failure in a row ends dictation. */
const RETRY_MS = [100, 400, 1000, 2000];
/** A run that lasted this long was working, whatever ended it. */
const HEALTHY_MS = 10_000;
/** A run that ends sooner with nothing heard is not restarted at once. */
const INSTANT_MS = 1000;

export type DictationPhase = 'idle' | 'starting' | 'listening' | 'finishing';

/** Why dictation stopped without being asked to. */
export type Trouble =
  | 'refused'
  | 'noModel'
  | 'switchedOff'
  | 'notAuthorised'
  | 'failed'
  | 'interrupted'
  | 'full';

const HOPELESS: Record<number, Trouble | undefined> = {
  [SPEECH_ERRORS.noModel]: 'noModel',
  [SPEECH_ERRORS.switchedOff]: 'switchedOff',
  [SPEECH_ERRORS.notAuthorised]: 'notAuthorised',
};

export interface ListenerHost {
  /** Resolves once the microphone is ours, or with false if it is refused. */
  prepare(): Promise<boolean>;
  locale(): string;
  /** A system prompt is up, and may be what a silent run is waiting for. */
  isPrompting(): boolean;
  onPhase(phase: DictationPhase): void;
  onTrouble(trouble: Trouble): void;
  onResult(text: string, kind: ResultKind): void;
  onRunEnd(): void;
  onLevel(value: number): void;
}

interface Run {
  handle: SpeechRun;
  startedAt: number;
  /** Its microphone is closed, and only its last words are awaited. */
  closing: boolean;
  outcome?: 'heard' | 'silence' | 'failure';
}

export class Listener {
  private current: DictationPhase = 'idle';
  private run?: Run;
  /** Identifies the start that is waiting for the microphone. */
  private preparing?: object;
  private failures = 0;
  private readonly alarm: Alarm;

  constructor(
    private readonly speech: Speech,
    private readonly clock: Clock,
    private readonly host: ListenerHost,
  ) {
    this.alarm = new Alarm(clock);
  }

  get phase(): DictationPhase {
    return this.current;
  }

  get isOn(): boolean {
    return this.current === 'starting' || this.current === 'listening';
  }

  async start(): Promise<void> {
    if (this.isOn) return;
    const attempt = (this.preparing = {});
    this.failures = 0;
    this.enter('starting');
    const ready = await this.host.prepare().catch(() => false);
    if (this.preparing !== attempt) return;
    this.preparing = undefined;
    if (!ready) this.stop('refused');
    // A run that is still delivering its last words opens the next when it ends.
    else if (!this.run) this.open();
  }

  /** Closes the microphone at once, then waits for the last words. */
  stop(trouble?: Trouble): void {
    if (!this.isOn) return;
    this.preparing = undefined;
    if (trouble) this.host.onTrouble(trouble);
    if (!this.run) this.alarm.clear();
    this.enter(this.run ? 'finishing' : 'idle');
    this.closeRun();
  }

  /** Ends this run with its last words and opens another, as a change of language needs. */
  restart(): void {
    if (!this.isOn || !this.run) return;
    this.enter('starting');
    this.closeRun();
  }

  private open(): void {
    const handle = this.speech.start(this.host.locale(), {
      onOpen: () => this.run === run && this.opened(run),
      onEvent: event => this.run === run && this.receive(run, event),
    });
    const run: Run = { handle, startedAt: this.clock.now(), closing: false };
    this.run = run;
    this.giveUpAfter(OPEN_TIMEOUT_MS, run);
  }

  private opened(run: Run): void {
    if (run.closing || this.current === 'listening') return;
    this.alarm.clear();
    this.enter('listening');
  }

  private receive(run: Run, event: SpeechEvent): void {
    if (event.type === 'result') {
      this.opened(run);
      if (event.text !== '') this.failures = 0;
      run.outcome = event.text === '' ? (run.outcome ?? 'silence') : 'heard';
      this.host.onResult(event.text, event.kind);
    } else if (event.type === 'end') {
      this.ended(run);
    } else if (event.type === 'interrupted') {
      this.stop('interrupted');
    } else if (run.closing) {
      // Our own stop makes the recogniser report errors, which mean nothing.
    } else if (event.type === 'level') {
      this.opened(run);
      this.giveUpAfter(DEAD_MICROPHONE_MS, run);
      this.host.onLevel(event.value);
    } else if (HOPELESS[event.code]) {
      this.stop(HOPELESS[event.code]);
    } else {
      run.outcome =
        event.code === SPEECH_ERRORS.silence ? 'silence' : 'failure';
    }
  }

  private closeRun(): void {
    const { run } = this;
    if (!run || run.closing) return;
    run.closing = true;
    this.giveUpAfter(LAST_WORDS_MS, run);
    run.handle.stop();
  }

  private giveUpAfter(ms: number, run: Run): void {
    this.alarm.set(ms, () => {
      if (!run.closing && this.host.isPrompting())
        return this.giveUpAfter(ms, run);
      run.outcome = 'failure';
      run.handle.abandon();
      this.ended(run);
    });
  }

  private ended({ startedAt, closing, outcome }: Run): void {
    this.run = undefined;
    this.alarm.clear();
    this.host.onRunEnd();
    if (!this.isOn) return this.enter('idle');
    this.enter('starting');
    if (this.preparing) return;

    const lasted = this.clock.now() - startedAt;
    const instant = !closing && outcome !== 'heard' && lasted < INSTANT_MS;
    const failed = !closing && (outcome === 'failure' || (instant && !outcome));
    if (lasted >= HEALTHY_MS || !(failed || instant)) this.failures = 0;
    if (!failed && !instant) return this.open();
    const wait = failed ? RETRY_MS[this.failures++] : RETRY_MS[1];
    if (wait === undefined) this.stop('failed');
    else this.alarm.set(wait, () => this.open());
  }

  private enter(phase: DictationPhase): void {
    if (phase === this.current) return;
    this.current = phase;
    this.host.onPhase(phase);
  }
}

// A recogniser that says only what it is told to.
import type {
  Speech,
  SpeechEvent,
  SpeechListener,
  SpeechRun,
} from '../src/types/speech';

type Access = 'granted' | 'refused' | 'unavailable';

export class ScriptedSpeech implements Speech {
  /** The language of the newest run. */
  locale?: string;
  private readonly listeners: SpeechListener[] = [];
  private openRun?: number;
  private access: Access = 'granted';

  get runs(): number {
    return this.listeners.length;
  }

  get open(): boolean {
    return this.openRun !== undefined;
  }

  setAccess(access: Access): void {
    this.access = access;
  }

  /** Delivers an event of a run, counted from 1, even one that has ended. */
  emit(event: SpeechEvent, run: number = this.runs): void {
    if (event.type === 'end') this.close(run);
    this.listeners[run - 1]?.onEvent(event);
  }

  async locales(): Promise<string[]> {
    return this.access === 'unavailable' ? [] : ['en-US', 'zh-CN'];
  }

  async requestAccess(): Promise<boolean> {
    return this.access === 'granted';
  }

  start(locale: string, listener: SpeechListener): SpeechRun {
    const run = this.listeners.push(listener);
    this.locale = locale;
    this.openRun = run;
    void Promise.resolve().then(
      () => this.openRun === run && listener.onOpen(),
    );
    return { stop: () => this.close(run), abandon: () => this.close(run) };
  }

  private close(run: number): void {
    if (this.openRun === run) this.openRun = undefined;
  }
}

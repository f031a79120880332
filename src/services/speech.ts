// Dictation through the patched @react-native-voice/voice, which recognises on the phone or not at all.
import {
  onDevice,
  type OnDevice,
  type RunEvent,
} from '@react-native-voice/voice';
import {
  SPEECH_ERRORS,
  type Speech,
  type SpeechListener,
  type SpeechRun,
} from '../types/speech';
import { permissions } from './permissions';
import { refusedRun } from './refusedRun';

let lastId = 0;
let newest: SpeechRun | undefined;

/** A run as the engine sees it: one native run, or two when the first lacked the speech permission. */
class Run implements SpeechRun {
  /** The native run whose events count. None while the permission is being asked for. */
  private id?: number;
  private opened = false;
  private stopping = false;
  private mayAsk = true;
  private over = false;
  private readonly subscription: { remove(): void };

  constructor(
    private readonly voice: OnDevice,
    private readonly locale: string,
    private readonly listener: SpeechListener,
  ) {
    this.subscription = voice.listen(({ run, event }) => {
      if (run === this.id) this.receive(event);
    });
    this.begin();
  }

  stop(): void {
    if (this.over || this.stopping) return;
    this.stopping = true;
    if (this.id !== undefined) this.voice.stop(this.id);
    else void Promise.resolve().then(() => this.receive({ type: 'end' }));
  }

  abandon(): void {
    if (this.id !== undefined) this.voice.abandon(this.id);
    this.close();
  }

  private begin(): void {
    this.id = ++lastId;
    this.voice.start(this.id, this.locale);
  }

  private close(): void {
    this.over = true;
    this.id = undefined;
    this.subscription.remove();
  }

  private receive(event: RunEvent): void {
    if (this.over) return;
    if (event.type === 'open') {
      if (this.opened || this.stopping) return;
      this.opened = true;
      this.listener.onOpen();
    } else if (
      event.type === 'error' &&
      event.code === SPEECH_ERRORS.notAuthorised &&
      this.mayAsk
    ) {
      if (!this.stopping) void this.askAndRetry();
    } else {
      if (event.type === 'end') this.close();
      this.listener.onEvent(event);
    }
  }

  /** Apple's prompt says that speech goes to Apple, so it is shown only where iOS insists on it. */
  private async askAndRetry(): Promise<void> {
    this.mayAsk = false;
    this.id = undefined;
    const granted = await permissions.request('speech').catch(() => false);
    if (this.over || this.stopping) return;
    if (granted) return this.begin();
    this.receive({ type: 'error', code: SPEECH_ERRORS.notAuthorised });
    this.receive({ type: 'end' });
  }
}

let known: string[] = [];
let asking: Promise<string[]> | undefined;

/** iOS is asked about each language in turn, and a tap on the mic must not wait for that twice. */
async function locales(): Promise<string[]> {
  if (!onDevice) return [];
  asking ??= onDevice.locales().then(tags => {
    asking = undefined;
    return (known = tags);
  });
  return known.length > 0 ? known : asking;
}

export const speech: Speech = {
  locales,
  requestAccess: () => permissions.request('microphone'),
  start(locale, listener) {
    newest?.abandon();
    newest = onDevice
      ? new Run(onDevice, locale, listener)
      : refusedRun(listener);
    return newest;
  },
};

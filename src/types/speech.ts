// On-device speech recognition.

export type ResultKind = 'partial' | 'settled' | 'final';

/** A final result, an error and an interruption are each followed by `end`. */
export type SpeechEvent =
  /** `text` is the recogniser's whole current transcript. */
  | { type: 'result'; text: string; kind: ResultKind }
  /** One of Apple's codes; see `SPEECH_ERRORS`. */
  | { type: 'error'; code: number }
  /** From 0 to 1, with each audio buffer. */
  | { type: 'level'; value: number }
  | { type: 'interrupted' }
  | { type: 'end' };

export const SPEECH_ERRORS = {
  unknown: 0,
  noModel: 102,
  switchedOff: 201,
  silence: 1110,
  notAuthorised: 1700,
} as const;

export interface SpeechRun {
  /** Closes the microphone at once. The last result and `end` follow. */
  stop(): void;
  /** Closes the microphone and drops the run. No event follows. */
  abandon(): void;
}

export interface SpeechListener {
  /** The microphone is open. A start that fails sends `error` and `end` instead. */
  onOpen(): void;
  onEvent(event: SpeechEvent): void;
}

export interface Speech {
  /** The BCP 47 tags that this device recognises without a network. Never prompts. */
  locales(): Promise<string[]>;
  /** Whether the microphone may be used. Prompts the first time. */
  requestAccess(): Promise<boolean>;
  /** One run at a time. The listener is never called before this returns. */
  start(locale: string, listener: SpeechListener): SpeechRun;
}

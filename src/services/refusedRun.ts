// What starting dictation gives on a device that has no local recogniser.
import {
  SPEECH_ERRORS,
  type SpeechEvent,
  type SpeechListener,
  type SpeechRun,
} from '../types/speech';

const REFUSAL: SpeechEvent[] = [
  { type: 'error', code: SPEECH_ERRORS.noModel },
  { type: 'end' },
];

export function refusedRun(listener: SpeechListener): SpeechRun {
  let wanted = true;
  void Promise.resolve().then(() =>
    REFUSAL.forEach(event => wanted && listener.onEvent(event)),
  );
  return {
    stop() {},
    abandon() {
      wanted = false;
    },
  };
}

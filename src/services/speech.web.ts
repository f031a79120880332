// The browser's recogniser, only for languages that it has installed and promises to process locally.
import { SPEECH_ERRORS, type Speech } from '../types/speech';
import { permissions } from './permissions';
import { refusedRun } from './refusedRun';

interface Recogniser {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onaudiostart: (() => void) | null;
  onresult: ((event: { results: SpeechRecognitionResultList }) => void) | null;
  onerror: ((event: { error: string }) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

interface LocalRecogniser {
  new (): Recogniser;
  prototype: Recogniser;
  available(options: {
    langs: string[];
    processLocally: true;
  }): Promise<string>;
}

const CODES: Record<string, number | undefined> = {
  'no-speech': SPEECH_ERRORS.silence,
  'language-not-supported': SPEECH_ERRORS.noModel,
  'service-not-allowed': SPEECH_ERRORS.switchedOff,
  'not-allowed': SPEECH_ERRORS.notAuthorised,
};

function localRecogniser(): LocalRecogniser | undefined {
  const { SpeechRecognition: offered } = globalThis as {
    SpeechRecognition?: LocalRecogniser;
  };
  // Chromium's headless shell has the interface, and kills the page that uses it.
  const usable = offered && !navigator.userAgent.includes('Headless');
  return usable && 'processLocally' in offered.prototype ? offered : undefined;
}

export const speech: Speech = {
  async locales() {
    const local = localRecogniser();
    if (!local) return [];
    // A browser does not list its languages, so ask about the likely ones.
    const tags = [...new Set(['en-US', 'zh-CN', ...navigator.languages])];
    const answers = await Promise.all(
      tags.map(tag =>
        local.available({ langs: [tag], processLocally: true }).catch(() => ''),
      ),
    );
    return tags.filter((_, index) => answers[index] === 'available');
  },

  requestAccess: () => permissions.request('microphone'),

  start(locale, listener) {
    const Local = localRecogniser();
    if (!Local) return refusedRun(listener);
    const run = new Local();
    run.processLocally = true;
    run.lang = locale;
    run.continuous = true;
    run.interimResults = true;
    run.onaudiostart = () => listener.onOpen();
    run.onresult = event => {
      const results = Array.from(event.results);
      listener.onEvent({
        type: 'result',
        text: results.map(result => result[0].transcript).join(''),
        kind: results.every(result => result.isFinal) ? 'settled' : 'partial',
      });
    };
    run.onerror = ({ error }) =>
      listener.onEvent({
        type: 'error',
        code: CODES[error] ?? SPEECH_ERRORS.unknown,
      });
    run.onend = () => listener.onEvent({ type: 'end' });
    run.start();
    return {
      stop: () => run.stop(),
      abandon() {
        run.onaudiostart = run.onresult = run.onerror = run.onend = null;
        run.abort();
      },
    };
  },
};

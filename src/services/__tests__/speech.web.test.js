import { speech } from '../speech.web';

jest.mock('../permissions', () => ({}));

function browser({ local = true, userAgent = 'Chrome' } = {}) {
  const runs = [];
  class SpeechRecognition {
    static available = jest.fn(async ({ langs: [tag], processLocally }) =>
      !processLocally || tag === 'fr-FR' ? 'available' : 'downloadable',
    );
    start() {
      runs.push(this);
    }
    abort() {
      this.onerror?.({ error: 'aborted' });
      this.onend?.();
    }
  }
  if (local) SpeechRecognition.prototype.processLocally = false;
  Object.assign(global, { SpeechRecognition });
  Object.defineProperty(global, 'navigator', {
    configurable: true,
    value: { userAgent, languages: ['fr-FR'] },
  });
  const heard = [];
  const listener = {
    onOpen: () => heard.push('open'),
    onEvent: event => heard.push(event),
  };
  return { runs, heard, listener, available: SpeechRecognition.available };
}

test('offers only the languages that are installed for local use', async () => {
  browser();
  expect(await speech.locales()).toEqual(['fr-FR']);
});

test.each([
  ['makes no promise of local processing', { local: false }],
  ['is headless', { userAgent: 'HeadlessChrome' }],
])('a browser that %s is never asked to listen', async (_, kind) => {
  const { runs, heard, listener, available } = browser(kind);
  speech.start('en-US', listener);
  expect(await speech.locales()).toEqual([]);
  expect(available).not.toHaveBeenCalled();
  expect(runs).toEqual([]);
  expect(heard).toEqual([{ type: 'error', code: 102 }, { type: 'end' }]);
});

test('a run is local, gives its whole transcript, and is silent once abandoned', () => {
  const { runs, heard, listener } = browser();
  const result = (transcript, isFinal) => ({ 0: { transcript }, isFinal });
  const run = speech.start('fr-FR', listener);
  runs[0].onaudiostart();
  runs[0].onresult({ results: [result('une', true)] });
  runs[0].onresult({ results: [result('une', true), result(' idée', false)] });
  run.abandon();
  expect(runs[0]).toMatchObject({ processLocally: true, lang: 'fr-FR' });
  expect(heard).toEqual([
    'open',
    { type: 'result', text: 'une', kind: 'settled' },
    { type: 'result', text: 'une idée', kind: 'partial' },
  ]);
});

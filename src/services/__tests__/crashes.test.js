// A release build's crash, through Sentry's and React Native's own JS, down to fake native modules.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import React from 'react';
import { NativeModules, Text } from 'react-native';
import { Provider } from 'react-redux';
import { openedApp } from '../../../standins/memoryApp';
import { CrashGuard } from '../../components/common/CrashGuard';
import { buildConfig } from '../../constants/config';
import { RuntimeContext } from '../../hooks/runtime';
import '../../locales';
import { holdDraft } from '../../store/drafts';
import { selectIdea } from '../../store/selectors';
import { outlineOf } from '../errorOutline';
import { keepWordsOutOfLogs } from '../quietLogs';

jest.unmock('react-native/Libraries/Core/NativeExceptionsManager');

const MARKER = 'The marmalade lighthouse hums at dawn';
const TRACE = `
    at drawRow (address at /var/containers/Bundle/Application/1F/IdeaJournal.app/main.jsbundle:1:5000)
    at map (native)
    at anonymous (address at main.jsbundle:1:70)`;

function hermesError(message = MARKER, name = 'TypeError') {
  const stack = `${name}: ${message}${TRACE}`;
  const cause = new Error(MARKER);
  const config = { url: `/search?q=${MARKER}` };
  return Object.assign(new Error(message), { name, stack, cause, config });
}

const envelopes = [];
NativeModules.RNSentry = {
  captureEnvelope: async base64 =>
    envelopes.push(Buffer.from(base64, 'base64').toString()),
  fetchNativeRelease: async () => ({ id: 'app', version: '1.0', build: '7' }),
};
const { crashes } = require('../crashes');
const realConsole = { ...console };

beforeEach(() => {
  global.__DEV__ = false;
  envelopes.length = 0;
  buildConfig.sentryDsn = 'https://key@sentry.invalid/1';
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => {
  global.__DEV__ = true;
  Object.assign(console, realConsole);
});

async function writing() {
  let reported;
  const report = error => (reported = crashes.report(error));
  const { store, runtime } = await openedApp({
    crashes: { ...crashes, report },
  });
  const { draft } = store.dispatch(holdDraft('idea'));
  draft.edit(0, { start: 0, end: 0, text: MARKER });
  const Search = ({ fault }) => {
    if (fault) throw fault;
    return <Text>Results for {MARKER}</Text>;
  };
  const tree = fault => (
    <Provider store={store}>
      <RuntimeContext value={runtime}>
        <CrashGuard>
          <Search query={MARKER} fault={fault} />
        </CrashGuard>
      </RuntimeContext>
    </Provider>
  );
  render(tree());
  return {
    draft,
    draw: fault => screen.rerender(tree(fault)),
    sent: () => act(() => reported),
    body: () => selectIdea(store.getState(), 'idea')?.body,
  };
}

const uncaught = error => act(() => ErrorUtils.reportFatalError(error));

test('without a DSN, Sentry is never started', async () => {
  buildConfig.sentryDsn = '';
  await crashes.report(hermesError());
  expect(require('@sentry/react-native').getClient()).toBeUndefined();
  expect(envelopes).toEqual([]);
});

test.each([
  ['drawing', ({ draw }) => draw(hermesError())],
  ['a handler', () => uncaught(hermesError())],
])(
  'a crash in %s saves the draft, and its report holds none of the words',
  async (_, crash) => {
    const app = await writing();
    crash(app);
    expect(app.body()).toBe(MARKER);
    expect(screen.getByText(/including the one you were writing/)).toBeTruthy();
    await app.sent();

    expect(envelopes).toHaveLength(1);
    expect(envelopes[0]).not.toMatch(/marmalade|lighthouse|containers/i);
    const event = JSON.parse(envelopes[0].split('\n')[2]);
    expect(Object.keys(event).sort().join(' ')).toBe(
      'dist environment event_id exception level platform release sdk timestamp',
    );
    expect(event.release).toBe('app@1.0+7');
    expect(event.exception.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: {
          frames: [
            { function: 'anonymous', lineno: 1, colno: 71 },
            { function: 'drawRow', lineno: 1, colno: 5001 },
          ],
        },
      },
    ]);

    app.draw();
    fireEvent.press(screen.getByText('Back to my ideas'));
    expect(screen.getByText(/Results for/)).toBeTruthy();
  },
);

test('the crash screen says so when the draft could not be saved', async () => {
  const { draft, sent } = await writing();
  draft.flush = () => {
    throw hermesError();
  };
  uncaught(hermesError());
  await sent();
  expect(screen.getByText(/last second of writing/)).toBeTruthy();
  expect(envelopes).toHaveLength(1);
});

test("an error's words reach neither the console nor the native log", () => {
  const reportException = jest.fn();
  NativeModules.ExceptionsManager = { reportException };
  // eslint-disable-next-line @react-native/no-deep-imports
  const exceptions = require('react-native/Libraries/Core/ExceptionsManager');
  const device = [jest.spyOn(console, 'warn'), console.error];
  keepWordsOutOfLogs();
  console.warn(MARKER);
  [hermesError(), MARKER, { idea: MARKER }].forEach(thrown =>
    exceptions.default.handleException(thrown, true),
  );
  device.forEach(write => expect(write).not.toHaveBeenCalled());
  expect(reportException).toHaveBeenCalledTimes(3);
  expect(JSON.stringify(reportException.mock.calls)).not.toMatch(/marmalade/);
  expect(reportException.mock.calls[0][0]).toMatchObject({
    message: 'TypeError',
    isFatal: true,
    stack: [{ methodName: 'drawRow', column: 5000 }, { column: 70 }],
  });
});

test('no message or name changes the outline, even one shaped like a stack', () => {
  const line = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constant('    at lighthouse (main.jsbundle:4:2)'),
  );
  const { frames } = outlineOf(hermesError());
  expect(frames).toHaveLength(2);
  fc.assert(
    fc.property(fc.array(line), lines => {
      const message = [MARKER, ...lines].join('\n');
      expect(outlineOf(hermesError(message, `${MARKER} Error`))).toEqual({
        kind: 'Error',
        frames,
      });
    }),
  );
});

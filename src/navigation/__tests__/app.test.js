// The whole app over its iOS files, which the browser tests swap for twins. Native views are mocks.
import '@shopify/flash-list/jestSetup';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { Linking, Modal, Text, TextInput } from 'react-native';
import { App } from '../../../App';
import { withStandIns } from '../../../standins';
import { memoryDatabases, memoryFiles } from '../../../standins/memoryStorage';
import { systemClock } from '../../utils/clock';

jest.mock('react-native-keychain', () => ({}));

const listen = () => () => {};
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
async function tap(element) {
  fireEvent.press(element);
  await pass(1000);
}

async function launched() {
  const standIns = withStandIns(
    {
      clock: systemClock,
      databases: memoryDatabases(),
      files: memoryFiles(),
      lifecycle: { listen },
      crashes: { listen, report: jest.fn() },
      widgets: { publish: async () => {} },
      media: { pickers: { discardLeftovers: async () => {} } },
      permissions: {},
    },
    new URLSearchParams(),
  );
  render(<App {...standIns.app} />);
  await pass(1000);
  return standIns;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  // The preset's TextInput lacks it.
  TextInput.prototype.setSelection = jest.fn();
});

test('an idea is typed, dictated into, listed and met again on a card', async () => {
  const standIns = await launched();
  expect(screen.getByText('No ideas yet')).toBeTruthy();
  await tap(screen.getByTestId('new-idea'));
  fireEvent.changeText(screen.getByTestId('idea-body'), 'Typed.');
  await tap(screen.getByTestId('mic'));
  act(() =>
    standIns.speech.emit({ type: 'result', kind: 'partial', text: 'Spoken' }),
  );
  expect(screen.getByTestId('idea-body').props.value).toBe('Typed. Spoken');
  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(13, 13);
  await tap(screen.getByTestId('back'));
  expect(screen.getByTestId('idea-row').props.accessibilityLabel).toMatch(
    /^Typed\. Spoken/,
  );

  await tap(screen.getByTestId('open-review'));
  const layout = { nativeEvent: { layout: { width: 300, height: 400 } } };
  fireEvent(screen.getByTestId('card-page'), 'layout', layout);
  const sample = screen
    .UNSAFE_getAllByType(Text)
    .find(text => text.props.onTextLayout);
  act(() =>
    sample.props.onTextLayout({
      nativeEvent: { lines: [{ text: 'Typed. ' }, { text: 'Spoken' }] },
    }),
  );
  expect(screen.getByTestId('card-text').props.children).toBe('Typed.\nSpoken');
});

test('the other screens open', async () => {
  const standIns = await launched();
  await act(() => standIns.seed([{ body: 'Blue heron' }]));
  await tap(screen.getByTestId('open-search'));
  fireEvent.changeText(screen.getByTestId('search-field'), 'heron');
  await pass(500);
  expect(screen.getByTestId('match').props.children).toBe('heron');
  await tap(screen.getByTestId('back'));

  await tap(screen.getByText('Cabinets'));
  await tap(screen.getByTestId('new-cabinet'));
  fireEvent.changeText(screen.getByLabelText('Name'), 'Travel');
  await tap(screen.getByText('Save'));
  await tap(screen.getByLabelText('Travel, 0 ideas'));
  expect(screen.getByText('This cabinet is empty')).toBeTruthy();
  await tap(screen.getByTestId('back'));

  await tap(screen.getByText('Settings'));
  await tap(screen.getByText('Subscription'));
  expect(screen.getByText('Lifetime')).toBeTruthy();
});

test('a link closes the sheet of the screen that it covers', async () => {
  const standIns = await launched();
  await act(() => standIns.seed([{ body: 'Old' }]));
  await tap(screen.getByTestId('idea-row'));
  await tap(screen.getByTestId('more'));
  const sheet = () => screen.UNSAFE_getByType(Modal);
  expect(sheet().props.visible).toBe(true);
  act(() =>
    Linking.addEventListener.mock.calls.forEach(([, onLink]) =>
      onLink({ url: 'ideajournal://new' }),
    ),
  );
  await pass(2000);
  expect(sheet().props.visible).toBe(false);
});

// The small iOS services, each through its library's JS to a fake native module.
import { Alert, AppState, NativeModules } from 'react-native';

Object.assign(NativeModules, {
  ReactNativeFs: {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ TemporaryDirectoryPath: '/tmp/' }),
  },
  RNPermissions: { request: jest.fn(), openSettings: jest.fn() },
  RNShare: { getConstants: () => ({}), open: jest.fn() },
  JournalModule: { publishRecall: jest.fn() },
});
const { JournalModule, RNPermissions, RNShare } = NativeModules;

afterEach(() => jest.clearAllMocks());

describe('permissions', () => {
  const { permissions } = require('../permissions');

  test.each([
    ['microphone', 'MICROPHONE', 'granted', true],
    ['microphone', 'MICROPHONE', 'blocked', false],
    ['camera', 'CAMERA', 'unavailable', false],
    ['speech', 'SPEECH_RECOGNITION', 'denied', false],
  ])('%s asks for %s, and %s means %s', async (ability, name, status, is) => {
    RNPermissions.request.mockResolvedValue(status);
    expect(await permissions.request(ability)).toBe(is);
    expect(RNPermissions.request.mock.calls).toEqual([
      [`ios.permission.${name}`],
    ]);
  });

  test("Settings opens at the app's page", async () => {
    await permissions.openSettings();
    expect(RNPermissions.openSettings.mock.calls).toEqual([['application']]);
  });
});

describe('sharing', () => {
  const { sharing } = require('../sharing');

  test('offers files alone, and closing the sheet is no error', async () => {
    RNShare.open.mockResolvedValue({ success: false, message: '' });
    await sharing.share(['scratch/A #1.pdf']);
    expect(RNShare.open.mock.calls).toEqual([
      [{ urls: ['file:///tmp/scratch/A%20%231.pdf'], failOnCancel: false }],
    ]);
  });

  test('a failed activity rejects', async () => {
    RNShare.open.mockRejectedValue(new Error('activityError'));
    await expect(sharing.share(['scratch/a'])).rejects.toThrow('activityError');
  });

  test('an empty list, which iOS would never answer, opens nothing', async () => {
    await sharing.share([]);
    expect(RNShare.open).not.toHaveBeenCalled();
  });
});

test.each([
  [{ text: 'Keep', style: 'cancel' }, false],
  [{ text: 'Delete', style: 'destructive' }, true],
])('the alert has the button %j, which answers %s', async (wanted, answer) => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const asked = require('../dialogs').dialogs.confirm({
    title: 'Delete this idea?',
    yes: 'Delete',
    no: 'Keep',
    destructive: true,
  });
  const [[title, , buttons]] = alert.mock.calls;
  const button = buttons.find(({ text }) => text === wanted.text);
  button.onPress();
  expect([title, button.style]).toEqual(['Delete this idea?', wanted.style]);
  expect(await asked).toBe(answer);
});

test('the life cycle has three phases, until the listener is removed', () => {
  const phases = [];
  const stop = require('../lifecycle').lifecycle.listen(one =>
    phases.push(one),
  );
  const [[, changed]] = AppState.addEventListener.mock.calls;
  ['inactive', 'background', 'unknown', 'active'].forEach(changed);
  stop();
  expect(phases).toEqual(['inactive', 'background', 'inactive', 'active']);
  expect(
    AppState.addEventListener.mock.results[0].value.remove,
  ).toHaveBeenCalled();
});

test('the recall feed goes to the native module as JSON, and its failure comes back', async () => {
  const feed = {
    pro: true,
    snippets: [{ id: 'a', title: '', text: '"想法"' }],
  };
  JournalModule.publishRecall.mockRejectedValue(new Error('not_written'));
  await expect(require('../widgets').widgets.publish(feed)).rejects.toThrow(
    'not_written',
  );
  expect(JSON.parse(JournalModule.publishRecall.mock.calls[0][0])).toEqual(
    feed,
  );
});

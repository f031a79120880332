import { NativeModules } from 'react-native';
import { isICloudAvailable } from '../icloud';

const answering = answer =>
  (NativeModules.JournalModule = { isICloudAvailable: answer });

test.each([true, false])('passes on the phone’s answer, %s', async signedIn => {
  answering(async () => signedIn);
  expect(await isICloudAvailable()).toBe(signedIn);
});

test('a failure to ask is not read as signed out', async () => {
  answering(() => Promise.reject(new Error('No answer')));
  await expect(isICloudAvailable()).rejects.toThrow('No answer');
});

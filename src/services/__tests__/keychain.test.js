// The keychain service, through the library's JS to a fake native module.
import { NativeModules } from 'react-native';
import { ManualClock } from '../../../standins/clock';
import { ensureIdentity, findIdentity } from '../../sync/identity';

// As on iOS, an item in iCloud and one on the device alone never match each other's queries.
const [inICloud, onDevice] = [new Map(), new Map()];
const itemsFor = options => (options?.cloudSync ? inICloud : onDevice);
const native = (NativeModules.RNKeychainManager = {
  getAllInternetCredentialServers: jest.fn(async options => [
    ...itemsFor(options).keys(),
  ]),
  getInternetCredentialsForServer: jest.fn(
    async (server, options) => itemsFor(options).get(server) ?? false,
  ),
  async setInternetCredentialsForServer(server, username, password, options) {
    const { accessible } = options;
    itemsFor(options).set(server, { server, username, password, accessible });
    return { service: server, storage: 'keychain' };
  },
});
const { keychain } = require('../keychain');
const clock = new ManualClock();

beforeEach(() => inICloud.clear());

test('the secret is minted once, where other devices can find it', async () => {
  expect(await findIdentity(keychain)).toBeUndefined();
  const identity = await ensureIdentity(keychain, clock);
  expect(identity.token).toMatch(/^[0-9a-f]{64}$/);
  expect(await ensureIdentity(keychain, clock)).toEqual(identity);
  expect([...inICloud.values()]).toMatchObject([
    { password: identity.token, accessible: 'AccessibleAfterFirstUnlock' },
  ]);
  expect(onDevice.size).toBe(0);
});

test('the earliest secret wins, in whatever order they arrive', async () => {
  const early = await ensureIdentity(keychain, clock);
  const item = inICloud.get(early.name);
  inICloud.clear();
  clock.advance(1);
  expect((await ensureIdentity(keychain, clock)).token).not.toBe(early.token);
  inICloud.set(early.name, item).set('a.example', { password: 'other' });
  expect(await findIdentity(keychain)).toEqual(early);
});

test('nothing is minted after a keychain error', async () => {
  await ensureIdentity(keychain, clock);
  native.getAllInternetCredentialServers.mockRejectedValueOnce(
    new Error('User interaction is not allowed.'),
  );
  await expect(ensureIdentity(keychain, clock)).rejects.toThrow('not allowed');
  native.getInternetCredentialsForServer.mockResolvedValueOnce(false);
  await expect(ensureIdentity(keychain, clock)).rejects.toThrow('has left');
  expect(inICloud.size).toBe(1);
});

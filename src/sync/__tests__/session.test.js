// When sync runs, and under what conditions.
import { memoryKeychain } from '../../../standins/memoryKeychain';
import { backendAt } from '../../api';
import { switchSyncOff, switchSyncOn } from '../../store/sync';
import { identityAccepted } from '../../store/syncStatus';
import { account, bodies, settle } from './devices';

test('with sync off, nothing calls the backend', async () => {
  const { backend, offline, pass } = account();
  const device = await offline();
  const liveADay = async () => {
    await device.write('a', { body: `${backend.calls.length}` });
    device.app.phases.emit('active');
    await device.launch();
    await pass(86_400_000);
  };
  await liveADay();
  expect(backend.calls).toEqual([]);

  await device.dispatch(switchSyncOn());
  await device.sync();
  await device.write('b', { body: 'Waiting' });
  await device.dispatch(switchSyncOff());
  const before = [...backend.calls];
  await liveADay();
  expect(backend.calls).toEqual(before);
});

test('a release build takes only an HTTPS address', () => {
  expect(backendAt('', true)).toBeUndefined();
  expect(backendAt('http://127.0.0.1', false)).toBeUndefined();
  expect(backendAt('http://127.0.0.1', true)).toBeDefined();
  expect(backendAt('https://127.0.0.1', false)).toBeDefined();
});

test('switching on needs Pro and iCloud, and mints nothing without them', async () => {
  const { keychain, offline } = account();
  const device = await offline();
  device.signedIn = false;
  expect(await device.dispatch(switchSyncOn())).toBe('signedOut');
  device.signedIn = true;
  device.billing.expire();
  await settle();
  expect(await device.dispatch(switchSyncOn())).toBe('needsPro');
  expect(keychain.secrets.size).toBe(0);
  expect(device.state.journal.settings.syncEnabled).toBe(false);
});

test('it runs shortly after a change, on foreground and on launch', async () => {
  const { phone, pass } = account();
  const [writer, reader] = [await phone(), await phone()];
  await writer.write('a', { body: 'One' });
  expect(writer.ideas()[0].syncState).toBe('pending');
  await pass(2000);
  expect(writer.ideas()[0].syncState).toBe('synced');
  reader.app.phases.emit('active');
  await settle();
  expect(bodies(reader)).toEqual(['One']);

  await writer.write('a', { body: 'Two' });
  writer.app.phases.emit('background');
  await settle();
  await reader.launch();
  await settle();
  expect(bodies(reader)).toEqual(['Two']);
});

test('a slow backend is left after 15 s, and tried again later', async () => {
  const { backend, phone, pass } = account();
  const device = await phone();
  backend.delayMs = 60_000;
  await device.write('a', { body: 'One' });
  await pass(2000);
  await pass(14_999);
  expect(device.status).toMatchObject({ busy: true, trouble: undefined });
  await pass(1);
  expect(device.status).toMatchObject({ trouble: 'unreachable', waiting: 1 });

  backend.delayMs = 0;
  await pass(5000);
  expect(device.status).toMatchObject({ trouble: undefined, waiting: 0 });
});

test('retries grow rarer while the backend is down', async () => {
  const { backend, phone, pass } = account();
  const device = await phone();
  backend.failing = true;
  backend.calls.length = 0;
  await device.sync();
  for (let second = 0; second < 600; second += 5) await pass(5000);
  expect(backend.calls).toHaveLength(7);
});

test.each([
  ['Pro lapses', device => device.billing.expire(), 0],
  ['the server answers 403', (_, backend) => (backend.refusing = true), 1],
])('when %s, changes wait and downloads go on', async (_, lapse, pushes) => {
  const { backend, phone } = account();
  const [lapsed, other] = [await phone(), await phone()];
  await other.write('a', { body: 'Theirs' });
  await other.sync();
  lapse(lapsed, backend);
  await settle();
  await lapsed.write('b', { body: 'Mine' });
  backend.calls.length = 0;
  expect(await lapsed.sync()).toMatchObject({ trouble: 'paused', waiting: 1 });
  expect(bodies(lapsed)).toEqual(['Mine', 'Theirs']);
  expect(backend.calls.filter(call => call !== 'pull')).toHaveLength(pushes);

  backend.refusing = false;
  lapsed.billing.grant('monthly');
  await lapsed.sync();
  await other.sync();
  expect(bodies(other)).toEqual(['Mine', 'Theirs']);
});

test('a lapsed user can switch a new phone on to download', async () => {
  const { offline, phone } = account();
  const old = await phone();
  await old.write('a', { body: 'Kept' });
  await old.sync();
  const fresh = await offline();
  fresh.billing.expire();
  await settle();
  expect(await fresh.dispatch(switchSyncOn())).toBe('on');
  expect(await fresh.sync()).toMatchObject({ trouble: 'paused' });
  expect(bodies(fresh)).toEqual(['Kept']);
});

test('under another secret it calls nothing until the user agrees', async () => {
  const { backend, keychain, phone } = account();
  const mine = await phone();
  const theirs = await phone({ keychain: memoryKeychain() });
  await mine.write('a', { body: 'Mine' });
  await theirs.write('b', { body: 'Theirs' });
  await Promise.all([mine.sync(), theirs.sync()]);
  keychain.secrets.clear();
  theirs.keychain.secrets.forEach((value, name) => keychain.write(name, value));

  backend.calls.length = 0;
  await mine.launch();
  expect(await mine.sync()).toMatchObject({ trouble: 'otherIdentity' });
  expect(backend.calls).toEqual([]);
  mine.dispatch(identityAccepted());
  await mine.sync();
  await theirs.sync();
  expect([mine, theirs].map(bodies)).toEqual(Array(2).fill(['Mine', 'Theirs']));
});

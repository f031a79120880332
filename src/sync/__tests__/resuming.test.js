// Work that is cut short goes on from where it stopped, also after a relaunch.
import { randomBytes } from 'node:crypto';
import { seedIdeas } from '../../../standins/seed';
import { databaseNameOf, keyOf } from '../../journal/format';
import { BackendError } from '../../types/sync';
import { CHUNK_BYTES } from '../../types/syncWire';
import { account, bodies, bytes, settle, text, through } from './devices';

/** A backend whose `call` works `works` times and then fails, until `mend`. `served` has each one's arguments. */
function breaking(backend, call, works) {
  const served = [];
  const line = through(backend, {
    async [call](caller, ...args) {
      if (served.length >= works) throw new BackendError('unreachable');
      served.push(args);
      return backend[call](caller, ...args);
    },
  });
  const mend = async device => {
    expect(await device.sync()).toMatchObject({ trouble: 'unreachable' });
    works = Infinity;
    await device.launch();
    expect(await device.sync()).toMatchObject({ trouble: undefined });
  };
  return { line, served, mend };
}

const seeds = Array.from({ length: 2500 }, (_, at) => ({ body: `${at}` }));
const video = randomBytes(4.5 * CHUNK_BYTES);
const chunksIn = served => served.map(([, offset]) => offset / CHUNK_BYTES);
const holdsVideo = device =>
  video.equals(device.bytesOf(device.attachments('a')[0]));

test('a first sync sends each idea once, and fetches each page once', async () => {
  const { backend, phone } = account();
  const up = breaking(backend, 'push', 1);
  const sender = await phone({ backend: up.line });
  await sender.dispatch(seedIdeas(seeds));
  await up.mend(sender);
  expect(up.served.flat(2)).toHaveLength(seeds.length);

  const down = breaking(backend, 'pull', 2);
  const receiver = await phone({ backend: down.line });
  await down.mend(receiver);
  expect(down.served.flat().slice(0, 3)).toEqual([0, 1000, 2000]);
  expect(bodies(receiver)).toEqual(bodies(sender));
});

test('a file resumes in both directions', async () => {
  const { backend, phone } = account();
  const up = breaking(backend, 'upload', 3);
  const sender = await phone({ backend: up.line });
  await sender.attach('a', 'clip.mov', new Uint8Array(video));
  await up.mend(sender);
  // The second 0 is how it learns what the server has.
  expect(chunksIn(up.served)).toEqual([0, 1, 2, 0, 3, 4]);
  expect(sender.attachments('a')[0].syncState).toBe('synced');

  const down = breaking(backend, 'download', 3);
  const receiver = await phone({ backend: down.line });
  await down.mend(receiver);
  expect(chunksIn(down.served)).toEqual([0, 1, 2, 3, 4]);
  expect(holdsVideo(receiver)).toBe(true);
  expect(receiver.files.contents.size).toBe(1);
});

test('a stalled upload does not hold up text', async () => {
  const { backend, phone, pass } = account();
  const upload = () => new Promise(() => {});
  const sender = await phone({ backend: through(backend, { upload }) });
  await sender.attach('a', 'clip.mov', bytes('Frames'));
  await pass(2000);
  await sender.write('b', { body: 'Words' });
  await pass(2000);
  expect(sender.status).toMatchObject({ busy: true, waiting: 0 });
  expect(bodies(await phone())).toEqual(['', 'Words']);
});

test('one file that always fails does not hold up the others', async () => {
  const { backend, phone } = account();
  const sender = await phone();
  await sender.attach('a', 'bad.txt', bytes('Bad'));
  await sender.attach('a', 'good.txt', bytes('Good'));
  await sender.sync();
  const [bad] = sender.attachments('a');
  const download = (caller, id, offset) =>
    id === bad.id
      ? Promise.reject(new BackendError('unreachable'))
      : backend.download(caller, id, offset);
  const receiver = await phone({ backend: through(backend, { download }) });
  expect(await receiver.sync()).toMatchObject({ trouble: 'unreachable' });
  expect(text(receiver.bytesOf(receiver.attachments('a')[1]))).toBe('Good');
});

test('a file that the server has no room for does not hold up a smaller one', async () => {
  const { backend, phone } = account();
  const upload = (caller, id, offset, chunk) =>
    chunk.length > 5
      ? Promise.reject(new BackendError('full'))
      : backend.upload(caller, id, offset, chunk);
  const sender = await phone({ backend: through(backend, { upload }) });
  await sender.attach('a', 'large.txt', bytes('Far too large'));
  await sender.attach('a', 'small.txt', bytes('Small'));
  expect(await sender.sync()).toMatchObject({ trouble: 'serverFull' });
  const receiver = await phone();
  expect(text(receiver.bytesOf(receiver.attachments('a')[1]))).toBe('Small');
});

test('a full disk stops downloads, not text, and they go on when there is room', async () => {
  const { phone } = account();
  const [sender, receiver] = [await phone(), await phone()];
  await sender.write('a', { body: 'Words' });
  await sender.attach('a', 'clip.mov', new Uint8Array(video));
  await sender.sync();
  receiver.app.faults.diskFull = true;
  expect(await receiver.sync()).toMatchObject({ trouble: 'diskFull' });
  expect(bodies(receiver)).toEqual(['Words']);
  receiver.app.faults.diskFull = false;
  await receiver.sync();
  expect(holdsVideo(receiver)).toBe(true);
});

test('an idea that is damaged in storage comes back from the server', async () => {
  const device = await account().phone();
  await device.write('a', { body: 'Words' });
  await device.sync();
  const { journalId } = device.app.runtime.vault;
  const database = await device.databases.open(databaseNameOf(journalId));
  await database.setMany({ [keyOf('ideas', 'a')]: '{"cut' });
  await device.launch();
  await device.sync();
  expect(device.state.journal.damaged).toBe(1);
  expect(bodies(device)).toEqual(['Words']);
});

test('a server that has lost everything is filled again', async () => {
  const { backend, phone } = account();
  const sender = await phone();
  await sender.attach('a', 'clip.mov', new Uint8Array(video));
  await sender.sync();
  backend.accounts.clear();
  await sender.sync();
  await settle();
  expect(holdsVideo(await phone())).toBe(true);
});

// What the server acknowledged outlives a kill, a later release and a loss of its own data.
import Sqlite from 'better-sqlite3';
import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { CHUNK_BYTES } from '../../src/types/syncWire.ts';
import { memoryKeychain } from '../../standins/memoryKeychain.ts';
import {
  change,
  clientOf,
  idea,
  ideaWithFile,
  newUser,
  phoneOn,
  pullAll,
  refused,
  someBytes,
  storeFile,
} from './calls.mjs';
import { runSql, withEachDatabase } from './databases.mjs';
import {
  removeFolder,
  SERVER_FOLDER,
  temporaryFolder,
  TestServer,
} from './harness.mjs';

const FIXTURES = join(SERVER_FOLDER, '__tests__', 'fixtures');
const BATCH = 100;

/** Repeats `call` until it fails, and kills the server `delay` ms into its third turn. */
async function killedDuring(server, delay, call) {
  let killed;
  const calls = async () => {
    for (let turn = 0; ; turn++) {
      if (turn === 2) killed = sleep(delay).then(() => server.stop());
      await call();
    }
  };
  await refused(calls(), 'unreachable');
  await killed;
  await server.start();
}

withEachDatabase(newServer => {
  test('a kill in mid-push keeps every acknowledged batch, and half of none', async () => {
    const server = await (await newServer()).start();
    const [backend, user] = [clientOf(server), newUser()];
    const sent = [];
    const records = () => sent.flat().map(({ record }) => record);
    for (const delay of [5, 20]) {
      await killedDuring(server, delay, () => {
        sent.push(Array.from({ length: BATCH }, () => change(idea('Kept'))));
        return backend.push(user, sent.at(-1));
      });
      const kept = await pullAll(backend, user);
      assert.ok([0, BATCH].includes(records().length - kept.length));
      await backend.push(user, sent.at(-1));
      assert.deepEqual(await pullAll(backend, user), records());
    }
  });

  test('an upload goes on from where a kill stopped it', async () => {
    const server = await (await newServer()).start();
    const [backend, user] = [clientOf(server), newUser()];
    const data = someBytes(CHUNK_BYTES);
    const { record, fileId } = ideaWithFile(data.length);
    await backend.push(user, [change(record)]);
    let offset = 0;
    const sendFrom = at =>
      backend.upload(user, fileId, at, data.slice(at, at + 999));
    await killedDuring(
      server,
      5,
      async () => (offset = await sendFrom(offset)),
    );

    const held = await sendFrom(0);
    assert.ok([0, 999].includes(held - offset));
    await backend.upload(user, fileId, held, data.slice(held));
    assert.deepEqual(await backend.download(user, fileId, 0), data);
  });

  test('--restored starts a new epoch, and asks again for lost files', async () => {
    const server = await (await newServer()).start();
    const [backend, user] = [clientOf(server), newUser()];
    const data = someBytes(9);
    const lost = await storeFile(backend, user, data);
    const media = join(server.folder, 'media');
    removeFolder(join(media, readdirSync(media)[0]));
    const kept = await storeFile(backend, user, data);
    await refused(backend.download(user, lost.fileId, 0), 'missing');
    const before = await backend.pull(user, 0);

    await server.stop();
    await server.start('--restored');
    const { epoch, files } = await backend.pull(user, 0);
    assert.notEqual(epoch, before.epoch);
    assert.deepEqual(files, [kept.fileId]);
    await backend.upload(user, lost.fileId, 0, data);
    assert.deepEqual(await backend.download(user, lost.fileId, 0), data);
  });

  for (const version of readdirSync(FIXTURES)) {
    test(`the data of ${version} opens whole`, async () => {
      const read = name => readFileSync(join(FIXTURES, version, name), 'utf8');
      const server = await newServer();
      const { DATABASE_URL } = server.env;
      if (DATABASE_URL) await runSql(DATABASE_URL, read('rows.sql'));
      else
        new Sqlite(join(server.folder, 'sync.sqlite'))
          .exec(read('rows.sql'))
          .close();
      cpSync(join(FIXTURES, version, 'media'), join(server.folder, 'media'), {
        recursive: true,
      });
      const backend = clientOf(await server.start());
      const { user, page, file } = JSON.parse(read('expected.json'));

      assert.deepEqual(await backend.pull(user, 0), page);
      const bytes = await backend.download(user, page.files[0], 0);
      assert.equal(Buffer.from(bytes).toString(), file);
      const [{ record, revision }] = page.rows;
      const { revisions } = await backend.push(user, [
        change(record, revision),
      ]);
      assert.deepEqual(revisions, [page.cursor + 1]);
    });
  }
});

test('after --restored, devices put back what the backup lacks', async context => {
  const server = await new TestServer().start();
  const backup = temporaryFolder();
  context.after(() => server.remove().then(() => removeFolder(backup)));
  const keychain = memoryKeychain();
  const [ahead, behind] = [
    await phoneOn(server, keychain),
    await phoneOn(server, keychain),
  ];
  const data = someBytes(9);
  await ahead.attach('old', 'a.bin', data);
  await ahead.sync();
  cpSync(join(server.folder, 'sync.sqlite'), join(backup, 'sync.sqlite'));
  await ahead.write('new', { body: 'After the backup' });
  await ahead.sync();

  await server.stop();
  removeFolder(server.folder);
  cpSync(backup, server.folder, { recursive: true });
  await server.start('--restored');
  // These carry the server's counter past the other phone's cursor, which hides the gap.
  for (const id of 'abcd') await behind.write(id, { body: id });
  for (const phone of [behind, ahead, behind]) await phone.sync();

  for (const phone of [ahead, behind]) {
    const ids = phone.ideas().map(({ id }) => id);
    assert.deepEqual(ids.sort(), ['a', 'b', 'c', 'd', 'new', 'old']);
    assert.deepEqual(phone.bytesOf(phone.attachments('old')[0]), data);
  }
});

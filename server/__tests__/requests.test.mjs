// Requests that the app would never send, the stated limits, and what the server prints and keeps.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { CHUNK_BYTES, TRANSACTION_HEADER } from '../../src/types/syncWire.ts';
import { readConfig } from '../src/config.ts';
import {
  change,
  clientOf,
  idea,
  ideaWithFile,
  newUser,
  refused,
  someBytes,
  storeFile,
  tombstone,
} from './calls.mjs';
import { TestServer } from './harness.mjs';

const CALLS_A_MINUTE = 40;
const JSON_TYPE = 'application/json';
const BYTES = 'application/octet-stream';
const SECRET = 'the harbour at dawn';

const server = new TestServer({
  env: {
    CALLS_A_MINUTE,
    TEXT_QUOTA_MIB: 0.1,
    MEDIA_QUOTA_MIB: 0.5,
    MAX_FILE_MIB: 0.4,
  },
});
let backend;
before(async () => (backend = clientOf(await server.start())));
after(() => server.remove());

function send(user, call, type, body) {
  const [method, path] = call.split(' ');
  const headers = {
    authorization: `Bearer ${user.token}`,
    [TRANSACTION_HEADER]: user.transaction,
    ...(type && { 'content-type': type }),
  };
  return fetch(`${server.address}/v1${path}`, { method, headers, body });
}

const UPLOAD = 'PUT /files/a?offset=0';
const PUSH = 'POST /changes';
const BAD_REQUESTS = {
  'no cursor': [400, /^cursor/, 'GET /changes'],
  'a negative cursor': [400, /^cursor/, 'GET /changes?cursor=-1'],
  'a huge cursor': [400, /^cursor/, `GET /changes?cursor=${'9'.repeat(30)}`],
  'two cursors': [400, /^cursor/, 'GET /changes?cursor=1&cursor=2'],
  'a path as a file': [400, /^fileId/, 'GET /files/..%2Fa?offset=0'],
  'half an offset': [400, /^offset/, 'GET /files/a?offset=0.5'],
  'cut JSON': [400, /JSON/, PUSH, JSON_TYPE, `{"changes":["${SECRET}`],
  'no body': [400, /^body/, PUSH],
  'an empty batch': [400, /^changes/, PUSH, JSON_TYPE, '{"changes":[]}'],
  'a wrong field': [
    ...[400, /^changes\.0\.record\.favourite/, PUSH, JSON_TYPE],
    JSON.stringify({ changes: [change(idea(SECRET, { favourite: SECRET }))] }),
  ],
  'another media type': [400, /Media Type/, PUSH, 'text/xml', SECRET],
  'JSON as a chunk': [400, /octet-stream/, UPLOAD, JSON_TYPE, '{}'],
  'a large push': [413, /4194304/, PUSH, JSON_TYPE, ' '.repeat(2 ** 22 + 1)],
  'a large chunk': [413, /524288/, UPLOAD, BYTES, someBytes(CHUNK_BYTES + 1)],
};

for (const [name, [status, why, ...request]] of Object.entries(BAD_REQUESTS)) {
  test(`${name} gets ${status} with its cause`, async () => {
    const reply = await send(newUser(), ...request);
    const { message } = await reply.json();
    assert.equal(reply.status, status);
    assert.match(message, why);
    assert.ok(!message.includes(SECRET));
  });
}

test('a caller that is still sending reads its 413', async () => {
  const reply = await send(newUser(), PUSH, JSON_TYPE, ' '.repeat(2 ** 24));
  assert.equal((await reply.json()).error, 'tooLarge');
  assert.notEqual(reply.headers.get('connection'), 'close');
});

test('/health needs no token, and no reply may be cached', async () => {
  const reply = await fetch(`${server.address}/health`);
  assert.deepEqual(await reply.json(), { status: 'ok' });
  assert.equal(reply.headers.get('cache-control'), 'no-store');
});

test('a user past the rate limit is refused, and others are not', async () => {
  const user = newUser();
  for (let call = 0; call < CALLS_A_MINUTE; call++) await backend.pull(user, 0);
  await refused(backend.pull(user, 0), 'tooFast');
  await refused(backend.download(user, 'file', 0), 'tooFast');
  await backend.pull(newUser(), 0);
});

test('text past the quota is refused until some is deleted', async () => {
  const user = newUser();
  const [first, second] = [0, 1].map(() => idea('x'.repeat(60_000)));
  const { revisions } = await backend.push(user, [change(first)]);
  await refused(backend.push(user, [change(second)]), 'full');
  await backend.push(user, [change(tombstone(first), revisions[0])]);
  await backend.push(user, [change(second)]);
});

test('media past the quota is refused until some is deleted', async () => {
  const user = newUser();
  const data = someBytes(300_000);
  const first = await storeFile(backend, user, data);
  const [second, large] = [300_000, 500_000].map(size => ideaWithFile(size));
  await backend.push(user, [change(second.record), change(large.record)]);
  await refused(backend.upload(user, large.fileId, 0, data), 'tooLarge');
  await refused(backend.upload(user, second.fileId, 0, data), 'full');
  await backend.push(user, [change(tombstone(first.record), first.revision)]);
  assert.equal(await backend.upload(user, second.fileId, 0, data), 300_000);
});

test('the disk never holds a token, and a tombstone takes text and files off it', async () => {
  const onDisk = text =>
    readdirSync(server.folder, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .some(({ parentPath, name }) =>
        readFileSync(join(parentPath, name)).includes(text),
      );
  const user = newUser();
  const file = await storeFile(backend, user, Buffer.from('some pixels'));
  const record = idea(SECRET.repeat(900));
  const { revisions } = await backend.push(user, [change(record)]);
  const traces = () => [SECRET, 'some pixels', user.token].map(onDisk);
  assert.deepEqual(traces(), [true, true, false]);
  await backend.push(user, [
    change(tombstone(record), revisions[0]),
    change(tombstone(file.record), file.revision),
  ]);
  assert.deepEqual(traces(), [false, false, false]);
});

test('the log holds only routes, statuses and times', async () => {
  await send(newUser(), `GET /${SECRET}?${SECRET}`);
  await storeFile(backend, newUser(), Buffer.from(SECRET));
  const lines = server.log.split(/Listening.*\n/)[1].split('\n');
  assert.ok(lines.length > 2);
  for (const line of lines.slice(0, -1)) {
    assert.match(
      line,
      /^\S+Z [A-Z]+ (-|\/health|\/v1\/changes|\/v1\/files\/:fileId) \d{3} \d+ms$/,
    );
  }
});

test('the defaults are safe, and a bad setting is named', () => {
  const { HOST, development, ALLOW_SANDBOX } = readConfig({}, []);
  assert.deepEqual(
    [HOST, development, ALLOW_SANDBOX],
    ['127.0.0.1', false, false],
  );
  for (const name of ['PORT', 'APPLE_ROOT_CA', 'TEXT_QUOTA_MIB'])
    assert.throws(() => readConfig({ [name]: 'no' }, []), new RegExp(name));
  assert.throws(() => readConfig({}, ['--develop']), /--develop/);
});

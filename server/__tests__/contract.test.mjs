// What every backend promises, asked of the in-memory fake and of the server over each database.
import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { MAX_TEXT_LENGTH } from '../../src/constants/limits.ts';
import {
  CHUNK_BYTES,
  MAX_BATCH_RECORDS,
  MAX_RECORD_CHARACTERS,
} from '../../src/types/syncWire.ts';
import { MemoryBackend } from '../../standins/memoryBackend.ts';
import {
  AT,
  change,
  clientOf,
  idea,
  ideaWithFile,
  newUser,
  pullAll,
  refused,
  someBytes,
  storeFile,
  tombstone,
} from './calls.mjs';
import { withEachDatabase } from './databases.mjs';

function contract(open) {
  let backend;
  before(async () => (backend = await open()));
  const it = (name, check) => test(name, () => check(newUser()));
  const push = (user, record, base) =>
    backend.push(user, [change(record, base)]);

  it('a new user has nothing', async user => {
    const empty = { rows: [], files: [], cursor: 0, more: false };
    assert.deepEqual(await backend.pull(user, 0), empty);
  });

  it('records come back exactly as they were pushed', async user => {
    const records = [
      idea('\0 \ud800 想法 👩‍👩‍👧 \r\n \'); drop table records; -- "$1" \\u0000'),
      idea('字'.repeat(MAX_TEXT_LENGTH), {
        title: '题'.repeat(MAX_TEXT_LENGTH),
      }),
      ideaWithFile(3).record,
      {
        ...tombstone({ kind: 'cabinet', id: 'work' }),
        ...{ deleted: false, name: 'Work', colour: '#6366F1', icon: 'bulb' },
        ...{ createdAt: AT, sortIndex: -1 },
      },
      tombstone({ kind: 'idea', id: 'work' }),
    ];
    await backend.push(
      user,
      records.map(record => change(record)),
    );
    assert.deepEqual(await pullAll(backend, user), records);
  });

  it('a pull gives only what follows its cursor, whatever the clocks say', async user => {
    const { cursor, epoch } = await push(user, idea('First'));
    const late = idea('Second', { updatedAt: '2001-01-01T00:00:00.000Z' });
    assert.equal((await push(user, late)).from, cursor);
    assert.deepEqual(await pullAll(backend, user, cursor), [late]);
    const beyond = await backend.pull(user, 99);
    assert.deepEqual([beyond.epoch, beyond.cursor], [epoch, cursor + 1]);
  });

  it('pages hold every record once', async user => {
    const records = Array.from({ length: MAX_BATCH_RECORDS + 5 }, (_, index) =>
      idea(`${index}`),
    );
    const changes = records.map(record => change(record));
    await refused(backend.push(user, changes), 'malformed');
    await backend.push(user, changes.slice(0, 5));
    await backend.push(user, changes.slice(5));
    assert.equal((await backend.pull(user, 0)).more, true);
    assert.deepEqual(await pullAll(backend, user), records);
  });

  it('a repeated push changes nothing', async user => {
    const changes = [change(idea('Once'))];
    const { revisions, cursor } = await backend.push(user, changes);
    const again = await backend.push(user, changes);
    assert.deepEqual([again.revisions, again.cursor], [revisions, cursor]);
  });

  it('a stale base refuses the whole batch', async user => {
    const first = idea('First');
    const [base] = (await push(user, first)).revisions;
    const second = { ...first, body: 'Second' };
    await push(user, second, base);
    for (const old of [base, undefined]) {
      const changes = [change(idea('Other')), change(first, old)];
      await refused(backend.push(user, changes), 'stale');
    }
    assert.deepEqual(await pullAll(backend, user), [second]);
  });

  it('of simultaneous pushes on one base exactly one stands', async user => {
    const first = idea('First');
    const [base] = (await push(user, first)).revisions;
    const rivals = [...'abcdef'].map(body => ({ ...first, body }));
    const results = await Promise.allSettled(
      rivals.map(rival => push(user, rival, base)),
    );
    const stood = rivals.filter((_, at) => results[at].status === 'fulfilled');
    assert.deepEqual(await pullAll(backend, user), stood);
  });

  it('a reader that follows the cursor misses none of many simultaneous pushes', async user => {
    const records = Array.from({ length: 30 }, () => idea('At once'));
    let pushing = true;
    const pushes = Promise.all(records.map(one => push(user, one))).finally(
      () => (pushing = false),
    );
    const seen = [];
    for (let cursor = 0, last = false; !last;) {
      last = !pushing;
      const page = await backend.pull(user, cursor);
      seen.push(...page.rows.map(({ record }) => record.id));
      cursor = page.cursor;
    }
    await pushes;
    assert.deepEqual(seen.sort(), records.map(({ id }) => id).sort());
  });

  it('a file goes up and comes down in chunks, and an upload resumes', async user => {
    const data = someBytes(CHUNK_BYTES + 7);
    const [head, tail] = [data.subarray(0, -7), data.subarray(-7)];
    const { record, fileId } = ideaWithFile(data.length);
    const { cursor, files, revisions } = await push(user, record);
    assert.deepEqual(files, []);
    const upload = (...args) => backend.upload(user, fileId, ...args);
    assert.equal(await upload(CHUNK_BYTES, tail), 0);
    assert.equal(await upload(0, head), CHUNK_BYTES);
    assert.equal(await upload(0, someBytes(9)), CHUNK_BYTES);
    await refused(backend.download(user, fileId, 0), 'missing');
    await refused(upload(CHUNK_BYTES, someBytes(8)), 'malformed');
    assert.equal(await upload(CHUNK_BYTES, tail), data.length);

    const news = await backend.pull(user, cursor);
    assert.deepEqual(news.files, [fileId]);
    assert.equal(news.rows[0].revision, revisions[0]);
    assert.deepEqual(await backend.download(user, fileId, 0), head);
    assert.deepEqual(await backend.download(user, fileId, CHUNK_BYTES), tail);
    await refused(backend.download(user, fileId, data.length), 'malformed');
  });

  it('an empty file is whole at once', async user => {
    const { record, fileId } = ideaWithFile(0);
    assert.deepEqual((await push(user, record)).files, [fileId]);
  });

  it('a file lasts until the last idea that names it is deleted', async user => {
    const data = someBytes(5);
    const { record, fileId, revision } = await storeFile(backend, user, data);
    const copy = ideaWithFile(5, fileId).record;
    const [copyRevision] = (await push(user, copy)).revisions;
    await push(user, tombstone(record), revision);
    assert.deepEqual(await backend.download(user, fileId, 0), data);
    await push(user, tombstone(copy), copyRevision);
    await refused(backend.download(user, fileId, 0), 'missing');
    await refused(backend.upload(user, fileId, 0, data), 'missing');
    assert.deepEqual(
      await pullAll(backend, user),
      [record, copy].map(tombstone),
    );
  });

  it('without Pro, uploads are refused and downloads go on', async user => {
    const data = someBytes(CHUNK_BYTES);
    const { record, fileId } = await storeFile(backend, user, data);
    for (const transaction of [undefined, 'not a transaction']) {
      const lapsed = { ...user, transaction };
      await refused(push(lapsed, idea('New')), 'notPro');
      await refused(backend.upload(lapsed, fileId, 0, data), 'notPro');
      assert.deepEqual(await pullAll(backend, lapsed), [record]);
      assert.deepEqual(await backend.download(lapsed, fileId, 0), data);
    }
  });

  it('one user neither reads nor changes what another stored, even by the same ids', async user => {
    const data = someBytes(5);
    const { record, fileId, revision } = await storeFile(backend, user, data);
    const other = newUser();
    assert.deepEqual(await pullAll(backend, other), []);
    await refused(backend.download(other, fileId, 0), 'missing');
    await refused(backend.upload(other, fileId, 0, someBytes(5)), 'missing');
    await refused(push(other, tombstone(record), revision), 'stale');

    const twin = await push(other, { ...record, body: 'Another' });
    assert.deepEqual(twin.files, []);
    await refused(backend.download(other, fileId, 0), 'missing');
    await backend.upload(other, fileId, 0, someBytes(5));
    await push(other, tombstone(record), twin.revisions[0]);
    assert.deepEqual(await pullAll(backend, user), [record]);
    assert.deepEqual(await backend.download(user, fileId, 0), data);
  });

  it('a call without a proper token is refused', async user => {
    for (const token of ['', 'short', user.token.toUpperCase() + 'G']) {
      await refused(backend.pull({ token }, 0), 'anonymous');
      await refused(backend.download({ token }, 'file', 0), 'anonymous');
      await refused(push({ ...user, token }, idea('No')), 'anonymous');
    }
  });

  it('a malformed or oversized record stores nothing of its batch', async user => {
    const good = idea('Good');
    for (const [bad, reason] of [
      [good, 'malformed'],
      [idea(7), 'malformed'],
      [idea('', { id: '../up' }), 'malformed'],
      [idea('', { updatedAt: 'yesterday' }), 'malformed'],
      [idea('x'.repeat(MAX_RECORD_CHARACTERS)), 'tooLarge'],
    ])
      await refused(backend.push(user, [change(good), change(bad)]), reason);
    assert.deepEqual(await pullAll(backend, user), []);
  });
}

describe('the in-memory fake', () => contract(() => new MemoryBackend()));
withEachDatabase(newServer =>
  contract(async () => clientOf(await (await newServer()).start())),
);

// Users, records and the app's own client, for calling a backend.
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { backendAt } from '../../src/api/index.ts';
import { refreshEntitlement } from '../../src/store/pro.ts';
import { switchSyncOn } from '../../src/store/sync.ts';
import { ManualClock } from '../../standins/clock.ts';
import { SyncDevice } from '../../standins/syncDevice.ts';

export const AT = '2027-01-06T08:00:00.000Z';

export const clientOf = server => backendAt(server.address, true);

export const newUser = () => ({
  token: randomBytes(32).toString('hex'),
  transaction: 'local:lifetime',
});

export const idea = (body, fields) => ({
  kind: 'idea',
  id: randomUUID(),
  body,
  favourite: false,
  archived: false,
  createdAt: AT,
  updatedAt: AT,
  deleted: false,
  attachments: [],
  ...fields,
});

export const tombstone = ({ kind, id }) => ({
  kind,
  id,
  updatedAt: AT,
  deleted: true,
});

/** An idea with one attachment of this size. */
export const ideaWithFile = (bytes, fileId = randomUUID()) => ({
  fileId,
  record: idea('With a file', {
    attachments: [
      {
        id: randomUUID(),
        fileId,
        extension: '.jpg',
        kind: 'photo',
        name: 'harbour.jpg',
        mime: 'image/jpeg',
        bytes,
        order: 0,
      },
    ],
  }),
});

export const change = (record, base) => ({
  record,
  base,
  tag: randomBytes(6).toString('hex'),
});

export const someBytes = length => new Uint8Array(randomBytes(length));

export const refused = (call, reason) => assert.rejects(call, { reason });

/** Pushes an idea with `data` as its file, and uploads that in one chunk. */
export async function storeFile(backend, user, data, id) {
  const { record, fileId } = ideaWithFile(data.length, id);
  const { revisions } = await backend.push(user, [change(record)]);
  await backend.upload(user, fileId, 0, data);
  return { record, fileId, revision: revisions[0] };
}

/** Every record after `cursor`, over as many pages as it takes. */
export async function pullAll(backend, user, cursor = 0) {
  const page = await backend.pull(user, cursor);
  const records = page.rows.map(({ record }) => record);
  return page.more
    ? [...records, ...(await pullAll(backend, user, page.cursor))]
    : records;
}

/** The app itself, over memory, with sync on. Phones that share `keychain` are one user's. */
export async function phoneOn(server, keychain) {
  const phone = new SyncDevice(clientOf(server), keychain, new ManualClock());
  await phone.launch();
  await phone.dispatch(refreshEntitlement());
  await phone.dispatch(switchSyncOn());
  await phone.sync();
  return phone;
}

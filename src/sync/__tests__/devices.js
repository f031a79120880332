// Phones that share a backend, and the backups that they restore.
import { ManualClock } from '../../../standins/clock';
import { MemoryBackend } from '../../../standins/memoryBackend';
import { memoryKeychain } from '../../../standins/memoryKeychain';
import { SyncDevice } from '../../../standins/syncDevice';
import {
  databaseNameOf,
  encodeChange,
  mediaFolderOf,
} from '../../journal/format';
import { rowsOf } from '../../journal/table';
import { CURRENT_JOURNAL_KEY } from '../../journal/vault';
import { openJournal } from '../../store/load';
import { switchSyncOn } from '../../store/sync';
import { newId } from '../../utils/ids';

export const settle = () => new Promise(done => setImmediate(done));
export const bytes = text => new TextEncoder().encode(text);
export const text = data => data && new TextDecoder().decode(data);
export const bodies = device =>
  device
    .ideas()
    .map(idea => idea.body)
    .sort();

export function account() {
  const clock = new ManualClock();
  const backend = new MemoryBackend(clock);
  const keychain = memoryKeychain();
  const offline = async (given = {}) => {
    const device = new SyncDevice(
      'backend' in given ? given.backend : backend,
      given.keychain ?? keychain,
      given.clock ?? clock,
    );
    await device.launch();
    await settle();
    return device;
  };
  const phone = async given => {
    const device = await offline(given);
    await device.dispatch(switchSyncOn());
    await settle();
    return device;
  };
  const pass = async ms => {
    clock.advance(ms);
    await settle();
  };
  return { clock, backend, keychain, offline, phone, pass };
}

/** A backend that is `backend` but for the given calls. */
export const through = (backend, calls) => ({
  ...Object.fromEntries(
    ['push', 'pull', 'upload', 'download'].map(name => [
      name,
      (...args) => backend[name](...args),
    ]),
  ),
  ...calls,
});

export function backUp(device) {
  const asNew = record => ({
    ...record,
    syncState: 'local',
    revision: undefined,
  });
  const ideas = device.ideas();
  const attachments = ideas.flatMap(({ id }) => device.attachments(id));
  const cabinets = rowsOf(device.state.journal.cabinets);
  return {
    records: {
      ideas: ideas.map(asNew),
      attachments: attachments.map(asNew),
      cabinets: cabinets.filter(one => !one.deleted).map(asNew),
    },
    media: attachments.map(item => [item.localPath, device.bytesOf(item)]),
  };
}

/** Switches the running app to a new journal that holds the backup, with sync off. */
export async function restore(device, { records, media }) {
  const id = newId();
  const database = await device.databases.open(databaseNameOf(id));
  await database.setMany(encodeChange(records));
  for (const [path, data] of media) {
    if (data) await device.files.write(`${mediaFolderOf(id)}/${path}`, data);
  }
  const { vault } = device.app.runtime;
  const old = vault.journalId;
  await (await vault.device()).setMany({ [CURRENT_JOURNAL_KEY]: id });
  await device.dispatch(openJournal());
  await device.files.remove(mediaFolderOf(old));
}

// The app over memory, with an archiver, a share sheet and a picker that tests can read and fill.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { openedApp } from '../../../standins/memoryApp';
import { memoryDatabases, memoryFiles } from '../../../standins/memoryStorage';
import { COLLECTION_NAMES } from '../../journal/format';
import { rowsOf } from '../../journal/table';
import { backUp, restoreBackup } from '../../store/backup';
import { commit } from '../../store/commit';
import { BrokenArchiveError } from '../../types/archiver';
import JOURNAL from './fixtures/journal.json';

export const SKETCH = Uint8Array.from({ length: 256 }, (_, index) => index);

function memoryArchiver(files, picker) {
  async function read(archive, filter) {
    const bytes = await files.readBytes(archive);
    try {
      return unzipSync(bytes, { filter });
    } catch {
      throw new BrokenArchiveError();
    }
  }
  return {
    async pick(path) {
      if (picker.file) await files.write(path, picker.file);
      return picker.file !== undefined;
    },
    async pack(archive, members, onProgress) {
      const contents = {};
      for (const { name, path } of members)
        contents[name] = await files.readBytes(path);
      await files.write(archive, zipSync(contents, { level: 0 }));
      onProgress(1);
    },
    async list(archive) {
      const listed = [];
      await read(archive, ({ name, originalSize }) => {
        if (!name.endsWith('/'))
          listed.push({ name, bytes: originalSize, encrypted: false });
        return false;
      });
      return listed;
    },
    async unpack(archive, members, onProgress) {
      const contents = await read(archive);
      for (const { name, path } of members)
        await files.write(path, contents[name]);
      onProgress(1);
    },
  };
}

export const blankDisk = () => ({
  databases: memoryDatabases(),
  files: memoryFiles(),
});

/** Pass the same `disk` again to relaunch. `given` replaces services. */
export async function phone(disk = blankDisk(), given = {}) {
  const picker = {};
  const shared = [];
  const app = await openedApp({
    ...disk,
    archiver: memoryArchiver(disk.files, picker),
    sharing: {
      share: async ([path]) => shared.push(await disk.files.readBytes(path)),
    },
    ...given,
  });
  const { dispatch, getState } = app.store;
  const byId = (a, b) => (a.id < b.id ? -1 : 1);
  return {
    ...app,
    disk,
    shared,
    dispatch,
    journal: () => getState().journal,
    async fill(change, media = {}) {
      for (const [localPath, bytes] of Object.entries(media))
        await disk.files.write(app.runtime.vault.pathOf({ localPath }), bytes);
      await dispatch(commit(change));
    },
    backUp: (onStep = () => {}) => dispatch(backUp(onStep)),
    async archive() {
      expect(await this.backUp()).toHaveProperty('done');
      return shared.at(-1);
    },
    restore(file, confirm = async () => true, onStep = () => {}) {
      picker.file = file;
      return dispatch(restoreBackup(confirm, onStep));
    },
    /** Everything that a backup must carry. */
    async contents() {
      const { journal } = getState();
      const { vault } = app.runtime;
      const folder = `media/${vault.journalId}`;
      const media = {};
      for (const path of await disk.files.list(folder))
        media[path] = await disk.files.readBytes(`${folder}/${path}`);
      const keys = await vault.database.getAllKeys();
      return {
        ...Object.fromEntries(
          COLLECTION_NAMES.map(name => [
            name,
            rowsOf(journal[name]).sort(byId),
          ]),
        ),
        settings: journal.settings,
        reviewSession: journal.reviewSession,
        reviewProgress: journal.reviewProgress,
        damaged: await vault.database.getMany(
          keys.filter(key => key.startsWith('damaged:')),
        ),
        media,
      };
    },
  };
}

/** A phone that holds the journal from which the fixtures were made. */
export async function fixturePhone(...args) {
  const app = await phone(...args);
  await app.fill(JOURNAL, { 'ferry/sketch.bin': SKETCH });
  return app;
}

export const idea = (id, fields) => ({ ...JOURNAL.ideas[1], id, ...fields });
export const attachment = (ideaId, id, fields) => ({
  ...JOURNAL.attachments[0],
  id,
  ideaId,
  localPath: `${ideaId}/${id}.bin`,
  ...fields,
});

/** A phone with one idea and one file, for a restore to replace. */
export async function usedPhone(...args) {
  const app = await phone(...args);
  await app.fill(
    {
      ideas: [idea('mine', { body: 'Old words', attachmentIds: ['note'] })],
      attachments: [attachment('mine', 'note')],
    },
    { 'mine/note.bin': strToU8('Old file') },
  );
  return app;
}

export const textOf = archive => strFromU8(unzipSync(archive)['journal.json']);

export const withText = (archive, text) =>
  zipSync({
    ...unzipSync(archive),
    'journal.json': typeof text === 'string' ? strToU8(text) : text,
  });

export function withJson(archive, edit) {
  const json = JSON.parse(textOf(archive));
  edit(json);
  return withText(archive, JSON.stringify(json));
}

import { attachmentTombstone } from '../../journal/records';
import { CURRENT_JOURNAL_KEY } from '../../journal/vault';
import { attachCaptured } from '../attachments';
import { commit, stampNow } from '../commit';
import { openJournal } from '../load';
import { selectIdea } from '../selectors';
import { watchStrayFiles } from '../strayFiles';
import { mediaApp, settle } from './fixtures/mediaApp';

const STRAY = 'media/first/a/stray.jpg';
const HOUR = 3_600_000;

let app;
let kept;
const rows = () => app.databases.contents.get('journal-first');
const has = path => app.files.contents.has(path);
async function sweep() {
  app.act(watchStrayFiles);
  app.services.clock.advance(5000);
  await settle();
}

beforeEach(async () => {
  app = await mediaApp();
  await app.act(attachCaptured('a', async () => [app.captured()]));
  await app.files.write(STRAY, 'x');
  [kept] = app.pathsOf('a');
});

test('launch empties the scratch folder and the pickers’ copies, and later the strays', async () => {
  const others = ['media/other/a/b.jpg', 'sync/partial'];
  for (const path of ['scratch/x/export.pdf', 'media/first/.odd', ...others])
    await app.files.write(path, 'x');
  app.captured();
  await sweep();
  expect(app.paths()).toEqual([kept, ...others]);
});

test('removes the file of a tombstone, which a kill left', async () => {
  const [item] = app.attachmentsOf('a');
  await app.runtime.vault.write({
    attachments: [attachmentTombstone(item, app.act(stampNow()))],
  });
  app = await mediaApp(app);
  await sweep();
  expect(app.paths()).toEqual([]);
});

test('keeps the file of a record that no idea lists, and of a listed id with no record', async () => {
  const idea = selectIdea(app.store.getState(), 'a');
  await app.act(commit({ ideas: [{ ...idea, attachmentIds: ['stray'] }] }));
  await sweep();
  expect(app.paths()).toEqual([kept, STRAY].sort());
});

test('removes nothing while a record is set aside as damaged', async () => {
  rows().set('attachment:stray', '{"id":');
  for (let launch = 0; launch < 2; launch++) {
    app = await mediaApp(app);
    await sweep();
    expect(has(STRAY)).toBe(true);
  }
});

test('removes nothing until every record has loaded', async () => {
  const { vault } = app.runtime;
  const readAll = jest
    .spyOn(vault, 'readAll')
    .mockRejectedValueOnce(new Error());
  await app.act(openJournal());
  await sweep();
  expect(has(STRAY)).toBe(true);
  readAll.mockRestore();
  await app.act(openJournal());
  app.services.clock.advance(5000);
  await settle();
  expect(has(STRAY)).toBe(false);
});

test('keeps the file of a removal that is not saved yet', async () => {
  app.faults.writes = true;
  const { draft, release } = app.write('a', 'words');
  draft.detach(app.attachmentsOf('a')[0].id);
  release();
  await sweep();
  expect(has(kept)).toBe(true);
});

test('keeps a file that is being attached', async () => {
  const { adopt } = app.services.files;
  app.services.files.adopt = (...args) => adopt(...args).then(sweep);
  await app.act(attachCaptured('b', async () => [app.captured()]));
  expect(app.paths()).toEqual([kept, ...app.pathsOf('b')]);
  expect(app.pathsOf('b')).toHaveLength(1);
});

test('stops when the journal is replaced under it', async () => {
  const { list } = app.services.files;
  app.services.files.list = async folder => {
    const device = await app.runtime.vault.device();
    await device.setMany({ [CURRENT_JOURNAL_KEY]: 'restored' });
    await app.act(openJournal());
    return list(folder);
  };
  await sweep();
  expect(app.runtime.vault.journalId).toBe('restored');
  expect(app.paths()).toEqual([kept, STRAY].sort());
});

test('a journal of thousands of files is listed once a day, with no call for each file', async () => {
  const [item] = app.attachmentsOf('a');
  const attachments = Array.from({ length: 3000 }, (_, index) => {
    const localPath = `idea${index}/item${index}.jpg`;
    app.files.contents.set(`media/first/${localPath}`, new Uint8Array(1));
    return { ...item, id: `item${index}`, localPath };
  });
  await app.act(commit({ attachments }));
  const callsAfter = async hours => {
    app = await mediaApp(app);
    app.services.clock.advance(hours * HOUR);
    const spies = ['list', 'size', 'uri'].map(name =>
      jest.spyOn(app.services.files, name),
    );
    await sweep();
    return spies.flatMap(spy => spy.mock.calls).length;
  };
  expect(await callsAfter(0)).toBe(1);
  expect(app.paths()).toHaveLength(3001);
  expect(await callsAfter(23)).toBe(0);
  expect(await callsAfter(25)).toBe(1);
});

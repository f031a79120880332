import fc from 'fast-check';
import { memoryDatabases, memoryFiles } from '../../../standins/memoryStorage';
import { MAX_ATTACHMENTS } from '../../constants/limits';
import { CURRENT_JOURNAL_KEY } from '../../journal/vault';
import { NoCameraError } from '../../types/media';
import { DiskFullError } from '../../types/storage';
import { attachCaptured, attachFrom } from '../attachments';
import { deleteIdea } from '../ideas';
import { openJournal } from '../load';
import { selectIdea } from '../selectors';
import { openAttachment } from '../viewing';
import { mediaApp, settle } from './fixtures/mediaApp';

let app;
let editor;
const attach = chosen => app.act(attachCaptured('a', async () => chosen));
const photos = count => Array.from({ length: count }, () => app.captured());
const bodyOf = (one, id) => selectIdea(one.store.getState(), id)?.body;

beforeEach(async () => {
  app = await mediaApp();
  editor = app.write('a', 'words');
});

describe('attaching', () => {
  test('stores the files in the order chosen, and leaves no picker copy', async () => {
    const chosen = [
      app.captured({ width: 40, height: 30 }, 7),
      app.captured({ kind: 'file', name: '../计划 100%.PDF' }, 0),
    ];
    expect(await attach(chosen)).toBeUndefined();
    const [photo, file] = (await mediaApp(app)).attachmentsOf('a');
    expect(photo).toMatchObject({
      kind: 'photo',
      bytes: 7,
      width: 40,
      order: 1,
    });
    expect(file).toMatchObject({
      name: '../计划 100%.PDF',
      bytes: 0,
      localPath: `a/${file.id}.pdf`,
    });
    expect(app.paths()).toEqual(app.pathsOf('a'));
  });

  test('whatever a picker says about a file, its record can be read again', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({
          name: fc.string({ unit: 'binary' }),
          durationMs: fc.double(),
          width: fc.double(),
          height: fc.option(fc.integer(), { nil: undefined }),
        }),
        async fields => {
          app = await mediaApp();
          await attach([app.captured(fields)]);
          const again = await mediaApp(app);
          expect(again.store.getState().journal.damaged).toBe(0);
          expect(again.attachmentsOf('a')).toHaveLength(1);
        },
      ),
    ));

  test('Cancel changes nothing', async () => {
    await settle();
    const { written } = app.faults;
    expect(await attach([])).toBeUndefined();
    expect(app.faults.written).toBe(written);
  });

  test('unreadable and empty items are counted, and the others kept', async () => {
    const chosen = [null, app.captured(), app.captured({}, 0)];
    expect(await attach(chosen)).toEqual({ reason: 'unreadable', dropped: 2 });
    expect(app.paths()).toEqual(app.pathsOf('a'));
    expect(app.paths()).toHaveLength(1);
  });

  test('a full disk drops only the file that did not fit, and its half-written copy', async () => {
    const chosen = photos(3);
    const { adopt } = app.services.files;
    app.services.files.adopt = async (uri, path) => {
      if (uri !== chosen[1].uri) return adopt(uri, path);
      await app.files.write(path, 'half');
      throw new DiskFullError();
    };
    expect(await attach(chosen)).toEqual({ reason: 'diskFull', dropped: 1 });
    expect(app.attachmentsOf('a').map(({ name }) => name)).toEqual([
      '1.JPG',
      '3.JPG',
    ]);
    expect(app.paths()).toEqual(app.pathsOf('a'));
    expect(bodyOf(await mediaApp(app), 'a')).toBe('words');
  });

  test('a picker that could not write its copy is put down to the full disk', async () => {
    app.faults.diskFull = true;
    expect(await attach([null])).toEqual({ reason: 'diskFull', dropped: 1 });
  });
});

describe('the limit', () => {
  test('takes what fits, and then refuses before a picker opens', async () => {
    await attach(photos(MAX_ATTACHMENTS - 2));
    const outcome = app.act(attachFrom('a', 'library'));
    expect(app.media.pickers.library).toHaveBeenLastCalledWith(2);
    app.picks[0].choose(photos(5));
    expect(await outcome).toEqual({ reason: 'limit', dropped: 3 });
    expect(await app.act(attachFrom('a', 'documents'))).toEqual({
      reason: 'limit',
    });
    expect(app.media.pickers.documents).not.toHaveBeenCalled();
    expect(app.paths()).toEqual(app.pathsOf('a'));
    expect(app.paths()).toHaveLength(MAX_ATTACHMENTS);
  });

  test('holds for two picks that arrive together', async () => {
    await Promise.all([attach(photos(150)), attach(photos(150))]);
    expect(app.paths()).toEqual(app.pathsOf('a'));
    expect(app.paths()).toHaveLength(MAX_ATTACHMENTS);
  });
});

describe('the camera', () => {
  test.each([
    ['photo', 'camera'],
    ['video', 'camera'],
    ['video', 'microphone'],
  ])('does not open for a %s without the %s', async (source, ability) => {
    app.refused.add(ability);
    expect(await app.act(attachFrom('a', source))).toEqual({ reason: ability });
    expect(app.media.pickers.camera).not.toHaveBeenCalled();
  });

  test('does not open when what it takes could not be kept', async () => {
    app.faults.diskFull = true;
    expect(await app.act(attachFrom('a', 'photo'))).toEqual({
      reason: 'diskFull',
    });
    expect(app.media.pickers.camera).not.toHaveBeenCalled();
  });

  test('opens only once the last user of sound has finished', async () => {
    let finished;
    await app.runtime.sound.take(() => new Promise(done => (finished = done)));
    const outcome = app.act(attachFrom('a', 'photo'));
    await settle();
    expect(app.picks).toHaveLength(0);
    finished();
    await settle();
    app.picks[0].fail(new NoCameraError());
    expect(await outcome).toEqual({ reason: 'noCamera' });
  });
});

describe('while a pick is slow', () => {
  test('leaving the Editor loses nothing, even of an idea with no text', async () => {
    const blank = app.write('new', '');
    const outcome = app.act(attachFrom('new', 'library'));
    blank.release();
    editor.release();
    app.picks[0].choose(photos(1));
    await outcome;
    expect((await mediaApp(app)).attachmentsOf('new')).toHaveLength(1);
    expect(app.runtime.drafts.size).toBe(0);
  });

  test.each(['choosing', 'copying'])(
    'an idea deleted during the %s stays deleted, with no file',
    async moment => {
      const remove = () => app.act(deleteIdea('a'));
      const { adopt } = app.services.files;
      if (moment === 'copying')
        app.services.files.adopt = (...args) => adopt(...args).then(remove);
      const outcome = app.act(attachFrom('a', 'library'));
      if (moment === 'choosing') await remove();
      app.picks[0].choose(photos(2));
      expect(await outcome).toBeUndefined();
      expect(bodyOf(await mediaApp(app), 'a')).toBeUndefined();
      expect(app.paths()).toEqual([]);
    },
  );

  test('a journal that is replaced takes nothing of the old draft', async () => {
    const outcome = app.act(attachFrom('a', 'library'));
    editor.release();
    await (
      await app.runtime.vault.device()
    ).setMany({ [CURRENT_JOURNAL_KEY]: 'restored' });
    await app.act(openJournal());
    app.write('a', 'restored words').release();
    app.picks[0].choose(photos(1));
    await outcome;
    expect(bodyOf(app, 'a')).toBe('restored words');
    expect(app.attachmentsOf('a')).toEqual([]);
    expect(app.paths()).toEqual([]);
  });
});

describe('removing', () => {
  test('deleting an idea removes its files and no others', async () => {
    await attach(photos(3));
    await app.act(attachCaptured('b', async () => photos(1)));
    await app.act(deleteIdea('a'));
    expect(app.paths()).toEqual(app.pathsOf('b'));
    expect(app.paths()).toHaveLength(1);
  });

  test('a kill at any moment leaves no record without its file', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(
          fc.constantFrom(
            'attach',
            'detach',
            'move',
            'delete',
            'fault',
            'wait',
          ),
          { maxLength: 14 },
        ),
        async steps => {
          // After every write of either kind, look at the disk as a relaunch would find it.
          const databases = memoryDatabases();
          const files = memoryFiles();
          const orphans = [];
          const look = () =>
            databases.contents.get('journal-first')?.forEach((text, key) => {
              const item = key.startsWith('attachment:') && JSON.parse(text);
              if (
                item &&
                !item.deleted &&
                !files.contents.has(`media/first/${item.localPath}`)
              )
                orphans.push(key);
            });
          const watched =
            write =>
            (...args) =>
              write(...args).then(look);
          const { open } = databases;
          databases.open = async name => {
            const database = await open(name);
            return { ...database, setMany: watched(database.setMany) };
          };
          files.remove = watched(files.remove);

          app = await mediaApp({ databases, files });
          const { draft } = app.write('a', 'one\ntwo');
          for (const step of ['attach', 'wait', ...steps, 'wait']) {
            const [first] = draft.view().attachments;
            if (step === 'attach') void attach(photos(2));
            if (step === 'detach' && first) draft.detach(first.id);
            if (step === 'move' && first) draft.shift(first.id, -1);
            if (step === 'delete') void app.act(deleteIdea('a'));
            if (step === 'fault') app.faults.writes = !app.faults.writes;
            if (step === 'wait') await settle();
            app.services.clock.advance(1000);
          }
          expect(orphans).toEqual([]);
        },
      ),
    ));
});

describe('opening', () => {
  const stored = async fields => {
    await attach([app.captured(fields)]);
    return app.attachmentsOf('a').at(-1);
  };

  test('a file silences what was playing, and a photo does not', async () => {
    const finish = jest.fn();
    await app.runtime.sound.take(finish);
    await app.act(openAttachment(await stored(), 'Photo'));
    expect(finish).not.toHaveBeenCalled();
    await app.act(openAttachment(await stored({ kind: 'file' }), 'File'));
    expect(finish).toHaveBeenCalled();
    expect(app.services.sharing.share).not.toHaveBeenCalled();
  });

  test.each([
    ['计划 1.sketch', '计划 1.sketch'],
    ['../../media/x', '_._.._media_x'],
    ['..', '_.'],
    ['', '_'],
    [`${'😀'.repeat(90)}x.bin`, `_${'😀'.repeat(37)}x.bin`],
  ])(
    '%j is shared as %j where the viewer cannot show it',
    async (name, sharedAs) => {
      app.media.viewer.show.mockResolvedValue(false);
      let there;
      app.services.sharing.share.mockImplementation(async ([path]) => {
        there = app.files.contents.has(path) && path;
      });
      await app.act(openAttachment(await stored({ kind: 'file', name }), name));
      expect(there.split('/')).toEqual([
        'scratch',
        expect.any(String),
        sharedAs,
      ]);
      expect(app.paths()).toEqual(app.pathsOf('a'));
    },
  );
});

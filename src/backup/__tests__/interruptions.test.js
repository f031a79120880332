// A restore is stopped at each call that it makes to storage, in turn.
import { readFileSync } from 'node:fs';
import { watchLeftovers } from '../../store/backup';
import { fixturePhone, phone, usedPhone } from './phone';

const ARCHIVE = readFileSync(`${__dirname}/fixtures/backup-1.zip`);
const never = new Promise(() => {});
const idle = () => new Promise(done => setImmediate(done));

/** The same disk, with every call going through `intercept`. */
function intercepted({ databases, files }, intercept) {
  const wrap = service =>
    Object.fromEntries(
      Object.entries(service).map(([name, call]) => [
        name,
        (...args) => intercept(() => call(...args)),
      ]),
    );
  return {
    files: wrap(files),
    databases: wrap({
      ...databases,
      open: async name => wrap(await databases.open(name)),
    }),
  };
}

/** Each takes the call, and how many calls have come since the one to stop at. */
const STOPS = {
  killed: (call, past) => (past < 0 ? call() : never),
  'failed once': (call, past) =>
    past === 0 ? Promise.reject(new Error('Fault')) : call(),
  'failed from then on': (call, past) =>
    past < 0 ? call() : Promise.reject(new Error('Fault')),
};

async function restoreStoppedAt(step, stop) {
  const { disk } = await usedPhone();
  let calls = -Infinity;
  const app = await phone(
    intercepted(disk, call => stop(call, calls++ - step)),
  );
  calls = 0;
  const outcome = await Promise.race([app.restore(ARCHIVE), idle()]);

  const relaunched = await phone(disk);
  relaunched.dispatch(watchLeftovers);
  await idle();
  return { outcome, relaunched, wasStopped: calls > step };
}

test.each(Object.keys(STOPS))(
  'a restore %s at any step leaves one whole journal and nothing of the other',
  async name => {
    const journals = {
      old: await (await usedPhone()).contents(),
      new: await (await fixturePhone()).contents(),
    };
    const survivors = [];
    for (let step = 0; ; step++) {
      const { outcome, relaunched, wasStopped } = await restoreStoppedAt(
        step,
        STOPS[name],
      );
      const { journalId } = relaunched.runtime.vault;
      const survivor = journalId === 'first' ? 'old' : 'new';
      expect(await relaunched.contents()).toEqual(journals[survivor]);
      if (outcome) expect('refusal' in outcome).toBe(survivor === 'old');

      const { databases, files } = relaunched.disk;
      expect([...databases.contents.keys()]).toEqual([
        'device',
        `journal-${journalId}`,
      ]);
      expect([...databases.contents.get('device').keys()]).toEqual(
        survivor === 'old' ? [] : ['journal'],
      );
      expect(
        (await files.list('media')).filter(path => !path.startsWith(journalId)),
      ).toEqual([]);
      survivors.push(survivor);
      if (!wasStopped) break;
    }
    expect(survivors.join(' ')).toMatch(/^(old ){10,}(new ){5,}new$/);
  },
);

test('a switch that was stored but reported failure removes neither journal', async () => {
  const app = await usedPhone();
  const device = await app.runtime.vault.device();
  const { setMany } = device;
  device.setMany = async entries => {
    await setMany(entries);
    if ('journal' in entries) throw new Error('Fault');
  };
  await app.restore(ARCHIVE);
  expect(app.disk.databases.contents.size).toBe(3);
  expect(await (await phone(app.disk)).contents()).toEqual(
    await (await fixturePhone()).contents(),
  );
});

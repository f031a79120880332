// One random history of three phones on a bad network, and what must be true at its end.
import { ManualClock } from '../../../standins/clock';
import { deleteCabinet, saveCabinet } from '../../store/cabinets';
import { holdDraft } from '../../store/drafts';
import { deleteIdea, markIdea } from '../../store/ideas';
import { selectCabinets } from '../../store/selectors';
import { switchSyncOff, switchSyncOn } from '../../store/sync';
import { syncRequested } from '../../store/syncStatus';
import { BackendError } from '../../types/sync';
import { attachmentsIn } from '../../types/syncWire';
import { newId } from '../../utils/ids';
import { account, backUp, bytes, restore, settle, text } from './devices';

const STEPS = 220;
const HOUR = 3_600_000;

const wordsIn = ({ title = '', body = '' }) =>
  `${title} ${body}`.match(/w\d+/g) ?? [];

/** With `writers` below three, the other phones only read. */
export async function playHistory(seed, { writers = 3, restores = true } = {}) {
  let state = (seed * 7919) % 2147483647;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const pick = list => list[Math.floor(random() * list.length)];

  const { backend, phone } = account();
  backend.pageRecords = pick([1, 2, 1000]);
  /** Calls on their way. One that its phone has given up on may still arrive. */
  const inFlight = [];
  let calm = true;
  const overNetwork =
    name =>
    (...args) =>
      calm
        ? backend[name](...args)
        : new Promise((done, fail) =>
            inFlight.push({ send: () => backend[name](...args), done, fail }),
          );
  const network = Object.fromEntries(
    ['push', 'pull', 'upload', 'download'].map(name => [
      name,
      overNetwork(name),
    ]),
  );
  const phones = [];
  for (let index = 0; index < 3; index++) {
    const skew = pick([0, 0, -48 * HOUR, HOUR, 300 * HOUR]);
    const clock = new ManualClock(Date.UTC(2027, 0, 6) + skew);
    phones.push(await phone({ backend: network, clock }));
  }
  calm = false;

  /** Words, and the names of files, that someone wrote and nobody knowingly removed. */
  const owed = new Set();
  let count = 0;
  const fresh = letter => {
    owed.add(`${letter}${++count}`);
    return `${letter}${count}`;
  };
  const forgive = things => things.forEach(thing => owed.delete(thing));
  const heldIn = (device, idea) => [
    ...wordsIn(idea),
    ...device.attachments(idea.id).map(item => item.name),
  ];
  const server = () => [...backend.accounts.values()][0];
  const serverRows = () => [...(server()?.rows.values() ?? [])];
  const backups = [];

  const onIdea = act => async device => {
    const idea = pick(device.ideas().sort((a, b) => (a.id < b.id ? -1 : 1)));
    if (idea) await act(device, idea);
  };
  const append = onIdea((device, { id, body }) =>
    device.write(id, { body: `${body} ${fresh('w')}` }),
  );
  const edits = [
    device => device.write(newId(), { body: fresh('w') }),
    append,
    append,
    onIdea((device, { id, body }) => {
      forgive(wordsIn({ body }));
      return device.write(id, { body: fresh('w') });
    }),
    onIdea((device, { id, title }) => {
      forgive(wordsIn({ title }));
      return device.write(id, { title: fresh('w') });
    }),
    onIdea((device, { id, favourite }) =>
      device.dispatch(markIdea(id, { favourite: !favourite })),
    ),
    onIdea((device, idea) => {
      forgive(heldIn(device, idea));
      return device.dispatch(deleteIdea(idea.id));
    }),
    onIdea((device, { id }) => {
      const name = fresh('f');
      return device.attach(id, name, bytes(name));
    }),
    onIdea(async (device, { id, body }) => {
      const [first, ...attachments] = device.attachments(id);
      if (!first) return;
      forgive([first.name]);
      await device.write(id, { attachments, body: `${body} ${fresh('w')}` });
    }),
    // Words that are still unsaved in the Editor as a reply arrives.
    onIdea(async (device, { id }) => {
      const { draft, release } = device.dispatch(holdDraft(id));
      const { field, end } = draft.caret;
      draft.edit(field, { start: end, end, text: ` ${fresh('w')}` });
      await deliver();
      release();
    }),
    device => {
      const cabinet = pick([undefined, ...selectCabinets(device.state)]);
      const look = { name: `c${++count}`, colour: '#6366F1', icon: 'bulb' };
      return device.dispatch(
        cabinet && random() < 0.4
          ? deleteCabinet(cabinet.id)
          : saveCabinet(look, cabinet?.id),
      );
    },
  ];

  async function restoreAny(device) {
    const backup = pick(backups);
    if (!backup || !restores) return;
    // A restore knowingly replaces whatever only this phone had.
    const safe = serverRows().flatMap(({ record }) => [
      ...wordsIn(record),
      ...attachmentsIn(record)
        .filter(({ fileId }) => server().files.get(fileId).received > 0)
        .map(({ name }) => name),
    ]);
    const here = [
      ...device.ideas().flatMap(idea => heldIn(device, idea)),
      ...[...device.files.contents.values()].map(text),
    ];
    forgive(here.filter(thing => !safe.includes(thing)));
    // An idea that the server knows as deleted must come back.
    for (const idea of backup.records.ideas) {
      if (server()?.rows.get(`idea:${idea.id}`)?.record.deleted)
        wordsIn(idea).forEach(word => owed.add(word));
    }
    await restore(device, backup);
    await device.dispatch(switchSyncOn());
  }
  const upsets = [
    device => device.billing.expire(),
    device => device.billing.grant('lifetime'),
    device => device.billing.grant('lifetime'),
    device => device.launch(),
    device => device.dispatch(switchSyncOff()),
    device => device.dispatch(switchSyncOn()),
    device => device.dispatch(switchSyncOn()),
    device => backups.push(backUp(device)),
    restoreAny,
  ];

  async function deliver() {
    const [call] = inFlight.splice(Math.floor(random() * inFlight.length), 1);
    if (!call) return;
    const fate = random();
    const lose = () => call.fail(new BackendError('unreachable'));
    if (fate < 0.06) lose();
    else if (fate < 0.2) await call.send().then(lose, lose);
    else await call.send().then(call.done, call.fail);
    await settle();
  }

  for (let step = 0; step < STEPS; step++) {
    const roll = random();
    if (roll < 0.2) await pick(edits)(pick(phones.slice(0, writers)));
    else if (roll < 0.26) await pick(upsets)(pick(phones));
    else if (roll < 0.36) pick(phones).dispatch(syncRequested());
    else if (roll < 0.42) pick(phones).clock.advance(pick([2000, 16_000]));
    else await deliver();
    await settle();
  }

  calm = true;
  while (inFlight.length > 0) await deliver();
  for (const device of phones) {
    device.billing.grant('lifetime');
    await settle();
    await device.dispatch(switchSyncOn());
    await settle();
  }
  for (let turn = 0; turn < 3; turn++) {
    for (const device of phones) await device.sync();
  }
  phones.forEach(device => device.quit());
  return { phones, owed, server: server() };
}

/** A phone's journal, without what belongs to the phone alone. */
export const journalOf = device => ({
  cabinets: selectCabinets(device.state)
    .map(({ id, name }) => `${id} ${name}`)
    .sort(),
  ideas: device
    .ideas()
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map(({ id, title, body, favourite, updatedAt, syncState }) => ({
      id,
      title,
      body,
      favourite,
      updatedAt,
      syncState,
      files: device.attachments(id).map(item => ({
        name: item.name,
        order: item.order,
        holds: text(device.bytesOf(item)),
      })),
    })),
});

export const keptIn = ({ ideas }) =>
  ideas.flatMap(idea => [
    ...wordsIn(idea),
    ...idea.files.flatMap(({ name, holds }) => (holds === name ? name : [])),
  ]);

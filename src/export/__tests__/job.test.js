import { execFileSync } from 'node:child_process';
import { memoryFiles } from '../../../standins/memoryStorage';
import { DiskFullError } from '../../types/storage';
import { Emitter } from '../../utils/emitter';
import { runExport } from '../job';
import { keepsakeOf } from './fixtures/pages';

const THREE_PAGES = 'line\n'.repeat(40);
const tick = () => new Promise(done => setTimeout(done));

function rig({ output = 'images', ...idea } = {}) {
  const files = memoryFiles();
  const controller = new AbortController();
  const shared = [];
  const transcoder = {
    encoder: [],
    locate: path => path,
    inspect: jest.fn(async () => ({ durationMs: 5000 })),
    run: jest.fn(async args => files.write(args.at(-1), 'video')),
  };
  const tools = {
    files,
    lifecycle: new Emitter(),
    rendering: { transcoder, stayAwake: jest.fn() },
    sharing: {
      async share(paths) {
        for (const path of paths)
          shared.push([path.split('/').pop(), await files.readText(path)]);
      },
    },
  };
  const order = {
    keepsake: keepsakeOf({ body: THREE_PAGES, output, ...idea }),
    output,
    signal: controller.signal,
    pathOf: item => `media/${item.localPath}`,
    draw: jest.fn(async index => new TextEncoder().encode(`page ${index}`)),
    allowLong: jest.fn(async () => true),
    onProgress: jest.fn(),
  };
  files.write('media/item0', 'clip');
  const run = async () => {
    const failure = await runExport(order, tools);
    expect(await files.list('scratch')).toEqual([]);
    expect(tools.rendering.stayAwake.mock.calls).toEqual([[true], [false]]);
    if (failure) expect(shared).toEqual([]);
    return failure;
  };
  return { ...tools, order, transcoder, controller, shared, run };
}

const videoRig = () => rig({ output: 'video', media: [{ kind: 'audio' }] });

test('images are shared in order, under names without the idea’s words', async () => {
  const { run, shared, order } = rig({ title: '../secret' });
  expect(await run()).toBeUndefined();
  expect(shared).toEqual(
    [1, 2, 3].map(n => [`Idea-2026-10-18-0905-${n}.jpg`, `page ${n - 1}`]),
  );
  expect(order.onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1, 1]);
});

test('a PDF that is written in several parts opens whole', async () => {
  const { run, order, files, sharing } = rig({ output: 'pdf' });
  const jpeg = execFileSync(
    'ffmpeg',
    '-v error -f lavfi -i color -frames:v 1 -f mjpeg -'.split(' '),
  );
  // Each page is a view into the middle of a larger buffer, and is padded to 3 MB.
  const buffer = new Uint8Array(3_000_001);
  buffer.set(jpeg, 1);
  order.draw.mockResolvedValue(buffer.subarray(1));
  const append = jest.spyOn(files, 'append');
  let input;
  sharing.share = async ([path]) => (input = await files.readBytes(path));
  expect(await run()).toBeUndefined();
  expect(append).toHaveBeenCalledTimes(2);
  const facts = execFileSync('pdfinfo', ['-'], { input }).toString();
  expect(facts).toMatch(/Pages: +3\n/);
  expect(facts).toMatch(/360 x 510 pts/);
  expect(facts).not.toMatch(/Title|Producer|CreationDate/);
});

test.each([0, 1, 2])('a cancel at page %i leaves nothing', async page => {
  const { run, order, controller } = rig();
  order.draw.mockImplementation(async index => {
    if (index === page) controller.abort();
    return new Uint8Array(1);
  });
  expect((await run()).problem).toBe('cancelled');
  expect(order.draw).toHaveBeenCalledTimes(page + 1);
});

test('a disk that fills part-way is named, and leaves nothing', async () => {
  const { run, files } = rig();
  const { write } = files;
  files.write = (path, bytes) =>
    path.endsWith('3.jpg')
      ? Promise.reject(new DiskFullError())
      : write(path, bytes);
  expect((await run()).problem).toBe('diskFull');
});

test.each([
  [0, 'diskFull'],
  [2 ** 36, 'failed'],
])('ffmpeg stopping with %i bytes free is "%s"', async (free, problem) => {
  const { run, files, transcoder } = videoRig();
  files.freeSpace = async () => free;
  transcoder.run.mockImplementation(async args => {
    await files.write(args.at(-1), 'half');
    throw new Error('ffmpeg did not finish');
  });
  expect((await run()).problem).toBe(problem);
});

test('a video that cannot be read back is not shared', async () => {
  const { run, transcoder } = videoRig();
  transcoder.inspect
    .mockResolvedValueOnce({ durationMs: 5000 })
    .mockResolvedValueOnce(undefined);
  expect((await run()).problem).toBe('failed');
});

test('a missing file stops only an export that needs it, before any page is drawn', async () => {
  const media = [{ kind: 'photo' }, { kind: 'audio' }];
  expect(await rig({ media }).run()).toBeUndefined();
  const { run, order } = rig({ media, output: 'video' });
  expect(await run()).toMatchObject({
    problem: 'missing',
    attachment: { id: 'item1' },
  });
  expect(order.draw).not.toHaveBeenCalled();
});

test('300 pages are exported, and more are refused at once', async () => {
  const media = count =>
    Array(count).fill({
      kind: 'photo',
      width: 1,
      height: 1,
      localPath: 'item0',
    });
  const most = rig({ body: '', media: media(300) });
  await most.run();
  expect(most.shared[0][0]).toMatch(/-001\.jpg$/);
  expect(most.shared).toHaveLength(300);
  const more = rig({ body: '', media: media(301) });
  expect((await more.run()).problem).toBe('tooManyPages');
  expect(more.order.draw).not.toHaveBeenCalled();
});

test.each([
  [600_000, true, 0, undefined],
  [601_000, true, 1, undefined],
  [601_000, false, 1, 'cancelled'],
  [1_800_000, true, 1, undefined],
  [1_801_000, true, 0, 'tooLong'],
])(
  'a clip whose file lasts %i ms (going on: %s) asks %i times',
  async (durationMs, answer, asked, problem) => {
    const { run, order, transcoder } = videoRig();
    transcoder.inspect.mockResolvedValue({ durationMs });
    order.allowLong.mockResolvedValue(answer);
    expect((await run())?.problem).toBe(problem);
    expect(order.allowLong).toHaveBeenCalledTimes(asked);
  },
);

test('a page drawn in the background is drawn again once the app is back', async () => {
  const { run, order, lifecycle, shared } = rig();
  order.draw.mockImplementationOnce(async () => {
    lifecycle.emit('background');
    return new TextEncoder().encode('blank');
  });
  const running = run();
  await tick();
  expect(order.draw).toHaveBeenCalledTimes(1);
  lifecycle.emit('active');
  await running;
  expect(shared.map(([, text]) => text)).toEqual([
    'page 0',
    'page 1',
    'page 2',
  ]);
});

test('an encoder that the background closed is run again, unless cancelled meanwhile', async () => {
  for (const cancel of [false, true]) {
    const { run, transcoder, lifecycle, controller } = videoRig();
    transcoder.run.mockImplementationOnce(async () => {
      lifecycle.emit('background');
      throw new Error('ffmpeg did not finish');
    });
    const running = run();
    await tick();
    if (cancel) controller.abort();
    else lifecycle.emit('active');
    expect((await running)?.problem).toBe(cancel ? 'cancelled' : undefined);
    expect(transcoder.run).toHaveBeenCalledTimes(cancel ? 1 : 2);
  }
});

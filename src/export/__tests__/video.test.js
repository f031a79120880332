// Real videos, through the phone's transcoder and ffmpeg-kit's own JavaScript.
import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { NativeModules } from 'react-native';
import { Emitter } from '../../utils/emitter';
import { runExport } from '../job';
import { fakeFfmpegKit } from './fixtures/ffmpegKit';
import { keepsakeOf } from './fixtures/pages';

jest.setTimeout(120_000);
const mockRoot = fs.mkdtempSync(join(tmpdir(), "export's test "));
jest.mock('../../services/paths', () => ({
  absolutePath: path => `${mockRoot}/${path}`,
}));
const native = (NativeModules.FFmpegKitReactNativeModule = fakeFfmpegKit());
const { transcoder } = require('../../services/transcoder');

const at = path => join(mockRoot, path);
const RESULT = at('result.mp4');
const LOCATION = '+48.8577+002.2950/';
const PAGE_COLOURS = ['red', 'lime', 'blue'];
const ffmpeg = (...args) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args.flat()], {
    maxBuffer: 2 ** 28,
  });
const made = source => ['-f', 'lavfi', '-i', source];
const tone = (pitch, seconds) => made(`sine=f=${pitch}:d=${seconds}:r=44100`);
const film = (colour, seconds, more = 's=320x180:r=25') =>
  made(`color=${colour}:d=${seconds}:${more}`);
const TAGGED = [
  '-metadata',
  `location=${LOCATION}`,
  '-metadata',
  'title=private',
];
const QUICK = ['-c:v', 'mpeg4'];

let printed;
beforeAll(() => {
  printed = jest.spyOn(console, 'log').mockImplementation(() => {});
  ffmpeg(tone(440, 4.33), TAGGED, at('recording.m4a'));
  ffmpeg(
    film('yellow', 2.5),
    tone(660, 2.5),
    QUICK,
    '-ac',
    '2',
    TAGGED,
    at('video.mov'),
  );
  ffmpeg(film('cyan', 1.7, 's=181x321:r=60'), QUICK, TAGGED, at('mute.mp4'));
  ffmpeg(film('magenta', 2), tone(880, 1), QUICK, at('short-sound.mp4'));
  ffmpeg(tone(550, 1.21), '-ar', '8000', at('memo.wav'));
  ffmpeg(film('white', 0.04), at('cover.jpg'));
  ffmpeg(
    tone(330, 2),
    '-i',
    at('cover.jpg'),
    '-map',
    '0',
    '-map',
    '1',
    '-c:v',
    'copy',
    '-disposition:v',
    'attached_pic',
    at('song.m4a'),
  );
  ffmpeg(
    '-i',
    at('video.mov'),
    '-c',
    'copy',
    '-metadata:s:v',
    'rotate=90',
    at('upright.mov'),
  );
  ffmpeg(made('anullsrc=d=590:r=8000'), at('long.wav'));
  fs.writeFileSync(
    at('damaged.m4a'),
    fs.readFileSync(at('recording.m4a')).subarray(0, 900),
  );
});
afterAll(() => fs.rmSync(mockRoot, { recursive: true }));

const files = {
  size: async path => fs.statSync(at(path), { throwIfNoEntry: false })?.size,
  async write(path, contents) {
    fs.mkdirSync(dirname(at(path)), { recursive: true });
    fs.writeFileSync(at(path), contents);
  },
  remove: async path => fs.rmSync(at(path), { recursive: true, force: true }),
  freeSpace: async () => 2 ** 36,
};

async function exported(
  names,
  {
    body = 'Words',
    onProgress = () => {},
    signal = new AbortController().signal,
  } = {},
) {
  const keepsake = keepsakeOf({
    body,
    output: 'video',
    media: names.map(localPath => ({
      kind: /\.(mov|mp4)$/.test(localPath) ? 'video' : 'audio',
      localPath,
      order: 999,
      width: 320,
      height: 180,
    })),
  });
  fs.rmSync(RESULT, { force: true });
  const failure = await runExport(
    {
      keepsake,
      output: 'video',
      signal,
      onProgress,
      pathOf: item => item.localPath,
      draw: async page =>
        ffmpeg(
          film(PAGE_COLOURS[page], 0.04, 's=1080x1530'),
          '-f',
          'mjpeg',
          '-',
        ),
    },
    {
      files,
      lifecycle: new Emitter(),
      rendering: { transcoder },
      sharing: { share: async ([path]) => fs.copyFileSync(at(path), RESULT) },
    },
  );
  expect(
    fs.existsSync(at('scratch')) ? fs.readdirSync(at('scratch')) : [],
  ).toEqual([]);
  return { ...keepsake, failure };
}

const probe = file =>
  JSON.parse(
    execFileSync('ffprobe', [
      '-v',
      'error',
      '-show_streams',
      '-show_format',
      '-of',
      'json',
      file,
    ]),
  );

const COLOUR_NAMES = [
  'black',
  'blue',
  'lime',
  'cyan',
  'red',
  'magenta',
  'yellow',
  'white',
];
/** The colour at a point of the page, at a time. */
function colourAt(seconds, x = 10, y = 10) {
  const crop = `crop=2:2:${Math.round(x) * 2}:${Math.round(y) * 2}`;
  const [r, g, b] = ffmpeg(
    '-ss',
    String(seconds),
    '-i',
    RESULT,
    '-vf',
    crop,
    '-frames:v',
    '1',
    '-pix_fmt',
    'rgb24',
    '-f',
    'rawvideo',
    '-',
  );
  return COLOUR_NAMES[(r > 127) * 4 + (g > 127) * 2 + (b > 127)];
}

/** The pitch and the peak of a quarter of a second of the left channel. */
function soundAt(file, seconds) {
  const bytes = ffmpeg(
    '-i',
    file,
    '-ss',
    String(seconds),
    '-t',
    '0.25',
    '-af',
    'pan=mono|c0=c0',
    '-f',
    's16le',
    '-',
  );
  const samples = Array.from({ length: bytes.length / 2 }, (_, index) =>
    bytes.readInt16LE(index * 2),
  );
  const rises = samples.filter(
    (level, index) => level >= 0 && samples[index - 1] < 0,
  );
  return {
    pitch: Math.round((rises.length * 4) / 110) * 110,
    peak: Math.max(...samples),
  };
}

test.each([
  ['a recording', ['recording.m4a'], 4.33],
  ['a video', ['video.mov'], 2.5],
  ['a mute video', ['mute.mp4'], 1.7],
  ['a video whose sound ends early', ['short-sound.mp4'], 2],
  ['a song with cover art', ['song.m4a'], 2],
  ['several recordings', ['recording.m4a', 'memo.wav'], 5.54],
  [
    'several clips',
    ['video.mov', 'recording.m4a', 'mute.mp4', 'memo.wav'],
    9.74,
  ],
])(
  '%s gives two streams of its length, and no tag',
  async (_name, names, seconds) => {
    expect((await exported(names)).failure).toBeUndefined();
    const { streams, format } = probe(RESULT);
    expect(streams).toMatchObject([
      { codec_type: 'video', pix_fmt: 'yuv420p', width: 720, height: 1020 },
      { codec_name: 'aac' },
    ]);
    for (const { duration } of streams)
      expect(Math.abs(duration - seconds)).toBeLessThan(0.2);
    const tags = [format, ...streams].map(part => part.tags);
    expect(JSON.stringify(tags)).not.toMatch(/location|48\.85|private/);
    expect(fs.readFileSync(RESULT, 'latin1')).not.toMatch(
      /loci|©xyz|\+48\.85|private/,
    );
  },
);

test('a lone recording’s sound is the source’s, packet for packet', async () => {
  const packets = file =>
    ffmpeg(
      '-i',
      file,
      '-map',
      '0:a',
      '-c',
      'copy',
      '-f',
      'md5',
      '-',
    ).toString();
  expect(probe(at('recording.m4a')).format.tags.location).toBe(LOCATION);
  await exported(['recording.m4a']);
  expect(packets(RESULT)).toBe(packets(at('recording.m4a')));
});

test('clips play in order, as loud as they were, with their pictures inside the page', async () => {
  const clips = [
    ['video.mov', 0, 2.5, 'yellow'],
    ['recording.m4a', 2.5, 4.33, 'red'],
    ['mute.mp4', 6.83, 1.7, 'cyan'],
    ['memo.wav', 8.53, 1.21, 'red'],
  ];
  const { screen } = await exported(clips.map(([name]) => name));
  const middle = [screen.x + screen.width / 2, screen.y + screen.height / 2];
  for (const [name, start, length, colour] of clips) {
    for (const into of [0.15, length - 0.4]) {
      const source =
        name === 'mute.mp4' ? { pitch: 0, peak: 0 } : soundAt(at(name), into);
      const heard = soundAt(RESULT, start + into);
      expect(heard.pitch).toBe(source.pitch);
      expect(Math.abs(heard.peak - source.peak)).toBeLessThan(400);
      expect(colourAt(start + into, ...middle)).toBe(colour);
    }
  }
  expect(colourAt(1, screen.x - 3, middle[1])).toBe('red');
});

test('a video that the camera held upright stays upright', async () => {
  const { screen } = await exported(['upright.mov']);
  const y = screen.y + screen.height / 2;
  expect(colourAt(1, screen.x + screen.width / 2, y)).toBe('yellow');
  expect(colourAt(1, screen.x + 30, y)).toBe('black');
});

test('pages advance in proportion to their text', async () => {
  // 12 lines of 20 characters, 15 of 3, and 3 of 20 with the recording's label: 251, 59 and 122.
  const body = `${'twenty characters ok\n'.repeat(12)}${'two\n'.repeat(15)}${'twenty characters ok\n'.repeat(3)}`;
  const { leaves } = await exported(['recording.m4a'], { body });
  expect(leaves).toHaveLength(3);
  expect([0, 2.35, 2.65, 2.95, 3.25, 4.15].map(time => colourAt(time))).toEqual(
    ['red', 'red', 'lime', 'lime', 'blue', 'blue'],
  );
});

test('a damaged clip is named', async () =>
  expect((await exported(['video.mov', 'damaged.m4a'])).failure).toMatchObject({
    problem: 'unreadable',
    attachment: { localPath: 'damaged.m4a' },
  }));

test('a cancel stops ffmpeg, and leaves no file', async () => {
  const controller = new AbortController();
  const onProgress = fraction => fraction > 0.2 && controller.abort();
  const { failure } = await exported(['long.wav'], {
    onProgress,
    signal: controller.signal,
  });
  expect(failure.problem).toBe('cancelled');
  expect(native.sessions.at(-1).code).toBe(255);
  expect(fs.existsSync(RESULT)).toBe(false);
});

test('ffmpeg’s log is never printed', async () => {
  await transcoder.inspect('video.mov');
  printed.mockClear();
  await expect(
    transcoder.run(
      ['-i', at('video.mov')],
      () => {},
      new AbortController().signal,
    ),
  ).rejects.toThrow('ffmpeg did not finish');
  expect(printed).not.toHaveBeenCalled();
});

test('the filters and encoders are all in the phone’s minimal LGPL build', async () => {
  native.sessions.splice(0);
  await exported(['video.mov', 'memo.wav', 'mute.mp4']);
  const after = flag =>
    native.sessions.flatMap(({ args }) =>
      args.filter((_arg, index) => flag.test(args[index - 1])),
    );
  const filters = after(/^-(vf|filter_complex)$/).flatMap(graph =>
    graph
      .replace(/\[.*?\]/g, '')
      .split(/[,;]/)
      .map(filter => filter.split('=')[0]),
  );
  expect([...new Set(filters)].sort().join(' ')).toBe(
    'aformat anullsrc apad aresample atrim concat crop format fps overlay pad pan scale setpts setsar tpad trim',
  );
  expect(new Set(after(/^-c:[av]$/))).toEqual(
    new Set(['mpeg4', 'h264_videotoolbox', 'aac']),
  );
});

// The ffmpeg runs that make a video. They use only what the phone's minimal LGPL build has.
import type { ClipFacts, Size } from '../types/rendering';
import { countCharacters } from '../utils/characters';
import type { Box, Leaf } from './keepsake';
import { lengthOf } from './refusals';

const PIXELS_PER_POINT = 2;
/** At ten frames a second, still pages end within 0.1 s of their sound. */
const STILL = { rate: 10, bits: '700k' };
const MOVING = { rate: 30, bits: '3000k' };
/** A photo stays as long as this many characters do; otherwise a page of photos would never show. */
const PHOTO_CHARACTERS = 60;
/** A sound this close to its clip's length is copied untouched. */
const SAME_LENGTH_MS = 100;
const COLOURS = 'out_color_matrix=bt709:out_range=tv';
const HOLD_LAST_FRAME = 'tpad=stop=-1:stop_mode=clone';
const EVERY_RUN = ['-y', '-nostdin', '-v', 'error'];
/** Drops every tag of the sources, their location among them. */
const NO_TAGS = ['-map_metadata', '-1', '-map_chapters', '-1'];

export interface Clip extends ClipFacts {
  file: string;
}

export interface VideoPlan {
  /** Holds the page pictures, and takes the lists, the pieces and the output. */
  folder: string;
  pages: { name: string; weight: number }[];
  page: Size;
  screen?: Box;
  clips: Clip[];
  encoder: string[];
  output: string;
}

export interface VideoCommands {
  /** Text files to write into the folder first, by name. */
  lists: Record<string, string>;
  runs: { args: string[]; durationMs: number }[];
}

/** A page's share of the running time. */
export const weightOf = ({ parts }: Leaf): number =>
  parts.reduce(
    (sum, { content, lines = [] }) =>
      sum +
      ('attachment' in content
        ? PHOTO_CHARACTERS
        : countCharacters(lines.join('').trim())),
    0,
  ) || 1;

const seconds = (ms: number): string => (ms / 1000).toFixed(3);
const pixels = (...points: number[]): string =>
  points.map(length => length * PIXELS_PER_POINT).join(':');
/** A file that is really a playlist must not reach the network. */
const input = (file: string): string[] => [
  ...['-protocol_whitelist', 'file'],
  ...['-i', file],
];
const listOf = (lines: string[]): string =>
  ['ffconcat version 1.0', ...lines, ''].join('\n');

/** Cuts a total by weight. Each cut is rounded from the running sum, so the errors do not add up. */
function shares(weights: number[], total: number): number[] {
  const whole = weights.reduce((sum, weight) => sum + weight, 0);
  let before = 0;
  return weights.map(weight => {
    const start = Math.round((before / whole) * total);
    before += weight;
    return Math.round((before / whole) * total) - start;
  });
}

/** Fits one clip to the screen. A clip without a picture leaves the screen as the page draws it. */
function pieceArgs(plan: VideoPlan, screen: Box, clip: Clip): string[] {
  const { page, pages, folder } = plan;
  const size = pixels(screen.width, screen.height);
  const [file, stream, fit] =
    clip.pictureStream === undefined
      ? [
          `${folder}/${pages[0].name}`,
          0,
          `scale=${pixels(page.width, page.height)}:${COLOURS},crop=${size}:${pixels(screen.x, screen.y)}`,
        ]
      : [
          clip.file,
          clip.pictureStream,
          `scale=iw*sar:ih,scale=${size}:force_original_aspect_ratio=decrease:force_divisible_by=2:${COLOURS},format=yuv420p,pad=${size}:-1:-1`,
        ];
  return [
    ...input(file),
    ...['-map', `0:${stream}`, '-vf'],
    `fps=${MOVING.rate}:start_time=0,${fit},setsar=1,format=yuv420p,${HOLD_LAST_FRAME}`,
    ...['-c:v', 'mpeg4', '-q:v', '2'],
  ];
}

/** The clips' sound, end to end, each padded with silence to its clip's length. */
function soundOf(
  clips: Clip[],
  firstInput: number,
): { inputs: string[]; filters: string[]; args: string[] } {
  const heard = clips.filter(clip => clip.sound);
  const inputs = heard.flatMap(clip => input(clip.file));
  const [{ sound: only, durationMs }] = clips;
  if (
    clips.length === 1 &&
    only?.codec === 'aac' &&
    Math.abs(only.durationMs - durationMs) <= SAME_LENGTH_MS
  ) {
    const args = ['-map', `${firstInput}:${only.stream}`, '-c:a', 'copy'];
    return { inputs, filters: [], args };
  }
  const each = clips.map((clip, index) => {
    const { sound } = clip;
    // ffmpeg's own way from mono to stereo is 3 dB quieter.
    const spread = sound?.channels === 1 ? 'pan=stereo|c0=c0|c1=c0,' : '';
    const source = sound
      ? `[${firstInput + heard.indexOf(clip)}:${sound.stream}]${spread}aresample=48000:async=1:first_pts=0,apad`
      : 'anullsrc=r=48000';
    return `${source},aformat=sample_fmts=fltp:channel_layouts=stereo,atrim=end=${seconds(clip.durationMs)}[a${index}]`;
  });
  const all = clips.map((_clip, index) => `[a${index}]`).join('');
  return {
    inputs,
    filters: [...each, `${all}concat=n=${clips.length}:v=0:a=1[sound]`],
    args: ['-map', '[sound]', '-c:a', 'aac', '-b:a', '192k'],
  };
}

export function videoCommands(plan: VideoPlan): VideoCommands {
  const { folder, pages, page, screen, clips } = plan;
  const durationMs = lengthOf(clips);
  const { rate, bits } = screen ? MOVING : STILL;
  const frames = Math.max(1, Math.round((durationMs / 1000) * rate));
  const listed = (name: string): string[] => [
    ...['-f', 'concat'],
    ...input(`${folder}/${name}`),
  ];

  // The concat demuxer ignores the last entry's duration, so the last page is listed twice.
  const shown = shares(
    pages.map(({ weight }) => weight),
    durationMs,
  );
  const lists: VideoCommands['lists'] = {
    'pages.txt': listOf([
      ...pages.flatMap(({ name }, index) => [
        `file ${name}`,
        `duration ${seconds(Math.max(1, shown[index]))}`,
      ]),
      `file ${pages[pages.length - 1].name}`,
    ]),
  };
  const inputs = listed('pages.txt');
  let picture = `[0:v]scale=${pixels(page.width, page.height)}:flags=lanczos:${COLOURS},setsar=1,format=yuv420p,fps=${rate},${HOLD_LAST_FRAME},trim=end_frame=${frames}`;

  // Clips are shrunk one at a time: a single graph would hold a full-size decoder open for each.
  const runs: VideoCommands['runs'] = [];
  if (screen) {
    const counts = shares(
      clips.map(clip => clip.durationMs),
      frames,
    );
    const names = clips.flatMap((clip, index) => {
      if (counts[index] === 0) return [];
      const name = `piece-${index}.mp4`;
      runs.push({
        durationMs: clip.durationMs,
        args: [
          ...EVERY_RUN,
          ...pieceArgs(plan, screen, clip),
          ...['-frames:v', String(counts[index]), ...NO_TAGS],
          `${folder}/${name}`,
        ],
      });
      return `file ${name}`;
    });
    lists['pieces.txt'] = listOf(names);
    inputs.push(...listed('pieces.txt'));
    picture += `[pages];[1:v]setpts=N/${rate}/TB[film];[pages][film]overlay=${pixels(screen.x, screen.y)}`;
  }

  const sound = soundOf(clips, screen ? 2 : 1);
  runs.push({
    durationMs,
    args: [
      ...EVERY_RUN,
      ...inputs,
      ...sound.inputs,
      '-filter_complex',
      [`${picture}[picture]`, ...sound.filters].join(';'),
      ...['-map', '[picture]', ...plan.encoder, '-b:v', bits],
      ...['-r', String(rate), '-g', String(rate * 5), '-pix_fmt', 'yuv420p'],
      ...['-colorspace', 'bt709', '-color_primaries', 'bt709'],
      ...['-color_trc', 'bt709', ...sound.args, ...NO_TAGS],
      ...['-movflags', '+faststart', `${folder}/${plan.output}`],
    ],
  });
  return { lists, runs };
}

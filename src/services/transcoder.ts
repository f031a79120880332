// ffmpeg and ffprobe on the phone, through ffmpeg-kit.
import {
  FFmpegKit,
  FFmpegKitConfig,
  FFprobeKit,
  LogRedirectionStrategy,
  ReturnCode,
  type FFmpegSession,
} from 'ffmpeg-kit-react-native';
import { z } from 'zod';
import type { Transcoder } from '../types/rendering';
import { absolutePath } from './paths';

const duration = z.coerce.number().positive();
const report = z.object({
  format: z.object({ duration }),
  streams: z.array(
    z.object({
      index: z.int(),
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      channels: z.int().default(0),
      duration: duration.catch(0),
      disposition: z.object({ attached_pic: z.int() }),
    }),
  ),
});
const ASKED =
  'format=duration:stream=index,codec_type,codec_name,channels,duration:stream_disposition=attached_pic';

/** ffmpeg's log lists a clip's tags, its location among them. */
const printNothing = (): void =>
  FFmpegKitConfig.setLogRedirectionStrategy(
    LogRedirectionStrategy.NEVER_PRINT_LOGS,
  );

export const transcoder: Transcoder = {
  encoder: ['-c:v', 'h264_videotoolbox', '-allow_sw', '1'],
  locate: absolutePath,

  async inspect(path) {
    printNothing();
    const session = await FFprobeKit.executeWithArguments([
      ...['-v', 'quiet', '-protocol_whitelist', 'file'],
      ...['-show_entries', ASKED, '-of', 'json', absolutePath(path)],
    ]);
    if (!ReturnCode.isSuccess(await session.getReturnCode())) return undefined;
    const { data } = report.safeParse(JSON.parse(await session.getOutput()));
    // A stream without a codec name, such as spatial audio, is one that ffmpeg cannot decode.
    const [sound, picture] = ['audio', 'video'].map(type =>
      data?.streams.find(
        stream =>
          stream.codec_type === type &&
          stream.codec_name &&
          !stream.disposition.attached_pic,
      ),
    );
    if (!data || !(sound || picture)) return undefined;
    return {
      durationMs: data.format.duration * 1000,
      pictureStream: picture?.index,
      sound: sound && {
        stream: sound.index,
        codec: String(sound.codec_name),
        channels: sound.channels,
        durationMs: sound.duration * 1000,
      },
    };
  },

  async run(args, onTime, signal) {
    printNothing();
    const stop = (): Promise<void> => FFmpegKit.cancel();
    signal.addEventListener('abort', stop);
    try {
      const ended = await new Promise<FFmpegSession>((done, fail) => {
        FFmpegKit.executeWithArgumentsAsync(args, done, undefined, progress => {
          // A cancel that came before the session began was lost.
          if (signal.aborted) void stop();
          else onTime(progress.getTime());
        }).catch(fail);
      });
      if (!ReturnCode.isSuccess(await ended.getReturnCode()))
        throw new Error('ffmpeg did not finish');
    } finally {
      signal.removeEventListener('abort', stop);
    }
  },
};

// One export, from laid-out pages to the share sheet. Whatever happens, its folder is removed.
import { format } from 'date-fns/format';
import type { Attachment } from '../types/model';
import type { Transcoder } from '../types/rendering';
import type { Services } from '../types/services';
import { DiskFullError, SCRATCH } from '../types/storage';
import { newId } from '../utils/ids';
import { Foreground } from './foreground';
import type { Keepsake } from './keepsake';
import { startPdf } from './pdf';
import {
  ExportError,
  isClip,
  judgeLength,
  lengthOf,
  MOST_PAGES,
  videoBar,
} from './refusals';
import type { Output } from './styles';
import { videoCommands, weightOf, type Clip } from './videoCommands';

/** Bytes cross to the file system as text, so a large PDF goes in parts. */
const WRITE_BYTES = 4 * 1024 * 1024;
/** ffmpeg does not say why it stopped. With less than this left, the disk is the cause. */
const NEARLY_FULL = 50 * 1024 * 1024;
/** How much of the progress bar the pages take. */
const DRAWING_SHARE = { images: 1, pdf: 0.95, video: 0.2 };

export interface Order {
  keepsake: Keepsake;
  output: Output;
  signal: AbortSignal;
  pathOf(attachment: Attachment): string;
  /** Mounts the page with this index and resolves with its JPEG. */
  draw(index: number): Promise<Uint8Array>;
  /** Whether to go on with a video this long. */
  allowLong(durationMs: number): Promise<boolean>;
  onProgress(fraction: number): void;
}

type Tools = Pick<Services, 'files' | 'lifecycle' | 'rendering' | 'sharing'>;

class Job {
  readonly folder = `${SCRATCH}/export-${newId()}`;
  readonly foreground: Foreground;
  /** A file's name holds none of the idea's words. */
  private readonly stem: string;

  constructor(
    private readonly order: Order,
    private readonly tools: Tools,
  ) {
    this.foreground = new Foreground(tools.lifecycle, order.signal);
    this.stem = `Idea-${format(order.keepsake.manuscript.createdAt, 'yyyy-MM-dd-HHmm')}`;
  }

  /** Resolves with the names of the files to share. */
  async make(): Promise<string[]> {
    const { keepsake, output, pathOf } = this.order;
    if (keepsake.leaves.length > MOST_PAGES)
      throw new ExportError('tooManyPages');
    for (const item of keepsake.manuscript.attachments) {
      const needed =
        item.kind === 'photo' || (output === 'video' && isClip(item));
      if (needed && (await this.tools.files.size(pathOf(item))) === undefined)
        throw new ExportError('missing', item);
    }
    return this[output]();
  }

  private write(name: string, contents: string | Uint8Array): Promise<void> {
    return this.tools.files.write(`${this.folder}/${name}`, contents);
  }

  private async eachPage(
    take: (jpeg: Uint8Array, index: number) => Promise<void>,
  ): Promise<void> {
    const { keepsake, output, draw, onProgress } = this.order;
    const count = keepsake.leaves.length;
    for (let index = 0; index < count; index++) {
      await take(await this.foreground.unbroken(() => draw(index)), index);
      onProgress(((index + 1) / count) * DRAWING_SHARE[output]);
    }
  }

  private async images(): Promise<string[]> {
    const digits = String(this.order.keepsake.leaves.length).length;
    const names: string[] = [];
    await this.eachPage((jpeg, index) => {
      names.push(`${this.stem}-${String(index + 1).padStart(digits, '0')}.jpg`);
      return this.write(names[index], jpeg);
    });
    return names;
  }

  private async pdf(): Promise<string[]> {
    const { leaves } = this.order.keepsake;
    const binder = await startPdf();
    await this.eachPage((jpeg, index) => binder.add(jpeg, leaves[index]));
    const bytes = await binder.finish();
    const name = `${this.stem}.pdf`;
    await this.write(name, bytes.subarray(0, WRITE_BYTES));
    for (let at = WRITE_BYTES; at < bytes.length; at += WRITE_BYTES) {
      await this.foreground.ready();
      await this.tools.files.append(
        `${this.folder}/${name}`,
        bytes.subarray(at, at + WRITE_BYTES),
      );
    }
    return [name];
  }

  /** The files' own lengths count, since an imported clip's record may have none. */
  private async clips(transcoder: Transcoder): Promise<Clip[]> {
    const { keepsake, pathOf, allowLong } = this.order;
    const clips: Clip[] = [];
    for (const item of keepsake.manuscript.attachments.filter(isClip)) {
      await this.foreground.ready();
      const facts = await transcoder.inspect(pathOf(item));
      if (!facts) throw new ExportError('unreadable', item);
      clips.push({ ...facts, file: transcoder.locate(pathOf(item)) });
    }
    const verdict = judgeLength(lengthOf(clips));
    if (verdict === 'tooLong') throw new ExportError(verdict);
    if (verdict === 'long' && !(await allowLong(lengthOf(clips))))
      throw new ExportError('cancelled');
    return clips;
  }

  private async video(): Promise<string[]> {
    const { keepsake, signal, onProgress } = this.order;
    const { leaves, screen, setup, manuscript } = keepsake;
    const { transcoder } = this.tools.rendering;
    const bar = videoBar(setup.style, manuscript.attachments);
    if (bar || !transcoder) throw new ExportError(bar ?? 'needsPhone');
    const clips = await this.clips(transcoder);
    const output = `${this.stem}.mp4`;
    const { lists, runs } = videoCommands({
      folder: transcoder.locate(this.folder),
      pages: (await this.images()).map((name, index) => ({
        name,
        weight: weightOf(leaves[index]),
      })),
      page: leaves[0],
      screen,
      clips,
      encoder: transcoder.encoder,
      output,
    });
    for (const [name, text] of Object.entries(lists))
      await this.write(name, text);

    const perMs = (1 - DRAWING_SHARE.video) / lengthOf(runs);
    let doneMs = 0;
    for (const { args, durationMs } of runs) {
      const onTime = (ms: number): void =>
        onProgress(
          DRAWING_SHARE.video +
            (doneMs + Math.max(0, Math.min(ms, durationMs))) * perMs,
        );
      await this.foreground.unbroken(() =>
        transcoder.run(args, onTime, signal),
      );
      doneMs += durationMs;
    }
    // ffmpeg can report success after failing to write the end of its file.
    if (!(await transcoder.inspect(`${this.folder}/${output}`)))
      throw new Error('The video is incomplete');
    return [output];
  }
}

/** Resolves once the share sheet has closed, or with the reason that it never opened. */
export async function runExport(
  order: Order,
  tools: Tools,
): Promise<ExportError | undefined> {
  const { files, rendering, sharing } = tools;
  const job = new Job(order, tools);
  try {
    rendering.stayAwake?.(true);
    const names = await job.make().finally(() => rendering.stayAwake?.(false));
    await job.foreground.ready();
    order.onProgress(1);
    await sharing.share(names.map(name => `${job.folder}/${name}`));
    return undefined;
  } catch (error) {
    if (order.signal.aborted) return new ExportError('cancelled');
    if (error instanceof ExportError) return error;
    const full =
      error instanceof DiskFullError ||
      (await files.freeSpace().catch(() => Infinity)) < NEARLY_FULL;
    return new ExportError(full ? 'diskFull' : 'failed');
  } finally {
    job.foreground.close();
    // What cannot be removed now goes when the scratch folder is emptied at launch.
    await files.remove(job.folder).catch(() => undefined);
  }
}

// Attachments' files, up and down in resumable chunks, in a queue that never holds up text.
import type { Attachment } from '../types/model';
import { DiskFullError, type Files } from '../types/storage';
import { BackendError } from '../types/sync';
import { CHUNK_BYTES } from '../types/syncWire';
import { hasFile, isDropped, noteArrival } from './handover';
import type { Host } from './host';
import type { Line } from './line';
import { fileIdOf } from './wire';

/** Outside the media folder and the scratch folder, so that a download outlives a relaunch. */
export const PARTIAL_DOWNLOADS = 'sync';
/** Downloads leave this much free, so that they never stop a word from being saved. */
const SPARE_BYTES = 50 * 1024 * 1024;

export interface Outcome {
  /** The first thing that went wrong. */
  error?: unknown;
  uploaded: boolean;
}

export class Transfers {
  private readonly queue = new Set<string>();
  /** Records whose file is neither here nor on the server. Any news replaces the record. */
  private readonly awaited = new WeakSet<Attachment>();
  /** Fully uploaded, which the next pull will confirm. */
  private readonly uploaded = new WeakSet<Attachment>();
  /** Files that were on the line when it failed. They go last, in case they were the cause. */
  private readonly suspects = new Set<string>();

  constructor(
    private readonly host: Host,
    private readonly files: Files,
  ) {}

  get isEmpty(): boolean {
    return this.queue.size === 0;
  }

  add(ids: Iterable<string>): void {
    for (const id of ids) {
      const item = this.host.attachment(id);
      if (item && !this.awaited.has(item)) this.queue.add(id);
    }
    for (const id of this.suspects) {
      if (this.queue.delete(id)) this.queue.add(id);
    }
  }

  /** Empties the queue. A file that fails is left for the next time, and the rest go on. */
  async run(line: Line): Promise<Outcome> {
    const outcome: Outcome = { uploaded: false };
    /** Uploads of this size or more would be refused. */
    let ceiling = Infinity;
    for (const id of this.queue) {
      this.queue.delete(id);
      const item = this.wanted(id);
      if (!item) continue;
      try {
        if (await this.transfer(line, item, item.bytes < ceiling)) {
          outcome.uploaded = true;
          // A round may have queued it again meanwhile.
          this.queue.delete(id);
        }
        this.suspects.delete(id);
      } catch (error) {
        const reason = error instanceof BackendError && error.reason;
        // The server lacks the record or has freed the file. A push or a pull will settle it.
        if (reason !== 'missing') outcome.error ??= error;
        if (reason === 'notPro') ceiling = 0;
        if (reason === 'full' || reason === 'tooLarge') ceiling = item.bytes;
        if (reason === 'unreachable' || reason === 'tooFast') {
          this.queue.clear();
          this.suspects.delete(id);
          this.suspects.add(id);
          return { ...outcome, error };
        }
      }
    }
    await this.files.remove(PARTIAL_DOWNLOADS).catch(() => {});
    return outcome;
  }

  private wanted(id: string): Attachment | undefined {
    const item = this.host.attachment(id);
    if (!item || item.deleted || item.syncState === 'synced') return undefined;
    return isDropped(this.host, item) ? undefined : item;
  }

  /** Resolves with whether it finished an upload. */
  private async transfer(
    line: Line,
    item: Attachment,
    mayUpload: boolean,
  ): Promise<boolean> {
    const here = await hasFile(this.host, this.files, item);
    if (item.revision !== undefined) {
      if (here || (await this.download(line, item)))
        await noteArrival(this.host, this.files, item);
    } else if (!here) {
      this.awaited.add(item);
    } else if (mayUpload && this.host.idea(item.ideaId)?.revision) {
      return this.upload(line, item);
    }
    return false;
  }

  /** The reply to the first chunk says where an earlier try stopped. */
  private async upload(line: Line, item: Attachment): Promise<boolean> {
    const path = this.host.pathOf(item);
    for (let offset = 0; offset < item.bytes;) {
      if (!this.wanted(item.id)) return false;
      const length = Math.min(CHUNK_BYTES, item.bytes - offset);
      const chunk = await this.files.readBytes(path, { offset, length });
      const received = await line.upload(fileIdOf(item), offset, chunk);
      if (received === offset) throw new Error('The upload made no progress');
      offset = received;
    }
    const first = !this.uploaded.has(item);
    this.uploaded.add(item);
    return first;
  }

  private async download(line: Line, item: Attachment): Promise<boolean> {
    const { files } = this;
    const partial = `${PARTIAL_DOWNLOADS}/${item.id}`;
    let offset = (await files.size(partial)) ?? 0;
    if ((await files.freeSpace()) < item.bytes - offset + SPARE_BYTES)
      throw new DiskFullError();
    if (offset === 0) await files.write(partial, new Uint8Array());
    while (offset < item.bytes) {
      if (!this.wanted(item.id)) return false;
      const chunk = await line.download(fileIdOf(item), offset);
      if (chunk.length === 0) break;
      await files.append(partial, chunk);
      offset += chunk.length;
    }
    if (offset !== item.bytes) throw new Error('The file has another size');
    await files.move(partial, this.host.pathOf(item));
    return true;
  }
}

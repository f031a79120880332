// Pulling and pushing ideas and cabinets.
import type { Change } from '../journal/format';
import type { Cabinet, Idea } from '../types/model';
import {
  BATCH_CHARACTERS,
  MAX_BATCH_RECORDS,
  MAX_RECORD_CHARACTERS,
  recordKey,
  type Pushed,
  type Receipt,
  type RecordKey,
} from '../types/syncWire';
import { inChunks } from '../utils/chunks';
import { newId } from '../utils/ids';
import { Amendment } from './amendment';
import type { Backlog } from './backlog';
import type { Host } from './host';
import { bookmarkEntries, type Bookmark } from './bookmark';
import type { Line } from './line';
import { mergeRow } from './merge';
import { isIdea, liveAttachments, recordAt, toWire } from './wire';

/** Past this many unanswered versions of a record, the cost is at worst a needless conflict copy. */
const REMEMBERED_SENDS = 8;

export class Exchange {
  constructor(
    private readonly host: Host,
    private readonly backlog: Backlog,
    public bookmark: Bookmark,
  ) {}

  /** Pulls until nothing is left, and resolves with whether anything came. */
  async pull(line: Line): Promise<boolean> {
    let any = false;
    for (;;) {
      const page = await line.pull(this.bookmark.cursor);
      const { epoch, cursor, sent } = this.bookmark;
      if ((epoch && page.epoch !== epoch) || page.cursor < cursor) {
        await this.startOver();
        continue;
      }
      if (page.rows.length > 0) {
        any = true;
        // Nothing is awaited from here to the commit, so no keystroke can fall between them.
        const beingWritten = this.host.flush();
        const amendment = new Amendment(this.host, page.files);
        const copyMark = this.host.copyMark();
        for (const row of page.rows) {
          const key = recordKey(row.record);
          const base = recordAt(amendment, key)?.revision;
          mergeRow(amendment, row, {
            sent: sent[key] ?? [],
            beingWritten: beingWritten.includes(row.record.id),
            copyMark,
          });
          if (base !== row.revision) delete sent[key];
        }
        Object.assign(this.bookmark, {
          epoch: page.epoch,
          cursor: page.cursor,
        });
        await this.save(amendment.change());
      }
      if (!page.more) return any;
    }
  }

  /** Pushes what is waiting now, and resolves with whether a record was too large to send. */
  async push(line: Line): Promise<boolean> {
    let batch: Pushed[] = [];
    let characters = 0;
    let tooLarge = false;
    for (const key of this.copiesFirst()) {
      const local = recordAt(this.host, key) as Idea | Cabinet;
      const record = toWire(this.host, local);
      const { length } = JSON.stringify(record);
      if (length > MAX_RECORD_CHARACTERS) {
        tooLarge = true;
        continue;
      }
      batch.push({ base: local.revision, tag: this.tag(key, local), record });
      characters += length;
      if (batch.length < MAX_BATCH_RECORDS && characters < BATCH_CHARACTERS)
        continue;
      await this.send(line, batch);
      batch = [];
      characters = 0;
    }
    if (batch.length > 0) await this.send(line, batch);
    return tooLarge;
  }

  /** Makes every record new to the server, as after a restore. Cut short, it is simply done again. */
  async startOver(identity = this.bookmark.identity): Promise<void> {
    const renewed = async <Row extends { id: string; revision?: number }>(
      rows: Row[],
      current: (id: string) => Row | undefined,
      change: (rows: Row[]) => Change,
    ): Promise<void> => {
      const known = rows.filter(({ revision }) => revision !== undefined);
      for (const chunk of inChunks(known, MAX_BATCH_RECORDS)) {
        const fresh = chunk.map(({ id }) => ({
          ...(current(id) as Row),
          revision: undefined,
          syncState: 'pending',
        }));
        await this.host.commit(change(fresh));
      }
    };
    const { host } = this;
    const all = host.everything();
    await renewed(all.attachments, host.attachment, attachments => ({
      attachments,
    }));
    await renewed(all.ideas, host.idea, ideas => ({ ideas }));
    await renewed(all.cabinets, host.cabinet, cabinets => ({ cabinets }));
    this.bookmark = { identity, cursor: 0, sent: {}, damaged: host.damaged() };
    await this.save();
  }

  /** A conflict copy goes before the winner, whose push could free the files that the copy needs. */
  private copiesFirst(): RecordKey[] {
    const turns: RecordKey[][] = [[], [], []];
    for (const key of this.backlog.records) {
      const record = recordAt(this.host, key) as Idea | Cabinet;
      const shares =
        isIdea(record) &&
        liveAttachments(this.host, record).some(({ fileId }) => fileId);
      turns[record.revision === undefined ? 0 : shares ? 1 : 2].push(key);
    }
    return turns.flat();
  }

  /** A version keeps its tag however often it is sent. */
  private tag(key: RecordKey, { updatedAt }: Idea | Cabinet): string {
    const earlier = this.bookmark.sent[key] ?? [];
    const same = earlier.find(sent => sent.updatedAt === updatedAt);
    if (same) return same.tag;
    const tag = newId().slice(-12);
    this.bookmark.sent[key] = [...earlier, { tag, updatedAt }].slice(
      -REMEMBERED_SENDS,
    );
    return tag;
  }

  private async send(line: Line, batch: Pushed[]): Promise<void> {
    await this.save();
    await this.acknowledge(batch, await line.push(batch));
  }

  private acknowledge(batch: Pushed[], receipt: Receipt): Promise<void> {
    const amendment = new Amendment(this.host, receipt.files);
    batch.forEach(({ record }, index) => {
      const key = recordKey(record);
      const local = recordAt(this.host, key) as Idea | Cabinet;
      amendment.keep(local, record, {
        revision: receipt.revisions[index],
        syncState: local.updatedAt === record.updatedAt ? 'synced' : 'pending',
      });
      delete this.bookmark.sent[key];
    });
    this.bookmark.epoch ??= receipt.epoch;
    // With nothing in between, there is no need to pull back what was just pushed.
    if (receipt.from === this.bookmark.cursor)
      this.bookmark.cursor = receipt.cursor;
    return this.save(amendment.change());
  }

  private save(change: Change = {}): Promise<void> {
    return this.host.commit({
      ...change,
      entries: bookmarkEntries(this.bookmark),
    });
  }
}

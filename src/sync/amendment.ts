// The records that one reply from the server changes, gathered into a single commit.
import type { Change } from '../journal/format';
import type { Attachment, Cabinet, Idea } from '../types/model';
import {
  attachmentsIn,
  type WireAttachment,
  type WireRecord,
} from '../types/syncWire';
import type { JournalView } from './host';
import { fileIdOf, isIdea, liveAttachments } from './wire';

type Standing = Pick<Idea, 'syncState' | 'revision'>;

/** An attachment's `revision` says only that the server holds its whole file. */
const ON_SERVER = 1;
/** Fills the fields that a cabinet's tombstone does not carry. */
const NO_LOOK = { name: '', colour: '#000000', icon: '', sortIndex: 0 };

export class Amendment implements JournalView {
  private readonly ideas = new Map<string, Idea>();
  private readonly cabinets = new Map<string, Cabinet>();
  private readonly attachments = new Map<string, Attachment>();
  private readonly serverFiles: ReadonlySet<string>;

  constructor(
    private readonly journal: JournalView,
    serverFiles: string[],
  ) {
    this.serverFiles = new Set(serverFiles);
  }

  idea(id: string): Idea | undefined {
    return this.ideas.get(id) ?? this.journal.idea(id);
  }

  cabinet(id: string): Cabinet | undefined {
    return this.cabinets.get(id) ?? this.journal.cabinet(id);
  }

  attachment(id: string): Attachment | undefined {
    return this.attachments.get(id) ?? this.journal.attachment(id);
  }

  /** This device's version stays, and stands as given against `server`'s. */
  keep(record: Idea | Cabinet, server: WireRecord, standing: Standing): void {
    if (!isIdea(record)) {
      this.cabinets.set(record.id, { ...record, ...standing });
      return;
    }
    this.ideas.set(record.id, { ...record, ...standing });
    liveAttachments(this, record).forEach(item => this.noteFile(item));
    // One that the idea lists but has no record of was damaged in storage.
    for (const item of attachmentsIn(server)) {
      if (record.attachmentIds.includes(item.id) && !this.attachment(item.id))
        this.place(item, record);
    }
  }

  /** The wire's version replaces this device's. */
  take(record: WireRecord, standing: Standing): void {
    const { id, updatedAt, deleted } = record;
    const createdAt = record.deleted ? updatedAt : record.createdAt;
    const common = { id, updatedAt, createdAt, deleted, ...standing };
    if (record.kind === 'cabinet') {
      const { name, colour, icon, sortIndex } = record.deleted
        ? NO_LOOK
        : record;
      this.cabinets.set(id, { ...common, name, colour, icon, sortIndex });
      return;
    }

    const live = record.deleted ? undefined : record;
    const before = this.idea(id);
    const idea: Idea = {
      ...common,
      title: live?.title,
      body: live?.body ?? '',
      cabinetId: live?.cabinetId,
      favourite: live?.favourite ?? false,
      archived: live?.archived ?? false,
      attachmentIds: attachmentsIn(record).map(item => item.id),
    };
    this.ideas.set(id, idea);
    attachmentsIn(record).forEach(item => this.place(item, idea));
    // What this version drops is not deleted yet: a conflict copy on a later page may need its file.
    for (const item of before ? liveAttachments(this, before) : []) {
      if (!idea.attachmentIds.includes(item.id))
        this.attachments.set(item.id, { ...item, syncState: 'pending' });
    }
  }

  change(): Change {
    const ideas = [...this.ideas.values()];
    return {
      ideas,
      cabinets: [...this.cabinets.values()],
      attachments: [...this.attachments.values()],
      removed: {
        sightings: ideas.filter(idea => idea.deleted).map(idea => idea.id),
      },
    };
  }

  private place(
    { extension, fileId, ...fields }: WireAttachment,
    idea: Idea,
  ): void {
    const old = this.attachment(fields.id);
    if (old && !old.deleted && old.order === fields.order)
      return this.noteFile(old);
    const item: Attachment = {
      ...fields,
      fileId: fileId === fields.id ? undefined : fileId,
      ideaId: idea.id,
      localPath: old?.localPath ?? `${idea.id}/${fields.id}${extension}`,
      updatedAt: idea.updatedAt,
      deleted: false,
      syncState: 'pending',
    };
    this.attachments.set(item.id, item);
    this.noteFile(item);
  }

  /** An attachment is pending until its file is both here and on the server. */
  private noteFile(item: Attachment): void {
    const onServer = this.serverFiles.has(fileIdOf(item));
    if (onServer === (item.revision !== undefined)) return;
    this.attachments.set(item.id, {
      ...item,
      revision: onServer ? ON_SERVER : undefined,
      syncState: 'pending',
    });
  }
}

// Between the journal's records and the wire's.
import type { Attachment, Cabinet, Idea } from '../types/model';
import type {
  RecordKey,
  RecordKind,
  WireAttachment,
  WireRecord,
} from '../types/syncWire';
import type { JournalView } from './host';

export const fileIdOf = ({ id, fileId }: Attachment): string => fileId ?? id;

export function recordAt(
  journal: JournalView,
  key: RecordKey,
): Idea | Cabinet | undefined {
  const [kind, id] = key.split(':') as [RecordKind, string];
  return journal[kind](id);
}

export const isIdea = (record: Idea | Cabinet): record is Idea =>
  'body' in record;

export const liveAttachments = (
  journal: JournalView,
  { attachmentIds }: Idea,
): Attachment[] =>
  attachmentIds.flatMap(id => {
    const item = journal.attachment(id);
    return item && !item.deleted ? item : [];
  });

const attachmentToWire = (item: Attachment): WireAttachment => ({
  id: item.id,
  fileId: fileIdOf(item),
  extension: /\.\w+$/.exec(item.localPath)?.[0] ?? '',
  kind: item.kind,
  name: item.name,
  mime: item.mime,
  bytes: item.bytes,
  durationMs: item.durationMs,
  width: item.width,
  height: item.height,
  order: item.order,
});

export function toWire(
  journal: JournalView,
  record: Idea | Cabinet,
): WireRecord {
  const { id, updatedAt, createdAt, deleted } = record;
  if (deleted)
    return {
      kind: isIdea(record) ? 'idea' : 'cabinet',
      id,
      updatedAt,
      deleted,
    };
  const common = { id, updatedAt, createdAt, deleted };
  if (!isIdea(record)) {
    const { name, colour, icon, sortIndex } = record;
    return { kind: 'cabinet', ...common, name, colour, icon, sortIndex };
  }
  const { title, body, cabinetId, favourite, archived } = record;
  return {
    kind: 'idea',
    ...common,
    title,
    body,
    cabinetId,
    favourite,
    archived,
    attachments: liveAttachments(journal, record).map(attachmentToWire),
  };
}

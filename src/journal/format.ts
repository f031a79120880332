// The stored format: one JSON record a key. docs/storage.md describes it.
import { z } from 'zod';
import {
  attachmentSchema,
  cabinetSchema,
  ideaSchema,
  idSchema,
  presetSchema,
  reviewProgressSchema,
  reviewSessionSchema,
  settingsSchema,
  sightingSchema,
  type Attachment,
  type Settings,
} from '../types/model';

export const FORMAT_VERSION = 1;
export const FORMAT_KEY = 'format';
/** A record that could not be read is kept, byte for byte, under this prefix. */
export const DAMAGED_PREFIX = 'damaged:';

/** In the order they load: an idea is never in memory before what it refers to. */
const COLLECTIONS = {
  cabinets: { prefix: 'cabinet:', schema: cabinetSchema },
  presets: { prefix: 'preset:', schema: presetSchema },
  attachments: { prefix: 'attachment:', schema: attachmentSchema },
  ideas: { prefix: 'idea:', schema: ideaSchema },
  sightings: { prefix: 'seen:', schema: sightingSchema },
};

/** Each is stored under its own name. */
const SINGLES = {
  settings: settingsSchema,
  recent: z.array(idSchema),
  reviewSession: reviewSessionSchema,
  reviewProgress: reviewProgressSchema,
};

export type Collection = keyof typeof COLLECTIONS;
export type RecordOf<Name extends Collection> = z.infer<
  (typeof COLLECTIONS)[Name]['schema']
>;
type Single = keyof typeof SINGLES;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as Collection[];
const SINGLE_NAMES = Object.keys(SINGLES) as Single[];

export type Records = { [Name in Collection]?: RecordOf<Name>[] } & {
  [Name in Single]?: z.infer<(typeof SINGLES)[Name]>;
};

/** What is written in one transaction. */
export interface Change extends Records {
  /** Records that leave no tombstone. They are removed just after the transaction. */
  removed?: { [Name in Collection]?: string[] };
  /** Entries that an engine keeps beside the records; null removes one. */
  entries?: Entries;
}

export type Entries = Record<string, string | null>;

export const DEFAULT_SETTINGS: Settings = {
  homeLine: '',
  syncEnabled: false,
  language: 'system',
};

export const databaseNameOf = (journalId: string): string =>
  `journal-${journalId}`;
export const mediaFolderOf = (journalId: string): string =>
  `media/${journalId}`;
export const keyOf = (collection: Collection, id: string): string =>
  COLLECTIONS[collection].prefix + id;
export const isKeyIn = (collection: Collection, key: string): boolean =>
  key.startsWith(COLLECTIONS[collection].prefix);

/** An attachment's `localPath`. Only the extension of the user's file name goes into it. */
export function localPathOf({
  ideaId,
  id,
  name,
}: Pick<Attachment, 'ideaId' | 'id' | 'name'>): string {
  return `${ideaId}/${id}${/\.\w{1,16}$/.exec(name)?.[0].toLowerCase() ?? ''}`;
}

export function encodeChange(change: Change): Entries {
  const entries: Entries = { ...change.entries };
  for (const name of COLLECTION_NAMES) {
    change[name]?.forEach(
      record => (entries[keyOf(name, record.id)] = JSON.stringify(record)),
    );
    change.removed?.[name]?.forEach(id => (entries[keyOf(name, id)] = null));
  }
  for (const name of SINGLE_NAMES) {
    if (change[name]) entries[name] = JSON.stringify(change[name]);
  }
  return entries;
}

/** Undefined where the text is not JSON of that shape. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string,
): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function decodeEntries(entries: Entries): {
  records: Records;
  damaged: Record<string, string>;
} {
  const records: Record<string, unknown> = {};
  const damaged: Record<string, string> = {};
  for (const [key, text] of Object.entries(entries)) {
    if (text === null) continue;
    const collection = COLLECTION_NAMES.find(name => isKeyIn(name, key));
    if (collection) {
      const record = parseStored<{ id: string }>(
        COLLECTIONS[collection].schema,
        text,
      );
      if (record && keyOf(collection, record.id) === key)
        ((records[collection] ??= []) as unknown[]).push(record);
      else damaged[key] = text;
    } else if (key in SINGLES) {
      const value = parseStored<unknown>(SINGLES[key as Single], text);
      if (value) records[key] = value;
      else damaged[key] = text;
    }
  }
  return { records, damaged };
}

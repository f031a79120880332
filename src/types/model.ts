// The journal's records. Storage, backups and sync all check outside data against these schemas.
import { z } from 'zod';

/** Ids name files and folders, so they hold nothing that a path could read as syntax. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** One spelling of an instant, so that instants sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });
const count = z.int().nonnegative();

const synced = {
  id: idSchema,
  updatedAt: instantSchema,
  /** A tombstone holds no text. */
  deleted: z.boolean(),
  syncState: z.enum(['local', 'pending', 'synced']),
  /** The server revision that this copy is based on; absent until it has synced. */
  revision: count.optional(),
};

export const ideaSchema = z.object({
  ...synced,
  title: z.string().optional(),
  body: z.string(),
  cabinetId: idSchema.optional(),
  favourite: z.boolean(),
  archived: z.boolean(),
  createdAt: instantSchema,
  attachmentIds: z.array(idSchema),
});

export const attachmentSchema = z.object({
  ...synced,
  ideaId: idSchema,
  kind: z.enum(['photo', 'video', 'audio', 'file']),
  /** `IDEA_ID/FILE`, relative to the journal's media folder. */
  localPath: z.string().regex(/^[\w-]{1,64}\/[\w-]{1,64}(\.\w{1,16})?$/),
  /** Names the file on the sync server when that is not `id`: a conflict copy shares its source's. */
  fileId: idSchema.optional(),
  /** The name that the file came with. */
  name: z.string(),
  mime: z.string(),
  bytes: count,
  durationMs: count.optional(),
  width: count.optional(),
  height: count.optional(),
  /** How many of the body's paragraphs come before it. `attachmentIds` breaks ties. */
  order: count,
});

export const cabinetSchema = z.object({
  ...synced,
  name: z.string(),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
  icon: z.string(),
  createdAt: instantSchema,
  sortIndex: z.int(),
});

export const presetSchema = z.object({
  id: idSchema,
  name: z.string(),
  style: z.enum([
    'letter',
    'receipt',
    'calculator',
    'newspaper',
    'archiveCard',
  ]),
  palette: z.string(),
  layout: z.string(),
  fontSize: z.int().min(12).max(28),
  material: z.string(),
  interleaveImages: z.boolean(),
});

/** When the idea with this id was last met in review. */
export const sightingSchema = z.object({ id: idSchema, at: instantSchema });

const reviewScopeSchema = z.object({
  cabinetIds: z.array(idSchema),
  favouritesOnly: z.boolean(),
  /** Whole local days, as `YYYY-MM-DD`. */
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});

export const reviewSessionSchema = z.object({
  id: idSchema,
  scope: reviewScopeSchema,
  queue: z.array(idSchema),
});

/** Kept apart from the session so that a swipe does not rewrite the queue. */
export const reviewProgressSchema = z.object({
  sessionId: idSchema,
  /** The index in the queue of the next card to consider. */
  position: count,
  /** Cards swiped so far: the position, less those that were skipped. */
  handled: count,
  updatedAt: instantSchema,
});

export const settingsSchema = z.object({
  homeLine: z.string(),
  syncEnabled: z.boolean(),
  lastSyncAt: instantSchema.optional(),
  language: z.enum(['system', 'en', 'zh']),
  dictationLocale: z.string().optional(),
  /** How many damaged records the user has been told about. */
  damageReported: count.optional(),
});

export const entitlementSchema = z.object({
  plan: z.enum(['none', 'monthly', 'yearly', 'lifetime']),
  active: z.boolean(),
  expiresAt: instantSchema.optional(),
  lastCheckedAt: instantSchema,
});

export type Idea = z.infer<typeof ideaSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type MediaKind = Attachment['kind'];
export type Cabinet = z.infer<typeof cabinetSchema>;
export type SyncedRecord = Idea | Attachment | Cabinet;
export type ExportPreset = z.infer<typeof presetSchema>;
export type Sighting = z.infer<typeof sightingSchema>;
export type ReviewScope = z.infer<typeof reviewScopeSchema>;
export type ReviewSession = z.infer<typeof reviewSessionSchema>;
export type ReviewProgress = z.infer<typeof reviewProgressSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;

/** A list of ideas: a built-in one, or a cabinet's. */
export type Shelf =
  'all' | 'favourites' | 'archived' | 'unfiled' | `cabinet:${string}`;

// The backup's JSON file. docs/backup.md describes it.
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { DAMAGED_PREFIX } from '../journal/format';
import {
  attachmentSchema,
  cabinetSchema,
  ideaSchema,
  instantSchema,
  presetSchema,
  reviewProgressSchema,
  reviewSessionSchema,
  sightingSchema,
} from '../types/model';
import { refuse } from './refusal';

export const MANIFEST_NAME = 'journal.json';
export const MEDIA_FOLDER = 'media';
export const BACKUP_FORMAT = 'private-idea-journal-backup';
export const BACKUP_VERSION = 1;

const SYNC_FIELDS = { deleted: true, syncState: true, revision: true } as const;

/** A tool that rewrites JSON may spell an instant another way. Without a zone it would be a guess. */
const instant = instantSchema.or(
  z
    .string()
    .regex(/:\d\d(\.\d+)?(Z|[+-]\d\d(:?\d\d)?)$/)
    .transform(text => parseISO(text).toJSON())
    .pipe(instantSchema),
);
const UPDATED = { updatedAt: instant };
const DATED = { ...UPDATED, createdAt: instant };

/** The records as a backup holds them. */
export const RECORD_SCHEMAS = {
  cabinets: cabinetSchema.omit(SYNC_FIELDS).extend(DATED),
  presets: presetSchema,
  ideas: ideaSchema.omit(SYNC_FIELDS).extend(DATED),
  attachments: attachmentSchema
    .omit({ ...SYNC_FIELDS, fileId: true })
    .extend(UPDATED),
  sightings: sightingSchema.extend({ at: instant }),
};

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  createdAt: instant,
  homeLine: z.string(),
  reviewSession: reviewSessionSchema.optional(),
  reviewProgress: reviewProgressSchema.extend(UPDATED).optional(),
  cabinets: z.array(RECORD_SCHEMAS.cabinets),
  presets: z.array(RECORD_SCHEMAS.presets),
  ideas: z.array(RECORD_SCHEMAS.ideas),
  attachments: z.array(RECORD_SCHEMAS.attachments),
  sightings: z.array(RECORD_SCHEMAS.sightings),
  /** What the media folder holds. An attachment that is not here had already lost its file. */
  files: z.array(attachmentSchema.pick({ localPath: true, bytes: true })),
  damaged: z.array(
    z.object({ key: z.string().startsWith(DAMAGED_PREFIX), text: z.string() }),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;

/** The field that tells each list's items apart. */
const IDENTITIES = {
  cabinets: 'id',
  presets: 'id',
  ideas: 'id',
  attachments: 'id',
  sightings: 'id',
  files: 'localPath',
  damaged: 'key',
} as const;

/** One record a line. U+FFFD is escaped, so that meeting one on reading means bytes were misread. */
export function writeManifest(manifest: Manifest): string {
  const fields = Object.entries(manifest).flatMap(([name, value]) => {
    if (value === undefined) return [];
    return Array.isArray(value) && value.length > 0
      ? `"${name}": [\n${value.map(item => JSON.stringify(item)).join(',\n')}\n]`
      : `"${name}": ${JSON.stringify(value)}`;
  });
  return `{\n${fields.join(',\n')}\n}\n`.replace(/\ufffd/g, '\\ufffd');
}

function parseJson(text: string): unknown {
  if (text.includes('\ufffd')) refuse({ reason: 'notUtf8' });
  try {
    return JSON.parse(text.replace(/^\ufeff/, ''));
  } catch {
    refuse({ reason: 'notJson' });
  }
}

/** A later item would silently replace an earlier one. */
function requireDistinct(manifest: Manifest): void {
  for (const [name, field] of Object.entries(IDENTITIES)) {
    const items: Record<string, unknown>[] =
      manifest[name as keyof typeof IDENTITIES];
    const seen = new Set();
    const index = items.findIndex(
      item => seen.size === seen.add(item[field]).size,
    );
    if (index >= 0)
      refuse({ reason: 'duplicate', place: `${name}[${index}].${field}` });
  }
}

export const leavesItsFolder = (path: string): boolean =>
  /^[\\/]|^[a-z]:[\\/]|(^|[\\/])\.\.([\\/]|$)/i.test(path);

export function readManifest(text: string): Manifest {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) refuse({ reason: 'notBackup' });
  const { version } = header.data;
  if (typeof version === 'number' && version > BACKUP_VERSION)
    refuse({ reason: 'newer', version });

  const parsed = manifestSchema.safeParse(json, { reportInput: true });
  if (!parsed.success) {
    const [{ path, input }] = parsed.error.issues;
    if (path.includes('localPath') && leavesItsFolder(String(input)))
      refuse({ reason: 'unsafePath' });
    refuse({ reason: 'invalid', place: z.core.toDotPath(path) });
  }
  requireDistinct(parsed.data);
  return parsed.data;
}

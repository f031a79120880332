// What the app and the sync server send each other. docs/sync.md describes it.
import { z } from 'zod';
import {
  attachmentSchema,
  cabinetSchema,
  ideaSchema,
  idSchema,
  instantSchema,
} from './model';

/** Records in one push or one page of a pull. */
export const MAX_BATCH_RECORDS = 1000;
/** A batch is closed at this much JSON, so that a slow line carries it inside the time limit. */
export const BATCH_CHARACTERS = 300_000;
/** One record as JSON. A title and a body at their own limits take under half of it. */
export const MAX_RECORD_CHARACTERS = 1_000_000;
export const CHUNK_BYTES = 512 * 1024;
/** How many of a record's latest pushes the server remembers. */
export const REMEMBERED_TAGS = 64;
export const TRANSACTION_HEADER = 'x-app-store-transaction';

const count = z.int().nonnegative();
const head = { id: idSchema, updatedAt: instantSchema };
const LOCAL_FIELDS = { syncState: true, revision: true } as const;

export const tokenSchema = z.string().regex(/^[0-9a-f]{64}$/);
const tagSchema = z.string().regex(/^[\w-]{1,16}$/);

const wireAttachmentSchema = attachmentSchema
  .omit({
    ...LOCAL_FIELDS,
    updatedAt: true,
    deleted: true,
    ideaId: true,
    localPath: true,
  })
  .extend({
    fileId: idSchema,
    extension: z.string().regex(/^(\.\w{1,16})?$/),
  });

/** An idea carries its attachments, so that their places always match its body. */
const wireIdeaSchema = ideaSchema
  .omit({ ...LOCAL_FIELDS, attachmentIds: true })
  .extend({
    kind: z.literal('idea'),
    deleted: z.literal(false),
    attachments: z.array(wireAttachmentSchema),
  });

const wireCabinetSchema = cabinetSchema
  .omit(LOCAL_FIELDS)
  .extend({ kind: z.literal('cabinet'), deleted: z.literal(false) });

const wireRecordSchema = z.discriminatedUnion('deleted', [
  z.object({
    ...head,
    kind: z.enum(['idea', 'cabinet']),
    deleted: z.literal(true),
  }),
  z.discriminatedUnion('kind', [wireIdeaSchema, wireCabinetSchema]),
]);

export type WireAttachment = z.infer<typeof wireAttachmentSchema>;
export type WireIdea = z.infer<typeof wireIdeaSchema>;
export type WireRecord = z.infer<typeof wireRecordSchema>;
export type RecordKind = WireRecord['kind'];
export type RecordKey = `${RecordKind}:${string}`;

export const recordKey = ({
  kind,
  id,
}: Pick<WireRecord, 'kind' | 'id'>): RecordKey => `${kind}:${id}`;

export const attachmentsIn = (record: WireRecord): WireAttachment[] =>
  record.kind === 'idea' && !record.deleted ? record.attachments : [];

const pushedSchema = z.object({
  /** The revision that the change was made on; absent for a record new to the server. */
  base: count.optional(),
  /** Random. It names this version, so that a repeat of it is known. */
  tag: tagSchema,
  record: wireRecordSchema,
});

export const pushSchema = z.object({
  changes: z
    .array(pushedSchema)
    .min(1)
    .max(MAX_BATCH_RECORDS)
    .refine(
      changes =>
        new Set(changes.map(({ record }) => recordKey(record))).size ===
        changes.length,
      'A record is in the batch twice',
    ),
});

export const receiptSchema = z.object({
  epoch: idSchema,
  /** One for each change, in order. */
  revisions: z.array(count),
  /** The account's cursor before the push, and after it. */
  from: count,
  cursor: count,
  /** Which of the batch's files the server holds whole. */
  files: z.array(idSchema),
});

const pulledSchema = z.object({
  revision: count,
  /** Of the latest pushes that wrote it, oldest first. */
  tags: z.array(tagSchema),
  record: wireRecordSchema,
});

export const pageSchema = z.object({
  /** Changes when the server no longer has what it acknowledged. Absent before the first push. */
  epoch: idSchema.optional(),
  rows: z.array(pulledSchema),
  /** Which of the rows' files the server holds whole. */
  files: z.array(idSchema),
  cursor: count,
  more: z.boolean(),
});

export const progressSchema = z.object({ received: count });

export type Pushed = z.infer<typeof pushedSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Pulled = z.infer<typeof pulledSchema>;
export type Page = z.infer<typeof pageSchema>;

/** Why the server refuses a call, and the status that says so. */
export const REFUSALS = {
  malformed: 400,
  anonymous: 401,
  notPro: 403,
  missing: 404,
  stale: 409,
  tooLarge: 413,
  tooFast: 429,
  full: 507,
} as const;

export type Refusal = keyof typeof REFUSALS;

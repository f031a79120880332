// The four calls. Who is calling, and whether they may, is settled before a body is read.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { z } from 'zod';
import { idSchema } from '../../src/types/model';
import {
  CHUNK_BYTES,
  pushSchema,
  tokenSchema,
  TRANSACTION_HEADER,
} from '../../src/types/syncWire';
import type { Blobs } from './blobs';
import { pull, push } from './changes';
import type { Config } from './config';
import type { Rows } from './database';
import { sweepDiscarded } from './fileRows';
import { download, upload, type Place } from './files';
import { provesPro } from './purchases';
import { Refused } from './refused';

/** A full batch and then the largest record, at three bytes a character. */
const PUSH_BYTES = 4 * 1024 * 1024;
const BYTES = 'application/octet-stream';

const whole = z
  .string()
  .regex(/^\d{1,15}$/, 'Expected a whole number')
  .transform(Number);
const pullSchema = z.object({ cursor: whole });
const placeSchema = z.object({ fileId: idSchema, offset: whole });

/** The token's hash, which is all that the server keeps of it. */
export function accountOf({ headers }: FastifyRequest): string {
  const token = tokenSchema.safeParse(
    /^Bearer (.*)$/.exec(headers.authorization ?? '')?.[1],
  );
  if (!token.success)
    throw new Refused('anonymous', 'Send a bearer token of 64 hex digits');
  return createHash('sha256').update(token.data).digest('hex');
}

function checked<Value>(schema: z.ZodType<Value>, given: unknown): Value {
  const { data, error } = schema.safeParse(given);
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new Refused('malformed', `${path.join('.') || 'body'}: ${message}`);
}

const placeOf = (request: FastifyRequest): Place => ({
  ...checked(placeSchema, Object.assign({}, request.query, request.params)),
  account: accountOf(request),
});

export function addCalls(
  api: FastifyInstance,
  db: Rows,
  blobs: Blobs,
  config: Config,
): void {
  async function requirePro({ headers }: FastifyRequest): Promise<void> {
    if (await provesPro(String(headers[TRANSACTION_HEADER]), config)) return;
    throw new Refused('notPro', 'Uploads need a current App Store purchase');
  }

  api.addContentTypeParser(BYTES, { parseAs: 'buffer' }, (_, body, done) =>
    done(null, body),
  );

  api.get('/changes', request =>
    pull(db, accountOf(request), checked(pullSchema, request.query).cursor),
  );

  api.post(
    '/changes',
    { bodyLimit: PUSH_BYTES, onRequest: requirePro },
    async request => {
      const { changes } = checked(pushSchema, request.body);
      const receipt = await push(db, config, accountOf(request), changes);
      await sweepDiscarded(db, blobs);
      return receipt;
    },
  );

  api.get('/files/:fileId', async (request, reply) => {
    const { stream, length } = await download(db, blobs, placeOf(request));
    return reply.type(BYTES).header('content-length', length).send(stream);
  });

  api.put(
    '/files/:fileId',
    { bodyLimit: CHUNK_BYTES, onRequest: requirePro },
    async request => {
      const { body } = request;
      if (!Buffer.isBuffer(body))
        throw new Refused('malformed', `Send the chunk as ${BYTES}`);
      const place = placeOf(request);
      return { received: await upload(db, blobs, config, place, body) };
    },
  );
}

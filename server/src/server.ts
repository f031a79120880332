// The HTTP server: its limits, its errors and its log.
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { REFUSALS } from '../../src/types/syncWire';
import { Blobs } from './blobs';
import type { Config } from './config';
import { openRows } from './database';
import { sweepDiscarded } from './fileRows';
import { recover } from './recovery';
import { Refused } from './refused';
import { accountOf, addCalls } from './routes';

const PAGES_ON_THIS_COMPUTER = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;
const REQUEST_TIMEOUT_MS = 60_000;

/** Fastify's own logger is off: a database's error can quote a row. Lines hold only what is passed here. */
const log = (...words: unknown[]): void =>
  console.log(new Date().toISOString(), ...words);

function asRefusal(error: FastifyError, bodyLimit: number): Refused | void {
  if (error instanceof Refused) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === REFUSALS.tooLarge)
    return new Refused('tooLarge', `A body may be ${bodyLimit} bytes at most`);
  if (statusCode < 500) return new Refused('malformed', message);
}

export async function createServer(config: Config): Promise<FastifyInstance> {
  const media = join(config.DATA_DIR, 'media');
  await mkdir(media, { recursive: true, mode: 0o700 });
  const blobs = new Blobs(media);
  const db = await openRows(config);
  await sweepDiscarded(db, blobs);
  if (config.restored) await recover(db, blobs);

  const server = Fastify({ requestTimeout: REQUEST_TIMEOUT_MS });
  server.addHook('onClose', () => db.destroy());
  // Without this, iOS would keep pulled ideas in its URL cache.
  server.addHook('onSend', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  server.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const took = `${Math.round(reply.elapsedTime)}ms`;
    log(method, routeOptions.url ?? '-', reply.statusCode, took);
  });
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = asRefusal(error, request.routeOptions.bodyLimit);
    if (!refusal) log('fault', error.name, error.code ?? '');
    // Closing under a caller that is still sending would hide the refusal. The rest of its body is thrown away.
    reply.removeHeader('connection');
    return reply.code(refusal ? REFUSALS[refusal.reason] : 500).send({
      error: refusal?.reason ?? 'fault',
      message: refusal?.message ?? 'The server could not finish the call',
    });
  });

  if (config.development) {
    await server.register(cors, {
      origin: PAGES_ON_THIS_COMPUTER,
      methods: ['GET', 'POST', 'PUT'],
      maxAge: 600,
    });
  }
  await server.register(rateLimit, {
    global: false,
    max: config.CALLS_A_MINUTE,
    timeWindow: 60_000,
    keyGenerator: accountOf,
    errorResponseBuilder: (_request, { max }) =>
      new Refused('tooFast', `An account may make ${max} calls a minute`),
  });

  server.get('/health', async () => {
    await db.selectFrom('accounts').select('id').limit(1).execute();
    return { status: 'ok' };
  });
  await server.register(
    async api => {
      api.addHook('onRequest', api.rateLimit());
      addCalls(api, db, blobs, config);
    },
    { prefix: '/v1' },
  );
  return server;
}

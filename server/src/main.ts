#!/usr/bin/env node
// Starts the sync server.
import { readConfig } from './config';
import { createServer } from './server';

// The database and the media are for this user alone.
process.umask(0o077);

try {
  const config = readConfig(process.env, process.argv.slice(2));
  const server = await createServer(config);
  if (config.development)
    console.log('Development mode: anyone who can reach it may upload.');
  else if (!config.APPLE_ROOT_CA)
    console.log('APPLE_ROOT_CA is not set, so every upload will get 403.');
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => server.close());
  const address = await server.listen({ host: config.HOST, port: config.PORT });
  console.log(`Listening on ${address}`);
} catch (error) {
  console.error(`The server could not start.\n${(error as Error).message}`);
  process.exit(1);
}

// Runs a suite against SQLite, and against a PostgreSQL that it starts on loopback and then removes.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { after, before, describe } from 'node:test';
import pg from 'pg';
import { findProgram } from '../../scripts/programs.mjs';
import {
  printed,
  removeFolder,
  stopProcess,
  temporaryFolder,
  TestServer,
} from './harness.mjs';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export async function runSql(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(sql).finally(() => client.end());
}

async function startPostgres() {
  const folder = temporaryFolder();
  const options = { cwd: folder, env: { LC_ALL: 'C' } };
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    [options.uid, options.gid] = ['-u', '-g'].map(flag =>
      Number(execFileSync('id', [flag, 'nobody'])),
    );
    chownSync(folder, options.uid, options.gid);
  }
  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  execFileSync(
    findProgram('initdb'),
    '-D data -U sync -A password --pwfile password -E UTF8 -N'.split(' '),
    options,
  );
  const port = await freePort();
  const child = spawn(
    findProgram('postgres'),
    ['-D', 'data', '-h', '127.0.0.1', '-p', port, '-k', '', '-F'],
    options,
  );
  await printed(child, /ready to accept connections/);
  const urlOf = name => `postgres://sync:${password}@127.0.0.1:${port}/${name}`;
  let count = 0;
  return {
    async newDatabase() {
      const name = `test${++count}`;
      await runSql(urlOf('postgres'), `create database ${name}`);
      return urlOf(name);
    },
    async stop() {
      await stopProcess(child, 'SIGQUIT');
      removeFolder(folder);
    },
  };
}

/** `define` gets a function that makes a server, not yet started, over an empty database. */
export function withEachDatabase(define) {
  for (const name of ['SQLite', 'PostgreSQL']) {
    describe(name, () => {
      const servers = [];
      let postgres;
      before(async () => {
        if (name === 'PostgreSQL') postgres = await startPostgres();
      });
      after(async () => {
        for (const server of servers) await server.remove();
        await postgres?.stop();
      });
      define(async env => {
        const DATABASE_URL = await postgres?.newDatabase();
        servers.push(new TestServer({ env: { DATABASE_URL, ...env } }));
        return servers.at(-1);
      });
    });
  }
}

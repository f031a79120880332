// The server as an operator gets it: packed, and installed outside the checkout.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { CHUNK_BYTES } from '../../src/types/syncWire.ts';
import { memoryKeychain } from '../../standins/memoryKeychain.ts';
import { phoneOn, someBytes } from './calls.mjs';
import {
  removeFolder,
  SERVER_FOLDER,
  temporaryFolder,
  TestServer,
} from './harness.mjs';

test('the packed server starts from its own command and syncs', async context => {
  const folder = temporaryFolder();
  context.after(() => removeFolder(folder));
  const npm = (cwd, ...args) =>
    execFileSync('npm', args, { cwd, stdio: 'pipe' });
  npm(SERVER_FOLDER, 'pack', '--pack-destination', folder);
  const [archive] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  const flags = ['--no-audit', '--prefer-offline', '--ignore-scripts'];
  npm(folder, 'install', ...flags, `./${archive}`);
  // Where no binary can be fetched, SQLite's install script compiles for minutes.
  const addon = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
  cpSync(join(SERVER_FOLDER, addon), join(folder, addon));

  const command = [join(folder, 'node_modules', '.bin', 'idea-journal-server')];
  const server = new TestServer({ command, cwd: folder });
  context.after(() => server.remove());
  await server.start();
  const keychain = memoryKeychain();
  const data = someBytes(2 * CHUNK_BYTES + 1);
  const first = await phoneOn(server, keychain);
  await first.write('one', { body: '一个想法' });
  await first.attach('one', 'clip.mov', data);
  await first.sync();

  const second = await phoneOn(server, keychain);
  assert.equal(second.ideas()[0].body, '一个想法');
  assert.deepEqual(second.bytesOf(second.attachments('one')[0]), data);
  await server.stop('SIGTERM');
  assert.equal(server.process.exitCode, 0);
});

// Starts the server as a process of its own on loopback. Browser tests and benchmarks use it too.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const SERVER_FOLDER = fileURLToPath(new URL('..', import.meta.url));
const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'src/main.ts'];

// axios would otherwise send loopback calls through a proxy that the environment names.
process.env.no_proxy = '127.0.0.1';

export const temporaryFolder = () => mkdtempSync(join(tmpdir(), 'sync-test-'));
export const removeFolder = folder =>
  rmSync(folder, { recursive: true, force: true });

/** Resolves with the first match of `pattern` in what the process prints, and rejects if it ends first. */
export const printed = (child, pattern, onText = () => {}) =>
  new Promise((done, fail) => {
    let all = '';
    let match;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', text => {
        onText(text);
        match ??= pattern.exec((all += text));
        if (match) done(match);
      });
    }
    child.on('error', fail);
    child.on('close', () => fail(new Error(all)));
  });

export async function stopProcess(child, signal) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill(signal);
  await once(child, 'close');
}

export class TestServer {
  folder = temporaryFolder();
  /** Everything that it has printed. */
  log = '';
  port = 0;

  constructor({
    env,
    args = ['--development'],
    command = FROM_SOURCE,
    cwd = SERVER_FOLDER,
  } = {}) {
    Object.assign(this, { env, args, command, cwd });
  }

  get address() {
    return `http://127.0.0.1:${this.port}`;
  }

  /** A second start keeps the port and the data. */
  async start(...moreArgs) {
    const [program, ...args] = [...this.command, ...this.args, ...moreArgs];
    this.process = spawn(program, args, {
      cwd: this.cwd,
      env: {
        PATH: process.env.PATH,
        PORT: this.port,
        DATA_DIR: this.folder,
        ...this.env,
      },
    });
    [, this.port] = await printed(
      this.process,
      /Listening on http:\/\/127\.0\.0\.1:(\d+)\n/,
      text => (this.log += text),
    );
    return this;
  }

  stop(signal = 'SIGKILL') {
    return stopProcess(this.process, signal);
  }

  async remove() {
    await this.stop();
    removeFolder(this.folder);
  }
}

// Finds the outside programs that tests and benchmarks drive.
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// Debian keeps PostgreSQL's server programs off PATH.
const POSTGRES = '/usr/lib/postgresql';
const MAC_CHROME =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

export function findProgram(name) {
  const postgres = existsSync(POSTGRES)
    ? readdirSync(POSTGRES).map(version => join(POSTGRES, version, 'bin'))
    : [];
  return [...process.env.PATH.split(delimiter), ...postgres]
    .map(folder => join(folder, name))
    .find(existsSync);
}

export const findChromium = () =>
  process.env.CHROMIUM ??
  findProgram('chromium') ??
  findProgram('google-chrome') ??
  [MAC_CHROME].find(existsSync);

/** Chromium with a fake microphone and none of its own network traffic. */
export const chromiumOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ],
});

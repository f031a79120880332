// What the checks share. Each check is a generator that yields the faults it finds.
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const OUT = 'dist/ios';

export const read = path => readFileSync(path, 'utf8');
export const readJson = path => JSON.parse(read(path));

export const run = (program, ...args) =>
  promisify(execFile)(program, args, { maxBuffer: 2 ** 28 });

export const reactNative = (...args) =>
  run(process.execPath, 'node_modules/react-native/cli.js', ...args);

export const pathsIn = folder =>
  readdirSync(folder).map(name => join(folder, name));

/** The first group of each match. */
export const captures = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match[1]);

export function* differences(what, found, wanted) {
  for (const item of new Set(wanted))
    if (!found.includes(item)) yield `${what}: ${item} is missing`;
  for (const item of new Set(found))
    if (!wanted.includes(item)) yield `${what}: ${item} is unexpected`;
}

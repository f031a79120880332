// Builds the release bundle as Xcode does, compiles it and looks at what went in.
import { relative } from 'node:path';
import { findMissingBuiltIns } from './builtIns.mjs';
import { nestedNativeFolders } from './libraries.mjs';
import { OUT, reactNative, read, readJson, run } from './tools.mjs';

const BUNDLE = `${OUT}/main.js`;
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;
const NOT_FOR_THE_PHONE =
  /^(standins|preview|server|e2e|bench)\/|^src\/.*(\.web\.|__tests__)|^node_modules\/(react-native-web|react-dom|idb-keyval)\//;

export async function* checkBundle() {
  await reactNative(
    'bundle',
    ...['--platform', 'ios', '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', BUNDLE, '--sourcemap-output', `${BUNDLE}.map`],
    ...['--assets-dest', OUT],
  );
  // Optimising takes several times as long and refuses nothing more.
  await run(
    HERMESC,
    '-emit-binary',
    '-O0',
    '-w',
    '-out',
    `${OUT}/main.jsbundle`,
    BUNDLE,
  );

  const map = readJson(`${BUNDLE}.map`);
  map.sources = map.sources.map(source => relative('.', source));
  for (const source of map.sources)
    if (NOT_FOR_THE_PHONE.test(source)) yield `${source} is in the bundle`;
  for (const folder of nestedNativeFolders())
    if (map.sources.some(source => source.startsWith(`${folder}/`)))
      yield `${folder} is in the bundle, and its native half is not linked`;
  yield* findMissingBuiltIns(read(BUNDLE), map);
}

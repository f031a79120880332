// The native libraries: generated glue, autolinking and patches.
import { existsSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';
import {
  captures,
  differences,
  OUT,
  pathsIn,
  reactNative,
  read,
  readJson,
  run,
} from './tools.mjs';

const folderOf = name => `node_modules/${name}`;
const hasPod = folder =>
  existsSync(folder) &&
  readdirSync(folder).some(name => name.endsWith('.podspec'));

/** The folder of every shipped package with native code, those that another one brought in too. */
const nativeFolders = () =>
  Object.entries(readJson('package-lock.json').packages)
    .filter(([folder, { dev }]) => folder && !dev && hasPod(folder))
    .map(([folder]) => folder);
const isNested = folder => folder.includes('/node_modules/');

/** Second copies, whose native halves are never linked. */
export const nestedNativeFolders = () => nativeFolders().filter(isNested);

const nativePackages = () =>
  nativeFolders()
    .filter(folder => !isNested(folder))
    .map(folder => folder.replace('node_modules/', ''))
    .filter(name => name !== 'react-native');

export const patchFiles = () =>
  pathsIn('patches').filter(path => path.endsWith('.patch'));

export async function* checkCodegen() {
  const output = `${OUT}/codegen`;
  await run(
    process.execPath,
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', '.', '--targetPlatform', 'ios', '--outputPath', output],
  );
  const made = readdirSync(output, { recursive: true }).map(path =>
    basename(path),
  );
  for (const name of nativePackages()) {
    const spec = readJson(`${folderOf(name)}/package.json`).codegenConfig;
    if (spec && !made.includes(spec.name))
      yield `Nothing was generated for ${name}`;
  }
}

export async function* checkAutolinking() {
  const { dependencies, project } = JSON.parse(
    (await reactNative('config')).stdout,
  );
  if (!project.ios?.xcodeProject) yield 'The CLI finds no Xcode project';
  const linked = Object.values(dependencies).filter(
    ({ platforms }) => platforms.ios,
  );
  yield* differences(
    'Linked pods',
    linked.map(({ name }) => name),
    nativePackages(),
  );

  const podfile = read('ios/Podfile');
  const [target] = captures(podfile, /^platform :ios, '([\d.]+)'/gm);
  for (const { name, platforms } of linked) {
    const needs = captures(
      read(platforms.ios.podspecPath),
      /(?::ios *(?:=>|,)|ios\.deployment_target *=) *['"]([\d.]+)/g,
    );
    if (needs.some(version => parseFloat(version) > parseFloat(target)))
      yield `${name} needs a later iOS than ${target}`;
  }

  const spelt = handler => handler.replace(/\B[A-Z]/g, '_$&').toUpperCase();
  const [handlers = ''] = captures(podfile, /^setup_permissions\((.*)\)/gm);
  yield* differences(
    "The Podfile's permission handlers",
    captures(handlers, /'(\w+)'/g).map(spelt),
    captures(read('src/services/permissions.ts'), /PERMISSIONS\.IOS\.(\w+)/g),
  );
}

export async function* checkPatches() {
  for (const patch of patchFiles()) {
    const parts = basename(patch, '.patch').split('+');
    const version = parts.pop();
    const name = parts.join('/');
    if (readJson(`${folderOf(name)}/package.json`).version !== version)
      yield `${patch} is for another version of ${name}`;
    // Only a patch that is applied can be taken back.
    const applied = await run(
      'git',
      'apply',
      '--reverse',
      '--check',
      patch,
    ).catch(() => false);
    if (!applied) yield `${patch} is not applied`;
  }
}

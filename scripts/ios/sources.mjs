// Parses the native sources, and compares the names that they share with JavaScript. It finds no type errors.
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { Language, Parser } from 'web-tree-sitter';
import { patchFiles } from './libraries.mjs';
import { APP, filesOf, WIDGETS } from './project.mjs';
import { app } from './settings.mjs';
import { captures, differences, read } from './tools.mjs';

const NATIVE = /\.(swift|m|h)$/;
const VOICE = 'node_modules/@react-native-voice/voice';

/** The bridge's macros, as the plain Objective-C that they stand for. */
const withoutMacros = code =>
  code
    .replace(/^RCT_EXPORT_METHOD\((.*)\)/gm, '- (void)$1')
    .replace(/^RCT_EXTERN_METHOD\((.*)\)/gm, '- (void)$1;')
    .replace(/RCT_EXTERN_MODULE\((\w+), (\w+)\)/, '$1 : $2')
    .replace('RCT_EXPORT_MODULE()', '');

function* faultyLines(node, describe) {
  const { faulty, line, children } = describe(node);
  if (faulty) yield line + 1;
  else for (const child of children) yield* faultyLines(child, describe);
}

// The parser mends a missing token by making up an empty one.
const swiftFaults = code =>
  faultyLines(parse('swift', code).root(), node => ({
    faulty: node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''),
    line: node.range().start.line,
    children: node.children(),
  }));

export async function* checkSyntax() {
  registerDynamicLanguage({ swift });
  await Parser.init();
  const objc = new Parser().setLanguage(
    await Language.load('node_modules/tree-sitter-objc/tree-sitter-objc.wasm'),
  );
  const objcFaults = code =>
    faultyLines(objc.parse(withoutMacros(code)).rootNode, node => ({
      faulty: node.isError || node.isMissing,
      line: node.startPosition.row,
      children: node.children,
    }));

  const patched = patchFiles().flatMap(patch =>
    captures(read(patch), /^\+\+\+ b\/(.*)$/gm),
  );
  for (const path of new Set([
    ...filesOf(APP),
    ...filesOf(WIDGETS),
    ...patched,
  ])) {
    if (!NATIVE.test(path)) continue;
    const faults = path.endsWith('.swift') ? swiftFaults : objcFaults;
    for (const line of faults(read(path)))
      yield `${path}:${line} does not parse`;
  }
}

const selectorsIn = code =>
  captures(code, /^RCT_EX(?:PORT|TERN)_METHOD\((.*)\)/gm).map(method =>
    captures(method, /(\w+:)/g).join(''),
  );
const nameOf = selector => selector.split(':')[0];
const bodyOf = (code, type) =>
  captures(
    code,
    new RegExp(`(?:interface|struct) ${type}\\b[^{]*\\{([^}]*)`, 'g'),
  ).join();

export function* checkBridges() {
  const exported = selectorsIn(read(`ios/${APP}/JournalModuleExports.m`));
  yield* differences(
    "JournalModule's selectors",
    captures(read(`ios/${APP}/JournalModule.swift`), /@objc\((\w+:[\w:]*)\)/g),
    exported,
  );
  yield* differences(
    "JournalModule's methods",
    captures(
      bodyOf(read('src/services/appModule.ts'), 'JournalModule'),
      /^ +(\w+)\(/gm,
    ),
    exported.map(nameOf),
  );
  yield* differences(
    'The root component',
    captures(
      read(`ios/${APP}/SceneDelegate.swift`),
      /withModuleName: "(\w+)"/g,
    ),
    [app.name],
  );
  for (const type of ['RecallFeed', 'Snippet'])
    yield* differences(
      `${type}'s fields`,
      captures(
        bodyOf(read(`ios/${WIDGETS}/RecallWidget.swift`), type),
        /let (\w+):/g,
      ),
      captures(bodyOf(read('src/types/widgets.ts'), type), /^ +(\w+):/gm),
    );

  const voice = selectorsIn(read(`${VOICE}/ios/Voice/Voice.m`)).map(nameOf);
  const run = read(`${VOICE}/ios/Voice/VoiceRun.m`);
  yield* differences(
    "Voice's on-device methods",
    captures(read(`${VOICE}/dist/index.js`), /Voice\.(\w*[oO]nDevice\w*)\(/g),
    voice.filter(name => /ondevice/i.test(name)),
  );
  yield* differences(
    "Voice's events",
    captures(run, /@"type": @"(\w+)"/g),
    captures(read(`${VOICE}/dist/index.d.ts`), /type: '(\w+)'/g),
  );
  if (
    voice.includes('startSpeech') ||
    !run.includes('requiresOnDeviceRecognition = YES')
  )
    yield 'Voice can send sound off the phone';
}

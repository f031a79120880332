// Finds mentions of built-ins that browsers and Node have and Hermes may not, which no other test would notice.
import { Lang, parse } from '@ast-grep/napi';
import { SourceMap } from 'node:module';

const anyOf = names => `^(${names.trim().split(/\s+/).join('|')})$`;

const GLOBALS = anyOf(`
  structuredClone TextDecoder TextDecoderStream TextEncoderStream ReadableStream WritableStream
  TransformStream CompressionStream DecompressionStream BroadcastChannel MessageChannel
  FinalizationRegistry SharedArrayBuffer Atomics WebAssembly Temporal Iterator Float16Array
  indexedDB localStorage sessionStorage reportError`);
const STATICS = anyOf(`
  Intl.(Segmenter|PluralRules|DisplayNames|ListFormat|RelativeTimeFormat|DurationFormat|Locale)
  Intl.supportedValuesOf crypto.(subtle|randomUUID) (Object|Map).groupBy Array.fromAsync
  Promise.(try|withResolvers) RegExp.escape Error.isError Math.sumPrecise URL.(canParse|parse)
  AbortSignal.(timeout|any|abort) Uint8Array.from(Base64|Hex)`);
const METHODS = anyOf(`
  toSorted toReversed toSpliced isWellFormed toWellFormed isSubsetOf isSupersetOf isDisjointFrom
  symmetricDifference getOrInsert getOrInsertComputed throwIfAborted formatRange transferToFixedLength`);

const ASKS_FIRST = 'used only where it exists';
const OWN = "the library's own function of that name";
const UNREACHED = 'in a feature that the app leaves off';
/** Libraries' mentions that were read in their source, and why each is safe. */
const HARMLESS = {
  '@sentry/browser': { WebAssembly: ASKS_FIRST, indexedDB: UNREACHED },
  '@sentry/core': {
    'crypto.randomUUID': ASKS_FIRST,
    'URL.canParse': ASKS_FIRST,
    TextDecoder: UNREACHED,
    ReadableStream: UNREACHED,
  },
  axios: { ReadableStream: ASKS_FIRST },
  buffer: { SharedArrayBuffer: ASKS_FIRST },
  i18next: {
    'Intl.PluralRules':
      'without it 1 takes _one and the rest _other, in Chinese too',
    'Intl.Locale': ASKS_FIRST,
    'Intl.ListFormat': UNREACHED,
    'Intl.RelativeTimeFormat': UNREACHED,
  },
  immer: { getOrInsert: OWN, getOrInsertComputed: OWN },
  react: { reportError: ASKS_FIRST },
  'react-native': { reportError: ASKS_FIRST, structuredClone: OWN },
  'react-native-actions-sheet': { Iterator: ASKS_FIRST },
  'react-native-worklets': { reportError: OWN },
  scheduler: { MessageChannel: ASKS_FIRST },
  uuid: { 'crypto.randomUUID': ASKS_FIRST },
  zod: { 'URL.canParse': ASKS_FIRST },
};

const RULE = {
  any: [
    { kind: 'identifier', regex: GLOBALS },
    { kind: 'member_expression', regex: STATICS },
    { kind: 'property_identifier', regex: METHODS },
  ],
};

export function* findMissingBuiltIns(code, map) {
  const origins = new SourceMap(map);
  for (const node of parse(Lang.JavaScript, code)
    .root()
    .findAll({ rule: RULE })) {
    const { line, column } = node.range().start;
    const { originalSource, originalLine } = origins.findEntry(line, column);
    // What Babel wrote to export a name has no origin.
    if (!originalSource) continue;
    const [, library] =
      /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(originalSource) ?? [];
    if (!HARMLESS[library]?.[node.text()])
      yield `${originalSource}:${originalLine + 1} uses ${node.text()}`;
  }
}

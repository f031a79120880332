// Audits the property lists, entitlements, translations and assets against what the code needs.
import { readdirSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import plist from 'plist';
import { APP, expand, filesOf, LANGUAGES, WIDGETS } from './project.mjs';
import { app } from './settings.mjs';
import { captures, differences, read, readJson } from './tools.mjs';

const USAGE_KEYS = [
  'Camera',
  'Microphone',
  'PhotoLibrary',
  'PhotoLibraryAdd',
  'SpeechRecognition',
].map(ability => `NS${ability}UsageDescription`);
const REQUIRED_REASONS = [
  'DiskSpace',
  'FileTimestamp',
  'SystemBootTime',
  'UserDefaults',
];
const ICONS = `ios/${APP}/Images.xcassets/AppIcon.appiconset`;
const GROUP = { 'com.apple.security.application-groups': [app.appGroup] };
const PROTECTION = 'com.apple.developer.default-data-protection';

const WANTED = {
  [`${APP}/Info.plist`]: {
    CFBundleDisplayName: app.displayName,
    CFBundleLocalizations: LANGUAGES,
    JournalAppGroup: app.appGroup,
    JournalSentryDSN: app.sentryDsn,
    NSAppTransportSecurity: {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    },
    UIAppFonts: readdirSync(
      'node_modules/@react-native-vector-icons/ionicons/fonts',
    ),
    UILaunchScreen: { UIColorName: 'Page' },
    UIUserInterfaceStyle: 'Automatic',
    // The microphone must close in the background, and the media folder must stay private.
    UIBackgroundModes: undefined,
    UIFileSharingEnabled: undefined,
  },
  [`${WIDGETS}/Info.plist`]: {
    CFBundleLocalizations: LANGUAGES,
    JournalAppGroup: app.appGroup,
    JournalURLScheme: app.urlScheme,
    NSExtension: {
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    },
  },
  [`${APP}/${APP}.entitlements`]: {
    ...GROUP,
    // Without these two, asking CloudKit for the account's status crashes.
    'com.apple.developer.icloud-container-identifiers': [
      `iCloud.${app.bundleId}`,
    ],
    'com.apple.developer.icloud-services': ['CloudKit'],
    // With it, the app could not save the last words once the phone is locked.
    [PROTECTION]: undefined,
  },
  [`${WIDGETS}/${WIDGETS}.entitlements`]: {
    ...GROUP,
    [PROTECTION]: 'NSFileProtectionComplete',
  },
  [`${APP}/PrivacyInfo.xcprivacy`]: { NSPrivacyTracking: false },
};

const plistAt = path => plist.parse(expand(read(`ios/${path}`)));
const swiftOf = target =>
  filesOf(target)
    .filter(path => path.endsWith('.swift'))
    .map(read)
    .join('\n');

function* checkStrings(target, table, keys) {
  for (const language of LANGUAGES) {
    const path = `ios/${target}/${language}.lproj/${table}.strings`;
    const lines = read(path).trim().split('\n');
    yield* differences(
      path,
      lines.map(line => /^"([\w.]+)" = "[^"]+";$/.exec(line)?.[1] ?? line),
      keys,
    );
  }
}

function* checkAssets() {
  const tokens = read('src/constants/tokens.ts');
  const colours = captures(
    swiftOf(APP) + swiftOf(WIDGETS),
    /Color\((?:named: )?"(\w+)"/g,
  );
  for (const name of new Set(colours)) {
    const [light, dark] = readJson(
      `ios/Shared/Colours.xcassets/${name}.colorset/Contents.json`,
    ).colors.map(
      ({
        color: {
          components: { red, green, blue },
        },
      }) => `#${red}${green}${blue}`.replaceAll('0x', ''),
    );
    if (
      !new RegExp(
        `\\b${name}: adaptiveColour\\('${light}', '${dark}'\\)`,
        'i',
      ).test(tokens)
    )
      yield `The colour ${name} differs from its token`;
  }
  for (const { filename } of readJson(`${ICONS}/Contents.json`).images) {
    // A PNG's header has its width at byte 16, its height at 20, and 2 at 25 for colour without alpha.
    const png = readFileSync(`${ICONS}/${filename}`);
    if (
      `${png.readUInt32BE(16)} ${png.readUInt32BE(20)} ${png[25]}` !==
      '1024 1024 2'
    )
      yield `The icon ${filename} is not an opaque square of 1024 pixels`;
  }
}

export function* checkPropertyLists() {
  for (const [path, wanted] of Object.entries(WANTED)) {
    const found = plistAt(path);
    for (const [key, value] of Object.entries(wanted))
      if (!isDeepStrictEqual(found[key], value))
        yield `${path}: ${key} is ${JSON.stringify(found[key])}, not ${JSON.stringify(value)}`;
  }

  const info = plistAt(`${APP}/Info.plist`);
  const explained = Object.keys(info).filter(
    key => key.endsWith('UsageDescription') && info[key],
  );
  yield* differences('Usage strings', explained, USAGE_KEYS);
  yield* differences(
    'URL schemes',
    info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes),
    [app.urlScheme],
  );
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.replace(
    '$(PRODUCT_MODULE_NAME).',
    '',
  );
  if (
    !swiftOf(APP).includes(
      `class ${delegate}: UIResponder, UIWindowSceneDelegate`,
    )
  )
    yield `No scene delegate is called ${delegate}`;
  yield* differences(
    'Reasons in the privacy manifest',
    plistAt(`${APP}/PrivacyInfo.xcprivacy`).NSPrivacyAccessedAPITypes.map(
      type => type.NSPrivacyAccessedAPIType,
    ),
    REQUIRED_REASONS.map(name => `NSPrivacyAccessedAPICategory${name}`),
  );

  yield* checkStrings(APP, 'InfoPlist', USAGE_KEYS);
  yield* checkStrings(
    WIDGETS,
    'Localizable',
    captures(swiftOf(WIDGETS), /"((?:capture|recall)\.(?!json)\w+)"/g),
  );
  yield* checkAssets();
}

// Audits the Xcode project: both targets, their files and their settings.
import xcode from '@bacons/xcode/json';
import { app, SETTINGS, XCCONFIG } from './settings.mjs';
import { captures, differences, pathsIn, read } from './tools.mjs';

export const APP = 'IdeaJournal';
export const WIDGETS = 'IdeaWidgets';
export const LANGUAGES = ['en', 'zh-Hans'];

/** Where Xcode copies extensions to: the app's PlugIns folder. */
const PLUGINS = 13;
const TARGETS = {
  [APP]: { type: 'application', bundleId: app.bundleId },
  [WIDGETS]: { type: 'app-extension', bundleId: `${app.bundleId}.widgets` },
};

export const filesOf = target => [
  ...pathsIn(`ios/${target}`),
  ...pathsIn('ios/Shared'),
];

/** Fills in the settings that come from app.json. */
export const expand = text =>
  text.replace(/\$\((\w+)\)/g, (slot, name) => SETTINGS[name] ?? slot);

export function* checkProject() {
  if (read('ios/Settings.xcconfig') !== XCCONFIG)
    yield 'Settings.xcconfig is behind app.json. Run `node scripts/ios/settings.mjs`.';

  const text = read(`ios/${APP}.xcodeproj/project.pbxproj`);
  const { objects, rootObject } = xcode.parse(text);
  const scheme = read(
    `ios/${APP}.xcodeproj/xcshareddata/xcschemes/${APP}.xcscheme`,
  );
  for (const id of new Set(captures(text + scheme, /\b([0-9A-F]{24})\b/g)))
    if (!objects[id]) yield `Nothing has the id ${id}`;

  const all = ids => ids.map(id => objects[id]);
  const root = objects[rootObject];
  const onDisk = new Map();
  (function walk(id, folder) {
    const { path, children = [] } = objects[id];
    const here = path ? `${folder}/${path}` : folder;
    children.forEach(child => walk(child, here));
    onDisk.set(
      id,
      children.length > 0
        ? children.flatMap(child => onDisk.get(child))
        : [here],
    );
  })(root.mainGroup, 'ios');
  const phaseOf = (target, isa) =>
    all(target.buildPhases).find(phase => phase.isa === isa);
  const builtBy = phase =>
    all(phase?.files ?? []).flatMap(({ fileRef }) => onDisk.get(fileRef));
  const configurationsOf = owner =>
    all(objects[owner.buildConfigurationList].buildConfigurations);

  const targets = Object.fromEntries(
    all(root.targets).map(target => [target.name, target]),
  );
  yield* differences('Targets', Object.keys(targets), Object.keys(TARGETS));
  yield* differences('Known regions', root.knownRegions, [
    ...LANGUAGES,
    'Base',
  ]);
  const [oldestIos] = captures(
    read('ios/Podfile'),
    /^platform :ios, '([\d.]+)'/gm,
  );

  for (const [name, { type, bundleId }] of Object.entries(TARGETS)) {
    const target = targets[name];
    const files = filesOf(name).flatMap(path =>
      path.endsWith('.lproj') ? pathsIn(path) : path,
    );
    if (target.productType !== `com.apple.product-type.${type}`)
      yield `${name} is no ${type}`;
    yield* differences(
      `${name}'s sources`,
      builtBy(phaseOf(target, 'PBXSourcesBuildPhase')),
      files.filter(path => /\.(swift|m)$/.test(path)),
    );
    yield* differences(
      `${name}'s resources`,
      builtBy(phaseOf(target, 'PBXResourcesBuildPhase')),
      files.filter(path => /\.(xcassets|xcprivacy|strings)$/.test(path)),
    );

    for (const own of configurationsOf(target)) {
      const shared = configurationsOf(root).find(one => one.name === own.name);
      if (
        objects[shared.baseConfigurationReference]?.path !== 'Settings.xcconfig'
      )
        yield `${own.name} does not read Settings.xcconfig`;
      const settings = {
        ...SETTINGS,
        ...shared.buildSettings,
        ...own.buildSettings,
      };
      const wanted = {
        ...SETTINGS,
        PRODUCT_BUNDLE_IDENTIFIER: bundleId,
        INFOPLIST_FILE: `${name}/Info.plist`,
        CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
        IPHONEOS_DEPLOYMENT_TARGET: oldestIos,
        // The App Store refuses an extension whose build number is not the app's.
        CURRENT_PROJECT_VERSION: shared.buildSettings.CURRENT_PROJECT_VERSION,
      };
      for (const [key, value] of Object.entries(wanted))
        if (expand(String(settings[key])) !== String(value))
          yield `${name}, ${own.name}: ${key} is "${settings[key]}", not "${value}"`;
    }
  }

  const embed = phaseOf(targets[APP], 'PBXCopyFilesBuildPhase');
  if (
    embed?.dstSubfolderSpec !== PLUGINS ||
    !builtBy(embed).includes(`ios/${WIDGETS}.appex`)
  )
    yield 'The app does not embed the widgets';
  if (
    !all(targets[APP].dependencies).some(
      ({ target }) => objects[target].name === WIDGETS,
    )
  )
    yield 'The app does not build the widgets first';
  if (
    !all(targets[APP].buildPhases).some(phase =>
      phase.shellScript?.includes('react-native-xcode.sh'),
    )
  )
    yield 'No phase bundles the JavaScript';
}

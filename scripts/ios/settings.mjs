// Writes the owner's settings in app.json to ios/Settings.xcconfig. `pod install` runs it.
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const inRoot = path => new URL(`../../${path}`, import.meta.url);
const json = path => JSON.parse(readFileSync(inRoot(path), 'utf8'));

export const app = json('app.json');

export const SETTINGS = {
  DEVELOPMENT_TEAM: app.teamId,
  MARKETING_VERSION: json('package.json').version,
  JOURNAL_DISPLAY_NAME: app.displayName,
  JOURNAL_BUNDLE_ID: app.bundleId,
  JOURNAL_APP_GROUP: app.appGroup,
  JOURNAL_URL_SCHEME: app.urlScheme,
  JOURNAL_SENTRY_DSN: app.sentryDsn,
};

export const XCCONFIG = [
  '// Written from app.json and package.json by scripts/ios/settings.mjs. Edit those.',
  // Two slashes would start a comment, so an empty variable parts them.
  ...Object.entries(SETTINGS).map(([name, value]) =>
    `${name} = ${value.replaceAll('//', '/$()/')}`.trimEnd(),
  ),
  '',
].join('\n');

if (process.argv[1] === fileURLToPath(import.meta.url))
  writeFileSync(inRoot('ios/Settings.xcconfig'), XCCONFIG);

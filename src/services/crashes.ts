// Sentry, for crashes alone. Native crashes are reported by ios/IdeaJournal/CrashReports.swift.
import {
  captureEvent,
  flush,
  getClient,
  init,
  nativeReleaseIntegration,
} from '@sentry/react-native';
import { buildConfig } from '../constants/config';
import type { Crashes } from '../types/crashes';
import { outlineOf } from './errorOutline';

/** Started by the first crash, so that it costs a launch nothing and watches nothing. */
function startSentry(): void {
  init({
    dsn: buildConfig.sentryDsn,
    autoInitializeNativeSdk: false,
    enableNativeNagger: false,
    defaultIntegrations: false,
    integrations: [nativeReleaseIntegration()],
    sendClientReports: false,
    beforeSend: event => ({
      type: undefined,
      event_id: event.event_id,
      timestamp: event.timestamp,
      release: event.release,
      dist: event.dist,
      environment: event.environment,
      platform: 'javascript',
      level: 'fatal',
      exception: event.exception,
    }),
  });
}

async function send(error: unknown): Promise<void> {
  if (!buildConfig.sentryDsn) return;
  if (!getClient()) startSentry();
  const { kind, frames } = outlineOf(error);
  const outermostFirst = frames.reverse().map(frame => ({
    filename: 'app:///main.jsbundle',
    function: frame.function,
    lineno: frame.line,
    // Hermes counts columns from 0, and Sentry from 1.
    colno: frame.column + 1,
  }));
  captureEvent({
    exception: {
      values: [
        {
          type: kind,
          stacktrace: { frames: outermostFirst },
          // Marked so, the report is written to disk at once and sent at the next launch.
          mechanism: { type: 'onerror', handled: false },
        },
      ],
    },
  });
  await flush();
}

export const crashes: Crashes = {
  report: error => send(error).catch(() => {}),
  listen(listener) {
    const before = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      if (isFatal) listener(error);
      if (!isFatal || __DEV__) before(error, isFatal);
    });
    return () => ErrorUtils.setGlobalHandler(before);
  },
};

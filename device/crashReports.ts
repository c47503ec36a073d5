import { Platform } from 'react-native';
import { buildSettings } from './buildSettings';
import type { FaultKind } from './crashEvent';
import type { SendFault } from './sentryClient';

let sender: Promise<SendFault | undefined> | undefined;

/** Sentry is large, so it loads late, and never in a build without a DSN. */
function loadSender(): Promise<SendFault | undefined> | undefined {
  const { sentryDsn } = buildSettings();
  if (!sentryDsn) return undefined;
  sender ??= import('./sentryClient')
    .then(({ startSentry }) => startSentry(sentryDsn))
    // Failing to report must not become a fault to report.
    .catch(() => (sender = undefined));
  return sender;
}

export function reportFault(kind: FaultKind, error: unknown): void {
  void loadSender()?.then((send) => send?.(kind, error));
}

/** Starts reporting unhandled errors. Call it once. */
export function startCrashReports(): void {
  if (Platform.OS === 'web') {
    window.addEventListener('error', ({ error }) => reportFault('unhandled', error));
    window.addEventListener('unhandledrejection', ({ reason }) => reportFault('unhandled', reason));
  } else {
    // A fatal error ends the app, so Sentry's own handler has to be in place before it.
    void loadSender();
  }
}

import { captureException, init, reactNativeErrorHandlersIntegration } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { allowedEvent, type FaultKind } from './crashEvent';

export type SendFault = (kind: FaultKind, error: unknown) => void;

export function startSentry(dsn: string): SendFault {
  init({
    dsn,
    release: `${Platform.OS}@${Constants.expoConfig?.version}`,
    beforeSend: allowedEvent,
    // Native crash reports, sessions and client reports would not pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // Breadcrumbs record labels, and a row's label is a child's name.
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: Platform.OS === 'web' ? [] : [reactNativeErrorHandlersIntegration()],
  });
  return (kind, error) => captureException(error, { tags: { kind } });
}

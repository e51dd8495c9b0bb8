import {
  captureException,
  type ErrorEvent,
  init,
  setUser,
} from '@sentry/react-native';
import { withoutPrivateText } from 'src/utils/scrubbing';

/** Copies only the fields known to be safe, so a new field in the SDK leaks nothing. */
function scrubbed(event: ErrorEvent): ErrorEvent {
  const { app, os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user && { id: event.user.id },
    contexts: {
      app: { app_version: app?.app_version, app_build: app?.app_build },
      os: { name: os?.name, version: os?.version },
      device: { model: device?.model },
    },
    message: event.message && withoutPrivateText(event.message),
    exception: {
      values: event.exception?.values?.map(exception => ({
        type: exception.type,
        value: exception.value && withoutPrivateText(exception.value),
        mechanism: exception.mechanism && {
          ...exception.mechanism,
          data: undefined,
        },
        stacktrace: exception.stacktrace,
      })),
    },
  };
}

export function startCrashReports(dsn: string) {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request paths, and native crashes send them without asking `beforeSend`.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoPerformanceTracing: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: scrubbed,
  });
}

export const nameCrashAccount = (accountId: string | null) =>
  setUser(accountId === null ? null : { id: accountId });

export const reportCrash = (error: unknown) => void captureException(error);

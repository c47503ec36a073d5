import { randomBytes } from '@/device/random';
import { serverAddress } from '@/device/serverAddress';
import { storage } from '@/device/storage';
import { httpApi } from '@/sync/api/httpApi';
import type { Environment } from '@/sync/environment';

/** Loading the socket's library would hold up the first screen and its first tap. */
const SOCKET_AFTER_MS = 2000;

/** The real world, for `sync/`. The service worker uses it too, where there is no page. */
export function deviceEnvironment(reportFault: Environment['reportFault']): Environment {
  return {
    api: httpApi(serverAddress(), fetch, SOCKET_AFTER_MS),
    storage,
    now: Date.now,
    randomBytes,
    setTimer(action, afterMs) {
      const timer = setTimeout(action, afterMs);
      return () => clearTimeout(timer);
    },
    reportFault,
  };
}

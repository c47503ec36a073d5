// The little of a service worker's types that is used here. TypeScript's own clash with the DOM's.

interface WorkerEvent {
  waitUntil(work: Promise<unknown>): void;
}

interface WorkerScope {
  registration: ServiceWorkerRegistration;
  importScripts(path: string): void;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  /** Set by send.ts. */
  sendWaiting?(): Promise<void>;
}

export const worker = globalThis as unknown as WorkerScope;

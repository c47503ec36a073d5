// The little of a service worker's types that is used here. TypeScript's own clash with the DOM's.

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(answer: Promise<Response>): void;
}

interface WorkerScope {
  registration: ServiceWorkerRegistration;
  clients: { matchAll(): Promise<{ url: string; navigate(url: string): Promise<unknown> }[]> };
  skipWaiting(): Promise<void>;
  importScripts(path: string): void;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  /** Set by send.ts. */
  sendWaiting?(): Promise<void>;
}

export const worker = globalThis as unknown as WorkerScope;

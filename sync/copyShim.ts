import { START } from '@/core/league/cursor';
import type { SignedInApi } from './api/api';
import { Replica } from './copy/replica';

// Stands in for members that the paged copy brings. Delete it, and its import in store.ts, with that.
declare module './copy/replica' {
  interface Replica {
    lastLogged?: string;
    isComplete?: boolean;
    startOver(): void;
  }
}

Replica.prototype.startOver = function (): void {
  this.pullFrom = START;
  this.partialPull = undefined;
};

export const apiOf = (link: object): SignedInApi => (link as { api: SignedInApi }).api;

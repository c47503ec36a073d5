import type { MemoryApi } from '@/sync/api/memoryApi';

/** Returns how to put the leagues, the accounts and their sessions back as they are now. */
export function backUpMemory({ leagues, accounts }: MemoryApi) {
  const restoreLeagues = leagues.backUp();
  const tables = Object.entries(accounts).filter(([, value]) => typeof value === 'object');
  const saved = structuredClone(Object.fromEntries(tables));
  return () => {
    restoreLeagues();
    Object.assign(accounts, saved);
  };
}

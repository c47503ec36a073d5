import { JOIN_PATH } from '@/core/accounts/codes';

// In the tab's own storage, so that it lasts through a reload.
const KEY = 'youth-sports-tryout.invite';

export function holdInvite(): void {
  if (location.pathname === JOIN_PATH && location.search)
    sessionStorage.setItem(KEY, location.search);
}

export const hasHeldInvite = (): boolean => sessionStorage.getItem(KEY) !== null;

export function resumeInvite(): void {
  if (hasHeldInvite()) history.replaceState(null, '', JOIN_PATH + sessionStorage.getItem(KEY));
  sessionStorage.removeItem(KEY);
}

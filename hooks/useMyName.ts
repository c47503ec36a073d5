import { memberKey } from '@/core/league/keys';
import { useClientValue } from './useClientValue';

/** From a league where there is one, since the name may have been corrected on another device. */
export function useMyName(): string {
  return useClientValue((client) => {
    const [view] = client.leagues();
    return (view?.state.get('member', memberKey(view.id, client.user.id)) ?? client.user)
      .displayName;
  });
}

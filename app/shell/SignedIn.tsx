import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { countOf } from '@/core/text/phrases';
import type { RootRoutes } from '../navigation/routes';
import { formScreens, listScreens } from './screens';
import { addresses, containerProps, pathsOf, stackOf } from './stacks';
import { Tabs } from './Tabs';

const linking: LinkingOptions<RootRoutes> = {
  ...addresses,
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          LeaguesTab: { initialRouteName: 'Leagues' as never, screens: pathsOf(listScreens) },
          Score: 'score',
          Account: 'account',
        },
      },
      ...pathsOf(formScreens),
    },
  },
};

const Stack = stackOf({ Tabs: ['', Tabs], ...formScreens });

export function SignedIn(): ReactElement {
  useSyncToasts();
  return (
    <NavigationContainer {...containerProps} linking={linking}>
      <Stack />
    </NavigationContainer>
  );
}

/** Tells the coach, on whatever screen, when the server refuses a change. */
function useSyncToasts(): void {
  const client = useClient();
  const toast = useToast();
  useEffect(
    () =>
      client.notices.subscribe(({ type }) => {
        if (type !== 'refused') return;
        // Each toast replaces the last, so it counts all of them, as the banner does.
        const refused = client.notSaved();
        const reasons = new Set(refused.map(({ problem }) => problem.message));
        const [reason] = reasons.size === 1 ? reasons : ['Review them to see why.'];
        toast(`${countOf(refused.length, 'change')} not saved. ${reason}`, 'error');
      }),
    [client, toast],
  );
}

import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';
import { keyOf, type Queries, type Query } from '@/sync/view/queries';

/**
 * The one way for a screen to read a league's view, a tryout's scoring or the client. It redraws
 * only when the query's answer differs. Screens that ask one query with the same keys share the work.
 */
export function useAnswer<Subject, Keys extends unknown[], Answer>(
  { queries }: { queries: Queries<Subject> },
  query: Query<NoInfer<Subject>, Keys, Answer>,
  ...keys: Keys
): Answer {
  const key = keyOf([queries, query, ...keys]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key names all of them
  const watch = useMemo(() => queries.watch(query, ...keys), [key]);
  const screen = query.schedule && use(NavigationContext);

  const subscribe = useCallback(
    (redraw: () => void) => {
      let stop: (() => void) | undefined;
      function follow(): void {
        stop?.();
        stop = screen?.isFocused() === false ? undefined : watch.subscribe(redraw);
      }
      follow();
      const stops = [screen?.addListener('focus', follow), screen?.addListener('blur', follow)];
      return () => [stop, ...stops].forEach((each) => each?.());
    },
    [watch, screen],
  );
  return useSyncExternalStore(subscribe, watch.get);
}

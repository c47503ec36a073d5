import { useEffect, useState, type FunctionComponent, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Loading } from '@/components/ui/Loading';

/**
 * A screen whose code loads on first use, to keep the start quick. Not `React.lazy`, which shows
 * its spinner for at least 300 ms, and after one failed download fails until the page is reloaded.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<FunctionComponent<Props>>,
): FunctionComponent<Props> & { load(): Promise<unknown> } {
  const loaded: { Screen?: FunctionComponent<Props> } = {};

  async function loadOnce(): Promise<typeof loaded> {
    loaded.Screen ??= await load();
    return { ...loaded };
  }

  function LazyScreen(props: Props): ReactElement {
    const { showBoundary } = useErrorBoundary();
    const [{ Screen }, setLoaded] = useState({ ...loaded });
    useEffect(() => {
      if (!Screen) loadOnce().then(setLoaded, showBoundary);
    }, [Screen, showBoundary]);
    return Screen ? <Screen {...props} /> : <Loading />;
  }
  return Object.assign(LazyScreen, { load: loadOnce });
}

import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { guardTouches } from '@/hooks/useTouchGuard';
import { Overlay } from './Overlay';
import type { SheetPanelProps } from './SheetPanel';

type PanelModule = typeof import('./SheetPanel');

/** The panel brings the animation and gesture libraries, which would slow every start. */
function loadPanel(): Promise<PanelModule> {
  return import('./SheetPanel');
}

/** Not `React.lazy`, which holds its first result back for 300 ms and never retries a failure. */
function usePanel(needed: boolean): PanelModule | undefined {
  const [panel, setPanel] = useState<PanelModule>();
  useEffect(() => {
    if (!needed) return;
    loadPanel().then(setPanel, (error: unknown) =>
      // Thrown in a render, so that the error screen shows it.
      setPanel(() => {
        throw error;
      }),
    );
  }, [needed]);
  return panel;
}

/** A bottom sheet that fits its content and scrolls when that is too tall. */
export function Sheet({
  visible = true,
  ...props
}: SheetPanelProps & { visible?: boolean }): ReactElement | null {
  const panel = usePanel(visible);
  useLayoutEffect(() => {
    // The overlay guards touches too, but only once the panel has loaded.
    if (visible) guardTouches();
  }, [visible]);
  if (!visible || !panel) return null;
  return (
    <Overlay label={props.title} onClose={props.onClose}>
      <panel.SheetPanel {...props} />
    </Overlay>
  );
}

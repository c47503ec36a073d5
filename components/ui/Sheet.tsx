import { lazy, Suspense, useEffect, type ReactElement } from 'react';
import { Overlay } from './Overlay';
import type { SheetPanelProps } from './SheetPanel';

const loadPanel = (): Promise<typeof import('./SheetPanel')> => import('./SheetPanel');

// The panel brings the animation and gesture libraries, which would slow every start.
const SheetPanel = lazy(async () => ({ default: (await loadPanel()).SheetPanel }));

const PRELOAD_AFTER_MS = 1500;

/** A bottom sheet that fits its content and scrolls when that is too tall. */
export function Sheet({
  visible = true,
  ...panel
}: SheetPanelProps & { visible?: boolean }): ReactElement | null {
  useEffect(() => {
    // Fetched while there may still be signal. After a failure, opening tries again.
    const timer = setTimeout(() => loadPanel().catch(() => undefined), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!visible) return null;
  return (
    <Suspense>
      <Overlay label={panel.title} onClose={panel.onClose}>
        <SheetPanel {...panel} />
      </Overlay>
    </Suspense>
  );
}

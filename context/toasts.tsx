import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

export interface ToastMessage {
  text: string;
  tone: 'info' | 'success' | 'error';
  /** A button in the toast, such as Undo. Pressing it closes the toast. */
  action?: { title: string; onPress: () => void };
}

/** Returns a function that closes this toast early. */
type ShowToast = (
  text: string,
  tone?: ToastMessage['tone'],
  action?: ToastMessage['action'],
) => () => void;

const SHORTEST_MS = 4000;
const SHORTEST_WITH_ACTION_MS = 10_000;
const MS_PER_CHARACTER = 70;

// Two contexts, so that a toast redraws its slot and not every screen that can show one.
const ShowContext = createContext<ShowToast | null>(null);
const CurrentContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [current, setCurrent] = useState<ToastMessage | null>(null);
  const show = useCallback<ShowToast>((text, tone = 'info', action) => {
    function onPress(): void {
      setCurrent(null);
      action?.onPress();
    }
    const message = { text, tone, action: action && { ...action, onPress } };
    setCurrent(message);
    return () => setCurrent((shown) => (shown === message ? null : shown));
  }, []);

  useEffect(() => {
    if (!current) return;
    const shortestMs = current.action ? SHORTEST_WITH_ACTION_MS : SHORTEST_MS;
    const readingMs = Math.max(shortestMs, current.text.length * MS_PER_CHARACTER);
    const timer = setTimeout(() => setCurrent(null), readingMs);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <ShowContext value={show}>
      <CurrentContext value={current}>{children}</CurrentContext>
    </ShowContext>
  );
}

/** Returns a function that shows a short message. A new message replaces the last. */
export function useToast(): ShowToast {
  const show = useContext(ShowContext);
  if (!show) throw new Error('useToast needs a ToastProvider above it.');
  return show;
}

export function useCurrentToast(): ToastMessage | null {
  return useContext(CurrentContext);
}

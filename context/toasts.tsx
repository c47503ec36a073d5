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
}

type ShowToast = (text: string, tone?: ToastMessage['tone']) => void;

const SHORTEST_MS = 4000;
const MS_PER_CHARACTER = 70;

// Two contexts, so that a toast redraws its host and not every screen that can show one.
const ShowContext = createContext<ShowToast | null>(null);
const CurrentContext = createContext<ToastMessage | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [current, setCurrent] = useState<ToastMessage | null>(null);
  const show = useCallback<ShowToast>((text, tone = 'info') => setCurrent({ text, tone }), []);

  useEffect(() => {
    if (!current) return;
    const readingMs = Math.max(SHORTEST_MS, current.text.length * MS_PER_CHARACTER);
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

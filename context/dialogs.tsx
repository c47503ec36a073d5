import {
  createContext,
  useCallback,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** Between the message and the buttons: a field, choices, a table. */
  children?: ReactNode;
}

interface OpenQuestion {
  question: Question;
  answer(confirmed: boolean): void;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);
const OpenContext = createContext<OpenQuestion | null>(null);

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const settleLast = useRef<(confirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(
    (question) =>
      new Promise((resolve) => {
        // A double tap asks twice. The first question is cancelled, so the action runs once.
        settleLast.current?.(false);
        settleLast.current = resolve;
        setOpen({
          question,
          answer(confirmed) {
            setOpen(null);
            resolve(confirmed);
          },
        });
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      <OpenContext value={open}>{children}</OpenContext>
    </ConfirmContext>
  );
}

/** Returns a function that asks in a dialog, and resolves to whether the user agreed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a DialogProvider above it.');
  return confirm;
}

export function useOpenQuestion(): OpenQuestion | null {
  return useContext(OpenContext);
}

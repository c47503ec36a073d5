import type { ReactElement } from 'react';
import { useOpenQuestion } from '@/context/dialogs';
import { Dialog } from './Dialog';

/** Draws what `useConfirm` asks. Mount it once. */
export function DialogHost(): ReactElement | null {
  const open = useOpenQuestion();
  if (!open) return null;
  return (
    <Dialog
      {...open.question}
      onConfirm={() => open.answer(true)}
      onCancel={() => open.answer(false)}
    />
  );
}

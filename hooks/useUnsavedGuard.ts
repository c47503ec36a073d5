import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useConfirm } from '@/context/dialogs';
import { askBeforeUnload } from '@/device/unload';

/**
 * Asks before a form with edits is left. Call the returned function just before leaving on Save.
 * `onSettled` is called once the edits are saved or discarded.
 */
export function useUnsavedGuard(hasEdits: boolean, onSettled?: () => void): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  useEffect(() => (hasEdits ? askBeforeUnload() : undefined), [hasEdits]);
  usePreventRemove(hasEdits, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you have changed here is not saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        danger: true,
      }));
    if (!mayLeave) return;
    onSettled?.();
    navigation.dispatch(data.action);
  });
  return () => {
    isSaved.current = true;
    onSettled?.();
  };
}

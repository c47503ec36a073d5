import { useEffect, useRef, useState } from 'react';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { Editing } from '@/core/editing/draft';
import type { LeagueView } from '@/sync/view/leagueView';

/** A large form is written at a pause in the typing, and not at each key. */
const PAUSE_MS = 150;

const keyOf = (view: LeagueView, tryoutId = 'new'): string => `form/${view.id}/${tryoutId}`;

/** The form that a restart left unsaved, if any. */
export function useLeftForm(view: LeagueView, tryoutId?: string): Editing | undefined {
  const { preferences } = useClient();
  const toast = useToast();
  const [left] = useState(() => {
    const found = preferences.get<Editing>(keyOf(view, tryoutId));
    // A new tryout may have been saved in the instant before the restart.
    return found && (tryoutId || !view.setup(found.draft.id)) ? found : undefined;
  });
  useEffect(() => void (left && toast('Your unsaved changes are back')), [left, toast]);
  return left;
}

/** Keeps a form's edits on this device. Call the returned function once they are saved or discarded. */
export function useKeptForm(
  view: LeagueView,
  tryoutId: string | undefined,
  edited: Editing | undefined,
): () => void {
  const { preferences } = useClient();
  const key = keyOf(view, tryoutId);
  const isSettled = useRef(false);
  useEffect(() => {
    if (!edited) return preferences.set(key, undefined);
    const timer = setTimeout(() => isSettled.current || preferences.set(key, edited), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [preferences, key, edited]);
  return () => {
    isSettled.current = true;
    preferences.set(key, undefined);
  };
}

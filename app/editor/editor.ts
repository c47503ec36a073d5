import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type { Draft, NewId } from '@/core/editing/draft';

/** The one event that is unfolded, and the skill whose page it shows. */
export interface Unfolded {
  eventId: string;
  skillIndex?: number;
  /** What to scroll to. The name also takes the keyboard. */
  shows?: 'card' | 'name' | 'skill';
}

/** The event or skill whose sheet is open. */
export interface MenuTarget {
  eventId: string;
  skillId?: string;
}

/** What the form's parts can do. It never changes, so using it costs a keystroke nothing. */
export interface Editor {
  /** Says whether the edit was made. A toast says why not. */
  edit: (change: (draft: Draft) => Draft) => boolean;
  newId: NewId;
  unfold: (unfolded: Unfolded | undefined) => void;
  showMenu: (target: MenuTarget | undefined) => void;
  /** Scrolls as little as brings a view into sight. */
  reveal: (view: View | null) => void;
  scrollRef: AnimatedRef<ScrollView>;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor needs a TryoutForm above it.');
  return editor;
}

/** A ref for a view that is scrolled into sight whenever there is a new `reason`. */
export function useRevealed(reason: Unfolded | undefined): RefObject<View | null> {
  const { reveal } = useEditor();
  const view = useRef<View>(null);
  useEffect(() => {
    if (reason) reveal(view.current);
  }, [reason, reveal]);
  return view;
}

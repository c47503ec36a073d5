import { createContext, useContext } from 'react';
import type { ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type { Draft, NewId } from '@/core/editing/draft';

/** The one event that is unfolded, and the skill whose page it shows. */
export interface Unfolded {
  eventId: string;
  skillIndex?: number;
  /** Scrolls to it, or also gives its name the keyboard. */
  shows?: 'card' | 'name';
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

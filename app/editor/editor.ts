import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type { Question } from '@/context/dialogs';
import type { Draft, Editing, NewId } from '@/core/editing/draft';
import { countOf } from '@/core/text/phrases';
import type { LiveRating } from '@/core/reading/ratings';
import type { LeagueView } from '@/sync/view/leagueView';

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
  view: LeagueView;
  tryoutId: string;
  /** Says whether the edit was made. A toast says why not. */
  edit: (change: (draft: Draft) => Draft) => boolean;
  /** The form as it is now, for an event handler. */
  latest: () => Editing;
  /** The ratings of these skills that this device has now, for an event handler. */
  ratingsOf: (skillIds: readonly string[]) => LiveRating[];
  /** Tells of an unsaved edit, in a toast with Undo. */
  offerUndo: (text: string, undo: () => void) => void;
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

export function besideQuestion(skillName: string, ratings: number, kind: string): Question {
  return {
    title: 'Add a new skill beside it?',
    message: `${skillName} has ${countOf(ratings, 'rating')}, so it cannot become a ${kind}. It can stay as it is, with a new skill under it.`,
    confirmLabel: 'Add new skill',
  };
}

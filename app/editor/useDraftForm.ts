import { useFormik } from 'formik';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { dayOf } from '@/core/text/dates';
import { blankDraft, draftOf, type Editing, type NewId } from '@/core/editing/draft';
import { follow } from '@/core/editing/follow';
import { isSame } from '@/core/editing/isSame';
import { firstProblem, type FormProblem } from '@/core/editing/problems';
import { Refusal } from '@/core/protocol/errors';
import type { Setup } from '@/core/reading/setup';
import type { LeagueView } from '@/sync/view/leagueView';
import type { Editor } from './editor';
import { useKeptForm, useLeftForm } from './useKeptForm';

interface DraftForm extends Pick<Editor, 'edit' | 'latest' | 'newId'> {
  editing: Editing;
  hasEdits: boolean;
  /** Stops keeping the edits for a restart. */
  forget: () => void;
  /** Whether Save has been tried. Until then an empty field is no mistake. */
  isJudged: boolean;
  /** Once it is judged. */
  problem: FormProblem | undefined;
  /** Resolves to what keeps the draft from being saved, if anything. */
  judge: () => Promise<FormProblem | undefined>;
}

export function useDraftForm(view: LeagueView, stored: Setup | undefined): DraftForm {
  const client = useClient();
  const toast = useToast();
  const newId = useCallback<NewId>(() => client.newId(), [client]);
  const left = useLeftForm(view, stored?.tryout.id);
  const [first] = useState((): Editing => {
    if (left) return left;
    const opened = stored
      ? draftOf(stored, newId)
      : blankDraft(view.tryouts(), dayOf(client.now()), newId);
    return { opened, draft: opened };
  });
  const isOpen = stored?.tryout.status === 'open';
  const { values, submitCount, setValues, submitForm } = useFormik<{ edited?: Editing }>({
    // Given the whole form here, formik would copy it, and compare all of it on every keystroke.
    initialValues: {},
    // Each row shows its own errors, so a keystroke needs no second render for formik's.
    validateOnChange: false,
    onSubmit: async ({ edited = first }) => firstProblem(edited.draft, isOpen),
  });
  const editing = values.edited ?? first;

  // Formik's values lag until the next render, and an edit may come before that.
  const newest = useRef(first);
  const latest = useCallback(() => newest.current, []);
  const update = useCallback(
    (next: Editing) => {
      if (next === newest.current) return;
      newest.current = next;
      void setValues({ edited: next });
    },
    [setValues],
  );

  useLayoutEffect(() => {
    if (stored) update(follow(latest(), stored, newId));
  }, [stored, update, latest, newId]);

  const edit = useCallback<Editor['edit']>(
    (change) => {
      const { opened, draft } = latest();
      try {
        update({ opened, draft: change(draft) });
        return true;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        toast(error.message, 'error');
        return false;
      }
    },
    [latest, update, toast],
  );

  const isJudged = submitCount > 0;
  const hasEdits = !isSame(editing.opened, editing.draft);
  const forget = useKeptForm(view, stored?.tryout.id, hasEdits ? editing : undefined);
  return {
    editing,
    hasEdits,
    forget,
    isJudged,
    problem: isJudged ? firstProblem(editing.draft, isOpen) : undefined,
    judge: submitForm,
    edit,
    latest,
    newId,
  };
}

import { useFormik } from 'formik';
import { useCallback, useState } from 'react';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { dayOf } from '@/core/dates';
import { blankDraft, draftOf, type Draft, type NewId } from '@/core/editing/draft';
import { firstProblem, type FormProblem } from '@/core/editing/problems';
import { Refusal } from '@/core/errors';
import type { Setup } from '@/core/reading/setup';
import type { LeagueView } from '@/sync/view/leagueView';
import type { Editor } from './editor';

interface DraftForm extends Pick<Editor, 'edit' | 'newId'> {
  opened: Draft;
  draft: Draft;
  hasEdits: boolean;
  /** Whether Save has been tried. Until then an empty field is no mistake. */
  isJudged: boolean;
  problem: FormProblem | undefined;
  /** Resolves to whether the draft may be saved. */
  submit: () => Promise<boolean>;
}

export function useDraftForm(view: LeagueView, stored: Setup | undefined): DraftForm {
  const client = useClient();
  const toast = useToast();
  const newId = useCallback<NewId>(() => client.newId(), [client]);
  const [opened] = useState(() =>
    stored ? draftOf(stored, newId) : blankDraft(view.tryouts(), dayOf(client.now()), newId),
  );
  const isOpen = stored?.tryout.status === 'open';
  const { values, dirty, submitCount, setValues, submitForm } = useFormik({
    initialValues: opened,
    // Each row shows its own errors, so a keystroke needs no second render for formik's.
    validateOnChange: false,
    validateOnBlur: false,
    validate: (draft) => {
      const problem = firstProblem(draft, isOpen);
      return problem ? { [problem.section]: problem.message } : {};
    },
    onSubmit: async () => true,
  });

  const edit = useCallback<Editor['edit']>(
    (change) => {
      try {
        void setValues(change);
        return true;
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        toast(error.message, 'error');
        return false;
      }
    },
    [setValues, toast],
  );

  return {
    opened,
    draft: values,
    hasEdits: dirty,
    isJudged: submitCount > 0,
    problem: firstProblem(values, isOpen),
    submit: async () => (await submitForm()) === true,
    edit,
    newId,
  };
}

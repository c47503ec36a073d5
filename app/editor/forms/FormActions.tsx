import { useState, type ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { useToast } from '@/context/toasts';
import { allSkills, byId, type Draft } from '@/core/editing/draft';
import {
  additionWarnings,
  formOf,
  withForm,
  withFormAdded,
  withoutAdded,
} from '@/core/editing/forms';
import { firstProblem } from '@/core/editing/problems';
import { formFileName } from '@/core/export/fileName';
import type { Form } from '@/core/forms/form';
import { formCsv } from '@/core/forms/formCsv';
import { countOf } from '@/core/text/phrases';
import { shareFile } from '@/device/files';
import { guardTouches } from '@/hooks/useTouchGuard';
import { SHARE_FAILED } from '@/sync/api/failure';
import { useEditor } from '../editor';
import { PasteSheet } from './PasteSheet';

interface PasteProps {
  isEmpty: boolean;
  /** Once a tryout has been open, a form can only add to it. */
  mayReplace: boolean;
}

/** Pastes into a saved tryout. */
export function PasteForm({ isEmpty, mayReplace }: PasteProps): ReactElement {
  const { edit, latest, newId, offerUndo } = useEditor();
  const [isPasting, setPasting] = useState(false);

  function take(form: Form, change: typeof withForm): void {
    const before = latest().draft;
    const { events, scale, total, removed } = before;
    if (!edit((draft) => change(draft, form, newId))) return;
    setPasting(false);
    const [earlier, after] = [byId(allSkills(before)), latest().draft];
    const added = allSkills(after).filter(({ id }) => !earlier.has(id));
    offerUndo(`${countOf(added.length, 'skill')} added`, () =>
      edit((draft) =>
        change === withFormAdded
          ? withoutAdded(draft, before, after)
          : { ...draft, events, scale, total, removed },
      ),
    );
  }

  const add = { title: 'Add to this tryout', onPress: (form: Form) => take(form, withFormAdded) };
  const replace = {
    title: isEmpty ? 'Use this form' : 'Replace its events',
    onPress: (form: Form) => take(form, withForm),
  };
  return (
    <>
      <LinkButton title="Paste a form" icon="clipboard" onPress={() => setPasting(true)} />
      <PasteSheet
        visible={isPasting}
        actions={!mayReplace ? [add] : isEmpty ? [replace] : [add, replace]}
        warningsFor={
          mayReplace && isEmpty ? undefined : (form) => additionWarnings(latest().draft, form)
        }
        onClose={() => setPasting(false)}
      />
    </>
  );
}

/** Shares what is on screen: the stored set-up of a closed tryout, or else the draft. */
export function ShareForm({ isClosed }: { isClosed?: boolean }): ReactElement {
  const { latest } = useEditor();
  const toast = useToast();

  function share(draft: Draft): void {
    guardTouches();
    const problem = !isClosed && firstProblem(draft, false);
    if (problem) return void toast(problem.message, 'error');
    shareFile(formFileName(draft.name), formCsv(formOf(draft))).catch(() =>
      toast(SHARE_FAILED, 'error'),
    );
  }

  return (
    <LinkButton
      title="Share form"
      icon="share"
      onPress={() => share(latest()[isClosed ? 'opened' : 'draft'])}
    />
  );
}

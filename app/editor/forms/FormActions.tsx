import { useState, type ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { useToast } from '@/context/toasts';
import { skillCount, type Draft } from '@/core/editing/draft';
import { formOf, withForm, withFormAdded } from '@/core/editing/forms';
import { firstProblem } from '@/core/editing/problems';
import { formFileName } from '@/core/export/fileName';
import type { Form } from '@/core/forms/form';
import { formCsv } from '@/core/forms/formCsv';
import { countOf } from '@/core/plural';
import { shareFile } from '@/device/files';
import { guardTouches } from '@/hooks/useTouchGuard';
import { SHARE_FAILED } from '../../export/shareFailed';
import { useEditor } from '../editor';
import { PasteSheet } from './PasteSheet';

/** Pastes into a saved tryout. Once it has been open, a form can only add to it. */
export function PasteForm({ mayReplace }: { mayReplace: boolean }): ReactElement {
  const { edit, latest, newId, offerUndo } = useEditor();
  const [opened, setOpened] = useState<{ isEmpty: boolean }>();

  function action(
    title: string,
    change: typeof withForm,
  ): { title: string; onPress: (form: Form) => void } {
    function onPress(form: Form): void {
      const { events, scale, total, removed } = latest().draft;
      let count = 0;
      const isMade = edit((draft) => {
        const next = change(draft, form, newId);
        count = skillCount(next.events) - (change === withForm ? 0 : skillCount(events));
        return next;
      });
      if (!isMade) return;
      setOpened(undefined);
      offerUndo(`${countOf(count, 'skill')} pasted`, () =>
        edit((draft) => ({ ...draft, events, scale, total, removed })),
      );
    }
    return { title, onPress };
  }

  const adds = !mayReplace || !opened?.isEmpty;
  return (
    <>
      <LinkButton
        title="Paste a form"
        icon="clipboard"
        onPress={() => setOpened({ isEmpty: skillCount(latest().draft.events) === 0 })}
      />
      {opened && (
        <PasteSheet
          actions={[
            ...(adds ? [action('Add to this tryout', withFormAdded)] : []),
            ...(mayReplace
              ? [action(adds ? 'Replace its events' : 'Use this form', withForm)]
              : []),
          ]}
          hint={adds ? 'Skills that the tryout already has stay as they are.' : undefined}
          onClose={() => setOpened(undefined)}
        />
      )}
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

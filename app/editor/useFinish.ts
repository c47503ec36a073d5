import { useRef, useState } from 'react';
import { useConfirm } from '@/context/dialogs';
import { allSkills, byId, titleOf, type RatingsShown } from '@/core/editing/draft';
import { addBeside, editSkill } from '@/core/editing/edits';
import { rescalesOf } from '@/core/editing/rescales';
import { saveChanges } from '@/core/editing/save';
import { otherKindOf } from '@/core/editing/scoringDraft';
import { savedWords, undoOfSave } from '@/core/editing/undoSave';
import { useDelete, useSubmit, useUndoToast } from '@/hooks/useSubmit';
import { guardTouches } from '@/hooks/useTouchGuard';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { useShowList } from '../navigation/useShowList';
import { besideQuestion, type Editor } from './editor';

interface Finish {
  /** The question that is open, if any. */
  question: 'delete' | 'rescale' | undefined;
  ask: (question: Finish['question']) => void;
  /** Saves a draft that has no problem, after any question that it raises. */
  save: () => Promise<void>;
  saveWith: (ratingsShown?: RatingsShown) => void;
  deleteTryout: (ratingsShown: number) => void;
  reopen: () => void;
}

/** What the form does to the league, and the questions that come first. */
export function useFinish(editor: Editor, hasEdits: boolean, onLeave: () => void): Finish {
  const { view, tryoutId, latest, edit, newId, ratingsOf } = editor;
  const leagueId = view.id;
  const submit = useSubmit(leagueId);
  const remove = useDelete(leagueId);
  const offerUndo = useUndoToast(leagueId);
  const confirm = useConfirm();
  const showList = useShowList();
  const allowLeaving = useUnsavedGuard(hasEdits, onLeave);
  const isSaved = useRef(false);
  const [question, ask] = useState<Finish['question']>();

  function saveWith(ratingsShown?: RatingsShown): void {
    ask(undefined);
    const editing = latest();
    const rescales = view.read(rescalesOf, editing);
    const changes = saveChanges({ ...editing, leagueId, rescales, ratingsShown });
    const before = view.setup(tryoutId);
    // A second press can land while the screen slides away.
    if (isSaved.current || (changes.length > 0 && !submit(changes))) return;
    isSaved.current = true;
    allowLeaving();
    showList('Tryout', { leagueId, tryoutId });
    const text = before && savedWords(before, changes);
    if (text) offerUndo(text, view.read(undoOfSave, before, changes));
  }

  async function save(): Promise<void> {
    const { opened, draft } = latest();
    const before = byId(allSkills(opened));
    for (const skill of allSkills(draft)) {
      const { scoring } = before.get(skill.id) ?? skill;
      const kind = otherKindOf(scoring, skill.scoring);
      // They arrived after its kind was changed here.
      const ratings = kind && ratingsOf([skill.id]).length;
      if (!ratings) continue;
      if (await confirm(besideQuestion(titleOf(skill), ratings, kind))) {
        edit((now) =>
          editSkill(addBeside(now, skill, skill.scoring, newId()), skill.id, { scoring }),
        );
      }
      return;
    }
    // Once it has been open, coaches may hold ratings that nobody else has seen.
    const hasBeenOpen = view.setup(tryoutId)?.tryout.status !== 'draft';
    if (hasBeenOpen && view.read(rescalesOf, latest()).length > 0) ask('rescale');
    else saveWith();
  }

  function deleteTryout(ratingsShown: number): void {
    ask(undefined);
    const text = `${latest().opened.name} deleted`;
    if (!remove({ entity: 'tryout', id: tryoutId, ratingsShown }, text)) return;
    allowLeaving();
    showList('League', { leagueId });
  }

  function reopen(): void {
    guardTouches();
    submit([{ entity: 'tryout', op: 'upsert', payload: { id: tryoutId, status: 'open' } }]);
  }

  return { question, ask, save, saveWith, deleteTryout, reopen };
}

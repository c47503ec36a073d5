import { useRef, useState } from 'react';
import { useClient } from '@/context/session';
import type { NewChange } from '@/core/changes/change';
import { changedScale, saveChanges } from '@/core/editing/save';
import type { Saving, ScaleConfirmation } from '@/core/editing/save';
import { rescaleOutlook, skillsKept } from '@/core/editing/stakes';
import { ratingsOfTryout } from '@/core/reading/ratings';
import { useSubmit } from '@/hooks/useSubmit';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import type { LeagueView } from '@/sync/view/leagueView';
import { useShowList } from '../navigation/useShowList';
import { countRatings, type Deletion, type RatingCount } from './DeleteDialog';
import type { Rescale } from './RescaleDialog';

interface Finish {
  save: () => void;
  askToDelete: () => void;
  reopen: () => void;
  /** The question that is open, if any. */
  deletion: Deletion | undefined;
  rescale: Rescale | undefined;
}

/** What the form does to the league, and the questions that come first. */
export function useFinish(
  view: LeagueView,
  form: Omit<Saving, 'leagueId'>,
  hasEdits: boolean,
): Finish {
  const leagueId = view.id;
  const { draft, stored } = form;
  const saving = { ...form, leagueId };
  const client = useClient();
  const submit = useSubmit(leagueId);
  const showList = useShowList();
  const allowLeaving = useUnsavedGuard(hasEdits);
  const isFinished = useRef(false);
  // Each count is kept with the cursor that it was made at, and neither follows a later pull.
  const [toDelete, setToDelete] = useState<RatingCount>();
  const [toRescale, setToRescale] = useState<Pick<Rescale, 'outlook'> & { cursor: string }>();

  function finishWith(changes: readonly NewChange[]): boolean {
    // A second tap can land while the screen slides away.
    if (isFinished.current || (changes.length > 0 && !submit(changes))) return false;
    isFinished.current = true;
    allowLeaving();
    return true;
  }

  function saveWith(confirmation?: ScaleConfirmation): void {
    setToRescale(undefined);
    if (finishWith(saveChanges(saving, () => client.newId(), confirmation))) {
      showList('Tryout', { leagueId, tryoutId: draft.id });
    }
  }

  function save(): void {
    const scale = changedScale(saving);
    // Once it has been open, coaches may hold ratings that nobody else has seen.
    if (!scale || !stored || stored.tryout.status === 'draft') return saveWith();
    const ratings = ratingsOfTryout(view.state, stored.tryout, skillsKept(draft, stored));
    const values = ratings.map(({ value }) => value);
    setToRescale({ outlook: rescaleOutlook(stored.scale, scale, values), cursor: view.cursor });
  }

  function deleteTryout(): void {
    setToDelete(undefined);
    if (finishWith([{ entity: 'tryout', op: 'delete', payload: { id: draft.id } }])) {
      showList('League', { leagueId });
    }
  }

  return {
    save,
    askToDelete: () => setToDelete(countRatings(view, stored, stored?.skills ?? [])),
    reopen: () =>
      submit([{ entity: 'tryout', op: 'upsert', payload: { id: draft.id, status: 'open' } }]),
    deletion: toDelete && {
      ...toDelete,
      kind: 'tryout',
      name: stored?.tryout.name ?? '',
      onConfirm: deleteTryout,
      onCancel: () => setToDelete(undefined),
    },
    rescale: toRescale && {
      outlook: toRescale.outlook,
      onConfirm: (confirmScale) => saveWith({ confirmScale }),
      onCancel: () => setToRescale(undefined),
    },
  };
}

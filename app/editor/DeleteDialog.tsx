import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { LIMITS } from '@/core/fields/limits';
import { countOf } from '@/core/text/phrases';
import { ratingsOfTryout, type LiveRating } from '@/core/reading/ratings';
import type { Setup } from '@/core/reading/setup';
import { useAnswer } from '@/hooks/useAnswer';
import { closedRanksWarning } from '@/hooks/useClosedRanks';
import { useEditor } from './editor';
import { Unsynced } from './Unsynced';

const CONSEQUENCES = {
  tryout: 'For every coach, this deletes its events, skills, notes and',
  event: 'When you save, this deletes the event with its skills and',
  skill: 'When you save, this deletes the skill with its',
};

interface Props {
  kind: keyof typeof CONSEQUENCES;
  name: string;
  stored: Setup;
  /** The skills whose ratings go with it. */
  skillIds: readonly string[];
  /** Gets the ratings that were counted. */
  onConfirm: (ratings: readonly LiveRating[]) => void;
  onCancel: () => void;
}

export function DeleteDialog(props: Props): ReactElement {
  const { kind, name, stored, skillIds, onConfirm, onCancel } = props;
  const skills = stored.skills.filter(({ id }) => skillIds.includes(id));
  const { view } = useEditor();
  const ratings = useAnswer(view, ratingsOfTryout, stored.tryout, skills);
  // A closed tryout may combine this one.
  const deletes = (kind === 'tryout' ? [stored.tryout] : skills).map(
    ({ kind: entity, id }) => ({ entity, op: 'delete', payload: { id } }) as const,
  );
  const warning = useAnswer(view, () => closedRanksWarning(view, deletes));
  return (
    <Dialog
      title={`Delete ${name}?`}
      message={`${CONSEQUENCES[kind]} ${countOf(ratings.length, 'rating')}. It stays in Recently deleted for ${LIMITS.deletedDays} days.`}
      confirmLabel={`Delete ${kind}`}
      danger
      onConfirm={() => onConfirm(ratings)}
      onCancel={onCancel}
    >
      {!!warning && <Notice tone="warning">{warning}</Notice>}
      {skills.length > 0 && stored.tryout.status !== 'draft' && (
        <Unsynced>Ratings that a coach has not yet synced are not in this count.</Unsynced>
      )}
    </Dialog>
  );
}

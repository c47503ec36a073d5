import type { ReactElement } from 'react';
import { CoachSyncList } from '@/components/CoachSyncList';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import type { PlacedSkill } from '@/core/reading/setup';
import { countOf } from '@/core/plural';
import { ratingsOfTryout } from '@/core/reading/ratings';
import type { Setup } from '@/core/reading/setup';
import type { LeagueView } from '@/sync/view/leagueView';

export interface RatingCount {
  ratings: number;
  /** The commit that the count was made at. The server destroys nothing that came later. */
  cursor: string;
  /** Whether coaches may hold ratings that have not arrived. */
  mayGrow: boolean;
}

export function countRatings(
  view: LeagueView,
  stored: Setup | undefined,
  skills: readonly PlacedSkill[],
): RatingCount {
  return {
    ratings: stored ? ratingsOfTryout(view.state, stored.tryout, skills).length : 0,
    cursor: view.cursor,
    mayGrow: skills.length > 0 && stored?.tryout.status !== 'draft',
  };
}

export interface Deletion extends RatingCount {
  kind: 'tryout' | 'event' | 'skill';
  name: string;
  onConfirm: (cursor: string) => void;
  onCancel: () => void;
}

function consequence({ kind, ratings }: Deletion): string {
  const lost = countOf(ratings, 'rating');
  if (kind === 'tryout') {
    return `This deletes its events, skills, notes and ${lost}, for every coach. It cannot be undone.`;
  }
  const parts = kind === 'event' ? 'its skills and' : 'its';
  return `When you save, this deletes the ${kind} with ${parts} ${lost}.`;
}

export function DeleteDialog({ view, ...deletion }: Deletion & { view: LeagueView }): ReactElement {
  const { kind, name, cursor, mayGrow, onConfirm, onCancel } = deletion;
  return (
    <Dialog
      title={`Delete ${name}?`}
      message={consequence(deletion)}
      confirmLabel={`Delete ${kind}`}
      danger
      onConfirm={() => onConfirm(cursor)}
      onCancel={onCancel}
    >
      {mayGrow && (
        <>
          <Text variant="small" color="muted">
            Ratings that a coach has not yet synced are not in this count.
          </Text>
          <CoachSyncList view={view} />
        </>
      )}
    </Dialog>
  );
}

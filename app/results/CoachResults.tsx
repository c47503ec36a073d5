import type { ReactElement, ReactNode } from 'react';
import { Text } from '@/components/ui/Text';
import type { LeagueState } from '@/core/league/state';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { LeftOut, MemberRow } from '@/core/league/rows';
import { survivorOf } from '@/core/reading/children';
import { fullName } from '@/core/reading/names';
import { formatAverage } from '@/core/reading/scorecard';
import { groupedBy } from '@/core/utils/lists';
import { useAnswer } from '@/hooks/useAnswer';
import { heldSetup } from '../scoring/store/hooks';
import type { ScoringStore } from '../scoring/store/store';
import { CoachTallies } from './CoachTallies';
import { LeaveOutLink } from './LeaveOutLink';
import { RankByEvened } from './RankByEvened';
import { useResults } from './useResults';

function leanWords(lean: number): string {
  const size = formatAverage(Math.abs(lean));
  return Number(size) === 0
    ? 'No clear lean'
    : `${size} ${lean > 0 ? 'higher' : 'lower'} than the others`;
}

function leftOutWords(state: LeagueState, theirs: readonly LeftOut[]): string | undefined {
  if (theirs.some(({ athleteId }) => !athleteId)) return 'All their ratings are left out.';
  const athletes = theirs.flatMap(({ athleteId }) => survivorOf(state, athleteId!) ?? []);
  return athletes.length > 0 ? `Left out for ${athletes.map(fullName).join(', ')}.` : undefined;
}

/** For the owner: how each coach rated, and whether their ratings count. */
export function CoachResults({ scoring }: { scoring: ScoringStore }): ReactElement {
  const { coaches } = useResults(scoring);
  const { leftOut = [] } = useAnswer(scoring, heldSetup).tryout;
  const leftOutWordsBy = useAnswer(
    scoring.view,
    (state) =>
      new Map(
        [...groupedBy(leftOut, ({ coachId }) => coachId)].map(([id, theirs]) => [
          id,
          leftOutWords(state, theirs),
        ]),
      ),
  );

  function more(coach: MemberRow): ReactNode {
    const result = coaches.get(coach.userId);
    const out = leftOutWordsBy.get(coach.userId);
    if (!result && !out) return undefined;
    const { athletes = 0, lean, isOpposite } = result ?? {};
    return (
      <>
        <Text variant="small">
          {joinFacts(
            countOf(athletes, 'athlete'),
            coaches.size > 1 && lean !== undefined && leanWords(lean),
          )}
        </Text>
        {isOpposite && (
          <Text variant="smallStrong" color="orangeText">
            Their ratings run opposite to the others’ on the same athletes. Did they read the scale
            upside down?
          </Text>
        )}
        {out && <Text variant="smallStrong">{out}</Text>}
        {(coaches.size > 1 || out) && <LeaveOutLink scoring={scoring} coach={coach} />}
      </>
    );
  }

  return (
    <>
      {coaches.size > 1 && <RankByEvened tryoutId={scoring.tryoutId} />}
      <CoachTallies scoring={scoring} more={more} />
    </>
  );
}

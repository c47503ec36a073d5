import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import type { LeagueState } from '@/core/league/state';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { LeftOut, MemberRow, TryoutRow } from '@/core/league/rows';
import { survivorOf } from '@/core/reading/children';
import { fullName } from '@/core/reading/names';
import { formatAverage } from '@/core/reading/scorecard';
import { separateGroupsIn } from '@/core/results/evening';
import { coachResultsOf } from '@/core/results/leans';
import type { Results } from '@/core/results/results';
import { groupedBy } from '@/core/utils/lists';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScoringStore } from '../scoring/store/store';
import { CoachTallies } from './CoachTallies';
import { NoRanks } from './Freshness';
import { LeaveOutLink } from './LeaveOutLink';
import { isLack, useResults } from './useResults';

function leanWords(lean: number): string {
  const size = formatAverage(Math.abs(lean));
  return Number(size) === 0
    ? 'Level with the others'
    : `${size} ${lean > 0 ? 'higher' : 'lower'} than the others`;
}

/** By coach, which of their ratings do not count. */
function leftOutWords(state: LeagueState, leftOut: readonly LeftOut[]): Map<string, string> {
  const words = new Map<string, string>();
  for (const [coachId, theirs] of groupedBy(leftOut, (one) => one.coachId)) {
    const names = theirs
      .flatMap(({ athleteId = '' }) => survivorOf(state, athleteId) ?? [])
      .map(fullName);
    if (theirs.some(({ athleteId }) => !athleteId))
      words.set(coachId, 'All their ratings are left out, except measures and choices.');
    else if (names.length > 0) words.set(coachId, `Left out for ${names.join(', ')}.`);
  }
  return words;
}

/** For the owner: how each coach rated, and whether their ratings count. */
export function CoachResults({ scoring }: { scoring: ScoringStore }): ReactElement {
  const results = useResults(scoring.view, scoring.tryoutId);
  if (!isLack(results)) return <Compared scoring={scoring} results={results} />;
  return (
    <>
      <NoRanks lack={results} />
      <CoachTallies scoring={scoring} />
    </>
  );
}

function Compared({ scoring, results }: { scoring: ScoringStore; results: Results }): ReactElement {
  const submit = useSubmit(scoring.view.id);
  const coaches = useMemo(() => coachResultsOf(results), [results]);
  const { id, leftOut = [], setAside = [], rankBy, inCommonOnly } = results.setup.tryout;
  const isEvened = rankBy === 'evened';
  const leftOutWordsBy = useAnswer(scoring.view, (state) => leftOutWords(state, leftOut));

  function set(fields: Pick<TryoutRow, 'rankBy' | 'inCommonOnly'>): void {
    submit([{ entity: 'tryout', op: 'upsert', payload: { id, ...fields } }]);
  }

  function more(coach: MemberRow): ReactNode {
    const result = coaches.get(coach.userId);
    const out = leftOutWordsBy.get(coach.userId);
    const isAside = setAside.some(({ coachId }) => coachId === coach.userId);
    if (!result && !out && !isAside) return undefined;
    const { athletes = 0, lean, isOpposite } = result ?? {};
    return (
      <>
        <Text variant="small">
          {joinFacts(countOf(athletes, 'athlete'), lean !== undefined && leanWords(lean))}
        </Text>
        {isOpposite && (
          <Text variant="smallStrong" color="orangeText">
            Their ratings run opposite to the others’ on the same athletes. Did they read the scale
            upside down?
          </Text>
        )}
        {isAside && (
          <Text variant="smallStrong">
            Some entries are set aside. The league’s Coaches screen puts them back.
          </Text>
        )}
        {out && <Text variant="smallStrong">{out}</Text>}
        {(coaches.size > 1 || out) && <LeaveOutLink scoring={scoring} coach={coach} />}
      </>
    );
  }

  return (
    <>
      {(coaches.size > 1 || isEvened) && (
        <Choice
          kind="checkbox"
          title="Rank by evened average"
          description="Allows for kinder and stricter coaches, going by the children that they have in common. It changes the ranks for everyone."
          checked={isEvened}
          onPress={() => set({ rankBy: isEvened ? 'average' : 'evened', inCommonOnly: true })}
        />
      )}
      {isEvened && separateGroupsIn(results.groups).exist && (
        <Choice
          kind="checkbox"
          title="The groups were alike"
          description="Some groups shared no coach. Tick this to even between them too, but not if they were sorted by ability: that would make the ranking worse."
          checked={!inCommonOnly}
          onPress={() => set({ inCommonOnly: !inCommonOnly })}
        />
      )}
      <CoachTallies scoring={scoring} more={more} />
    </>
  );
}

import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/context/dialogs';
import type { LeagueState } from '@/core/league/state';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { LeftOut, MemberRow } from '@/core/league/rows';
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

const WERE_GROUPS_ALIKE = {
  title: 'Were the groups alike?',
  message:
    'Some groups of children shared no coach, so evening has to assume that they were equally good. If they were sorted by ability, it would make the ranking worse.',
  confirmLabel: 'They were alike',
};

function leanWords(lean: number): string {
  const size = formatAverage(Math.abs(lean));
  return Number(size) === 0
    ? 'Level with the others'
    : `${size} ${lean > 0 ? 'higher' : 'lower'} than the others`;
}

function leftOutWords(state: LeagueState, theirs: readonly LeftOut[]): string | undefined {
  if (theirs.some(({ athleteId }) => !athleteId))
    return 'All their ratings are left out, except measures and choices.';
  const athletes = theirs.flatMap(({ athleteId }) => survivorOf(state, athleteId!) ?? []);
  return athletes.length > 0 ? `Left out for ${athletes.map(fullName).join(', ')}.` : undefined;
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
  const confirm = useConfirm();
  const coaches = useMemo(() => coachResultsOf(results), [results]);
  const { id, leftOut = [], rankBy } = results.setup.tryout;
  const isEvened = rankBy === 'evened';
  const leftOutWordsBy = useAnswer(
    scoring.view,
    (state) =>
      new Map(
        [...groupedBy(leftOut, ({ coachId }) => coachId)].map(([coachId, theirs]) => [
          coachId,
          leftOutWords(state, theirs),
        ]),
      ),
  );

  async function switchEvening(): Promise<void> {
    const mustAsk = !isEvened && separateGroupsIn(results.groups).exist;
    if (mustAsk && !(await confirm(WERE_GROUPS_ALIKE))) return;
    const payload = { id, rankBy: isEvened ? 'average' : 'evened' } as const;
    submit([{ entity: 'tryout', op: 'upsert', payload }]);
  }

  function more(coach: MemberRow): ReactNode {
    const result = coaches.get(coach.userId);
    const out = leftOutWordsBy.get(coach.userId);
    if (!result && !out) return undefined;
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
          onPress={() => void switchEvening()}
        />
      )}
      <CoachTallies scoring={scoring} more={more} />
    </>
  );
}

import { nextAttempt } from '@/components/measure/Attempts';
import type { Timing } from '@/components/measure/Stopwatch';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { PlacedSkill } from '@/core/reading/setup';
import { doubtAbout, measureWords } from '@/core/scoring/measures';
import type { Moment } from '@/core/scoring/stopwatch';
import { fromSent } from '@/core/skills/skill';
import { useAnswer } from '@/hooks/useAnswer';
import { usePreference } from '@/hooks/usePreference';
import { useSubmit } from '@/hooks/useSubmit';
import { rating } from '@/sync/newChanges';
import { useRequireOpen } from './hooks';
import { othersResults, rate } from './ratings';
import type { PickAthlete, ScoringStore } from './store';

interface Watch {
  athleteId: string;
  skillId: string;
  at: Moment;
}

/** A tryout's running stopwatches, which the device remembers. */
export function useWatches({ tryoutId }: ScoringStore): ReturnType<typeof usePreference<Watch[]>> {
  return usePreference<Watch[]>(`stopwatches/${tryoutId}`);
}

/** The attempts that a new time leaves standing. */
function keptOf({ measure }: PlacedSkill, made: readonly number[] = []): number[] {
  return made.slice(0, nextAttempt(measure, made));
}

/** A skill's stopwatch. It starts for `whose`, and a time is for `shows`, whose watch is drawn. */
export function useTiming(
  scoring: ScoringStore,
  skill: PlacedSkill,
  whose: PickAthlete,
  shows = whose,
): Timing & { onTime: (time: number) => void } {
  const { view, tryoutId } = scoring;
  const [running = [], setRunning] = useWatches(scoring);
  const client = useClient();
  const submit = useSubmit(view.id);
  const toast = useToast();
  const requireOpen = useRequireOpen(scoring);
  const isClosed = useAnswer(scoring, (now) => now.setup.tryout.status === 'closed');
  const theirs = useAnswer(scoring, (now) =>
    running.findIndex(
      ({ athleteId, skillId }) =>
        skillId === skill.id && now.find(athleteId)?.id === shows(now)?.id,
    ),
  );

  function setStartedAt(at: Moment | undefined): void {
    const others = running.filter((_, index) => index !== theirs);
    const athlete = whose(scoring.now);
    if (!at) setRunning(others.length > 0 ? others : undefined);
    else if (athlete && requireOpen())
      setRunning([...others, { athleteId: athlete.id, skillId: skill.id, at }]);
  }

  function onTime(time: number): void {
    const athlete = shows(scoring.now);
    if (!athlete) return;
    const kept = keptOf(skill, scoring.now.card(athlete.id).myAttempts[skill.index]);
    if (!rate(scoring, submit, { athlete, skill, value: [...kept, time] })) return;
    const others = [...kept, ...othersResults(scoring.now, skill, athlete.id)];
    const doubt = doubtAbout(skill.measure, time, others);
    const measuring = { skillId: skill.id, athleteId: athlete.id, attempt: kept.length };
    const change = (): void => scoring.place.setState({ measuring });
    if (doubt) toast(doubt, 'info', { title: 'Change', onPress: change });
  }

  function onLateTime(time: number): void {
    const athleteId = shows(scoring.now)?.id;
    if (!athleteId) return;
    // Earlier attempts may be in Not saved already, where this change replaces them.
    const refused = client
      .notSaved()
      .flatMap(({ change: { payload } }) =>
        'attempts' in payload && payload.athleteId === athleteId && payload.skillId === skill.id
          ? [payload.attempts?.map(fromSent)]
          : [],
      );
    const made = refused.at(-1) ?? scoring.now.card(athleteId).myAttempts[skill.index];
    const attempts = [...keptOf(skill, made), time];
    client.setAside(view.id, tryoutId, rating({ tryoutId, athleteId }, skill.id, attempts));
    toast(`The tryout is closed, so ${measureWords(skill.measure, time)} waits in Not saved.`);
  }

  return {
    measure: skill.measure,
    startedAt: running[theirs]?.at,
    setStartedAt,
    onTime,
    onLateTime: isClosed ? onLateTime : undefined,
  };
}

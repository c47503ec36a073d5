import { useCallback, type ReactElement } from 'react';
import { ChipGrid } from '@/components/ChipGrid';
import { ChipRow } from '@/components/ChipRow';
import { Attempts, boxCount } from '@/components/measure/Attempts';
import { Stopwatch } from '@/components/measure/Stopwatch';
import type { PlacedSkill } from '@/core/reading/setup';
import { myRating } from '@/core/scoring/edits';
import { isTimed } from '@/core/scoring/measures';
import { tick } from '@/device/haptics';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { useRequireOpen } from './store/hooks';
import { rate } from './store/ratings';
import { useTiming } from './store/stopwatches';
import type { ScoringStore, PickAthlete } from './store/store';

interface Props {
  scoring: ScoringStore;
  skill: PlacedSkill;
  /** Whom a press is for. */
  whose: PickAthlete;
  /** Whose value it shows, if it may be drawn before they are up. */
  shows?: PickAthlete;
  /** The room for a row of chips. */
  width: number;
  isRepeat?: boolean;
}

/** My rating of one skill of one athlete, whatever its kind. */
export function SkillControl(props: Props): ReactElement {
  return props.skill.skillKind === 'measure' ? <Measured {...props} /> : <Chosen {...props} />;
}

function Chosen({ scoring, skill, whose, shows = whose, width, isRepeat }: Props): ReactElement {
  const submit = useSubmit(scoring.view.id);
  const value = useAnswer(scoring, (now) => {
    const athlete = shows(now);
    return athlete && myRating(now.card(athlete.id), skill);
  });
  const onChoose = useCallback(
    (chosen: number) => {
      const athlete = whose(scoring.now);
      if (athlete && rate(scoring, submit, { athlete, skill, value: chosen })) tick();
    },
    [scoring, submit, skill, whose],
  );
  const grid = { name: skill.name, value, onChoose, width, isRepeat };

  return skill.skillKind === 'choice' ? (
    <ChipGrid {...grid} chips={skill.choices} />
  ) : (
    <ChipRow {...grid} scale={skill.scale} labels={skill.labels} rubric={skill.rubric} />
  );
}

function Measured({ scoring, skill, whose, shows = whose }: Props): ReactElement {
  const { name, measure } = skill;
  const requireOpen = useRequireOpen(scoring);
  const attempts = useAnswer(scoring, (now) => {
    const athlete = shows(now);
    return (athlete && now.card(athlete.id).myAttempts[skill.index]) ?? [];
  });
  const timing = useTiming(scoring, skill, whose, shows);

  function open(attempt: number): void {
    const athlete = whose(scoring.now);
    if (!athlete || !requireOpen()) return;
    scoring.place.setState({ measuring: { skillId: skill.id, athleteId: athlete.id, attempt } });
  }

  return (
    <Attempts name={name} measure={measure} counting={skill} attempts={attempts} onPress={open}>
      {isTimed(measure) && (
        <Stopwatch
          name={name}
          {...timing}
          isRedo={attempts.length === boxCount(measure, attempts)}
        />
      )}
    </Attempts>
  );
}

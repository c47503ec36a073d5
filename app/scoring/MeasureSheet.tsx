import { useId, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MeasurePad } from '@/components/measure/MeasurePad';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ListedAthlete } from '@/core/reading/athletes';
import type { PlacedSkill } from '@/core/reading/setup';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { RunningWatches } from './RunningWatches';
import { neighbour, show } from './store/place';
import { othersResults, rate } from './store/ratings';
import { useTiming } from './store/stopwatches';
import type { ScoringStore } from './store/store';

const LOW_WINDOW = 700;

/** The keypad for whichever measure was pressed. It outlives its row, which a list may recycle. */
export function MeasureSheet({ scoring }: { scoring: ScoringStore }): ReactElement | null {
  const measuring = useAnswer(scoring, (now) => now.measuring);
  const athlete = useAnswer(scoring, (now) => measuring && now.find(measuring.athleteId));
  const skill = useAnswer(
    scoring,
    (now) => measuring && now.setup.skills.find(({ id }) => id === measuring.skillId),
  );
  const { who } = useAnswer(scoring, (now) => now.naming);
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  if (!measuring || !athlete || skill?.skillKind !== 'measure') return null;

  return (
    <Sheet
      isInstant
      title={isLow ? `${skill.name}: ${who(athlete)}` : skill.name}
      onClose={() => scoring.place.setState({ measuring: undefined })}
    >
      {!isLow && (
        <Text variant="strong" numberOfLines={1}>
          {who(athlete)}
        </Text>
      )}
      <RunningWatches
        scoring={scoring}
        isShown={(timed) => timed.athlete.id === athlete.id && timed.skill.id === skill.id}
      />
      <Pad
        key={measuring.athleteId + skill.id}
        {...{ scoring, athlete, skill }}
        first={measuring.attempt}
      />
    </Sheet>
  );
}

interface PadProps {
  scoring: ScoringStore;
  athlete: ListedAthlete;
  skill: PlacedSkill;
  first?: number;
}

function Pad({ scoring, athlete, skill, first }: PadProps): ReactElement {
  const submit = useSubmit(scoring.view.id);
  const group = useId();
  const timing = useTiming(scoring, skill, () => athlete);
  const card = useAnswer(scoring, (now) => now.card(athlete.id));
  const next = useAnswer(scoring, ({ lineup, choices }) =>
    choices.mode === 'skill' ? neighbour({ lineup, choices, athlete }, 'next') : undefined,
  );

  function goOn(): void {
    if (next) show(scoring, next.id);
    scoring.place.setState({ measuring: next && { skillId: skill.id, athleteId: next.id } });
  }

  return (
    <MeasurePad
      name={skill.name}
      measure={skill.measure}
      counting={skill}
      attempts={card.myAttempts[skill.index] ?? []}
      first={first}
      timing={timing}
      others={() => othersResults(scoring.now, skill, athlete.id)}
      onChange={(value) => rate(scoring, submit, { athlete, skill, value, group })}
      doneTitle={next && `Next ${next.bib ? `#${next.bib}` : next.firstName}`}
      onDone={goOn}
    />
  );
}

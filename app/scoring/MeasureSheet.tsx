import { useId, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MeasurePad } from '@/components/measure/MeasurePad';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ListedAthlete } from '@/core/reading/athletes';
import type { PlacedSkill } from '@/core/reading/setup';
import { bibAndName } from '@/core/scoring/bibs';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { useTiming } from './store/hooks';
import { neighbour, show } from './store/place';
import { othersResults, rate } from './store/ratings';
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
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  if (!measuring || !athlete || skill?.skillKind !== 'measure') return null;

  return (
    <Sheet
      title={isLow ? `${skill.name}: ${bibAndName(athlete)}` : skill.name}
      onClose={() => scoring.place.setState({ measuring: undefined })}
    >
      {!isLow && (
        <Text variant="strong" numberOfLines={1}>
          {bibAndName(athlete)}
        </Text>
      )}
      <Pad key={measuring.athleteId} {...{ scoring, athlete, skill }} first={measuring.attempt} />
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
  const timing = useTiming(scoring, skill.id, () => athlete);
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

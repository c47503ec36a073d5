import { useId, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { MeasurePad } from '@/components/measure/MeasurePad';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ListedAthlete } from '@/core/reading/athletes';
import type { PlacedSkill } from '@/core/reading/setup';
import { bibAndName } from '@/core/scoring/bibs';
import { useSubmit } from '@/hooks/useSubmit';
import { useTiming } from './store/hooks';
import { neighbour, show } from './store/place';
import { othersResults, rate } from './store/ratings';
import type { ScoringStore } from './store/store';

const LOW_WINDOW = 700;

/** The keypad for whichever measure was pressed. It outlives its row, which a list may recycle. */
export function MeasureSheet({ scoring }: { scoring: ScoringStore }): ReactElement | null {
  const measuring = useStore(scoring, (now) => now.measuring);
  const athlete = useStore(scoring, (now) => measuring && now.find(measuring.athleteId));
  const skill = useStore(
    scoring,
    (now) => measuring && now.setup.skills.find(({ id }) => id === measuring.skillId),
  );
  const isLow = useWindowDimensions().height < LOW_WINDOW;
  if (!measuring || !athlete || skill?.skillKind !== 'measure') return null;

  return (
    <Sheet
      title={isLow ? `${skill.name}: ${bibAndName(athlete)}` : skill.name}
      onClose={() => scoring.setState({ measuring: undefined })}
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
  const card = useStore(scoring, (now) => now.card(athlete.id));
  const next = useStore(scoring, (now) =>
    now.choices.mode === 'skill' ? neighbour({ ...now, athlete }, 'next') : undefined,
  );

  function goOn(): void {
    if (next) show(scoring, next.id);
    scoring.setState({ measuring: next && { skillId: skill.id, athleteId: next.id } });
  }

  return (
    <MeasurePad
      name={skill.name}
      measure={skill.measure}
      attempts={card.myAttempts[skill.index] ?? []}
      first={first}
      timing={timing}
      others={() => othersResults(scoring.getState(), skill, athlete.id)}
      onChange={(value) => rate(scoring, submit, { athlete, skill, value, group })}
      doneTitle={next && `Next ${next.bib ? `#${next.bib}` : next.firstName}`}
      onDone={goOn}
    />
  );
}

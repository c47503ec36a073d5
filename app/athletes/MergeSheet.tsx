import type { ReactElement } from 'react';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { knownChildren } from '@/core/reading/athletes';
import type { Child } from '@/core/reading/children';
import { byName } from '@/core/scoring/athleteOrder';
import { useAnswer } from '@/hooks/useAnswer';
import type { LeagueView } from '@/sync/view/leagueView';
import { AthletePicker } from './AthletePicker';
import { shownDoubles } from './LikelyDoubles';

interface Props {
  view: LeagueView;
  athlete: Child;
  onClose(): void;
  onPick(kept: Child): void;
}

/** Picks whom an athlete really is. */
export function MergeSheet({ view, athlete, onClose, onPick }: Props): ReactElement {
  const likely = new Set(
    useAnswer(view, shownDoubles)
      .map(({ extra, kept }) => [extra.id, kept.id])
      .filter((ids) => ids.includes(athlete.id))
      .flat(),
  );
  const others = useAnswer(view, knownChildren)
    .filter(({ id }) => id !== athlete.id)
    .sort((a, b) => Number(likely.has(b.id)) - Number(likely.has(a.id)) || byName(a, b));

  return (
    <Sheet
      title={athlete.walkUp ? `Who is #${athlete.walkUp.bib}?` : 'Merge into'}
      onClose={onClose}
    >
      <Text variant="small" color="muted">
        They become one athlete, with the details, notes and ratings of both. You can undo this
        later.
      </Text>
      <AthletePicker
        athletes={others}
        onPick={onPick}
        trailing={({ id }) => (likely.has(id) ? <Pill text="Likely" tone="ink" /> : undefined)}
      />
    </Sheet>
  );
}

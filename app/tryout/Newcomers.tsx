import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { Sheet } from '@/components/ui/Sheet';
import { StatusLine } from '@/components/ui/StatusLine';
import { Text } from '@/components/ui/Text';
import { KEPT_FIELDS } from '@/core/fields/athlete';
import { valuesOf } from '@/core/fields/field';
import { hasOwnList, joinedSince } from '@/core/reading/athletes';
import type { Child } from '@/core/reading/children';
import { byName } from '@/core/scoring/athleteOrder';
import { countOf } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { guardTouches } from '@/hooks/useTouchGuard';
import { afterPaint } from '@/sync/view/queries';
import { AthletePicker } from '../athletes/AthletePicker';
import { useListing } from '../athletes/useListing';
import type { ScoringState, ScoringStore } from '../scoring/store/store';

const newcomersTo = afterPaint(({ view, setup: { tryout } }: ScoringState) =>
  hasOwnList(tryout) ? view.read(joinedSince, tryout).sort(byName) : [],
);

/** Offers a reopened tryout the children who have joined the roster since, for a make-up day. */
export function Newcomers({ scoring }: { scoring: ScoringStore }): ReactElement | null {
  const newcomers = useAnswer(scoring, newcomersTo);
  const list = useListing(scoring.view.id);
  const [isOpen, setIsOpen] = useState(false);
  if (newcomers.length === 0) return null;

  function add(children: readonly Child[]): void {
    const lines = children.map((child) => ({
      ...valuesOf(KEPT_FIELDS, child),
      athleteId: child.id,
    }));
    guardTouches();
    list(scoring.tryoutId, lines, `${countOf(children.length, 'athlete')} added to the list`);
  }

  return (
    <>
      <StatusLine
        action={<LinkButton title="Add" label="Add newcomers" onPress={() => setIsOpen(true)} />}
      >
        {countOf(newcomers.length, 'athlete')} joined the roster after this tryout closed.
      </StatusLine>
      <Sheet visible={isOpen} title="Add to this tryout" onClose={() => setIsOpen(false)}>
        <Text variant="small" color="muted">
          Tap each athlete who is trying out now.
        </Text>
        {newcomers.length > 1 && (
          <Button
            title={`Add all ${newcomers.length}`}
            variant="quiet"
            onPress={() => add(newcomers)}
          />
        )}
        <AthletePicker athletes={newcomers} onPick={(child) => add([child])} />
      </Sheet>
    </>
  );
}

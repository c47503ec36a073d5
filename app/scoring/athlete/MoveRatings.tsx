import { Fragment, useState, type ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { LinkButton } from '@/components/ui/LinkButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useToast } from '@/context/toasts';
import type { AthleteRow } from '@/core/league/rows';
import { bibAndName } from '@/core/scoring/bibs';
import { movableNote, movableRatings, type Movable } from '@/core/scoring/edits';
import { isScored } from '@/core/scoring/station';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { FindAthlete } from '../jump/FindAthlete';
import { useRequireOpen } from '../store/hooks';
import { show } from '../store/place';
import { makeEdits } from '../store/ratings';
import type { ScoringStore } from '../store/store';

/** For ratings given to the wrong child: find the right one, then say what moves. */
export function MoveRatings({ scoring }: { scoring: ScoringStore }): ReactElement {
  const [from, setFrom] = useState<AthleteRow>();
  const [to, setTo] = useState<AthleteRow>();
  const toast = useToast();
  const requireOpen = useRequireOpen(scoring);

  function begin(): void {
    const { athlete, card, setup } = scoring.now;
    if (!athlete || !requireOpen()) return;
    if (isScored(card(athlete.id), setup.skills) || card(athlete.id).myNote.trim())
      setFrom(athlete);
    else toast(`You have no ratings for ${bibAndName(athlete)}.`);
  }

  function end(): void {
    setFrom(undefined);
    setTo(undefined);
  }

  return (
    <>
      <LinkButton icon="corner-up-right" title="Wrong athlete? Move my ratings" onPress={begin} />
      {from && !to && (
        <FindAthlete
          scoring={scoring}
          title="Move ratings to"
          exceptId={from.id}
          onFind={(id) => setTo(scoring.now.find(id))}
          onClose={end}
        />
      )}
      {from && to && <MoveDialog scoring={scoring} from={from} to={to} onClose={end} />}
    </>
  );
}

interface DialogProps {
  scoring: ScoringStore;
  from: AthleteRow;
  to: AthleteRow;
  onClose: () => void;
}

function MoveDialog({ scoring, from, to, onClose }: DialogProps): ReactElement {
  const { events } = useAnswer(scoring, (now) => now.setup);
  const fromCard = useAnswer(scoring, (now) => now.card(from.id));
  const toCard = useAnswer(scoring, (now) => now.card(to.id));
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const submit = useSubmit(scoring.view.id);
  const toast = useToast();

  const sides = [
    { athleteId: from.id, card: fromCard },
    { athleteId: to.id, card: toCard },
  ] as const;
  const sections = events
    .map(({ id, name, skills }) => ({ id, name, items: movableRatings(skills, ...sides) }))
    .concat({ id: 'note', name: 'Note', items: movableNote(...sides) })
    .filter(({ items }) => items.length > 0);
  // What would replace something of the right athlete's moves only if the coach ticks it.
  const moves = ({ key, replaces }: Movable): boolean => answers[key] ?? !replaces;
  const edits = sections.flatMap(({ items }) => items.filter(moves).flatMap((item) => item.edits));

  function move(): void {
    onClose();
    if (!makeEdits(scoring, submit, edits, { who: bibAndName(from), what: 'Moved ratings back' }))
      return;
    show(scoring, to.id);
    toast(`Moved to ${bibAndName(to)}.`, 'success');
  }

  return (
    <Dialog
      title="Move ratings?"
      message={`From ${bibAndName(from)} to ${bibAndName(to)}. What is not ticked stays where it is.`}
      confirmLabel="Move ratings"
      confirmDisabled={edits.length === 0}
      onConfirm={move}
      onCancel={onClose}
    >
      {sections.map(({ id, name, items }) => (
        <Fragment key={id}>
          <SectionLabel title={name} />
          {items.map((item) => (
            <Choice
              key={item.key}
              kind="checkbox"
              title={item.title}
              label={`Move ${item.title}`}
              description={
                item.replaces && `Would replace ${to.firstName || `#${to.bib}`}’s ${item.replaces}`
              }
              checked={moves(item)}
              onPress={() => setAnswers({ ...answers, [item.key]: !moves(item) })}
            />
          ))}
        </Fragment>
      ))}
    </Dialog>
  );
}

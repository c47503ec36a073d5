import { Fragment, useState, type ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { LinkButton } from '@/components/ui/LinkButton';
import { Option, OptionGroup } from '@/components/ui/Option';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useToast } from '@/context/toasts';
import type { AthleteRow } from '@/core/league/rows';
import { movableNote, movableRatings, type Movable } from '@/core/scoring/edits';
import { isScored } from '@/core/scoring/station';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { FindAthlete } from '../jump/FindAthlete';
import { useRequireOpen } from '../store/hooks';
import { show } from '../store/place';
import { makeEdits } from '../store/ratings';
import type { ScoringState, ScoringStore } from '../store/store';

function hasAnything({ paintedCard, setup }: ScoringState, athleteId?: string): boolean {
  const card = athleteId ? paintedCard(athleteId) : undefined;
  return !!card && (isScored(card, setup.skills) || card.myNote.trim() !== '');
}

/** For ratings given to the wrong child: find the right one, then say what moves. */
export function MoveRatings({ scoring }: { scoring: ScoringStore }): ReactElement {
  const [from, setFrom] = useState<AthleteRow>();
  const [to, setTo] = useState<AthleteRow>();
  const requireOpen = useRequireOpen(scoring);
  const canMove = useAnswer(scoring, (now) => hasAnything(now, now.athlete?.id));

  function begin(): void {
    if (requireOpen()) setFrom(scoring.now.athlete);
  }

  function end(): void {
    setFrom(undefined);
    setTo(undefined);
  }

  return (
    <>
      {canMove && (
        <LinkButton icon="corner-up-right" title="Wrong athlete? Move my ratings" onPress={begin} />
      )}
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
  const { who } = useAnswer(scoring, (now) => now.naming);
  const canSwap = useAnswer(scoring, hasAnything, to.id);
  const [isSwap, setIsSwap] = useState(false);
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const submit = useSubmit(scoring.view.id);
  const toast = useToast();

  const sides = [
    { athleteId: from.id, card: fromCard },
    { athleteId: to.id, card: toCard },
  ] as const;
  const verb = isSwap ? 'Swap' : 'Move';
  const sections = events
    .map(({ id, name, skills }) => ({ id, name, items: movableRatings(skills, ...sides, isSwap) }))
    .concat({ id: 'note', name: 'Note', items: movableNote(...sides, isSwap) })
    .filter(({ items }) => items.length > 0);
  // What would replace something of the right athlete's moves only if the coach ticks it.
  const moves = ({ key, replaces }: Movable): boolean => answers[key] ?? !replaces;
  const edits = sections.flatMap(({ items }) => items.filter(moves).flatMap((item) => item.edits));

  function move(): void {
    onClose();
    const done = isSwap ? 'Swapped' : 'Moved';
    if (!makeEdits(scoring, submit, edits, { who: who(from), what: `${done} ratings back` }))
      return;
    show(scoring, to.id);
    toast(`${done} ${isSwap ? 'with' : 'to'} ${who(to)}.`, 'success');
  }

  return (
    <Dialog
      title={`${verb} ratings?`}
      message={`From ${who(from)} to ${who(to)}${isSwap ? ', and the other way' : ''}. What is not ticked stays where it is.`}
      confirmLabel={`${verb} ratings`}
      confirmDisabled={edits.length === 0}
      onConfirm={move}
      onCancel={onClose}
    >
      {canSwap && (
        <OptionGroup label="Move or swap">
          <Option title="Move" checked={!isSwap} onPress={() => setIsSwap(false)} />
          <Option title="Swap the two" checked={isSwap} onPress={() => setIsSwap(true)} />
        </OptionGroup>
      )}
      {sections.map(({ id, name, items }) => (
        <Fragment key={id}>
          <SectionLabel title={name} />
          {items.map((item) => (
            <Choice
              key={item.key}
              kind="checkbox"
              title={item.title}
              label={`${verb} ${item.title}`}
              description={item.replaces && `Would replace their ${item.replaces}`}
              checked={moves(item)}
              onPress={() => setAnswers({ ...answers, [item.key]: !moves(item) })}
            />
          ))}
        </Fragment>
      ))}
    </Dialog>
  );
}

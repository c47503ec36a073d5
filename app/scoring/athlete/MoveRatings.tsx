import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { LinkButton } from '@/components/ui/LinkButton';
import { useToast } from '@/context/toasts';
import type { AthleteRow } from '@/core/league/rows';
import { whyNotOpen } from '@/core/rules/scoring';
import { bibAndName } from '@/core/scoring/bibs';
import { movables } from '@/core/scoring/edits';
import { isScored } from '@/core/scoring/station';
import { useSubmit } from '@/hooks/useSubmit';
import { FindAthlete } from '../jump/FindAthlete';
import { show } from '../store/place';
import { edit } from '../store/ratings';
import type { ScoringStore } from '../store/store';

/** For ratings given to the wrong child: find the right one, then say what moves. */
export function MoveRatings({ scoring }: { scoring: ScoringStore }): ReactElement {
  const [from, setFrom] = useState<AthleteRow>();
  const [to, setTo] = useState<AthleteRow>();
  const toast = useToast();

  function begin(): void {
    const athlete = scoring.getState().athlete!;
    const card = scoring.getState().card(athlete.id);
    const notOpen = whyNotOpen(scoring.getState().setup.tryout);
    if (notOpen) toast(notOpen.message, 'error');
    else if (isScored(card, scoring.getState().station.skills) || card.myNote.trim())
      setFrom(athlete);
    else toast(`You have no ratings here for ${bibAndName(athlete)}.`);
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
          onClose={(found) => (found ? setTo(found) : end())}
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
  const { skills } = useStore(scoring, (now) => now.station);
  const fromCard = useStore(scoring, (now) => now.card(from.id));
  const toCard = useStore(scoring, (now) => now.card(to.id));
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const submit = useSubmit(scoring.view.id);
  const toast = useToast();

  // What would replace something of the right athlete's moves only if the coach ticks it.
  const items = movables(
    skills,
    { athleteId: from.id, card: fromCard },
    { athleteId: to.id, card: toCard },
  ).map((item) => ({ ...item, moves: answers[item.key] ?? !item.replaces }));
  const edits = items.flatMap((item) => (item.moves ? item.edits : []));

  function move(): void {
    onClose();
    if (!edit(scoring, submit, from, edits, 'Moved ratings back')) return;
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
      {items.map(({ key, title, replaces, moves }) => (
        <Choice
          key={key}
          kind="checkbox"
          title={title}
          label={`Move ${title}`}
          description={replaces && `Would replace ${to.firstName}’s ${replaces}`}
          checked={moves}
          onPress={() => setAnswers({ ...answers, [key]: !moves })}
        />
      ))}
    </Dialog>
  );
}

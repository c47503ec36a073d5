import { useState, type ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { LinkButton } from '@/components/ui/LinkButton';
import { useToast } from '@/context/toasts';
import type { AthleteRow } from '@/core/league/rows';
import { whyNotOpen } from '@/core/rules/scoring';
import { bibAndName } from '@/core/scoring/bibs';
import { movables } from '@/core/scoring/entries';
import { isScored } from '@/core/scoring/station';
import { useSubmit } from '@/hooks/useSubmit';
import { FindAthlete } from '../jump/FindAthlete';
import type { ScorePad } from '../pad/scorePad';
import { usePad } from '../pad/usePad';

/** For ratings given to the wrong child: find the right one, then say what moves. */
export function MoveRatings({ pad }: { pad: ScorePad }): ReactElement {
  const [from, setFrom] = useState<AthleteRow>();
  const [to, setTo] = useState<AthleteRow>();
  const toast = useToast();

  function begin(): void {
    const athlete = pad.athlete()!;
    const card = pad.card(athlete.id);
    const notOpen = whyNotOpen(pad.setup().tryout);
    if (notOpen) toast(notOpen.message, 'error');
    else if (isScored(card, pad.station().skills) || card.myNote.trim()) setFrom(athlete);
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
          pad={pad}
          title="Move ratings to"
          exceptId={from.id}
          onClose={(found) => (found ? setTo(found) : end())}
        />
      )}
      {from && to && <MoveDialog pad={pad} from={from} to={to} onClose={end} />}
    </>
  );
}

interface DialogProps {
  pad: ScorePad;
  from: AthleteRow;
  to: AthleteRow;
  onClose: () => void;
}

function MoveDialog({ pad, from, to, onClose }: DialogProps): ReactElement {
  const { skills } = usePad(pad, (now) => now.station());
  const fromCard = usePad(pad, (now) => now.card(from.id));
  const toCard = usePad(pad, (now) => now.card(to.id));
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const submit = useSubmit(pad.view.id);
  const toast = useToast();

  // What would replace something of the right athlete's moves only if the coach ticks it.
  const items = movables(
    skills,
    { athleteId: from.id, card: fromCard },
    { athleteId: to.id, card: toCard },
  ).map((item) => ({ ...item, moves: answers[item.key] ?? !item.replaces }));
  const entries = items.flatMap((item) => (item.moves ? item.entries : []));

  function move(): void {
    onClose();
    if (!pad.marker.move(entries, from, submit)) return;
    pad.show(to.id);
    toast(`Moved to ${bibAndName(to)}.`, 'success');
  }

  return (
    <Dialog
      title="Move ratings?"
      message={`From ${bibAndName(from)} to ${bibAndName(to)}. What is not ticked stays where it is.`}
      confirmLabel="Move ratings"
      confirmDisabled={entries.length === 0}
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

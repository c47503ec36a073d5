import { Fragment, useState, type ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { LinkButton } from '@/components/ui/LinkButton';
import { Option, OptionGroup } from '@/components/ui/Option';
import { Text } from '@/components/ui/Text';
import {
  countsToSetAside,
  puttingBack,
  settingAside,
  type Step,
} from '@/core/editing/settingAside';
import { coachesOf } from '@/core/reading/coaches';
import { latestFirst } from '@/core/reading/setup';
import { countOf, joinFacts } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { closedRanksWarning } from '@/hooks/useClosedRanks';
import { useRatings } from '@/hooks/useLeague';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/view/leagueView';

interface Props {
  view: LeagueView;
  onClose: () => void;
}

/** Lets the owner take out, in one step, what a coach's runaway device has sent. */
export function SetAsideDialog({ view, onClose }: Props): ReactElement {
  const submit = useSubmit(view.id);
  const offerUndo = useUndoToast(view.id);
  const coaches = useAnswer(view, coachesOf).filter(({ role }) => role !== 'owner');
  const all = useAnswer(view, latestFirst);
  const [coachId, setCoachId] = useState(coaches.length === 1 ? coaches[0]!.userId : '');
  // A closed tryout's results change only if the owner ticks it.
  const [ticked, setTicked] = useState(all.flatMap(({ id, closedAt }) => (closedAt ? [] : id)));
  const [withRatings, setWithRatings] = useState(false);
  const asked = { coachId, withRatings, tryouts: all.filter(({ id }) => ticked.includes(id)) };
  // A rating in any tryout tells that a walk-up is a real child.
  const stored = useAnswer(view, () =>
    all.filter(({ id }) => view.copy.ratingsOf(id) !== 'absent'),
  );
  const isWhole = useRatings(view, ...ticked, ...stored.map(({ id }) => id)) === 'whole';
  const counts = useAnswer(view, (state) => (coachId ? countsToSetAside(state, asked) : {}));
  const found = joinFacts(...Object.entries(counts).map(([word, n]) => n > 0 && countOf(n, word)));
  const warning = useAnswer(view, (state) =>
    found ? closedRanksWarning(view, settingAside(state, asked).changes) : '',
  );
  const waysBack = useAnswer(view, () =>
    all
      .filter(({ setAside }) => setAside?.some((one) => one.coachId === coachId))
      .map((tryout) => {
        const step = puttingBack(tryout, coachId);
        return { ...tryout, step, warning: closedRanksWarning(view, step.changes) };
      }),
  );
  const toggle = (id: string): void =>
    setTicked(ticked.includes(id) ? ticked.filter((one) => one !== id) : [...ticked, id]);

  function take({ changes, undo }: Step, done: string): void {
    if (!submit(changes)) return;
    onClose();
    offerUndo(done, undo);
  }

  return (
    <Dialog
      title="Set aside entries"
      message="They stop counting until you put them back here. A walk-up whom anyone else has met stays."
      confirmLabel="Set aside"
      confirmDisabled={!isWhole || !found}
      onConfirm={() => take(view.read(settingAside, asked), 'Entries set aside')}
      onCancel={onClose}
    >
      <OptionGroup label="Coach">
        {coaches.map(({ userId: id, displayName }) => (
          <Option
            key={id}
            title={displayName}
            checked={id === coachId}
            onPress={() => setCoachId(id)}
          />
        ))}
      </OptionGroup>
      <Text variant="strong">
        {isWhole
          ? found || (coachId ? 'Nothing to set aside' : 'Choose a coach')
          : 'Waiting for the ratings…'}
      </Text>
      {!!warning && <Text variant="small">{warning}</Text>}
      {waysBack.map(({ id, name, step, warning }) => (
        <Fragment key={id}>
          <LinkButton
            title={`Put back their entries in ${name}`}
            onPress={() => take(step, 'Entries put back')}
          />
          {!!warning && <Text variant="small">{warning}</Text>}
        </Fragment>
      ))}
      <Choice
        kind="checkbox"
        title="Their ratings too"
        checked={withRatings}
        onPress={() => setWithRatings(!withRatings)}
      />
      {all.map(({ id, name, closedAt }) => (
        <Choice
          key={id}
          kind="checkbox"
          title={`In ${name}${closedAt ? ' (closed)' : ''}`}
          checked={ticked.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Dialog>
  );
}

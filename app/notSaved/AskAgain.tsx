import { useEffect, useState, type ReactElement } from 'react';
import { CoachSyncList } from '@/components/CoachSyncList';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/context/session';
import { countOf } from '@/core/plural';
import { ratingsAtStake } from '@/core/reading/atStake';
import { useLeague, useViewValue } from '@/hooks/useLeague';
import { useNotSaved } from '@/hooks/useNotSaved';
import type { LeagueView } from '@/sync/copy/leagueView';
import type { RefusedEntry } from '@/sync/queue/entry';
import { scaleWords, subjectText } from './describe';

/** Long enough for a tap that was meant for the screen below, or for the last question, to miss. */
const READING_MS = 700;

interface Props {
  /** Refused changes that need confirming. Any that has left Not saved is passed over. */
  changeIds: readonly string[];
  /** Gives the changes that are left to ask about, after each answer. */
  onLeft(changeIds: readonly string[]): void;
}

/** Asks about each change in turn, with the number of ratings that it would destroy now. */
export function AskAgain({ changeIds, onLeft }: Props): ReactElement | null {
  const client = useClient();
  const entry = useNotSaved().find(({ change }) => changeIds.includes(change.id));
  const view = useLeague(entry?.change.leagueId ?? '')?.view;
  const id = entry?.change.id;
  const next = (): void => onLeft(id ? changeIds.filter((other) => other !== id) : []);

  const cannotAsk = !entry || !view;
  useEffect(() => {
    if (cannotAsk) next();
  });
  if (cannotAsk) return null;

  return (
    <Question
      key={id}
      entry={entry}
      view={view}
      onCancel={next}
      onConfirm={() => {
        client.sendAgain([entry.change.id]);
        next();
      }}
    />
  );
}

/** False for a moment whenever `shown` is new. */
function useHasBeenRead(shown: number): boolean {
  const [read, setRead] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setRead(shown), READING_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return read === shown;
}

interface QuestionProps {
  entry: RefusedEntry;
  view: LeagueView;
  onConfirm(): void;
  onCancel(): void;
}

function Question({ entry, view, ...answers }: QuestionProps): ReactElement {
  const { change } = entry;
  // Live, since sending again confirms all that the view holds at that moment.
  const count = useViewValue(view, ({ state }) => ratingsAtStake(state, change));
  const hasBeenRead = useHasBeenRead(count);
  const ratings = countOf(count, 'rating');
  const subject = subjectText(entry);
  const scale = scaleWords(change);
  const effect = scale
    ? `Changing the scale of ${subject} to ${scale} now clears ${ratings}.`
    : `Deleting ${subject} now deletes ${ratings}.`;

  return (
    <Dialog
      {...answers}
      danger
      title={scale ? 'Still change the scale?' : `Still delete this ${change.entity}?`}
      message={`Ratings arrived that you had not seen. ${effect}`}
      confirmLabel={scale ? 'Change scale' : 'Delete'}
      cancelLabel="Not now"
      confirmDisabled={!hasBeenRead}
    >
      {!!scale && (
        <Text variant="small" color="muted">
          To convert them instead, choose Not now and change the scale again in the editor.
        </Text>
      )}
      <CoachSyncList view={view} />
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { subjectOf } from '@/core/changes/change';
import { countOf, joinFacts } from '@/core/text/phrases';
import { ratingsUnder } from '@/core/reading/deleted';
import { fullName } from '@/core/reading/names';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmitWithWarning } from '@/hooks/useClosedRanks';
import { restoring } from '@/hooks/useSubmit';
import type { Client } from '@/sync/client';
import type { RepeatedDelete, UncountedRating } from '@/sync/notices';
import type { QueuedChange } from '@/sync/queue/queuedChange';
import { nameOf } from '../deleted/words';
import { Card } from './Card';

export function OfferCard({ offered }: { offered: readonly QueuedChange[] }): ReactElement {
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const ratings = offered.filter(({ change }) => change.entity === 'rating');
  const others = offered.length - ratings.length;
  const contents = joinFacts(
    countOf(new Set(ratings.map(({ change }) => subjectOf(change))).size, 'rating'),
    others > 0 ? countOf(others, 'other change') : undefined,
  );

  function take(): void {
    toast(`Sending ${countOf(offered.length, 'change')}`);
    void client.answerOffer(true);
  }

  async function discard(): Promise<void> {
    const title = `Discard ${countOf(offered.length, 'change')}?`;
    const message = 'This cannot be undone.';
    if (await confirm({ title, message, confirmLabel: 'Discard', danger: true })) {
      await client.answerOffer(false);
    }
  }

  return (
    <Card
      title="From your earlier account"
      icon="user"
      lines={[contents]}
      actions={
        <>
          <LinkButton title="Send as mine" icon="send" onPress={take} />
          <LinkButton title="Discard" color="ink" onPress={discard} />
        </>
      }
    >
      <Notice plain>
        These were made on this device as {client.user.email}, by an account that the server no
        longer has. Join the league again, and send them.
      </Notice>
    </Card>
  );
}

export function RepeatedDeleteCard({
  repeated,
}: {
  repeated: RepeatedDelete;
}): ReactElement | null {
  const { leagueId, kind, id } = repeated;
  const client = useClient();
  const toast = useToast();
  const submit = useSubmitWithWarning(leagueId);
  const [row, ratings = 0] =
    useAnswer(client, () =>
      client.league(leagueId)?.read((state) => {
        const found = state.get(kind, id);
        return [found, found && ratingsUnder(state, found)] as const;
      }),
    ) ?? [];
  if (!row) return null;

  async function restore(name: string): Promise<void> {
    if (await submit([restoring(kind, id)], { title: 'Restore it?', confirmLabel: 'Restore' }))
      toast(`${name} restored`, 'success');
  }

  return (
    <Card
      title={nameOf(row)}
      icon="trash-2"
      lines={[`Deleted again, with ${countOf(ratings, 'rating')}`]}
      actions={
        <>
          <LinkButton title="Restore" icon="rotate-ccw" onPress={() => restore(nameOf(row))} />
          <LinkButton
            title="Keep deleted"
            color="ink"
            onPress={() => client.dismissRepeatedDelete(id)}
          />
        </>
      }
    >
      <Notice plain>
        The server was restored from a backup that had this {kind}, and this device repeated your
        delete.
      </Notice>
    </Card>
  );
}

const MOST_UNCOUNTED = 50;

function uncountedText(client: Client, rating: UncountedRating): string {
  const view = client.league(rating.leagueId);
  // A walk-up who is set aside is on no list.
  const athlete =
    view?.athleteIn(rating.tryoutId, rating.athleteId) ?? view?.athlete(rating.athleteId);
  const skill = view?.read((state) => state.get('skill', rating.skillId));
  const value = rating.words ?? (skill?.choices ? 'a choice that was removed' : rating.value);
  const bib = athlete?.bib ?? athlete?.walkUp?.bib;
  return joinFacts(bib && `#${bib}`, athlete && fullName(athlete), `${skill?.name}: ${value}`);
}

export function UncountedCard({ ratings }: { ratings: readonly UncountedRating[] }): ReactElement {
  const client = useClient();
  const more = ratings.length - MOST_UNCOUNTED;
  const lines = ratings.slice(0, MOST_UNCOUNTED).map((rating) => uncountedText(client, rating));
  return (
    <Card
      title={countOf(ratings.length, 'rating no longer counts', 'ratings no longer count')}
      icon="edit-2"
      lines={more > 0 ? [...lines, `and ${more} more`] : lines}
      actions={<LinkButton title="Dismiss" color="ink" onPress={() => client.dismissUncounted()} />}
    >
      <Notice plain>
        The owner has changed the scale or set these aside, so they show as unrated. Rate again, or
        ask the owner to undo that.
      </Notice>
    </Card>
  );
}

import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useClient } from '@/context/session';
import type { ErrorCode } from '@/core/protocol/errors';
import { joinFacts } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { awaitsOthers, canGoAgain } from '@/sync/steps/notSaved';
import { Card } from './Card';
import { placeOf, summaryOf } from './describe';
import type { NotSavedActions } from './useNotSavedActions';

const GOES_AGAIN: Partial<Record<ErrorCode, string>> = {
  tryout_closed: 'This is sent again by itself if the tryout is reopened.',
  tryout_draft: 'This is sent again by itself when the tryout is opened.',
  not_member: 'This is sent again by itself if you join the league again.',
};

function outlookOf(refused: RefusedChange): string | undefined {
  const { code } = refused.problem;
  if (refused.isHeld) return undefined;
  if (!awaitsOthers(refused)) return GOES_AGAIN[code];
  const next =
    code === 'not_member' ? GOES_AGAIN[code] : 'This is sent again by itself as the others sync.';
  return `The server was restored from a backup. ${next}`;
}

interface Props {
  group: readonly RefusedChange[];
  actions: NotSavedActions;
}

export function NotSavedCard({ group, actions }: Props): ReactElement {
  const first = group[0]!;
  const { change, problem } = first;
  const place = useAnswer(useClient(), (client) => joinFacts(...placeOf(client, change)));
  const outlook = outlookOf(first);

  return (
    <Card
      {...summaryOf(group)}
      icon={'athleteId' in change.payload ? 'user' : 'edit-2'}
      place={joinFacts(place, format(change.payload.updatedAt, 'MMM d, p'))}
      actions={
        <>
          {canGoAgain(group) && (
            <LinkButton title="Send again" icon="send" onPress={() => actions.sendAgain(group)} />
          )}
          <LinkButton title="Export" color="ink" onPress={() => actions.share(group)} />
          <LinkButton title="Discard" color="ink" onPress={() => actions.discard(group)} />
        </>
      }
    >
      <Notice plain tone="error">
        {problem.message}
      </Notice>
      {outlook !== undefined && (
        <Notice plain icon="refresh-cw">
          {outlook}
        </Notice>
      )}
    </Card>
  );
}

import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useClient } from '@/context/session';
import { useAnswer } from '@/hooks/useAnswer';
import type { GoneLeague } from '@/sync/notices';

const NEWS: Record<GoneLeague['why'], (name: string) => string> = {
  removed: (name) => `You are no longer a coach in ${name}.`,
  deleted: (name) => `${name} has been deleted.`,
  restored: (name) =>
    `${name} was restored from a backup made before you joined. Ask its owner for a new code.`,
};

/** The leagues that I have lost, each until I dismiss it. */
export function GoneLeagues(): ReactElement[] {
  const client = useClient();
  return useAnswer(client, () => client.goneLeagues()).map(({ id, name, why }) => (
    <Banner key={id} text={NEWS[why](name)} onDismiss={() => client.dismissGoneLeague(id)} />
  ));
}

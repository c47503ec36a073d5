import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useClient } from '@/context/session';
import { useClientValue } from '@/hooks/useClientValue';
import { guardTouches } from '@/hooks/useTouchGuard';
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
  return useClientValue(() => client.goneLeagues()).map(({ id, name, why }) => (
    <View key={id}>
      <Notice tone="warning">{NEWS[why](name)}</Notice>
      <LinkButton
        title="Dismiss"
        label={`Dismiss the notice about ${name}`}
        onPress={() => {
          guardTouches();
          client.dismissGoneLeague(id);
        }}
      />
    </View>
  ));
}

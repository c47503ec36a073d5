import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/context/session';
import { showDay } from '@/core/text/dates';
import { scaleName } from '@/core/editing/scaleDraft';
import { countOf, joinFacts } from '@/core/text/phrases';
import type { Setup } from '@/core/reading/setup';
import type { Client } from '@/sync/client';

/** Every tryout with skills, in any of my leagues, the latest first. */
function earlierTryouts(client: Client): { leagueName?: string; setup: Setup }[] {
  return client
    .leagues()
    .flatMap((view) =>
      view.tryouts().map(({ id }) => ({ leagueName: view.league()?.name, setup: view.setup(id)! })),
    )
    .filter(({ setup }) => setup.skills.length > 0)
    .sort((a, b) => b.setup.tryout.date.localeCompare(a.setup.tryout.date));
}

export function EarlierTryouts({ onChoose }: { onChoose: (setup: Setup) => void }): ReactElement {
  const client = useClient();
  const [earlier] = useState(() => earlierTryouts(client));
  if (earlier.length === 0) {
    return <EmptyState title="No earlier tryouts" message="Start from a sport, or from blank." />;
  }
  return (
    <>
      <Text variant="small" color="muted">
        Its events, skills and scale are copied. Its ratings are not.
      </Text>
      {earlier.map(({ leagueName, setup }) => (
        <Row
          key={setup.tryout.id}
          icon="copy"
          title={setup.tryout.name}
          subtitle={[
            joinFacts(leagueName, showDay(setup.tryout.date)),
            joinFacts(countOf(setup.skills.length, 'skill'), scaleName(setup.scale)),
          ].join('\n')}
          onPress={() => onChoose(setup)}
        />
      ))}
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Field } from '@/components/ui/Field';
import { useClient } from '@/context/session';
import { foldMarks } from '@/core/text/fold';
import type { LeagueRow } from '@/core/league/rows';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useShowList } from '../navigation/useShowList';

interface Props {
  league: LeagueRow;
  onClose: () => void;
}

export function DeleteLeagueDialog({ league, onClose }: Props): ReactElement {
  const client = useClient();
  const showList = useShowList();
  const [typed, setTyped] = useState('');
  const deletion = useMutation({
    mutationFn: () =>
      client.online(async (api) => {
        await api.deleteLeague(league.id);
        // Before the pull, which would leave this screen without its league.
        showList('Leagues', undefined);
      }),
    onSuccess: () => client.dismissGoneLeague(league.id),
  });
  const failure = useFailureMessage(deletion.error);

  return (
    <Dialog
      title="Delete league?"
      message={`${league.name} is deleted for every coach, with its athletes, tryouts and ratings. This cannot be undone.`}
      confirmLabel="Delete league"
      danger
      busy={deletion.isPending}
      // The header shows the name in capitals, so case cannot count.
      confirmDisabled={foldMarks(typed) !== foldMarks(league.name)}
      onConfirm={() => deletion.mutate()}
      onCancel={() => !deletion.isPending && onClose()}
    >
      <ErrorBox message={failure} />
      <Field
        label="League name"
        hint="Type it to confirm."
        value={typed}
        onChangeText={setTyped}
        autoComplete="off"
        autoCorrect={false}
      />
    </Dialog>
  );
}

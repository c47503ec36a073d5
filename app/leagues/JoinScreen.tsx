import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { SyncBanner } from '@/components/SyncBanner';
import { initials } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Field } from '@/components/ui/Field';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useClient } from '@/context/session';
import { CODE_LENGTH, normalizeCode } from '@/core/codes';
import { Refusal, type ErrorCode } from '@/core/errors';
import { failureMessage } from '@/sync/api/failure';
import { useShowList } from '../navigation/useShowList';

const LENGTH_RULE = `A code has ${CODE_LENGTH} letters and digits.`;

const ADVICE: Partial<Record<ErrorCode, string>> = {
  code_expired: 'Ask the league’s owner for a new one.',
  unknown_code: 'Check each character against the invite.',
};

export function JoinScreen(): ReactElement {
  const navigation = useNavigation();
  const showList = useShowList();
  const client = useClient();
  const [typed, setTyped] = useState('');
  const [wasTried, setWasTried] = useState(false);
  const code = normalizeCode(typed);
  const isComplete = code.length === CODE_LENGTH;

  const preview = useQuery({
    queryKey: ['invite', code],
    queryFn: () => client.online((api) => api.previewInvite(code)),
    enabled: isComplete,
    gcTime: 0,
    // Each wrong code counts towards the limit on guesses.
    refetchOnWindowFocus: false,
  });
  const join = useMutation({ mutationFn: () => client.online((api) => api.join(code)) });
  const isBusy = preview.isFetching || join.isPending;
  const error = join.error ?? preview.error;
  const advice = error instanceof Refusal && ADVICE[error.problem.code];

  function proceed(): void {
    setWasTried(true);
    if (!isComplete || isBusy) return;
    if (!preview.data) return void preview.refetch();
    join.mutate(undefined, { onSuccess: ({ id }) => showList('League', { leagueId: id }) });
  }

  return (
    <Screen
      header={
        <Header
          title="Join league"
          subtitle="Type the code from its owner."
          word="Join"
          onBack={() => navigation.goBack()}
        />
      }
      banner={<SyncBanner />}
      footer={<Button title="Join" busy={isBusy} onPress={proceed} />}
    >
      <Field
        label="Invite code"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setWasTried(false);
          join.reset();
        }}
        hint={LENGTH_RULE}
        error={!isComplete && (wasTried || code.length > CODE_LENGTH) ? LENGTH_RULE : undefined}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={proceed}
      />
      <ErrorBox message={error && failureMessage(error)} />
      {!!advice && <Text color="muted">{advice}</Text>}
      {preview.data && !advice && (
        <Row
          title={preview.data.leagueName}
          subtitle="You will join as a coach."
          badge={initials(preview.data.leagueName)}
          selected
        />
      )}
    </Screen>
  );
}

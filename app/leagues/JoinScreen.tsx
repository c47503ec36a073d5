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
import { CODE_LENGTH, codeInInvite, normalizeCode } from '@/core/accounts/codes';
import { Refusal, type ErrorCode } from '@/core/protocol/errors';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useIsOffline } from '@/hooks/useStatus';
import type { ScreenProps } from '../navigation/routes';
import { useArrival } from './useArrival';

const LENGTH_RULE = `A code has ${CODE_LENGTH} letters and digits.`;

const ADVICE: Partial<Record<ErrorCode, string>> = {
  code_expired: 'Ask the league’s owner for a new one.',
  // Deleting a league erases its codes, so the server cannot tell the two apart.
  unknown_code: 'If it matches your invite, the league may have been deleted. Ask its owner.',
};

const WELCOME = {
  new: 'You will join as a coach. The owner will see your name and email.',
  coach: 'You are already a coach in this league.',
  owner: 'You own this league. The code is for other coaches.',
};

export function JoinScreen({ route }: ScreenProps<'Join'>): ReactElement {
  const navigation = useNavigation();
  const client = useClient();
  const [typed, setTyped] = useState(route.params?.code ?? '');
  const [wasTried, setWasTried] = useState(false);
  const code = normalizeCode(typed);
  const isComplete = code.length === CODE_LENGTH;

  const preview = useQuery({
    queryKey: ['invite', code],
    queryFn: () => client.online((api) => api.previewInvite(code)),
    // Turning on again fetches, so the league appears by itself when the signal returns.
    enabled: !useIsOffline() && isComplete,
    refetchOnWindowFocus: false,
  });
  const join = useMutation({ mutationFn: () => client.online((api) => api.join(code)) });
  const error = join.error ?? preview.error;
  const refusal = error instanceof Refusal ? error.problem : undefined;
  const isByLink = code === route.params?.code;
  const linkedId = isByLink ? preview.data?.leagueId : undefined;
  const isMember = useArrival(code, join.data?.id ?? refusal?.leagueId ?? linkedId, isByLink);
  const isBusy = preview.isFetching || join.isPending || isMember;
  const failure = useFailureMessage(isMember ? null : error);
  const advice = refusal && !isMember && ADVICE[refusal.code];

  function proceed(): void {
    setWasTried(true);
    if (!isComplete || isBusy) return;
    if (!preview.data) return void preview.refetch();
    join.mutate();
  }

  return (
    <Screen
      header={
        <Header
          title="Join league"
          subtitle={preview.data ? 'Is this your league?' : 'Type the code, or paste the invite.'}
          word="Join"
          onBack={() => navigation.goBack()}
        />
      }
      banner={<SyncBanner />}
      footer={
        <Button
          title={preview.data?.role ? 'Open league' : 'Join'}
          busy={isBusy}
          onPress={proceed}
        />
      }
    >
      <Field
        label="Invite code"
        value={typed}
        onChangeText={(text) => {
          setTyped(codeInInvite(text) ?? text);
          setWasTried(false);
          join.reset();
        }}
        hint={LENGTH_RULE}
        error={!isComplete && (wasTried || code.length > CODE_LENGTH) ? LENGTH_RULE : undefined}
        autoFocus={!route.params?.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={proceed}
      />
      <ErrorBox message={failure} />
      {!!advice && <Text color="muted">{advice}</Text>}
      {preview.data && !advice && (
        <Row
          title={preview.data.leagueName}
          subtitle={WELCOME[preview.data.role ?? 'new']}
          badge={initials(preview.data.leagueName)}
          selected
        />
      )}
    </Screen>
  );
}

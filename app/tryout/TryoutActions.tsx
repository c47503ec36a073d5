import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { space } from '@/constants/layout';
import { bibClashes, clashWords } from '@/core/checkIn/clashes';
import { useAnswer } from '@/hooks/useAnswer';
import { useIsOffline } from '@/hooks/useStatus';
import type { ScoringStore } from '../scoring/store/store';
import { ClosedSummary } from '../results/CoachTallies';
import { Newcomers } from './Newcomers';
import { OfflineReadiness } from './OfflineReadiness';
import { StatusLine } from '@/components/ui/StatusLine';

interface Props {
  scoring: ScoringStore;
  isOwner: boolean;
  showsResults: boolean;
  onOpen: () => void;
  onClose: () => void;
  onShowCoaches: () => void;
  onShowPrivacy: () => void;
}

/** Where the tryout stands, and its next step. While it is open, that is the list itself. */
export function TryoutActions({
  scoring,
  isOwner,
  showsResults,
  onOpen,
  onClose,
  onShowCoaches,
  onShowPrivacy,
}: Props): ReactElement {
  const status = useAnswer(scoring, (now) => now.setup.tryout.status);
  const hasCoaches = useAnswer(scoring.view, () => scoring.view.members().length > 1);
  const coaches = isOwner && hasCoaches && <LinkButton title="Coaches" onPress={onShowCoaches} />;
  const close = isOwner && <LinkButton title="Close tryout" onPress={onClose} />;
  const privacy = isOwner && <LinkButton title="Privacy" onPress={onShowPrivacy} />;
  const reopen = isOwner && <LinkButton title="Reopen" label="Reopen tryout" onPress={onOpen} />;

  switch (status) {
    case 'draft':
      return (
        <View style={styles.draft}>
          <StatusLine tone="warning">
            Nobody can score a draft. It must be opened while coaches have signal.
          </StatusLine>
          {isOwner && <Button title="Open tryout" variant="orange" onPress={onOpen} />}
          {isOwner && (
            <View style={styles.links}>
              <ChooseAthletes scoring={scoring} />
              {privacy}
            </View>
          )}
          <BibClashes scoring={scoring} />
        </View>
      );
    case 'open':
      return showsResults ? (
        <StatusLine
          action={
            <>
              {coaches}
              {close}
            </>
          }
        >
          Results so far
        </StatusLine>
      ) : (
        <>
          <OfflineReadiness
            leagueId={scoring.view.id}
            action={
              <>
                {privacy}
                {close}
              </>
            }
          />
          {isOwner && <Newcomers scoring={scoring} />}
          <BibClashes scoring={scoring} />
        </>
      );
    case 'closed':
      return (
        <ClosedSummary
          scoring={scoring}
          action={
            <>
              {coaches}
              {privacy}
              {reopen}
            </>
          }
        />
      );
  }
}

/** Under an open tryout's list, for its owner. With no signal, the line above the list is gone. */
export function ListFooter({ scoring, onClose, onShowPrivacy }: Props): ReactElement {
  const isOffline = useIsOffline();
  return (
    <View style={styles.links}>
      <ChooseAthletes scoring={scoring} />
      {isOffline && <LinkButton title="Privacy" onPress={onShowPrivacy} />}
      {isOffline && <LinkButton title="Close tryout" onPress={onClose} />}
    </View>
  );
}

function ChooseAthletes({ scoring }: Pick<Props, 'scoring'>): ReactElement | null {
  const navigation = useNavigation();
  const { view, tryoutId } = scoring;
  if (useAnswer(view, () => view.athletes().length === 0)) return null;
  return (
    <LinkButton
      icon="users"
      title="Choose who is in"
      onPress={() => navigation.navigate('TryoutList', { leagueId: view.id, tryoutId })}
    />
  );
}

function BibClashes({ scoring }: Pick<Props, 'scoring'>): ReactElement | null {
  const navigation = useNavigation();
  const roster = useAnswer(scoring, (now) => now.roster);
  const [first, ...others] = useMemo(() => bibClashes(roster), [roster]);
  const isNameless = useAnswer(scoring, (now) => now.setup.tryout.scoreByBib);
  if (!first) return null;
  const mend = (): void =>
    navigation.navigate('CheckIn', { leagueId: scoring.view.id, tryoutId: scoring.tryoutId });
  return (
    <StatusLine tone="warning" action={<LinkButton title="Fix bibs" onPress={mend} />}>
      {others.length === 0
        ? clashWords(first, isNameless)
        : `${others.length + 1} bibs are each worn by more than one athlete.`}
    </StatusLine>
  );
}

const styles = StyleSheet.create({
  draft: { gap: space.xs, marginVertical: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
